import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../theme';
import { RaisedSurface } from './RaisedSurface';

const BORDER_FRACTION = 0.034;
const RADIUS_FRACTION = 0.088;

/** The side of the picture inside a frame whose side is `frameSize`. */
export function getPictureSize(frameSize: number): number {
  return frameSize - 2 * Math.round(frameSize * BORDER_FRACTION);
}

/** The puzzle's square frame. */
export function PictureFrame({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}): ReactElement {
  const pictureSize = getPictureSize(size);
  const radius = size * RADIUS_FRACTION;
  return (
    <RaisedSurface
      color={colors.background}
      edgeColor={colors.surfaceMutedEdge}
      edgeHeight={6}
      radius={radius}
      style={{ width: size }}
      faceStyle={{ height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View
        style={{
          width: pictureSize,
          height: pictureSize,
          overflow: 'hidden',
          borderRadius: radius - (size - pictureSize) / 2,
        }}
      >
        {children}
      </View>
    </RaisedSurface>
  );
}
