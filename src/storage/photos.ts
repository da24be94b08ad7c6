import { photoSchema, type Photo } from '../domain/photo';
import { selectRows, type StorageContext } from './sql';

/** Newest first. */
export function listPhotos(context: StorageContext): Photo[] {
  return selectRows(context, photoSchema, 'SELECT * FROM photos ORDER BY rowid DESC');
}
