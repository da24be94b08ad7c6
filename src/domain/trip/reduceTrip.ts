import type { LocationFix } from '../locationFix';
import { countArrivalFix, hasReachedGoal, trackStop, updateArrivalPrompt } from './arrival';
import { advanceTime } from './countdown';
import { listEffects, type TripEffect } from './effects';
import { applyFallbackEstimate } from './estimates';
import type { TripEvent } from './events';
import { isUsableFix, recordFix } from './fixes';
import {
  enterBackground,
  enterForeground,
  expireHold,
  pauseTrip,
  resumeTrip,
} from './interruptions';
import {
  arriveTrip,
  changeDestination,
  changeToTimer,
  createTrip,
  endTrip,
  extendTimer,
  type TripStart,
} from './lifecycle';
import { updateProgress } from './progress';
import { drawCard } from './rewards';
import { followRoute } from './routeFollowing';
import {
  changeConnectivity,
  changePlanning,
  failRequest,
  receiveRoute,
  requestRouteIfDue,
} from './routeRequests';
import { expireTraffic } from './traffic';
import { isOpen, isRunning, type Trip } from './trip';
import { scheduleVoice } from './voiceSchedule';

export interface TripTransition {
  trip: Trip;
  effects: TripEffect[];
}

export function startTrip(start: TripStart): TripTransition {
  const trip = createTrip(start);
  return { trip, effects: listEffects(null, trip) };
}

export function reduceTrip(previous: Trip, event: TripEvent): TripTransition {
  const trip = isOpen(previous)
    ? reduceOpenTrip(previous, event)
    : reduceFinishedTrip(previous, event);
  return { trip, effects: listEffects(previous, trip) };
}

function reduceOpenTrip(previous: Trip, event: TripEvent): Trip {
  // Time does not advance in the background: `enterForeground` applies the elapsed time.
  const advancedTrip = previous.isForeground ? advanceTime(previous, event.atMs) : previous;
  const trip = applyEvent(advancedTrip, event);
  if (!isRunning(trip)) return trip;
  if (hasReachedGoal(trip)) return arriveTrip(trip);

  const estimatedTrip = requestRouteIfDue(applyFallbackEstimate(trip));
  // The next tick shows what a fix has changed, so that a fix causes no render and no write.
  return event.type === 'fixReceived' ? estimatedTrip : updateDisplay(estimatedTrip);
}

function reduceFinishedTrip(trip: Trip, event: TripEvent): Trip {
  if (trip.state !== 'arrived') return trip;
  if (event.type === 'cardFlipped') return { ...trip, isCardFlipped: true };
  if (event.type === 'nightModeChanged') return { ...trip, isNightMode: event.isNightMode };
  if (event.type === 'cardDrawn') {
    return { ...trip, rewardCardId: trip.rewardCardId ?? drawCard(event.draw) };
  }
  return trip;
}

function applyEvent(trip: Trip, event: TripEvent): Trip {
  switch (event.type) {
    case 'fixReceived':
      return applyFix(trip, event.fix);
    case 'routeReceived':
      return event.request === trip.pendingRequest
        ? receiveRoute(trip, event.etaSec, event.route)
        : trip;
    case 'routeFailed':
      return event.request === trip.pendingRequest ? failRequest(trip, event.refusal) : trip;
    case 'connectivityChanged':
      return changeConnectivity(trip, event.isOnline);
    case 'planningChanged':
      return changePlanning(trip, event.isPlanning);
    case 'backgrounded':
      return enterBackground(trip);
    case 'foregrounded':
      return enterForeground(trip, event.atMs);
    case 'paused':
      return pauseTrip(trip);
    case 'resumed':
      return resumeTrip(trip);
    case 'destinationChanged':
      return changeDestination(trip, event.itinerary);
    case 'timerSet':
      return changeToTimer(trip, event);
    case 'timerExtended':
      return extendTimer(trip, event.extraMin);
    case 'nightModeChanged':
      return { ...trip, isNightMode: event.isNightMode };
    case 'arrivalConfirmed':
      return arriveTrip(trip);
    case 'ended':
      return endTrip(trip);
    case 'ticked':
    case 'cardDrawn':
    case 'cardFlipped':
      return trip;
  }
}

function applyFix(trip: Trip, locationFix: LocationFix): Trip {
  if (!isRunning(trip) || !isUsableFix(trip, locationFix)) return trip;
  const fix = { ...locationFix, receivedAtMs: trip.updatedAtMs };
  const recordedTrip = countArrivalFix(recordFix(trip, fix), fix);
  return recordedTrip.fix === fix ? followRoute(trackStop(recordedTrip, fix), fix) : recordedTrip;
}

function updateDisplay(previous: Trip): Trip {
  const trip = expireTraffic(expireHold(previous));
  if (trip.heldUntilMs !== null) return trip;
  const updatedTrip = updateArrivalPrompt(updateProgress(trip));
  return updatedTrip.stepsRevealed > trip.stepsRevealed ? scheduleVoice(updatedTrip) : updatedTrip;
}
