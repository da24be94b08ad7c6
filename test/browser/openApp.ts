import type { Browser, Page } from 'playwright-core';
import initSqlJs from 'sql.js';
import { SAVED_DEVICE_KEY, type SavedDevice } from '../../dev/preview/savedDevice';
// Declares `window.simulator`.
import type {} from '../../dev/preview/simulatorTypes';
import { START_POSITION } from '../../dev/standIns/fakePlaceService';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { consoleLogger } from '../../src/adapters/logger';
import { systemRandom } from '../../src/adapters/random';
import { systemClock } from '../../src/adapters/systemClock';
import { migrateDatabase } from '../../src/storage/migrations';
import type { StorageContext } from '../../src/storage/sql';

/** Allows for Vite's first dependency bundling, and for a whole trip, on a slow machine. */
const TIMEOUT_MS = 120_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export type Seed = (context: StorageContext) => void;

export interface OpenedApp {
  page: Page;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
}

interface PageOptions {
  viewport?: { width: number; height: number };
  pixelRatio?: number;
}

/**
 * Opens `url` with its own empty storage, in which `seed` can store data first.
 * In `app.html`, `page.evaluate` reaches the stand-ins through `window.simulator`.
 */
export async function openApp(
  browser: Browser,
  url: string,
  options: PageOptions & { seed?: Seed } = {},
): Promise<OpenedApp> {
  const app = await openBlankPage(browser, options);
  await installApp(app, url, options.seed);
  return app;
}

export async function openBlankPage(
  browser: Browser,
  { viewport = PHONE_VIEWPORT, pixelRatio }: PageOptions,
): Promise<OpenedApp> {
  const page = await browser.newPage({ viewport, deviceScaleFactor: pixelRatio });
  page.setDefaultTimeout(TIMEOUT_MS);

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return { page, errors };
}

/** Launches a fresh install in the page, which costs far less than opening another page. */
export async function installApp(
  { page, errors }: OpenedApp,
  url: string,
  seed?: Seed,
): Promise<void> {
  // The previous install saves its data as it unloads, so it must unload before the storage is cleared.
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(url).origin,
    storageTypes: 'indexeddb',
  });
  await session.detach();
  errors.length = 0;

  const seedScript = await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    SAVED_DEVICE_KEY,
    seed ? await createSavedDeviceJson(seed) : 'null',
  ] as const);
  try {
    await page.goto(url);
    await page.waitForFunction(() => (frames[0] ?? window).simulator !== undefined);
  } catch (cause) {
    throw new Error(`The app at ${url} did not launch: ${errors.join('\n')}`, { cause });
  } finally {
    await seedScript.dispose();
  }
}

async function createSavedDeviceJson(seed: Seed): Promise<string> {
  const connection = new (await initSqlJs()).Database();
  const database = createSqlJsDatabase(connection);
  migrateDatabase(database);
  seed({ database, clock: systemClock, random: systemRandom, logger: consoleLogger });

  const savedDevice: SavedDevice = {
    databaseBase64: Buffer.from(connection.export()).toString('base64'),
    clockOffsetMs: 0,
    position: START_POSITION,
    locationPermission: 'undetermined',
  };
  connection.close();
  return JSON.stringify(savedDevice);
}
