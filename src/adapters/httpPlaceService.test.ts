import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createHttpPlaceService } from './httpPlaceService';

const from = { lat: 47.1, lon: 9.5 };
const to = { lat: 47.2, lon: 9.6 };
const searchResponse = { type: 'FeatureCollection', features: [] };
const routeResponse = { trip: { summary: { time: 600, length: 12 } } };
const { signal } = new AbortController();

let requests: (Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: string })[];
let sendResponse: (response: ServerResponse) => void;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  requests.push({ method, url, headers, body: await text(request) });
  sendResponse(response);
});

function createService(apiKey?: string) {
  const { port } = server.address() as AddressInfo;
  return createHttpPlaceService({ baseUrl: `http://127.0.0.1:${port}/v1/`, apiKey });
}

function setResponse(body: unknown, status = 200, headers = {}) {
  sendResponse = (response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  requests = [];
  setResponse(searchResponse);
});

test('encodes the search text and the focus after the base path', async () => {
  await createService().search('Café & Zoo', from, { signal });
  expect(requests[0]?.url).toBe(
    '/v1/places/search?text=Caf%C3%A9+%26+Zoo&size=10&focus.point.lat=47.1&focus.point.lon=9.5',
  );
});

test('omits a null focus', async () => {
  await createService().search('zoo', null, { signal });
  expect(requests[0]?.url).toBe('/v1/places/search?text=zoo&size=10');
});

test('forbids caches to store a search', async () => {
  await createService().search('zoo', null, { signal });
  expect(requests[0]?.headers['cache-control']).toBe('no-store');
});

test('sends the API key only when there is one', async () => {
  await createService('key').search('zoo', null, { signal });
  await createService().search('zoo', null, { signal });
  expect(requests.map(({ headers }) => headers['x-api-key'])).toEqual(['key', undefined]);
});

test('posts only the coordinates of a place', async () => {
  setResponse(routeResponse);
  const place = { ...to, label: 'Grandma' };
  const result = await createService().route(from, place, { signal, includeShape: true });

  expect(result).toEqual(routeResponse);
  expect(requests[0]).toMatchObject({
    method: 'POST',
    url: '/v1/routes/eta',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ locations: [from, to], costing: 'auto', includeShape: true }),
  });
});

test.each([
  [{ 'Retry-After': '30' }, 30],
  [{ 'Retry-After': 'Fri, 31 Dec 2027 23:59:59 GMT' }, null],
  [{}, null],
])('rejects status 429 with the headers %j as retryAfterSec %p', async (headers, retryAfterSec) => {
  setResponse({}, 429, headers);
  await expect(createService().search('zoo', null, { signal })).rejects.toMatchObject({
    name: 'BackendError',
    httpStatus: 429,
    retryAfterSec,
  });
});

test('rejects a response that breaks the contract', async () => {
  setResponse({ trip: { summary: { time: -1, length: 12 } } });
  await expect(
    createService().route(from, to, { signal, includeShape: false }),
  ).rejects.toMatchObject({ name: 'ZodError' });
});

test('rejects when the signal aborts a request in flight', async () => {
  const controller = new AbortController();
  sendResponse = () => controller.abort();
  await expect(createService().search('zoo', null, controller)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
