import { START_POSITION } from '../../../dev/standIns/fakePlaceService';
import { saveHome } from '../../../src/storage/places';
import { seedPlaces } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import { leaveJourney, LONG_PLACE_NAME, startTrip } from './steps';

export const homeScenarios: Scenario[] = [
  {
    name: 'home-firstLaunch',
    isParentScreen: true,
    reachState: (app) => app.waitForText(app.t('home.hintTitle')),
  },
  {
    name: 'home-recentPlaces',
    seed: (context) => seedPlaces(context, ['Seaside Zoo', 'Willow Farm', 'Sandy Cove']),
    reachState: (app) => app.waitForText('Sandy Cove'),
  },
  {
    name: 'home-longName',
    isParentScreen: true,
    seed(context) {
      seedPlaces(context, [LONG_PLACE_NAME, 'Willow Farm', 'Exampletown']);
      saveHome(context, { label: 'Home', ...START_POSITION });
    },
    reachState: (app) => app.waitForText(LONG_PLACE_NAME),
  },
  {
    name: 'home-openTrip',
    isParentScreen: true,
    async reachState(app) {
      await startTrip(app);
      await leaveJourney(app);
      await app.waitForText(app.t('home.backToTrip'));
    },
  },
];
