import { createMediaContext } from '../../test/media/createMediaContext';
import { MAX_PHOTO_COUNT } from '../domain/photo';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { VoiceSlot } from '../domain/voiceSet';
import { addPhoto, deleteAllData, removeClip, removePhoto, replaceClip } from './storedMedia';

let context: Awaited<ReturnType<typeof createMediaContext>>;

const getData = () => context.store.getSnapshot();
const listFiles = () => [...context.mediaFiles.paths];

async function importPhoto() {
  const photo = { uri: 'file:///picked.jpg', width: 800, height: 600 };
  await addPhoto(context, photo, { x: 0, y: 0, size: 600 });
  return getData().photos[0];
}

function storeClip(slot: VoiceSlot, path: string) {
  context.mediaFiles.paths.add(path);
  return replaceClip(context, slot, { path, durationSec: 2 });
}

beforeEach(async () => {
  context = await createMediaContext();
});

describe('photos', () => {
  test('an added photo becomes the puzzle', async () => {
    const photo = await importPhoto();
    expect(getData().preferences.puzzleImageId).toBe(photo.id);
  });

  test('a failed crop leaves no row and no file', async () => {
    context.photoLibrary.failingStep = 'save';
    await expect(importPhoto()).rejects.toThrow('Failed to write');
    expect([getData().photos, listFiles()]).toEqual([[], []]);
  });

  test('a photo past the limit is refused and leaves no file', async () => {
    for (let index = 0; index < MAX_PHOTO_COUNT; index += 1) await importPhoto();
    await expect(importPhoto()).rejects.toThrow('MAX_PHOTO_COUNT');
    expect(listFiles()).toHaveLength(MAX_PHOTO_COUNT);
  });

  test('removing a photo deletes its file', async () => {
    const keptPhoto = await importPhoto();
    await removePhoto(context, await importPhoto());
    expect(listFiles()).toEqual([keptPhoto.path]);
  });

  test('removing the selected photo restores the default puzzle', async () => {
    await removePhoto(context, await importPhoto());
    expect(getData().preferences.puzzleImageId).toBe(DEFAULT_PREFERENCES.puzzleImageId);
  });

  test('removing another photo keeps the selection', async () => {
    const otherPhoto = await importPhoto();
    const selectedPhoto = await importPhoto();
    await removePhoto(context, otherPhoto);
    expect(getData().preferences.puzzleImageId).toBe(selectedPhoto.id);
  });

  test('a file that cannot be deleted is logged', async () => {
    context.mediaFiles.deleteFile = () => Promise.reject(new Error('EACCES'));
    await removePhoto(context, await importPhoto());
    expect(context.logger.logWarning).toHaveBeenCalledTimes(1);
  });
});

describe('clips', () => {
  test("a stored clip selects the family's voice", async () => {
    await storeClip('start', 'a.wav');
    expect(getData().preferences.voiceSetId).toBe(getData().customVoiceSet?.id);
  });

  test('a new clip deletes the file of the clip that it replaces', async () => {
    await storeClip('start', 'old.wav');
    await storeClip('start', 'new.wav');
    expect(listFiles()).toEqual(['new.wav']);
  });

  test('removing a clip keeps the other slots', async () => {
    await storeClip('start', 'a.wav');
    await storeClip('arrived', 'b.wav');
    await removeClip(context, 'start');
    expect(getData().customVoiceSet?.clips).toEqual({ arrived: { path: 'b.wav', durationSec: 2 } });
    expect(listFiles()).toEqual(['b.wav']);
  });

  test('removing the last clip restores the default voice', async () => {
    await storeClip('start', 'a.wav');
    await removeClip(context, 'start');
    expect(getData()).toMatchObject({ customVoiceSet: null, preferences: DEFAULT_PREFERENCES });
  });
});

describe('deleteAllData', () => {
  test('restores the data of a fresh install', async () => {
    const initialData = getData();
    await importPhoto();
    await storeClip('start', 'a.wav');
    await deleteAllData(context);
    expect(getData()).toEqual(initialData);
  });

  test('deletes every file, also one without a row', async () => {
    await importPhoto();
    context.mediaFiles.paths.add('orphan.jpg');
    await deleteAllData(context);
    expect(listFiles()).toEqual([]);
  });
});
