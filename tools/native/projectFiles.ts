import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Every path in this directory's modules is relative to the repository root, where npm runs it.
export const IOS_APP_DIRECTORY = 'ios/ChildTravelTime';
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths of the files and directories under `directory` that match `pattern`. */
export function listPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((entry) => path.join(directory, entry))
    .filter((entry) => pattern.test(entry));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns standard output. A non-zero exit status throws an error that includes standard error. */
export function runProgram(program: string, args: string[], environment = {}): string {
  return execFileSync(program, args, {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

export function runReactNativeCli(args: string[], environment = {}): string {
  return runProgram('node_modules/.bin/react-native', args, environment);
}
