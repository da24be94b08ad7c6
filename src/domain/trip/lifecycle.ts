import { getCurrentEtaSec } from './countdown';
import type { Itinerary, TripGoal } from './events';
import { MAX_TIMER_MIN, MIN_TIMER_MIN, PIECE_COUNT } from './limits';
import { rebaseProgress } from './progress';
import { adoptRoute } from './routeFollowing';
import { changeConnectivity, failRequest } from './routeRequests';
import { INITIAL_TRACKING, type StoredTrip, type Trip } from './trip';

export interface TripStart {
  id: string;
  goal: TripGoal;
  atMs: number;
  isOnline: boolean;
  isForeground: boolean;
}

export function createTrip({ id, goal, atMs, isOnline, isForeground }: TripStart): Trip {
  const trip: Trip = {
    ...INITIAL_TRACKING,
    id,
    mode: goal.mode,
    state: 'active',
    placeId: null,
    destination: null,
    startedAtMs: atMs,
    arrivedAtMs: null,
    updatedAtMs: atMs,
    initialEtaSec: 1,
    currentEtaMs: 0,
    priorCountdownMs: null,
    lastEtaAtMs: atMs,
    isRough: false,
    backOffUntilMs: null,
    hasReportedRefusal: false,
    route: null,
    routeOffsetM: 0,
    stepsRevealed: 0,
    nextPieceFraction: 0,
    remainingFraction: 1,
    displayedMinutes: 1,
    heldUntilMs: null,
    isOfflineIconVisible: false,
    isNightMode: false,
    progressVoiceAtMs: null,
    hasQueuedAlmostThere: false,
    rewardCardId: null,
    isCardFlipped: false,
    isOnline,
    isForeground,
    isPlanning: false,
  };
  if (goal.mode === 'location') return changeDestination(trip, goal.itinerary);

  if (!(goal.durationMin >= MIN_TIMER_MIN && goal.durationMin <= MAX_TIMER_MIN)) {
    throw new RangeError(
      `durationMin must be from ${MIN_TIMER_MIN} to ${MAX_TIMER_MIN}, got ${goal.durationMin}`,
    );
  }
  return rebaseProgress({ ...trip, placeId: goal.placeId }, Math.round(goal.durationMin * 60));
}

/** A restored trip is in the background, until a `foregrounded` event makes it catch up. */
export function restoreTrip(storedTrip: StoredTrip, isOnline: boolean): Trip {
  const trip = {
    ...storedTrip,
    ...INITIAL_TRACKING,
    isOnline,
    isForeground: false,
    isPlanning: false,
  };
  return changeConnectivity(trip, isOnline);
}

export function changeDestination(trip: Trip, itinerary: Itinerary): Trip {
  const redirectedTrip: Trip = {
    ...adoptRoute(rebaseProgress(trip, itinerary.etaSec), itinerary.route),
    ...INITIAL_TRACKING,
    mode: 'location',
    placeId: itinerary.placeId,
    destination: itinerary.destination,
    lastEtaAtMs: trip.updatedAtMs,
    isRough: itinerary.isRough,
    backOffUntilMs: itinerary.isRough ? trip.backOffUntilMs : null,
    isOfflineIconVisible: false,
    lastRequest: itinerary.request,
  };
  return changeConnectivity(
    itinerary.isRough ? failRequest(redirectedTrip, itinerary.refusal) : redirectedTrip,
    trip.isOnline,
  );
}

export function extendTimer(trip: Trip, extraMin: number): Trip {
  if (trip.mode !== 'timer') return trip;
  const etaSec = getCurrentEtaSec(trip) + extraMin * 60;
  return rebaseProgress(trip, Math.min(etaSec, MAX_TIMER_MIN * 60));
}

export function arriveTrip(trip: Trip): Trip {
  return {
    ...closeTrip(trip),
    state: 'arrived',
    arrivedAtMs: trip.updatedAtMs,
    currentEtaMs: 0,
    stepsRevealed: PIECE_COUNT,
    nextPieceFraction: 0,
    remainingFraction: 0,
    displayedMinutes: 0,
  };
}

export function endTrip(trip: Trip): Trip {
  return { ...closeTrip(trip), state: 'ended' };
}

/** A finished trip keeps no coordinates. */
function closeTrip(trip: Trip): Trip {
  return {
    ...adoptRoute(trip, null),
    ...INITIAL_TRACKING,
    destination: null,
    priorCountdownMs: null,
    heldUntilMs: null,
    isOfflineIconVisible: false,
  };
}
