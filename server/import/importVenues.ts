import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { ClientBase } from 'pg';
import { normalizeName } from '../search/normalize';
import type { Gazetteer } from './gazetteer';
import { createKeywords } from './keywords';
import { getDisplayName, getNames, getPublicCategories, getVenueImportance } from './osmTags';
import type { NewPlace, PlaceWriter } from './placeTables';
import { getDiagonalKm, getPosition } from './shapes';
import { readElements, type StagedElement } from './stageElements';

const MAX_STREET_DISTANCE_DEGREES = 0.003;
const MAX_SIZE_BONUS = 0.08;
const SIZE_BONUS_PER_KM = 0.15;

async function indexStreetVertices(client: ClientBase): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE street_vertices ON COMMIT DROP AS
      SELECT tags ->> 'name' AS name, point(lon, lat) AS position
      FROM osm_elements
        JOIN osm_ways ON osm_ways.id = way_ids[1]
        CROSS JOIN unnest(node_ids) AS node_id
        JOIN osm_nodes ON osm_nodes.id = node_id
      WHERE role = 'street';
    CREATE INDEX ON street_vertices USING gist (position);
    ANALYZE street_vertices`);
}

async function findNearestStreets(
  client: ClientBase,
  points: Coordinates[],
): Promise<(string | null)[]> {
  const { rows } = await client.query<{ name: string | null }>(
    `SELECT (
       SELECT CASE WHEN position <-> point(lon, lat) < $3 THEN name END
       FROM street_vertices ORDER BY position <-> point(lon, lat) LIMIT 1
     ) AS name
     FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS points (lon, lat, point_index)
     ORDER BY point_index`,
    [points.map(({ lon }) => lon), points.map(({ lat }) => lat), MAX_STREET_DISTANCE_DEGREES],
  );
  return rows.map(({ name }) => name);
}

function createVenue(
  { tags, lines }: StagedElement,
  nearestStreet: string | null,
  gazetteer: Gazetteer,
): NewPlace {
  const position = getPosition(lines);
  const location = gazetteer.locate(position, tags);
  const name = getDisplayName(tags) ?? null;
  const street = tags['addr:street'] ?? nearestStreet;
  const addressNames = [street, tags['addr:housenumber'], tags['addr:postcode']].map((part) =>
    normalizeName(part ?? ''),
  );
  const sizeBonus = Math.min(MAX_SIZE_BONUS, getDiagonalKm(lines) * SIZE_BONUS_PER_KM);
  return {
    ...position,
    kind: 'venue',
    importance: (getVenueImportance(tags) ?? 0) + sizeBonus,
    name,
    street,
    district: location.district,
    town: location.town,
    keywords: createKeywords(
      name === null ? [] : getNames(tags),
      { ...location, localityNames: [...location.localityNames, ...addressNames] },
      getPublicCategories(tags),
    ),
  };
}

export async function importVenues(
  client: ClientBase,
  writer: PlaceWriter,
  gazetteer: Gazetteer,
): Promise<void> {
  await indexStreetVertices(client);
  for await (const elements of readElements(client, 'venue')) {
    const streets = await findNearestStreets(
      client,
      elements.map(({ lines }) => getPosition(lines)),
    );
    await writer.write(
      elements.map((element, index) => createVenue(element, streets[index] ?? null, gazetteer)),
    );
  }
}
