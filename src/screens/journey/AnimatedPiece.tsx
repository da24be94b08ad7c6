import { useId, type ReactElement } from 'react';
import { Animated, StyleSheet, type ImageSourcePropType } from 'react-native';
import Svg, { ClipPath, Defs, Image, Path } from 'react-native-svg';
import { useAccessibility } from '../../appContext';
import { useEasedValue } from '../../components/useEasedValue';
import {
  PUZZLE_SEAM_WIDTH,
  PUZZLE_SIZE,
  PUZZLE_VIEW_BOX,
  type PuzzlePiece,
} from '../../content/puzzlePieces';
import { colors } from '../../theme';

export const REVEAL_DURATION_MS = 600;

interface AnimatedPieceProps {
  piece: PuzzlePiece;
  image: ImageSourcePropType;
  size: number;
}

/** A new piece, which fades in and shrinks into its slot. */
export function AnimatedPiece({ piece, image, size }: AnimatedPieceProps): ReactElement {
  const clipId = useId().replace(/\W/g, '');
  const { isReduceMotionEnabled } = useAccessibility();
  const progress = useEasedValue(1, { durationMs: REVEAL_DURATION_MS, from: 0 });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isReduceMotionEnabled ? 1 : 1.08, 1],
  });
  const transformOrigin = [piece.centerX, piece.centerY]
    .map((coordinate) => `${Math.round((100 * coordinate) / PUZZLE_SIZE)}%`)
    .join(' ');

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { opacity: progress, transformOrigin, transform: [{ scale }] },
      ]}
    >
      <Svg width={size} height={size} viewBox={PUZZLE_VIEW_BOX}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={piece.outline} />
          </ClipPath>
        </Defs>
        <Image href={image} width={PUZZLE_SIZE} height={PUZZLE_SIZE} clipPath={`url(#${clipId})`} />
        <Path
          d={piece.outline}
          fill="none"
          stroke={colors.surface}
          strokeWidth={PUZZLE_SEAM_WIDTH}
        />
      </Svg>
    </Animated.View>
  );
}
