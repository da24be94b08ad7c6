import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaFiles } from '../media/mediaServices';

export interface DeviceMediaFiles extends MediaFiles {
  /** Moves a temporary file to `path`. The temporary file is gone even if this rejects. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
}

export function createMediaFiles(): DeviceMediaFiles {
  const directory = `${DocumentDirectoryPath}/media`;

  // Android needs no flag: the manifest turns backups off.
  const ensureDirectory = (): Promise<void> =>
    mkdir(directory, { NSURLIsExcludedFromBackupKey: true });

  return {
    getUri: (path) => `file://${directory}/${path}`,
    deleteFile: (path) => unlinkIfExists(`${directory}/${path}`),
    async listPaths() {
      await ensureDirectory();
      return readdir(directory);
    },
    async importFile(temporaryUri, path) {
      try {
        await ensureDirectory();
        await moveFile(temporaryUri, `${directory}/${path}`);
      } finally {
        await unlinkIfExists(temporaryUri);
      }
    },
  };
}

/** `unlink` rejects for a missing file. */
export async function unlinkIfExists(pathOrUri: string): Promise<void> {
  if (await exists(pathOrUri)) await unlink(pathOrUri);
}
