import type { LabelledPoint, Place } from '../domain/place';
import type { Tint } from '../theme';
import type { IconName } from './Icon';

const PIN_TINTS: Tint[] = ['red', 'yellow', 'blue', 'green', 'violet'];

/** The tint comes from the coordinates, so that a place keeps it on every screen. */
export function getPlaceBadge(place: LabelledPoint & Partial<Pick<Place, 'kind'>>): {
  icon: IconName;
  tint: Tint;
} {
  if (place.kind === 'home') return { icon: 'house', tint: 'green' };
  if (place.kind === 'favorite') return { icon: 'star', tint: 'yellow' };
  const tintIndex = Math.round(Math.abs(place.lat * 7919 + place.lon * 104729)) % PIN_TINTS.length;
  return { icon: 'map-pin', tint: PIN_TINTS[tintIndex] ?? 'red' };
}
