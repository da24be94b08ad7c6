import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../appContext';
import { countSongs } from '../domain/songs';
import { PIECE_COUNT } from '../domain/trip/limits';
import { formatDuration, formatTimeOfDay } from '../i18n/formatters';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { useLayout } from './useLayout';

/** A trip's length three ways: as a time, in songs, and for each piece. */
export function TripSummary({ durationSec }: { durationSec: number }): ReactElement {
  const { t, i18n } = useTranslation();
  const { clock, locale } = useServices();
  const { isLargeText, isNarrow, isTablet } = useLayout();
  const arrivalTimeMs = clock.getWallTimeMs() + durationSec * 1000;
  const pieceSec = Math.max(1, Math.round(durationSec / PIECE_COUNT));

  const figures = [
    {
      value: formatDuration(i18n, durationSec),
      caption: t('summary.arrivalTime', {
        time: formatTimeOfDay(arrivalTimeMs, locale.uses24HourClock),
      }),
    },
    {
      value: t('summary.songs', { count: countSongs(Math.ceil(durationSec / 60)) }),
      caption: t('summary.songsCaption'),
    },
    {
      value:
        pieceSec < 60
          ? t('units.seconds', { seconds: pieceSec })
          : formatDuration(i18n, Math.round(pieceSec / 60) * 60),
      caption: t('summary.perPiece'),
    },
  ];
  // The three figures share a row, so longer ones take a smaller style.
  const characterCount = figures.map(({ value }) => value).join('').length;
  const regularVariant = characterCount <= 21 ? 'figure' : 'section';
  const valueVariant = isNarrow || characterCount > 26 ? 'caption' : regularVariant;

  return (
    <View style={styles.summary}>
      {figures.map(({ value, caption }, index) => (
        <View
          key={index}
          accessible
          style={[styles.figure, isTablet ? styles.equalShare : isLargeText && styles.fullRow]}
        >
          <AppText variant={valueVariant} align="center">
            {value}
          </AppText>
          <AppText variant="small" color={colors.textSecondary} align="center">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.s, columnGap: spacing.xs },
  figure: { flexGrow: 1 },
  equalShare: { flexBasis: 0 },
  fullRow: { flexBasis: '100%' },
});
