import { assertReleaseConfig } from './releaseConfig';

const validConfig = { BACKEND_URL: 'https://backend.example/v1/', API_KEY: 'key' };

test('accepts an HTTPS URL with an API key', () => {
  expect(() => assertReleaseConfig(validConfig)).not.toThrow();
});

test.each([
  undefined,
  'http://backend.example',
  'backend.example',
  'https://',
  'https://backend.example ',
  'https://backend.example?a=1',
])('rejects the BACKEND_URL %p', (BACKEND_URL) => {
  expect(() => assertReleaseConfig({ ...validConfig, BACKEND_URL })).toThrow('BACKEND_URL');
});

test.each([undefined, '', 'key\n'])('rejects the API_KEY %p', (API_KEY) => {
  expect(() => assertReleaseConfig({ ...validConfig, API_KEY })).toThrow('API_KEY');
});
