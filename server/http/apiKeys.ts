import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

// Comparing digests keeps the comparison time independent of the keys' content.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** With no `apiKeys`, which the configuration allows only on loopback, every request passes. */
export function createApiKeyCheck(apiKeys: string[]): (request: FastifyRequest) => Promise<void> {
  const keyHashes = new Set(apiKeys.map(hashKey));
  return async ({ headers }) => {
    const key = headers['x-api-key'];
    if (keyHashes.size > 0 && !(typeof key === 'string' && keyHashes.has(hashKey(key)))) {
      throw new ApiError('invalid_api_key', 'The X-Api-Key header is missing or unknown.');
    }
  };
}
