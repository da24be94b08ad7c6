import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteResponse } from '@child-travel-time/contract/route';
import polyline from '@mapbox/polyline';
import { getDistance } from 'geolib';

const POLYLINE_PRECISION = 6;
const LENGTH_PRECISION_M = 0.01;

export type RouteLeg = NonNullable<RouteResponse['trip']['legs']>[number];

export interface RouteSegment {
  start: Coordinates;
  end: Coordinates;
  lengthM: number;
  durationSec: number;
  /** The distance along the route to `start`. */
  offsetM: number;
  /** The driving time along the route to `start`. */
  offsetSec: number;
}

export interface Route {
  /** The compact form, which is the one that is stored. */
  leg: RouteLeg;
  segments: RouteSegment[];
  durationSec: number;
}

/** Spreads each maneuver's time evenly over its length. Null if `leg` does not describe a path. */
export function buildRoute(leg: RouteLeg): Route | null {
  const points = polyline.decode(leg.shape, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
  const segments: RouteSegment[] = [];
  let offsetM = 0;
  let offsetSec = 0;

  for (const maneuver of leg.maneuvers) {
    if (maneuver.end_shape_index >= points.length) return null;
    const lines = listLines(points.slice(maneuver.begin_shape_index, maneuver.end_shape_index + 1));
    const maneuverLengthM = lines.reduce((sum, line) => sum + line.lengthM, 0);
    for (const line of lines) {
      const durationSec = (maneuver.time * line.lengthM) / maneuverLengthM;
      segments.push({ ...line, durationSec, offsetM, offsetSec });
      offsetM += line.lengthM;
      offsetSec += durationSec;
    }
  }
  return segments.length > 0 ? { leg, segments, durationSec: offsetSec } : null;
}

function listLines(points: Coordinates[]): Pick<RouteSegment, 'start' | 'end' | 'lengthM'>[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [];
    const lengthM = getDistance(start, end, LENGTH_PRECISION_M);
    return lengthM > 0 ? [{ start, end, lengthM }] : [];
  });
}
