import { getElapsedMs, type Trip } from './trip';

/** Longer than the wait at a red light. */
const SAMPLE_INTERVAL_MS = 180_000;
/** Traffic is slow when the estimate falls by less than this fraction of the elapsed time. */
const MIN_PROGRESS_RATIO = 0.5;

/** Call after an estimate from the car's position on a road. */
export function trackTraffic(trip: Trip): Trip {
  const newSample = { takenAtMs: trip.updatedAtMs, etaMs: trip.currentEtaMs };
  if (!trip.trafficSample) return { ...trip, trafficSample: newSample };

  const elapsedMs = getElapsedMs(trip, trip.trafficSample.takenAtMs);
  if (elapsedMs < SAMPLE_INTERVAL_MS) return trip;
  const progressRatio = (trip.trafficSample.etaMs - trip.currentEtaMs) / elapsedMs;
  return { ...trip, trafficSample: newSample, isTrafficSlow: progressRatio < MIN_PROGRESS_RATIO };
}

/** Without estimates, nothing is known about the traffic. */
export function expireTraffic(trip: Trip): Trip {
  const isStale = getElapsedMs(trip, trip.trafficSample?.takenAtMs) > 2 * SAMPLE_INTERVAL_MS;
  return isStale && trip.isTrafficSlow ? { ...trip, isTrafficSlow: false } : trip;
}
