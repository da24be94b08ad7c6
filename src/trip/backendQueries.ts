import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { BackendError } from '../domain/backendError';
import type { LabelledPoint } from '../domain/place';
import type { Refusal } from '../domain/trip/events';
import { buildRoute, type Route } from '../domain/trip/route';
import type { Services } from '../services';

const REQUEST_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 5000;
const MAX_RETRY_COUNT = 1;
const SEARCH_STALE_TIME_MS = 300_000;
/** About 1 km: enough to rank results, too coarse to identify a home. */
const FOCUS_DECIMAL_COUNT = 2;

type BackendServices = Pick<Services, 'placeService' | 'clock' | 'logger'>;
type SearchQueryKey = readonly ['search', string, Coordinates | null];

interface RouteQuery {
  /** Called for each attempt. Null fails the attempt without a request. */
  getOrigin: () => Coordinates | null;
  destination: Coordinates;
  includeShape: boolean;
  signal: AbortSignal;
}

export interface RoutedEstimate {
  etaSec: number;
  distanceM: number;
  route: Route | null;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode waits for browser events that a phone never sends.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !getRefusal(error) && !isNoRouteError(error),
        retryDelay: RETRY_DELAY_MS,
      },
    },
  });
}

export function createSearchQuery(
  services: BackendServices,
  query: string,
  focus: Coordinates | null,
): UseQueryOptions<LabelledPoint[], Error, LabelledPoint[], SearchQueryKey> {
  const roundedFocus = focus && { lat: roundDegrees(focus.lat), lon: roundDegrees(focus.lon) };
  return queryOptions({
    queryKey: ['search', query, roundedFocus] as const,
    staleTime: SEARCH_STALE_TIME_MS,
    async queryFn(context) {
      const { features } = await callBackend(services, context.signal, (signal) =>
        services.placeService.search(query, roundedFocus, { signal }),
      );
      return features.map(({ geometry, properties }) => {
        const [lon, lat] = geometry.coordinates;
        return { label: properties.label, lat, lon };
      });
    },
  });
}

/** Rejects once the retry policy gives up, or when `signal` aborts. */
export async function fetchRoute(
  services: BackendServices & Pick<Services, 'random'>,
  queryClient: QueryClient,
  { getOrigin, destination, includeShape, signal: callerSignal }: RouteQuery,
): Promise<RoutedEstimate> {
  // A route is never reused, since the car has moved on.
  const queryKey = ['route', services.random.createUuid()];
  callerSignal.addEventListener('abort', () => void queryClient.cancelQueries({ queryKey }));
  const { trip } = await queryClient.query({
    queryKey,
    gcTime: 0,
    queryFn: (context) =>
      callBackend(services, context.signal, async (signal) => {
        const origin = getOrigin();
        if (!origin) throw new Error('No fresh fix to request a route from');
        const from = { lat: origin.lat, lon: origin.lon };
        return services.placeService.route(from, destination, { signal, includeShape });
      }),
  });
  const leg = trip.legs?.[0];
  return {
    etaSec: Math.round(trip.summary.time),
    distanceM: Math.round(trip.summary.length * 1000),
    route: leg ? buildRoute(leg) : null,
  };
}

/** Null unless `error` is a 401 or 429 response. */
export function getRefusal(error: unknown): Refusal | null {
  const isRefusal = error instanceof BackendError && [401, 429].includes(error.httpStatus);
  return isRefusal ? { retryAfterSec: error.retryAfterSec } : null;
}

export function isNoRouteError(error: unknown): boolean {
  return error instanceof BackendError && error.httpStatus === 422;
}

/** One attempt, with the timeout that `fetch` lacks on Android. */
async function callBackend<Response>(
  { clock, logger }: BackendServices,
  querySignal: AbortSignal,
  sendRequest: (signal: AbortSignal) => Promise<Response>,
): Promise<Response> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const cancelTimeout = clock.scheduleTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  querySignal.addEventListener('abort', abortRequest);
  try {
    return await new Promise<Response>((resolve, reject) => {
      abortController.signal.addEventListener('abort', () =>
        reject(new Error(`Request was cancelled or timed out after ${REQUEST_TIMEOUT_MS} ms`)),
      );
      sendRequest(abortController.signal).then(resolve, reject);
    });
  } catch (error) {
    if (getRefusal(error)) logger.logWarning('Backend refused a request', error);
    throw error;
  } finally {
    cancelTimeout();
  }
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(FOCUS_DECIMAL_COUNT));
}
