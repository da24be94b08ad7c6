import { createStore, del, entries, set } from 'idb-keyval';
import type { MediaFiles } from '../../src/media/mediaServices';

export interface BrowserMediaFiles extends MediaFiles {
  writeFile: (path: string, content: Blob) => Promise<void>;
}

/** Keeps the files in IndexedDB, so that they survive a reload. */
export async function createBrowserMediaFiles(): Promise<BrowserMediaFiles> {
  const fileStore = createStore('media', 'files');
  const storedFiles = await entries<string, Blob>(fileStore);
  const objectUrls = new Map(
    storedFiles.map(([path, content]) => [path, URL.createObjectURL(content)]),
  );

  return {
    // A missing file gets a URI that fails to load, as it does on a phone.
    getUri: (path) => objectUrls.get(path) ?? 'data:,',
    listPaths: async () => [...objectUrls.keys()],
    async writeFile(path, content) {
      await set(path, content, fileStore);
      objectUrls.set(path, URL.createObjectURL(content));
    },
    async deleteFile(path) {
      await del(path, fileStore);
      const objectUrl = objectUrls.get(path);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(path);
    },
  };
}
