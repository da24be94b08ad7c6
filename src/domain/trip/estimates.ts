import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistance } from 'geolib';
import { getFreshFix } from './fixes';
import { scaleByPace } from './pace';
import { rebaseProgress } from './progress';
import { isRouteLost } from './routeFollowing';
import { trackTraffic } from './traffic';
import { getElapsedMs, type Trip } from './trip';

const MAX_ESTIMATE_AGE_MS = 600_000;
const PARKED_RADIUS_M = 500;
const STRAIGHT_LINE_SPEED_MPS = 50 / 3.6;

export function estimateStraightLine(
  from: Coordinates,
  to: Coordinates,
): { etaSec: number; distanceM: number } {
  const distanceM = getDistance(from, to);
  return { etaSec: Math.round(distanceM / STRAIGHT_LINE_SPEED_MPS), distanceM };
}

export function applyRoutedEstimate(trip: Trip, etaSec: number): Trip {
  return {
    ...applyRoadEstimate(trip.isRough ? rebaseProgress(trip, etaSec) : trip, etaSec),
    lastEtaAtMs: trip.updatedAtMs,
    isRough: false,
    backOffUntilMs: null,
    isOfflineIconVisible: false,
  };
}

/** While the backend gives no estimates, makes one from each fix: on the route, if possible. */
export function applyFallbackEstimate(trip: Trip): Trip {
  const fix = getFreshFix(trip);
  if (!fix || fix === trip.fallbackFix || !trip.destination || !needsFallback(trip)) return trip;

  if (trip.routeEtaSec !== null) {
    return { ...applyRoadEstimate(trip, scaleByPace(trip, trip.routeEtaSec)), fallbackFix: fix };
  }
  if (trip.nearRouteEtaSec !== null) {
    // The nearest point may lie across a river, so it never takes the time below the countdown.
    const countdownSec = getPriorCountdownMs(trip, fix) / 1000;
    const etaSec = Math.max(scaleByPace(trip, trip.nearRouteEtaSec), countdownSec);
    return { ...applyRoadEstimate(trip, etaSec), fallbackFix: fix };
  }
  if (!isRouteLost(trip)) return trip;
  return {
    ...trip,
    currentEtaMs: estimateStraightLine(fix, trip.destination).etaSec * 1000,
    priorCountdownMs: getPriorCountdownMs(trip, fix),
    beforeAbsence: null,
    fallbackFix: fix,
  };
}

/** An absence during which the car stayed where it was, such as lunch, is not counted down. */
function getPriorCountdownMs(trip: Trip, position: Coordinates): number {
  const { beforeAbsence } = trip;
  if (beforeAbsence && getDistance(beforeAbsence.position, position) <= PARKED_RADIUS_M) {
    return beforeAbsence.pieceEtaMs;
  }
  return trip.priorCountdownMs ?? trip.currentEtaMs;
}

function needsFallback(trip: Trip): boolean {
  // Without the icon the backend is reachable, and an old estimate is about to be replaced.
  if (!trip.isOfflineIconVisible) return false;
  return (
    trip.isRough ||
    trip.backOffUntilMs !== null ||
    getElapsedMs(trip, trip.lastEtaAtMs) > MAX_ESTIMATE_AGE_MS
  );
}

function applyRoadEstimate(trip: Trip, etaSec: number): Trip {
  return trackTraffic({
    ...trip,
    currentEtaMs: etaSec * 1000,
    priorCountdownMs: null,
    beforeAbsence: null,
    heldUntilMs: null,
  });
}
