import { getElapsedMs, type Trip } from './trip';

// A router knows neither this driver nor today's red lights. The time that the car has taken over
// the road behind it, against the route's time for that road, corrects the time for the road ahead.

/** The route time that one sample covers, at least. */
const MIN_SAMPLE_SEC = 30;
/** A sample that is faster than this is a jump in position. */
const MIN_SAMPLE_RATIO = 0.4;
/** A sample counts no more delay than this, since a picnic says nothing of the road ahead. */
const MAX_SAMPLE_DELAY_SEC = 60;
/** Driving at exactly the route's time is assumed for this long, so a few samples change little. */
const PRIOR_SEC = 300;
/** The pace applies this many times as far ahead as it was sampled: a town is not a motorway. */
const MAX_EXTRAPOLATION_FACTOR = 6;

/** Call after each fix has been matched to the route. */
export function trackPace(trip: Trip): Trip {
  if (trip.routeEtaSec === null) return trip;
  const paceCheckpoint = { passedAtMs: trip.updatedAtMs, routeEtaSec: trip.routeEtaSec };
  if (!trip.paceCheckpoint) return { ...trip, paceCheckpoint };

  const routeSec = trip.paceCheckpoint.routeEtaSec - trip.routeEtaSec;
  if (routeSec < MIN_SAMPLE_SEC) return trip;
  const actualSec = getElapsedMs(trip, trip.paceCheckpoint.passedAtMs) / 1000;
  if (actualSec < routeSec * MIN_SAMPLE_RATIO) return { ...trip, paceCheckpoint };
  return {
    ...trip,
    paceCheckpoint,
    paceTotals: {
      routeSec: trip.paceTotals.routeSec + routeSec,
      actualSec: trip.paceTotals.actualSec + Math.min(actualSec, routeSec + MAX_SAMPLE_DELAY_SEC),
    },
  };
}

/** How long this car is likely to take over a road that the route times at `routeSec`. */
export function scaleByPace({ paceTotals }: Trip, routeSec: number): number {
  const ratio = (paceTotals.actualSec + PRIOR_SEC) / (paceTotals.routeSec + PRIOR_SEC);
  const scaledSec = Math.min(routeSec, paceTotals.routeSec * MAX_EXTRAPOLATION_FACTOR);
  return Math.round(routeSec + scaledSec * (ratio - 1));
}
