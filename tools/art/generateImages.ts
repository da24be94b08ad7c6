// Renders tools/art/sources/**/NAME.svg to assets/images/**/NAME.webp, at the SVG's width and height.
// Usage: npm run generate:images [-- PATH_PREFIX ...]
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = path.join(__dirname, 'sources');
const PARTS_DIRECTORY = path.join(__dirname, 'parts');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

async function listSvgFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true });
  return entries.filter((entry) => entry.endsWith('.svg')).sort();
}

/** The shared drawings as one `<defs>`, so that a source can `<use href="#bear-head">`. */
async function readSharedParts(): Promise<string> {
  const files = await listSvgFiles(PARTS_DIRECTORY);
  const parts = await Promise.all(
    files.map((file) => readFile(path.join(PARTS_DIRECTORY, file), 'utf8')),
  );
  return `<defs>${parts.join('')}</defs>`;
}

async function renderImage(sourceFile: string, sharedParts: string): Promise<void> {
  const source = await readFile(path.join(SOURCE_DIRECTORY, sourceFile), 'utf8');
  const svg = source.replace(/<\/svg>\s*$/, () => `${sharedParts}</svg>`);
  const outputPath = path.join(OUTPUT_DIRECTORY, sourceFile.replace(/\.svg$/, '.webp'));
  await mkdir(path.dirname(outputPath), { recursive: true });
  const { size } = await sharp(Buffer.from(svg))
    .webp({ quality: 90, smartSubsample: true })
    .toFile(outputPath);
  console.log(`${sourceFile}: ${Math.ceil(size / 1024)} KB`);
}

async function generateImages(pathPrefixes: string[]): Promise<void> {
  const sharedParts = await readSharedParts();
  for (const sourceFile of await listSvgFiles(SOURCE_DIRECTORY)) {
    if (pathPrefixes.length === 0 || pathPrefixes.some((prefix) => sourceFile.startsWith(prefix))) {
      await renderImage(sourceFile, sharedParts);
    }
  }
}

void generateImages(process.argv.slice(2));
