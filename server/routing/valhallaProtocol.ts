import {
  routeResponseSchema,
  type RouteRequest,
  type RouteResponse,
} from '@child-travel-time/contract/route';
import { ApiError } from '../apiError';

/** How far the origin and the destination may lie from a road, in metres. */
export type SnapDistances = [origin: number, destination: number];

// Valhalla's default of 35 km would route to a road far from the requested point.
export const MAX_SNAP_DISTANCES: SnapDistances = [1000, 3000];

// Every road within this distance is a candidate, so a GPS fix can match the right carriageway.
const ORIGIN_RADIUS_M = 30;

const NO_ROAD_NEARBY_CODE = 171;
// Distance limit exceeded, unconnected regions, location unreachable, no path.
const NO_ROUTE_CODES = [154, 170, 441, 442];

export function createValhallaRequest(
  { locations: [origin, destination], costing, includeShape }: RouteRequest,
  [originCutoff, destinationCutoff]: SnapDistances,
): object {
  return {
    locations: [
      { ...origin, search_cutoff: originCutoff, radius: ORIGIN_RADIUS_M },
      { ...destination, search_cutoff: destinationCutoff },
    ],
    costing,
    units: 'kilometers',
    directions_type: includeShape ? 'maneuvers' : 'none',
  };
}

const summaryResponseSchema = routeResponseSchema.extend({
  trip: routeResponseSchema.shape.trip.omit({ legs: true }),
});

/** Keeps only the contract's fields. */
export function parseValhallaResponse(response: unknown, request: RouteRequest): RouteResponse {
  return (request.includeShape ? routeResponseSchema : summaryResponseSchema).parse(response);
}

/** The client error for a Valhalla error code, or undefined when the fault is the engine's. */
export function convertValhallaError(code: unknown): ApiError | undefined {
  if (code === NO_ROAD_NEARBY_CODE) {
    return new ApiError(
      'no_road_nearby',
      'locations: a point is outside the map or has no road nearby.',
    );
  }
  if (NO_ROUTE_CODES.some((noRouteCode) => noRouteCode === code)) {
    return new ApiError('no_route', 'locations: no drivable route connects the points.');
  }
  return undefined;
}
