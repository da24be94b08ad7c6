import { getInputLevel } from './inputLevel';

test.each([
  ['no samples', [], 0],
  ['silence', [0, 0], 0],
  ['-20 dB', [0.1, -0.1], 0.6],
  ['full scale', [1, -1], 1],
  ['clipping', [2, -2], 1],
])('the level of %s', (_description, samples, expected) => {
  expect(getInputLevel(Float32Array.from(samples))).toBeCloseTo(expected);
});
