import type { ObservableValue } from '../domain/observableValue';

/** A bundled sound (the value of its `import`) or a recording's path in the media directory. */
export type AudioSource = { assetId: number } | { path: string };

export interface AudioPlayer {
  /** Resolves when the clip ends or `signal` aborts. Rejects when the source is unreadable. */
  playClip: (source: AudioSource, signal: AbortSignal) => Promise<void>;
  /** Loops until `signal` aborts. */
  playMusic: (track: { assetId: number; loopEndSec: number }, signal: AbortSignal) => Promise<void>;
  setMusicGain: (gain: number) => void;
  /** True while the system has taken the audio output, as during a phone call. */
  isInterrupted: ObservableValue<boolean>;
}

export interface SpeechEngine {
  /** The id of a voice for `language` that is known to work offline, or null. */
  findOfflineVoice: (language: string) => Promise<string | null>;
  /** Resolves when the speech ends or `signal` aborts. */
  speakText: (
    text: string,
    options: { voiceId: string; pitch: number },
    signal: AbortSignal,
  ) => Promise<void>;
}
