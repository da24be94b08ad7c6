import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createForwardingApp } from './testing/mockUpstream';
import { EXAMPLETOWN, MUELLERDORF } from './testing/testApp';

// The mocks' responses have the shapes in Pelias's and Valhalla's API references.

describe('PELIAS_URL', () => {
  test('sends the text, size and focus to /v1/autocomplete', async (context) => {
    const { search, requests } = await createForwardingApp(context);
    await search('Café & Zoo');
    assert.equal(
      requests[0]?.url,
      '/v1/autocomplete?text=Caf%C3%A9+%26+Zoo&size=10&focus.point.lat=45&focus.point.lon=-20',
    );
  });

  test("returns only the contract's fields", async (context) => {
    const properties = { label: 'Zoo, Town', name: 'Zoo', locality: 'Town' };
    const feature = {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [-20, 45] },
      properties,
    };
    const body = {
      geocoding: { version: '0.2', query: { text: 'zoo' } },
      type: 'FeatureCollection',
      features: [
        {
          ...feature,
          properties: { ...properties, gid: 'openstreetmap:venue:node/1', layer: 'venue' },
        },
      ],
      bbox: [-20, 45, -20, 45],
    };
    const { search } = await createForwardingApp(context, { body });
    assert.deepEqual((await search('zoo')).json(), {
      type: 'FeatureCollection',
      features: [feature],
    });
  });

  test('answers 400 when Pelias rejects the text', async (context) => {
    const body = {
      geocoding: { errors: ["invalid param 'text': text length, must be >0"] },
      type: 'FeatureCollection',
      features: [],
    };
    const { search } = await createForwardingApp(context, { status: 400, body });
    assert.equal((await search('""')).statusCode, 400);
  });

  for (const [description, upstream] of [
    ['fails', { status: 502 }],
    ['rejects our credentials', { status: 401 }],
    ['answers in another shape', { body: { results: [] } }],
  ] as const) {
    test(`answers 503 when Pelias ${description}`, async (context) => {
      const { search } = await createForwardingApp(context, upstream);
      assert.equal((await search('zoo')).statusCode, 503);
    });
  }
});

describe('VALHALLA_URL', () => {
  const summary = { time: 600.5, length: 7.9 };
  const body = {
    trip: {
      status: 0,
      units: 'kilometers',
      summary: { ...summary, cost: 700 },
      legs: [{ shape: '??', summary }],
    },
  };

  test('posts the locations with snapping limits to /route', async (context) => {
    const { route, requests } = await createForwardingApp(context, { body });
    await route(EXAMPLETOWN, MUELLERDORF);
    assert.deepEqual([requests[0]?.method, requests[0]?.url], ['POST', '/route']);
    assert.deepEqual(JSON.parse(requests[0]?.body ?? ''), {
      locations: [
        { ...EXAMPLETOWN, search_cutoff: 1000, radius: 30 },
        { ...MUELLERDORF, search_cutoff: 3000 },
      ],
      costing: 'auto',
      units: 'kilometers',
      directions_type: 'none',
    });
  });

  test("returns only the contract's fields", async (context) => {
    const { route } = await createForwardingApp(context, { body });
    assert.deepEqual((await route(EXAMPLETOWN, MUELLERDORF)).json(), { trip: { summary } });
  });

  for (const [errorCode, status, expectedCode] of [
    [171, 400, 'no_road_nearby'],
    [442, 400, 'no_route'],
    [154, 400, 'no_route'],
    [125, 400, 'unavailable'],
    [499, 500, 'unavailable'],
  ] as const) {
    test(`reports Valhalla's error ${errorCode} as ${expectedCode}`, async (context) => {
      const error = {
        error_code: errorCode,
        error: 'Message',
        status_code: status,
        status: 'Status',
      };
      const { route } = await createForwardingApp(context, { status, body: error });
      assert.equal((await route(EXAMPLETOWN, MUELLERDORF)).json().code, expectedCode);
    });
  }
});

test('/health answers 503 when an upstream engine fails', async (context) => {
  const { app } = await createForwardingApp(context, { status: 500 });
  assert.equal((await app.inject('/health')).statusCode, 503);
});
