import { errorResponseSchema } from '@child-travel-time/contract/error';
import {
  ROUTE_PATH,
  routeRequestSchema,
  routeResponseSchema,
} from '@child-travel-time/contract/route';
import {
  SEARCH_PATH,
  searchRequestSchema,
  searchResponseSchema,
} from '@child-travel-time/contract/search';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../apiError';
import type { Engines } from '../engineTypes';
import { createApiKeyCheck } from './apiKeys';
import { API_KEY_SECURITY, ERROR_RESPONSES } from './openApi';

function createFailureHandler(engineName: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof ApiError
      ? error
      : new ApiError('unavailable', `The ${engineName} engine is unavailable.`, { cause: error });
  };
}

export function registerEndpoints(
  app: FastifyInstance,
  { searchEngine, routingEngine }: Engines,
  apiKeys: string[],
): void {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  // preParsing follows the rate limiter's onRequest hook, so wrong keys count towards the limit.
  const preParsing = createApiKeyCheck(apiKeys);

  typedApp.route({
    method: 'GET',
    url: SEARCH_PATH,
    preParsing,
    schema: {
      summary: 'Find places by name, address or category',
      security: API_KEY_SECURITY,
      querystring: searchRequestSchema,
      response: { 200: searchResponseSchema.describe('Results, best first'), ...ERROR_RESPONSES },
    },
    handler: ({ query }) => {
      const { text, size, 'focus.point.lat': lat, 'focus.point.lon': lon } = query;
      const focus = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return searchEngine.search({ text, focus, size }).catch(createFailureHandler('search'));
    },
  });

  typedApp.route({
    method: 'POST',
    url: ROUTE_PATH,
    preParsing,
    schema: {
      summary: 'Get the driving time and distance between two points',
      security: API_KEY_SECURITY,
      body: routeRequestSchema,
      response: {
        200: routeResponseSchema.describe('The route; `legs` is present with `includeShape`'),
        413: errorResponseSchema.describe('The body is too large'),
        422: errorResponseSchema.describe('A location has no road nearby, or there is no route'),
        ...ERROR_RESPONSES,
      },
    },
    handler: ({ body }) => routingEngine.route(body).catch(createFailureHandler('routing')),
  });

  typedApp.route({
    method: 'GET',
    url: '/health',
    schema: {
      summary: 'Check that search and routing can both answer',
      response: {
        200: z.object({ status: z.literal('ok') }).describe('Both engines answer'),
        429: ERROR_RESPONSES[429],
        503: ERROR_RESPONSES[503],
      },
    },
    handler: async () => {
      await Promise.all([
        searchEngine.checkHealth().catch(createFailureHandler('search')),
        routingEngine.checkHealth().catch(createFailureHandler('routing')),
      ]);
      return { status: 'ok' as const };
    },
  });
}
