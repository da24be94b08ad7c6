import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import offlineCloud from '../../../assets/images/scenery/offline-cloud.webp';
import padlock from '../../../assets/images/scenery/padlock.webp';
import { useObservable, useServices } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { colors, radii, sizes, spacing } from '../../theme';
import type { TripView } from '../../trip/tripTypes';
import { AlarmClock } from './AlarmClock';
import type { Frame } from './journeyLayout';
import { MusicButton } from './MusicButton';
import { ParentCorner } from './ParentCorner';

/** The advance of Fredoka's widest digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.61;
const STATUS_ICON_SIZE = 32;

interface JourneyHeaderProps {
  trip: TripView;
  frame: Frame;
  isDark: boolean;
  onOpenMenu: () => void;
}

export function JourneyHeader({
  trip,
  frame,
  isDark,
  onOpenMenu,
}: JourneyHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isChildLockOn = useObservable(useServices().childLock);
  const isPaused = trip.state === 'paused';
  const digits = String(trip.displayedMinutes);
  const clockSize = Math.min(frame.height * 0.86, frame.width * 0.33);
  const digitsWidth = frame.width - clockSize - sizes.parentCorner - spacing.s;
  const fontSize = Math.min(
    clockSize * 0.92,
    digitsWidth / (Math.max(2, digits.length) * DIGIT_WIDTH),
  );

  return (
    <View style={[styles.header, frame]}>
      <View
        accessible
        role="timer"
        aria-label={
          isPaused ? t('journey.paused') : t('journey.clock', { count: trip.displayedMinutes })
        }
        style={styles.time}
      >
        <AlarmClock
          size={clockSize}
          remainingFraction={trip.remainingFraction}
          rimColor={isDark ? colors.slotOutline : colors.textDisplay}
        />
        {isPaused ? (
          <View style={[styles.pauseDisc, { padding: clockSize * 0.15 }]}>
            <Icon name="pause" size={clockSize * 0.36} color={colors.horizon} />
          </View>
        ) : (
          <AppText
            variant="wordmark"
            fixedSize={fontSize}
            color={isDark ? colors.sparkle : colors.textDisplay}
            style={styles.digits}
          >
            {digits}
          </AppText>
        )}
      </View>
      <View style={styles.statusIcons}>
        {trip.isOfflineIconVisible && (
          <View accessible role="img" aria-label={t('journey.offline')}>
            <Picture source={offlineCloud} width={STATUS_ICON_SIZE} height={STATUS_ICON_SIZE} />
          </View>
        )}
        {isChildLockOn && (
          <View accessible role="img" aria-label={t('journey.childLock')}>
            <Picture source={padlock} width={STATUS_ICON_SIZE} height={STATUS_ICON_SIZE} />
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <ParentCorner onOpen={onOpenMenu} />
        <MusicButton isSilenced={trip.isNightMode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', flexDirection: 'row', justifyContent: 'space-between' },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.s,
    marginBottom: spacing.xs,
  },
  // The margin keeps the digits clear of the status icons above them.
  digits: { flexShrink: 0, marginTop: spacing.m, marginBottom: -spacing.m },
  pauseDisc: {
    marginLeft: spacing.l,
    borderRadius: radii.round,
    backgroundColor: colors.textDisplay,
  },
  statusIcons: {
    position: 'absolute',
    top: spacing.xs,
    right: sizes.parentCorner,
    flexDirection: 'row',
    gap: spacing.s,
  },
  buttons: { alignItems: 'center', marginRight: -spacing.xs },
});
