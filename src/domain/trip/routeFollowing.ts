import { trackPace } from './pace';
import type { Route } from './route';
import { getNextOffsetM, matchRoute } from './routeMatching';
import { getElapsedMs, type ReceivedFix, type Trip } from './trip';

/** Added to a fix's own accuracy: lanes, slip roads and errors in the map. */
const ROUTE_CORRIDOR_M = 40;
/** A parallel street, a service area or a car park is within this distance of the route. */
const NEAR_ROUTE_RADIUS_M = 800;
/** Over the straight distance back to the route, so it allows for turning and for side streets. */
const REJOIN_SPEED_MPS = 15 / 3.6;
const MAX_OFF_ROUTE_MS = 120_000;

export function adoptRoute(trip: Trip, route: Route | null): Trip {
  return {
    ...trip,
    route,
    routeOffsetM: 0,
    routeEtaSec: null,
    nearRouteEtaSec: null,
    offRouteSinceMs: null,
    paceCheckpoint: null,
  };
}

/** Runs on every fix, also online, so that the position on the route is known when it is needed. */
export function followRoute(trip: Trip, fix: ReceivedFix): Trip {
  if (!trip.route) return trip;
  const match = matchRoute(trip.route, fix, trip.routeOffsetM);
  if (match && match.distanceFromRouteM <= ROUTE_CORRIDOR_M + (fix.accuracyM ?? 0)) {
    return trackPace({
      ...trip,
      routeOffsetM: getNextOffsetM(trip.routeOffsetM, match),
      routeEtaSec: Math.max(0, Math.round(match.remainingSec)),
      nearRouteEtaSec: null,
      offRouteSinceMs: null,
    });
  }
  if (match && match.distanceFromRouteM <= NEAR_ROUTE_RADIUS_M) {
    return {
      ...trip,
      routeEtaSec: null,
      nearRouteEtaSec: match.remainingSec + match.distanceFromRouteM / REJOIN_SPEED_MPS,
      offRouteSinceMs: null,
    };
  }
  return {
    ...trip,
    routeEtaSec: null,
    nearRouteEtaSec: null,
    offRouteSinceMs: trip.offRouteSinceMs ?? fix.receivedAtMs,
  };
}

export function needsRouteShape(trip: Trip): boolean {
  return trip.route === null || trip.nearRouteEtaSec !== null || trip.offRouteSinceMs !== null;
}

/** True without a route, or once the car has been off it for too long to expect a return. */
export function isRouteLost(trip: Trip): boolean {
  if (!trip.route) return true;
  return (
    trip.offRouteSinceMs !== null && getElapsedMs(trip, trip.offRouteSinceMs) >= MAX_OFF_ROUTE_MS
  );
}
