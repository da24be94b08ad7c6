import { parseTimerMinutes, stepTimerMinutes } from './timerDuration';

test.each([
  ['5', 5],
  ['600', 600],
  [' 45 ', 45],
  ['010', 10],
])('parseTimerMinutes reads "%s" as %i', (text, expectedMinutes) => {
  expect(parseTimerMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '4', '601', '1.5', '10,5', '-10', '1e2'])(
  'parseTimerMinutes rejects "%s"',
  (text) => {
    expect(parseTimerMinutes(text)).toBeNull();
  },
);

test.each([
  [30, 1, 35],
  [32, 1, 35],
  [32, -1, 30],
  [60, 1, 75],
  [75, -1, 60],
  [60, -1, 55],
  [0, 1, 5],
  [9999, -1, 600],
])('stepTimerMinutes(%i, %i) is %i', (minutes, direction, expectedMinutes) => {
  expect(stepTimerMinutes(minutes, direction)).toBe(expectedMinutes);
});
