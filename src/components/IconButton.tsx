import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, sizes, tints, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  /** Without one, the button is white. */
  tint?: Tint;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = sizes.parentTarget,
  tint,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <RaisedPressable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      color={tint && tints[tint].background}
      edgeColor={colors.translucentEdge}
      radius={size / 2}
      faceStyle={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      style={[{ width: size, height: size + sizes.edge, opacity: disabled ? 0.4 : 1 }, style]}
    >
      <Icon name={icon} size={size / 2} color={tint && tints[tint].foreground} />
    </RaisedPressable>
  );
}
