import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clusterPoints } from './clusterPoints';
import { Polygon } from './polygon';
import { getPosition, isClosed, type Line } from './shapes';

function createSquare(corner: number, size: number): Line {
  const far = corner + size;
  return [
    [corner, corner],
    [far, corner],
    [far, far],
    [corner, far],
    [corner, corner],
  ];
}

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

test('an outline with a gap is not closed', () => {
  assert.equal(isClosed([createSquare(0, 1).slice(1)]), false);
});

test('an area of separate parts lies in its largest part', () => {
  assert.deepEqual(getPosition([createSquare(0, 1), createSquare(10, 2)]), { lat: 11, lon: 11 });
});

test('a chain of near points is one cluster, and a distant point another', () => {
  const points = [0.005, 0.025, 0.015, 0.5].map((lat) => ({ lat, lon: 0 }));
  assert.deepEqual(
    clusterPoints(points).map(({ length }) => length),
    [3, 1],
  );
});
