import type { ClientBase } from 'pg';
import { normalizeName } from '../search/normalize';
import type { Gazetteer } from './gazetteer';
import { createKeywords } from './keywords';
import { findNearestStreets, indexStreetSegments } from './nearestStreets';
import {
  getDisplayName,
  getNames,
  getPublicCategories,
  getVenueImportance,
  VENUE_IMPORTANCE,
} from './osmTags';
import type { NewPlace, PlaceWriter } from './placeTables';
import { getDiagonalKm, getMainPart, getPosition } from './shapes';
import { readElements, type StagedElement } from './stageElements';

// No single street describes where a large park or lake is.
const MIN_LARGE_AREA_KM = 0.6;
const MAX_SIZE_BONUS = 0.08;
const SIZE_BONUS_PER_KM = 0.15;

function createVenue(
  { tags, lines }: StagedElement,
  nearestStreet: string | null,
  gazetteer: Gazetteer,
): NewPlace {
  const position = getPosition(lines);
  const location = gazetteer.getLocation(position, tags);
  const name = getDisplayName(tags) ?? null;
  const diagonalKm = getDiagonalKm(getMainPart(lines));
  const street = tags['addr:street'] ?? (diagonalKm < MIN_LARGE_AREA_KM ? nearestStreet : null);
  const addressNames = [street, tags['addr:housenumber'], tags['addr:postcode']].map((part) =>
    normalizeName(part ?? ''),
  );
  const sizeBonus = Math.min(MAX_SIZE_BONUS, diagonalKm * SIZE_BONUS_PER_KM);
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

/** Signs, stops and lifts are often named just after their town, and would repeat its result. */
function isTownDuplicate({ name, town, district, importance, keywords }: NewPlace): boolean {
  const isMinor = importance < VENUE_IMPORTANCE.ordinary && keywords.categories.length === 0;
  return isMinor && (name === town || name === district);
}

export async function importVenues(
  client: ClientBase,
  writer: PlaceWriter,
  gazetteer: Gazetteer,
): Promise<void> {
  await indexStreetSegments(client);
  for await (const elements of readElements(client, 'venue')) {
    const streets = await findNearestStreets(
      client,
      elements.map(({ lines }) => getPosition(lines)),
    );
    const venues = elements.map((element, index) =>
      createVenue(element, streets[index] ?? null, gazetteer),
    );
    await writer.write(venues.filter((venue) => !isTownDuplicate(venue)));
  }
}
