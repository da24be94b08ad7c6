import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { voice } from '../i18n/en/voice';

export const BUILT_IN_VOICE_IDS = ['bunny', 'bear'] as const;
export type BuiltInVoiceId = (typeof BUILT_IN_VOICE_IDS)[number];

export const BUNDLED_CLIP_LANGUAGE = 'en';

/** Multiplies the pitch of the phone's speech engine. */
export const SPEECH_PITCHES: Record<BuiltInVoiceId, number> = { bunny: 1.25, bear: 0.8 };

/** Above this count, a message says "lots of songs". */
export const MAX_SPOKEN_SONG_COUNT = 10;

type CountedLineKey = 'piecesLeft' | 'songsLeft';
export type FixedLineKey = Exclude<keyof typeof voice.bunny, `${CountedLineKey}_${string}`>;

/** One line of a voice's script, which is also one bundled clip. */
export type VoiceLine =
  { key: FixedLineKey; count?: undefined } | { key: CountedLineKey; count: number };

export function getClipName({ key, count }: VoiceLine): string {
  return count === undefined ? key : `${key}${count}`;
}

/** A custom or deleted voice set falls back to the default voice. */
export function resolveBuiltInVoiceId(voiceSetId: string): BuiltInVoiceId {
  return BUILT_IN_VOICE_IDS.find((id) => id === voiceSetId) ?? DEFAULT_PREFERENCES.voiceSetId;
}
