import type { Config } from './config';
import type { Engines } from './engineTypes';
import { openMapDatabase, type MapDatabase } from './mapDatabase';
import { getGraphDirectory } from './mapVersions';
import { createLocalRouting } from './routing/localRouting';
import { createRemoteRouting } from './routing/remoteRouting';
import { createPeliasSearch } from './search/peliasSearch';
import { createPostgresSearch } from './search/postgresSearch';

/** Selects the built-in or the remote engines. Only the built-in ones need the database. */
export async function openEngines(config: Config): Promise<Engines> {
  let database: MapDatabase | undefined;
  const getDatabase = async (): Promise<MapDatabase> =>
    (database ??= await openMapDatabase(config.DATABASE_URL));
  const close = async (): Promise<void> => database?.pool.end();

  async function openLocalRouting(): Promise<Engines['routingEngine']> {
    const { pool, version } = await getDatabase();
    const graphDirectory = getGraphDirectory(config.DATA_DIRECTORY, version);
    // Routes run on libuv's thread pool. One thread stays free for DNS and file access.
    return createLocalRouting(graphDirectory, pool, config.UV_THREADPOOL_SIZE - 1);
  }

  try {
    const searchEngine = config.PELIAS_URL
      ? createPeliasSearch(config.PELIAS_URL)
      : createPostgresSearch((await getDatabase()).pool);
    const routingEngine = config.VALHALLA_URL
      ? createRemoteRouting(config.VALHALLA_URL)
      : await openLocalRouting();
    return { searchEngine, routingEngine, close };
  } catch (error) {
    await close();
    throw error;
  }
}
