import type { Clock } from '../services';

/**
 * A clock that never goes back and never stops. It follows the monotonic clock in the foreground,
 * where the wall clock can be reset, and the wall clock in the background, where the other stops.
 */
export interface TripClock {
  getTimeMs: () => number;
  /** The wall clock minus this clock. */
  getWallOffsetMs: () => number;
  setForeground: (isForeground: boolean) => void;
}

/** Starts in the background, at the wall time or at `minTimeMs`, whichever is later. */
export function createTripClock(clock: Clock, minTimeMs: number): TripClock {
  let readSourceMs = (): number => clock.getWallTimeMs();
  let lastSourceMs = readSourceMs();
  let timeMs = Math.max(lastSourceMs, minTimeMs);

  function getTimeMs(): number {
    const sourceMs = readSourceMs();
    timeMs += Math.max(0, sourceMs - lastSourceMs);
    lastSourceMs = sourceMs;
    return Math.round(timeMs);
  }

  return {
    getTimeMs,
    getWallOffsetMs: () => Math.round(clock.getWallTimeMs()) - getTimeMs(),
    setForeground(isForeground) {
      getTimeMs();
      readSourceMs = () => (isForeground ? clock.getMonotonicTimeMs() : clock.getWallTimeMs());
      lastSourceMs = readSourceMs();
    },
  };
}
