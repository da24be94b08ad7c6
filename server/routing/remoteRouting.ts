import { z } from 'zod';
import { ENGINE_TIMEOUT_MS, type RoutingEngine } from '../engineTypes';
import { assertSuccess } from '../upstream';
import {
  convertValhallaError,
  createValhallaRequest,
  MAX_SNAP_DISTANCES,
  parseValhallaResponse,
} from './valhallaProtocol';

const valhallaErrorSchema = z.object({ error_code: z.number() });

/** Forwards to a Valhalla HTTP service. */
export function createRemoteRouting(baseUrl: string): RoutingEngine {
  return {
    async route(request) {
      const response = await fetch(`${baseUrl}/route`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(createValhallaRequest(request, MAX_SNAP_DISTANCES)),
        signal: AbortSignal.timeout(ENGINE_TIMEOUT_MS),
      });
      if (response.status === 400) {
        const { error_code: code } = valhallaErrorSchema.parse(await response.json());
        throw convertValhallaError(code) ?? Object.assign(new Error('Valhalla error'), { code });
      }
      await assertSuccess(response);
      return parseValhallaResponse(await response.json(), request);
    },
    async checkHealth() {
      const signal = AbortSignal.timeout(ENGINE_TIMEOUT_MS);
      const response = await fetch(`${baseUrl}/status`, { signal });
      await assertSuccess(response);
      await response.body?.cancel();
    },
  };
}
