import {
  BUNDLED_CLIP_LANGUAGE,
  getClipName,
  MAX_SPOKEN_SONG_COUNT,
  type BuiltInVoiceId,
  type FixedLineKey,
  type VoiceLine,
} from '../../src/content/voices';
import { PIECE_COUNT } from '../../src/domain/trip/limits';
import { createI18n } from '../../src/i18n/createI18n';
import { voice } from '../../src/i18n/en/voice';

function listCountedLines(key: 'piecesLeft' | 'songsLeft', maxCount: number): VoiceLine[] {
  return Array.from({ length: maxCount }, (_, index) => ({ key, count: index + 1 }));
}

/** Every line that a voice can say, with the English text of its clip. */
export function listClips(voiceId: BuiltInVoiceId): { clipName: string; text: string }[] {
  const i18n = createI18n([BUNDLED_CLIP_LANGUAGE]);
  const fixedKeys = Object.keys(voice[voiceId]).filter((key) => !/_(one|other)$/.test(key));
  const lines = [
    ...fixedKeys.map((key): VoiceLine => ({ key: key as FixedLineKey })),
    ...listCountedLines('piecesLeft', PIECE_COUNT - 1),
    ...listCountedLines('songsLeft', MAX_SPOKEN_SONG_COUNT),
  ];
  return lines.map((line) => ({
    clipName: getClipName(line),
    text: i18n.t(`${voiceId}.${line.key}`, { ns: 'voice', count: line.count }),
  }));
}
