import { useEffect, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, useAnimatedValue, View } from 'react-native';
import { useLayout } from '../../components/useLayout';
import { colors } from '../../theme';

const DURATION_MS = 3000;
const PARTICLE_COLORS = [
  colors.coral,
  colors.teal,
  colors.violet,
  colors.surface,
  colors.blue,
  colors.pink,
];

// Multiples of irrational numbers spread the particles evenly without a visible pattern.
const PARTICLES = Array.from({ length: 42 }, (_, index) => ({
  leftFraction: (index * 0.618) % 1,
  startFraction: 0.4 * ((index * 0.414) % 1),
  offsetX: 80 * (((index * 0.732) % 1) - 0.5),
  rotationDeg: (index % 2 === 0 ? 1 : -1) * (240 + 17 * index),
  height: index % 3 === 0 ? 10 : 18,
  color: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
}));

/** Falls once across the whole screen. */
export function Confetti(): ReactElement {
  const { width, height } = useLayout();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map((particle, index) => {
        const inputRange = [particle.startFraction, particle.startFraction + 0.6];
        const transform = [
          { translateY: progress.interpolate({ inputRange, outputRange: [-30, height + 30] }) },
          { translateX: progress.interpolate({ inputRange, outputRange: [0, particle.offsetX] }) },
          {
            rotate: progress.interpolate({
              inputRange,
              outputRange: ['0deg', `${particle.rotationDeg}deg`],
            }),
          },
        ];
        return (
          <Animated.View
            key={index}
            style={[
              styles.particle,
              {
                left: particle.leftFraction * width,
                height: particle.height,
                backgroundColor: particle.color,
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
  particle: { position: 'absolute', width: 10, borderRadius: 5 },
});
