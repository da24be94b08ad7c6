import initSqlJs from 'sql.js';
import { createObservableValue, type WritableValue } from '../../src/domain/observableValue';
import type { AppState, Logger } from '../../src/services';
import { migrateDatabase } from '../../src/storage/migrations';
import type { TripServices } from '../../src/trip/tripController';
import { setQueryClock } from '../standIns/queryClock';
import { createSeededRandom } from '../standIns/seededRandom';
import { createSimulatedClock, type SimulatedClock } from '../standIns/simulatedClock';
import { createSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { createScriptedBackend, type RouteSource, type ScriptedBackend } from './scriptedBackend';
import { createScriptedLocation, type ScriptedLocation } from './scriptedLocation';

export interface ReplayServices extends TripServices {
  placeService: ScriptedBackend;
  location: ScriptedLocation;
  connectivity: WritableValue<boolean>;
  appState: WritableValue<AppState>;
  clock: SimulatedClock;
}

/** A freshly installed app on a device that is online and in the foreground. */
export async function createReplayServices(
  logger: Logger,
  routeSource?: RouteSource,
): Promise<ReplayServices> {
  const sqlJs = await initSqlJs();
  const database = createSqlJsDatabase(new sqlJs.Database());
  migrateDatabase(database);
  const clock = createSimulatedClock();
  setQueryClock(clock);
  const connectivity = createObservableValue(true);

  return {
    placeService: createScriptedBackend(clock, connectivity, routeSource),
    location: createScriptedLocation(),
    database,
    connectivity,
    appState: createObservableValue<AppState>('active'),
    clock,
    random: createSeededRandom('replay'),
    logger,
  };
}
