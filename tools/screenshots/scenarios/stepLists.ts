// Builds a scenario from a list of steps, whose text keys are in the `settings` namespace.
import type { ParseKeys } from 'i18next';
import { saveHome } from '../../../src/storage/places';
import { saveSearchEntry } from '../../../src/storage/searchEntries';
import { saveClip } from '../../../src/storage/voiceSets';
import type { AppDriver } from '../../../test/browser/appDriver';
import type { Seed } from '../../../test/browser/openApp';
import { seedFavorites, seedPlaces } from '../../../test/seedData';
import type { Scenario } from '../scenario';
import { LONG_PLACE_NAME } from './steps';

export type Step = (app: AppDriver) => Promise<unknown>;

type TextKey = ParseKeys<'settings'>;

export function createScenario(name: string, steps: Step[], options?: Partial<Scenario>): Scenario {
  async function reachState(app: AppDriver): Promise<void> {
    for (const step of steps) await step(app);
  }
  return { name, isParentScreen: true, reachState, ...options };
}

/** A label that names a slot matches the last slot that has it. */
export function getText(app: AppDriver, key: TextKey): string {
  return app.t(key, { ns: 'settings', slot: '', defaultValue: key });
}

export function pressText(key: TextKey): Step {
  return (app) => app.pressControl(getText(app, key));
}

export function waitForText(key: TextKey): Step {
  return (app) => app.waitForText(getText(app, key));
}

export function scrollToText(key: TextKey): Step {
  return (app) =>
    app.page
      .getByText(getText(app, key), { exact: true })
      .last()
      .evaluate((element) =>
        element.scrollIntoView({ container: 'nearest' } as ScrollIntoViewOptions),
      );
}

export const openSettings: Step = (app) => app.openSettings();

const seedSampleData: Seed = (context) => {
  seedPlaces(context, ['Seaside Zoo', LONG_PLACE_NAME, 'Willow Farm']);
  seedFavorites(context, 1);
  saveHome(context, { label: 'Home', lat: 1, lon: 1 });
  saveSearchEntry(context, 'zoo');
  saveClip(context, 'start', { path: 'start.wav', durationSec: 6 });
};

export const SAMPLE_DATA_OPTIONS = { seed: seedSampleData };
