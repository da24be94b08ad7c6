import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLayout } from './useLayout';

const NOTICE_DURATION_MS = 6000;

/** Shows a message for the parent that does not interrupt the child. */
export function showNotice(message: string): void {
  Toast.show({ type: 'notice', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideNotice(): void {
  Toast.hide();
}

const TOAST_CONFIG: ToastConfig = { notice: ({ text1 }) => <Notice message={text1} /> };

export function NoticeHost(): ReactElement {
  const { insets } = useLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + spacing.m}
      visibilityTime={NOTICE_DURATION_MS}
    />
  );
}

function Notice({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="info" color={colors.buttonPrimary} />
      <AppText color={colors.textOnDark}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: sizes.columnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
  },
});
