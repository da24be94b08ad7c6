import type { QueryClient } from '@tanstack/react-query';
import { createObservableValue } from '../domain/observableValue';
import { getCurrentEtaSec } from '../domain/trip/countdown';
import type { TripAction, TripGoal } from '../domain/trip/events';
import { restoreTrip } from '../domain/trip/lifecycle';
import { reduceTrip, startTrip, type TripTransition } from '../domain/trip/reduceTrip';
import { isBackingOff } from '../domain/trip/routeRequests';
import { isOpen, isRunning, type Trip } from '../domain/trip/trip';
import type { Services } from '../services';
import { loadLatestTrip } from '../storage/trips';
import { createTripClock } from './tripClock';
import { createTripInputs } from './tripInputs';
import { createTripPlanner } from './tripPlanner';
import type { TripController, TripNotification, TripView } from './tripTypes';
import { selectTripView } from './tripView';
import { createTripWriter } from './tripWriter';

const MAX_IDLE_MS = 12 * 3_600_000;

export type TripServices = Pick<
  Services,
  | 'placeService'
  | 'location'
  | 'database'
  | 'connectivity'
  | 'appState'
  | 'clock'
  | 'random'
  | 'logger'
>;

/** Feeds `reduceTrip` its events and runs its effects. The database must be migrated. */
export function createTripController(
  services: TripServices,
  queryClient: QueryClient,
): TripController {
  const { appState, connectivity, clock, random } = services;
  const storedTrip = loadLatestTrip(services);
  const tripClock = createTripClock(clock, storedTrip?.updatedAtMs ?? 0);
  const view = createObservableValue<TripView | null>(null);
  const listeners = new Set<(notification: TripNotification) => void>();
  const notifications: TripNotification[] = [];
  let trip: Trip | null = storedTrip && restoreTrip(storedTrip, connectivity.getSnapshot());
  let isForeground = false;

  const inputs = createTripInputs(services, queryClient, () => trip, dispatch);
  const writer = createTripWriter(services, tripClock, storedTrip, () =>
    notifications.push({ type: 'saveFailed' }),
  );
  const planner = createTripPlanner(services, queryClient, {
    tripClock,
    canRequestRoute: () =>
      connectivity.getSnapshot() && !(trip && isBackingOff(trip, tripClock.getTimeMs())),
    onPlanningChange: (isPlanning) => dispatch({ type: 'planningChanged', isPlanning }),
  });

  function applyTransition({ trip: nextTrip, effects }: TripTransition): void {
    trip = nextTrip;
    for (const effect of effects) {
      if (effect.type === 'saveTrip') writer.queueTrip(nextTrip);
      else if (effect.type === 'sendRequest') inputs.sendRequest(effect.request);
      else if (effect.type === 'abortRequest') inputs.abortRequest();
      else if (effect.type === 'drawCard') drawCard();
      else notifications.push(effect);
    }
  }

  function applyAction(action: TripAction): void {
    if (trip) applyTransition(reduceTrip(trip, { ...action, atMs: tripClock.getTimeMs() }));
  }

  function drawCard(): void {
    const draw = {
      rarityFraction: random.getFraction(),
      cardFraction: random.getFraction(),
      ownedCardIds: writer.listOwnedCardIds(),
    };
    applyAction({ type: 'cardDrawn', draw });
  }

  /** Saves before it publishes, so that the screens never show a state that a restart would lose. */
  function commitChanges(): void {
    writer.flushTrips();
    inputs.updateSubscriptions();
    view.setValue(selectTripView(trip, view.getSnapshot()));
  }

  function deliverNotifications(): void {
    for (const notification of notifications.splice(0)) {
      [...listeners].forEach((listener) => listener(notification));
    }
  }

  function publishChanges(): void {
    commitChanges();
    deliverNotifications();
  }

  function dispatch(action: TripAction): void {
    if (!trip) return;
    applyAction(action);
    if (action.type === 'ticked' && isRunning(trip)) writer.queueCheckpointIfDue(trip);
    publishChanges();
  }

  function replaceTrip(goal: TripGoal): void {
    const transition = startTrip({
      id: random.createUuid(),
      goal,
      atMs: tripClock.getTimeMs(),
      isOnline: connectivity.getSnapshot(),
      isForeground,
      replacedTrip: trip && isOpen(trip) ? trip : null,
    });
    applyAction({ type: 'ended' });
    applyTransition(transition);
    publishChanges();
  }

  function applyAppState(): void {
    // `inactive` is a system prompt over the app, which keeps running.
    if (isForeground === (appState.getSnapshot() !== 'background')) return;
    isForeground = !isForeground;
    tripClock.setForeground(isForeground);
    applyAction({ type: isForeground ? 'foregrounded' : 'backgrounded' });
  }

  function applyDismissal(): void {
    if (!trip || isOpen(trip)) return;
    applyAction({ type: 'cardFlipped' });
    trip = null;
  }

  function restoreAfterLaunch(): TripController['launchScreen'] {
    const isIdle = trip !== null && tripClock.getTimeMs() - trip.updatedAtMs >= MAX_IDLE_MS;
    applyAppState();
    if (isIdle) notifications.length = 0;
    if (isIdle || trip?.isCardFlipped || trip?.state === 'ended') applyDismissal();
    commitChanges();
    if (!trip || isIdle) return 'Home';
    return isOpen(trip) ? 'Journey' : 'Arrival';
  }

  const launchScreen = restoreAfterLaunch();
  const subscriptions = [
    // Deferred, so that the caller can subscribe first.
    clock.scheduleTimeout(deliverNotifications, 0),
    appState.subscribe(() => {
      applyAppState();
      publishChanges();
    }),
    connectivity.subscribe(() =>
      dispatch({ type: 'connectivityChanged', isOnline: connectivity.getSnapshot() }),
    ),
  ];

  return {
    launchScreen,
    getSnapshot: view.getSnapshot,
    subscribe: view.subscribe,
    subscribeToNotifications(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getCurrentEtaSec: () => (trip ? getCurrentEtaSec(trip) : 0),
    planTrip: planner.planTrip,
    startLocationTrip: (place, estimate) =>
      replaceTrip({ mode: 'location', itinerary: planner.takeItinerary(place, estimate) }),
    startTimerTrip: (durationMin, place) =>
      replaceTrip({ mode: 'timer', durationMin, placeId: place?.id ?? null }),
    changeDestination: (place, estimate) =>
      dispatch({ type: 'destinationChanged', itinerary: planner.takeItinerary(place, estimate) }),
    changeToTimer: (durationMin, place) =>
      dispatch({ type: 'timerSet', durationMin, placeId: place?.id ?? null }),
    extendTimer: (extraMin) => dispatch({ type: 'timerExtended', extraMin }),
    pauseTrip: () => dispatch({ type: 'paused' }),
    resumeTrip: () => dispatch({ type: 'resumed' }),
    confirmArrival: () => dispatch({ type: 'arrivalConfirmed' }),
    endTrip: () => dispatch({ type: 'ended' }),
    setNightMode: (isNightMode) => dispatch({ type: 'nightModeChanged', isNightMode }),
    flipCard: () => dispatch({ type: 'cardFlipped' }),
    dismissArrival() {
      applyDismissal();
      publishChanges();
    },
    dispose() {
      trip = null;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      inputs.updateSubscriptions();
      inputs.abortRequest();
      writer.dispose();
    },
  };
}
