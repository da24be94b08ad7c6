import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface ProblemDialogProps extends Omit<StateMessageProps, 'children'> {
  /** The next step. Pressing it closes the dialog. */
  action?: { label: string; onPress: () => void };
  onClose: () => void;
}

/** Says why an action was refused or failed. */
export function ProblemDialog({
  action,
  onClose,
  ...messageProps
}: ProblemDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Dialog onDismiss={onClose}>
      <StateMessage {...messageProps} />
      {action && <Button variant="secondary" label={action.label} onPress={handleAction} />}
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
