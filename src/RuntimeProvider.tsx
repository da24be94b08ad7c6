import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RuntimeContext, useServices } from './appContext';
import { createAppRuntime, type AppRuntime } from './appRuntime';
import { showNotice } from './components/NoticeHost';

/** Creates the runtime in an effect, because it starts timers that a discarded render would leak. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { i18n } = useTranslation();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const createdRuntime = createAppRuntime(services, i18n);
    createdRuntime.tripController.subscribeToNotifications(({ type }) => {
      if (type === 'saveFailed') showNotice(i18n.t('notices.tripSaveFailed'));
      if (type === 'backendRefused') showNotice(i18n.t('notices.backendRefused'));
    });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- publishes an external system
    setRuntime(createdRuntime);
    return createdRuntime.dispose;
  }, [services, i18n]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
