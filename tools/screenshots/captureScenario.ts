import path from 'node:path';
import type { Browser, CDPSession, Page } from 'playwright-core';
import { createAppDriver } from '../../test/browser/appDriver';
import { openApp } from '../../test/browser/openApp';
import { formatSize, type DeviceSize } from './deviceSizes';
import type { Scenario } from './scenario';

/** Longer than a screen's cross-fade and the safe-area provider's update. */
const SETTLE_DELAY_MS = 350;
const ACTION_TIMEOUT_MS = 60_000;

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  language: string;
  pixelRatio: number;
  sizes: DeviceSize[];
}

interface Variant {
  size: DeviceSize;
  textScale: number;
}

/** Writes the scenario's screenshots and returns their count. Throws on a console error. */
export async function captureScenario(
  scenario: Scenario,
  options: CaptureOptions,
): Promise<number> {
  const textScales = scenario.isParentScreen ? [1, 2] : [1];
  const variants = options.sizes.flatMap((size) =>
    textScales.map((textScale) => ({ size, textScale })),
  );
  const batches = scenario.isTransient ? variants.map((variant) => [variant]) : [variants];
  for (const batch of batches) await captureVariants(scenario, batch, options);
  return variants.length;
}

async function captureVariants(
  scenario: Scenario,
  variants: Variant[],
  { browser, previewUrl, outputDirectory, language, pixelRatio }: CaptureOptions,
): Promise<void> {
  const url = `${previewUrl}app.html?language=${language}&platform=${scenario.platform ?? 'ios'}`;
  const { page, errors } = await openApp(browser, url, { seed: scenario.seed, pixelRatio });
  try {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const session = await page.context().newCDPSession(page);
    await scenario.reachState(createAppDriver(page, language));
    await page.evaluate(() => window.simulator.stopClock());
    // A finger leaves no hover state behind.
    await page.mouse.move(0, 0);
    for (const variant of variants) {
      await applyVariant(page, session, variant, scenario.isKeyboardOpen);
      const name = variant.textScale === 1 ? scenario.name : `${scenario.name}-largeText`;
      const fileName = `${name}-${formatSize(variant.size)}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: path.join(outputDirectory, `${scenario.name}-FAILED.png`) });
  } finally {
    await page.close();
  }

  const { expectedError } = scenario;
  const unexpectedErrors = errors.filter((error) => !expectedError?.test(error));
  if (unexpectedErrors.length > 0) throw new Error([...new Set(unexpectedErrors)].join('\n'));
}

async function applyVariant(
  page: Page,
  session: CDPSession,
  { size, textScale }: Variant,
  isKeyboardOpen = false,
): Promise<void> {
  const insets = isKeyboardOpen ? { ...size.insets, bottom: 0 } : size.insets;
  const height = isKeyboardOpen ? size.height - size.keyboardHeight : size.height;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width: size.width, height });
  await page.evaluate((scale) => {
    const { accessibility } = window.simulator.device;
    accessibility.setValue({ ...accessibility.getSnapshot(), textScale: scale });
  }, textScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
}
