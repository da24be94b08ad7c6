import type { VoiceSlot } from '../voiceSet';
import { PIECE_COUNT } from './limits';
import { getElapsedMs, type Trip } from './trip';

const MIN_REPEAT_INTERVAL_MS = 90_000;
const ALMOST_THERE_PIECE_COUNT = PIECE_COUNT - 2;

/** Records the voice message, if any, for a newly revealed piece. */
export function scheduleVoice(trip: Trip): Trip {
  if (trip.stepsRevealed >= ALMOST_THERE_PIECE_COUNT && !trip.hasQueuedAlmostThere) {
    return { ...trip, hasQueuedAlmostThere: true };
  }
  if (getElapsedMs(trip, trip.progressVoiceAtMs) < MIN_REPEAT_INTERVAL_MS) return trip;
  return { ...trip, progressVoiceAtMs: trip.updatedAtMs };
}

/** The one message that the change from `previous` to `next` queues, or null. */
export function getQueuedVoiceSlot(previous: Trip | null, next: Trip): VoiceSlot | null {
  if (!previous) return 'start';
  if (next.state === 'arrived' && previous.state !== 'arrived') return 'arrived';
  if (next.hasQueuedAlmostThere !== previous.hasQueuedAlmostThere) return 'almostThere';
  if (next.progressVoiceAtMs !== previous.progressVoiceAtMs) return 'progress';
  return null;
}
