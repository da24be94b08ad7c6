import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { LocationFix } from '../locationFix';
import type { RewardCardId } from '../rewardCards';
import type { Route } from './route';

// Every `…AtMs`, `…SinceMs` and `…UntilMs` is a reading of the trip clock, which never goes back.

/** The part of a trip that survives a restart. */
export interface StoredTrip {
  id: string;
  mode: 'location' | 'timer';
  state: 'active' | 'paused' | 'arrived' | 'ended';
  placeId: string | null;
  /** A copy, so that the trip outlives its place. Null for a timer trip and a finished one. */
  destination: Coordinates | null;
  startedAtMs: number;
  arrivedAtMs: number | null;
  /** The time of the last event in the foreground: "now" for every rule. */
  updatedAtMs: number;

  initialEtaSec: number;
  /** The remaining time at `updatedAtMs`. */
  currentEtaMs: number;
  /** While the straight-line estimate is in use, the countdown that was running before it. */
  priorCountdownMs: number | null;
  /** When the first estimate or the last routed one was made. */
  lastEtaAtMs: number;
  /** True until the first routed estimate, if the trip began on a straight-line one. */
  isRough: boolean;
  /** Set by a 401 or 429 response, and cleared by the next routed estimate. */
  backOffUntilMs: number | null;
  hasReportedRefusal: boolean;
  /** Once true, approximate fixes are ignored: they come from cell towers while GPS is lost. */
  hasHadAccurateFix: boolean;
  route: Route | null;
  /** How far along `route` the car has come. */
  routeOffsetM: number;

  stepsRevealed: number;
  nextPieceFraction: number;
  remainingFraction: number;
  displayedMinutes: number;
  /** While set, the four fields above wait for a fresh estimate. */
  heldUntilMs: number | null;
  isOfflineIconVisible: boolean;
  isNightMode: boolean;

  progressVoiceAtMs: number | null;
  hasQueuedAlmostThere: boolean;
  rewardCardId: RewardCardId | null;
  isCardFlipped: boolean;
}

export interface ReceivedFix extends LocationFix {
  receivedAtMs: number;
}

export interface RouteRequest {
  sentAtMs: number;
  origin: Coordinates;
  destination: Coordinates;
  includeShape: boolean;
}

/** What a trip has observed on the way to its current destination. It is not stored. */
export interface Tracking {
  /** The latest fix that may feed an estimate. */
  fix: ReceivedFix | null;
  /** A fix too far from `fix` to be trusted until the next one agrees with it. */
  unconfirmedFix: ReceivedFix | null;
  lastFixTimestampMs: number | null;
  lastAccurateFixAtMs: number | null;
  /** The position and the pieces' remaining time when the app last left for over a minute. */
  beforeAbsence: { position: Coordinates; pieceEtaMs: number } | null;
  /** The fix that gave the last fallback estimate. */
  fallbackFix: ReceivedFix | null;
  /** The time from `fix` to the end of the route. Null unless `fix` is on the route. */
  routeEtaSec: number | null;
  /** The same, with the way back to the route. Null unless `fix` is near the route but not on it. */
  nearRouteEtaSec: number | null;
  /** Null while the car is on the route or near it. */
  offRouteSinceMs: number | null;
  /** Where on the route the current sample of the car's pace began. */
  paceCheckpoint: { passedAtMs: number; routeEtaSec: number } | null;
  /** The time for the sampled stretches of road: as routed, and as driven. */
  paceTotals: { routeSec: number; actualSec: number };
  /** Consecutive fixes inside the arrival radius. */
  arrivalFixCount: number;
  /** The first fix at the spot where the car now is. */
  stopFix: ReceivedFix | null;
  isArrivalPromptVisible: boolean;
  lastRequest: RouteRequest | null;
  pendingRequest: RouteRequest | null;
  /** True when the next request should not wait for the regular interval. */
  isRefreshDue: boolean;
  trafficSample: { takenAtMs: number; etaMs: number } | null;
  isTrafficSlow: boolean;
}

export interface Trip extends StoredTrip, Tracking {
  isOnline: boolean;
  isForeground: boolean;
  /** True while Trip Preview has the one route request that may be in flight. */
  isPlanning: boolean;
}

export const INITIAL_TRACKING: Tracking = {
  fix: null,
  unconfirmedFix: null,
  lastFixTimestampMs: null,
  lastAccurateFixAtMs: null,
  beforeAbsence: null,
  fallbackFix: null,
  routeEtaSec: null,
  nearRouteEtaSec: null,
  offRouteSinceMs: null,
  paceCheckpoint: null,
  paceTotals: { routeSec: 0, actualSec: 0 },
  arrivalFixCount: 0,
  stopFix: null,
  isArrivalPromptVisible: false,
  lastRequest: null,
  pendingRequest: null,
  isRefreshDue: false,
  trafficSample: null,
  isTrafficSlow: false,
};

export function isOpen(trip: Pick<StoredTrip, 'state'>): boolean {
  return trip.state === 'active' || trip.state === 'paused';
}

export function isRunning(trip: Trip): boolean {
  return trip.state === 'active' && trip.isForeground;
}

/** Infinite for something that has not happened. */
export function getElapsedMs(trip: Trip, sinceMs: number | null | undefined): number {
  return trip.updatedAtMs - (sinceMs ?? -Infinity);
}
