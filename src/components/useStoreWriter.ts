import { useTranslation } from 'react-i18next';
import { useRuntime, useServices } from '../appContext';
import type { Preferences } from '../domain/preferences';
import { savePreferences } from '../storage/preferences';
import type { StorageContext } from '../storage/sql';
import { showNotice } from './NoticeHost';

interface StoreWriter {
  /** Returns false after a failed write, about which the parent has been told. */
  writeData: (operation: (context: StorageContext) => void) => boolean;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function useStoreWriter(): StoreWriter {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { logger } = useServices();

  function writeData(operation: (context: StorageContext) => void): boolean {
    try {
      store.writeData(operation);
      return true;
    } catch (error) {
      logger.logWarning('Database write failed', error);
      showNotice(t('notices.saveFailed'));
      return false;
    }
  }

  return {
    writeData,
    updatePreferences: (changes) => writeData((context) => savePreferences(context, changes)),
  };
}
