import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { spacing } from '../theme';
import { RaisedSurface } from './RaisedSurface';

interface PanelProps {
  /** The layout of the children. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A white card with padding. For rows, use `ListPanel`. */
export function Panel({ contentStyle, children }: PanelProps): ReactElement {
  return (
    <RaisedSurface faceStyle={[{ padding: spacing.l, gap: spacing.m }, contentStyle]}>
      {children}
    </RaisedSurface>
  );
}
