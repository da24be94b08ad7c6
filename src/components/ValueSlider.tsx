import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';

interface ValueSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  minimumIcon: IconName;
  maximumIcon: IconName;
}

/** The platform's slider between two icons. It grows to fill its row. */
export function ValueSlider({
  label,
  minimumIcon,
  maximumIcon,
  ...sliderProps
}: ValueSliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={minimumIcon} size={20} color={colors.textSecondary} />
      <Slider
        accessibilityLabel={label}
        tapToSeek
        thumbSize={28}
        thumbTintColor={colors.link}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.surfaceMutedEdge}
        style={styles.slider}
        {...sliderProps}
      />
      <Icon name={maximumIcon} size={20} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  slider: { flex: 1, height: sizes.parentTarget },
});
