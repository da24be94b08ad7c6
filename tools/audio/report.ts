import { BUILT_IN_VOICE_IDS } from '../../src/content/voices';
import type { MusicMeasurement } from './generateMusic';
import type { VoiceMeasurement } from './generateVoices';
import type { SoundMeasurement } from './soundFiles';

const MAX_LOUDNESS_ERROR_LU = 1;
const MAX_TRUE_PEAK_DB = -1;
const MAX_JOIN_ERROR_DB = -50;
const MAX_WORD_ERROR_RATE = 0.1;
const MAX_TOTAL_BYTES = 7_000_000;

interface Measurements {
  music: MusicMeasurement[];
  effects: SoundMeasurement[];
  voices: VoiceMeasurement[];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function countBytes(sounds: SoundMeasurement[]): number {
  return sumValues(sounds.map((sound) => sound.byteCount));
}

function listWordErrorTotals(
  voices: VoiceMeasurement[],
): { voiceId: string; errorCount: number; wordCount: number }[] {
  return BUILT_IN_VOICE_IDS.map((voiceId) => {
    const clips = voices.filter(({ name }) => name.startsWith(`${voiceId}/`));
    return {
      voiceId,
      errorCount: sumValues(clips.map((clip) => clip.wordErrorCount)),
      wordCount: sumValues(clips.map((clip) => clip.wordCount)),
    };
  });
}

function summarizeGroup(groupName: string, sounds: SoundMeasurement[]): string {
  const loudness = sounds.map((sound) => sound.loudnessLufs);
  return [
    `${groupName}: ${sounds.length} files`,
    `${Math.round(countBytes(sounds) / 1000)} KB`,
    `${Math.min(...loudness)} to ${Math.max(...loudness)} LUFS`,
    `true peak ${Math.max(...sounds.map((sound) => sound.truePeakDb))} dBFS`,
  ].join(', ');
}

export function summarizeMeasurements({ music, effects, voices }: Measurements): string[] {
  return [
    ...voices
      .filter((clip) => clip.wordErrorCount > 0)
      .map((clip) => `${clip.name}: "${clip.text}" was recognised as "${clip.recognizedText}"`),
    summarizeGroup('music', music),
    summarizeGroup('effects', effects),
    summarizeGroup('voices', voices),
    ...music.map((track) => `${track.name}: join error ${track.joinErrorDb} dBFS`),
    ...listWordErrorTotals(voices).map(
      ({ voiceId, errorCount, wordCount }) =>
        `${voiceId}: ${errorCount} errors in ${wordCount} words`,
    ),
  ];
}

export function listLimitViolations({ music, effects, voices }: Measurements): string[] {
  const sounds = [...music, ...effects, ...voices];
  return [
    ...sounds
      .filter((sound) => Math.abs(sound.loudnessLufs - sound.targetLufs) > MAX_LOUDNESS_ERROR_LU)
      .map((sound) => `${sound.name} has ${sound.loudnessLufs} LUFS, not ${sound.targetLufs}.`),
    ...sounds
      .filter((sound) => sound.truePeakDb > MAX_TRUE_PEAK_DB)
      .map((sound) => `${sound.name} peaks above ${MAX_TRUE_PEAK_DB} dBFS.`),
    ...music
      .filter((track) => track.joinErrorDb > MAX_JOIN_ERROR_DB)
      .map((track) => `${track.name} has a join error above ${MAX_JOIN_ERROR_DB} dBFS.`),
    ...listWordErrorTotals(voices)
      .filter(({ errorCount, wordCount }) => errorCount / wordCount > MAX_WORD_ERROR_RATE)
      .map(({ voiceId }) => `${voiceId} has a word error rate above ${MAX_WORD_ERROR_RATE}.`),
    ...(countBytes(sounds) > MAX_TOTAL_BYTES ? [`The files exceed ${MAX_TOTAL_BYTES} bytes.`] : []),
  ];
}
