import { getCurrentEtaSec } from './countdown';
import type { Itinerary, TimerSetting, TripGoal } from './events';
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
  /** The open trip that this one replaces. Its night mode and its back-off carry over. */
  replacedTrip: Trip | null;
}

export function createTrip(start: TripStart): Trip {
  const { id, goal, atMs, isOnline, isForeground, replacedTrip } = start;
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
    backOffUntilMs: replacedTrip?.backOffUntilMs ?? null,
    hasReportedRefusal: false,
    hasHadAccurateFix: false,
    route: null,
    routeOffsetM: 0,
    stepsRevealed: 0,
    nextPieceFraction: 0,
    remainingFraction: 1,
    displayedMinutes: 1,
    heldUntilMs: null,
    isOfflineIconVisible: false,
    isNightMode: replacedTrip?.isNightMode ?? false,
    progressVoiceAtMs: null,
    hasQueuedAlmostThere: false,
    rewardCardId: null,
    isCardFlipped: false,
    isOnline,
    isForeground,
    isPlanning: false,
  };
  return goal.mode === 'location'
    ? changeDestination(trip, goal.itinerary)
    : changeToTimer(trip, goal);
}

/** A restored trip is in the background, until a `foregrounded` event advances its time. */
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
    fix: itinerary.fix,
    lastRequest: itinerary.request,
  };
  return changeConnectivity(
    itinerary.isRough ? failRequest(redirectedTrip, itinerary.refusal) : redirectedTrip,
    trip.isOnline,
  );
}

export function changeToTimer(trip: Trip, { durationMin, placeId }: TimerSetting): Trip {
  if (!(durationMin >= MIN_TIMER_MIN && durationMin <= MAX_TIMER_MIN)) {
    throw new RangeError(
      `durationMin must be from ${MIN_TIMER_MIN} to ${MAX_TIMER_MIN}, got ${durationMin}`,
    );
  }
  return rebaseProgress(
    { ...removeDestination(trip), mode: 'timer', placeId },
    Math.round(durationMin * 60),
  );
}

export function extendTimer(trip: Trip, extraMin: number): Trip {
  if (trip.mode !== 'timer') return trip;
  const etaSec = getCurrentEtaSec(trip) + extraMin * 60;
  return rebaseProgress(trip, Math.min(etaSec, MAX_TIMER_MIN * 60));
}

export function arriveTrip(trip: Trip): Trip {
  return {
    ...removeDestination(trip),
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
  return { ...removeDestination(trip), state: 'ended' };
}

/** A timer trip and a finished trip keep no coordinates. */
function removeDestination(trip: Trip): Trip {
  return {
    ...adoptRoute(trip, null),
    ...INITIAL_TRACKING,
    destination: null,
    priorCountdownMs: null,
    heldUntilMs: null,
    isOfflineIconVisible: false,
  };
}
