import { removeDuplicates } from '../collections';
import { getCategories, isDestinationCategory } from '../search/categories/categories';
import { normalizeName } from '../search/normalize';
import type { Tags } from './readPbf';

const NAME_KEY =
  /^((alt|old|short|official|loc|int|nat|reg)_)?name(:[a-z]{2,3}([-_]\w+)?)?$|^(brand|iata)$/;
const AREA_NAME_KEYS = [
  'name',
  'short_name',
  'int_name',
  'name:en',
  'name:de',
  'name:fr',
  'name:es',
];

const VENUE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'historic',
  'healthcare',
  'attraction',
];
const MINOR_VENUE_KEYS = [
  'natural',
  'office',
  'craft',
  'club',
  'sport',
  'man_made',
  'building',
  'landuse',
  'place',
  'mountain_pass',
];
const MINOR_VENUE_TAGS = new Set([
  'aeroway=terminal',
  'aerialway=station',
  'public_transport=station',
  'waterway=waterfall',
  'boundary=national_park',
]);
// These are usually named after a nearby place, which must rank above them.
const MARKER_TAGS = new Set([
  'highway=bus_stop',
  'railway=tram_stop',
  'tourism=information',
  'historic=memorial',
  'amenity=parking',
  'amenity=parking_entrance',
  'amenity=bicycle_parking',
  'amenity=bicycle_rental',
  'amenity=car_sharing',
  'amenity=charging_station',
  'amenity=taxi',
  'amenity=shelter',
  'amenity=bus_station',
]);
const STREET_TYPES =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|pedestrian|road|track|footway|path|cycleway)$/;

export const VENUE_IMPORTANCE = { marker: 0, minor: 0.1, ordinary: 0.2, destination: 0.3 };
const NOTABILITY_BONUS = 0.12;
const DEFAULT_AREA_IMPORTANCE = 0.4;

/** `radiusKm` is how far a settlement extends from its centre where no boundary says so. */
export const SETTLEMENT_TYPES: Record<
  string,
  { importance: number; radiusKm: number; isTown: boolean }
> = {
  city: { importance: 0.8, radiusKm: 15, isTown: true },
  town: { importance: 0.65, radiusKm: 6, isTown: true },
  village: { importance: 0.55, radiusKm: 3, isTown: true },
  hamlet: { importance: 0.4, radiusKm: 1, isTown: false },
  borough: { importance: 0.55, radiusKm: 3, isTown: false },
  suburb: { importance: 0.55, radiusKm: 2, isTown: false },
  quarter: { importance: 0.45, radiusKm: 1, isTown: false },
  neighbourhood: { importance: 0.3, radiusKm: 0.5, isTown: false },
};

/** Removes control characters, which PostgreSQL rejects (NUL) or which would break a label. */
export function sanitizeTags(tags: Tags): Tags {
  const sanitizeText = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ').trim();
  const entries = Object.entries(tags).map(([key, value]) => [
    sanitizeText(key),
    sanitizeText(value),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

function normalizeNames(names: (string | undefined)[]): string[] {
  const normalizedNames = names.flatMap((name) => name?.split(/;| \/ /) ?? []).map(normalizeName);
  return removeDuplicates(normalizedNames).filter((name) => name !== '');
}

export function getDisplayName(tags: Tags): string | undefined {
  return tags.name ?? tags.brand;
}

/** Every normalized name of an element, the primary one first. */
export function getNames(tags: Tags): string[] {
  const nameKeys = Object.keys(tags).filter((key) => NAME_KEY.test(key));
  return normalizeNames([getDisplayName(tags), ...nameKeys.map((key) => tags[key])]);
}

/** The normalized names by which an area qualifies the places in it. */
export function getAreaNames(tags: Tags): string[] {
  const stateCode = tags['ISO3166-2']?.split('-')[1];
  return normalizeNames([...AREA_NAME_KEYS.map((key) => tags[key]), stateCode]);
}

export function getAddressStreet(tags: Tags): string | undefined {
  return tags['addr:street'] ?? tags['addr:place'];
}

export function isAddress(tags: Tags): boolean {
  return 'addr:housenumber' in tags && getAddressStreet(tags) !== undefined;
}

export function isStreet(tags: Tags): boolean {
  return 'name' in tags && STREET_TYPES.test(tags.highway ?? '');
}

export function isBoundary(tags: Tags): boolean {
  return (
    'name' in tags && tags.boundary === 'administrative' && /^\d+$/.test(tags.admin_level ?? '')
  );
}

export function isSettlement(tags: Tags): boolean {
  return 'name' in tags && Object.hasOwn(SETTLEMENT_TYPES, tags.place ?? '');
}

function hasAnyTag(tags: Tags, keyValuePairs: Set<string>): boolean {
  return Object.entries(tags).some(([key, value]) => keyValuePairs.has(`${key}=${value}`));
}

export function getPublicCategories(tags: Tags): string[] {
  const isPrivate = tags.access === 'private' || tags.access === 'no';
  // Most unnamed pools are in gardens, and most unnamed roadside parking is a single bay.
  const isGardenPool = tags.leisure === 'swimming_pool' && !tags.name && tags.access !== 'yes';
  const isParkingBay = tags.parking === 'street_side' || tags.parking === 'lane';
  return isPrivate || isGardenPool || isParkingBay ? [] : getCategories(tags);
}

/** The importance that an element has by its type, or undefined if it is not a venue. */
export function getVenueImportance(tags: Tags): number | undefined {
  const categories = getPublicCategories(tags);
  if (getDisplayName(tags) === undefined) {
    return categories.length > 0 ? VENUE_IMPORTANCE.minor : undefined;
  }
  if (hasAnyTag(tags, MARKER_TAGS)) {
    return VENUE_IMPORTANCE.marker;
  }
  const notabilityBonus = tags.wikidata || tags.wikipedia ? NOTABILITY_BONUS : 0;
  if (categories.some(isDestinationCategory) || tags.tourism === 'attraction') {
    return VENUE_IMPORTANCE.destination + notabilityBonus;
  }
  if (categories.length > 0 || VENUE_KEYS.some((key) => key in tags)) {
    return VENUE_IMPORTANCE.ordinary + notabilityBonus;
  }
  const isMinorVenue =
    MINOR_VENUE_KEYS.some((key) => key in tags) || hasAnyTag(tags, MINOR_VENUE_TAGS);
  return isMinorVenue ? VENUE_IMPORTANCE.minor + notabilityBonus : undefined;
}

/** Ten million inhabitants give the maximum of 1. */
export function getSettlementImportance(tags: Tags): number {
  const population = Number.parseInt(tags.population?.replace(/[\s,.']/g, '') ?? '', 10) || 1;
  const typeImportance = SETTLEMENT_TYPES[tags.place ?? '']?.importance ?? DEFAULT_AREA_IMPORTANCE;
  return Math.min(1, Math.max(typeImportance, Math.log10(population) / 7));
}
