// Hermes has no `crypto.getRandomValues`, which `systemRandom` needs.
import 'react-native-get-random-values';
import type { PlaceService, Services } from '../services';
import { createAccessibility } from './accessibility';
import { createAppState } from './appState';
import { createAudioPlayer } from './audioPlayer';
import { backButton } from './backButton';
import { createChildLock } from './childLock';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeyboard } from './keyboard';
import { readLocale } from './locale';
import { createLocationService } from './location';
import { createLocationPermissionService } from './locationPermission';
import { consoleLogger } from './logger';
import { createMediaFiles } from './mediaFiles';
import { createPhotoLibrary } from './photoLibrary';
import { systemRandom } from './random';
import { createSpeechEngine } from './speechEngine';
import { createSystemService } from './system';
import { systemClock } from './systemClock';
import { createVoiceRecorder } from './voiceRecorder';

/** Call once per JavaScript runtime: it adds permanent native listeners. */
export function createPhoneServices(placeService: PlaceService): Services {
  const appState = createAppState();
  const mediaFiles = createMediaFiles();

  return {
    placeService,
    location: createLocationService(createLocationPermissionService(), {
      appState,
      clock: systemClock,
      logger: consoleLogger,
    }),
    database: createDatabase(consoleLogger),
    audioPlayer: createAudioPlayer(mediaFiles),
    speechEngine: createSpeechEngine(),
    voiceRecorder: createVoiceRecorder(mediaFiles),
    photoLibrary: createPhotoLibrary(mediaFiles),
    mediaFiles,
    connectivity: createConnectivity(appState),
    appState,
    childLock: createChildLock(),
    keyboard: createKeyboard(),
    accessibility: createAccessibility(),
    backButton,
    keepAwake,
    haptics,
    system: createSystemService(),
    locale: readLocale(),
    clock: systemClock,
    random: systemRandom,
    logger: consoleLogger,
  };
}
