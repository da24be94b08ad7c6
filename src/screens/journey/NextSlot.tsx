import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useEasedValue } from '../../components/useEasedValue';
import { PUZZLE_SEAM_WIDTH, PUZZLE_VIEW_BOX, type PuzzlePiece } from '../../content/puzzlePieces';
import { colors } from '../../theme';

const SPARKLE_PATH = 'M0 -18Q3 -3 18 0Q3 3 0 18Q-3 3 -18 0Q-3 -3 0 -18Z';
/** Bright enough from the start to tell the next slot from the others. */
const MIN_OPACITY = 0.4;

interface NextSlotProps {
  piece: PuzzlePiece;
  size: number;
  /** The progress towards this piece, from 0 to 1. */
  fraction: number;
  hasSparkles: boolean;
}

/** The slot that fills next. Its opacity rises with `fraction`, to show progress between pieces. */
export function NextSlot({ piece, size, fraction, hasSparkles }: NextSlotProps): ReactElement {
  const opacity = useEasedValue(MIN_OPACITY + (1 - MIN_OPACITY) * fraction, {
    durationMs: 1500,
    from: 0,
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={{ opacity }}>
        <Svg width={size} height={size} viewBox={PUZZLE_VIEW_BOX}>
          <Path
            d={piece.outline}
            fill={colors.slotNext}
            stroke={colors.surface}
            strokeWidth={PUZZLE_SEAM_WIDTH}
          />
        </Svg>
      </Animated.View>
      {hasSparkles && (
        <Svg width={size} height={size} viewBox={PUZZLE_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <G transform={`translate(${piece.centerX} ${piece.centerY})`}>
            <Path d={SPARKLE_PATH} fill={colors.sparkle} transform="scale(1.15)" />
            {fraction >= 1 / 3 && (
              <Path
                d={SPARKLE_PATH}
                fill={colors.surface}
                transform="translate(19 -22) scale(0.45)"
              />
            )}
            {fraction >= 2 / 3 && (
              <Path
                d={SPARKLE_PATH}
                fill={colors.surface}
                transform="translate(13 28) scale(0.4)"
              />
            )}
          </G>
        </Svg>
      )}
    </View>
  );
}
