import { savePreferences } from '../../../src/storage/preferences';
import type { AppDriver } from '../../../test/browser/appDriver';
import type { Scenario } from '../scenario';
import {
  disableGpsSignal,
  disconnectNetwork,
  enableChildLock,
  failRequests,
  failWrites,
  startTrip,
  waitForAnimations,
} from './steps';

async function driveToZoo(app: AppDriver, durationMin: number): Promise<void> {
  await startTrip(app);
  await app.advanceTime(durationMin * 60);
  await waitForAnimations(app);
}

function createBackgroundScenario(backgroundId: string, puzzleImageId: string): Scenario {
  return {
    name: `journey-${backgroundId}`,
    seed: (context) => savePreferences(context, { backgroundId, puzzleImageId, voiceOn: false }),
    reachState: (app) => driveToZoo(app, 15),
  };
}

const scenarios: Scenario[] = [
  { name: 'journey-halfway', reachState: (app) => driveToZoo(app, 11) },
  { name: 'journey-almostThere', reachState: (app) => driveToZoo(app, 19) },
  { name: 'journey-600Minutes', reachState: (app) => startTrip(app, 'Northern Lights') },
  {
    name: 'journey-offlineChildLockMusicOff',
    async reachState(app) {
      await driveToZoo(app, 5);
      await disconnectNetwork(app);
      await enableChildLock(app);
      await app.pressControl(app.t('journey.music'), 'switch');
    },
  },
  {
    name: 'journey-paused',
    async reachState(app) {
      await driveToZoo(app, 9);
      await app.openParentMenu();
      await app.pressControl(app.t('menu.pauseDetail'));
    },
  },
  {
    name: 'journey-nightMode',
    async reachState(app) {
      await driveToZoo(app, 13);
      await app.openParentMenu();
      await app.pressControl(app.t('menu.nightMode'), 'switch');
      await app.pressControl(app.t('common.close'));
    },
  },
  {
    name: 'journey-arrivalPrompt',
    async reachState(app) {
      await startTrip(app);
      await disableGpsSignal(app);
      await app.advanceTime(21 * 60);
      await app.waitForText(app.t('journey.arrivalPrompt'));
      await waitForAnimations(app);
    },
  },
  {
    name: 'journey-songCount',
    isTransient: true,
    async reachState(app) {
      await driveToZoo(app, 3);
      await app.pressControl(app.t('journey.car', { revealed: 1, total: 10 }));
    },
  },
  {
    name: 'journey-backendRefused',
    isTransient: true,
    async reachState(app) {
      await startTrip(app);
      await failRequests(app, 429);
      await app.advanceTime(60);
      await app.waitForText(app.t('notices.backendRefused'));
    },
  },
  {
    name: 'journey-saveFailed',
    isTransient: true,
    async reachState(app) {
      await startTrip(app);
      await failWrites(app);
      await app.advanceTime(60);
      await app.waitForText(app.t('notices.tripSaveFailed'));
    },
  },
];

export const journeyScenarios: Scenario[] = [
  { name: 'journey-start', reachState: startTrip },
  // The voice's speech bubble would be visible at some sizes and not at others.
  ...scenarios.map((scenario): Scenario => ({
    ...scenario,
    seed: (context) => savePreferences(context, { voiceOn: false }),
  })),
  createBackgroundScenario('beach', 'dinosaurs'),
  createBackgroundScenario('snow', 'train'),
  createBackgroundScenario('farm', 'farm'),
  createBackgroundScenario('night', 'space'),
  createBackgroundScenario('pink', 'garden'),
];
