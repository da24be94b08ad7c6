import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfig } from './config';

test('defaults to loopback, port 8080 and 600 requests per minute', () => {
  const { HOST, PORT, RATE_LIMIT_PER_MINUTE } = parseConfig({});
  assert.deepEqual([HOST, PORT, RATE_LIMIT_PER_MINUTE], ['127.0.0.1', 8080, 600]);
});

test('treats an empty variable as unset', () => {
  assert.equal(parseConfig({ PORT: '' }).PORT, 8080);
});

test('splits and trims API_KEYS', () => {
  assert.deepEqual(parseConfig({ API_KEYS: 'first, second,' }).API_KEYS, ['first', 'second']);
});

for (const host of ['0.0.0.0', '::', '192.0.2.1', '127.example.com']) {
  test(`requires API_KEYS for HOST ${host}`, () => {
    assert.throws(() => parseConfig({ HOST: host, API_KEYS: ',' }), /API_KEYS: required/);
  });
}

for (const variable of ['PORT', 'DATABASE_URL', 'PELIAS_URL', 'TRUSTED_PROXIES']) {
  test(`names ${variable} when its value is invalid`, () => {
    assert.throws(() => parseConfig({ [variable]: 'invalid' }), new RegExp(`${variable}: `));
  });
}
