import type { Database } from '../services';
import { runTransaction } from './sql';

/** Migration n takes `user_version` from n - 1 to n. Never edit one that has been released. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE places (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      kind TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      lastUsedAt TEXT NOT NULL
    )`,
    `CREATE TABLE searchEntries (
      id TEXT PRIMARY KEY,
      query TEXT NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    `CREATE TABLE trips (
      id TEXT PRIMARY KEY,
      placeId TEXT REFERENCES places (id) ON DELETE SET NULL,
      state TEXT NOT NULL
    )`,
    `CREATE TABLE earnedCards (
      id TEXT PRIMARY KEY,
      rewardCardId TEXT NOT NULL,
      tripId TEXT NOT NULL UNIQUE REFERENCES trips (id),
      earnedAt TEXT NOT NULL
    )`,
    'CREATE TABLE photos (id TEXT PRIMARY KEY, path TEXT NOT NULL, createdAt TEXT NOT NULL)',
    'CREATE TABLE voiceSets (id TEXT PRIMARY KEY, clips TEXT NOT NULL)',
    'CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE parentGate (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      wrongAnswerCount INTEGER NOT NULL,
      lockedAtMs INTEGER
    )`,
  ],
];

export function migrateDatabase(database: Database): void {
  database.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that a deleted place or route does not stay in the file.
  database.execute('PRAGMA secure_delete = ON');
  const currentVersion = Number(database.execute('PRAGMA user_version')[0]?.user_version);

  MIGRATIONS.slice(currentVersion).forEach((statements, index) => {
    runTransaction({ database }, () => {
      statements.forEach((statement) => database.execute(statement));
      database.execute(`PRAGMA user_version = ${currentVersion + index + 1}`);
    });
  });
}
