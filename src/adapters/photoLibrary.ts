import { CachesDirectoryPath, readdir } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import { PHOTO_SIZE_PX } from '../domain/photo';
import type { PhotoLibrary } from '../media/mediaServices';
import { unlinkIfExists, type DeviceMediaFiles } from './mediaFiles';

const JPEG_QUALITY = 0.9;
const MAX_PICKED_SIZE_PX = 3 * PHOTO_SIZE_PX;
// On Android the editor halves a crop of 2048 px or more, and rounds its offset and size up. At the
// photo's edge, the crop would then exceed the bitmap and fail.
const CROP_INSET_PX = 2;
const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PICKED_SIZE_PX,
  maxHeight: MAX_PICKED_SIZE_PX,
  // Below 1 the picker re-encodes the photo, which drops all EXIF tags but the orientation.
  // On Android the image editor would otherwise copy the GPS tags into the crop.
  quality: JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
};

export function createPhotoLibrary(mediaFiles: DeviceMediaFiles): PhotoLibrary {
  return {
    async pickPhoto() {
      const { didCancel, errorCode, assets } = await launchImageLibrary(PICKER_OPTIONS);
      if (didCancel) return null;

      const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
      // A corrupt file is no error to the picker: its size is 0 on iOS and -1 on Android.
      if (uri && width > 0 && height > 0) return { uri, width, height };
      await deletePickerFiles(uri);
      throw new Error(`The picker returned no readable image (errorCode: ${errorCode})`);
    },

    async saveSquareCrop(photo, { x, y, size }, path) {
      const insetSize = size - 2 * CROP_INSET_PX;
      const croppedImage = await ImageEditor.cropImage(photo.uri, {
        offset: { x: x + CROP_INSET_PX, y: y + CROP_INSET_PX },
        size: { width: insetSize, height: insetSize },
        displaySize: { width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX },
        format: 'jpeg',
        quality: JPEG_QUALITY,
      });
      await mediaFiles.importFile(croppedImage.uri, path);
    },

    discardPhoto: (photo) => deletePickerFiles(photo.uri),
  };
}

/** On Android the picker also leaves an unreported copy of the original, with its GPS tags. */
async function deletePickerFiles(pickedUri: string | undefined): Promise<void> {
  if (pickedUri) await unlinkIfExists(pickedUri);
  const cachedNames = await readdir(CachesDirectoryPath);
  await Promise.all(
    cachedNames
      .filter((name) => name.startsWith(ANDROID_PICKER_FILE_PREFIX))
      .map((name) => unlinkIfExists(`${CachesDirectoryPath}/${name}`)),
  );
}
