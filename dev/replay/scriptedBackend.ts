import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { routeResponseSchema, type RouteResponse } from '@child-travel-time/contract/route';
import { BackendError } from '../../src/domain/backendError';
import type { ObservableValue } from '../../src/domain/observableValue';
import type { Clock, PlaceService } from '../../src/services';
import type { ScriptedResponse } from './scenario';

export type RouteSource = PlaceService['route'];

export interface ScriptedBackend extends PlaceService {
  requests: { from: Coordinates; to: Coordinates; includeShape: boolean }[];
  setResponse: (response: ScriptedResponse) => void;
  /** Resolves once `routeSource` has answered every request, to whether there were any. */
  waitForResponses: () => Promise<boolean>;
}

/** Answers route requests from `routeSource`, or else with the last `setResponse` value. */
export function createScriptedBackend(
  clock: Clock,
  connectivity: ObservableValue<boolean>,
  routeSource?: RouteSource,
): ScriptedBackend {
  const requests: ScriptedBackend['requests'] = [];
  const pendingResponses: Promise<RouteResponse>[] = [];
  let scriptedResponse: ScriptedResponse = { httpStatus: 503 };

  async function playResponse(response: ScriptedResponse): Promise<RouteResponse> {
    const { etaSec, httpStatus, retryAfterSec, isTimedOut, delaySec } = response;
    if (isTimedOut) return new Promise(() => {});
    if (delaySec) {
      await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, delaySec * 1000));
    }
    if (httpStatus) throw new BackendError(httpStatus, retryAfterSec);
    // Parsed as the HTTP client parses it, so that a negative time fails the request.
    return routeResponseSchema.parse({ trip: { summary: { time: etaSec, length: 0 } } });
  }

  return {
    requests,
    setResponse(response) {
      scriptedResponse = response;
    },
    waitForResponses: async () => (await Promise.allSettled(pendingResponses.splice(0))).length > 0,
    search: () => Promise.reject(new Error('A replay makes no searches')),
    route(from, to, options) {
      requests.push({ from, to, includeShape: options.includeShape });
      if (!connectivity.getSnapshot()) return Promise.reject(new Error('The device is offline'));
      if (!routeSource) return playResponse(scriptedResponse);
      const response = routeSource(from, to, options);
      pendingResponses.push(response);
      return response;
    },
  };
}
