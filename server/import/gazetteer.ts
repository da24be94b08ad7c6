import type { Coordinates } from '@child-travel-time/contract/coordinates';
import Flatbush from 'flatbush';
import { findMinimum } from '../collections';
import { getDistanceKm, getLongitudeScale, KM_PER_DEGREE } from '../geometry';
import { normalizeName } from '../search/normalize';
import type { Polygon } from './polygon';
import type { Tags } from './readPbf';
import type { Bounds } from './shapes';

// Municipalities have admin_level 7 or 8 in most countries.
export const MIN_MUNICIPALITY_LEVEL = 7;
const MIN_DISTRICT_LEVEL = 9;
const STATE_LEVEL = 4;
const COUNTRY_LEVEL = 2;

interface NamedArea {
  name: string;
  /** Normalized. */
  names: string[];
}

export interface Boundary extends NamedArea {
  level: number;
  polygon: Polygon;
}

export interface Settlement extends NamedArea, Coordinates {
  radiusKm: number;
  isTown: boolean;
}

/** Where a point lies. `localityNames` and `regionNames` are normalized. */
export interface Location {
  town: string | null;
  district: string | null;
  /** The smallest area around the town. */
  county: string | null;
  /** The state or, where there is none, the country. */
  state: string | null;
  localityNames: string[];
  regionNames: string[];
}

export interface Gazetteer {
  getLocation(point: Coordinates, tags: Tags): Location;
  /** Whether a settlement of the same name lies in `boundary`. */
  hasSettlement(boundary: Boundary): boolean;
}

function createSpatialIndex<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
): (point: Coordinates) => Item[] {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length);
  for (const { west, south, east, north } of items.map(getItemBounds)) {
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ lat, lon }) =>
    index.search(lon, lat, lon, lat).flatMap((itemIndex) => items[itemIndex] ?? []);
}

function getSettlementBounds({ lat, lon, radiusKm }: Settlement): Bounds {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(lat);
  return {
    west: lon - lonRadius,
    south: lat - latRadius,
    east: lon + lonRadius,
    north: lat + latRadius,
  };
}

function createTaggedArea(name: string | undefined): NamedArea | undefined {
  return name === undefined ? undefined : { name, names: [normalizeName(name)] };
}

function listNames(areas: (NamedArea | undefined)[]): string[] {
  return areas.flatMap((area) => area?.names ?? []);
}

export function createGazetteer(boundaries: Boundary[], settlements: Settlement[]): Gazetteer {
  const findBoundaries = createSpatialIndex(boundaries, ({ polygon }) => polygon.bounds);
  const findSettlements = createSpatialIndex(settlements, getSettlementBounds);
  const settlementsByName = Map.groupBy(settlements, ({ names }) => names[0]);

  function findOwnSettlements({ names, polygon }: Boundary): Settlement[] {
    return names
      .flatMap((name) => settlementsByName.get(name) ?? [])
      .filter((settlement) => polygon.contains(settlement));
  }
  const settlementsWithBoundary = new Set(boundaries.flatMap(findOwnSettlements));

  function getLocation(point: Coordinates, tags: Tags): Location {
    const areas = findBoundaries(point)
      .filter(({ polygon }) => polygon.contains(point))
      .sort((first, second) => second.level - first.level);
    const districts = areas.filter(({ level }) => level >= MIN_DISTRICT_LEVEL);
    const largerAreas = areas.slice(districts.length);
    const nearbySettlements = findSettlements(point);
    const getRelativeDistance = (settlement: Settlement): number =>
      getDistanceKm(point, settlement) / settlement.radiusKm;
    const nearestTown = findMinimum(
      nearbySettlements.filter(({ isTown }) => isTown),
      getRelativeDistance,
    );
    const nearestSettlement = findMinimum(nearbySettlements, getRelativeDistance);
    const postalTown = createTaggedArea(tags['addr:city']);

    // A large city is often a county or state of its own, and may contain municipalities.
    const city = largerAreas.find(
      ({ level, name }) =>
        level > COUNTRY_LEVEL &&
        nearbySettlements.some((other) => other.isTown && other.name === name),
    );
    const town =
      largerAreas.find(({ level }) => level >= MIN_MUNICIPALITY_LEVEL) ??
      city ??
      postalTown ??
      nearestTown ??
      nearestSettlement ??
      largerAreas[0];
    const parentAreas = largerAreas.filter(({ name }) => name !== town?.name);
    const district = districts[0] ?? nearestSettlement;
    // Villages and suburbs often have a point but no boundary.
    const unboundedSettlements = [nearestTown, nearestSettlement].filter(
      (settlement) => settlement && !settlementsWithBoundary.has(settlement),
    );
    return {
      town: town?.name ?? null,
      district: district?.name ?? null,
      county: parentAreas[0]?.name ?? null,
      state: parentAreas.find(({ level }) => level <= STATE_LEVEL)?.name ?? null,
      localityNames: listNames([
        town,
        city,
        postalTown,
        createTaggedArea(tags['addr:suburb']),
        ...districts,
        ...unboundedSettlements,
      ]),
      regionNames: listNames([...largerAreas, ...nearbySettlements]),
    };
  }

  return { getLocation, hasSettlement: (boundary) => findOwnSettlements(boundary).length > 0 };
}
