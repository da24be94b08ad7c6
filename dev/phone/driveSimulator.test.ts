import '../../test/nativeModules';
import { DevSettings } from 'react-native';
import { systemClock } from '../../src/adapters/systemClock';
import type { LocationFix } from '../../src/domain/locationFix';
import { createFakePlaceService, getFakePlace, START_POSITION } from '../standIns/fakePlaceService';
import { addDriveSimulator } from './driveSimulator';

const phoneFix: LocationFix = { lat: 47.1, lon: 9.5, accuracyM: 5, speedMps: 0, timestampMs: 1 };
const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockImplementation();

function startSimulator(isFakeRegion: boolean) {
  const location = {
    getPermission: jest.fn(),
    requestPermission: jest.fn(),
    watchPosition: jest.fn(),
  };
  const services = addDriveSimulator(
    { location, placeService: createFakePlaceService(), clock: systemClock },
    { isFakeRegion },
  );
  const fixes: LocationFix[] = [];
  services.location.watchPosition((fix: LocationFix) => fixes.push(fix));
  const emitPhoneFix = () => location.watchPosition.mock.lastCall[0](phoneFix);
  return { services, fixes, emitPhoneFix };
}

function pressMenuItem(title: string) {
  addMenuItem.mock.calls.findLast(([candidate]) => candidate === title)?.[1]();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('drives to the routed destination in the fake region', async () => {
  const { services, fixes } = startSimulator(true);
  const { lat, lon } = getFakePlace('Corner Playground');
  const options = { signal: new AbortController().signal, includeShape: false };
  await services.placeService.route(START_POSITION, { lat, lon }, options);
  jest.advanceTimersByTime(70_000);
  expect(fixes.at(-1)).toMatchObject({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
});

test("reports only the phone's position with a real backend", () => {
  const { fixes, emitPhoneFix } = startSimulator(false);
  emitPhoneFix();
  jest.advanceTimersByTime(5000);
  expect(fixes).toEqual([phoneFix]);
});

test("starts the simulated car at the phone's position with a real backend", () => {
  const { fixes, emitPhoneFix } = startSimulator(false);
  emitPhoneFix();
  pressMenuItem('Drive: simulate on time');
  jest.advanceTimersByTime(0);
  expect(fixes[1]).toMatchObject({ lat: phoneFix.lat, lon: phoneFix.lon });
});
