import { MAX_SPOKEN_SONG_COUNT, type FixedLineKey, type VoiceLine } from '../content/voices';
import { countSongs } from '../domain/songs';
import { PIECE_COUNT } from '../domain/trip/limits';
import type { VoiceSlot } from '../domain/voiceSet';
import type { TripView } from '../trip/tripTypes';

/** A scheduled slot, or the answer to a tap on the car. */
export type MessageKind = VoiceSlot | 'remainingTime';

const MAX_ALMOST_THERE_MIN = 15;

const NEW_PIECE_KEYS = ['newPiece1', 'newPiece2', 'newPiece3', 'newPiece4', 'newPiece5'] as const;
const LOOK_OUTSIDE_KEYS = [
  'lookOutside1',
  'lookOutside2',
  'lookOutside3',
  'lookOutside4',
  'lookOutside5',
  'lookOutside6',
] as const;

/** Advances every second piece, from an offset that differs between trips. */
function selectVariant(
  keys: readonly [FixedLineKey, ...FixedLineKey[]],
  trip: TripView,
): VoiceLine {
  const tripOffset = [...trip.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const index = (tripOffset + Math.floor(trip.stepsRevealed / 2)) % keys.length;
  return { key: keys[index] ?? keys[0] };
}

function composeSongsLine(trip: TripView): VoiceLine {
  const count = countSongs(trip.displayedMinutes);
  return count > MAX_SPOKEN_SONG_COUNT ? { key: 'manySongsLeft' } : { key: 'songsLeft', count };
}

function composeCountLines(trip: TripView): VoiceLine[] {
  return [{ key: 'piecesLeft', count: PIECE_COUNT - trip.stepsRevealed }, composeSongsLine(trip)];
}

/** Alternates between an opening remark and a closing invitation, to keep each message short. */
function composeProgressMessage(trip: TripView): VoiceLine[] {
  return trip.stepsRevealed % 2 === 1
    ? [selectVariant(NEW_PIECE_KEYS, trip), ...composeCountLines(trip)]
    : [...composeCountLines(trip), selectVariant(LOOK_OUTSIDE_KEYS, trip)];
}

function composeRemainingTimeMessage(trip: TripView): VoiceLine[] {
  if (trip.state === 'paused') return [{ key: 'paused' }];
  if (trip.isTrafficSlow) return [{ key: 'slowTraffic' }, composeSongsLine(trip)];
  return [composeSongsLine(trip)];
}

/** The lines that a built-in voice says for `kind`, given the trip at the moment of speaking. */
export function composeMessage(kind: MessageKind, trip: TripView): VoiceLine[] {
  switch (kind) {
    case 'start':
      return [{ key: 'greeting' }, { key: 'start' }, composeSongsLine(trip)];
    case 'progress':
      return composeProgressMessage(trip);
    case 'almostThere':
      return trip.displayedMinutes > MAX_ALMOST_THERE_MIN
        ? composeProgressMessage(trip)
        : [{ key: 'almostThere' }, ...composeCountLines(trip)];
    case 'arrived':
      return [{ key: 'arrived' }, { key: 'reward' }];
    case 'remainingTime':
      return composeRemainingTimeMessage(trip);
  }
}
