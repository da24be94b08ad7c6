import type { RewardCardId } from '../domain/rewardCards';
import type { StoredTrip } from '../domain/trip/trip';
import { listOwnedCardIds, saveEarnedCard } from '../storage/earnedCards';
import { runTransaction, type StorageContext } from '../storage/sql';
import { endOpenTrip, replaceTripRoute, saveTrip } from '../storage/trips';
import type { TripClock } from './tripClock';

/** Bounds the error in how long a killed app appears to have been closed. */
const CHECKPOINT_INTERVAL_MS = 15_000;
/** A larger change of the wall clock would be counted as driving time after a restart. */
const MAX_WALL_CLOCK_DRIFT_MS = 2000;

/** Writes trips without ever throwing. A trip that failed to save is retried with the next write. */
export interface TripWriter {
  /** Marks `trip` for the next `flushTrips`. */
  queueTrip: (trip: StoredTrip) => void;
  queueCheckpointIfDue: (trip: StoredTrip) => void;
  /** Writes the queued trips in one transaction. */
  flushTrips: () => void;
  listOwnedCardIds: () => RewardCardId[];
  dispose: () => void;
}

export function createTripWriter(
  context: StorageContext,
  tripClock: TripClock,
  storedTrip: StoredTrip | null,
  onFirstFailure: () => void,
): TripWriter {
  const queuedTrips = new Map<string, StoredTrip>();
  let lastSavedTrip = storedTrip;
  let lastAttempt = { atMs: tripClock.getTimeMs(), wallOffsetMs: tripClock.getWallOffsetMs() };
  let cancelRetry: (() => void) | null = null;

  function writeTrip(previous: StoredTrip | null, trip: StoredTrip): StoredTrip {
    const isNewTrip = trip.id !== previous?.id;
    if (isNewTrip) endOpenTrip(context);
    saveTrip(context, trip, lastAttempt.wallOffsetMs);
    if (isNewTrip || trip.route !== previous.route) replaceTripRoute(context, trip.id, trip.route);
    if (trip.state === 'arrived') saveEarnedCard(context, trip.id);
    return trip;
  }

  function flushTrips(): void {
    if (queuedTrips.size === 0) return;
    const isRetry = cancelRetry !== null;
    cancelRetry?.();
    cancelRetry = null;
    lastAttempt = { atMs: tripClock.getTimeMs(), wallOffsetMs: tripClock.getWallOffsetMs() };
    try {
      lastSavedTrip = runTransaction(context, () =>
        [...queuedTrips.values()].reduce(writeTrip, lastSavedTrip),
      );
      queuedTrips.clear();
    } catch (error) {
      // A finished or paused trip makes no further writes, so the retry needs its own timeout.
      cancelRetry = context.clock.scheduleTimeout(flushTrips, CHECKPOINT_INTERVAL_MS);
      if (isRetry) return;
      context.logger.logWarning('Failed to save the trip', error);
      onFirstFailure();
    }
  }

  function queueTrip(trip: StoredTrip): void {
    queuedTrips.set(trip.id, trip);
  }

  return {
    queueTrip,
    flushTrips,
    queueCheckpointIfDue(trip) {
      const driftMs = Math.abs(tripClock.getWallOffsetMs() - lastAttempt.wallOffsetMs);
      const elapsedMs = tripClock.getTimeMs() - lastAttempt.atMs;
      if (elapsedMs >= CHECKPOINT_INTERVAL_MS || driftMs > MAX_WALL_CLOCK_DRIFT_MS) queueTrip(trip);
    },
    listOwnedCardIds() {
      try {
        return listOwnedCardIds(context);
      } catch (error) {
        context.logger.logWarning('Failed to read the earned cards', error);
        return [];
      }
    },
    dispose: () => cancelRetry?.(),
  };
}
