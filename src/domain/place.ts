import { coordinatesSchema } from '@child-travel-time/contract/coordinates';
import { z } from 'zod';

export const MAX_PLACE_COUNT = 50;
/** Below `MAX_PLACE_COUNT`, so that a new destination always finds a place to evict. */
export const MAX_FAVORITE_COUNT = 20;
export const MAX_SEARCH_ENTRY_COUNT = 30;

export const placeSchema = coordinatesSchema.extend({
  id: z.string(),
  label: z.string().min(1),
  kind: z.enum(['recent', 'favorite', 'home']),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime(),
});

export const searchEntrySchema = z.object({
  id: z.string(),
  query: z.string().min(1),
  createdAt: z.iso.datetime(),
});

export type Place = z.infer<typeof placeSchema>;
export type LabelledPoint = Pick<Place, 'label' | 'lat' | 'lon'>;
export type SearchEntry = z.infer<typeof searchEntrySchema>;

/** Splits "Seaside Zoo, Exampletown" at its first comma. `area` is empty without one. */
export function splitLabel(label: string): { name: string; area: string } {
  const [name = label, ...areaParts] = label.split(', ');
  return { name, area: areaParts.join(', ') };
}

const KIND_ORDER: Place['kind'][] = ['home', 'favorite', 'recent'];

/** The home, then the favourites, then the rest, each in the order of `places`. */
export function sortPinnedFirst(places: Place[]): Place[] {
  return KIND_ORDER.flatMap((kind) => places.filter((place) => place.kind === kind));
}
