import type { Scenario } from '../scenario';
import { startTrip } from './steps';

export const crashScenarios: Scenario[] = [
  {
    name: 'crash-render',
    isParentScreen: true,
    expectedError: /Simulated render error/,
    async reachState(app) {
      await startTrip(app);
      await app.page.evaluate(() => {
        const { childLock } = window.simulator.device;
        childLock.getSnapshot = () => {
          throw new Error('Simulated render error');
        };
        childLock.setValue(true);
      });
      await app.waitForText(app.t('crash.message'));
    },
  },
  {
    name: 'crash-storage',
    isParentScreen: true,
    expectedError: /already exists/,
    // The first migration runs again, and fails.
    seed: ({ database }) => database.execute('PRAGMA user_version = 0'),
    reachState: (app) => app.waitForText(app.t('crash.storageMessage')),
  },
];
