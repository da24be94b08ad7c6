import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission } from '../domain/locationFix';
import type { LocationService } from '../services';

export type LocationPermissionService = Pick<
  LocationService,
  'getPermission' | 'requestPermission'
>;

export function createLocationPermissionService(): LocationPermissionService {
  return Platform.OS === 'ios' ? createIosService() : createAndroidService();
}

function createIosService(): LocationPermissionService {
  const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

  async function toLocationPermission(status: PermissionStatus): Promise<LocationPermission> {
    // The library's DENIED means "not requested yet". A refusal is BLOCKED.
    if (status === RESULTS.DENIED) return 'undetermined';
    if (status !== RESULTS.GRANTED) return 'denied';
    return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
  }

  return {
    getPermission: async () => toLocationPermission(await check(permission)),
    requestPermission: async () => toLocationPermission(await request(permission)),
  };
}

function createAndroidService(): LocationPermissionService {
  const fine = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
  const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  // A check on Android cannot tell a refusal from a permission that was never requested.
  let wasRequested = false;

  function toLocationPermission(statuses: Record<string, PermissionStatus>): LocationPermission {
    if (statuses[fine] === RESULTS.GRANTED) return 'precise';
    if (statuses[coarse] === RESULTS.GRANTED) return 'approximate';
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    getPermission: async () => toLocationPermission(await checkMultiple([fine, coarse])),
    async requestPermission() {
      // Android 12 and later ignore a request for fine location that omits coarse location.
      const statuses = await requestMultiple([fine, coarse]);
      wasRequested = true;
      return toLocationPermission(statuses);
    },
  };
}
