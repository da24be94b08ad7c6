import type { TFunction } from 'i18next';
import type { FrameLocator, Locator, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { solveGateSum } from '../solveGateSum';

type Role = Parameters<Page['getByRole']>[0];

/** A parent's and a child's actions. A `name` matches any part of a control's accessible name. */
export interface AppDriver {
  page: Page;
  /** The app's strings in the driver's language. */
  t: TFunction;
  getControl: (name: string, role?: Role) => Locator;
  pressControl: (name: string, role?: Role) => Promise<void>;
  waitForText: (text: string) => Promise<void>;
  enterGateAnswer: (answer: number) => Promise<void>;
  passGate: () => Promise<void>;
  /** From Home, through the gate. */
  openSettings: () => Promise<void>;
  /** From Home, through the gate. */
  openSearch: () => Promise<void>;
  typeQuery: (query: string) => Promise<void>;
  /** From Search to Trip Preview. */
  pickPlace: (name: string) => Promise<void>;
  /** From Journey, through the gate. */
  openParentMenu: () => Promise<void>;
  /** Skips simulated time. Needs `app.html` to be the page itself, not a frame. */
  advanceTime: (durationSec: number) => Promise<void>;
}

/** `root` is the frame that holds the app, when the page is the panel. */
export function createAppDriver(
  page: Page,
  language = 'en',
  root: Page | FrameLocator = page,
): AppDriver {
  const { t } = createI18n([language]);

  // Playwright would retry a blocked click by scrolling, which changes the screenshots.
  async function clickWhenUnblocked(control: Locator): Promise<void> {
    await control.waitFor();
    await root.getByTestId('touch-blocker').waitFor({ state: 'detached' });
    await control.click();
  }

  const driver: AppDriver = {
    page,
    t,
    // A dialog's control comes after the one of the same name that it covers.
    getControl: (name, role = 'button') => root.getByRole(role, { name }).last(),
    pressControl: (name, role) => clickWhenUnblocked(driver.getControl(name, role)),
    waitForText: (text) => root.getByText(text).filter({ visible: true }).first().waitFor(),
    async enterGateAnswer(answer) {
      for (const digit of String(answer)) {
        await clickWhenUnblocked(root.getByRole('button', { name: digit, exact: true }));
      }
      await driver.pressControl(t('gate.submit'));
    },
    async passGate() {
      const sumText = await root.getByTestId('gate-sum').last().innerText();
      await driver.enterGateAnswer(solveGateSum(t, sumText));
    },
    async openSettings() {
      await driver.pressControl(t('home.settings'));
      await driver.passGate();
    },
    async openSearch() {
      const startButton = driver.getControl(t('common.startTrip'));
      await clickWhenUnblocked(startButton.or(driver.getControl(t('home.startAnother'))));
      await driver.passGate();
    },
    typeQuery: (query) => driver.getControl(t('search.fieldLabel'), 'textbox').fill(query),
    async pickPlace(name) {
      await driver.typeQuery(name);
      await driver.waitForText(t('common.mapCredit'));
      await clickWhenUnblocked(root.getByRole('button', { name }).first());
    },
    async openParentMenu() {
      await root.getByTestId('touch-blocker').waitFor({ state: 'detached' });
      await driver.getControl(t('journey.parentMenu')).hover();
      await page.mouse.down();
      await root.getByTestId('gate-sum').waitFor();
      await page.mouse.up();
      await driver.passGate();
    },
    advanceTime: (durationSec) =>
      page.evaluate(async (stepCount) => {
        for (let step = 0; step < stepCount; step += 1) {
          window.simulator.advanceTime(1000);
          // Lets the requests of this second settle, without the 4 ms minimum of `setTimeout`.
          await scheduler.yield();
        }
      }, durationSec),
  };
  return driver;
}
