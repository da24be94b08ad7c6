import type { ReactElement } from 'react';
import { colors } from '../theme';
import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

interface RoundButtonProps extends Omit<
  RaisedPressableProps,
  'edgeColor' | 'radius' | 'faceStyle'
> {
  /** The diameter in points. */
  size: number;
}

export function RoundButton({ size, ...pressableProps }: RoundButtonProps): ReactElement {
  return (
    <RaisedPressable
      edgeColor={colors.translucentEdge}
      radius={size / 2}
      faceStyle={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      {...pressableProps}
    />
  );
}
