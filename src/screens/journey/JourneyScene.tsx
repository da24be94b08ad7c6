import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useStoredData } from '../../appContext';
import { useEasedValue } from '../../components/useEasedValue';
import { useLayout } from '../../components/useLayout';
import { getBackground, NIGHT_BACKGROUND } from '../../content/backgrounds';
import { colors } from '../../theme';
import type { TripView } from '../../trip/tripTypes';
import { ArrivalPrompt } from './ArrivalPrompt';
import { JourneyHeader } from './JourneyHeader';
import { getJourneyLayout } from './journeyLayout';
import { Picnic } from './Picnic';
import { PuzzleBoard } from './PuzzleBoard';
import { Scenery } from './Scenery';
import { Track } from './Track';

/** Everything that the child sees during a trip. */
export function JourneyScene({
  trip,
  onOpenMenu,
}: {
  trip: TripView;
  onOpenMenu: () => void;
}): ReactElement {
  const layout = getJourneyLayout(useLayout());
  const { preferences } = useStoredData();
  const background = trip.isNightMode ? NIGHT_BACKGROUND : getBackground(preferences.backgroundId);
  const isPaused = trip.state === 'paused';
  const nightOpacity = useEasedValue(trip.isNightMode ? 1 : 0, { durationMs: 600 });

  return (
    <>
      <Scenery background={background} hasRoad={!isPaused} />
      <JourneyHeader
        trip={trip}
        frame={layout.header}
        isDark={background.kind === 'scene' && background.isDark}
        onOpenMenu={onOpenMenu}
      />
      <PuzzleBoard
        frame={layout.board}
        revealedCount={trip.stepsRevealed}
        nextPieceFraction={trip.nextPieceFraction}
      />
      {isPaused ? <Picnic layout={layout} /> : <Track trip={trip} layout={layout} />}
      {trip.isArrivalPromptVisible && <ArrivalPrompt layout={layout} onPress={onOpenMenu} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.night, { opacity: nightOpacity }]} />
    </>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: colors.nightScrim, pointerEvents: 'none' },
});
