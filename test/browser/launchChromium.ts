import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A headless Chromium whose microphone is a test tone and needs no permission. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable(),
    args: [
      // Without a GPU, software compositing costs far less than an emulated one.
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
    ],
  });
}

function findExecutable(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    `None of [${EXECUTABLE_NAMES.join(', ')}] is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}
