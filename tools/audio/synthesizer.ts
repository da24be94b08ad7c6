import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeMidi, type MidiEvent } from 'midi-file';
import type { Note } from './notation';
import { countSamples, decodeFile, normalizeLoudness, runProgram, type Pcm } from './pcm';

const SOUNDFONT_PATH = process.env.SOUNDFONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
export const STEREO_FORMAT = { sampleRate: 44_100, channelCount: 2 };
const TICKS_PER_BEAT = 480;
export const REVERB_TAIL_SEC = 5;
const STEM_REFERENCE_LUFS = -26;
const PAN_CONTROLLER = 10;
const REVERB_CONTROLLER = 91;
const REVERB_SEND = 70;

/** General MIDI program numbers, counted from 0. */
const PROGRAMS = {
  celesta: 8,
  musicBox: 10,
  vibraphone: 11,
  marimba: 12,
  nylonGuitar: 24,
  acousticBass: 32,
  pizzicatoStrings: 45,
  harp: 46,
  kalimba: 108,
};

export type Instrument = keyof typeof PROGRAMS;

export interface Stem {
  instrument: Instrument;
  /** Loudness relative to the other stems. */
  levelDb: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
  notes: (Note & { velocity: number })[];
}

function createMidiFile({ instrument, pan, notes }: Stem, beatsPerMinute: number): Uint8Array {
  const channel = { deltaTime: 0, channel: 0 };
  const timedEvents = notes
    .flatMap(({ pitch: noteNumber, velocity, startBeat, durationBeats }) => [
      { type: 'noteOn' as const, noteNumber, velocity, beat: startBeat },
      { type: 'noteOff' as const, noteNumber, velocity, beat: startBeat + durationBeats },
    ])
    .map((event) => ({ ...event, tick: Math.round(event.beat * TICKS_PER_BEAT) }))
    // At equal ticks 'noteOff' sorts first, so that it cannot end a repeated note.
    .sort((first, second) => first.tick - second.tick || first.type.localeCompare(second.type));

  const track: MidiEvent[] = [
    { deltaTime: 0, type: 'setTempo', microsecondsPerBeat: 60e6 / beatsPerMinute },
    { ...channel, type: 'programChange', programNumber: PROGRAMS[instrument] },
    { ...channel, type: 'controller', controllerType: PAN_CONTROLLER, value: 64 + pan * 63 },
    { ...channel, type: 'controller', controllerType: REVERB_CONTROLLER, value: REVERB_SEND },
    ...timedEvents.map((event, index) => ({
      ...channel,
      ...event,
      deltaTime: event.tick - (timedEvents[index - 1]?.tick ?? 0),
    })),
    {
      deltaTime: Math.round((REVERB_TAIL_SEC * beatsPerMinute * TICKS_PER_BEAT) / 60),
      type: 'endOfTrack',
    },
  ];
  const header = { format: 0 as const, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT };
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

function renderStem(stem: Stem, beatsPerMinute: number, temporaryDirectory: string): Pcm {
  const midiPath = path.join(temporaryDirectory, 'stem.mid');
  const wavePath = path.join(temporaryDirectory, 'stem.wav');
  writeFileSync(midiPath, createMidiFile(stem, beatsPerMinute));
  runProgram('fluidsynth', [
    ...['--no-shell', '--no-midi-in', '--chorus=0', '--gain=0.6', '--audio-file-format=float'],
    ...['-o', 'synth.reverb.room-size=0.6', '-o', 'synth.reverb.damp=0.4'],
    ...['-o', 'synth.dynamic-sample-loading=1', `--sample-rate=${STEREO_FORMAT.sampleRate}`],
    ...[`--fast-render=${wavePath}`, SOUNDFONT_PATH, midiPath],
  ]);
  const pcm = decodeFile(wavePath, STEREO_FORMAT, 'highpass=f=50');
  return normalizeLoudness(pcm, STEM_REFERENCE_LUFS + stem.levelDb);
}

/** Renders each stem alone, so that its `levelDb` holds whatever the instrument's own volume. */
export function renderStems(
  stems: Stem[],
  options: { beatsPerMinute: number; durationSec: number; temporaryDirectory: string },
): Pcm {
  const { beatsPerMinute, durationSec, temporaryDirectory } = options;
  const rendered = stems.map((stem) => renderStem(stem, beatsPerMinute, temporaryDirectory));
  const samples = Float32Array.from(
    { length: countSamples(STEREO_FORMAT, durationSec) },
    (_, index) => rendered.reduce((sum, stem) => sum + (stem.samples[index] ?? 0), 0),
  );
  return { ...STEREO_FORMAT, samples };
}
