import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { ClientBase } from 'pg';
import { getNameKey, normalizeName } from '../search/normalize';
import { insertRows } from './batches';
import type { Gazetteer, Location } from './gazetteer';
import { getAddressStreet, getNames, isAddress } from './osmTags';
import { getPosition } from './shapes';
import { readElements, type StagedElement } from './stageElements';

/** One way of a street, or one address on it. */
export interface StreetPart extends Coordinates, Location {
  name: string;
  names: string[];
  houseNumber?: string;
  postcode?: string;
}

function createStreetPart(
  { tags, lines }: StagedElement,
  gazetteer: Gazetteer,
  isWay: boolean,
): StreetPart {
  const position = getPosition(lines);
  const name = (isWay ? tags.name : getAddressStreet(tags)) ?? '';
  return {
    ...position,
    ...gazetteer.getLocation(position, tags),
    name,
    names: isWay ? getNames(tags) : [normalizeName(name)],
    houseNumber: isWay ? undefined : tags['addr:housenumber'],
    postcode: tags['addr:postcode'] ?? tags.postal_code,
  };
}

/** Fills the temporary table `street_parts`, from which streets and postcodes are built. */
export async function stageStreetParts(client: ClientBase, gazetteer: Gazetteer): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE street_parts (
      street_key text COLLATE "C", postcode_key text COLLATE "C",
      lat float8, lon float8, locality text COLLATE "C", part json
    ) ON COMMIT DROP`);
  for (const role of ['street', 'address', 'venue'] as const) {
    for await (const elements of readElements(client, role)) {
      const rows = elements
        .filter(({ tags }) => role === 'street' || isAddress(tags))
        .map((element) => createStreetPart(element, gazetteer, role === 'street'))
        .map((part) => ({
          street_key: `${getNameKey(part.name)}/${part.town}`,
          postcode_key: part.postcode && getNameKey(part.postcode),
          lat: part.lat,
          lon: part.lon,
          locality: part.localityNames.join(' '),
          part,
        }));
      await insertRows(client, 'street_parts', rows);
    }
  }
}
