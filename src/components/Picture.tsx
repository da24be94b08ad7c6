import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType, type ImageStyle, type StyleProp } from 'react-native';

interface PictureProps {
  source: ImageSourcePropType;
  width: ImageStyle['width'];
  height: ImageStyle['height'];
  resizeMode?: 'contain' | 'cover';
  style?: StyleProp<ImageStyle>;
}

/** A decorative image. Its size is required, since a bundled image defaults to its pixel size. */
export function Picture({
  source,
  width,
  height,
  resizeMode = 'contain',
  style,
}: PictureProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      // Android would decode a bundled picture over 2,048 px wide at half its size.
      resizeMethod={typeof source === 'number' ? 'none' : 'auto'}
      source={source}
      resizeMode={resizeMode}
      style={[{ width, height }, style]}
    />
  );
}
