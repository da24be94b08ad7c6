import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSquare } from '../testing/createSquare';
import { Polygon } from './polygon';

test('a polygon excludes its hole', () => {
  const polygon = new Polygon([createSquare(0, 3), createSquare(1, 1)]);
  assert.deepEqual(polygon.getIntervals(1.5), [
    { west: 0, east: 1 },
    { west: 2, east: 3 },
  ]);
});

test('a polygon follows slanted edges, also at the latitude of a vertex', () => {
  const diamond = new Polygon([
    [
      [0, 2],
      [2, 4],
      [4, 2],
    ],
    [
      [0, 2],
      [2, 0],
      [4, 2],
    ],
  ]);
  assert.deepEqual(
    [1, 2, 3].flatMap((lat) => diamond.getIntervals(lat)),
    [
      { west: 1, east: 3 },
      { west: 0, east: 4 },
      { west: 1, east: 3 },
    ],
  );
});
