import type { AppDriver } from '../../../test/browser/appDriver';

export const LONG_PLACE_NAME = 'The Great Dinosaur Adventure Park';

/** From Home to Trip Preview. */
export async function previewTrip(app: AppDriver, placeName = 'Seaside Zoo'): Promise<void> {
  await app.openSearch();
  await app.pickPlace(placeName);
}

/** From Home to Journey, which then drives at 60 km/h. Seaside Zoo is 20 minutes away. */
export async function startTrip(app: AppDriver, placeName?: string): Promise<void> {
  await previewTrip(app, placeName);
  await pressStart(app);
}

/** From Home to Timer. */
export async function openTimer(app: AppDriver): Promise<void> {
  await app.openSearch();
  await app.pressControl(app.t('common.useTimer'));
}

export async function startTimerTrip(app: AppDriver): Promise<void> {
  await openTimer(app);
  await pressStart(app);
}

/** From Journey to Home, with the trip still running. */
export async function leaveJourney(app: AppDriver): Promise<void> {
  await app.openParentMenu();
  await app.pressControl(app.t('menu.goHome'));
}

export function goOffline({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => window.simulator.device.connectivity.setValue(false));
}

export function turnOnChildLock({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => window.simulator.device.childLock.setValue(true));
}

export function failRequests({ page }: AppDriver, failure: number | 'timeout'): Promise<void> {
  return page.evaluate((value) => {
    window.simulator.device.placeService.conditions.failure = value;
  }, failure);
}

export function loseGpsSignal({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => {
    window.simulator.device.location.conditions.hasSignal = false;
  });
}

/** Makes every write fail, as on a full disk. */
export function failWrites({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => {
    window.simulator.services.database.execute('PRAGMA query_only = ON');
  });
}

/** Waits in real time for a piece to settle and the car to roll, or for a card to flip. */
export function waitForAnimations({ page }: AppDriver): Promise<void> {
  return page.waitForTimeout(2000);
}

async function pressStart(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.start'));
  await app.getControl(app.t('journey.parentMenu')).waitFor();
}
