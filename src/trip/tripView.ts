import type { Trip } from '../domain/trip/trip';
import type { TripView } from './tripTypes';

/** Returns `previousView` itself when nothing that the screens show has changed. */
export function selectTripView(trip: Trip | null, previousView: TripView | null): TripView | null {
  if (!trip || trip.state === 'ended') return null;
  const view: TripView = {
    id: trip.id,
    mode: trip.mode,
    state: trip.state,
    placeId: trip.placeId,
    stepsRevealed: trip.stepsRevealed,
    displayedMinutes: trip.displayedMinutes,
    remainingFraction: trip.remainingFraction,
    nextPieceFraction: trip.nextPieceFraction,
    isOfflineIconVisible: trip.isOfflineIconVisible,
    isArrivalPromptVisible: trip.isArrivalPromptVisible,
    isTrafficSlow: trip.isTrafficSlow,
    isNightMode: trip.isNightMode,
    rewardCardId: trip.rewardCardId,
    isCardFlipped: trip.isCardFlipped,
  };
  const fields = Object.keys(view) as (keyof TripView)[];
  return fields.every((field) => view[field] === previousView?.[field]) ? previousView : view;
}
