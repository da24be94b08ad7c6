import type { Clock } from '../../src/services';

export interface SteppedClock extends Clock {
  /** Moves time forward, and runs each timeout that becomes due at its own time. */
  advanceTime: (durationMs: number) => void;
}

export function createSteppedClock(startWallTimeMs: number): SteppedClock {
  const timeouts: { dueAtMs: number; callback: () => void }[] = [];
  let elapsedMs = 0;

  return {
    getWallTimeMs: () => startWallTimeMs + elapsedMs,
    getMonotonicTimeMs: () => elapsedMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueAtMs: elapsedMs + Math.max(0, Math.ceil(delayMs)), callback };
      timeouts.push(timeout);
      timeouts.sort((a, b) => a.dueAtMs - b.dueAtMs);
      return () => {
        if (timeouts.includes(timeout)) timeouts.splice(timeouts.indexOf(timeout), 1);
      };
    },
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (let next = timeouts[0]; next && next.dueAtMs <= endMs; next = timeouts[0]) {
        timeouts.shift();
        elapsedMs = next.dueAtMs;
        next.callback();
      }
      elapsedMs = endMs;
    },
  };
}
