import type { Scenario } from '../scenario';
import { LONG_PLACE_NAME, startTimerTrip, startTrip } from './steps';

export const parentMenuScenarios: Scenario[] = [
  {
    name: 'parentMenu-active',
    isParentScreen: true,
    async reachState(app) {
      await startTrip(app);
      await app.advanceTime(9 * 60);
      await app.openParentMenu();
    },
  },
  {
    name: 'parentMenu-pausedLongName',
    isParentScreen: true,
    async reachState(app) {
      await startTrip(app, LONG_PLACE_NAME);
      await app.openParentMenu();
      await app.pressControl(app.t('menu.pauseDetail'));
      await app.openParentMenu();
    },
  },
  {
    name: 'parentMenu-timer',
    isParentScreen: true,
    async reachState(app) {
      await startTimerTrip(app);
      await app.openParentMenu();
    },
  },
  {
    name: 'parentMenu-confirmEnd',
    isParentScreen: true,
    async reachState(app) {
      await startTrip(app);
      await app.openParentMenu();
      await app.pressControl(app.t('menu.endDetail'));
      await app.waitForText(app.t('menu.endTitle'));
    },
  },
];
