import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../appContext';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { showNotice } from '../../components/NoticeHost';
import { useFailureReporter } from '../../components/useFailureReporter';
import { useMediaContext } from '../../components/useMediaContext';
import { deleteAllData } from '../../media/storedMedia';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { tripController, queryClient } = useRuntime();
  const context = useMediaContext();
  const reportFailure = useFailureReporter();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    // The controller must clear its trip first, or it would save the trip again.
    tripController.endTrip();
    tripController.dismissArrival();
    queryClient.clear();
    deleteAllData(context).then(
      () => showNotice(t('deleteAll.done')),
      (error: unknown) => reportFailure(error, t('deleteAll.failed')),
    );
  }

  return (
    <>
      <ListRow
        icon="trash"
        tint="red"
        title={t('deleteAll.title')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          illustration="deletion"
          title={t('deleteAll.confirmTitle')}
          message={t('deleteAll.confirmMessage')}
          confirmLabel={t('deleteAll.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
