import { advanceTime, getPieceEtaSec } from './countdown';
import { dropRequest } from './routeRequests';
import type { Trip } from './trip';

const MAX_UNHELD_ABSENCE_MS = 60_000;
const HOLD_DURATION_MS = 15_000;

export function pauseTrip(trip: Trip): Trip {
  if (trip.state !== 'active') return trip;
  return { ...stopTracking(trip), state: 'paused', isArrivalPromptVisible: false };
}

export function resumeTrip(trip: Trip): Trip {
  if (trip.state !== 'paused') return trip;
  return holdProgress({ ...trip, state: 'active' });
}

export function enterBackground(trip: Trip): Trip {
  return { ...stopTracking(trip), isForeground: false };
}

/** Also the first event after a restart. Counts down the time since the last one. */
export function enterForeground(trip: Trip, nowMs: number): Trip {
  const returnedTrip = { ...advanceTime(trip, nowMs), isForeground: true };
  // An interrupted hold restarts, because it has received no estimate yet.
  if (nowMs - trip.updatedAtMs <= MAX_UNHELD_ABSENCE_MS && trip.heldUntilMs === null) {
    return returnedTrip;
  }
  // The car counts as off the route since it was last seen, until a fix shows otherwise.
  const offRouteSinceMs = trip.offRouteSinceMs ?? trip.updatedAtMs;
  const beforeAbsence =
    trip.beforeAbsence ??
    (trip.fix && { position: trip.fix, pieceEtaMs: getPieceEtaSec(trip) * 1000 });
  return holdProgress({ ...returnedTrip, beforeAbsence, offRouteSinceMs });
}

export function expireHold(trip: Trip): Trip {
  const hasExpired = trip.heldUntilMs !== null && trip.updatedAtMs >= trip.heldUntilMs;
  return hasExpired ? { ...trip, heldUntilMs: null } : trip;
}

/** Waits for a fresh estimate, since time spent parked must not count as driving time. */
function holdProgress(trip: Trip): Trip {
  if (trip.mode === 'timer') return trip;
  return {
    ...trip,
    heldUntilMs: trip.updatedAtMs + HOLD_DURATION_MS,
    lastRequest: null,
    paceCheckpoint: null,
    trafficSample: null,
    isTrafficSlow: false,
  };
}

function stopTracking(trip: Trip): Trip {
  return { ...dropRequest(trip), arrivalFixCount: 0, unconfirmedFix: null };
}
