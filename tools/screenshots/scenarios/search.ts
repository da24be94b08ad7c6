import { saveSearchEntry } from '../../../src/storage/searchEntries';
import type { StorageContext } from '../../../src/storage/sql';
import type { AppDriver } from '../../../test/browser/appDriver';
import { seedPlaces } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import { disconnectNetwork, failRequests, failWrites, LONG_PLACE_NAME } from './steps';

function seedHistory(context: StorageContext): void {
  seedPlaces(context, ['Seaside Zoo', 'Willow Farm', LONG_PLACE_NAME, 'Sandy Cove']);
  for (const query of ['dinosaur adventure park', 'sandy cove', 'farm', 'zoo']) {
    saveSearchEntry(context, query);
  }
}

async function showResults(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => window.simulator.device.location.requestPermission());
  await app.openSearch();
  await app.typeQuery('Zoo');
  await app.waitForText(app.t('common.mapCredit'));
}

async function openSearchOffline(app: AppDriver): Promise<void> {
  await disconnectNetwork(app);
  await app.openSearch();
  await app.waitForText(app.t('search.offlineTitle'));
}

const scenarios: Scenario[] = [
  { name: 'search-empty', reachState: (app) => app.openSearch() },
  { name: 'search-emptyKeyboard', isKeyboardOpen: true, reachState: (app) => app.openSearch() },
  { name: 'search-history', seed: seedHistory, reachState: (app) => app.openSearch() },
  { name: 'search-results', reachState: showResults },
  { name: 'search-resultsKeyboard', isKeyboardOpen: true, reachState: showResults },
  { name: 'search-offline', seed: seedHistory, reachState: openSearchOffline },
  { name: 'search-offlineWithoutPlaces', reachState: openSearchOffline },
  {
    name: 'search-loading',
    async reachState(app) {
      await failRequests(app, 'timeout');
      await app.openSearch();
      await app.typeQuery('Zoo');
    },
  },
  {
    name: 'search-noResults',
    async reachState(app) {
      await app.openSearch();
      await app.typeQuery('Zzyzx');
      await app.waitForText(app.t('search.noResultsTitle'));
    },
  },
  {
    name: 'search-serverError',
    async reachState(app) {
      await failRequests(app, 503);
      await app.openSearch();
      await app.typeQuery('Zoo');
      await app.waitForText(app.t('search.errorTitle'));
    },
  },
  {
    name: 'search-saveFailed',
    isTransient: true,
    async reachState(app) {
      await app.openSearch();
      await failWrites(app);
      await app.pickPlace('Seaside Zoo');
      await app.waitForText(app.t('notices.saveFailed'));
    },
  },
];

export const searchScenarios = scenarios.map((scenario) => ({ ...scenario, isParentScreen: true }));
