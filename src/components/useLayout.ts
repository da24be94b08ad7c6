import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../appContext';
import { spacing } from '../theme';

export interface Layout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** The horizontal padding of a page, inside `insets`. */
  pageMargin: number;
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
  const isNarrow = width < 360;
  return {
    width,
    height,
    insets,
    pageMargin: isNarrow ? spacing.m : spacing.margin,
    isWide: width >= 640,
    isShort: height < 520,
    isNarrow,
    isTablet: Math.min(width, height) >= 600,
    isLargeText: textScale >= 1.4,
  };
}
