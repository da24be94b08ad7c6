// The part of @dr.pogodin/react-native-fs that the adapters use, following its native source.

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/cache';

export const filePaths = new Set<string>();
const directoryPaths = new Set<string>();

export function resetFileSystem(): void {
  filePaths.clear();
  directoryPaths.clear();
  directoryPaths.add(CachesDirectoryPath);
  mkdir.mockClear();
}

export const mkdir = jest.fn(async (path: string) => {
  directoryPaths.add(path);
});

export async function exists(uri: string): Promise<boolean> {
  return findFiles(uri).length > 0;
}

export async function readdir(path: string): Promise<string[]> {
  assertDirectoryExists(path);
  return findFiles(path).map((filePath) => filePath.slice(path.length + 1));
}

/** Deletes a directory recursively, and rejects for a missing path. */
export async function unlink(uri: string): Promise<void> {
  if (!(await exists(uri))) throw new Error(`ENOENT: ${uri}`);
  findFiles(uri).forEach((path) => filePaths.delete(path));
}

export const moveFile = jest.fn(async (sourceUri: string, targetPath: string) => {
  assertDirectoryExists(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await unlink(sourceUri);
  filePaths.add(targetPath);
});

function findFiles(uri: string): string[] {
  const path = uri.replace('file://', '');
  return [...filePaths].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}

function assertDirectoryExists(path: string): void {
  if (!directoryPaths.has(path)) throw new Error(`ENOENT: ${path}`);
}
