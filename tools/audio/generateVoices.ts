import path from 'node:path';
import { BUILT_IN_VOICE_IDS, type BuiltInVoiceId } from '../../src/content/voices';
import { decodeFile, runProgram, type Pcm } from './pcm';
import {
  getSoundPath,
  writeGeneratedModule,
  writeSound,
  type SoundMeasurement,
} from './soundFiles';
import { listClips } from './voiceScript';
import { countWordErrors, splitWords } from './wordErrors';

const VOICE_LUFS = -16;
const VOICE_FORMAT = { sampleRate: 32_000, channelCount: 1 };
/** A Bluetooth link cuts the start of a sound. The silence also separates a message's lines. */
const LEADING_SILENCE_MS = 300;

const VOICE_FILTER = [
  'highpass=f=70',
  'silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.02',
  'acompressor=threshold=-24dB:ratio=2.5:attack=3:release=80',
  `adelay=${LEADING_SILENCE_MS}`,
].join(',');

interface VoiceParameters {
  speed: number;
  /** Below 1, the speaker sounds larger. */
  formantScale: number;
  /** Festival's voice has a median pitch of about 176 Hz. */
  medianPitchHz: number;
  /** Above 1, the pitch varies more. */
  pitchRangeScale: number;
}

const VOICE_PARAMETERS: Record<BuiltInVoiceId, VoiceParameters> = {
  bunny: { speed: 0.93, formantScale: 0.98, medianPitchHz: 210, pitchRangeScale: 1.3 },
  bear: { speed: 0.87, formantScale: 0.85, medianPitchHz: 115, pitchRangeScale: 1.2 },
};

export interface VoiceMeasurement extends SoundMeasurement {
  text: string;
  recognizedText: string;
  wordCount: number;
  wordErrorCount: number;
}

function synthesizeSpeech(voiceId: BuiltInVoiceId, text: string, temporaryDirectory: string): Pcm {
  const { speed, formantScale, medianPitchHz, pitchRangeScale } = VOICE_PARAMETERS[voiceId];
  const wavePath = path.join(temporaryDirectory, 'speech.wav');
  runProgram('festival', [
    '--batch',
    '(voice_cmu_us_slt_arctic_hts)',
    `(set! hts_engine_params (cons '("-r" ${speed}) hts_engine_params))`,
    `(utt.save.wave (SynthText ${JSON.stringify(text)}) ${JSON.stringify(wavePath)} 'riff)`,
  ]);
  const formValues = [wavePath, formantScale, medianPitchHz, pitchRangeScale].map(String);
  runProgram('praat', ['--run', path.join(__dirname, 'changeVoice.praat'), ...formValues]);
  return decodeFile(wavePath, VOICE_FORMAT, VOICE_FILTER);
}

function recognizeSpeech(name: string, temporaryDirectory: string): string {
  const wavePath = path.join(temporaryDirectory, 'recognition.wav');
  runProgram('ffmpeg', ['-y', '-i', getSoundPath(name), '-ar', '16000', wavePath]);
  const { stdout } = runProgram('pocketsphinx_continuous', ['-infile', wavePath]);
  return splitWords(stdout.toString()).join(' ');
}

function generateClip(
  voiceId: BuiltInVoiceId,
  { clipName, text }: { clipName: string; text: string },
  temporaryDirectory: string,
): VoiceMeasurement {
  const name = `${voiceId}/${clipName}`;
  const speech = synthesizeSpeech(voiceId, text, temporaryDirectory);
  const measurement = writeSound(name, speech, VOICE_LUFS);
  const recognizedText = recognizeSpeech(name, temporaryDirectory);
  return {
    ...measurement,
    text,
    recognizedText,
    wordCount: splitWords(text).length,
    wordErrorCount: countWordErrors(text, recognizedText),
  };
}

function writeClipIndex(voiceId: BuiltInVoiceId): Promise<void> {
  const names = listClips(voiceId).map(({ clipName }) => clipName);
  return writeGeneratedModule(`src/content/clips/${voiceId}.ts`, [
    ...names.map((name) => `import ${name} from '../../../assets/audio/${voiceId}/${name}.mp3';`),
    '',
    `export const ${voiceId.toUpperCase()}_CLIPS = { ${names.join(', ')} };`,
  ]);
}

export async function generateVoices(temporaryDirectory: string): Promise<VoiceMeasurement[]> {
  await Promise.all(BUILT_IN_VOICE_IDS.map(writeClipIndex));
  return BUILT_IN_VOICE_IDS.flatMap((voiceId) =>
    listClips(voiceId).map((clip) => generateClip(voiceId, clip, temporaryDirectory)),
  );
}
