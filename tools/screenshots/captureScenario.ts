import path from 'node:path';
import type { Browser, CDPSession } from 'playwright-core';
import { createAppDriver } from '../../test/browser/appDriver';
import {
  installApp,
  openBlankPage,
  PHONE_VIEWPORT,
  type OpenedApp,
} from '../../test/browser/openApp';
import { formatSize, type DeviceSize } from './deviceSizes';
import type { Scenario } from './scenario';

/** Longer than a screen's cross-fade and the safe-area provider's update. */
const LAYOUT_DELAY_MS = 350;
const ACTION_TIMEOUT_MS = 60_000;

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  language: string;
  pixelRatio: number;
  sizes: DeviceSize[];
}

/** A page that captures one scenario after another. */
interface CapturePage extends OpenedApp {
  /** The safe-area override lasts as long as this session. */
  session: CDPSession;
}

interface Variant {
  size: DeviceSize;
  textScale: number;
}

export async function openCapturePage({
  browser,
  pixelRatio,
}: CaptureOptions): Promise<CapturePage> {
  const { page, errors } = await openBlankPage(browser, { pixelRatio });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return { page, errors, session: await page.context().newCDPSession(page) };
}

/** Writes the scenario's screenshots and returns their count. Throws on a console error. */
export async function captureScenario(
  capturePage: CapturePage,
  scenario: Scenario,
  options: CaptureOptions,
): Promise<number> {
  const textScales = scenario.isParentScreen ? [1, 2] : [1];
  const variants = options.sizes.flatMap((size) =>
    textScales.map((textScale) => ({ size, textScale })),
  );
  const batches = scenario.isTransient ? variants.map((variant) => [variant]) : [variants];
  for (const batch of batches) await captureVariants(capturePage, scenario, batch, options);
  return variants.length;
}

async function captureVariants(
  capturePage: CapturePage,
  scenario: Scenario,
  variants: Variant[],
  { previewUrl, outputDirectory, language }: CaptureOptions,
): Promise<void> {
  const url = `${previewUrl}app.html?language=${language}&platform=${scenario.platform ?? 'ios'}`;
  const { page, errors, session } = capturePage;
  try {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
    await page.setViewportSize(PHONE_VIEWPORT);
    await installApp(capturePage, url, scenario.seed);
    // Reduce Motion stops the car animation, which makes screenshots faster and repeatable.
    await page.evaluate((isReduceMotionEnabled) => {
      window.simulator.device.accessibility.setValue({ textScale: 1, isReduceMotionEnabled });
    }, !scenario.isTransient);
    await scenario.reachState(createAppDriver(page, language));
    await page.evaluate(() => window.simulator.stopClock());
    // Clears the hover state, which a touch screen does not have.
    await page.mouse.move(0, 0);
    for (const variant of variants) {
      await applyVariant(capturePage, variant, scenario.isKeyboardOpen);
      const name = variant.textScale === 1 ? scenario.name : `${scenario.name}-largeText`;
      const fileName = `${name}-${formatSize(variant.size)}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: path.join(outputDirectory, `${scenario.name}-FAILED.png`) });
  }

  const { expectedError } = scenario;
  const unexpectedErrors = errors.filter((error) => !expectedError?.test(error));
  if (unexpectedErrors.length > 0) throw new Error([...new Set(unexpectedErrors)].join('\n'));
}

async function applyVariant(
  { page, session }: CapturePage,
  { size, textScale }: Variant,
  isKeyboardOpen = false,
): Promise<void> {
  const insets = isKeyboardOpen ? { ...size.insets, bottom: 0 } : size.insets;
  const visibleHeight = isKeyboardOpen ? size.height - size.keyboardHeight : size.height;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width: size.width, height: size.height });
  await page.evaluate(
    ([isOpen, height]) => {
      window.simulator.device.keyboard.setValue(isOpen);
      // A phone's keyboard covers the window without resizing it. The transform confines dialogs too.
      document.documentElement.style.background = '#C9CDD4';
      document.body.style.cssText = `flex: none; height: ${height}px; transform: translateZ(0)`;
    },
    [isKeyboardOpen, visibleHeight] as const,
  );
  await page.evaluate((scale) => {
    const { accessibility } = window.simulator.device;
    accessibility.setValue({ ...accessibility.getSnapshot(), textScale: scale });
  }, textScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
}
