import path from 'node:path';
import sharp from 'sharp';
import { MAX_PHOTO_COUNT } from '../../../src/domain/photo';
import { pickPhotoFile, savePhoto } from '../../../test/browser/settingsSteps';
import type { AppDriver } from '../../../test/browser/appDriver';
import { seedPhotos } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import { createScenario, openSettings, pressText, waitForText, type Step } from './stepLists';
import { failWrites } from './steps';

const PHOTO_SOURCE_PATH = path.join(__dirname, '../../../assets/images/puzzles/train.webp');

function pickPhoto(width: number, height: number): Step {
  return async (app) =>
    pickPhotoFile(app, await sharp(PHOTO_SOURCE_PATH).resize(width, height).jpeg().toBuffer());
}

const pickCorruptFile: Step = (app) => pickPhotoFile(app, Buffer.from('not an image'));

const OPEN_CROP_STEPS = [openSettings, pickPhoto(1400, 1000), waitForText('crop.save')];
const IMPORT_PHOTO_STEPS = [...OPEN_CROP_STEPS, savePhoto];

/** Seeded photos have no files, so a picture from the page stands in for all of them. */
function showSeededPhotos({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => {
    const uri = [...document.images].at(-1)?.src ?? '';
    window.simulator.services.mediaFiles.getUri = () => uri;
  });
}

export const photoScenarios: Scenario[] = [
  createScenario('settings-photo', IMPORT_PHOTO_STEPS),
  createScenario('settings-deletePhoto', [...IMPORT_PHOTO_STEPS, pressText('photos.delete')]),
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
  createScenario('settings-photoLimit', [showSeededPhotos, openSettings, pressText('photos.add')], {
    seed: (context) => seedPhotos(context, MAX_PHOTO_COUNT),
  }),

  createScenario('photoCrop-default', OPEN_CROP_STEPS),
  createScenario('photoCrop-panorama', [
    openSettings,
    pickPhoto(3000, 400),
    waitForText('crop.save'),
  ]),
  createScenario('photoCrop-saveFailed', [
    ...OPEN_CROP_STEPS,
    failWrites,
    pressText('crop.save'),
    waitForText('crop.failed'),
  ]),
];
