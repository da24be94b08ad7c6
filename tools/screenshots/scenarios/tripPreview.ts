import type { AppDriver } from '../../../test/browser/appDriver';
import { seedPlaces } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import {
  disableGpsSignal,
  disconnectNetwork,
  enableChildLock,
  failRequests,
  leaveJourney,
  LONG_PLACE_NAME,
  previewTrip,
  setPermissionAnswer,
  startTimerTrip,
  startTrip,
} from './steps';

async function showEstimate(app: AppDriver, placeName?: string): Promise<void> {
  await previewTrip(app, placeName);
  await app.waitForText(app.t('summary.perPiece'));
}

async function previewSavedZoo(app: AppDriver): Promise<void> {
  await app.pressControl('Seaside Zoo');
  await app.passGate();
}

const scenarios: Scenario[] = [
  { name: 'tripPreview-ready', reachState: showEstimate },
  { name: 'tripPreview-android', platform: 'android', reachState: showEstimate },
  { name: 'tripPreview-longName', reachState: (app) => showEstimate(app, LONG_PLACE_NAME) },
  { name: 'tripPreview-600Minutes', reachState: (app) => showEstimate(app, 'Northern Lights') },
  { name: 'tripPreview-tooClose', reachState: (app) => showEstimate(app, 'Corner Playground') },
  {
    name: 'tripPreview-childLockOn',
    async reachState(app) {
      await enableChildLock(app);
      await showEstimate(app);
    },
  },
  {
    name: 'tripPreview-loading',
    seed: (context) => seedPlaces(context, ['Seaside Zoo']),
    async reachState(app) {
      await failRequests(app, 'timeout');
      await previewSavedZoo(app);
      await app.waitForText(app.t('preview.routing'));
    },
  },
  {
    name: 'tripPreview-rough',
    seed: (context) => seedPlaces(context, ['Seaside Zoo']),
    async reachState(app) {
      await disconnectNetwork(app);
      await previewSavedZoo(app);
      await app.waitForText(app.t('preview.roughTitle'));
    },
  },
  {
    name: 'tripPreview-approximate',
    async reachState(app) {
      await setPermissionAnswer(app, 'approximate');
      await showEstimate(app);
    },
  },
  {
    name: 'tripPreview-denied',
    async reachState(app) {
      await setPermissionAnswer(app, 'denied');
      await previewTrip(app);
      await app.waitForText(app.t('preview.deniedTitle'));
    },
  },
  {
    name: 'tripPreview-noGps',
    async reachState(app) {
      await disableGpsSignal(app);
      await previewTrip(app);
      await app.advanceTime(10);
      await app.waitForText(app.t('preview.noFixTitle'));
    },
  },
  {
    name: 'tripPreview-noRoute',
    async reachState(app) {
      await previewTrip(app, 'Puffin Island');
      await app.waitForText(app.t('preview.noRouteTitle'));
    },
  },
  {
    name: 'tripPreview-replaceTrip',
    async reachState(app) {
      await startTrip(app);
      await leaveJourney(app);
      await showEstimate(app, 'Willow Farm');
      await app.pressControl(app.t('common.start'));
      await app.waitForText(app.t('replaceTrip.title'));
    },
  },
  {
    name: 'tripPreview-unflippedCard',
    async reachState(app) {
      await startTimerTrip(app);
      await leaveJourney(app);
      await showEstimate(app);
      await app.advanceTime(30 * 60);
      await app.pressControl(app.t('common.start'));
      await app.waitForText(app.t('unflippedCard.title'));
    },
  },
  {
    name: 'tripPreview-changeDestination',
    async reachState(app) {
      await startTrip(app);
      await app.openParentMenu();
      await app.pressControl(app.t('menu.changeDestination'));
      await app.pickPlace('Willow Farm');
      await app.waitForText(app.t('preview.keepPuzzle'));
    },
  },
];

export const tripPreviewScenarios = scenarios.map((scenario) => ({
  ...scenario,
  isParentScreen: true,
}));
