import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { build, preview } from 'vite';
import { launchChromium } from '../../test/browser/launchChromium';
import { getLocalUrl, PREVIEW_CONFIG } from '../../test/browser/previewServer';
import { captureScenario, openCapturePage, type CaptureOptions } from './captureScenario';
import { DEVICE_SIZES, formatSize } from './deviceSizes';
import type { Scenario } from './scenario';
import { ALL_SCENARIOS } from './scenarios/allScenarios';

const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [options]
  --name PATTERN     Only scenarios whose name matches this regular expression
  --size SIZE        Only this size, repeatable: ${DEVICE_SIZES.map(formatSize).join(', ')}
  --language TAG     en (default), de, fr or es
  --pixel-ratio N    Pixels per point (default 1)`;
const MAX_PAGE_COUNT = 4;

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      name: { type: 'string', default: '' },
      size: { type: 'string', multiple: true, default: DEVICE_SIZES.map(formatSize) },
      language: { type: 'string', default: 'en' },
      'pixel-ratio': { type: 'string', default: '1' },
    },
  });
  const [outputDirectory] = positionals;
  const scenarios = ALL_SCENARIOS.filter(({ name }) => new RegExp(values.name).test(name));
  const sizes = DEVICE_SIZES.filter((size) => values.size.includes(formatSize(size)));
  if (!outputDirectory) throw new Error(USAGE);
  if (scenarios.length === 0) throw new Error(`No scenario matches --name ${values.name}`);
  if (sizes.length < values.size.length) throw new Error(`Unknown --size ${values.size}\n${USAGE}`);
  await mkdir(outputDirectory, { recursive: true });

  const browser = await launchChromium();
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'screenshots-build-'));
  try {
    const server = await servePreviewBuild(buildDirectory);
    await captureScenarios(scenarios, {
      browser,
      previewUrl: getLocalUrl(server),
      outputDirectory,
      language: values.language,
      pixelRatio: Number(values['pixel-ratio']),
      sizes,
    }).finally(() => server.close());
  } finally {
    await browser.close();
    await rm(buildDirectory, { recursive: true });
  }
}

async function servePreviewBuild(buildDirectory: string): ReturnType<typeof preview> {
  const input = path.join(__dirname, '../../dev/preview/app.html');
  await build({
    ...PREVIEW_CONFIG,
    logLevel: 'error',
    build: { outDir: buildDirectory, minify: false, rolldownOptions: { input } },
  });
  return preview({ ...PREVIEW_CONFIG, build: { outDir: buildDirectory }, preview: { port: 0 } });
}

async function captureScenarios(scenarios: Scenario[], options: CaptureOptions): Promise<void> {
  // The workers share one iterator, so each scenario runs once.
  const queue = scenarios.values();
  const failedNames: string[] = [];

  async function runWorker(): Promise<void> {
    const capturePage = await openCapturePage(options);
    for (const scenario of queue) {
      try {
        const screenshotCount = await captureScenario(capturePage, scenario, options);
        console.log(`${scenario.name}: ${screenshotCount} screenshots`);
      } catch (error) {
        failedNames.push(scenario.name);
        console.error(`${scenario.name}: ${error}`);
      }
    }
    // An idle Journey would keep animating.
    await capturePage.page.close();
  }

  const pageCount = Math.min(MAX_PAGE_COUNT, availableParallelism(), scenarios.length);
  await Promise.all(Array.from({ length: pageCount }, runWorker));
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`);
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
