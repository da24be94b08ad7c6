import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useLayout } from './useLayout';

/** Side by side on a wide screen, otherwise `first` above `second`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={[styles.column, isWide && styles.half]}>{first}</View>
      <View style={[styles.column, isWide && styles.half]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.l },
  half: { flex: 1 },
});
