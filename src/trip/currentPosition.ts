import type { LocationFix } from '../domain/locationFix';
import type { Unsubscribe } from '../domain/observableValue';
import { isAccurateFix, isValidFix } from '../domain/trip/fixes';
import type { LocationService, Services } from '../services';

const FIRST_FIX_TIMEOUT_MS = 10_000;
/** A receiver that has just started often reports a cell tower's position before its own. */
const ACCURATE_FIX_TIMEOUT_MS = 3000;

type PositionServices = Pick<Services, 'location' | 'clock'>;

/** The fix that `waitForFix` selects, or null on timeout. It does not request the permission. */
export function getCurrentPosition(services: PositionServices): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const stopWaiting = waitForFix(services, resolve, () => {
      stopWaiting();
      resolve(null);
    });
  });
}

/** Like `getCurrentPosition`, but never an approximate fix: a wrong home would prevent arrival. */
export function getAccuratePosition({
  location,
  clock,
}: PositionServices): Promise<LocationFix | null> {
  const watchPosition: LocationService['watchPosition'] = (listener) =>
    location.watchPosition((fix) => {
      if (isAccurateFix(fix)) listener(fix);
    });
  return getCurrentPosition({ location: { ...location, watchPosition }, clock });
}

/**
 * Calls `onFix` once: with the first accurate fix, or with an approximate one if no accurate one
 * follows soon. It keeps waiting after `onTimeout`.
 */
export function waitForFix(
  { location, clock }: PositionServices,
  onFix: (fix: LocationFix) => void,
  onTimeout: () => void,
): Unsubscribe {
  let isWaiting = true;
  let hasApproximateFix = false;
  let cancelTimeout = clock.scheduleTimeout(onTimeout, FIRST_FIX_TIMEOUT_MS);
  const stopWatching = location.watchPosition((fix) => {
    // Deferred, because a cached fix can be reported before `watchPosition` returns.
    void Promise.resolve(fix).then(handleFix);
  });

  function handleFix(fix: LocationFix): void {
    if (!isWaiting || !isValidFix(fix)) return;
    if (isAccurateFix(fix)) {
      acceptFix(fix);
    } else if (!hasApproximateFix) {
      hasApproximateFix = true;
      cancelTimeout();
      cancelTimeout = clock.scheduleTimeout(() => acceptFix(fix), ACCURATE_FIX_TIMEOUT_MS);
    }
  }

  function acceptFix(fix: LocationFix): void {
    stopWaiting();
    onFix(fix);
  }

  function stopWaiting(): void {
    if (!isWaiting) return;
    isWaiting = false;
    cancelTimeout();
    stopWatching();
  }

  return stopWaiting;
}
