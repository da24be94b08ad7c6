import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';
import { createAppDriver, type AppDriver } from './appDriver';
import { launchChromium } from './launchChromium';
import { openApp } from './openApp';
import { startPreviewServer, type PreviewServer } from './previewServer';
import { openRecorder, pickPhotoFile, savePhoto } from './settingsSteps';

/** The EXIF orientation of an image that must be rotated 90° clockwise to be upright. */
const ROTATE_CLOCKWISE = 6;

let browser: Browser;
let server: PreviewServer;

before(async () => {
  [browser, server] = await Promise.all([launchChromium(), startPreviewServer()]);
});

after(() => Promise.all([browser.close(), server.close()]));

async function launchApp(context: TestContext): Promise<AppDriver> {
  const { page, errors } = await openApp(browser, `${server.url}app.html`);
  context.after(async () => {
    await page.close();
    assert.deepEqual(errors, []);
  });
  return createAppDriver(page);
}

/** Stored as 1200 × 600 with a red left half and a blue right half. Upright, red is on top. */
function createRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 600, height: 600, channels: 3, background: 'red' } })
    .extend({ right: 600, background: 'blue' })
    .withExif({ IFD0: { Artist: 'A parent' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

async function importRotatedPhoto(app: AppDriver, adjustCrop?: () => Promise<void>) {
  await app.openSettings();
  await pickPhotoFile(app, await createRotatedPhoto());
  await adjustCrop?.();
  await savePhoto(app);
  const [content] = await readMediaFiles(app.page);
  return sharp(content);
}

async function readMediaFiles(page: Page): Promise<Buffer[]> {
  const contents = await page.evaluate(async () => {
    const { mediaFiles } = window.simulator.services;
    const paths = await mediaFiles.listPaths();
    return Promise.all(paths.map(async (path) => (await fetch(mediaFiles.getUri(path))).bytes()));
  });
  return contents.map((content) => Buffer.from(content));
}

async function readColor(image: ReturnType<typeof sharp>, left: number, top: number) {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  const [red = 0, , blue = 0] = await pixel.raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

test('a recorded clip holds the sound of the microphone', async (context) => {
  const app = await launchApp(context);
  await openRecorder(app);
  await app.pressControl('Start recording');
  await app.waitForText('Recording · 2 of 8 s');
  await app.pressControl('Stop and save');
  await app.getControl('Play: Start').waitFor();

  const { durationSec, peak } = await app.page.evaluate(async () => {
    const { mediaFiles } = window.simulator.services;
    const [path = ''] = await mediaFiles.listPaths();
    const content = await (await fetch(mediaFiles.getUri(path))).arrayBuffer();
    const audio = await new AudioContext().decodeAudioData(content);
    const samples = audio.getChannelData(0);
    return { durationSec: audio.duration, peak: samples.reduce((a, b) => Math.max(a, b)) };
  });
  assert.ok(durationSec > 1, `durationSec is ${durationSec}`);
  assert.ok(peak > 0.01, `peak is ${peak}`);
});

test('a rotated photo is stored upright', async (context) => {
  const image = await importRotatedPhoto(await launchApp(context));
  const rightEdge = [await readColor(image, 1000, 20), await readColor(image, 1000, 1000)];
  assert.deepEqual(rightEdge, ['red', 'blue']);
});

test('a photo is stored at 1024 px without its metadata', async (context) => {
  const image = await importRotatedPhoto(await launchApp(context));
  const { width, height, exif } = await image.metadata();
  assert.deepEqual({ width, height, exif }, { width: 1024, height: 1024, exif: undefined });
});

test('dragging the photo down stores its top', async (context) => {
  const app = await launchApp(context);
  const image = await importRotatedPhoto(app, async () => {
    await app.getControl('The part of the photo', 'img').hover();
    await app.page.mouse.down();
    await app.page.mouse.move(195, 800, { steps: 10 });
    await app.page.mouse.up();
  });
  assert.equal(await readColor(image, 512, 1000), 'red');
});

test('a stored photo survives a reload', async (context) => {
  const app = await launchApp(context);
  await importRotatedPhoto(app);
  const contents = await readMediaFiles(app.page);
  await app.page.reload();
  await app.openSettings();
  await app.getControl('Your photo 1', 'radio').waitFor();
  assert.deepEqual(await readMediaFiles(app.page), contents);
});

test('a corrupt file gives a message and leaves no file', async (context) => {
  const app = await launchApp(context);
  await app.openSettings();
  await pickPhotoFile(app, Buffer.from('not an image'));
  await app.waitForText('We can’t open that photo');
  assert.deepEqual(await readMediaFiles(app.page), []);
});
