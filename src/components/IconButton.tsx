import type { ReactElement } from 'react';
import { sizes, tints, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  /** Without one, the button is white. */
  tint?: Tint;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = sizes.parentTarget,
  tint,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <RoundButton
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      color={tint && tints[tint].background}
      size={size}
      style={{ width: size, height: size + sizes.edge, opacity: disabled ? 0.4 : 1 }}
    >
      <Icon name={icon} size={size / 2} color={tint && tints[tint].foreground} />
    </RoundButton>
  );
}
