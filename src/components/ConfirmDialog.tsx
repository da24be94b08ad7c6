import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useLayout } from './useLayout';

interface ConfirmDialogProps extends StateMessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. Its children are further choices. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...messageProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <Dialog onDismiss={onCancel}>
      <StateMessage {...messageProps} />
      <View style={[styles.actions, isShort && styles.actionRow]}>
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} style={styles.action} />
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.m },
  actionRow: { flexDirection: 'row-reverse' },
  action: { flexGrow: 1, flexShrink: 1 },
});
