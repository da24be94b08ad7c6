import { parsePhrase, parsePitch } from './notation';

test.each([
  ['C4', 60],
  ['F#5', 78],
  ['Bb2', 46],
])('%s is MIDI note %i', (name, expected) => {
  expect(parsePitch(name)).toBe(expected);
});

test('an unknown pitch is an error', () => {
  expect(() => parsePitch('H4')).toThrow('"H4" is not a pitch');
});

test('a rest delays the next note', () => {
  expect(parsePhrase('r:1.5 C4').notes).toEqual([{ pitch: 60, startBeat: 1.5, durationBeats: 1 }]);
});

test('tones joined by + start together', () => {
  expect(parsePhrase('C4+E4:2').notes.map(({ startBeat }) => startBeat)).toEqual([0, 0]);
});
