import type { VoiceRecorder } from '../../src/media/mediaServices';
import type { FakeMediaFiles } from './fakeMediaFiles';

export interface FakeVoiceRecorder extends VoiceRecorder {
  isPermissionGranted: boolean;
  isRecording: boolean;
  /** The step that rejects. A failed `stop` leaves a partial file. */
  failingStep: 'start' | 'stop' | null;
  /** The duration that `stop` reports. */
  clipDurationSec: number;
  emitSamples: (samples: Float32Array) => void;
}

export function createFakeVoiceRecorder(mediaFiles: FakeMediaFiles): FakeVoiceRecorder {
  const recorder: FakeVoiceRecorder = {
    isPermissionGranted: true,
    isRecording: false,
    failingStep: null,
    clipDurationSec: 3,
    emitSamples() {
      throw new Error('emitSamples was called before startRecording');
    },
    requestPermission: async () => recorder.isPermissionGranted,
    async startRecording(path, onSamples) {
      if (recorder.failingStep === 'start') throw new Error('The microphone is unavailable');
      recorder.isRecording = true;
      recorder.emitSamples = onSamples;
      return {
        async stop() {
          recorder.isRecording = false;
          mediaFiles.paths.add(path);
          if (recorder.failingStep === 'stop') throw new Error(`Failed to write ${path}`);
          return { path, durationSec: recorder.clipDurationSec };
        },
        async cancel() {
          recorder.isRecording = false;
        },
      };
    },
  };
  return recorder;
}
