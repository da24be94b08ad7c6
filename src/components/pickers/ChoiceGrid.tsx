import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { PickerProps } from './pickerProps';

interface ChoiceGridProps extends PickerProps {
  label: string;
  /** `ChoiceTile`s, of which one is selected. */
  children: ReactNode;
}

export function ChoiceGrid({ label, columnCount, size, children }: ChoiceGridProps): ReactElement {
  const tiles = Children.toArray(children).filter(isValidElement);
  const gap = size === 'large' ? spacing.l : spacing.s;
  // Rounded down, because a sum just above 100% would wrap the row's last tile.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.grid, size === 'large' && styles.centeredGrid, { margin: -gap / 2 }]}
    >
      {tiles.map((tile) => (
        <View key={tile.key} style={{ width: `${widthPercent}%`, padding: gap / 2 }}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  centeredGrid: { justifyContent: 'center' },
});
