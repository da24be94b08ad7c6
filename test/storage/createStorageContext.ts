import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { systemClock } from '../../src/adapters/systemClock';
import type { Locale } from '../../src/services';
import { migrateDatabase } from '../../src/storage/migrations';

const sqlJs = initSqlJs();

/** An empty database. Each reading of the wall clock is one second after the previous one. */
export async function createStorageContext() {
  const database = createSqlJsDatabase(new (await sqlJs).Database());
  migrateDatabase(database);
  let wallTimeMs = Date.UTC(2026, 6, 1);
  let uuidCount = 0;

  return {
    database,
    logger: { logWarning: jest.fn() },
    clock: { ...systemClock, getWallTimeMs: () => (wallTimeMs += 1000) },
    random: { getFraction: () => 0, createUuid: () => `uuid-${(uuidCount += 1)}` },
    locale: { languageTags: ['en'], distanceUnit: 'km', uses24HourClock: true } as Locale,
  };
}
