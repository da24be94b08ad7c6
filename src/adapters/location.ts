import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationFix, LocationPermission } from '../domain/locationFix';
import type { LocationService, Services } from '../services';
import type { LocationPermissionService } from './locationPermission';

const FIX_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 15_000;

interface NativeWatch {
  id: number;
  permission: LocationPermission;
}

/**
 * All listeners share one native watch. The library applies only the first watch's options, and
 * reuses the id of a running watch once an earlier one has been cleared.
 */
export function createLocationService(
  permissions: LocationPermissionService,
  { appState, clock, logger }: Pick<Services, 'appState' | 'clock' | 'logger'>,
): LocationService {
  const listeners = new Set<(fix: LocationFix) => void>();
  let watch: NativeWatch | null = null;
  let cancelRestart: (() => void) | null = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // Gives a first fix indoors too. Without Play services the library uses the GPS provider.
    locationProvider: 'playServices',
  });

  function reportFix({ coords, timestamp }: GeolocationResponse): void {
    clearRestart();
    // iOS marks invalid coordinates with a negative accuracy, and an unknown speed with -1.
    if (coords.accuracy < 0) return;
    const fix: LocationFix = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
      timestampMs: timestamp,
    };
    [...listeners].forEach((listener) => listener(fix));
  }

  /** On Android, a watch that started with location switched off never recovers by itself. */
  function scheduleRestart(): void {
    cancelRestart ??= clock.scheduleTimeout(() => {
      stopWatch();
      refreshWatch();
    }, RESTART_DELAY_MS);
  }

  function clearRestart(): void {
    cancelRestart?.();
    cancelRestart = null;
  }

  function stopWatch(): void {
    clearRestart();
    if (watch) Geolocation.clearWatch(watch.id);
    watch = null;
  }

  function applyPermission(permission: LocationPermission): void {
    if (listeners.size === 0 || watch?.permission === permission) return;
    stopWatch();
    // Without permission, the Play services provider throws an uncaught SecurityException.
    if (permission === 'denied' || permission === 'undetermined') return;
    const id = Geolocation.watchPosition(reportFix, scheduleRestart, {
      // Android's GPS provider is an error with approximate permission.
      enableHighAccuracy: permission === 'precise',
      // The default of 100 m gives a parked car no second fix.
      distanceFilter: 0,
      maximumAge: 0,
      interval: FIX_INTERVAL_MS,
    });
    watch = { id, permission };
  }

  function refreshWatch(): void {
    permissions.getPermission().then(applyPermission, (error: unknown) => {
      logger.logWarning('Failed to read the location permission', error);
    });
  }

  // The parent may have changed the permission in the system settings.
  appState.subscribe(() => {
    if (appState.getSnapshot() === 'active') refreshWatch();
  });

  return {
    getPermission: permissions.getPermission,
    async requestPermission() {
      const permission = await permissions.requestPermission();
      applyPermission(permission);
      return permission;
    },
    watchPosition(listener) {
      listeners.add(listener);
      refreshWatch();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopWatch();
      };
    },
  };
}
