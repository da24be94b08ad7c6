import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './appContext';
import { NoticeHost } from './components/NoticeHost';
import { createI18n } from './i18n/createI18n';
import { Navigation } from './Navigation';
import { RuntimeProvider } from './RuntimeProvider';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import type { Services } from './services';

export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(() => createI18n(services.locale.languageTags));
  useEffect(() => services.system.hideSplashScreen(), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <CrashBoundary cause="storage" logger={services.logger}>
            {() => (
              <RuntimeProvider>
                <CrashBoundary cause="render" logger={services.logger}>
                  {(isRecovering) => <Navigation isRecovering={isRecovering} />}
                </CrashBoundary>
              </RuntimeProvider>
            )}
          </CrashBoundary>
          <NoticeHost />
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
