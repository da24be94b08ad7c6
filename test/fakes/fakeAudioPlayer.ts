import { createObservableValue, type WritableValue } from '../../src/domain/observableValue';
import type { Clock } from '../../src/services';
import type { AudioPlayer, AudioSource } from '../../src/sound/soundServices';
import { runFakePlayback, type FakePlayback } from './fakePlayback';

const FAKE_CLIP_DURATION_MS = 2_000;

interface PlayedSound extends FakePlayback {
  /** A bundled file's path under assets/ ('audio/bunny/start.mp3'), or a recording's path. */
  name: string;
}

export interface FakeAudioPlayer extends AudioPlayer {
  isInterrupted: WritableValue<boolean>;
  /** Voice clips, recordings and effects, oldest first. */
  playedClips: PlayedSound[];
  playedMusic: PlayedSound[];
  /** Playing a sound with one of these names rejects. */
  unreadableNames: Set<string>;
  isMusicPlaying: () => boolean;
  getMusicGain: () => number;
}

function getSourceName(source: AudioSource): string {
  // test/assetTransformer.js makes an imported sound evaluate to `{ testUri }`.
  return 'path' in source
    ? source.path
    : (source.assetId as unknown as { testUri: string }).testUri;
}

export function createFakeAudioPlayer(clock: Clock): FakeAudioPlayer {
  const playedClips: PlayedSound[] = [];
  const playedMusic: PlayedSound[] = [];
  const unreadableNames = new Set<string>();
  let musicGain = 1;

  async function playSound(
    history: PlayedSound[],
    source: AudioSource,
    durationMs: number | null,
    signal: AbortSignal,
  ): Promise<void> {
    const name = getSourceName(source);
    if (unreadableNames.has(name)) throw new Error(`Cannot decode ${name}.`);
    if (signal.aborted) return;
    const sound: PlayedSound = { name, startedAtMs: clock.getMonotonicTimeMs(), state: 'playing' };
    history.push(sound);
    await runFakePlayback(clock, sound, durationMs, signal);
  }

  return {
    playedClips,
    playedMusic,
    unreadableNames,
    isInterrupted: createObservableValue(false),
    playClip: (source, signal) => playSound(playedClips, source, FAKE_CLIP_DURATION_MS, signal),
    playMusic: (track, signal) => playSound(playedMusic, track, null, signal),
    setMusicGain(gain) {
      musicGain = gain;
    },
    getMusicGain: () => musicGain,
    isMusicPlaying: () => playedMusic.some((sound) => sound.state === 'playing'),
  };
}
