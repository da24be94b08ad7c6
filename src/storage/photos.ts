import { MAX_PHOTO_COUNT, photoSchema, type Photo } from '../domain/photo';
import { resetPreferenceIfEqual } from './preferences';
import { getTimestamp, selectRows, type StorageContext } from './sql';

/** Newest first. */
export function listPhotos(context: StorageContext): Photo[] {
  return selectRows(context, photoSchema, 'SELECT * FROM photos ORDER BY rowid DESC');
}

/** Returns the new photo's id. Throws when `MAX_PHOTO_COUNT` photos are stored. */
export function insertPhoto(context: StorageContext, path: string): string {
  if (listPhotos(context).length >= MAX_PHOTO_COUNT) {
    throw new RangeError(`Cannot store more than MAX_PHOTO_COUNT (${MAX_PHOTO_COUNT}) photos`);
  }
  const id = context.random.createUuid();
  context.database.execute('INSERT INTO photos (id, path, createdAt) VALUES (?, ?, ?)', [
    id,
    path,
    getTimestamp(context),
  ]);
  return id;
}

/** Restores the default puzzle if this photo was selected. */
export function deletePhoto(context: StorageContext, photoId: string): void {
  context.database.execute('DELETE FROM photos WHERE id = ?', [photoId]);
  resetPreferenceIfEqual(context, 'puzzleImageId', photoId);
}
