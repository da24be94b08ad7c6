import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tints, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconBadge({ icon, tint }: { icon: IconName; tint: Tint }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tint].background }]}>
      <Icon name={icon} color={tints[tint].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
