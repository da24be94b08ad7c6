import { nativeModules } from '../../test/nativeModules';
import { Linking, Platform } from 'react-native';
import { createSystemService } from './system';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)('reports the platform %s', (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createSystemService().platform).toBe(platform);
});

test("opens the app's page in the system settings", async () => {
  await createSystemService().openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('fades the splash screen out', () => {
  createSystemService().hideSplashScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});
