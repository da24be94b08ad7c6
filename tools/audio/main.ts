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

async function generateAudio(scratchDirectory: string): Promise<void> {
  const measurements = {
    music: await generateMusic(scratchDirectory),
    effects: generateEffects(scratchDirectory),
    voices: await generateVoices(scratchDirectory),
  };
  await writeFormattedFile('tools/audio/measurements.json', JSON.stringify(measurements));
  console.log(summarizeMeasurements(measurements).join('\n'));

  const violations = listLimitViolations(measurements);
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
}

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'generate-audio-'));
void generateAudio(scratchDirectory).finally(() => rmSync(scratchDirectory, { recursive: true }));
