import { access, readdir } from 'node:fs/promises';
import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteRequest, RouteResponse } from '@child-travel-time/contract/route';
import type { Pool } from 'pg';
import { ApiError } from '../apiError';
import { createBoundedQueue } from '../boundedQueue';
import type { RoutingEngine } from '../engineTypes';
import { createValhallaConfig, getTileDirectory } from './valhallaConfig';
import {
  convertValhallaError,
  createValhallaRequest,
  MAX_SNAP_DISTANCES,
  parseValhallaResponse,
  type SnapDistances,
} from './valhallaProtocol';

// A point this close to a road is on the map. One farther away may lie beyond the map's edge,
// where snapping would give a plausible but wrong time.
export const ROADSIDE_DISTANCE_M = 200;

export async function hasGraphTiles(graphDirectory: string): Promise<boolean> {
  const fileNames = await readdir(getTileDirectory(graphDirectory), { recursive: true }).catch(
    () => [],
  );
  return fileNames.some((fileName) => fileName.endsWith('.gph'));
}

async function isInsideMap(pool: Pool, { lat, lon }: Coordinates): Promise<boolean> {
  const { rowCount } = await pool.query(
    'SELECT FROM coverage WHERE area && box(point($1, $2)) LIMIT 1',
    [lon, lat],
  );
  return rowCount === 1;
}

/** Runs Valhalla in this process, `concurrency` routes at a time. */
export async function createLocalRouting(
  graphDirectory: string,
  pool: Pool,
  concurrency: number,
): Promise<RoutingEngine> {
  // Valhalla would report a missing graph as "no road nearby" on every request.
  if (!(await hasGraphTiles(graphDirectory))) {
    throw new Error(
      `No routing graph in ${graphDirectory}. Set DATA_DIRECTORY as it was for the import, ` +
        'or run "npm run server:import -- FILE.osm.pbf" again.',
    );
  }
  // Loaded on demand, because the package has no binary for some platforms.
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(createValhallaConfig(graphDirectory, ''));
  const enqueue = createBoundedQueue(concurrency);

  async function findRoute(
    request: RouteRequest,
    snapDistances: SnapDistances,
  ): Promise<RouteResponse> {
    const response = await enqueue(() =>
      actor.route(createValhallaRequest(request, snapDistances)),
    ).catch((error: NodeJS.ErrnoException) => {
      throw convertValhallaError(error.code) ?? error;
    });
    return parseValhallaResponse(response, request);
  }

  async function getSnapDistance(point: Coordinates, maxDistanceM: number): Promise<number> {
    return (await isInsideMap(pool, point)) ? maxDistanceM : ROADSIDE_DISTANCE_M;
  }

  return {
    async route(request) {
      try {
        return await findRoute(request, [ROADSIDE_DISTANCE_M, ROADSIDE_DISTANCE_M]);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code === 'overloaded') {
          throw error;
        }
        return findRoute(request, [
          await getSnapDistance(request.locations[0], MAX_SNAP_DISTANCES[0]),
          await getSnapDistance(request.locations[1], MAX_SNAP_DISTANCES[1]),
        ]);
      }
    },
    checkHealth: () => access(getTileDirectory(graphDirectory)),
  };
}
