import { useEffect, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, useAnimatedValue, View } from 'react-native';
import { useLayout } from '../../components/useLayout';
import { colors } from '../../theme';

const DURATION_MS = 3000;
const FLAKE_COLORS = [
  colors.coral,
  colors.teal,
  colors.violet,
  colors.surface,
  colors.blue,
  colors.pink,
];

// Multiples of irrational numbers spread the flakes evenly without a visible pattern.
const FLAKES = Array.from({ length: 42 }, (_, index) => ({
  leftFraction: (index * 0.618) % 1,
  startFraction: 0.4 * ((index * 0.414) % 1),
  drift: 80 * (((index * 0.732) % 1) - 0.5),
  turnDeg: (index % 2 === 0 ? 1 : -1) * (240 + 17 * index),
  height: index % 3 === 0 ? 10 : 18,
  color: FLAKE_COLORS[index % FLAKE_COLORS.length],
}));

/** Falls once across the whole screen. */
export function Confetti(): ReactElement {
  const { width, height } = useLayout();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    const fall = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    fall.start();
    return () => fall.stop();
  }, [progress]);

  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.container]}>
      {FLAKES.map((flake, index) => {
        const inputRange = [flake.startFraction, flake.startFraction + 0.6];
        const transform = [
          { translateY: progress.interpolate({ inputRange, outputRange: [-30, height + 30] }) },
          { translateX: progress.interpolate({ inputRange, outputRange: [0, flake.drift] }) },
          {
            rotate: progress.interpolate({
              inputRange,
              outputRange: ['0deg', `${flake.turnDeg}deg`],
            }),
          },
        ];
        return (
          <Animated.View
            key={index}
            style={[
              styles.flake,
              {
                left: flake.leftFraction * width,
                height: flake.height,
                backgroundColor: flake.color,
                transform,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  flake: { position: 'absolute', width: 10, borderRadius: 5 },
});
