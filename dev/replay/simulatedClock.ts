import { timeoutManager } from '@tanstack/react-query';
import type { Clock } from '../../src/services';

const START_WALL_TIME_MS = Date.UTC(2027, 5, 12, 9);

export interface SimulatedClock extends Clock {
  /** Moves time on without running any timeout. */
  advanceTime: (durationMs: number) => void;
  /** Runs the timeouts that are due, and returns whether there were any. */
  runDueTimeouts: () => boolean;
  shiftWallTime: (offsetMs: number) => void;
  /** While suspended, as in the background, the monotonic clock and the timeouts stand still. */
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

// React Query has one global timeout provider, and reports an error when it is replaced.
let queryClock: Clock;
let lastTimeoutId = 0;
const cancellersById = new Map<number, () => void>();

function clearQueryTimeout(timeoutId = 0): void {
  cancellersById.get(timeoutId)?.();
  cancellersById.delete(timeoutId);
}

const queryTimeoutProvider = {
  setTimeout(callback: () => void, delayMs: number): number {
    const timeoutId = ++lastTimeoutId;
    const cancelTimeout = queryClock.scheduleTimeout(() => {
      cancellersById.delete(timeoutId);
      callback();
    }, delayMs);
    cancellersById.set(timeoutId, cancelTimeout);
    return timeoutId;
  },
  clearTimeout: clearQueryTimeout,
  setInterval(): never {
    throw new Error('The simulated clock does not support refetchInterval');
  },
  clearInterval: clearQueryTimeout,
};

/** Makes React Query's retry delay run on `clock`. */
export function setQueryClock(clock: Clock): void {
  queryClock = clock;
  timeoutManager.setTimeoutProvider(queryTimeoutProvider);
}
