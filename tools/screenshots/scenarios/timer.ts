import type { AppDriver } from '../../../test/browser/appDriver';
import type { Scenario } from '../scenario';
import { openTimer } from './steps';

async function enterMinutes(app: AppDriver, text: string): Promise<void> {
  await openTimer(app);
  await app.getControl(app.t('timer.fieldLabel'), 'textbox').fill(text);
}

export const timerScenarios: Scenario[] = [
  { name: 'timer-default', isParentScreen: true, reachState: openTimer },
  {
    name: 'timer-600Minutes',
    isParentScreen: true,
    async reachState(app) {
      await enterMinutes(app, '600');
      await app.getControl(app.t('timer.fieldLabel'), 'textbox').blur();
    },
  },
  {
    name: 'timer-outOfRangeKeyboard',
    isParentScreen: true,
    isKeyboardOpen: true,
    reachState: (app) => enterMinutes(app, '3'),
  },
];
