import { createMediaContext } from '../../test/media/createMediaContext';
import { MAX_RECORDING_SEC } from '../domain/voiceSet';
import { createRecordingController, type RecordingController } from './recordingController';
import { replaceClip } from './storedMedia';

const OLD_CLIP = { path: 'old.wav', durationSec: 5 };

let context: Awaited<ReturnType<typeof createMediaContext>>;
let controller: RecordingController;

/** Starts to re-record the slot "start", runs `action`, and waits for the outcome. */
async function recordUntil(action: () => void) {
  const completion = controller.recordClip('start');
  await jest.advanceTimersByTimeAsync(0);
  action();
  await completion;
}

function expectOnlyOldClip() {
  expect(context.store.getSnapshot().customVoiceSet?.clips).toEqual({ start: OLD_CLIP });
  expect([...context.mediaFiles.paths]).toEqual([OLD_CLIP.path]);
  expect(context.voiceRecorder.isRecording).toBe(false);
}

beforeEach(async () => {
  context = await createMediaContext();
  context.mediaFiles.paths.add(OLD_CLIP.path);
  await replaceClip(context, 'start', OLD_CLIP);
  controller = createRecordingController(context);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('stopRecording stores the new clip in place of the old one', async () => {
  await recordUntil(controller.stopRecording);
  const clip = context.store.getSnapshot().customVoiceSet?.clips.start;
  expect(clip?.durationSec).toBe(context.voiceRecorder.clipDurationSec);
  expect([...context.mediaFiles.paths]).toEqual([clip?.path]);
});

test('the recording stops by itself after MAX_RECORDING_SEC', async () => {
  void controller.recordClip('start');
  await jest.advanceTimersByTimeAsync(MAX_RECORDING_SEC * 1000 - 1);
  expect(controller.getSnapshot().status).toBe('recording');
  await jest.advanceTimersByTimeAsync(1);
  expect(controller.getSnapshot().status).toBe('saved');
  expect(context.mediaFiles.paths).not.toContain(OLD_CLIP.path);
});

test('samples update the elapsed time and the levels', async () => {
  void controller.recordClip('start');
  await jest.advanceTimersByTimeAsync(2000);
  context.voiceRecorder.emitSamples(Float32Array.of(0));
  context.voiceRecorder.emitSamples(Float32Array.of(1));
  expect(controller.getSnapshot()).toMatchObject({ elapsedSec: 2, levels: [1, 0] });
});

test('cancelRecording keeps the old clip', async () => {
  await recordUntil(controller.cancelRecording);
  expectOnlyOldClip();
});

test('cancelling before the microphone has started still releases it', async () => {
  const completion = controller.recordClip('start');
  controller.cancelRecording();
  await completion;
  expectOnlyOldClip();
});

test('going to the background cancels the recording', async () => {
  await recordUntil(() => context.appState.setValue('background'));
  expectOnlyOldClip();
});

test.each(['start', 'stop'] as const)('a failed %s keeps the old clip', async (step) => {
  context.voiceRecorder.failingStep = step;
  await recordUntil(controller.stopRecording);
  expect(controller.getSnapshot()).toEqual({ status: 'failed' });
  expectOnlyOldClip();
});

test('a failed database write keeps the old clip', async () => {
  context.database.execute('PRAGMA query_only = ON');
  await recordUntil(controller.stopRecording);
  expect(controller.getSnapshot().status).toBe('failed');
  expectOnlyOldClip();
});

test('a double tap keeps the old clip', async () => {
  context.voiceRecorder.clipDurationSec = 0.2;
  await recordUntil(controller.stopRecording);
  expect(controller.getSnapshot().status).toBe('tooShort');
  expectOnlyOldClip();
});

test('a denied permission is reported', async () => {
  context.voiceRecorder.isPermissionGranted = false;
  await controller.recordClip('start');
  expect(controller.getSnapshot()).toEqual({ status: 'denied' });
});

test('a second slot cannot start during a recording', async () => {
  await recordUntil(() => {
    void controller.recordClip('arrived');
    controller.stopRecording();
  });
  expect(Object.keys(context.store.getSnapshot().customVoiceSet?.clips ?? {})).toEqual(['start']);
});
