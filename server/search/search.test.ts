import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { SearchResponse } from '@child-travel-time/contract/search';
import { createSharedTestApp } from '../testing/sharedTestApp';
import { MUELLERDORF } from '../testing/testApp';

const server = createSharedTestApp();

const ZOO = 'Seaside Zoo, Harbour Avenue, Exampletown';
const TOY_MUSEUM = 'Toy Museum, Church Lane, Exampletown';
const RAILWAY_MUSEUM = 'Eisenbahnmuseum, Bahnhofstraße, Müllerdorf';
const CHURCH = "St. Mary's Church, Church Lane, Exampletown";

describe('the first result', () => {
  for (const [description, text, expectedLabel] of [
    ['a town', 'Exampletown', 'Exampletown'],
    ['a venue', 'Seaside Zoo', ZOO],
    ['a venue and its town', 'Freshway Müllerdorf', 'Freshway, Küstenstraße, Müllerdorf'],
    ['a town and then a venue', 'Müllerdorf, Freshway', 'Freshway, Küstenstraße, Müllerdorf'],
    ['a street', 'Church Lane', 'Church Lane, Exampletown'],
    ['an address with the number first', '12 High Street', '12 High Street, Exampletown'],
    ['an address with the number last', 'Bahnhofstraße 7', 'Bahnhofstraße 7, Müllerdorf'],
    ['an address with a postcode', '12 High Street, EX1 2AB', '12 High Street, Exampletown'],
    [
      'an address with an unknown country',
      '12 High Street, Far Isles',
      '12 High Street, Exampletown',
    ],
    ['a house number with a spaced suffix', '12 A High Street', '12a High Street, Exampletown'],
    ['a house number inside a range', '22 High Street', '22 High Street, Exampletown'],
    ['a house number without a space', 'Bahnhofstraße7', 'Bahnhofstraße 7, Müllerdorf'],
    ['an address whose street is a relation', '5 Church Lane', '5 Church Lane, Exampletown'],
    ['an unknown postcode', '12 High Street, ZZ9 9ZZ, Exampletown', '12 High Street, Exampletown'],
    ['an unknown house number', '99 High Street', 'High Street, Exampletown'],
    ['a postcode', '54321', '54321, Müllerdorf'],
    ['a postcode without its space', 'ex12ab', 'EX1 2AB, Exampletown'],
    ['an unfinished word', 'Seaside Z', ZOO],
    ['a missing letter', 'Exampltown', 'Exampletown'],
    ['an extra letter', 'Seasside Zoo', ZOO],
    ['a wrong letter', 'Toy Mudeum', TOY_MUSEUM],
    ['transposed letters', 'Exampeltown', 'Exampletown'],
    ['a typo in an unfinished word', 'Eisnebahnm', RAILWAY_MUSEUM],
    ['a transposed ß', 'Bahnhofstrßae', 'Bahnhofstraße, Müllerdorf'],
    ['a typo in Cyrillic', 'Мюллердарф', 'Müllerdorf'],
    ['a missing accent', 'mullerdorf', 'Müllerdorf'],
    ['a transliterated accent', 'MUELLERDORF', 'Müllerdorf'],
    ['a missing space', 'seasidezoo', ZOO],
    ['an extra hyphen', 'Eisenbahn-Museum', RAILWAY_MUSEUM],
    ['a missing apostrophe', 'st marys', CHURCH],
    ['an abbreviated word', 'Coast Rd', 'Coast Road, Exampletown'],
    ['an abbreviated compound', 'Bahnhofstr. 7', 'Bahnhofstraße 7, Müllerdorf'],
    ['a word that the map abbreviates', 'Saint Mary', CHURCH],
    ['a connecting word', 'the zoo in Exampletown', ZOO],
    ['an alternative name', 'Old Dollhouse', TOY_MUSEUM],
    ['part of a Japanese name', '博物館', TOY_MUSEUM],
    ['a brand', 'Petrolia', 'Petrolia, Coast Road, Exampletown'],
    ['a category in English', 'playground', 'Playground, Church Lane, Exampletown'],
    ['a category in German', 'Spielplatz', 'Spielplatz, Church Lane, Exampletown'],
    ['a category in French', 'musée', TOY_MUSEUM],
    ['a category in Spanish', 'gasolinera', 'Petrolia, Coast Road, Exampletown'],
    ['a category in the plural', 'museums near me', TOY_MUSEUM],
    ['a category with a typo', 'playgruond', 'Playground, Church Lane, Exampletown'],
    ['a category and a town', 'playground Müllerdorf', 'Piratenschiff, Bahnhofstraße, Müllerdorf'],
  ] as const) {
    test(`for ${description}`, async () => {
      assert.equal((await server.searchLabels(text))[0], expectedLabel);
    });
  }
});

test('returns the position of an address as [lon, lat]', async () => {
  const { features } = (await server.search('12 High Street')).json();
  assert.deepEqual(features[0], {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [-20.004, 45.0005] },
    properties: {
      label: '12 High Street, Exampletown',
      name: '12 High Street',
      locality: 'Exampletown',
    },
  });
});

test('ranks the nearer of two places with one name first', async () => {
  assert.deepEqual(await server.searchLabels('Freshway', MUELLERDORF), [
    'Freshway, Küstenstraße, Müllerdorf',
    'Freshway, High Street, Exampletown',
  ]);
});

test('lists the members of a category by distance, named or not', async () => {
  const { features } = (await server.search('playground')).json<SearchResponse>();
  assert.deepEqual(
    features.map(({ geometry }) => geometry.coordinates),
    [
      [-20.0004, 45.002],
      [-20.0004, 45.009],
      [-19.9004, 45.003],
    ],
  );
});

test('numbers the second unnamed member of a category on one street', async () => {
  assert.equal(
    (await server.searchLabels('playground'))[1],
    'Playground (2), Church Lane, Exampletown',
  );
});

test('lists a distant city that is typed exactly', async () => {
  assert.ok((await server.searchLabels('Harbour')).includes('Harbour'));
});

test('merges a venue that is mapped as a point and as an area', async () => {
  assert.deepEqual(await server.searchLabels('Seaside Zoo'), [ZOO]);
});

test('omits a sign that is named after its town', async () => {
  assert.deepEqual(await server.searchLabels('Exampletown'), ['Exampletown']);
});

test('lists a station that is named after its town', async () => {
  assert.deepEqual(await server.searchLabels('Müllerdorf'), [
    'Müllerdorf',
    'Müllerdorf, Bahnhofstraße',
  ]);
});

test('searches without a focus', async () => {
  assert.deepEqual(await server.searchLabels('Toy Museum', null), [TOY_MUSEUM]);
});

test('returns at most `size` results', async () => {
  const response = await server.app.inject('/places/search?text=playground&size=2');
  assert.equal(response.json().features.length, 2);
});

test('returns no results for unknown text', async () => {
  assert.deepEqual(await server.searchLabels('qwxzv'), []);
});

describe('answers 200', () => {
  for (const text of [
    `O'Brien "quoted"`,
    "'; DROP TABLE places; --",
    'back\\slash\\',
    'a & b | !c <-> (d):*',
    '{NULL},%_',
    'zoo\u0000\u0000',
    '🎠🚗',
    '\u0301\u0301',
    'constructor __proto__',
    'ﷺ'.repeat(100),
    '𠮷'.repeat(50),
    'a'.repeat(100),
    '1 '.repeat(50),
  ]) {
    test(`for the text ${JSON.stringify(text.slice(0, 26))}`, async () => {
      assert.equal((await server.search(text)).statusCode, 200);
    });
  }

  test('for a percent-encoded lone surrogate', async () => {
    assert.equal((await server.app.inject('/places/search?text=zoo%ED%A0%80')).statusCode, 200);
  });

  for (const focus of [
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
    { lat: -45, lon: 160 },
    { lat: 5e-324, lon: 1e-300 },
  ]) {
    test(`for the focus ${focus.lat}, ${focus.lon}`, async () => {
      assert.deepEqual(await server.searchLabels('Seaside Zoo', focus), [ZOO]);
    });
  }
});
