import type { ClientBase } from 'pg';
import { normalizeName } from '../search/normalize';
import { readBatches } from './batches';
import { createKeywords } from './keywords';
import type { NewPlace, PlaceWriter } from './placeTables';
import type { StreetPart } from './streetParts';

const POSTCODE_IMPORTANCE = 0.35;

interface PostcodeRow {
  centralPart: StreetPart;
  localityNames: string[];
}

const POSTCODES_SQL = `
  SELECT DISTINCT ON (postcode_key) part AS "centralPart", "localityNames"
  FROM street_parts JOIN (
    SELECT postcode_key, point(avg(lon), avg(lat)) AS centre, array_agg(DISTINCT locality) AS "localityNames"
    FROM street_parts WHERE postcode_key <> '' GROUP BY postcode_key
  ) AS postcodes USING (postcode_key)
  ORDER BY postcode_key, point(lon, lat) <-> centre`;

function createPostcode({ centralPart, localityNames }: PostcodeRow): NewPlace {
  const { lat, lon, town, postcode = '', regionNames } = centralPart;
  const keywords = createKeywords([normalizeName(postcode)], { localityNames, regionNames });
  return {
    kind: 'postcode',
    importance: POSTCODE_IMPORTANCE,
    lat,
    lon,
    name: postcode,
    street: null,
    district: null,
    town,
    keywords,
  };
}

/** A postcode lies at its most central address. */
export async function importPostcodes(client: ClientBase, writer: PlaceWriter): Promise<void> {
  for await (const rows of readBatches<PostcodeRow>(client, POSTCODES_SQL)) {
    await writer.write(rows.map(createPostcode));
  }
}
