import type { Coordinates } from '@child-travel-time/contract/coordinates';

export interface LocationFix extends Coordinates {
  /** Null when the device does not report it. */
  accuracyM: number | null;
  /** Null when the device does not report it. */
  speedMps: number | null;
  /** The device's own timestamp. It may be satellite time, so it only identifies duplicates. */
  timestampMs: number;
}

/** `undetermined` means that a request would show the system dialog. */
export type LocationPermission = 'precise' | 'approximate' | 'denied' | 'undetermined';
