import type { LocationFix } from '../domain/locationFix';
import type { Unsubscribe } from '../domain/observableValue';
import { isValidFix } from '../domain/trip/fixes';
import type { Services } from '../services';

const FIRST_FIX_TIMEOUT_MS = 10_000;

type PositionServices = Pick<Services, 'location' | 'clock'>;

/** The first valid fix, or null after 10 s without one. It does not ask for the permission. */
export function getCurrentPosition(services: PositionServices): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const stopWaiting = waitForFix(services, resolve, () => {
      stopWaiting();
      resolve(null);
    });
  });
}

/** Calls `onFix` once, with the first valid fix. It goes on waiting after `onTimeout`. */
export function waitForFix(
  { location, clock }: PositionServices,
  onFix: (fix: LocationFix) => void,
  onTimeout: () => void,
): Unsubscribe {
  let isWaiting = true;
  const cancelTimeout = clock.scheduleTimeout(onTimeout, FIRST_FIX_TIMEOUT_MS);
  const stopWatching = location.watchPosition((fix) => {
    if (!isValidFix(fix)) return;
    // Deferred, because a cached fix can be reported before `watchPosition` returns.
    void Promise.resolve().then(() => {
      if (!isWaiting) return;
      stopWaiting();
      onFix(fix);
    });
  });

  function stopWaiting(): void {
    if (!isWaiting) return;
    isWaiting = false;
    cancelTimeout();
    stopWatching();
  }

  return stopWaiting;
}
