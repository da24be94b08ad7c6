import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { LocationFix } from '../locationFix';
import type { CardDraw } from './rewards';
import type { Route } from './route';
import type { ReceivedFix, RouteRequest } from './trip';

/** A 401 or 429 response. */
export interface Refusal {
  retryAfterSec: number | null;
}

/** A destination with its first estimate, and what was learned while making that estimate. */
export interface Itinerary {
  placeId: string;
  destination: Coordinates;
  etaSec: number;
  isRough: boolean;
  /** The fix from which the estimate was made. */
  fix: ReceivedFix | null;
  route: Route | null;
  request: RouteRequest | null;
  refusal: Refusal | null;
}

export interface TimerSetting {
  durationMin: number;
  placeId: string | null;
}

export type TripGoal =
  { mode: 'location'; itinerary: Itinerary } | ({ mode: 'timer' } & TimerSetting);

export type TripAction =
  | { type: 'ticked' }
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'routeReceived'; request: RouteRequest; etaSec: number; route: Route | null }
  | { type: 'routeFailed'; request: RouteRequest; refusal: Refusal | null }
  | { type: 'connectivityChanged'; isOnline: boolean }
  | { type: 'planningChanged'; isPlanning: boolean }
  | { type: 'backgrounded' }
  | { type: 'foregrounded' }
  | { type: 'paused' }
  | { type: 'resumed' }
  | { type: 'destinationChanged'; itinerary: Itinerary }
  | ({ type: 'timerSet' } & TimerSetting)
  | { type: 'timerExtended'; extraMin: number }
  | { type: 'nightModeChanged'; isNightMode: boolean }
  | { type: 'arrivalConfirmed' }
  | { type: 'ended' }
  | { type: 'cardDrawn'; draw: CardDraw }
  | { type: 'cardFlipped' };

export type TripEvent = TripAction & { atMs: number };
