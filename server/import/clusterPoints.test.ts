import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clusterPoints } from './clusterPoints';

test('a chain of near points is one cluster, and a distant point another', () => {
  const points = [0.005, 0.025, 0.015, 0.5].map((lat) => ({ lat, lon: 0 }));
  assert.deepEqual(
    clusterPoints(points).map(({ length }) => length),
    [3, 1],
  );
});
