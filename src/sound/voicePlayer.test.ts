import { createSoundHarness, waitForMessageEnd } from '../../test/sound/soundHarness';

const customVoiceSet = {
  id: 'family',
  clips: {
    progress: { path: 'progress.wav', durationSec: 2 },
    arrived: { path: 'arrived.wav', durationSec: 2 },
  },
};

let harness: Awaited<ReturnType<typeof createSoundHarness>>;
let preview: AbortController;

function listClipStates(): string[] {
  return harness.audioPlayer.playedClips.map(({ state }) => state);
}

beforeEach(async () => {
  harness = await createSoundHarness({ customVoiceSet });
  preview = new AbortController();
});

describe('a custom voice set', () => {
  test('plays the clip recorded for the slot', async () => {
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['progress.wav']);
  });

  test('plays the built-in message for a slot without a clip', async () => {
    harness.revealPiece(8, 'almostThere');
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toContain('bunny/almostThere');
  });

  test('plays the built-in message for an unreadable clip', async () => {
    harness.audioPlayer.unreadableNames.add('progress.wav');
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toContain('bunny/piecesLeft9');
  });

  test('leaves the answer to a tap to the built-in voice', async () => {
    harness.sound.announceRemainingTime();
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['bunny/songsLeft4']);
  });

  test('is silent while a built-in voice is selected', async () => {
    harness.updatePreferences({ voiceSetId: 'bear' });
    harness.revealPiece(10, 'arrived');
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['bear/arrived', 'bear/reward']);
  });
});

describe('a preview', () => {
  test('of a built-in voice plays its greeting and a sample', async () => {
    void harness.sound.previewVoice('bear', preview.signal);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['bear/greeting', 'bear/songsLeft3']);
  });

  test('of the custom set plays its first recorded clip', async () => {
    void harness.sound.previewVoice('family', preview.signal);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['progress.wav']);
  });

  test('plays with the voice off', () => {
    harness.updatePreferences({ voiceOn: false });
    void harness.sound.previewVoice('bear', preview.signal);
    expect(listClipStates()).toEqual(['playing']);
  });

  test('stops on abort', async () => {
    const ended = harness.sound.previewVoice('bear', preview.signal);
    preview.abort();
    await ended;
    expect(listClipStates()).toEqual(['aborted']);
  });

  test('stops in the background', async () => {
    const ended = harness.sound.previewRecording('arrived.wav', preview.signal);
    harness.appState.setValue('background');
    await ended;
    expect(listClipStates()).toEqual(['aborted']);
  });

  test('stops the previous preview', () => {
    void harness.sound.previewVoice('bear', preview.signal);
    void harness.sound.previewRecording('arrived.wav', preview.signal);
    expect(listClipStates()).toEqual(['aborted', 'playing']);
  });

  test('keeps isSpeaking true when the preview that it replaced ends', async () => {
    const replacedPreviewEnded = harness.sound.previewVoice('bear', preview.signal);
    void harness.sound.previewVoice('bunny', preview.signal);
    await replacedPreviewEnded;
    expect(harness.sound.isSpeaking.getSnapshot()).toBe(true);
  });

  test('of an unreadable recording rejects', async () => {
    harness.audioPlayer.unreadableNames.add('arrived.wav');
    await expect(harness.sound.previewRecording('arrived.wav', preview.signal)).rejects.toThrow();
  });
});
