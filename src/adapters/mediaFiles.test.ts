import { filePaths, mkdir, moveFile, resetFileSystem } from '../../test/fakes/fakeFileSystem';
import { createMediaFiles } from './mediaFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/fakeFileSystem'),
);

const mediaFiles = createMediaFiles();

beforeEach(() => {
  resetFileSystem();
  filePaths.add('/cache/new.jpg');
});

test('getUri has the file scheme, which Android release builds need', () => {
  expect(mediaFiles.getUri('a.wav')).toBe('file:///documents/media/a.wav');
});

test('importFile moves the temporary file into the media directory', async () => {
  await mediaFiles.importFile('file:///cache/new.jpg', 'a.jpg');
  expect([...filePaths]).toEqual(['/documents/media/a.jpg']);
});

test('the media directory is excluded from iCloud backups', async () => {
  await mediaFiles.importFile('file:///cache/new.jpg', 'a.jpg');
  expect(mkdir).toHaveBeenCalledWith('/documents/media', { NSURLIsExcludedFromBackupKey: true });
});

test('a failed import deletes the temporary file', async () => {
  moveFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(mediaFiles.importFile('file:///cache/new.jpg', 'a.jpg')).rejects.toThrow('ENOSPC');
  expect([...filePaths]).toEqual([]);
});

test('listPaths is empty before the first import', async () => {
  expect(await mediaFiles.listPaths()).toEqual([]);
});

test('deleteFile deletes only the given file', async () => {
  filePaths.add('/documents/media/a.jpg').add('/documents/media/b.jpg');
  await mediaFiles.deleteFile('a.jpg');
  expect(await mediaFiles.listPaths()).toEqual(['b.jpg']);
});

test('deleteFile resolves for a missing file', async () => {
  await expect(mediaFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
