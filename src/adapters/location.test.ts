import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import type { LocationPermission } from '../domain/locationFix';
import { createObservableValue } from '../domain/observableValue';
import type { AppState } from '../services';
import { createLocationService } from './location';
import { systemClock } from './systemClock';

const { setConfiguration, startObserving, stopObserving } = nativeModules.RNCGeolocation;
const unsubscribers: (() => void)[] = [];

function createService(permission: LocationPermission) {
  const permissions = {
    getPermission: jest.fn(async () => permission),
    requestPermission: async () => 'precise' as const,
  };
  const appState = createObservableValue<AppState>('active');
  const logger = { logWarning: jest.fn() };
  const service = createLocationService(permissions, { appState, clock: systemClock, logger });

  async function startWatch() {
    const listener = jest.fn();
    const unsubscribe = service.watchPosition(listener);
    unsubscribers.push(unsubscribe);
    await jest.advanceTimersByTimeAsync(0);
    return { listener, unsubscribe };
  }
  return { service, permissions, appState, startWatch };
}

function emitPosition(coords = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 47.1, longitude: 9.5, accuracy: 8, speed: 13, ...coords },
    timestamp: 1234,
  });
}

function emitUnavailableError() {
  DeviceEventEmitter.emit('geolocationError', { code: 2 });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe()));

test('turns off the permission prompts and background updates of the library', () => {
  createService('precise');
  expect(setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('requests a fix every second, also while parked', async () => {
  await createService('precise').startWatch();
  expect(startObserving.mock.calls).toEqual([
    [{ enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0, interval: 1000 }],
  ]);
});

test('does not request high accuracy with approximate permission', async () => {
  await createService('approximate').startWatch();
  expect(startObserving.mock.calls[0][0].enableHighAccuracy).toBe(false);
});

test.each(['denied', 'undetermined'] as const)('starts no watch while %s', async (permission) => {
  await createService(permission).startWatch();
  expect(startObserving).not.toHaveBeenCalled();
});

test('converts a native position to a fix', async () => {
  const { listener } = await createService('precise').startWatch();
  emitPosition();
  expect(listener.mock.calls).toEqual([
    [{ lat: 47.1, lon: 9.5, accuracyM: 8, speedMps: 13, timestampMs: 1234 }],
  ]);
});

test('reports the iOS speed -1 as unknown', async () => {
  const { listener } = await createService('precise').startWatch();
  emitPosition({ speed: -1 });
  expect(listener.mock.calls[0][0].speedMps).toBeNull();
});

test('drops a position that iOS marks as invalid', async () => {
  const { listener } = await createService('precise').startWatch();
  emitPosition({ accuracy: -1 });
  expect(listener).not.toHaveBeenCalled();
});

test('starts a pending watch when the request is granted', async () => {
  const { service, startWatch } = createService('undetermined');
  await startWatch();
  await service.requestPermission();
  expect(startObserving).toHaveBeenCalledTimes(1);
});

test('starts a pending watch on return from the system settings', async () => {
  const { permissions, appState, startWatch } = createService('denied');
  await startWatch();
  appState.setValue('background');
  permissions.getPermission.mockResolvedValue('precise');
  appState.setValue('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(startObserving).toHaveBeenCalledTimes(1);
});

test('starts no watch for a listener that left during the permission check', async () => {
  createService('precise').service.watchPosition(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(startObserving).not.toHaveBeenCalled();
});

test('keeps overlapping listeners independent', async () => {
  const { startWatch } = createService('precise');
  const first = await startWatch();
  const second = await startWatch();
  first.unsubscribe();
  const third = await startWatch();
  second.unsubscribe();
  emitPosition();
  const callCounts = [first, second, third].map(({ listener }) => listener.mock.calls.length);
  expect(callCounts).toEqual([0, 0, 1]);
});

test('stops the native watch with the last listener', async () => {
  const { unsubscribe } = await createService('precise').startWatch();
  unsubscribe();
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('restarts the watch 15 s after an error', async () => {
  await createService('precise').startWatch();
  emitUnavailableError();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(startObserving).toHaveBeenCalledTimes(2);
});

test('does not restart a watch that recovers by itself', async () => {
  await createService('precise').startWatch();
  emitUnavailableError();
  emitPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(startObserving).toHaveBeenCalledTimes(1);
});
