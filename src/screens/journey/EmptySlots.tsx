import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { PUZZLE_PIECES, PUZZLE_SEAM_WIDTH, PUZZLE_VIEW_BOX } from '../../content/puzzlePieces';
import { colors } from '../../theme';

const STAR_PATH = 'M0 -9L2.8 -3.4L9 -2.6L4.5 1.8L5.5 8L0 5L-5.5 8L-4.5 1.8L-9 -2.6L-2.8 -3.4Z';

/** Covers the picture except for its first `visibleCount` pieces, which get their seams. */
export const EmptySlots = memo(function EmptySlots({
  size,
  visibleCount,
}: {
  size: number;
  visibleCount: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={PUZZLE_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {PUZZLE_PIECES.slice(visibleCount).map(({ outline }) => (
        <Path
          key={outline}
          d={outline}
          fill={colors.slotEmpty}
          stroke={colors.slotOutline}
          strokeWidth={2.5}
        />
      ))}
      {PUZZLE_PIECES.slice(visibleCount, -1).map(({ outline, centerX, centerY }) => (
        <G key={outline} transform={`translate(${centerX} ${centerY})`}>
          <Path
            d={STAR_PATH}
            fill={colors.slotOutline}
            stroke={colors.slotOutline}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </G>
      ))}
      {PUZZLE_PIECES.slice(0, visibleCount).map(({ outline }) => (
        <Path
          key={outline}
          d={outline}
          fill="none"
          stroke={colors.surface}
          strokeWidth={PUZZLE_SEAM_WIDTH}
        />
      ))}
    </Svg>
  );
});
