import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints, type Tint } from '../theme';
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
    width: 44,
    height: 44,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
