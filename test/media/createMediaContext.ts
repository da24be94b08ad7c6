import { createObservableValue } from '../../src/domain/observableValue';
import type { AppState } from '../../src/services';
import { createStore } from '../../src/storage/store';
import { createFakeMediaFiles } from '../fakes/fakeMediaFiles';
import { createFakePhotoLibrary } from '../fakes/fakePhotoLibrary';
import { createFakeVoiceRecorder } from '../fakes/fakeVoiceRecorder';
import { createStorageContext } from '../storage/createStorageContext';

/** A storage context with a store and the media fakes. */
export async function createMediaContext() {
  const context = await createStorageContext();
  const mediaFiles = createFakeMediaFiles();
  return {
    ...context,
    mediaFiles,
    store: createStore(context),
    photoLibrary: createFakePhotoLibrary(mediaFiles),
    voiceRecorder: createFakeVoiceRecorder(mediaFiles),
    appState: createObservableValue<AppState>('active'),
  };
}
