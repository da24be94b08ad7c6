import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createForwardingApp } from '../testing/mockUpstream';
import { EXAMPLETOWN, MUELLERDORF } from '../testing/testApp';

const SEARCH_URL = '/places/search?text=zoo';
const JSON_HEADERS = { 'content-type': 'application/json' };

describe('validation', () => {
  for (const [query, parameter] of [
    ['', 'text'],
    ['text=a', 'text'],
    ['text=%20%20%20', 'text'],
    [`text=${'a'.repeat(101)}`, 'text'],
    ['text=zoo&text=park', 'text'],
    ['text=zoo&size=11', 'size'],
    ['text=zoo&size=1.5', 'size'],
    ['text=zoo&focus.point.lat=1', 'focus.point.lon'],
    ['text=zoo&focus.point.lat=91&focus.point.lon=0', 'focus.point.lat'],
    ['text=zoo&focus.point.lat=&focus.point.lon=0', 'focus.point.lat'],
    ['text=zoo&focus.point.lat=0&focus.point.lon=NaN', 'focus.point.lon'],
  ] as const) {
    test(`names ${parameter} in a 400 for "${query.slice(0, 50)}"`, async (context) => {
      const { app } = await createForwardingApp(context);
      const response = await app.inject(`/places/search?${query}`);
      assert.equal(response.statusCode, 400);
      assert.ok(response.json().message.includes(parameter), response.body);
    });
  }

  for (const [parameter, overrides] of [
    ['lon', { locations: [EXAMPLETOWN, { lat: 45, lon: 369.6 }] }],
    ['locations', { locations: [EXAMPLETOWN] }],
    ['costing', { costing: 'bicycle' }],
  ] as const) {
    test(`names ${parameter} in a 400 for a route`, async (context) => {
      const { route } = await createForwardingApp(context);
      const response = await route(EXAMPLETOWN, MUELLERDORF, overrides);
      assert.equal(response.statusCode, 400);
      assert.ok(response.json().message.includes(parameter), response.body);
    });
  }

  for (const [description, request, expectedStatus, expectedCode] of [
    ['malformed JSON', { headers: JSON_HEADERS, payload: '{"locations":' }, 400, 'invalid_request'],
    ['a missing body', {}, 400, 'invalid_request'],
    [
      'a body that is not JSON',
      { headers: { 'content-type': 'text/xml' }, payload: '<a/>' },
      400,
      'invalid_request',
    ],
    ['a malformed path', { url: '/routes/%zz' }, 400, 'invalid_request'],
    ['an unknown path', { url: '/unknown' }, 404, 'not_found'],
    ['a large body', { payload: { padding: 'x'.repeat(5000) } }, 413, 'body_too_large'],
  ] as const) {
    test(`answers ${expectedStatus} to ${description}`, async (context) => {
      const { app } = await createForwardingApp(context);
      const response = await app.inject({ method: 'POST', url: '/routes/eta', ...request });
      assert.deepEqual([response.statusCode, response.json().code], [expectedStatus, expectedCode]);
    });
  }
});

describe('API keys', () => {
  const environment = { API_KEYS: 'first,second' };
  for (const [description, request, expectedStatus] of [
    ['a search without a key', { url: SEARCH_URL }, 401],
    ['a route without a key', { method: 'POST', url: '/routes/eta' }, 401],
    ['an unknown key', { url: SEARCH_URL, headers: { 'x-api-key': 'third' } }, 401],
    ['any configured key', { url: SEARCH_URL, headers: { 'x-api-key': 'second' } }, 200],
    ['a health check without a key', { url: '/health' }, 200],
  ] as const) {
    test(`answers ${expectedStatus} to ${description}`, async (context) => {
      const { app } = await createForwardingApp(context, { environment });
      assert.equal((await app.inject(request)).statusCode, expectedStatus);
    });
  }
});

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };
  const createForwardedRequest = (address: string) => ({
    url: SEARCH_URL,
    headers: { 'x-forwarded-for': address },
  });

  test('answers 429 with Retry-After', async (context) => {
    const { app } = await createForwardingApp(context, { environment });
    await app.inject(SEARCH_URL);
    const response = await app.inject(SEARCH_URL);
    assert.deepEqual([response.statusCode, response.json().code], [429, 'rate_limited']);
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  test('counts requests with a wrong key', async (context) => {
    const { app } = await createForwardingApp(context, {
      environment: { ...environment, API_KEYS: 'key' },
    });
    await app.inject(SEARCH_URL);
    assert.equal((await app.inject(SEARCH_URL)).statusCode, 429);
  });

  test('ignores X-Forwarded-For by default', async (context) => {
    const { app } = await createForwardingApp(context, { environment });
    await app.inject(createForwardedRequest('192.0.2.1'));
    assert.equal((await app.inject(createForwardedRequest('192.0.2.2'))).statusCode, 429);
  });

  test('counts each client of a trusted proxy separately', async (context) => {
    const { app } = await createForwardingApp(context, {
      environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' },
    });
    await app.inject(createForwardedRequest('192.0.2.1'));
    assert.equal((await app.inject(createForwardedRequest('192.0.2.2'))).statusCode, 200);
  });
});
