import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useAccessibility } from '../appContext';
import { colors, textVariants, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's size and ignores the system text size: for text inside a picture. */
  fixedSize?: number;
}

/** The font of `variant` at the system text size. Use it with `allowFontScaling={false}`. */
export function useFontStyle(variant: TextVariant, fixedSize?: number): TextStyle {
  const { textScale } = useAccessibility();
  const { fontFamily, fontSize, lineHeight, maxScale } = textVariants[variant];
  const scale = fixedSize === undefined ? Math.min(textScale, maxScale) : fixedSize / fontSize;
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  color = colors.textPrimary,
  align,
  fixedSize,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const fontStyle = useFontStyle(variant, fixedSize);
  return (
    <Text
      allowFontScaling={false}
      style={[fontStyle, { color, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
