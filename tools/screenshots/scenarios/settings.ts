import path from 'node:path';
import type { ParseKeys } from 'i18next';
import sharp from 'sharp';
import { MAX_PHOTO_COUNT } from '../../../src/domain/photo';
import { MAX_FAVORITE_COUNT } from '../../../src/domain/place';
import { saveHome } from '../../../src/storage/places';
import { saveSearchEntry } from '../../../src/storage/searchEntries';
import { saveClip } from '../../../src/storage/voiceSets';
import type { AppDriver } from '../../../test/browser/appDriver';
import type { Seed } from '../../../test/browser/openApp';
import { seedFavorites, seedPhotos, seedPlaces } from '../../../test/seedData';
import { openRecorder, pickPhotoFile, savePhoto } from '../../../test/browser/settingsSteps';
import type { Scenario } from '../scenario';
import { failWrites, LONG_PLACE_NAME, loseGpsSignal, previewTrip, turnOnChildLock } from './steps';

type Step = (app: AppDriver) => Promise<unknown>;
type TextKey = ParseKeys<'settings'>;

const PHOTO_SOURCE_PATH = path.join(__dirname, '../../../assets/images/puzzles/train.webp');

function createScenario(name: string, steps: Step[], options?: Partial<Scenario>): Scenario {
  async function reachState(app: AppDriver): Promise<void> {
    for (const step of steps) await step(app);
  }
  return { name, isParentScreen: true, reachState, ...options };
}

/** A label that names a slot matches the last slot that has it. */
function getText(app: AppDriver, key: TextKey): string {
  return app.t(key, { ns: 'settings', slot: '', defaultValue: key });
}

function pressText(key: TextKey): Step {
  return (app) => app.pressControl(getText(app, key));
}

function waitForText(key: TextKey): Step {
  return (app) => app.waitForText(getText(app, key));
}

function scrollToText(key: TextKey): Step {
  return (app) =>
    app.page
      .getByText(getText(app, key), { exact: true })
      .last()
      .evaluate((element) =>
        element.scrollIntoView({ container: 'nearest' } as ScrollIntoViewOptions),
      );
}

function openChooser(kind: 'puzzle' | 'voice' | 'background'): Step[] {
  return [(app) => previewTrip(app), (app) => app.pressControl(app.t(`preview.${kind}`))];
}

function pickPhoto(width: number, height: number): Step {
  return async (app) =>
    pickPhotoFile(app, await sharp(PHOTO_SOURCE_PATH).resize(width, height).jpeg().toBuffer());
}

function expandPlace(name: string): Step {
  return (app) => app.pressControl(name);
}

function answerLocationPermission(answer: 'denied' | 'approximate'): Step {
  return ({ page }) =>
    page.evaluate((value) => {
      window.simulator.device.location.conditions.permissionAnswer = value;
    }, answer);
}

const openSettings: Step = (app) => app.openSettings();
const pickCorruptFile: Step = (app) => pickPhotoFile(app, Buffer.from('not an image'));
const clearName: Step = (app) =>
  app.getControl(getText(app, 'places.nameLabel'), 'textbox').fill('');
const waitForSpeech: Step = (app) =>
  app.waitForText(app.t('recorder.recording', { ns: 'settings', seconds: 2, max: 8 }));
const denyMicrophone: Step = ({ page }) =>
  page.evaluate(`navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))`);

const seedFamily: Seed = (context) => {
  seedPlaces(context, ['Seaside Zoo', LONG_PLACE_NAME, 'Willow Farm']);
  seedFavorites(context, 1);
  saveHome(context, { label: 'Home', lat: 1, lon: 1 });
  saveSearchEntry(context, 'zoo');
  saveClip(context, 'start', { path: 'start.wav', durationSec: 6 });
};
const seedFavoriteLimit: Seed = (context) => {
  seedPlaces(context, ['Seaside Zoo']);
  seedFavorites(context, MAX_FAVORITE_COUNT);
};

const withFamily = { seed: seedFamily };
const openCrop = [openSettings, pickPhoto(1400, 1000), waitForText('crop.save')];
const importPhoto = [...openCrop, savePhoto];
const startRecording = [openRecorder, pressText('recorder.start')];
const openPlaces = [openSettings, pressText('places.title')];
const expandLongPlace = [...openPlaces, expandPlace(LONG_PLACE_NAME)];
const saveHomeHere = [...openPlaces, pressText('home.save')];
const openAbout = [openSettings, pressText('about.title')];
const openGuide = [openSettings, pressText('lock.title')];

export const settingsScenarios: Scenario[] = [
  createScenario('settings-default', [openSettings]),
  createScenario('settings-voice', [openSettings, scrollToText('sections.voice')], withFamily),
  createScenario('settings-privacy', [openSettings, scrollToText('sections.trips')], withFamily),
  createScenario('settings-clearHistory', [openSettings, pressText('history.clear')], withFamily),
  createScenario('settings-deleteAll', [openSettings, pressText('deleteAll.title')]),
  createScenario('settings-photo', importPhoto),
  createScenario('settings-deletePhoto', [...importPhoto, pressText('photos.delete')]),
  createScenario('settings-photoTooSmall', [
    openSettings,
    pickPhoto(60, 60),
    waitForText('photos.problems.tooSmall.title'),
  ]),
  createScenario('settings-photoUnreadable', [
    openSettings,
    pickCorruptFile,
    waitForText('photos.problems.unreadable.title'),
  ]),
  createScenario('settings-photoLimit', [openSettings, pressText('photos.add')], {
    seed: (context) => seedPhotos(context, MAX_PHOTO_COUNT),
  }),

  createScenario('chooser-puzzle', openChooser('puzzle')),
  createScenario('chooser-voice', openChooser('voice')),
  createScenario('chooser-background', openChooser('background')),

  createScenario('photoCrop-default', openCrop),
  createScenario('photoCrop-panorama', [
    openSettings,
    pickPhoto(3000, 400),
    waitForText('crop.save'),
  ]),
  createScenario('photoCrop-saveFailed', [
    ...openCrop,
    failWrites,
    pressText('crop.save'),
    waitForText('crop.failed'),
  ]),

  createScenario('voiceRecorder-empty', [openRecorder]),
  createScenario('voiceRecorder-recording', [...startRecording, waitForSpeech], {
    ...withFamily,
    isTransient: true,
  }),
  createScenario('voiceRecorder-failed', [
    openRecorder,
    failWrites,
    pressText('recorder.start'),
    waitForSpeech,
    pressText('recorder.stop'),
    waitForText('recorder.failed'),
  ]),
  createScenario('voiceRecorder-denied', [
    denyMicrophone,
    ...startRecording,
    waitForText('recorder.deniedTitle'),
  ]),
  createScenario('voiceRecorder-delete', [openRecorder, pressText('recorder.delete')], withFamily),

  createScenario('savedPlaces-empty', openPlaces),
  createScenario('savedPlaces-list', openPlaces, withFamily),
  createScenario('savedPlaces-longName', expandLongPlace, withFamily),
  createScenario('savedPlaces-delete', [...expandLongPlace, pressText('delete')], withFamily),
  createScenario('savedPlaces-renameKeyboard', [...expandLongPlace, pressText('places.rename')], {
    ...withFamily,
    isKeyboardOpen: true,
  }),
  createScenario(
    'savedPlaces-nameMissingKeyboard',
    [
      ...expandLongPlace,
      pressText('places.rename'),
      clearName,
      (app) => app.page.keyboard.press('Enter'),
    ],
    { ...withFamily, isKeyboardOpen: true },
  ),
  createScenario(
    'savedPlaces-favoriteLimit',
    [...openPlaces, expandPlace('Seaside Zoo'), pressText('places.addFavorite')],
    { seed: seedFavoriteLimit },
  ),
  createScenario('savedPlaces-locating', [loseGpsSignal, ...saveHomeHere], { isTransient: true }),
  createScenario('savedPlaces-noGps', [
    loseGpsSignal,
    ...saveHomeHere,
    (app) => app.advanceTime(11),
  ]),
  createScenario('savedPlaces-denied', [answerLocationPermission('denied'), ...saveHomeHere]),
  createScenario('savedPlaces-approximate', [
    answerLocationPermission('approximate'),
    ...saveHomeHere,
  ]),
  createScenario(
    'savedPlaces-replaceHome',
    [...saveHomeHere, waitForText('home.replaceTitle')],
    withFamily,
  ),

  createScenario('about-default', openAbout),
  createScenario('about-licenses', [
    ...openAbout,
    pressText('about.licensesRow'),
    (app) => app.pressControl('Phosphor Icons'),
    scrollToText('about.mapTitle'),
  ]),

  createScenario('childLockGuide-ios', openGuide),
  createScenario('childLockGuide-android', openGuide, { platform: 'android' }),
  createScenario('childLockGuide-on', [turnOnChildLock, ...openGuide]),
];
