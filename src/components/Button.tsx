import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { useLayout } from './useLayout';

const VARIANTS = {
  /** The one main action of a screen. */
  primary: { face: colors.buttonPrimary, edge: colors.buttonPrimaryEdge, text: colors.textPrimary },
  secondary: { face: colors.advice, edge: colors.adviceEdge, text: colors.link },
  plain: { face: colors.surface, edge: colors.surfaceEdge, text: colors.textPrimary },
  danger: { face: colors.danger, edge: colors.dangerEdge, text: colors.textOnDark },
  disabled: { face: colors.surfaceEdge, edge: colors.surfaceMutedEdge, text: colors.textSecondary },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { isNarrow, isLargeText } = useLayout();
  const { face, edge, text } = VARIANTS[disabled ? 'disabled' : variant];
  const isPrimary = variant === 'primary';
  const primaryTextVariant = isNarrow ? 'section' : 'title';
  // A child finds a primary button by its icon, so that one stays at any text size.
  const hasRoomForIcon = isPrimary || !isLargeText;
  const minHeight = isPrimary ? sizes.primaryButton : sizes.parentTarget;

  return (
    <RaisedPressable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      color={face}
      edgeColor={edge}
      edgeHeight={isPrimary ? sizes.primaryEdge : sizes.edge}
      radius={minHeight / 2}
      faceStyle={[styles.face, { minHeight }]}
      style={style}
    >
      {isPrimary && <Highlight />}
      {icon && hasRoomForIcon && <Icon name={icon} color={text} size={isPrimary ? 26 : 20} />}
      <AppText variant={isPrimary ? primaryTextVariant : 'rowTitle'} color={text} align="center">
        {label}
      </AppText>
    </RaisedPressable>
  );
}

function Highlight(): ReactElement {
  return (
    <Svg width={40} height={32} style={styles.highlight}>
      <Path
        d="M16 24Q20 13 33 11"
        stroke={colors.sparkle}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.s,
  },
  highlight: { position: 'absolute', top: 0, left: 0 },
});
