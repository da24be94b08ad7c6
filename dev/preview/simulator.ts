import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createHttpPlaceService } from '../../src/adapters/httpPlaceService';
import { consoleLogger } from '../../src/adapters/logger';
import { systemRandom } from '../../src/adapters/random';
import type { Services } from '../../src/services';
import { createFakePlaceService } from '../standIns/fakePlaceService';
import { setQueryClock } from '../standIns/queryClock';
import { createSimulatedClock } from '../standIns/simulatedClock';
import { createSimulatedDevice } from '../standIns/simulatedDevice';
import { createSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserMediaFiles } from './browserMediaFiles';
import { createBrowserPhotoLibrary } from './browserPhotoLibrary';
import { createBrowserSpeechEngine } from './browserSpeechEngine';
import { createBrowserVoiceRecorder } from './browserVoiceRecorder';
import { SAVED_DEVICE_KEY, type SavedDevice } from './savedDevice';
import type { Simulator } from './simulatorTypes';

const TICK_INTERVAL_MS = 20;
/** Bounds the speed-up's step after a late tick, so that it stays below the request timeout. */
const MAX_SCALED_TICK_MS = 50;

/** `parameters` may set `language` (a BCP 47 tag) and `platform` (`ios` or `android`). */
export async function createSimulator(parameters: URLSearchParams): Promise<Simulator> {
  const saved: SavedDevice | null = JSON.parse(localStorage.getItem(SAVED_DEVICE_KEY) ?? 'null');
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const connection = new sqlJs.Database(saved && Uint8Array.fromBase64(saved.databaseBase64));
  const mediaFiles = await createBrowserMediaFiles();
  const clock = createSimulatedClock();
  clock.shiftWallTime(Date.now() + (saved?.clockOffsetMs ?? 0) - clock.getWallTimeMs());
  setQueryClock(clock);
  const backend = import.meta.env.BACKEND_URL
    ? createHttpPlaceService({ baseUrl: '/backend' })
    : createFakePlaceService();

  let pendingRequestCount = 0;
  function countRequest<Response>(request: Promise<Response>): Promise<Response> {
    pendingRequestCount += 1;
    return request.finally(() => (pendingRequestCount -= 1));
  }
  const device = createSimulatedDevice(clock, {
    search: (...request) => countRequest(backend.search(...request)),
    route: (...request) => countRequest(backend.route(...request)),
  });

  function advanceTime(durationMs: number): void {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TICK_INTERVAL_MS) {
      clock.advanceTime(Math.min(remainingMs, TICK_INTERVAL_MS));
      clock.runDueTimeouts();
    }
  }

  const driving = { speedFactor: 1, pace: 1 };
  let lastTickMs = Math.round(performance.now());
  const intervalId = setInterval(() => {
    const elapsedMs = Math.round(performance.now()) - lastTickMs;
    lastTickMs += elapsedMs;
    const isJourneyVisible = device.keepAwake.getSnapshot();
    // A real server answers in real time, so the speed-up waits for it.
    const speedFactor = isJourneyVisible && pendingRequestCount === 0 ? driving.speedFactor : 1;
    device.car.setPace(isJourneyVisible ? driving.pace : 0);
    advanceTime(elapsedMs + Math.min(elapsedMs, MAX_SCALED_TICK_MS) * (speedFactor - 1));
  }, TICK_INTERVAL_MS);

  if (saved) {
    device.car.setPosition(saved.position);
    device.location.conditions.permission = saved.locationPermission;
  }
  // `export` reopens the connection and so resets its pragmas: it must be the page's last action.
  addEventListener('pagehide', () => {
    const savedDevice: SavedDevice = {
      databaseBase64: connection.export().toBase64(),
      clockOffsetMs: clock.getWallTimeMs() - Date.now(),
      position: device.car.getMotion(),
      locationPermission: device.location.conditions.permission,
    };
    localStorage.setItem(SAVED_DEVICE_KEY, JSON.stringify(savedDevice));
  });

  const services: Services = {
    ...device,
    database: createSqlJsDatabase(connection),
    mediaFiles,
    audioPlayer: createBrowserAudioPlayer(mediaFiles),
    speechEngine: createBrowserSpeechEngine(),
    voiceRecorder: createBrowserVoiceRecorder(mediaFiles),
    photoLibrary: createBrowserPhotoLibrary(mediaFiles),
    haptics: { playFeedback: () => {} },
    system: {
      platform: parameters.get('platform') === 'android' ? 'android' : 'ios',
      openSettings: async () => alert('A phone would now open its system settings.'),
      hideSplashScreen: () => {},
    },
    locale: {
      languageTags: [parameters.get('language') ?? 'en'],
      distanceUnit: 'km',
      uses24HourClock: true,
    },
    clock,
    random: systemRandom,
    logger: consoleLogger,
  };
  return { services, device, driving, advanceTime, stopClock: () => clearInterval(intervalId) };
}
