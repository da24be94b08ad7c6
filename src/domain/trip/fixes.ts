import { getDistance } from 'geolib';
import type { LocationFix } from '../locationFix';
import { getElapsedMs, type ReceivedFix, type Trip } from './trip';

const MAX_FIX_AGE_MS = 30_000;
const MAX_ACCURACY_M = 150;
const MAX_PLAUSIBLE_SPEED_MPS = 250 / 3.6;
/** After this long without an accurate fix, an approximate one is the best that there is. */
const LOCATION_LOST_MS = 120_000;

/** A negative accuracy is how iOS marks invalid coordinates. */
export function isValidFix(fix: LocationFix): boolean {
  return (fix.accuracyM ?? 0) >= 0;
}

export function isAccurateFix(fix: LocationFix): boolean {
  return (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** The fix that an estimate may be made from now, or null. */
export function getFreshFix(trip: Trip): ReceivedFix | null {
  return getElapsedMs(trip, trip.fix?.receivedAtMs) <= MAX_FIX_AGE_MS ? trip.fix : null;
}

export function hasFreshAccurateFix(trip: Trip): boolean {
  return getElapsedMs(trip, trip.lastAccurateFixAtMs) <= MAX_FIX_AGE_MS;
}

/** False for an invalid fix, a duplicate, and an approximate fix among accurate ones. */
export function isUsableFix(trip: Trip, fix: LocationFix): boolean {
  if (!isValidFix(fix) || fix.timestampMs === trip.lastFixTimestampMs) return false;
  return isAccurateFix(fix) || getElapsedMs(trip, trip.lastAccurateFixAtMs) > LOCATION_LOST_MS;
}

/** Makes `fix` the trip's position, unless it is a jump that the next fix has yet to confirm. */
export function recordFix(trip: Trip, fix: ReceivedFix): Trip {
  const isTrusted =
    trip.fix === null ||
    isReachable(trip.fix, fix) ||
    (trip.unconfirmedFix !== null && isReachable(trip.unconfirmedFix, fix));
  return {
    ...trip,
    fix: isTrusted ? fix : trip.fix,
    unconfirmedFix: isTrusted ? null : fix,
    lastFixTimestampMs: fix.timestampMs,
    lastAccurateFixAtMs: isAccurateFix(fix) ? fix.receivedAtMs : trip.lastAccurateFixAtMs,
  };
}

function isReachable(from: ReceivedFix, to: ReceivedFix): boolean {
  // Fixes taken a second apart can be delivered together.
  const elapsedSec = Math.max(1, (to.receivedAtMs - from.receivedAtMs) / 1000);
  return getDistance(from, to) / elapsedSec <= MAX_PLAUSIBLE_SPEED_MPS;
}
