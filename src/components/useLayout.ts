import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../appContext';

export interface Layout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** There is room for two columns: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape, which has no room for a header picture. */
  isShort: boolean;
  /** A narrow phone in portrait. */
  isNarrow: boolean;
  isTablet: boolean;
  /** Text is so large that items which normally share a row must be stacked. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textScale } = useAccessibility();
  return {
    width,
    height,
    insets,
    isWide: width >= 640,
    isShort: height < 520,
    isNarrow: width < 360,
    isTablet: Math.min(width, height) >= 600,
    isLargeText: textScale >= 1.4,
  };
}
