import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { createFakeMediaFiles } from '../../test/fakes/fakeMediaFiles';
import type { AudioPlayer } from '../sound/soundServices';
import { createAudioPlayer } from './audioPlayer';

function createGainNode() {
  const gain = { value: 1, setTargetAtTime: jest.fn() };
  return { gain, connect: jest.fn(), disconnect: jest.fn() };
}

/** Like the library's node, it resets `loopEnd` when it is given a buffer. */
function createSourceNode() {
  return {
    connect: jest.fn(),
    disconnect: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    onEnded: null as (() => void) | null,
    loopEnd: 0,
    currentBuffer: null as unknown,
    set buffer(buffer: unknown) {
      this.currentBuffer = buffer;
      this.loopEnd = 0;
    },
  };
}

const mockContext = {
  currentTime: 5,
  destination: 'destination',
  resume: jest.fn(async () => {}),
  suspend: jest.fn(async () => {}),
  decodeAudioData: jest.fn(async () => 'decoded buffer'),
  createGain: jest.fn(createGainNode),
  createBufferSource: jest.fn(createSourceNode),
};

jest.mock('react-native-audio-api', () => ({
  AudioContext: function AudioContext() {
    return mockContext;
  },
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

const TRACK = { assetId: 7, loopStartSec: 0.25, loopEndSec: 48.25 };
const mediaFiles = createFakeMediaFiles();
let player: AudioPlayer;
let playback: AbortController;

function getSourceNode(): ReturnType<typeof createSourceNode> {
  return mockContext.createBufferSource.mock.results[0]?.value;
}

function getGainNodes(): Record<'musicOutput' | 'fader', ReturnType<typeof createGainNode>> {
  const [musicOutput, fader] = mockContext.createGain.mock.results.map(({ value }) => value);
  return { musicOutput, fader };
}

async function startClip(): Promise<{ ended: Promise<void> }> {
  const ended = player.playClip({ assetId: 3 }, playback.signal);
  await flushPromises();
  return { ended };
}

function emitInterruption(type: 'began' | 'ended'): void {
  const [, listener] = jest.mocked(AudioManager.addSystemEventListener).mock.lastCall ?? [];
  listener?.({ type, shouldResume: false } as never);
}

function emitAppState(state: AppStateStatus): void {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  listener?.(state as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createAudioPlayer(mediaFiles);
  playback = new AbortController();
});

describe('playClip', () => {
  test('decodes a bundled clip by its asset id', async () => {
    await startClip();
    expect(mockContext.decodeAudioData).toHaveBeenCalledWith(3);
  });

  test('decodes a recording by its URI', () => {
    void player.playClip({ path: 'a.wav' }, playback.signal);
    expect(mockContext.decodeAudioData).toHaveBeenCalledWith(mediaFiles.getUri('a.wav'));
  });

  test('bypasses the music gain', async () => {
    await startClip();
    expect(getGainNodes().fader.connect).toHaveBeenCalledWith('destination');
  });

  test('resolves only when the clip ends', async () => {
    const onResolved = jest.fn();
    void (await startClip()).ended.then(onResolved);
    await flushPromises();
    expect(onResolved).not.toHaveBeenCalled();
    getSourceNode().onEnded?.();
    await flushPromises();
    expect(onResolved).toHaveBeenCalled();
  });

  test('releases the buffer and the listener at the end', async () => {
    await startClip();
    getSourceNode().onEnded?.();
    expect(getSourceNode()).toMatchObject({ currentBuffer: null, onEnded: null });
  });

  test('fades out and stops on abort, without waiting for the end event', async () => {
    const { ended } = await startClip();
    playback.abort();
    await ended;
    expect(getGainNodes().fader.gain.setTargetAtTime).toHaveBeenCalledWith(0, 5, 0.02);
    expect(getSourceNode().stop).toHaveBeenCalledWith(5.1);
  });

  test('starts nothing after an abort during decoding', async () => {
    const ended = player.playClip({ assetId: 3 }, playback.signal);
    playback.abort();
    await ended;
    await flushPromises();
    expect(mockContext.createBufferSource).not.toHaveBeenCalled();
  });

  test('rejects when decoding fails', async () => {
    mockContext.decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode audio data.'));
    await expect(player.playClip({ path: 'a.wav' }, playback.signal)).rejects.toThrow('decode');
  });

  test('rejects when the context cannot resume', async () => {
    mockContext.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
    await expect(player.playClip({ assetId: 3 }, playback.signal)).rejects.toThrow('resume');
  });
});

describe('music', () => {
  test('loops between the loop points', async () => {
    void player.playMusic(TRACK, playback.signal);
    await flushPromises();
    expect(getSourceNode()).toMatchObject({ loop: true, loopStart: 0.25, loopEnd: 48.25 });
  });

  test('passes through the music gain', async () => {
    void player.playMusic(TRACK, playback.signal);
    await flushPromises();
    const { fader, musicOutput } = getGainNodes();
    expect(fader.connect.mock.lastCall[0]).toBe(musicOutput);
  });

  test('ramps once to a gain that is set twice', () => {
    player.setMusicGain(0.5);
    player.setMusicGain(0.5);
    expect(getGainNodes().musicOutput.gain.setTargetAtTime.mock.calls).toEqual([[0.5, 5, 0.1]]);
  });
});

describe('the audio session', () => {
  test('ignores the silent switch and mixes with other apps', () => {
    expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
      expect.objectContaining({ iosCategory: 'playback', iosOptions: ['mixWithOthers'] }),
    );
  });

  test('observes interruptions on iOS', () => {
    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
  });

  test('does not request the audio focus on Android', () => {
    jest.clearAllMocks();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    createAudioPlayer(mediaFiles);
    platform.restore();
    expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  });

  test('reports an interruption until it ends', () => {
    emitInterruption('began');
    expect(player.isInterrupted.getSnapshot()).toBe(true);
    emitInterruption('ended');
    expect(player.isInterrupted.getSnapshot()).toBe(false);
  });

  test('ends an interruption without an end event when the app becomes active', () => {
    emitInterruption('began');
    emitAppState('active');
    expect(player.isInterrupted.getSnapshot()).toBe(false);
  });

  test('suspends the context in the background', () => {
    emitAppState('background');
    expect(mockContext.suspend).toHaveBeenCalled();
  });
});
