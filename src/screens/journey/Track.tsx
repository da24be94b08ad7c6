import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import flag from '../../../assets/images/scenery/flag.webp';
import { useAccessibility, useObservable, useRuntime } from '../../appContext';
import { Picture } from '../../components/Picture';
import { useEasedValue } from '../../components/useEasedValue';
import { countSongs } from '../../domain/songs';
import { PIECE_COUNT } from '../../domain/trip/limits';
import type { TripView } from '../../trip/tripTypes';
import { REVEAL_DURATION_MS } from './AnimatedPiece';
import { Car, CAR_ASPECT_RATIO } from './Car';
import type { JourneyLayout } from './journeyLayout';
import { RoadMarkers } from './RoadMarkers';
import { SpeechBubble } from './SpeechBubble';
import { useTimeQuestion } from './useTimeQuestion';

const CAR_WIDTH = 150;
const MOVE_DURATION_MS = 1200;

/** The car, its markers and the finish flag, drawn over the road. */
export function Track({ trip, layout }: { trip: TripView; layout: JourneyLayout }): ReactElement {
  const { t } = useTranslation();
  const { track, scale } = layout;
  const isMotionDisabled = useAccessibility().isReduceMotionEnabled || trip.isNightMode;
  const isSpeaking = useObservable(useRuntime().soundController.isSpeaking);
  const { isAnswerVisible, requestAnswer } = useTimeQuestion();

  const carWidth = CAR_WIDTH * scale;
  const carHeight = carWidth / CAR_ASPECT_RATIO;
  const flagWidth = 40 * scale;
  const drivingWidth = track.width - carWidth - flagWidth * 0.4;
  const carStep = useEasedValue(trip.stepsRevealed, {
    durationMs: isMotionDisabled ? 0 : MOVE_DURATION_MS,
    delayMs: REVEAL_DURATION_MS,
  });
  const translateX = carStep.interpolate({
    inputRange: [0, PIECE_COUNT],
    outputRange: [-8 * scale, drivingWidth],
  });
  const heightAboveRoad = carHeight * 0.8;

  // The bubble opens towards the wider side of the road, so that it stays on the screen.
  const carCenter = (trip.stepsRevealed / PIECE_COUNT) * drivingWidth + carWidth / 2;
  const isInFirstHalf = trip.stepsRevealed <= PIECE_COUNT / 2;
  const bubbleAnchor = isInFirstHalf
    ? { left: carCenter }
    : { right: track.width - carCenter + 8 * scale };

  return (
    <View
      style={[
        styles.track,
        {
          left: track.left,
          top: track.top - heightAboveRoad,
          width: track.width,
          height: heightAboveRoad + track.height,
        },
      ]}
    >
      <Picture
        source={flag}
        width={flagWidth}
        height={flagWidth * 1.5}
        style={[styles.overlay, { right: -6 * scale, bottom: track.height - 3 * scale }]}
      />
      <View style={[styles.overlay, { bottom: 8 * scale }]}>
        <RoadMarkers width={track.width} radius={6.5 * scale} filledCount={trip.stepsRevealed} />
      </View>
      <Animated.View style={{ width: carWidth, transform: [{ translateX }] }}>
        <Pressable
          role="button"
          aria-label={t('journey.car', { revealed: trip.stepsRevealed, total: PIECE_COUNT })}
          onPress={requestAnswer}
          style={({ pressed }) => pressed && styles.pressedCar}
        >
          <Car width={carWidth} isMoving={!isMotionDisabled} isNightMode={trip.isNightMode} />
        </Pressable>
      </Animated.View>
      {(isAnswerVisible || isSpeaking) && (
        <SpeechBubble
          songCount={isAnswerVisible ? countSongs(trip.displayedMinutes) : null}
          scale={scale}
          tailSide={isInFirstHalf ? 'left' : 'right'}
          style={[bubbleAnchor, { bottom: track.height + heightAboveRoad - 8 * scale }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute' },
  overlay: { position: 'absolute' },
  pressedCar: { transform: [{ translateY: 2 }, { scale: 0.97 }] },
});
