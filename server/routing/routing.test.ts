import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { createSharedTestApp } from '../testing/sharedTestApp';
import { EXAMPLETOWN, MUELLERDORF } from '../testing/testApp';

const server = createSharedTestApp();

test('returns only the summary without includeShape', async () => {
  const { trip } = (await server.route(EXAMPLETOWN, MUELLERDORF)).json();
  assert.deepEqual(Object.keys(trip), ['summary']);
});

test('returns the length in kilometres', async () => {
  const { trip } = (await server.route(EXAMPLETOWN, MUELLERDORF)).json();
  assert.equal(trip.summary.length.toFixed(1), '7.9');
});

test('returns the time in seconds', async () => {
  const { trip } = (await server.route(EXAMPLETOWN, MUELLERDORF)).json();
  // 0.8 km at 50 km/h and 7.1 km at 80 km/h take 375 s, before delays at junctions.
  assert.ok(trip.summary.time > 370 && trip.summary.time < 450, `time is ${trip.summary.time}`);
});

test('returns the shape as polyline6 with includeShape', async () => {
  const { trip } = (await server.route(EXAMPLETOWN, MUELLERDORF, { includeShape: true })).json();
  const points = polyline.decode(trip.legs[0].shape, 6);
  assert.deepEqual(
    [points[0], points.at(-1)],
    [
      [45, -20],
      [45, -19.9],
    ],
  );
});

test('returns maneuvers with only their time and shape indexes', async () => {
  const { trip } = (await server.route(EXAMPLETOWN, MUELLERDORF, { includeShape: true })).json();
  assert.deepEqual(Object.keys(trip.legs[0].maneuvers[0]), [
    'time',
    'begin_shape_index',
    'end_shape_index',
  ]);
});

test('returns a time of zero from a point to itself', async () => {
  const point = { lat: 45, lon: -19.98 };
  const { trip } = (await server.route(point, point, { includeShape: true })).json();
  assert.equal(trip.summary.time, 0);
});

test('routes to a destination that is inside the map and 1.7 km from a road', async () => {
  assert.equal((await server.route(EXAMPLETOWN, { lat: 45.025, lon: -20 })).statusCode, 200);
});

for (const [description, from, to, expectedCode] of [
  ['a destination far outside the map', EXAMPLETOWN, { lat: 10, lon: 10 }, 'no_road_nearby'],
  ['a destination just outside the map', EXAMPLETOWN, { lat: 44.99, lon: -20 }, 'no_road_nearby'],
  ['an origin just outside the map', { lat: 44.993, lon: -20 }, MUELLERDORF, 'no_road_nearby'],
  ['an origin 1.7 km from a road', { lat: 45.025, lon: -20 }, MUELLERDORF, 'no_road_nearby'],
  ['a destination that no road connects', EXAMPLETOWN, { lat: 48, lon: -24.995 }, 'no_route'],
  ['a destination beyond the distance limit', EXAMPLETOWN, { lat: -45, lon: 160 }, 'no_route'],
  [
    'the corner of the coordinate range',
    { lat: 90, lon: 180 },
    { lat: 90, lon: -180 },
    'no_road_nearby',
  ],
] as const) {
  test(`answers 422 for ${description}`, async () => {
    const response = await server.route(from, to);
    assert.deepEqual([response.statusCode, response.json().code], [422, expectedCode]);
  });
}

test('answers 503 to the routes that do not fit in the queue', async () => {
  const routes = Array.from({ length: 400 }, () => server.route(EXAMPLETOWN, MUELLERDORF));
  const statusCodes = (await Promise.all(routes)).map(({ statusCode }) => statusCode);
  assert.deepEqual(new Set(statusCodes), new Set([200, 503]));
});
