import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useLayout } from './useLayout';

interface ColumnsProps {
  /** Spans both columns on a tablet, under the header's pictures. Elsewhere it precedes `first`. */
  header?: ReactNode;
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide screen, otherwise `first` above `second`. */
export function Columns({ header, first, second }: ColumnsProps): ReactElement {
  const { isWide, isTablet } = useLayout();
  return (
    <>
      {isTablet && header}
      <View style={isWide ? styles.row : styles.column}>
        <View style={[styles.column, isWide && styles.half]}>
          {!isTablet && header}
          {first}
        </View>
        <View style={[styles.column, isWide && styles.half]}>{second}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.l },
  half: { flex: 1 },
});
