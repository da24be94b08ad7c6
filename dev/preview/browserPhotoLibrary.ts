import { PHOTO_SIZE_PX } from '../../src/domain/photo';
import type { PhotoLibrary } from '../../src/media/mediaServices';
import type { BrowserMediaFiles } from './browserMediaFiles';

export function createBrowserPhotoLibrary(mediaFiles: BrowserMediaFiles): PhotoLibrary {
  return {
    async pickPhoto() {
      const file = await pickImageFile();
      if (!file) return null;
      // Applies the EXIF orientation, and rejects a file that is not an image.
      const { width, height } = await createImageBitmap(file);
      return { uri: URL.createObjectURL(file), width, height };
    },

    async saveSquareCrop(photo, { x, y, size }, path) {
      const image = await createImageBitmap(await (await fetch(photo.uri)).blob());
      const canvas = new OffscreenCanvas(PHOTO_SIZE_PX, PHOTO_SIZE_PX);
      canvas
        .getContext('2d')
        ?.drawImage(image, x, y, size, size, 0, 0, canvas.width, canvas.height);
      await mediaFiles.writeFile(path, await canvas.convertToBlob({ type: 'image/jpeg' }));
    },

    discardPhoto: async (photo) => URL.revokeObjectURL(photo.uri),
  };
}

function pickImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
