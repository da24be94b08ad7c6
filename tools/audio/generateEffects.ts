import { parsePhrase } from './notation';
import { countSamples, type Pcm } from './pcm';
import { writeSound, type SoundMeasurement } from './soundFiles';
import { renderStems, type Instrument, type Stem } from './synthesizer';

const EFFECT_LUFS = -19;
const FADE_OUT_SEC = 0.6;
const VELOCITY = 70;
/** At this tempo a beat lasts 100 ms. */
const BEATS_PER_MINUTE = 600;

interface Effect {
  durationSec: number;
  phrases: [instrument: Instrument, phrase: string][];
}

// Rising figures, unlike a horn or a warning beep. D, E, G and A belong to every tune's key.
const EFFECTS: Record<string, Effect> = {
  newPiece: {
    durationSec: 1.8,
    phrases: [
      ['celesta', 'r D5:1.2 G5:1.2 A5:1.2 D6:10'],
      ['harp', 'r G4:3.6 D5+A5:10'],
    ],
  },
  message: {
    durationSec: 1.1,
    phrases: [['marimba', 'r A4:1.5 D5:6']],
  },
  cardFlip: {
    durationSec: 1.8,
    phrases: [
      ['harp', 'G4:0.6 A4:0.6 D5:0.6 E5:0.6 G5:0.6 A5:0.6 D6:0.6 E6:6'],
      ['celesta', 'r:5 G5+D6+G6:9'],
    ],
  },
  arrival: {
    durationSec: 2.6,
    phrases: [
      ['marimba', 'r D5:1.5 G5:1.5 A5:1.5 D6:3 A5:1.5 G5+D6:10'],
      ['harp', 'r G3+D4:4.5 A3+E4:4.5 G3:0.5 D4:0.5 G4:0.5 A4:0.5 D5:10'],
      ['celesta', 'r:10 G5:0.8 A5:0.8 D6:0.8 E6:0.8 G6:9'],
    ],
  },
};

function createStem([instrument, phrase]: Effect['phrases'][number], index: number): Stem {
  const notes = parsePhrase(phrase).notes.map((note) => ({ ...note, velocity: VELOCITY }));
  return { instrument, notes, pan: 0, levelDb: index === 0 ? 0 : -3 };
}

function applyFadeOut(pcm: Pcm): Pcm {
  const fadeLength = countSamples(pcm, FADE_OUT_SEC);
  const samples = pcm.samples.map(
    (sample, index) => sample * Math.min(1, (pcm.samples.length - index) / fadeLength),
  );
  return { ...pcm, samples };
}

export function generateEffects(temporaryDirectory: string): SoundMeasurement[] {
  return Object.entries(EFFECTS).map(([id, { durationSec, phrases }]) => {
    const options = { beatsPerMinute: BEATS_PER_MINUTE, durationSec, temporaryDirectory };
    const rendered = renderStems(phrases.map(createStem), options);
    return writeSound(`effects/${id}`, applyFadeOut(rendered), EFFECT_LUFS);
  });
}
