import type { VoiceSlot } from '../voiceSet';
import type { RouteRequest, Trip } from './trip';
import { getQueuedVoiceSlot } from './voiceSchedule';

export type TripEffect =
  | { type: 'drawCard' }
  | { type: 'saveTrip' }
  | { type: 'abortRequest' }
  | { type: 'sendRequest'; request: RouteRequest }
  | { type: 'pieceRevealed' }
  | { type: 'voiceQueued'; slot: VoiceSlot }
  | { type: 'backendRefused' };

/** A change to any of these is saved at once. The countdown can be derived, so it is not here. */
const SAVE_TRIGGER_FIELDS = [
  'state',
  'destination',
  'initialEtaSec',
  'lastEtaAtMs',
  'backOffUntilMs',
  'stepsRevealed',
  'displayedMinutes',
  'heldUntilMs',
  'isNightMode',
  'rewardCardId',
  'isCardFlipped',
  'isForeground',
] as const satisfies (keyof Trip)[];

/** The side effects of the change from `previous`, which is null for a new trip. */
export function listEffects(previous: Trip | null, next: Trip): TripEffect[] {
  const effects: TripEffect[] = [];

  if (next.state === 'arrived' && next.rewardCardId === null) {
    // The `cardDrawn` event that follows saves the arrival and its card together.
    effects.push({ type: 'drawCard' });
  } else if (SAVE_TRIGGER_FIELDS.some((field) => next[field] !== previous?.[field])) {
    effects.push({ type: 'saveTrip' });
  }

  if (next.pendingRequest !== previous?.pendingRequest) {
    if (previous?.pendingRequest) effects.push({ type: 'abortRequest' });
    if (next.pendingRequest) effects.push({ type: 'sendRequest', request: next.pendingRequest });
  }

  if (next.stepsRevealed > (previous?.stepsRevealed ?? 0)) effects.push({ type: 'pieceRevealed' });
  const slot = getQueuedVoiceSlot(previous, next);
  if (slot) effects.push({ type: 'voiceQueued', slot });
  if (next.hasReportedRefusal && !previous?.hasReportedRefusal) {
    effects.push({ type: 'backendRefused' });
  }
  return effects;
}
