import { getDistance } from 'geolib';
import type { LocationFix } from '../locationFix';
import { getElapsedMs, type ReceivedFix, type Trip } from './trip';

const MAX_FIX_AGE_MS = 30_000;
const MAX_ACCURACY_M = 150;
const MAX_PLAUSIBLE_SPEED_MPS = 250 / 3.6;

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

/** False for an invalid fix, a duplicate, and an approximate fix on a trip that has had accurate ones. */
export function isUsableFix(trip: Trip, fix: LocationFix): boolean {
  if (!isValidFix(fix) || fix.timestampMs === trip.lastFixTimestampMs) return false;
  return isAccurateFix(fix) || !trip.hasHadAccurateFix;
}

/** Makes `fix` the trip's position, unless it is a jump that the next fix has yet to confirm. */
export function recordFix(trip: Trip, fix: ReceivedFix): Trip {
  // After a restart there is no earlier fix, so the first one needs a second one too.
  const isTrusted = [trip.fix, trip.unconfirmedFix].some(
    (earlier) => earlier !== null && isReachable(earlier, fix),
  );
  return {
    ...trip,
    fix: isTrusted ? fix : trip.fix,
    unconfirmedFix: isTrusted ? null : fix,
    lastFixTimestampMs: fix.timestampMs,
    hasHadAccurateFix: trip.hasHadAccurateFix || isAccurateFix(fix),
    lastAccurateFixAtMs: isAccurateFix(fix) ? fix.receivedAtMs : trip.lastAccurateFixAtMs,
  };
}

function isReachable(from: ReceivedFix, to: ReceivedFix): boolean {
  // Fixes taken a second apart can be delivered together.
  const elapsedSec = Math.max(1, (to.receivedAtMs - from.receivedAtMs) / 1000);
  return getDistance(from, to) / elapsedSec <= MAX_PLAUSIBLE_SPEED_MPS;
}
