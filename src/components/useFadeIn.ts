import type { Animated } from 'react-native';
import { useEasedValue } from './useEasedValue';

/** An opacity that eases from 0 to 1 at mount. */
export function useFadeIn(): Animated.Value {
  return useEasedValue(1, { durationMs: 250, from: 0 });
}
