import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

interface EasingOptions {
  durationMs: number;
  delayMs?: number;
  /** The value at mount. By default `target`, so that nothing moves until `target` changes. */
  from?: number;
}

/** A value that eases to `target` on the native driver whenever `target` changes. */
export function useEasedValue(
  target: number,
  { durationMs, delayMs = 0, from = target }: EasingOptions,
): Animated.Value {
  const value = useAnimatedValue(from);
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      delay: delayMs,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, delayMs]);
  return value;
}
