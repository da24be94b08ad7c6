import type { ClientBase } from 'pg';
import { removeDuplicates } from '../collections';
import { insertRows, readBatches } from './batches';
import { sanitizeTags, getVenueImportance, isBoundary, isSettlement, isStreet } from './osmTags';
import type { OsmElement, Tags } from './readPbf';
import type { Line } from './shapes';

// Nodes and ways are staged in temporary tables, so that memory use does not grow with them.

type Role = 'boundary' | 'settlement' | 'street' | 'venue' | 'address';

export interface StagedElement {
  tags: Tags;
  /** One line per way. A node is a line of one point. */
  lines: Line[];
  /** False when the extract lacks some of the element's ways. */
  hasAllWays: boolean;
}

function getRole({ type }: OsmElement, tags: Tags): Role | undefined {
  if (type === 'relation' && isBoundary(tags)) {
    return 'boundary';
  }
  if (isSettlement(tags)) {
    return 'settlement';
  }
  if (type === 'way' && isStreet(tags)) {
    return 'street';
  }
  const isArea =
    type !== 'relation' || ['multipolygon', 'boundary', 'site'].includes(tags.type ?? '');
  if (isArea && getVenueImportance(tags) !== undefined) {
    return 'venue';
  }
  return 'addr:housenumber' in tags ? 'address' : undefined;
}

function getGeometryColumns(element: OsmElement): object {
  switch (element.type) {
    case 'node':
      return { node_lines: [[[element.lon, element.lat]]] };
    case 'way':
      return { way_ids: [element.id] };
    case 'relation':
      return {
        way_ids: removeDuplicates(
          element.members.filter(({ type }) => type === 'way').map(({ ref }) => ref),
        ),
      };
  }
}

/** In France and elsewhere, a relation rather than a tag often gives an address its street. */
function listStreetMembers(element: OsmElement): { id: string; street: string }[] {
  if (element.type !== 'relation' || element.tags?.type !== 'associatedStreet') {
    return [];
  }
  const street = sanitizeTags(element.tags).name;
  return street ? element.members.map(({ type, ref }) => ({ id: `${type}/${ref}`, street })) : [];
}

async function stageBlock(client: ClientBase, block: OsmElement[]): Promise<void> {
  const nodes = block.filter((element) => element.type === 'node');
  await client.query(
    'INSERT INTO osm_nodes SELECT * FROM unnest($1::bigint[], $2::float8[], $3::float8[])',
    [
      `{${nodes.map(({ id }) => id)}}`,
      `{${nodes.map(({ lon }) => lon)}}`,
      `{${nodes.map(({ lat }) => lat)}}`,
    ],
  );
  const ways = block.filter((element) => element.type === 'way');
  await insertRows(
    client,
    'osm_ways',
    ways.map(({ id, refs }) => ({ id, node_ids: refs })),
  );
  const elements = block.flatMap((element) => {
    const tags = element.tags && sanitizeTags(element.tags);
    const role = tags && getRole(element, tags);
    return role
      ? [{ id: `${element.type}/${element.id}`, role, tags, ...getGeometryColumns(element) }]
      : [];
  });
  await insertRows(client, 'osm_elements', elements);
  await insertRows(client, 'osm_street_members', block.flatMap(listStreetMembers));
}

export async function stageElements(
  client: ClientBase,
  blocks: AsyncIterable<OsmElement[]>,
): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE osm_nodes (id bigint, lon float8, lat float8) ON COMMIT DROP;
    CREATE TEMP TABLE osm_ways (id bigint, node_ids bigint[]) ON COMMIT DROP;
    CREATE TEMP TABLE osm_street_members (id text, street text) ON COMMIT DROP;
    CREATE TEMP TABLE osm_elements (
      id text, role text, tags jsonb, node_lines json, way_ids bigint[]
    ) ON COMMIT DROP`);
  for await (const block of blocks) {
    await stageBlock(client, block);
  }
  await client.query(`
    CREATE INDEX ON osm_nodes (id);
    CREATE INDEX ON osm_ways (id);
    ANALYZE osm_nodes, osm_ways, osm_elements, osm_street_members;
    UPDATE osm_elements SET tags = jsonb_build_object('addr:street', street) || tags
    FROM osm_street_members
    WHERE osm_street_members.id = osm_elements.id AND tags ? 'addr:housenumber'`);
}

/** Yields the elements of a role with those of their ways and nodes that the extract contains. */
export async function* readElements(
  client: ClientBase,
  role: Role,
): AsyncGenerator<StagedElement[]> {
  const sql = `
    SELECT tags, coalesce(cardinality(way_ids), 1) AS "lineCount", coalesce(node_lines, (
      SELECT json_agg((
        SELECT json_agg(ARRAY[lon, lat] ORDER BY node_index)
        FROM unnest(node_ids) WITH ORDINALITY AS way_nodes (id, node_index) JOIN osm_nodes USING (id)
      )) FROM osm_ways WHERE osm_ways.id = ANY (way_ids)
    ), '[]') AS lines
    FROM osm_elements WHERE role = '${role}'`;
  const batchSize = role === 'boundary' ? 10 : 250;
  for await (const rows of readBatches<{ tags: Tags; lineCount: number; lines: (Line | null)[] }>(
    client,
    sql,
    batchSize,
  )) {
    yield rows
      .map(({ tags, lines, lineCount }) => ({
        tags,
        lines: lines.filter((line) => line !== null),
        hasAllWays: lines.length === lineCount,
      }))
      .filter(({ lines }) => lines.length > 0);
  }
}
