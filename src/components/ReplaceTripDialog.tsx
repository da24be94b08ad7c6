import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { useResetNavigation } from './useResetNavigation';

interface ReplaceTripDialogProps {
  /** True when the previous trip arrived while the parent was setting up the next. */
  hasArrived: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a new trip ends the open one, or skips the Arrival of the previous one. */
export function ReplaceTripDialog({
  hasArrived,
  ...handlers
}: ReplaceTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const resetNavigation = useResetNavigation();
  const textKey = hasArrived ? 'unflippedCard' : 'replaceTrip';

  return (
    <ConfirmDialog
      illustration="endTrip"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      {...handlers}
    >
      {hasArrived && (
        <Button
          variant="secondary"
          icon="star"
          label={t('unflippedCard.open')}
          onPress={() => resetNavigation('Arrival')}
        />
      )}
    </ConfirmDialog>
  );
}
