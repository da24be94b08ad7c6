// Regenerates assets/audio and its indexes in src/content, measures every file into
// measurements.json, and exits with status 1 if a limit is exceeded. See docs/sound.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateEffects } from './generateEffects';
import { generateMusic } from './generateMusic';
import { generateVoices } from './generateVoices';
import { listLimitViolations, summarizeMeasurements } from './report';
import { writeFormattedFile } from './soundFiles';

async function generateAudio(temporaryDirectory: string): Promise<void> {
  const measurements = {
    music: await generateMusic(temporaryDirectory),
    effects: generateEffects(temporaryDirectory),
    voices: await generateVoices(temporaryDirectory),
  };
  await writeFormattedFile('tools/audio/measurements.json', JSON.stringify(measurements));
  console.log(summarizeMeasurements(measurements).join('\n'));

  const violations = listLimitViolations(measurements);
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'generate-audio-'));
void generateAudio(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);
