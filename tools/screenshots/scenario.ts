import type { AppDriver } from '../../test/browser/appDriver';
import type { Seed } from '../../test/browser/openApp';

export interface Scenario {
  /** SCREEN-STATE, the start of each file name. */
  name: string;
  /** Stores data before the app launches. */
  seed?: Seed;
  /** Takes the app from its launch to the state. */
  reachState: (app: AppDriver) => Promise<void>;
  platform?: 'android';
  /** Adds a variant at 200% text size. */
  isParentScreen?: boolean;
  /** Shortens the viewport by the keyboard's height. */
  isKeyboardOpen?: boolean;
  /** The state ends within seconds of real time, as a toast does, so each screenshot reaches it again. */
  isTransient?: boolean;
  /** Matches the console error that the scenario causes on purpose. */
  expectedError?: RegExp;
}
