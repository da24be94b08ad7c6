import ImageEditor from '@react-native-community/image-editor';
import { launchImageLibrary } from 'react-native-image-picker';
import { filePaths, resetFileSystem } from '../../test/fakes/fakeFileSystem';
import { createMediaFiles } from './mediaFiles';
import { createPhotoLibrary } from './photoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/fakeFileSystem'),
);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);
const cropImage = ImageEditor.cropImage as jest.Mock;
const library = createPhotoLibrary(createMediaFiles());
const photo = { uri: 'file:///tmp/picked.jpg', width: 3000, height: 2000 };
const crop = { x: 500, y: 0, size: 2000 };

beforeEach(() => {
  resetFileSystem();
  launchPicker.mockReset().mockResolvedValue({ assets: [photo] });
  cropImage.mockReset().mockImplementation(async () => {
    filePaths.add('/cache/cropped.jpg');
    return { uri: 'file:///cache/cropped.jpg' };
  });
});

test('pickPhoto returns the URI and size of the picked photo', async () => {
  expect(await library.pickPhoto()).toEqual(photo);
});

test('pickPhoto asks for a quality below 1, which makes the picker drop the GPS tags', async () => {
  await library.pickPhoto();
  expect(launchPicker.mock.calls[0]?.[0].quality).toBeLessThan(1);
});

test('pickPhoto returns null when the picker is cancelled', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  expect(await library.pickPhoto()).toBeNull();
});

test('pickPhoto rejects with the error code of the picker', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others' });
  await expect(library.pickPhoto()).rejects.toThrow('errorCode: others');
});

test.each([0, -1])('pickPhoto rejects and deletes a corrupt file of size %d', async (size) => {
  filePaths.add('/tmp/picked.jpg');
  launchPicker.mockResolvedValue({ assets: [{ uri: photo.uri, width: size, height: size }] });
  await expect(library.pickPhoto()).rejects.toThrow('no readable image');
  expect([...filePaths]).toEqual([]);
});

test('saveSquareCrop requests the square, inset by 2 px, as a JPEG of 1024 px', async () => {
  await library.saveSquareCrop(photo, crop, 'a.jpg');
  expect(cropImage).toHaveBeenCalledWith(
    photo.uri,
    expect.objectContaining({
      offset: { x: 502, y: 2 },
      size: { width: 1996, height: 1996 },
      displaySize: { width: 1024, height: 1024 },
      format: 'jpeg',
    }),
  );
});

test("a crop at the photo's edge stays inside the bitmap that Android decodes at half size", async () => {
  const largePhoto = { ...photo, width: 3072, height: 2304 };
  await library.saveSquareCrop(largePhoto, { x: 871, y: 0, size: 2201 }, 'a.jpg');
  const { offset, size } = cropImage.mock.calls[0][1];
  const halvedRightEdge = Math.round(offset.x / 2) + Math.round(size.width / 2);
  expect(halvedRightEdge).toBeLessThanOrEqual(largePhoto.width / 2);
});

test('saveSquareCrop moves the result out of the cache', async () => {
  await library.saveSquareCrop(photo, crop, 'a.jpg');
  expect([...filePaths]).toEqual(['/documents/media/a.jpg']);
});

test('saveSquareCrop rejects when the editor cannot decode the photo', async () => {
  cropImage.mockRejectedValue(new Error('Cannot decode bitmap'));
  await expect(library.saveSquareCrop(photo, crop, 'a.jpg')).rejects.toThrow('Cannot decode');
});

test("discardPhoto deletes the picker's copies and no other cached file", async () => {
  filePaths.add('/tmp/picked.jpg').add('/cache/rn_image_picker_lib_temp_1.jpg').add('/cache/other');
  await library.discardPhoto(photo);
  expect([...filePaths]).toEqual(['/cache/other']);
});
