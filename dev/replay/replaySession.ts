import { setImmediate } from 'node:timers/promises';
import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { LocationFix } from '../../src/domain/locationFix';
import type { Unsubscribe } from '../../src/domain/observableValue';
import { listPlaces, savePlace } from '../../src/storage/places';
import { createQueryClient } from '../../src/trip/backendQueries';
import { createTripController } from '../../src/trip/tripController';
import type { TripController, TripNotification } from '../../src/trip/tripTypes';
import type { ReplayServices } from './replayServices';
import type { ReplayEvent, Scenario } from './scenario';

type PlanCommand = 'startLocationTrip' | 'changeDestination';

/** The app's trip controller on `services`, with events simulating the parent and the device. */
export interface ReplaySession {
  /** A restart replaces the controller. */
  getController: () => TripController;
  /** Those of every controller so far, in order. */
  notifications: TripNotification[];
  /** Applies `events`, then starts `trip` as Trip Preview does, within the current second. */
  startTrip: (trip: Scenario['trip'], events: ReplayEvent[]) => Promise<void>;
  /** Applies `events` within the current second, after its fix. */
  applyEvents: (...events: ReplayEvent[]) => Promise<void>;
  /** Advances one second, then applies `events`, reports the fix and runs the timeouts. */
  advanceSecond: (events: ReplayEvent[]) => Promise<void>;
}

export function createReplaySession(services: ReplayServices): ReplaySession {
  const { appState, clock, connectivity, location, placeService } = services;
  const notifications: TripNotification[] = [];
  let controller = launchController();
  let position: Omit<LocationFix, 'timestampMs'> | null = null;
  let fixCount = 0;
  let plan: { destination: Coordinates; command: PlanCommand; cancel: Unsubscribe } | null = null;

  function launchController(): TripController {
    const newController = createTripController(services, createQueryClient());
    newController.subscribeToNotifications((notification) => notifications.push(notification));
    return newController;
  }

  function planTrip(destination: Coordinates, command: PlanCommand): void {
    plan?.cancel();
    const placeId = savePlace(services, { ...destination, label: 'Destination' });
    const place = listPlaces(services).find((candidate) => candidate.id === placeId);
    if (!place) throw new Error(`Place ${placeId} was not saved`);
    const cancel = controller.planTrip(place, (result) => {
      if (result.status !== 'ready') return;
      plan = null;
      controller[command](place, result.estimate);
    });
    plan = { destination, command, cancel };
  }

  function restartApp(): void {
    plan?.cancel();
    controller.dispose();
    controller = launchController();
    if (plan) planTrip(plan.destination, plan.command);
  }

  function applyParentAction(event: Extract<ReplayEvent, { type: 'parentAction' }>): void {
    switch (event.action) {
      case 'pause':
        return controller.pauseTrip();
      case 'resume':
        return controller.resumeTrip();
      case 'end':
        return controller.endTrip();
      case 'confirmArrival':
        return controller.confirmArrival();
      case 'changeDestination':
        return planTrip(event.destination, 'changeDestination');
    }
  }

  function applyEvent(event: ReplayEvent): void {
    switch (event.type) {
      case 'position': {
        const { lat, lon, accuracyM = null, speedMps = null } = event;
        position = { lat, lon, accuracyM, speedMps };
        return;
      }
      case 'positionLost':
        position = null;
        return;
      case 'routeResponse':
        return placeService.setResponse(event);
      case 'connectivity':
        return connectivity.setValue(event.isOnline);
      case 'appState':
        clock.setSuspended(event.state === 'background');
        return appState.setValue(event.state);
      case 'restart':
        return restartApp();
      case 'clockChange':
        return clock.shiftWallTime(event.offsetSec * 1000);
      case 'parentAction':
        return applyParentAction(event);
    }
  }

  async function finishSecond(): Promise<void> {
    if (position && appState.getSnapshot() !== 'background') {
      fixCount += 1;
      location.reportFix({ ...position, timestampMs: fixCount * 1000 });
    }
    await runPendingWork();
  }

  async function runPendingWork(): Promise<void> {
    // A timeout or a response can start more work in the same second, such as a retry.
    do await setImmediate();
    while ((await placeService.waitForResponses()) || clock.runDueTimeouts());
  }

  return {
    getController: () => controller,
    notifications,
    async startTrip(trip, events) {
      events.forEach(applyEvent);
      if (trip.mode === 'timer') controller.startTimerTrip(trip.durationMin, null);
      else planTrip(trip.destination, 'startLocationTrip');
      await finishSecond();
    },
    async applyEvents(...events) {
      events.forEach(applyEvent);
      await runPendingWork();
    },
    async advanceSecond(events) {
      clock.advanceTime(1000);
      events.forEach(applyEvent);
      await finishSecond();
    },
  };
}
