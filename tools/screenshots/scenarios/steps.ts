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

export function disconnectNetwork({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => window.simulator.device.connectivity.setValue(false));
}

export function enableChildLock({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => window.simulator.device.childLock.setValue(true));
}

export function failRequests({ page }: AppDriver, failure: number | 'timeout'): Promise<void> {
  return page.evaluate((value) => {
    window.simulator.device.placeService.conditions.failure = value;
  }, failure);
}

export function disableGpsSignal({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => {
    window.simulator.device.location.conditions.hasSignal = false;
  });
}

export function setPermissionAnswer(
  { page }: AppDriver,
  answer: 'denied' | 'approximate',
): Promise<void> {
  return page.evaluate((value) => {
    window.simulator.device.location.conditions.permissionAnswer = value;
  }, answer);
}

/** Makes every write fail, as on a full disk. */
export function failWrites({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => {
    window.simulator.services.database.execute('PRAGMA query_only = ON');
  });
}

/** Waits in real time for the animations of a new piece, the car or a card flip. */
export function waitForAnimations({ page }: AppDriver): Promise<void> {
  return page.waitForTimeout(2000);
}

async function pressStart(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.start'));
  await app.getControl(app.t('journey.parentMenu')).waitFor();
}
