export interface Note {
  /** MIDI note number: 60 is C4. */
  pitch: number;
  startBeat: number;
  durationBeats: number;
}

const SEMITONES_FROM_C: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '': 0, '#': 1, b: -1 };

/** Parses scientific pitch notation, such as 'F#5'. */
export function parsePitch(name: string): number {
  const [, letter = '', accidental = '', octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  const semitones = SEMITONES_FROM_C[letter];
  if (semitones === undefined) throw new Error(`"${name}" is not a pitch such as F#5.`);
  return (Number(octave) + 1) * 12 + semitones + (ACCIDENTAL_SEMITONES[accidental] ?? 0);
}

/**
 * Parses steps such as 'E5:1.5 C5+G5 r:2'. A step is one or more tones joined by '+', or 'r' for a
 * rest, with its duration in beats (1 if omitted). `resolvePitch` maps a tone to its MIDI pitch.
 */
export function parsePhrase(
  phrase: string,
  resolvePitch: (tone: string, startBeat: number) => number = parsePitch,
): { notes: Note[]; beatCount: number } {
  const notes: Note[] = [];
  let startBeat = 0;
  for (const step of phrase.split(' ')) {
    const [tones = '', duration = '1'] = step.split(':');
    const durationBeats = Number(duration);
    for (const tone of tones === 'r' ? [] : tones.split('+')) {
      notes.push({ pitch: resolvePitch(tone, startBeat), startBeat, durationBeats });
    }
    startBeat += durationBeats;
  }
  return { notes, beatCount: startBeat };
}
