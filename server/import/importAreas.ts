import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { ClientBase } from 'pg';
import { insertRows } from './batches';
import {
  createGazetteer,
  MIN_MUNICIPALITY_LEVEL,
  type Boundary,
  type Gazetteer,
  type Settlement,
} from './gazetteer';
import { createKeywords } from './keywords';
import { getAreaNames, getNames, getSettlementImportance, SETTLEMENT_TYPES } from './osmTags';
import type { NewPlace, PlaceWriter } from './placeTables';
import { Polygon } from './polygon';
import type { Tags } from './readPbf';
import { getPosition, isClosed } from './shapes';
import { readElements } from './stageElements';

const COVERAGE_STRIP_DEGREES = 0.002;
const WRITE_BATCH_SIZE = 1000;

interface AreaElement {
  tags: Tags;
  position: Coordinates;
}

/** Records the inside of `polygon` as part of the map, in thin east-west strips. */
async function addCoverage(client: ClientBase, polygon: Polygon): Promise<void> {
  const strips = [];
  for (
    let south = polygon.bounds.south;
    south < polygon.bounds.north;
    south += COVERAGE_STRIP_DEGREES
  ) {
    const north = south + COVERAGE_STRIP_DEGREES;
    for (const { west, east } of polygon.getIntervals((south + north) / 2)) {
      strips.push({ area: `(${west},${south}),(${east},${north})` });
    }
  }
  await insertRows(client, 'coverage', strips);
}

async function readBoundaries(client: ClientBase): Promise<(Boundary & AreaElement)[]> {
  const boundaries = [];
  for await (const elements of readElements(client, 'boundary')) {
    // The hole of a neighbouring area is a closed ring too, so every way must be present.
    const completeElements = elements.filter(
      ({ lines, hasAllWays }) => hasAllWays && isClosed(lines),
    );
    for (const { tags, lines } of completeElements) {
      const polygon = new Polygon(lines);
      await addCoverage(client, polygon);
      const level = Number(tags.admin_level);
      boundaries.push({
        tags,
        polygon,
        level,
        position: getPosition(lines),
        name: tags.name ?? '',
        names: getAreaNames(tags),
      });
    }
  }
  return boundaries;
}

async function readSettlements(client: ClientBase): Promise<(Settlement & AreaElement)[]> {
  const settlements = [];
  for await (const elements of readElements(client, 'settlement')) {
    for (const { tags, lines } of elements) {
      const position = getPosition(lines);
      const { radiusKm = 0, isTown = false } = SETTLEMENT_TYPES[tags.place ?? ''] ?? {};
      settlements.push({
        tags,
        position,
        ...position,
        radiusKm,
        isTown,
        name: tags.name ?? '',
        names: getAreaNames(tags),
      });
    }
  }
  return settlements;
}

function createAreaPlace(
  { tags, position }: AreaElement,
  gazetteer: Gazetteer,
  level = Infinity,
): NewPlace {
  const location = gazetteer.getLocation(position, tags);
  // The town at the centre of a county or state is not its parent.
  const isTownOrLarger = location.town === tags.name || level < MIN_MUNICIPALITY_LEVEL;
  return {
    ...position,
    kind: 'settlement',
    importance: getSettlementImportance(tags),
    name: tags.name ?? null,
    street: null,
    district: location.town === tags.name ? location.county : null,
    town: isTownOrLarger ? location.state : location.town,
    keywords: createKeywords(getNames(tags), location),
  };
}

/** Imports settlements, and the administrative areas that no settlement represents. */
export async function importAreas(client: ClientBase, writer: PlaceWriter): Promise<Gazetteer> {
  const boundaries = await readBoundaries(client);
  const settlements = await readSettlements(client);
  const gazetteer = createGazetteer(boundaries, settlements);
  const places = [
    ...settlements.map((settlement) => createAreaPlace(settlement, gazetteer)),
    ...boundaries
      .filter((boundary) => !gazetteer.hasSettlement(boundary))
      .map((boundary) => createAreaPlace(boundary, gazetteer, boundary.level)),
  ];
  for (let start = 0; start < places.length; start += WRITE_BATCH_SIZE) {
    await writer.write(places.slice(start, start + WRITE_BATCH_SIZE));
  }
  return gazetteer;
}
