import { AudioManager, FileFormat } from 'react-native-audio-api';
import { filePaths, resetFileSystem } from '../../test/fakes/fakeFileSystem';
import { createMediaFiles } from './mediaFiles';
import { createVoiceRecorder } from './voiceRecorder';

const mockRecorder = {
  enableFileOutput: jest.fn(),
  onAudioReady: jest.fn(),
  clearOnAudioReady: jest.fn(),
  onError: jest.fn(),
  clearOnError: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/fakeFileSystem'),
);
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/mock'),
  AudioRecorder: function AudioRecorder() {
    return mockRecorder;
  },
  AudioManager: {
    requestRecordingPermissions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
}));

const TEMPORARY_PATH = '/cache/recording/recording_1.wav';
const voiceRecorder = createVoiceRecorder(createMediaFiles());
const onSamples = jest.fn();

function startRecording() {
  return voiceRecorder.startRecording('a.wav', onSamples);
}

function getSessionCategory() {
  return jest.mocked(AudioManager.setAudioSessionOptions).mock.lastCall?.[0].iosCategory;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  mockRecorder.enableFileOutput.mockReturnValue({ status: 'success' });
  mockRecorder.onAudioReady.mockReturnValue({ status: 'success' });
  mockRecorder.start.mockImplementation(async () => {
    filePaths.add(TEMPORARY_PATH);
    return { status: 'success' };
  });
  mockRecorder.stop.mockResolvedValue({
    status: 'success',
    paths: [`file://${TEMPORARY_PATH}`],
    duration: 2.5,
  });
});

test.each([
  ['Granted', true],
  ['Denied', false],
  ['Undetermined', false],
] as const)('requestPermission maps %s to %s', async (status, expected) => {
  jest.mocked(AudioManager.requestRecordingPermissions).mockResolvedValue(status);
  expect(await voiceRecorder.requestPermission()).toBe(expected);
});

test('records mono WAV, which the library decodes without FFmpeg', async () => {
  await startRecording();
  expect(mockRecorder.enableFileOutput).toHaveBeenCalledWith(
    expect.objectContaining({ format: FileFormat.Wav, channelCount: 1 }),
  );
});

test('uses the recording session only while it records', async () => {
  const recording = await startRecording();
  expect(getSessionCategory()).toBe('playAndRecord');
  await recording.stop();
  expect(getSessionCategory()).toBe('playback');
});

test('passes on the samples of each buffer', async () => {
  const samples = Float32Array.of(0.5);
  await startRecording();
  mockRecorder.onAudioReady.mock.lastCall[1]({ buffer: { getChannelData: () => samples } });
  expect(onSamples).toHaveBeenCalledWith(samples);
});

test('stop moves the clip into the media directory', async () => {
  const recording = await startRecording();
  expect(await recording.stop()).toEqual({ path: 'a.wav', durationSec: 2.5 });
  expect([...filePaths]).toEqual(['/documents/media/a.wav']);
});

test('cancel stops the recorder and leaves no file', async () => {
  await (await startRecording()).cancel();
  expect(mockRecorder.stop).toHaveBeenCalled();
  expect([...filePaths]).toEqual([]);
});

test('a failed start rejects and restores the playback session', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'No input' });
  await expect(startRecording()).rejects.toThrow('No input');
  expect(getSessionCategory()).toBe('playback');
});

test('a failed stop rejects and leaves no file', async () => {
  mockRecorder.stop.mockResolvedValue({ status: 'error', message: 'Not recording' });
  await expect((await startRecording()).stop()).rejects.toThrow('Not recording');
  expect([...filePaths]).toEqual([]);
});

test('an error event during the recording makes stop reject', async () => {
  const recording = await startRecording();
  mockRecorder.onError.mock.lastCall[0]({ message: 'Failed to write' });
  await expect(recording.stop()).rejects.toThrow('Failed to write');
});
