import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import iconPaths from '../content/iconPaths.json';
import { colors } from '../theme';

export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 24, color = colors.textPrimary }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 256 256">
        <Path d={iconPaths[name]} fill={color} />
      </Svg>
    </View>
  );
}
