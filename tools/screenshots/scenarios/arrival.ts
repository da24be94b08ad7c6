import type { AppDriver } from '../../../test/browser/appDriver';
import type { Scenario } from '../scenario';
import { startTimerTrip, waitForAnimations } from './steps';

/** Until the confetti is halfway down the screen. */
const CONFETTI_DELAY_MS = 700;

/** `randomFraction` decides the card: the rarity first, then the card of that rarity. */
async function finishTrip(app: AppDriver, randomFraction: number): Promise<void> {
  await startTimerTrip(app);
  await app.page.evaluate((fraction) => {
    window.simulator.services.random.getFraction = () => fraction;
  }, randomFraction);
  await app.advanceTime(30 * 60);
  await app.getControl(app.t('arrival.flipCard')).waitFor();
}

async function revealCard(app: AppDriver, randomFraction: number): Promise<void> {
  await finishTrip(app, randomFraction);
  await waitForAnimations(app);
  await app.pressControl(app.t('arrival.flipCard'));
  await waitForAnimations(app);
}

export const arrivalScenarios: Scenario[] = [
  {
    name: 'arrival-confetti',
    isTransient: true,
    async reachState(app) {
      await startTimerTrip(app);
      await app.advanceTime(30 * 60 - 10);
      // The last seconds pass on their own, so that the confetti does not fall during the time skip.
      await app.getControl(app.t('arrival.flipCard')).waitFor();
      await app.page.waitForTimeout(CONFETTI_DELAY_MS);
    },
  },
  {
    name: 'arrival-faceDown',
    async reachState(app) {
      await finishTrip(app, 0.5);
      await waitForAnimations(app);
    },
  },
  { name: 'arrival-commonCard', reachState: (app) => revealCard(app, 0.5) },
  { name: 'arrival-rareCard', reachState: (app) => revealCard(app, 0.9) },
];
