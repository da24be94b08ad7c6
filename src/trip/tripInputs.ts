import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../domain/observableValue';
import type { TripAction } from '../domain/trip/events';
import { getFreshFix } from '../domain/trip/fixes';
import { isRunning, type RouteRequest, type Trip } from '../domain/trip/trip';
import type { Services } from '../services';
import { fetchRoute, getRefusal } from './backendQueries';

const TICK_INTERVAL_MS = 1000;

/** The sources of a running trip's events: ticks, fixes and route responses. */
export interface TripInputs {
  /** Starts the ticks and the location watch that the current trip needs, and stops the others. */
  updateSubscriptions: () => void;
  sendRequest: (request: RouteRequest) => void;
  abortRequest: () => void;
}

export function createTripInputs(
  services: Pick<Services, 'placeService' | 'location' | 'clock' | 'logger' | 'random'>,
  queryClient: QueryClient,
  getTrip: () => Trip | null,
  dispatch: (action: TripAction) => void,
): TripInputs {
  let abortController: AbortController | null = null;

  const setTicking = createToggle(() => {
    let cancelTimeout = services.clock.scheduleTimeout(handleTick, TICK_INTERVAL_MS);
    function handleTick(): void {
      cancelTimeout = services.clock.scheduleTimeout(handleTick, TICK_INTERVAL_MS);
      dispatch({ type: 'ticked' });
    }
    return () => cancelTimeout();
  });
  const setWatching = createToggle(() =>
    services.location.watchPosition((fix) => dispatch({ type: 'fixReceived', fix })),
  );

  return {
    updateSubscriptions() {
      const trip = getTrip();
      const isTripRunning = trip !== null && isRunning(trip);
      setTicking(isTripRunning);
      setWatching(isTripRunning && trip.mode === 'location');
    },
    sendRequest(request) {
      abortController = new AbortController();
      fetchRoute(services, queryClient, {
        getOrigin() {
          const trip = getTrip();
          return trip && getFreshFix(trip);
        },
        destination: request.destination,
        includeShape: request.includeShape,
        signal: abortController.signal,
      }).then(
        ({ etaSec, route }) => dispatch({ type: 'routeReceived', request, etaSec, route }),
        (error: unknown) => dispatch({ type: 'routeFailed', request, refusal: getRefusal(error) }),
      );
    },
    abortRequest: () => abortController?.abort(),
  };
}

/** Returns a setter that subscribes when it turns true and unsubscribes when it turns false. */
function createToggle(subscribe: () => Unsubscribe): (isEnabled: boolean) => void {
  let wasEnabled = false;
  let unsubscribe: Unsubscribe | undefined;
  return (isEnabled) => {
    if (isEnabled === wasEnabled) return;
    wasEnabled = isEnabled;
    if (isEnabled) unsubscribe = subscribe();
    else unsubscribe?.();
  };
}
