import type { MediaFiles } from '../../src/media/mediaServices';

export interface FakeMediaFiles extends MediaFiles {
  /** The files that exist. */
  paths: Set<string>;
}

export function createFakeMediaFiles(): FakeMediaFiles {
  const paths = new Set<string>();
  return {
    paths,
    getUri: (path) => `file:///media/${path}`,
    listPaths: async () => [...paths],
    async deleteFile(path) {
      paths.delete(path);
    },
  };
}
