import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { Pool } from 'pg';
import { createPlaceTables, indexPlaceTables, type NewPlace } from '../import/placeTables';
import {
  createScratchInstallation,
  type ScratchInstallation,
} from '../testing/scratchInstallation';
import { findCandidates } from './findCandidates';
import { normalizeName } from './normalize';
import { parseQuery } from './parseQuery';

// Each query here matches more places than a search retrieves.

const FOCUS = { lat: 50, lon: 0 };

function createPlace(
  name: string,
  lat: number,
  overrides: Partial<NewPlace> = {},
  categories: string[] = [],
): NewPlace {
  const keywords = { names: [normalizeName(name)], categories, locality: 'york', region: '' };
  return {
    kind: 'venue',
    importance: 0.2,
    lat,
    lon: 0,
    name,
    street: null,
    district: null,
    town: 'York',
    keywords,
    ...overrides,
  };
}

let installation: ScratchInstallation;
let pool: Pool;

before(async () => {
  installation = await createScratchInstallation();
  pool = new Pool({ connectionString: installation.environment.DATABASE_URL });
  const { client } = installation;
  await client.query('BEGIN');
  const writer = await createPlaceTables(client);
  await writer.write([
    ...Array.from({ length: 500 }, (_, index) =>
      createPlace(`Mill ${index} Road`, 50 + index / 10_000),
    ),
    ...Array.from({ length: 100 }, (_, index) =>
      createPlace(`Zoo ${index}`, 50.001 + index / 100_000, { importance: 0.5 }, ['zoo']),
    ),
    createPlace('Petting Corner', 50, { importance: 0.1 }, ['zoo']),
    createPlace('York Road', 50.1, { kind: 'street' }),
    createPlace('Milan', 45, { kind: 'settlement', importance: 0.9 }),
    createPlace('Mill', 40, { kind: 'settlement', importance: 0.3 }),
  ]);
  await indexPlaceTables(client);
  await client.query('COMMIT');
});

after(async () => {
  await pool.end();
  await installation.remove();
});

for (const [description, text, expectedName] of [
  ['the nearest match', 'mil', 'Mill 0 Road'],
  ['a distant city by its prefix', 'mil', 'Milan'],
  ['a distant hamlet by its exact name', 'mill', 'Mill'],
  ['a street that is named after its town', '7 York Rd', 'York Road'],
  ['the nearest member of a category, however minor', 'zoo', 'Petting Corner'],
] as const) {
  test(`retrieves ${description}`, async () => {
    const query = parseQuery(text);
    const candidates = await findCandidates(pool, query, query.requiredIndexes, FOCUS);
    assert.ok(candidates.some(({ name }) => name === expectedName));
  });
}
