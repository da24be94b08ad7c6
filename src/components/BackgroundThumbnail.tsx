import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Background } from '../content/backgrounds';
import { Picture } from './Picture';

/** Fills its parent, which should be square, with a small picture of `background`. */
export function BackgroundThumbnail({ background }: { background: Background }): ReactElement {
  if (background.kind === 'scene') {
    return <Picture source={background.thumbnail} width="100%" height="100%" resizeMode="cover" />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background.color }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d="M0 72Q25 56 52 70T100 66V100H0Z" fill={background.groundColor} />
      </Svg>
    </View>
  );
}
