import type { PhotoLibrary, SquareCrop } from '../../src/media/mediaServices';
import type { FakeMediaFiles } from './fakeMediaFiles';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** The size of the photo that the parent picks, or null to cancel the picker. */
  pickedSize: { width: number; height: number } | null;
  /** The step that rejects. A failed `save` leaves a partial file. */
  failingStep: 'pick' | 'save' | null;
  /** The temporary copies that have not been discarded. */
  temporaryUris: Set<string>;
  savedCrops: SquareCrop[];
}

export function createFakePhotoLibrary(mediaFiles: FakeMediaFiles): FakePhotoLibrary {
  let pickCount = 0;
  const library: FakePhotoLibrary = {
    pickedSize: { width: 3000, height: 2000 },
    failingStep: null,
    temporaryUris: new Set(),
    savedCrops: [],
    async pickPhoto() {
      if (library.failingStep === 'pick') throw new Error('The file is not a readable image');
      if (!library.pickedSize) return null;
      pickCount += 1;
      const uri = `file:///cache/picked-${pickCount}.jpg`;
      library.temporaryUris.add(uri);
      return { uri, ...library.pickedSize };
    },
    async saveSquareCrop(_photo, crop, path) {
      mediaFiles.paths.add(path);
      if (library.failingStep === 'save') throw new Error(`Failed to write ${path}`);
      library.savedCrops.push(crop);
    },
    async discardPhoto(photo) {
      library.temporaryUris.delete(photo.uri);
    },
  };
  return library;
}
