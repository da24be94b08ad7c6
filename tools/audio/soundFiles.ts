import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import {
  decodeFile,
  encodeMp3,
  getDurationSec,
  measureLevels,
  normalizeLoudness,
  type Levels,
  type Pcm,
} from './pcm';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const AUDIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/audio');

export interface SoundMeasurement extends Levels {
  /** Relative to assets/audio, without the extension. */
  name: string;
  targetLufs: number;
  durationSec: number;
  byteCount: number;
}

export function getSoundPath(name: string): string {
  return path.join(AUDIO_DIRECTORY, `${name}.mp3`);
}

/** Writes `pcm` as an MP3 at `targetLufs`, and measures the file as decoded again. */
export function writeSound(name: string, pcm: Pcm, targetLufs: number): SoundMeasurement {
  const filePath = getSoundPath(name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  encodeMp3(normalizeLoudness(pcm, targetLufs), filePath);
  const decoded = decodeFile(filePath, pcm);
  return {
    name,
    targetLufs,
    ...measureLevels(decoded),
    durationSec: Number(getDurationSec(decoded).toFixed(2)),
    byteCount: statSync(filePath).size,
  };
}

export async function writeFormattedFile(relativePath: string, contents: string): Promise<void> {
  const filepath = path.join(ROOT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filepath), { recursive: true });
  writeFileSync(filepath, await format(contents, { ...(await resolveConfig(filepath)), filepath }));
}

export function writeGeneratedModule(relativePath: string, lines: string[]): Promise<void> {
  const header = '// Written by `npm run generate:audio`. Do not edit.';
  return writeFormattedFile(relativePath, [header, ...lines].join('\n'));
}
