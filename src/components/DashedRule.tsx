import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../theme';

/** Drawn in SVG, because iOS dashes a border only when all four sides have one. */
export function DashedRule(): ReactElement {
  return (
    <Svg width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.surfaceEdge}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
    </Svg>
  );
}
