import type { ClientBase } from 'pg';
import { findMinimum, removeDuplicates } from '../collections';
import { getHouseNumberKey, normalizeName, splitWords } from '../search/normalize';
import type { Address } from '../search/place';
import { insertRows, readBatches } from './batches';
import { clusterPoints } from './clusterPoints';
import { createKeywords } from './keywords';
import type { NewPlace, PlaceWriter } from './placeTables';
import type { StreetPart } from './streetParts';

const STREET_IMPORTANCE = 0.2;
const MAX_RANGE_LENGTH = 20;

function findCentralPart(parts: StreetPart[]): StreetPart {
  const meanLat = parts.reduce((sum, { lat }) => sum + lat, 0) / parts.length;
  const meanLon = parts.reduce((sum, { lon }) => sum + lon, 0) / parts.length;
  const centralPart = findMinimum(parts, ({ lat, lon }) =>
    Math.hypot(lat - meanLat, lon - meanLon),
  );
  if (!centralPart) {
    throw new Error('parts must not be empty.');
  }
  return centralPart;
}

function createStreet(parts: StreetPart[]): NewPlace {
  const ways = parts.filter(({ houseNumber }) => houseNumber === undefined);
  const { lat, lon, name, district, town } = findCentralPart(ways.length > 0 ? ways : parts);
  const names = removeDuplicates([normalizeName(name), ...parts.flatMap((part) => part.names)]);
  const keywords = createKeywords(names, {
    localityNames: parts.flatMap((part) => [
      ...part.localityNames,
      normalizeName(part.postcode ?? ''),
    ]),
    regionNames: parts.flatMap((part) => part.regionNames),
  });
  return {
    kind: 'street',
    importance: STREET_IMPORTANCE,
    lat,
    lon,
    name,
    street: null,
    district,
    town,
    keywords,
  };
}

/** "10-14" also stands for 10, 12 and 14. */
function expandRange(houseNumber: string): string[] {
  const [, first = NaN, last = NaN] = /^(\d+) ?[-–] ?(\d+)$/.exec(houseNumber)?.map(Number) ?? [];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  const length = (last - first) / step + 1;
  return length > 1 && length <= MAX_RANGE_LENGTH
    ? Array.from({ length }, (_, index) => String(first + index * step))
    : [];
}

function listAddresses(parts: StreetPart[], streetId: number): Address[] {
  const explicitAddresses = parts.flatMap(({ lat, lon, houseNumber }) =>
    (houseNumber?.split(/ ?[;,] ?/) ?? []).map((number) => ({ lat, lon, houseNumber: number })),
  );
  const rangeAddresses = explicitAddresses.flatMap((address) =>
    expandRange(address.houseNumber).map((houseNumber) => ({ ...address, houseNumber })),
  );
  // Later entries win, so a number that is mapped by itself replaces one implied by a range.
  const addresses = [...rangeAddresses, ...explicitAddresses].map((address) => ({
    ...address,
    streetId,
    key: getHouseNumberKey(splitWords(address.houseNumber)),
  }));
  return [...new Map(addresses.map((address) => [address.key, address])).values()];
}

/** A street is the connected ways and addresses that share a name and a town. */
export async function importStreets(client: ClientBase, writer: PlaceWriter): Promise<void> {
  const sql =
    'SELECT json_agg(part) AS parts FROM street_parts GROUP BY street_key ORDER BY street_key';
  for await (const rows of readBatches<{ parts: StreetPart[] }>(client, sql, 100)) {
    const streets = rows.flatMap(({ parts }) => clusterPoints(parts));
    const firstId = await writer.write(streets.map(createStreet));
    await insertRows(
      client,
      'addresses',
      streets.flatMap((parts, index) => listAddresses(parts, firstId + index)),
    );
  }
}
