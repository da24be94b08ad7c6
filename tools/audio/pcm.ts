import { spawnSync } from 'node:child_process';

interface PcmFormat {
  sampleRate: number;
  channelCount: number;
}

export interface Pcm extends PcmFormat {
  /** Interleaved, with full scale at 1. */
  samples: Float32Array;
}

export interface Levels {
  loudnessLufs: number;
  truePeakDb: number;
}

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

export function runProgram(
  program: string,
  programArguments: string[],
  input?: Uint8Array | string,
): { stdout: Buffer; stderr: string } {
  const result = spawnSync(program, programArguments, { input, maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) {
    throw new Error(`Cannot run ${program}; see docs/sound.md.`, { cause: result.error });
  }
  if (result.status !== 0) {
    throw new Error(`${program} exited with status ${result.status}: ${result.stderr}`);
  }
  return { stdout: result.stdout, stderr: result.stderr.toString() };
}

function getFormatArguments({ sampleRate, channelCount }: PcmFormat): string[] {
  return ['-f', 'f32le', '-ar', String(sampleRate), '-ac', String(channelCount)];
}

function pipeToFfmpeg(pcm: Pcm, outputArguments: string[]): string {
  const { buffer, byteOffset, byteLength } = pcm.samples;
  return runProgram(
    'ffmpeg',
    ['-y', ...getFormatArguments(pcm), '-i', '-', ...outputArguments],
    new Uint8Array(buffer, byteOffset, byteLength),
  ).stderr;
}

/** `filter` is an FFmpeg filter graph. */
export function decodeFile(filePath: string, format: PcmFormat, filter = 'anull'): Pcm {
  const { sampleRate, channelCount } = format;
  const outputArguments = ['-af', filter, ...getFormatArguments(format), '-'];
  const { stdout } = runProgram('ffmpeg', ['-i', filePath, ...outputArguments]);
  return { sampleRate, channelCount, samples: new Float32Array(new Uint8Array(stdout).buffer) };
}

export function encodeMp3(pcm: Pcm, filePath: string): void {
  pipeToFfmpeg(pcm, ['-codec:a', 'libmp3lame', '-q:a', '5', '-fflags', '+bitexact', filePath]);
}

/** EBU R 128. A mono clip counts as both channels, which is how the app plays it. */
export function measureLevels(pcm: Pcm): Levels {
  const log = pipeToFfmpeg(pcm, ['-af', 'ebur128=peak=true:dualmono=true', '-f', 'null', '-']);
  const match = /Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(log);
  if (!match) throw new Error(`FFmpeg printed no loudness summary: ${log}`);
  return { loudnessLufs: Number(match[1]), truePeakDb: Number(match[2]) };
}

export function normalizeLoudness(pcm: Pcm, targetLufs: number): Pcm {
  const gain = 10 ** ((targetLufs - measureLevels(pcm).loudnessLufs) / 20);
  return { ...pcm, samples: pcm.samples.map((sample) => sample * gain) };
}

export function countSamples({ sampleRate, channelCount }: PcmFormat, durationSec: number): number {
  return Math.round(durationSec * sampleRate) * channelCount;
}

export function getDurationSec({ samples, sampleRate, channelCount }: Pcm): number {
  return samples.length / channelCount / sampleRate;
}
