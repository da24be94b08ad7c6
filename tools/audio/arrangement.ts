import { parsePhrase, parsePitch, type Note } from './notation';
import type { Instrument, Stem } from './synthesizer';

export interface Tune {
  id: string;
  beatsPerMinute: number;
  beatsPerBar: number;
  /** The delay of an off-beat eighth note, in beats. */
  swingBeats: number;
  instruments: { melody: Instrument; doubling: Instrument; accompaniment: Instrument };
  /** The index of the bar from which a second instrument doubles the melody. */
  doublingStartBar: number;
  /** Each chord's pitches, from the bass upwards. */
  chords: Record<string, string>;
  /** One-bar phrases whose tones are indexes into the current chord. */
  accompanimentPattern: string;
  bassPattern: string;
  /** Chord names, which share the bar equally, and the melody. The last bar ends on a rest. */
  bars: [chords: string, melody: string][];
}

const FINAL_CHORD_PATTERN = '1:0.125 2:0.125 3:0.125 4:1.625';
const FINAL_BASS_PATTERN = '0:2';

function parseMelodyBar(tune: Tune, melody: string): Note[] {
  const { notes, beatCount } = parsePhrase(melody);
  if (beatCount !== tune.beatsPerBar) {
    throw new Error(`${tune.id}: "${melody}" has ${beatCount} beats, not ${tune.beatsPerBar}.`);
  }
  return notes;
}

/** Each note is sustained until its chord changes, as on a harp or a guitar. */
function parsePatternBar(tune: Tune, chords: string, pattern: string): Note[] {
  const chordNames = chords.split(' ');
  const beatsPerChord = tune.beatsPerBar / chordNames.length;
  const { notes, beatCount } = parsePhrase(pattern, (toneIndex, startBeat) => {
    const chordName = chordNames[Math.floor(startBeat / beatsPerChord)] ?? '';
    const pitchName = tune.chords[chordName]?.split(' ')[Number(toneIndex)];
    if (!pitchName) throw new Error(`${tune.id}: chord ${chordName} has no tone ${toneIndex}.`);
    return parsePitch(pitchName);
  });
  return notes.map((note) => {
    const chordEndBeat = (Math.floor(note.startBeat / beatsPerChord) + 1) * beatsPerChord;
    const repeatedNote = notes.find(
      (next) => next.pitch === note.pitch && next.startBeat > note.startBeat,
    );
    const endBeat = Math.min(chordEndBeat, repeatedNote?.startBeat ?? beatCount);
    return { ...note, durationBeats: endBeat - note.startBeat };
  });
}

/** Accents each downbeat, softens off-beats and swells over every four bars. */
function getVelocity(tune: Tune, barIndex: number, beatInBar: number): number {
  const phrasePosition = ((barIndex % 4) + beatInBar / tune.beatsPerBar) / 4;
  const accent = (beatInBar === 0 ? 5 : 0) + (Number.isInteger(beatInBar) ? 0 : -7);
  return Math.round(62 + accent + 9 * Math.sin(Math.PI * phrasePosition));
}

function sequenceBars(tune: Tune, bars: Note[][]): Stem['notes'] {
  const applySwing = (beat: number): number => (beat % 1 === 0.5 ? beat + tune.swingBeats : beat);
  return bars.flatMap((notes, barIndex) =>
    notes.map(({ pitch, startBeat, durationBeats }) => ({
      pitch,
      startBeat: barIndex * tune.beatsPerBar + applySwing(startBeat),
      durationBeats: applySwing(startBeat + durationBeats) - applySwing(startBeat),
      velocity: getVelocity(tune, barIndex, startBeat),
    })),
  );
}

function arrangePattern(tune: Tune, pattern: string, finalPattern: string): Stem['notes'] {
  const bars = tune.bars.map(([chords], barIndex) =>
    parsePatternBar(tune, chords, barIndex === tune.bars.length - 1 ? finalPattern : pattern),
  );
  return sequenceBars(tune, bars);
}

export function arrangeTune(tune: Tune): Stem[] {
  const { instruments } = tune;
  const melodyBars = tune.bars.map(([, melody]) => parseMelodyBar(tune, melody));
  const melody = sequenceBars(tune, melodyBars);
  const doubling = melody.filter(
    (note) => note.startBeat >= tune.doublingStartBar * tune.beatsPerBar,
  );
  const accompaniment = arrangePattern(tune, tune.accompanimentPattern, FINAL_CHORD_PATTERN);
  const bass = arrangePattern(tune, tune.bassPattern, FINAL_BASS_PATTERN);
  return [
    { instrument: instruments.melody, levelDb: 0, pan: 0.1, notes: melody },
    { instrument: instruments.doubling, levelDb: -7, pan: 0.4, notes: doubling },
    { instrument: instruments.accompaniment, levelDb: -4, pan: -0.3, notes: accompaniment },
    { instrument: 'acousticBass', levelDb: -8, pan: 0, notes: bass },
  ];
}
