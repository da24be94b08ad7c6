import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAppDriver } from './appDriver';
import { launchChromium } from './launchChromium';
import { openApp } from './openApp';
import { startPreviewServer } from './previewServer';

test('the preview plays a whole trip, whose card is in the album after a reload', async (context) => {
  const server = await startPreviewServer();
  context.after(() => server.close());
  const browser = await launchChromium();
  context.after(() => browser.close());
  const { page, errors } = await openApp(browser, server.url, {
    viewport: { width: 1000, height: 900 },
  });
  const frame = page.frameLocator('iframe');
  const app = createAppDriver(page, 'en', frame);

  await page.getByRole('combobox', { name: 'Time' }).selectOption('120×');
  await app.openSearch();
  await app.pickPlace('Seaside Zoo');
  await app.waitForText('20 min');
  await app.pressControl('Start');
  await frame.getByLabel(/^Puzzle: [1-9] of 10 pieces$/).waitFor();
  await app.pressControl('Turn over your card');
  const cardTitle = await frame.getByTestId('reward-card').innerText();
  await app.pressControl('Done');

  await page.reload();
  await app.pressControl('My cards');
  await app.getControl(cardTitle).waitFor();

  assert.deepEqual(errors, []);
});
