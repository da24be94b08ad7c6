import { getDistance } from 'geolib';
import { applyRoutedEstimate } from './estimates';
import type { Refusal } from './events';
import { getFreshFix } from './fixes';
import type { Route } from './route';
import { adoptRoute, needsRouteShape } from './routeFollowing';
import { getElapsedMs, type ReceivedFix, type Trip } from './trip';

const REFRESH_INTERVAL_MS = 60_000;
const REFRESH_DISTANCE_M = 500;
/** Limits the request rate on an intermittent connection. */
const MIN_RETRY_INTERVAL_MS = 15_000;
const DEFAULT_BACK_OFF_SEC = 300;
/** Keeps an excessive `Retry-After` within the dates that can be stored. */
const MAX_BACK_OFF_SEC = 86_400;

export function requestRouteIfDue(trip: Trip): Trip {
  const fix = getFreshFix(trip);
  if (!fix || !trip.destination || trip.pendingRequest || trip.isPlanning) return trip;
  if (!trip.isOnline || isBackingOff(trip, trip.updatedAtMs)) return trip;
  if (!isRequestDue(trip, fix)) return trip;

  const request = {
    sentAtMs: trip.updatedAtMs,
    origin: fix,
    destination: trip.destination,
    includeShape: needsRouteShape(trip),
  };
  return { ...trip, lastRequest: request, pendingRequest: request, isRefreshDue: false };
}

export function receiveRoute(trip: Trip, etaSec: number, route: Route | null): Trip {
  const estimatedTrip = applyRoutedEstimate({ ...trip, pendingRequest: null }, etaSec);
  return route ? adoptRoute(estimatedTrip, route) : estimatedTrip;
}

export function failRequest(trip: Trip, refusal: Refusal | null): Trip {
  const failedTrip = { ...trip, pendingRequest: null, isOfflineIconVisible: true };
  if (!refusal) return failedTrip;
  const backOffSec = Math.min(refusal.retryAfterSec ?? DEFAULT_BACK_OFF_SEC, MAX_BACK_OFF_SEC);
  return {
    ...failedTrip,
    backOffUntilMs: trip.updatedAtMs + backOffSec * 1000,
    hasReportedRefusal: true,
    isRefreshDue: true,
  };
}

/** Drops the request in flight, if any, and replaces it as soon as one may be sent. */
export function dropRequest(trip: Trip): Trip {
  return trip.pendingRequest ? { ...trip, pendingRequest: null, isRefreshDue: true } : trip;
}

export function changeConnectivity(trip: Trip, isOnline: boolean): Trip {
  if (isOnline || !trip.destination) return { ...trip, isOnline };
  return { ...failRequest(trip, null), isOnline, isRefreshDue: true };
}

export function changePlanning(trip: Trip, isPlanning: boolean): Trip {
  return { ...(isPlanning ? dropRequest(trip) : trip), isPlanning };
}

export function isBackingOff(trip: Trip, nowMs: number): boolean {
  return trip.backOffUntilMs !== null && nowMs < trip.backOffUntilMs;
}

function isRequestDue(trip: Trip, fix: ReceivedFix): boolean {
  if (!trip.lastRequest) return true;
  const elapsedMs = getElapsedMs(trip, trip.lastRequest.sentAtMs);
  if (trip.isRefreshDue) return elapsedMs >= MIN_RETRY_INTERVAL_MS;
  return (
    elapsedMs >= REFRESH_INTERVAL_MS ||
    getDistance(trip.lastRequest.origin, fix) > REFRESH_DISTANCE_M
  );
}
