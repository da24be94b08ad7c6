import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { createStorageContext } from '../../test/storage/createStorageContext';
import { listEarnedCards } from './earnedCards';
import { createGateAttempts } from './gateAttempts';
import { migrateDatabase } from './migrations';
import { createStore } from './store';
import { loadLatestTrip } from './trips';

function getFixturePath(version: number) {
  return path.join(__dirname, `../../test/fixtures/database-v${version}.sql`);
}

async function migrateFixture(version: number) {
  const connection = new (await initSqlJs()).Database();
  connection.exec(readFileSync(getFixturePath(version), 'utf8'));
  const database = createSqlJsDatabase(connection);
  migrateDatabase(database);
  return { ...(await createStorageContext()), database };
}

function readSchema({ database }) {
  return database
    .execute('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name')
    .map(({ sql }) => sql.replace(/\s+/g, ' '));
}

test('the current schema version has a fixture', async () => {
  const { database } = await createStorageContext();
  const [{ user_version: version }] = database.execute('PRAGMA user_version');

  expect(existsSync(getFixturePath(version))).toBe(true);
});

describe('a database of version 1', () => {
  let context;
  beforeEach(async () => {
    context = await migrateFixture(1);
  });

  test('migrates to the schema of a new database', async () => {
    expect(readSchema(context)).toEqual(readSchema(await createStorageContext()));
  });

  test('keeps its places and searches', () => {
    expect(createStore(context).getSnapshot()).toMatchObject({
      places: [
        { label: 'Seaside Zoo, Exampletown', kind: 'recent', lat: 51.5, lon: -0.12 },
        { label: 'Willow Farm, Little Sample', kind: 'favorite' },
        { label: 'Home', kind: 'home' },
      ],
      searchEntries: [{ query: 'zoo' }],
    });
  });

  test('keeps its photo and recording', () => {
    expect(createStore(context).getSnapshot()).toMatchObject({
      photos: [{ path: 'photo-1.jpg' }],
      customVoiceSet: { clips: { start: { path: 'start-1.wav', durationSec: 4.5 } } },
    });
  });

  test('keeps its preferences', () => {
    const { preferences, photos, customVoiceSet } = createStore(context).getSnapshot();

    expect(preferences).toEqual({
      puzzleImageId: photos[0].id,
      voiceSetId: customVoiceSet.id,
      backgroundId: 'beach',
      voiceOn: false,
      musicOn: false,
      musicVolume: 0.4,
      unit: 'mi',
    });
  });

  test('keeps its cards', () => {
    expect(listEarnedCards(context)).toMatchObject([
      { rewardCardId: 'elephantBath', earnedAt: '2027-01-08T09:00:00.000Z' },
      { rewardCardId: 'owlTelescope', earnedAt: '2027-01-07T09:00:00.000Z' },
    ]);
  });

  test('keeps its open trip with the route', () => {
    expect(loadLatestTrip(context)).toMatchObject({
      state: 'paused',
      stepsRevealed: 5,
      displayedMinutes: 10,
      route: expect.anything(),
    });
  });

  test('keeps its count of wrong gate answers', () => {
    expect(createGateAttempts(context).getSnapshot().wrongAnswerCount).toBe(2);
  });
});
