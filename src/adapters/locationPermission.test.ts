import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { createLocationPermissionService } from './locationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function createService(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createLocationPermissionService();
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)('maps the status %s to %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValueOnce(status);
    expect(await createService('ios').getPermission()).toBe(expected);
    // The accuracy check rejects without permission.
    expect(checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test.each([
    ['full', 'precise'],
    ['reduced', 'approximate'],
  ] as const)('maps a grant with %s accuracy to %s', async (accuracy, expected) => {
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce(accuracy);
    expect(await createService('ios').requestPermission()).toBe(expected);
    expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
  });
});

describe('on Android', () => {
  test.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'undetermined'],
  ])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
    jest.mocked(checkMultiple).mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse });
    expect(await createService('android').getPermission()).toBe(expected);
  });

  test('requests fine and coarse location together', async () => {
    await createService('android').requestPermission();
    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('still reports a refusal in the next check', async () => {
    const service = createService('android');
    jest.mocked(requestMultiple).mockResolvedValueOnce({ [FINE]: 'blocked', [COARSE]: 'blocked' });
    jest.mocked(checkMultiple).mockResolvedValueOnce({ [FINE]: 'denied', [COARSE]: 'denied' });
    expect(await service.requestPermission()).toBe('denied');
    expect(await service.getPermission()).toBe('denied');
  });
});
