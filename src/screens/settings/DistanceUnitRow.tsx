import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useLayout } from '../../components/useLayout';
import { useStoreWriter } from '../../components/useStoreWriter';
import { preferencesSchema } from '../../domain/preferences';
import { colors, radii, sizes, spacing } from '../../theme';

export function DistanceUnitRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useStoredData();
  const { updatePreferences } = useStoreWriter();
  const { isLargeText } = useLayout();

  const unitSwitch = (
    <View role="radiogroup" style={[styles.track, isLargeText && styles.stackedTrack]}>
      {preferencesSchema.shape.unit.options.map((unit) => {
        const isSelected = unit === preferences.unit;
        return (
          <Pressable
            key={unit}
            role="radio"
            aria-label={t(`trips.unitNames.${unit}`)}
            aria-checked={isSelected}
            onPress={() => updatePreferences({ unit })}
            style={({ pressed }) => [
              styles.segment,
              isLargeText && styles.stackedSegment,
              pressed && styles.pressedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText variant="strong" color={isSelected ? colors.textOnDark : colors.textPrimary}>
              {t(`trips.units.${unit}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );

  return (
    <>
      <ListRow
        icon="ruler"
        tint="yellow"
        title={t('trips.distance')}
        accessory={!isLargeText && unitSwitch}
      />
      {isLargeText && unitSwitch}
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.surfaceEdge },
  stackedTrack: { marginHorizontal: spacing.l, marginBottom: spacing.l },
  segment: {
    minWidth: 56,
    minHeight: sizes.parentTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surfaceEdge,
  },
  stackedSegment: { flexGrow: 1 },
  pressedSegment: { backgroundColor: colors.surfaceMutedEdge },
  selectedSegment: { backgroundColor: colors.link },
});
