import {
  ROUTE_PATH,
  routeResponseSchema,
  type RouteRequest,
} from '@child-travel-time/contract/route';
import {
  createFocusParameters,
  MAX_RESULT_COUNT,
  SEARCH_PATH,
  searchResponseSchema,
} from '@child-travel-time/contract/search';
import { BackendError } from '../domain/backendError';
import type { PlaceService } from '../services';

interface BackendConfig {
  baseUrl: string;
  apiKey?: string;
}

/** The backend's client. Timeouts and retries belong to the caller, which passes the signal. */
export function createHttpPlaceService({ baseUrl, apiKey }: BackendConfig): PlaceService {
  // URLs are built as strings: React Native's `URL` resolves paths differently from the standard.
  const urlPrefix = baseUrl.replace(/\/+$/, '');

  async function fetchJson(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
    const response = await fetch(urlPrefix + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Accept: 'application/json',
        // Android's HTTP cache would keep the search text after the history is cleared.
        'Cache-Control': 'no-store',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(apiKey && { 'X-Api-Key': apiKey }),
      },
      body: body && JSON.stringify(body),
      signal,
    });
    if (!response.ok) {
      throw new BackendError(response.status, parseRetryAfterSec(response.headers));
    }
    return response.json();
  }

  return {
    async search(query, focus, { signal }) {
      const parameters = new URLSearchParams({
        text: query,
        size: String(MAX_RESULT_COUNT),
        ...createFocusParameters(focus),
      });
      return searchResponseSchema.parse(await fetchJson(`${SEARCH_PATH}?${parameters}`, signal));
    },

    async route(from, to, { signal, includeShape }) {
      const request: RouteRequest = {
        // A caller may pass a whole fix or place, of which only the coordinates may be sent.
        locations: [
          { lat: from.lat, lon: from.lon },
          { lat: to.lat, lon: to.lon },
        ],
        costing: 'auto',
        ...(includeShape && { includeShape }),
      };
      return routeResponseSchema.parse(await fetchJson(ROUTE_PATH, signal, request));
    },
  };
}

/** Reads the delay-seconds form only: the date form would depend on the device's clock. */
function parseRetryAfterSec(headers: Headers): number | null {
  const value = headers.get('Retry-After');
  return value !== null && /^\d+$/.test(value) ? Number(value) : null;
}
