import type { ObservableValue, Unsubscribe } from '../domain/observableValue';
import type { Place } from '../domain/place';
import type { RewardCardId } from '../domain/rewardCards';
import type { VoiceSlot } from '../domain/voiceSet';

/** What the screens show. Its identity changes only when one of its fields does. */
export interface TripView {
  id: string;
  mode: 'location' | 'timer';
  state: 'active' | 'paused' | 'arrived';
  /** Null for a timer trip without a destination. */
  placeId: string | null;
  stepsRevealed: number;
  displayedMinutes: number;
  /** The clock's wedge: the share of the trip that is left, from 0 to 1, in coarse steps. */
  remainingFraction: number;
  /** How near the next piece is, from 0 to 1, in coarse steps. */
  nextPieceFraction: number;
  isOfflineIconVisible: boolean;
  /** Whether to show the gated "Are we there?" button. */
  isArrivalPromptVisible: boolean;
  isTrafficSlow: boolean;
  isNightMode: boolean;
  rewardCardId: RewardCardId | null;
  isCardFlipped: boolean;
}

export type TripNotification =
  | { type: 'pieceRevealed' }
  | { type: 'voiceQueued'; slot: VoiceSlot }
  | { type: 'backendRefused' }
  | { type: 'saveFailed' };

export interface FirstEstimate {
  etaSec: number;
  distanceM: number;
  /** True for a straight-line estimate, made because no routed one was available. */
  isRough: boolean;
}

export type TripPlan =
  | { status: 'locating' | 'routing' | 'noFix' | 'noRoute' }
  | { status: 'ready'; estimate: FirstEstimate };

/** Its value is the open trip, or the arrived one until `dismissArrival`; otherwise null. */
export interface TripController extends ObservableValue<TripView | null> {
  /** Where the app opens after this launch. */
  launchScreen: 'Home' | 'Journey' | 'Arrival';
  subscribeToNotifications: (listener: (notification: TripNotification) => void) => Unsubscribe;
  /** The remaining time to the second, which the view omits to stay stable. 0 without a trip. */
  getCurrentEtaSec: () => number;
  /** Finds the first estimate to `place`, reporting each stage, until unsubscribed. */
  planTrip: (place: Place, listener: (plan: TripPlan) => void) => Unsubscribe;
  /** Ends the open trip, if there is one, in the same transaction. */
  startLocationTrip: (place: Place, estimate: FirstEstimate) => void;
  /** Ends the open trip, if there is one, in the same transaction. */
  startTimerTrip: (durationMin: number, place: Place | null) => void;
  /** Keeps the revealed pieces. A timer trip becomes a location trip. */
  changeDestination: (place: Place, estimate: FirstEstimate) => void;
  /** Keeps the revealed pieces. A location trip becomes a timer trip. */
  changeToTimer: (durationMin: number, place: Place | null) => void;
  extendTimer: (extraMin: number) => void;
  pauseTrip: () => void;
  resumeTrip: () => void;
  confirmArrival: () => void;
  endTrip: () => void;
  setNightMode: (isNightMode: boolean) => void;
  flipCard: () => void;
  dismissArrival: () => void;
  /** Stops every timer and subscription. */
  dispose: () => void;
}
