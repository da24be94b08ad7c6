import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { RaisedSurface } from './RaisedSurface';
import { useLayout } from './useLayout';

/** A white card of rows, with a divider between each two. */
export function ListPanel({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useLayout();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <RaisedSurface faceStyle={styles.face}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, isLargeText && styles.fullDivider]} />}
          {row}
        </Fragment>
      ))}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  face: { overflow: 'hidden' },
  fullDivider: { marginLeft: spacing.l },
  divider: {
    height: 1.5,
    marginLeft: 68,
    marginRight: spacing.l,
    backgroundColor: colors.surfaceEdge,
  },
});
