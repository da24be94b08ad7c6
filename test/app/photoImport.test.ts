import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_PHOTO_COUNT } from '../../src/domain/photo';
import { pressButton } from '../appActions';
import { seedPhotos } from '../seedData';
import { addBackgroundReport, renderSettings } from './settingsActions';

async function importPhoto(adjustCrop?: () => Promise<unknown>): Promise<void> {
  await pressButton('Add a photo');
  await adjustCrop?.();
  await pressButton('Use this photo');
}

test('an imported photo becomes the selected puzzle', async () => {
  await renderSettings();
  await importPhoto();
  expect(screen.getByRole('radio', { name: 'Your photo 1' })).toBeChecked();
});

test('the crop starts as the centre square', async () => {
  const { photoLibrary } = await renderSettings();
  await importPhoto();
  expect(photoLibrary.savedCrops).toEqual([{ x: 500, y: 0, size: 2000 }]);
});

test('an arrow button moves the crop', async () => {
  const { photoLibrary } = await renderSettings();
  await importPhoto(() => pressButton('Move the photo left'));
  expect(photoLibrary.savedCrops).toEqual([{ x: 700, y: 0, size: 2000 }]);
});

test('the slider zooms the crop', async () => {
  const { photoLibrary } = await renderSettings();
  await importPhoto(() => fireEvent(screen.getByLabelText('Zoom'), 'valueChange', 2));
  expect(photoLibrary.savedCrops).toEqual([{ x: 1000, y: 500, size: 1000 }]);
});

test.each(['Use this photo', 'Close'])('"%s" discards the temporary copy', async (name) => {
  const { photoLibrary } = await renderSettings();
  await pressButton('Add a photo');
  await pressButton(name);
  expect(photoLibrary.temporaryUris.size).toBe(0);
});

test('a cancelled picker returns to Settings', async () => {
  await renderSettings(({ photoLibrary }) => (photoLibrary.pickedSize = null));
  await pressButton('Add a photo');
  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeEnabled();
});

test('the picker does not end the parent pass', async () => {
  await renderSettings((services) => {
    const { photoLibrary } = services;
    photoLibrary.pickPhoto = addBackgroundReport(services, photoLibrary.pickPhoto);
  });
  await pressButton('Add a photo');
  expect(screen.getByRole('button', { name: 'Use this photo' })).toBeOnTheScreen();
});

test('a corrupt file gives a message', async () => {
  await renderSettings(({ photoLibrary }) => (photoLibrary.failingStep = 'pick'));
  await pressButton('Add a photo');
  expect(screen.getByText('We can’t open that photo')).toBeOnTheScreen();
});

test('a tiny image gives a message and leaves no file', async () => {
  const { photoLibrary } = await renderSettings();
  photoLibrary.pickedSize = { width: 40, height: 40 };
  await pressButton('Add a photo');
  expect(screen.getByText('That photo is too small')).toBeOnTheScreen();
  expect(photoLibrary.temporaryUris.size).toBe(0);
});

test('a failed save shows a message', async () => {
  await renderSettings(({ photoLibrary }) => (photoLibrary.failingStep = 'save'));
  await importPhoto();
  expect(screen.getByText(/photo couldn’t be saved/)).toBeOnTheScreen();
});

test('a failed save can be retried', async () => {
  const { photoLibrary, mediaFiles } = await renderSettings();
  photoLibrary.failingStep = 'save';
  await importPhoto();
  photoLibrary.failingStep = null;
  await pressButton('Use this photo');
  expect(mediaFiles.paths.size).toBe(1);
});

test('the 21st photo is refused with a message', async () => {
  await renderSettings((services) => seedPhotos(services, MAX_PHOTO_COUNT));
  await pressButton('Add a photo');
  expect(screen.getByText('That’s 20 photos')).toBeOnTheScreen();
});

test('deleting the selected photo selects the default puzzle', async () => {
  await renderSettings();
  await importPhoto();
  await pressButton('Delete this photo');
  await pressButton('Delete');
  expect(screen.getByRole('radio', { name: 'Whale' })).toBeChecked();
});
