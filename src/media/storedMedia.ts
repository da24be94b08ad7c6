import type { Photo } from '../domain/photo';
import type { RecordedClip, VoiceSlot } from '../domain/voiceSet';
import type { Services } from '../services';
import { deleteAllRows } from '../storage/allRows';
import { deletePhoto, insertPhoto } from '../storage/photos';
import { savePreferences } from '../storage/preferences';
import type { Store } from '../storage/store';
import { deleteClip, saveClip } from '../storage/voiceSets';
import type { PickedPhoto, SquareCrop } from './mediaServices';

// A file is written before its row and deleted after it, so no row ever lacks its file.

export interface MediaContext extends Pick<Services, 'mediaFiles' | 'random' | 'logger'> {
  store: Store;
}

/** Stores `crop` of `photo` and selects it as the puzzle. Leaves no file if it rejects. */
export async function addPhoto(
  context: MediaContext & Pick<Services, 'photoLibrary'>,
  photo: PickedPhoto,
  crop: SquareCrop,
): Promise<void> {
  const path = `photo-${context.random.createUuid()}.jpg`;
  try {
    await context.photoLibrary.saveSquareCrop(photo, crop, path);
    context.store.writeData((storage) =>
      savePreferences(storage, { puzzleImageId: insertPhoto(storage, path) }),
    );
  } catch (error) {
    await deleteUnusedFile(context, path);
    throw error;
  }
}

export async function removePhoto(context: MediaContext, photo: Photo): Promise<void> {
  context.store.writeData((storage) => deletePhoto(storage, photo.id));
  await deleteUnusedFile(context, photo.path);
}

/** Stores `clip` in place of the previous clip of `slot`, and selects the family's voice. */
export async function replaceClip(
  context: MediaContext,
  slot: VoiceSlot,
  clip: RecordedClip,
): Promise<void> {
  const previousClip = getClip(context, slot);
  context.store.writeData((storage) =>
    savePreferences(storage, { voiceSetId: saveClip(storage, slot, clip) }),
  );
  if (previousClip) await deleteUnusedFile(context, previousClip.path);
}

export async function removeClip(context: MediaContext, slot: VoiceSlot): Promise<void> {
  const clip = getClip(context, slot);
  context.store.writeData((storage) => deleteClip(storage, slot));
  if (clip) await deleteUnusedFile(context, clip.path);
}

/** Deletes every row and every file, including files that no row refers to. */
export async function deleteAllData({ store, mediaFiles }: MediaContext): Promise<void> {
  store.writeData(deleteAllRows);
  const paths = await mediaFiles.listPaths();
  await Promise.all(paths.map((path) => mediaFiles.deleteFile(path)));
}

/** Logs a failure and resolves: no row refers to the file, so the caller's work is complete. */
export async function deleteUnusedFile(context: MediaContext, path: string): Promise<void> {
  try {
    await context.mediaFiles.deleteFile(path);
  } catch (error) {
    context.logger.logWarning(`Failed to delete the media file ${path}`, error);
  }
}

function getClip({ store }: MediaContext, slot: VoiceSlot): RecordedClip | undefined {
  return store.getSnapshot().customVoiceSet?.clips[slot];
}
