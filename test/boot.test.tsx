import { nativeModules } from './nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ open: jest.fn(), execute: jest.fn() }) },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
  readdir: async () => [],
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({ deactivateKeepAwake() {} }));
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/mock'),
  AudioManager: {
    setAudioSessionOptions() {},
    observeAudioInterruptions() {},
    addSystemEventListener() {},
  },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
process.env.BACKEND_URL = 'https://backend.example';
// Loaded outside the test, so that compiling the whole app does not count towards its timeout.
jest.requireActual('../index');

test('the release entry point boots to Home', async () => {
  const database = createSqlJsDatabase(new (await initSqlJs()).Database());
  jest.mocked(NitroSQLite.native.execute).mockImplementation((_name, sql, parameters) => ({
    results: database.execute(sql, parameters),
  }));

  const [appName, getRootComponent] = registerComponent.mock.calls[0];
  const RootComponent = getRootComponent();
  await render(<RootComponent />);

  // MainActivity.kt and SceneDelegate.swift start the component of this name.
  expect(appName).toBe('ChildTravelTime');
  expect(await screen.findByRole('button', { name: 'Start a trip' })).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});
