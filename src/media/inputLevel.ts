/** The quietest input that moves the meter, in decibels below full scale. */
const METER_RANGE_DB = 50;

/** The loudness of `samples` from 0 to 1, on a decibel scale, so that quiet speech shows too. */
export function getInputLevel(samples: Float32Array): number {
  if (samples.length === 0) return 0;
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const levelDb = 10 * Math.log10(meanSquare);
  return Math.min(Math.max(1 + levelDb / METER_RANGE_DB, 0), 1);
}
