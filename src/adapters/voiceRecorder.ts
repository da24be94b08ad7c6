import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  type AudioRecorderFileOptions,
  type Result,
} from 'react-native-audio-api';
import type { Recording, VoiceRecorder } from '../media/mediaServices';
import { enterPlaybackSession, enterRecordingSession } from './audioSession';
import { unlinkIfExists, type DeviceMediaFiles } from './mediaFiles';

const TEMPORARY_DIRECTORY_NAME = 'recording';
const FILE_OPTIONS: AudioRecorderFileOptions = {
  // Built without FFmpeg, the library cannot decode its default format, M4A.
  format: FileFormat.Wav,
  preset: FilePreset.Medium,
  channelCount: 1,
  directory: FileDirectory.Cache,
  subDirectory: TEMPORARY_DIRECTORY_NAME,
};
const SAMPLE_OPTIONS = { sampleRate: 16_000, bufferLength: 1_600, channelCount: 1 };

export function createVoiceRecorder(mediaFiles: DeviceMediaFiles): VoiceRecorder {
  // Created on first use, since most families never record.
  let sharedRecorder: AudioRecorder | undefined;

  async function startRecording(
    path: string,
    onSamples: (samples: Float32Array) => void,
  ): Promise<Recording> {
    const recorder = (sharedRecorder ??= new AudioRecorder());
    let errorMessage: string | undefined;

    try {
      await enterRecordingSession();
      unwrapResult(recorder.enableFileOutput(FILE_OPTIONS));
      recorder.onError((event) => (errorMessage = event.message));
      unwrapResult(
        recorder.onAudioReady(SAMPLE_OPTIONS, ({ buffer }) => onSamples(buffer.getChannelData(0))),
      );
      unwrapResult(await recorder.start());
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }

    return {
      async stop() {
        try {
          const { paths, duration } = unwrapResult(await recorder.stop());
          const [temporaryUri] = paths;
          if (errorMessage || !temporaryUri) {
            throw new Error(`AudioRecorder failed: ${errorMessage ?? 'no output file'}`);
          }
          await mediaFiles.importFile(temporaryUri, path);
          return { path, durationSec: duration };
        } finally {
          await releaseRecorder(recorder);
        }
      },
      async cancel() {
        try {
          await recorder.stop();
        } finally {
          await releaseRecorder(recorder);
        }
      },
    };
  }

  return {
    requestPermission: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
    startRecording,
  };
}

/** Deletes the whole temporary directory, since a failed recording does not report its file. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  enterPlaybackSession();
  await unlinkIfExists(`${CachesDirectoryPath}/${TEMPORARY_DIRECTORY_NAME}`);
}

/** The recorder reports a failure in its return value and does not throw. */
function unwrapResult<Value>(result: Result<Value>): Value {
  if (result.status === 'error') throw new Error(`AudioRecorder failed: ${result.message}`);
  return result;
}
