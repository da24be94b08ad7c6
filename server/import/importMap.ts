import type { Config } from '../config';
import { connectToDatabase } from '../database';
import {
  acquireImportLock,
  activateVersion,
  createVersion,
  getGraphDirectory,
  removeUnusedVersions,
} from '../mapVersions';
import { buildGraph } from './buildGraph';
import { buildSearchIndex } from './buildSearchIndex';
import { assertPbfFile } from './readPbf';

/** Builds a new map version beside the active one, and activates it only when it is complete. */
export async function importMap(
  config: Config,
  pbfPath: string,
  reportProgress: (message: string) => void,
  signal?: AbortSignal,
): Promise<void> {
  await assertPbfFile(pbfPath);
  const client = await connectToDatabase(config.DATABASE_URL);
  try {
    await acquireImportLock(client);
    // This frees the space of imports that failed or were killed.
    await removeUnusedVersions(client, config.DATA_DIRECTORY);
    const version = await createVersion(client);
    await buildSearchIndex(client, version, pbfPath, reportProgress);
    if (!config.VALHALLA_URL) {
      reportProgress('Building the routing graph');
      await buildGraph(pbfPath, getGraphDirectory(config.DATA_DIRECTORY, version), signal);
    }
    await activateVersion(client, version);
    reportProgress(`Activated ${version}. Start or restart the server to use it`);
    await removeUnusedVersions(client, config.DATA_DIRECTORY);
  } finally {
    await client.end();
  }
}
