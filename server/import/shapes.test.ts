import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSquare } from '../testing/createSquare';
import { getPosition, isClosed } from './shapes';

test('an outline with a gap is not closed', () => {
  assert.equal(isClosed([createSquare(0, 1).slice(1)]), false);
});

test('an area of separate parts lies in its largest part', () => {
  assert.deepEqual(getPosition([createSquare(0, 1), createSquare(10, 2)]), { lat: 11, lon: 11 });
});
