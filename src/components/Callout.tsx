import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tints, type Tint } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useLayout } from './useLayout';

interface CalloutProps {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Advice or a warning on a tinted card. */
export function Callout({ icon, tint, title, message, children }: CalloutProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.callout, { backgroundColor: tints[tint].background }]}>
      {!isLargeText && (
        <View style={styles.badge}>
          <Icon name={icon} color={tints[tint].foreground} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, borderRadius: radii.panel },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
});
