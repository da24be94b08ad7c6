import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { ClientBase } from 'pg';

const MAX_STREET_DISTANCE_DEGREES = 0.003;
// The index orders by distance to a segment's bounding box, so several are compared exactly.
const COMPARED_SEGMENT_COUNT = 4;

export async function indexStreetSegments(client: ClientBase): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE street_segments ON COMMIT DROP AS
      SELECT tags ->> 'name' AS name, segment, box(segment[0], segment[1]) AS bounds
      FROM osm_elements JOIN osm_ways ON osm_ways.id = way_ids[1], LATERAL (
        SELECT lseg(point(lon, lat), lag(point(lon, lat)) OVER (ORDER BY node_index)) AS segment
        FROM unnest(node_ids) WITH ORDINALITY AS way_nodes (id, node_index) JOIN osm_nodes USING (id)
      ) AS segments
      WHERE role = 'street' AND segment IS NOT NULL;
    CREATE INDEX ON street_segments USING gist (bounds);
    ANALYZE street_segments`);
}

/** For each of `points`, the name of the street that passes nearest, if one is near. */
export async function findNearestStreets(
  client: ClientBase,
  points: Coordinates[],
): Promise<(string | null)[]> {
  const { rows } = await client.query<{ name: string | null }>(
    `SELECT (
       SELECT name FROM (
         SELECT name, point(lon, lat) <-> segment AS distance FROM street_segments
         ORDER BY bounds <-> point(lon, lat) LIMIT ${COMPARED_SEGMENT_COUNT}
       ) AS nearest
       WHERE distance < ${MAX_STREET_DISTANCE_DEGREES} ORDER BY distance, name LIMIT 1
     ) AS name
     FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS points (lon, lat, point_index)
     ORDER BY point_index`,
    [points.map(({ lon }) => lon), points.map(({ lat }) => lat)],
  );
  return rows.map(({ name }) => name);
}
