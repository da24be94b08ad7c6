import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PUZZLE_SEAMS_PATH, PUZZLE_VIEW_BOX } from '../../content/puzzlePieces';
import { applyGesture, measureTouches, type TouchMeasure } from '../../media/cropGesture';
import type { PickedPhoto, SquareCrop } from '../../media/mediaServices';
import { getZoom } from '../../media/squareCrop';
import { colors, radii } from '../../theme';

interface CropFrameProps {
  photo: PickedPhoto;
  crop: SquareCrop;
  /** The frame's side in points. */
  size: number;
  onCropChange: (update: (crop: SquareCrop) => SquareCrop) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** Shows `crop` under the puzzle's seams. One finger drags the photo, and two zoom it. */
export function CropFrame({
  photo,
  crop,
  size,
  onCropChange,
  onDraggingChange,
}: CropFrameProps): ReactElement {
  const { t } = useTranslation('settings');
  const previousTouches = useRef<TouchMeasure>(null);

  function resetTouches(event: GestureResponderEvent): void {
    previousTouches.current = measureTouches(event.nativeEvent.touches);
  }

  function handleGrant(event: GestureResponderEvent): boolean {
    resetTouches(event);
    onDraggingChange(true);
    // On Android, true keeps the scroll view from taking the gesture.
    return true;
  }

  function handleMove(event: GestureResponderEvent): void {
    const from = previousTouches.current;
    const to = measureTouches(event.nativeEvent.touches);
    previousTouches.current = to;
    if (from && to) onCropChange((current) => applyGesture(photo, current, { from, to }, size));
  }

  // The image keeps its layout size and is transformed, so that a zoom does not decode it again.
  const zoom = getZoom(photo, crop);
  const pointsPerPixel = size / crop.size;
  const imageStyle = {
    width: (photo.width * pointsPerPixel) / zoom,
    height: (photo.height * pointsPerPixel) / zoom,
    transformOrigin: 'left top',
    transform: [
      { translateX: -crop.x * pointsPerPixel },
      { translateY: -crop.y * pointsPerPixel },
      { scale: zoom },
    ],
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('crop.frame')}
      style={[styles.frame, { width: size, height: size }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderStart={resetTouches}
      onResponderEnd={resetTouches}
      onResponderMove={handleMove}
      onResponderRelease={() => onDraggingChange(false)}
      onResponderTerminate={() => onDraggingChange(false)}
    >
      <View style={styles.content}>
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: photo.uri }}
          resizeMethod="none"
          style={imageStyle}
        />
        <Svg width={size} height={size} viewBox={PUZZLE_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Path
            d={PUZZLE_SEAMS_PATH}
            stroke={colors.surface}
            strokeWidth={2}
            opacity={0.8}
            fill="none"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceEdge },
  content: { flex: 1, pointerEvents: 'none' },
});
