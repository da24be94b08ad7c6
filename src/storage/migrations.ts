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
      mode TEXT NOT NULL,
      state TEXT NOT NULL,
      placeId TEXT REFERENCES places (id) ON DELETE SET NULL,
      destinationLat REAL,
      destinationLon REAL,
      startedAt TEXT NOT NULL,
      arrivedAt TEXT,
      updatedAt TEXT NOT NULL,
      initialEtaSec INTEGER NOT NULL,
      currentEtaSec INTEGER NOT NULL,
      priorCountdownSec INTEGER,
      lastEtaAt TEXT NOT NULL,
      isRough INTEGER NOT NULL,
      backOffUntil TEXT,
      hasReportedRefusal INTEGER NOT NULL,
      hasHadAccurateFix INTEGER NOT NULL,
      routeOffsetM REAL NOT NULL,
      stepsRevealed INTEGER NOT NULL,
      nextPieceFraction REAL NOT NULL,
      remainingFraction REAL NOT NULL,
      displayedMinutes INTEGER NOT NULL,
      heldUntil TEXT,
      isOfflineIconVisible INTEGER NOT NULL,
      isNightMode INTEGER NOT NULL,
      progressVoiceAt TEXT,
      hasQueuedAlmostThere INTEGER NOT NULL,
      rewardCardId TEXT,
      isCardFlipped INTEGER NOT NULL,
      CONSTRAINT finishedTripHasNoCoordinates
        CHECK (state IN ('active', 'paused') OR coalesce(destinationLat, destinationLon) IS NULL)
    )`,
    `CREATE UNIQUE INDEX oneOpenTrip ON trips ((state IN ('active', 'paused')))
      WHERE state IN ('active', 'paused')`,
    'CREATE TABLE tripRoutes (tripId TEXT PRIMARY KEY REFERENCES trips (id), leg TEXT NOT NULL)',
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
