import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useStoreWriter } from '../../components/useStoreWriter';
import { clearSearchEntries } from '../../storage/searchEntries';

export function SearchHistoryRow(): ReactElement {
  const { t } = useTranslation('settings');
  const entryCount = useStoredData().searchEntries.length;
  const { writeData } = useStoreWriter();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEntries = entryCount > 0;

  function handleConfirm(): void {
    setIsConfirming(false);
    writeData(clearSearchEntries);
  }

  return (
    <>
      <ListRow
        icon="clock-counter-clockwise"
        tint="blue"
        title={hasEntries ? t('history.clear') : t('history.title')}
        detail={hasEntries ? t('history.count', { count: entryCount }) : t('history.empty')}
        onPress={hasEntries ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmDialog
          illustration="deletion"
          title={t('history.confirmTitle')}
          message={t('history.confirmMessage')}
          confirmLabel={t('history.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
