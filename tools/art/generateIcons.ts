// Writes the path data of the icons in iconNames.ts to src/content/iconPaths.json.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ICON_NAMES } from './iconNames';

const OUTPUT_PATH = path.join(__dirname, '../../src/content/iconPaths.json');

function readPathData(name: string, weight: string): string {
  const svgPath = require.resolve(`@phosphor-icons/core/${weight}/${name}-${weight}.svg`);
  const pathData = /<path d="([^"]+)"/.exec(readFileSync(svgPath, 'utf8'))?.[1];
  if (!pathData) throw new Error(`Icon ${svgPath} has no <path> element`);
  return pathData;
}

const entries = Object.entries(ICON_NAMES).flatMap(([weight, names]) =>
  names.map((name) => [name, readPathData(name, weight)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
