import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RaisedPressable } from '../../components/RaisedPressable';
import { useLayout } from '../../components/useLayout';
import { formatDuration } from '../../i18n/formatters';
import { colors, sizes, spacing } from '../../theme';

const PRESET_MINUTES = [10, 15, 30, 45, 60, 120];

interface DurationPresetsProps {
  selectedMinutes: number | null;
  onPick: (minutes: number) => void;
}

export function DurationPresets({ selectedMinutes, onPick }: DurationPresetsProps): ReactElement {
  const { i18n } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <View role="radiogroup" style={styles.grid}>
      {PRESET_MINUTES.map((minutes) => {
        const isSelected = minutes === selectedMinutes;
        const label = formatDuration(i18n, minutes * 60);
        return (
          <RaisedPressable
            key={minutes}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            color={isSelected ? colors.link : colors.surface}
            edgeColor={isSelected ? colors.linkEdge : colors.surfaceEdge}
            style={{ flexGrow: 1, flexBasis: isLargeText ? '45%' : '30%' }}
            faceStyle={styles.face}
            onPress={() => onPick(minutes)}
          >
            <AppText variant="caption" color={isSelected ? colors.textOnDark : colors.textPrimary}>
              {label}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  face: { minHeight: sizes.parentTarget, alignItems: 'center', justifyContent: 'center' },
});
