import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { computeDestinationPoint } from 'geolib';
import { createReplayServices } from '../../dev/replay/replayServices';
import { createReplaySession } from '../../dev/replay/replaySession';
import type { ReplayEvent, ScriptedResponse } from '../../dev/replay/scenario';
import type { RouteSource } from '../../dev/replay/scriptedBackend';
import type { Place } from '../../src/domain/place';
import { listEarnedCards } from '../../src/storage/earnedCards';
import { listPlaces, savePlace } from '../../src/storage/places';
import type { TripNotification, TripView } from '../../src/trip/tripTypes';

export const DESTINATION = { lat: 47, lon: 9.5 };

export const OFFLINE: ReplayEvent = { type: 'connectivity', isOnline: false };
export const ONLINE: ReplayEvent = { type: 'connectivity', isOnline: true };
export const BACKGROUND: ReplayEvent = { type: 'appState', state: 'background' };
export const FOREGROUND: ReplayEvent = { type: 'appState', state: 'active' };
export const POSITION_LOST: ReplayEvent = { type: 'positionLost' };
export const RESTART: ReplayEvent = { type: 'restart' };
export const PAUSE: ReplayEvent = { type: 'parentAction', action: 'pause' };
export const RESUME: ReplayEvent = { type: 'parentAction', action: 'resume' };
export const END: ReplayEvent = { type: 'parentAction', action: 'end' };
export const CONFIRM_ARRIVAL: ReplayEvent = { type: 'parentAction', action: 'confirmArrival' };

/** The point `southM` south and `eastM` east of the destination. */
export function getPoint(southM: number, eastM = 0): Coordinates {
  const southPoint = computeDestinationPoint(DESTINATION, southM, 180);
  const { latitude, longitude } = computeDestinationPoint(southPoint, eastM, 90);
  return { lat: latitude, lon: longitude };
}

export function moveTo(
  southM: number,
  { eastM, ...fix }: { eastM?: number; accuracyM?: number; speedMps?: number } = {},
): ReplayEvent {
  return { type: 'position', ...getPoint(southM, eastM), ...fix };
}

export function respondWith(response: ScriptedResponse): ReplayEvent {
  return { type: 'routeResponse', ...response };
}

export function changeDestination(destination: Coordinates): ReplayEvent {
  return { type: 'parentAction', action: 'changeDestination', destination };
}

export type TripHarness = Awaited<ReturnType<typeof createTripHarness>>;

/** The real controller and SQL on a simulated clock, with no trip started. */
export async function createTripHarness(routeSource?: RouteSource) {
  const logWarning = jest.fn();
  const services = await createReplayServices({ logWarning }, routeSource);
  const session = createReplaySession(services);

  return {
    ...session,
    services,
    logWarning,
    requests: services.placeService.requests,
    async advanceTime(durationSec: number): Promise<void> {
      for (let second = 0; second < durationSec; second++) await session.advanceSecond([]);
    },
    /** Spends `durationSec` in the background, without a step for each second. */
    async leaveApp(durationSec: number, ...eventsBeforeReturn: ReplayEvent[]): Promise<void> {
      await session.applyEvents(BACKGROUND);
      services.clock.advanceTime(durationSec * 1000);
      await session.applyEvents(...eventsBeforeReturn, FOREGROUND);
    },
    /** Kills the app, and launches it `durationSec` later. */
    async relaunchApp(durationSec: number): Promise<void> {
      session.getController().dispose();
      services.clock.advanceTime(durationSec * 1000);
      await session.applyEvents(RESTART);
    },
    getView(): TripView {
      const view = session.getController().getSnapshot();
      if (!view) throw new Error('The controller has no trip');
      return view;
    },
    getEtaSec: () => session.getController().getCurrentEtaSec(),
    listVoiceSlots: () =>
      session.notifications.flatMap((item) => (item.type === 'voiceQueued' ? item.slot : [])),
    countNotifications: (type: TripNotification['type']) =>
      session.notifications.filter((item) => item.type === type).length,
    listCards: () => listEarnedCards(services),
    listTripRows: () => services.database.execute('SELECT * FROM trips ORDER BY rowid'),
    savePlace(point: Coordinates): Place {
      const placeId = savePlace(services, { ...point, label: 'Seaside Zoo' });
      return listPlaces(services).find((place) => place.id === placeId) as Place;
    },
  };
}

export async function startTimerTrip(durationMin: number): Promise<TripHarness> {
  const harness = await createTripHarness();
  await harness.startTrip({ mode: 'timer', durationMin }, []);
  return harness;
}

/** Starts parked 20 km out, with every request answered by `etaSec`, unless `events` differ. */
export async function startLocationTrip(
  etaSec: number,
  ...events: ReplayEvent[]
): Promise<TripHarness> {
  const harness = await createTripHarness();
  await harness.startTrip({ mode: 'location', destination: DESTINATION }, [
    moveTo(20_000),
    respondWith({ etaSec }),
    ...events,
  ]);
  return harness;
}

/** A trip of 1,200 s that a second estimate, at 60 s, has brought to 600 s and five pieces. */
export async function startHalfDoneTrip(): Promise<TripHarness> {
  const harness = await startLocationTrip(1200);
  await harness.applyEvents(respondWith({ etaSec: 600 }));
  await harness.advanceTime(60);
  return harness;
}
