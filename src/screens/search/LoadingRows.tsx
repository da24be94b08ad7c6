import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPanel } from '../../components/ListPanel';
import { colors, radii, sizes, spacing } from '../../theme';

const TITLE_WIDTHS = ['62%', '78%', '50%'] as const;

/** A skeleton list, shown until the first results load. */
export function LoadingRows(): ReactElement {
  return (
    <ListPanel>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.badge} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.detailLine]} />
          </View>
        </View>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.m,
  },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceEdge,
  },
  lines: { flex: 1, gap: spacing.s },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.surfaceEdge },
  detailLine: { width: '34%', opacity: 0.6 },
});
