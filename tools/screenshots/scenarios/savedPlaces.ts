import { MAX_FAVORITE_COUNT } from '../../../src/domain/place';
import type { Seed } from '../../../test/browser/openApp';
import { seedFavorites, seedPlaces } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import {
  createScenario,
  getText,
  openSettings,
  pressText,
  SAMPLE_DATA_OPTIONS,
  waitForText,
  type Step,
} from './stepLists';
import { disableGpsSignal, LONG_PLACE_NAME, setPermissionAnswer } from './steps';

function expandPlace(name: string): Step {
  return (app) => app.pressControl(name);
}

const clearName: Step = (app) =>
  app.getControl(getText(app, 'places.nameLabel'), 'textbox').fill('');

const seedFavoriteLimit: Seed = (context) => {
  seedPlaces(context, ['Seaside Zoo']);
  seedFavorites(context, MAX_FAVORITE_COUNT);
};

const OPEN_PLACES_STEPS = [openSettings, pressText('places.title')];
const EXPAND_LONG_PLACE_STEPS = [...OPEN_PLACES_STEPS, expandPlace(LONG_PLACE_NAME)];
const SAVE_HOME_STEPS = [...OPEN_PLACES_STEPS, pressText('home.save')];

export const savedPlaceScenarios: Scenario[] = [
  createScenario('savedPlaces-empty', OPEN_PLACES_STEPS),
  createScenario('savedPlaces-list', OPEN_PLACES_STEPS, SAMPLE_DATA_OPTIONS),
  createScenario('savedPlaces-longName', EXPAND_LONG_PLACE_STEPS, SAMPLE_DATA_OPTIONS),
  createScenario(
    'savedPlaces-delete',
    [...EXPAND_LONG_PLACE_STEPS, pressText('delete')],
    SAMPLE_DATA_OPTIONS,
  ),
  createScenario(
    'savedPlaces-renameKeyboard',
    [...EXPAND_LONG_PLACE_STEPS, pressText('places.rename')],
    {
      ...SAMPLE_DATA_OPTIONS,
      isKeyboardOpen: true,
    },
  ),
  createScenario(
    'savedPlaces-nameMissingKeyboard',
    [
      ...EXPAND_LONG_PLACE_STEPS,
      pressText('places.rename'),
      clearName,
      (app) => app.page.keyboard.press('Enter'),
    ],
    { ...SAMPLE_DATA_OPTIONS, isKeyboardOpen: true },
  ),
  createScenario(
    'savedPlaces-favoriteLimit',
    [...OPEN_PLACES_STEPS, expandPlace('Seaside Zoo'), pressText('places.addFavorite')],
    { seed: seedFavoriteLimit },
  ),
  createScenario('savedPlaces-locating', [disableGpsSignal, ...SAVE_HOME_STEPS], {
    isTransient: true,
  }),
  createScenario('savedPlaces-noGps', [
    disableGpsSignal,
    ...SAVE_HOME_STEPS,
    (app) => app.advanceTime(11),
  ]),
  createScenario('savedPlaces-denied', [
    (app) => setPermissionAnswer(app, 'denied'),
    ...SAVE_HOME_STEPS,
  ]),
  createScenario('savedPlaces-approximate', [
    (app) => setPermissionAnswer(app, 'approximate'),
    ...SAVE_HOME_STEPS,
  ]),
  createScenario(
    'savedPlaces-replaceHome',
    [...SAVE_HOME_STEPS, waitForText('home.replaceTitle')],
    SAMPLE_DATA_OPTIONS,
  ),
];
