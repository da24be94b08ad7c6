import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

/** The page's arched top edge, laid over the bottom of the picture above it. */
export function PageCurve(): ReactElement {
  return (
    <View style={styles.curve}>
      <Svg width="100%" height="100%" viewBox="0 0 100 10" preserveAspectRatio="none">
        <Path d="M0 9Q50 -9 100 9V10H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 16 },
});
