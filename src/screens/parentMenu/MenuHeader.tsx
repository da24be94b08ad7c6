import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { getPlaceBadge } from '../../components/placeBadge';
import { useLayout } from '../../components/useLayout';
import { splitLabel } from '../../domain/place';
import { PIECE_COUNT } from '../../domain/trip/limits';
import { formatDuration } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';
import type { TripView } from '../../trip/tripTypes';

export function MenuHeader({
  trip,
  onClose,
}: {
  trip: TripView;
  onClose: () => void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const place = useStoredData().places.find(({ id }) => id === trip.placeId);
  const progress = { revealed: trip.stepsRevealed, total: PIECE_COUNT };
  const duration = formatDuration(i18n, trip.displayedMinutes * 60);
  const unnamedTitle = trip.mode === 'timer' ? t('menu.timerTrip') : t('menu.unnamedTrip');

  return (
    <View style={styles.header}>
      {!isLargeText &&
        !isNarrow &&
        (place ? <IconBadge {...getPlaceBadge(place)} /> : <IconBadge icon="timer" tint="blue" />)}
      <View style={styles.text}>
        <AppText variant="placeName" role="heading" numberOfLines={1}>
          {place ? splitLabel(place.label).name : unnamedTitle}
        </AppText>
        <AppText color={colors.textSecondary}>
          {trip.state === 'paused'
            ? t('menu.pausedStatus', progress)
            : t('menu.status', { duration, ...progress })}
        </AppText>
      </View>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  text: { flex: 1 },
});
