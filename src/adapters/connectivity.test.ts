import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { createObservableValue } from '../domain/observableValue';
import type { AppState } from '../services';
import { createConnectivity } from './connectivity';

async function startConnectivity() {
  const appState = createObservableValue<AppState>('active');
  const connectivity = createConnectivity(appState);
  await jest.advanceTimersByTimeAsync(0);
  return { appState, connectivity };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [false, false],
  [true, true],
  [null, true],
])('maps the native isConnected %p to %p', async (isConnected, expected) => {
  const { connectivity } = await startConnectivity();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  expect(connectivity.getSnapshot()).toBe(expected);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  await startConnectivity();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reads a change that happened in the background', async () => {
  const { appState, connectivity } = await startConnectivity();
  appState.setValue('background');
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce({
    type: 'none',
    isConnected: false,
  });
  appState.setValue('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(connectivity.getSnapshot()).toBe(false);
});
