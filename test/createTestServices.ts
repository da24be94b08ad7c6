import initSqlJs from 'sql.js';
import { createFakePlaceService } from '../dev/standIns/fakePlaceService';
import { createSimulatedDevice } from '../dev/standIns/simulatedDevice';
import { createSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import { systemRandom } from '../src/adapters/random';
import { systemClock } from '../src/adapters/systemClock';
import type { Services } from '../src/services';
import { createFakeAudioPlayer } from './fakes/fakeAudioPlayer';
import { createFakeMediaFiles } from './fakes/fakeMediaFiles';
import { createFakePhotoLibrary } from './fakes/fakePhotoLibrary';
import { createFakeSpeechEngine } from './fakes/fakeSpeechEngine';
import { createFakeVoiceRecorder } from './fakes/fakeVoiceRecorder';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/**
 * A freshly installed, online iPhone in a parked car, 20 minutes from Seaside Zoo.
 * Turns on Jest's fake timers, which drive its clock.
 */
export async function createTestServices() {
  const sqlJs = await initSqlJs();
  jest.useFakeTimers({ now: new Date('2027-06-12T09:00:00') });

  const device = createSimulatedDevice(systemClock, createFakePlaceService());
  device.car.setPace(0);
  const mediaFiles = createFakeMediaFiles();
  const environment: Pick<Services, 'system' | 'locale'> = {
    system: {
      platform: 'ios',
      openSettings: jest.fn(async () => {}),
      hideSplashScreen: jest.fn(),
    },
    locale: { languageTags: ['en-GB'], distanceUnit: 'km', uses24HourClock: true },
  };

  return {
    ...device,
    ...environment,
    database: createSqlJsDatabase(new sqlJs.Database()),
    mediaFiles,
    audioPlayer: createFakeAudioPlayer(systemClock),
    speechEngine: createFakeSpeechEngine(systemClock),
    voiceRecorder: createFakeVoiceRecorder(mediaFiles),
    photoLibrary: createFakePhotoLibrary(mediaFiles),
    haptics: { playFeedback: jest.fn() },
    clock: systemClock,
    random: { ...systemRandom },
    logger: { logWarning: jest.fn() },
  };
}
