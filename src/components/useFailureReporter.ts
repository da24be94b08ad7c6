import { useTranslation } from 'react-i18next';
import { useServices } from '../appContext';
import { showNotice } from './NoticeHost';

/** Returns a function that logs `error` and tells the parent, by default that a save failed. */
export function useFailureReporter(): (error: unknown, notice?: string) => void {
  const { t } = useTranslation();
  const { logger } = useServices();
  return (error, notice = t('notices.saveFailed')) => {
    logger.logWarning('A media operation failed', error);
    showNotice(notice);
  };
}
