import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistance } from 'geolib';
import { hasFreshAccurateFix, isAccurateFix } from './fixes';
import { getElapsedMs, type ReceivedFix, type Trip } from './trip';

const ARRIVAL_RADIUS_M = 150;
const ARRIVAL_FIX_COUNT = 2;
/** Above this speed the car is passing the destination. */
const MAX_ARRIVAL_SPEED_MPS = 40 / 3.6;
const PROMPT_RADIUS_M = 1000;
const PROMPT_STOP_DURATION_MS = 120_000;
/** The maximum GPS drift of a parked car. */
const STOP_RADIUS_M = 50;

export function countArrivalFix(trip: Trip, fix: ReceivedFix): Trip {
  if (!isAccurateFix(fix)) return trip;
  const isInside =
    (fix.speedMps ?? 0) <= MAX_ARRIVAL_SPEED_MPS && isNearGoal(trip, fix, ARRIVAL_RADIUS_M);
  return { ...trip, arrivalFixCount: isInside ? trip.arrivalFixCount + 1 : 0 };
}

/** A location trip never arrives by the clock. */
export function hasReachedGoal(trip: Trip): boolean {
  return trip.mode === 'timer'
    ? trip.currentEtaMs === 0
    : trip.arrivalFixCount >= ARRIVAL_FIX_COUNT;
}

export function trackStop(trip: Trip, fix: ReceivedFix): Trip {
  const isStopped = trip.stopFix !== null && getDistance(trip.stopFix, fix) <= STOP_RADIUS_M;
  return isStopped ? trip : { ...trip, stopFix: fix };
}

/** Offers "Are we there?" where the family may have arrived without the app being able to tell. */
export function updateArrivalPrompt(trip: Trip): Trip {
  const isParkedNearby =
    trip.stopFix !== null &&
    getElapsedMs(trip, trip.stopFix.receivedAtMs) >= PROMPT_STOP_DURATION_MS &&
    isNearGoal(trip, trip.stopFix, PROMPT_RADIUS_M);
  const isOverdueWithoutFix = trip.currentEtaMs === 0 && !hasFreshAccurateFix(trip);
  return { ...trip, isArrivalPromptVisible: isParkedNearby || isOverdueWithoutFix };
}

/** The route's end counts too, since a beach or a summit can lie far from any road. */
function isNearGoal(trip: Trip, position: Coordinates, radiusM: number): boolean {
  return [trip.destination, trip.route?.segments.at(-1)?.end].some(
    (goal) => goal && getDistance(position, goal) <= radiusM,
  );
}
