import type { StoredTrip, Trip } from './trip';

/** Moves the trip to `nowMs`. Time spent paused is not counted down. */
export function advanceTime(trip: Trip, nowMs: number): Trip {
  const elapsedMs = trip.state === 'active' ? nowMs - trip.updatedAtMs : 0;
  return {
    ...trip,
    updatedAtMs: nowMs,
    currentEtaMs: Math.max(0, trip.currentEtaMs - elapsedMs),
    priorCountdownMs:
      trip.priorCountdownMs === null ? null : Math.max(0, trip.priorCountdownMs - elapsedMs),
  };
}

export function getCurrentEtaSec(trip: StoredTrip): number {
  return Math.ceil(trip.currentEtaMs / 1000);
}

/** The remaining time that pieces follow. A straight line can be far too short to trust alone. */
export function getPieceEtaSec(trip: StoredTrip): number {
  return Math.ceil(Math.max(trip.currentEtaMs, trip.priorCountdownMs ?? 0) / 1000);
}
