import type { Clock } from '../../src/services';

const START_WALL_TIME_MS = Date.UTC(2027, 5, 12, 9);

export interface SimulatedClock extends Clock {
  /** Advances time without running any timeout. */
  advanceTime: (durationMs: number) => void;
  /** Runs the timeouts that are due, and returns whether there were any. */
  runDueTimeouts: () => boolean;
  shiftWallTime: (offsetMs: number) => void;
  /** While suspended, as in the background, the monotonic clock and the timeouts are frozen. */
  setSuspended: (isSuspended: boolean) => void;
  getTimeoutCount: () => number;
}

export function createSimulatedClock(): SimulatedClock {
  const timeouts = new Set<{ dueAtMs: number; callback: () => void }>();
  let wallTimeMs = START_WALL_TIME_MS;
  let monotonicTimeMs = 0;
  let isSuspended = false;

  return {
    getWallTimeMs: () => wallTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueAtMs: monotonicTimeMs + delayMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },
    advanceTime(durationMs) {
      wallTimeMs += durationMs;
      if (!isSuspended) monotonicTimeMs += durationMs;
    },
    runDueTimeouts() {
      if (isSuspended) return false;
      const dueTimeouts = [...timeouts]
        .filter((timeout) => timeout.dueAtMs <= monotonicTimeMs)
        .sort((first, second) => first.dueAtMs - second.dueAtMs);
      for (const timeout of dueTimeouts) {
        // An earlier callback may have cancelled it.
        if (timeouts.delete(timeout)) timeout.callback();
      }
      return dueTimeouts.length > 0;
    },
    shiftWallTime(offsetMs) {
      wallTimeMs += offsetMs;
    },
    setSuspended(value) {
      isSuspended = value;
    },
    getTimeoutCount: () => timeouts.size,
  };
}
