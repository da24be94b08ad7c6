import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { InjectOptions } from 'fastify';
import { parseConfig } from '../config';
import { ENGINE_TIMEOUT_MS, type SearchEngine } from '../engineTypes';
import { buildApp } from './app';

const PRIVATE_VALUES = /Grandma|45\.1234|19\.9876|192\.0\.2\.77/;
const QUERY = 'text=Grandma&focus.point.lat=45.1234&focus.point.lon=-19.9876';
const POINT = { lat: 45.1234, lon: -19.9876 };
const ROUTE = { method: 'POST', url: '/routes/eta' } as const;

/** Fails as PostgreSQL does, with the request's values in the message and in other properties. */
async function throwQuotingError(request: object): Promise<never> {
  const detail = JSON.stringify(request, null, 2);
  throw Object.assign(new Error(`Invalid input: ${detail}`), { code: '22P02', detail });
}

async function captureLog(
  requests: InjectOptions[],
  environment = {},
  search: SearchEngine['search'] = throwQuotingError,
): Promise<string> {
  const checkHealth = async () => {};

  const engines = {
    searchEngine: { search, checkHealth },
    routingEngine: { route: throwQuotingError, checkHealth },
    close: async () => {},
  };
  let log = '';
  const app = await buildApp(parseConfig(environment), engines, { write: (line) => (log += line) });
  for (const request of requests) {
    await app.inject({ ...request, remoteAddress: '192.0.2.77' });
  }
  await app.close();
  return log;
}

const SEARCH = { url: `/places/search?${QUERY}` };

test('logs no private values for a successful search', async () => {
  const log = await captureLog([SEARCH], {}, async () => ({
    type: 'FeatureCollection',
    features: [],
  }));
  assert.match(log, /"route":"\/places\/search","statusCode":200/);
  assert.doesNotMatch(log, PRIVATE_VALUES);
});

for (const [description, requests, expectedStatus, environment] of [
  ['an invalid search', [{ url: `${SEARCH.url}&size=Grandma` }], 400],
  [
    'malformed JSON',
    [{ ...ROUTE, headers: { 'content-type': 'application/json' }, payload: '{45.1234' }],
    400,
  ],
  ['a missing API key', [SEARCH], 401, { API_KEYS: 'key' }],
  ['an unknown path', [{ url: `/Grandma?${QUERY}` }], 404],
  ['a large body', [{ ...ROUTE, payload: { text: 'Grandma'.repeat(1000) } }], 413],
  ['a rate-limited search', [SEARCH, SEARCH], 429, { RATE_LIMIT_PER_MINUTE: '1' }],
  ['a failed search', [SEARCH], 503],
  ['a failed route', [{ ...ROUTE, payload: { locations: [POINT, POINT], costing: 'auto' } }], 503],
] as [string, InjectOptions[], number, object?][]) {
  test(`logs no private values for ${description}`, async () => {
    const log = await captureLog(requests, environment);
    assert.match(log, new RegExp(`"statusCode":${expectedStatus}`));
    assert.doesNotMatch(log, PRIVATE_VALUES);
  });
}

test('logs no private values for a malformed path', async () => {
  assert.doesNotMatch(await captureLog([{ url: `/Grandma%zz?${QUERY}` }]), PRIVATE_VALUES);
});

test('logs no private values for a search that fails after its timeout', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const log = await captureLog([SEARCH], {}, (request) => {
    context.mock.timers.tick(ENGINE_TIMEOUT_MS);
    return throwQuotingError(request);
  });
  assert.match(log, /The request timed out/);
  assert.doesNotMatch(log, PRIVATE_VALUES);
});

test('logs the code and the stack frames of an engine failure', async () => {
  assert.match(await captureLog([SEARCH]), /"code":"22P02".*at .*throwQuotingError/);
});
