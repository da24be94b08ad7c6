import { errorResponseSchema } from '@child-travel-time/contract/error';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Child Travel Time API', version: '1.0.0' },
    components: {
      securitySchemes: { apiKey: { type: 'apiKey', in: 'header', name: 'X-Api-Key' } },
    },
  },
  transform: jsonSchemaTransform,
};

export const API_KEY_SECURITY = [{ apiKey: [] }];

export const ERROR_RESPONSES = {
  400: errorResponseSchema.describe('A parameter is invalid'),
  401: errorResponseSchema.describe('X-Api-Key is missing or unknown'),
  429: errorResponseSchema.describe('The rate limit is exceeded; see Retry-After'),
  503: errorResponseSchema.describe('An engine is unavailable or overloaded'),
};
