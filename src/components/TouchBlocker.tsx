import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 350;

/**
 * Intercepts all touches for 350 ms after it mounts, so that the second tap of a double tap does
 * not press whatever has appeared under the finger. Give it a new `key` for each change of screen.
 */
export function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // React Native would remove an empty view that is collapsable.
  return isBlocking ? (
    <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
