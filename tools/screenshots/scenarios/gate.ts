import type { Scenario } from '../scenario';

const WRONG_ANSWER = 10;

export const gateScenarios: Scenario[] = [
  {
    name: 'gate-question',
    isParentScreen: true,
    async reachState(app) {
      await app.pressControl(app.t('common.startTrip'));
      await app.pressControl('2');
    },
  },
  {
    name: 'gate-wrong',
    isParentScreen: true,
    async reachState(app) {
      await app.pressControl(app.t('common.startTrip'));
      await app.enterGateAnswer(WRONG_ANSWER);
      await app.waitForText(app.t('gate.wrong', { count: 2 }));
    },
  },
  {
    name: 'gate-locked',
    isParentScreen: true,
    async reachState(app) {
      await app.pressControl(app.t('common.startTrip'));
      for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1)
        await app.enterGateAnswer(WRONG_ANSWER);
      await app.waitForText(app.t('gate.lockedTitle'));
    },
  },
];
