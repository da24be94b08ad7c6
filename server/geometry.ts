import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistance } from 'geolib';

export const KM_PER_DEGREE = 111.2;

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to) / 1000;
}

/** The ratio of a degree of longitude to a degree of latitude at `lat`. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}
