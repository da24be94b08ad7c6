import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { LocationPermission } from '../../src/domain/locationFix';

/** The `localStorage` key of a `SavedDevice` as JSON. */
export const SAVED_DEVICE_KEY = 'device';

/** What the simulated phone keeps across a reload. */
export interface SavedDevice {
  databaseBase64: string;
  /** How far the speed-up has taken the simulated wall clock ahead of the real one. */
  clockOffsetMs: number;
  position: Coordinates;
  locationPermission: LocationPermission;
}
