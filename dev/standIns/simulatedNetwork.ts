import { BackendError } from '../../src/domain/backendError';
import type { ObservableValue } from '../../src/domain/observableValue';
import type { PlaceService } from '../../src/services';

interface BackendConditions {
  /** An HTTP status that every request gets, or `timeout` for no response at all. */
  failure: number | 'timeout' | null;
  /** Replaces the time of each route response, which then has no shape. */
  etaSec: number | null;
}

export interface SimulatedNetwork extends PlaceService {
  conditions: BackendConditions;
}

/** Passes requests to `backend`, as far as `connectivity` and the mutable `conditions` allow. */
export function createSimulatedNetwork(
  backend: PlaceService,
  connectivity: ObservableValue<boolean>,
): SimulatedNetwork {
  const conditions: BackendConditions = { failure: null, etaSec: null };

  async function applyFailure(signal: AbortSignal): Promise<void> {
    if (!connectivity.getSnapshot()) throw new TypeError('Network request failed');
    if (typeof conditions.failure === 'number') throw new BackendError(conditions.failure);
    if (conditions.failure === 'timeout') {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      throw new Error('Request aborted');
    }
  }

  return {
    conditions,
    async search(query, focus, options) {
      await applyFailure(options.signal);
      return backend.search(query, focus, options);
    },
    async route(from, to, options) {
      await applyFailure(options.signal);
      const response = await backend.route(from, to, options);
      if (conditions.etaSec === null) return response;
      return { trip: { summary: { ...response.trip.summary, time: conditions.etaSec } } };
    },
  };
}
