import type { ObservableValue } from '../domain/observableValue';

/** A bundled sound (the value of its `import`) or a recording's path in the media directory. */
export type AudioSource = { assetId: number } | { path: string };

export interface MusicTrack {
  assetId: number;
  /** Both loop points lie inside the file, clear of the MP3 encoder's padding. */
  loopStartSec: number;
  loopEndSec: number;
}

export interface AudioPlayer {
  /** Resolves when the clip ends or `signal` aborts. Rejects when the source is unreadable. */
  playClip: (source: AudioSource, signal: AbortSignal) => Promise<void>;
  /** Loops until `signal` aborts, then resolves. Rejects when the track is unreadable. */
  playMusic: (track: MusicTrack, signal: AbortSignal) => Promise<void>;
  /** `gain` is a linear amplitude factor from 0 to 1. */
  setMusicGain: (gain: number) => void;
  /** True while the system has taken the audio output, as during a phone call. */
  isInterrupted: ObservableValue<boolean>;
}

export interface SpeechEngine {
  /**
   * The id of a voice that is known to work offline, or null. The voice speaks the language of
   * `languageTag` (BCP 47), in that tag's region if the device has such a voice.
   */
  findOfflineVoice: (languageTag: string) => Promise<string | null>;
  /** Resolves when the speech ends or `signal` aborts. Rejects when the engine fails. */
  speakText: (
    text: string,
    options: { voiceId: string; pitch: number },
    signal: AbortSignal,
  ) => Promise<void>;
}
