import { createTripView } from '../../test/sound/soundHarness';
import { getClipAssetId } from '../content/voiceClips';
import { BUILT_IN_VOICE_IDS, getClipName } from '../content/voices';
import type { TripView } from '../trip/tripTypes';
import { composeMessage, type MessageKind } from './voiceMessages';

const UNFINISHED_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

function listLineNames(kind: MessageKind, trip: Partial<TripView>): string[] {
  return composeMessage(kind, createTripView(trip)).map(getClipName);
}

function listRemarks(id: string): string[] {
  return UNFINISHED_STEPS.flatMap((stepsRevealed) =>
    listLineNames('progress', { id, stepsRevealed }),
  ).filter((name) => /^(newPiece|lookOutside)/.test(name));
}

test('a progress message counts the pieces and the songs that are left', () => {
  expect(listLineNames('progress', { stepsRevealed: 3, displayedMinutes: 15 })).toEqual(
    expect.arrayContaining(['piecesLeft7', 'songsLeft5']),
  );
});

test.each([
  [1, 'songsLeft1'],
  [31, 'songsLeft10'],
  [32, 'manySongsLeft'],
])('%i minutes are told as %s', (displayedMinutes, expected) => {
  expect(listLineNames('remainingTime', { displayedMinutes })).toEqual([expected]);
});

test('the nine progress messages of a trip have nine different remarks', () => {
  expect(new Set(listRemarks('a')).size).toBe(9);
});

test('every second progress message invites a look outside', () => {
  expect(listRemarks('a').filter((name) => name.startsWith('lookOutside'))).toHaveLength(4);
});

test('the order of the remarks depends on the trip', () => {
  expect(listRemarks('a')).not.toEqual(listRemarks('b'));
});

test('"almost there" is said with 15 minutes left', () => {
  expect(listLineNames('almostThere', { stepsRevealed: 8, displayedMinutes: 15 })).toEqual([
    'almostThere',
    'piecesLeft2',
    'songsLeft5',
  ]);
});

test('with 16 minutes left, the pieces are counted without "almost there"', () => {
  const lineNames = listLineNames('almostThere', { stepsRevealed: 8, displayedMinutes: 16 });
  expect(lineNames).toContain('piecesLeft2');
  expect(lineNames).not.toContain('almostThere');
});

test('the answer mentions slow traffic before the songs', () => {
  expect(listLineNames('remainingTime', { isTrafficSlow: true })).toEqual([
    'slowTraffic',
    'songsLeft4',
  ]);
});

test.each(BUILT_IN_VOICE_IDS)('%s has a clip for every line of every message', (voiceId) => {
  const kinds = ['start', 'progress', 'almostThere', 'arrived', 'remainingTime'] as const;
  const trips = UNFINISHED_STEPS.flatMap((stepsRevealed) =>
    Array.from({ length: 40 }, (_, index) =>
      createTripView({ id: `${index}`, stepsRevealed, displayedMinutes: index + 1 }),
    ),
  );
  const lines = trips.flatMap((trip) => kinds.flatMap((kind) => composeMessage(kind, trip)));
  expect(() => lines.forEach((line) => getClipAssetId(voiceId, line))).not.toThrow();
});
