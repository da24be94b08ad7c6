import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../components/Picture';
import { getPictureSize, PictureFrame } from '../../components/PictureFrame';
import { useEasedValue } from '../../components/useEasedValue';
import { useSelectedPuzzle } from '../../components/useSelection';
import {
  PUZZLE_PIECES,
  PUZZLE_SEAM_WIDTH,
  PUZZLE_SEAMS_PATH,
  PUZZLE_VIEW_BOX,
} from '../../content/puzzlePieces';
import { colors } from '../../theme';
import type { ArrivalLayout } from './arrivalLayout';

/** The complete picture. The last slot's cover fades out, and then the seams do. */
export function FinishedPuzzle({ left, top, size }: ArrivalLayout['picture']): ReactElement {
  const { t } = useTranslation();
  const { image } = useSelectedPuzzle();
  const pictureSize = getPictureSize(size);
  const lastSlotOpacity = useEasedValue(0, { from: 1, delayMs: 300, durationMs: 600 });
  const seamOpacity = useEasedValue(0, { from: 1, delayMs: 1100, durationMs: 900 });

  return (
    <View
      accessible
      role="img"
      aria-label={t('arrival.picture')}
      style={[styles.frame, { left, top }]}
    >
      <PictureFrame size={size}>
        <Picture source={image} width={pictureSize} height={pictureSize} resizeMode="cover" />
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: lastSlotOpacity }]}>
          <Svg width={pictureSize} height={pictureSize} viewBox={PUZZLE_VIEW_BOX}>
            <Path d={PUZZLE_PIECES.at(-1)?.outline} fill={colors.slotNext} />
          </Svg>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: seamOpacity }]}>
          <Svg width={pictureSize} height={pictureSize} viewBox={PUZZLE_VIEW_BOX}>
            <Path
              d={PUZZLE_SEAMS_PATH}
              fill="none"
              stroke={colors.surface}
              strokeWidth={PUZZLE_SEAM_WIDTH}
            />
          </Svg>
        </Animated.View>
      </PictureFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', transform: [{ rotate: '-2.5deg' }] },
});
