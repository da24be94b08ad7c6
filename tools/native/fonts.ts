import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listPaths } from './projectFiles';

type FontFiles = Record<string, Buffer>;

/** Xcode copies the fonts from assets/fonts, whereas the Android project holds its own copies. */
export function findFontProblems(
  fonts: FontFiles,
  androidFonts: FontFiles,
  iosFontNames: string[],
): string[] {
  return Object.entries(fonts).flatMap(([name, contents]) => [
    ...(androidFonts[name]?.equals(contents) ? [] : [`Android has no identical copy of ${name}`]),
    ...(iosFontNames.includes(name) ? [] : [`UIAppFonts in Info.plist lacks ${name}`]),
  ]);
}

export function readFonts(directory: string): FontFiles {
  return Object.fromEntries(
    listPaths(directory, /\.ttf$/).map((file) => [path.basename(file), readFileSync(file)]),
  );
}
