import { arrangeTune, type Tune } from './arrangement';
import { countSamples, decodeFile, type Pcm } from './pcm';
import {
  getSoundPath,
  writeGeneratedModule,
  writeSound,
  type SoundMeasurement,
} from './soundFiles';
import { renderStems, REVERB_TAIL_SEC, STEREO_FORMAT } from './synthesizer';
import { clouds } from './tunes/clouds';
import { meadow } from './tunes/meadow';
import { stroll } from './tunes/stroll';
import { waltz } from './tunes/waltz';

const TUNES = [meadow, waltz, stroll, clouds];
const MUSIC_LUFS = -23;
/** The file extends this far beyond each loop point, so a decoder's offset cannot break the join. */
const LOOP_MARGIN_SEC = 0.25;
const MAX_DECODER_OFFSET_SEC = 0.05;
const MIN_16_BIT_STEP = 2 ** -15;

export interface MusicMeasurement extends SoundMeasurement {
  /** The largest step that the jump from the loop's end to its start can cause, in dBFS. */
  joinErrorDb: number;
}

function getLoopSec(tune: Tune): number {
  return (tune.bars.length * tune.beatsPerBar * 60) / tune.beatsPerMinute;
}

/** Mixes the reverb tail into the start, and puts both loop points in the closing rest. */
function createLoop(rendered: Pcm, loopSec: number): Pcm {
  const loopLength = countSamples(rendered, loopSec);
  const leadInLength = countSamples(rendered, 2 * LOOP_MARGIN_SEC);
  const samples = Float32Array.from({ length: leadInLength + loopLength }, (_, index) => {
    const loopIndex = (index - leadInLength + loopLength) % loopLength;
    return (rendered.samples[loopIndex] ?? 0) + (rendered.samples[loopIndex + loopLength] ?? 0);
  });
  return { ...rendered, samples };
}

function measureJoinErrorDb(name: string, loopSec: number): number {
  const { samples } = decodeFile(getSoundPath(name), STEREO_FORMAT);
  const firstIndex = countSamples(STEREO_FORMAT, LOOP_MARGIN_SEC - MAX_DECODER_OFFSET_SEC);
  const lastIndex = countSamples(STEREO_FORMAT, LOOP_MARGIN_SEC + MAX_DECODER_OFFSET_SEC);
  const endOffset = firstIndex + countSamples(STEREO_FORMAT, loopSec);
  const errors = samples
    .subarray(firstIndex, lastIndex)
    .map((sample, index) => Math.abs(sample - (samples[endOffset + index] ?? Infinity)));
  return Math.round(20 * Math.log10(Math.max(MIN_16_BIT_STEP, ...errors)));
}

function generateTrack(tune: Tune, temporaryDirectory: string): MusicMeasurement {
  const name = `music/${tune.id}`;
  const loopSec = getLoopSec(tune);
  const rendered = renderStems(arrangeTune(tune), {
    beatsPerMinute: tune.beatsPerMinute,
    durationSec: loopSec + REVERB_TAIL_SEC,
    temporaryDirectory,
  });
  const measurement = writeSound(name, createLoop(rendered, loopSec), MUSIC_LUFS);
  return { ...measurement, joinErrorDb: measureJoinErrorDb(name, loopSec) };
}

export async function generateMusic(temporaryDirectory: string): Promise<MusicMeasurement[]> {
  const measurements = TUNES.map((tune) => generateTrack(tune, temporaryDirectory));
  const entries = TUNES.map((tune) => {
    const loopEndSec = LOOP_MARGIN_SEC + getLoopSec(tune);
    return `{ assetId: ${tune.id}, loopStartSec: ${LOOP_MARGIN_SEC}, loopEndSec: ${loopEndSec} }`;
  });
  await writeGeneratedModule('src/content/music.ts', [
    ...TUNES.map(({ id }) => `import ${id} from '../../assets/audio/music/${id}.mp3';`),
    '',
    `export const MUSIC_TRACKS = [${entries.join(',')}] as const;`,
  ]);
  return measurements;
}
