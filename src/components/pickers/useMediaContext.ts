import { useTranslation } from 'react-i18next';
import { useRuntime, useServices } from '../../appContext';
import type { MediaContext } from '../../media/storedMedia';
import type { Services } from '../../services';
import { showNotice } from '../NoticeHost';

export function useMediaContext(): Services & MediaContext {
  return { ...useServices(), store: useRuntime().store };
}

/** Returns a function that logs `error` and tells the parent, by default that a save failed. */
export function useFailureReporter(): (error: unknown, notice?: string) => void {
  const { t } = useTranslation();
  const { logger } = useServices();
  return (error, notice = t('notices.saveFailed')) => {
    logger.logWarning('A media operation failed', error);
    showNotice(notice);
  };
}
