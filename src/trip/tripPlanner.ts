import type { QueryClient } from '@tanstack/react-query';
import type { LocationFix } from '../domain/locationFix';
import type { Place } from '../domain/place';
import { estimateStraightLine } from '../domain/trip/estimates';
import type { Itinerary } from '../domain/trip/events';
import type { Services } from '../services';
import { fetchRoute, getRefusal, isNoRouteError } from './backendQueries';
import { waitForFix } from './currentPosition';
import type { TripClock } from './tripClock';
import type { FirstEstimate, TripController } from './tripTypes';

type PlanDetails = Pick<Itinerary, 'fix' | 'route' | 'request' | 'refusal'>;

const NO_DETAILS: PlanDetails = { fix: null, route: null, request: null, refusal: null };

interface PlannerOptions {
  tripClock: TripClock;
  canRequestRoute: () => boolean;
  onPlanningChange: (isPlanning: boolean) => void;
}

export interface TripPlanner {
  planTrip: TripController['planTrip'];
  /** Adds the details of the last plan, if it was for `place`. Each plan is used once. */
  takeItinerary: (place: Place, estimate: FirstEstimate) => Itinerary;
}

export function createTripPlanner(
  services: Pick<Services, 'placeService' | 'location' | 'clock' | 'logger' | 'random'>,
  queryClient: QueryClient,
  { tripClock, canRequestRoute, onPlanningChange }: PlannerOptions,
): TripPlanner {
  let lastPlan: { placeId: string; details: PlanDetails } | null = null;
  let activePlanCount = 0;

  /** Null when there is no road route. */
  async function findEstimate(
    origin: LocationFix,
    place: Place,
    signal: AbortSignal,
  ): Promise<{ estimate: FirstEstimate; details: PlanDetails } | null> {
    const destination = { lat: place.lat, lon: place.lon };
    const roughEstimate = { ...estimateStraightLine(origin, destination), isRough: true };
    const fix = { ...origin, receivedAtMs: tripClock.getTimeMs() };
    if (!canRequestRoute()) return { estimate: roughEstimate, details: { ...NO_DETAILS, fix } };

    const request = { sentAtMs: fix.receivedAtMs, origin, destination, includeShape: true };
    try {
      const query = { getOrigin: () => origin, destination, includeShape: true, signal };
      const { route, ...estimate } = await fetchRoute(services, queryClient, query);
      return {
        estimate: { ...estimate, isRough: false },
        details: { fix, route, request, refusal: null },
      };
    } catch (error) {
      if (isNoRouteError(error)) return null;
      return {
        estimate: roughEstimate,
        details: { fix, route: null, request, refusal: getRefusal(error) },
      };
    }
  }

  return {
    planTrip(place, listener) {
      const abortController = new AbortController();

      async function reportEstimate(origin: LocationFix): Promise<void> {
        listener({ status: 'routing' });
        activePlanCount += 1;
        onPlanningChange(true);
        const result = await findEstimate(origin, place, abortController.signal);
        if (!abortController.signal.aborted) {
          lastPlan = result && { placeId: place.id, details: result.details };
          listener(result ? { status: 'ready', estimate: result.estimate } : { status: 'noRoute' });
        }
        activePlanCount -= 1;
        onPlanningChange(activePlanCount > 0);
      }

      listener({ status: 'locating' });
      const stopWaiting = waitForFix(
        services,
        (fix) => void reportEstimate(fix),
        () => listener({ status: 'noFix' }),
      );
      return () => {
        stopWaiting();
        abortController.abort();
      };
    },

    takeItinerary(place, { etaSec, isRough }) {
      const details = lastPlan?.placeId === place.id ? lastPlan.details : NO_DETAILS;
      lastPlan = null;
      const destination = { lat: place.lat, lon: place.lon };
      return { ...details, placeId: place.id, destination, etaSec, isRough };
    },
  };
}
