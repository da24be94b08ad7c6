import type { ClientBase } from 'pg';
import { importAreas } from './importAreas';
import { importPostcodes } from './importPostcodes';
import { importStreets } from './importStreets';
import { importVenues } from './importVenues';
import { createPlaceTables, indexPlaceTables } from './placeTables';
import { readPbf } from './readPbf';
import { stageElements } from './stageElements';
import { stageStreetParts } from './streetParts';

const PLACE_COVERAGE_DEGREES = 0.001;

/** Every search result must be routable, also where the extract has no complete boundary. */
async function addPlacesToCoverage(client: ClientBase): Promise<void> {
  await client.query(
    `INSERT INTO coverage
     SELECT box(point(lon - $1, lat - $1), point(lon + $1, lat + $1))
     FROM (SELECT lon, lat FROM places UNION ALL SELECT lon, lat FROM addresses) AS points
     WHERE NOT EXISTS (SELECT FROM coverage WHERE area && box(point(lon, lat)))`,
    [PLACE_COVERAGE_DEGREES],
  );
}

/** Fills the schema `version` from an extract, in one transaction. */
export async function buildSearchIndex(
  client: ClientBase,
  version: string,
  pbfPath: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  await client.query('BEGIN');
  await client.query(`
    SET LOCAL search_path = ${version}; SET LOCAL jit = off;
    SET LOCAL work_mem = '64MB'; SET LOCAL maintenance_work_mem = '256MB'`);
  const writer = await createPlaceTables(client);

  reportProgress('Reading the extract');
  await stageElements(client, readPbf(pbfPath));
  reportProgress('Importing towns and boundaries');
  const gazetteer = await importAreas(client, writer);
  reportProgress('Importing venues');
  await importVenues(client, writer, gazetteer);
  reportProgress('Importing streets, addresses and postcodes');
  await stageStreetParts(client, gazetteer);
  await importStreets(client, writer);
  await importPostcodes(client, writer);
  reportProgress('Building the search index');
  await indexPlaceTables(client);
  await addPlacesToCoverage(client);

  const { rows } = await client.query<{ places: string; addresses: string }>(
    'SELECT (SELECT count(*) FROM places) AS places, (SELECT count(*) FROM addresses) AS addresses',
  );
  if (rows[0]?.places === '0') {
    throw new Error(`${pbfPath} contains no named places.`);
  }
  reportProgress(`Indexed ${rows[0]?.places} places and ${rows[0]?.addresses} addresses`);
  await client.query('COMMIT');
  // Index-only scans need the visibility map, which VACUUM writes.
  await client.query(`VACUUM ${version}.places, ${version}.word_prefixes`);
}
