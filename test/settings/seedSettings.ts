import { insertPhoto } from '../../src/storage/photos';
import { savePlace, setPlaceKind } from '../../src/storage/places';
import type { StorageContext } from '../../src/storage/sql';

export function seedFavorites(context: StorageContext, favoriteCount: number): void {
  for (let index = 1; index <= favoriteCount; index += 1) {
    const point = { label: `Playground ${index}, Exampletown`, lat: 10, lon: index };
    setPlaceKind(context, savePlace(context, point), 'favorite');
  }
}

/** Stores rows for photo-1.jpg and so on, without their files. */
export function seedPhotos(context: StorageContext, photoCount: number): void {
  for (let index = 1; index <= photoCount; index += 1) insertPhoto(context, `photo-${index}.jpg`);
}
