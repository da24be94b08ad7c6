import { timeoutManager } from '@tanstack/react-query';
import type { Clock } from '../../src/services';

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
