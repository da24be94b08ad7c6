import { createI18n } from './createI18n';
import { formatDate, formatDistance, formatDuration, formatTimeOfDay } from './formatters';

const english = createI18n(['en-GB']);
const german = createI18n(['de-CH']);

test.each([
  [0, '1 min'],
  [61, '2 min'],
  [3541, '1 h'],
  [3601, '1 h 1 min'],
  [7190, '2 h'],
])('formatDuration writes %i s as "%s"', (durationSec, expectedText) => {
  expect(formatDuration(english, durationSec)).toBe(expectedText);
});

test.each([
  [2440, 'km', '2.4\u00A0km'],
  [38_400, 'km', '38\u00A0km'],
  [16_094, 'mi', '10\u00A0mi'],
])('formatDistance writes %i m in %s as "%s"', (distanceM, unit, expectedText) => {
  expect(formatDistance(english, distanceM, unit)).toBe(expectedText);
});

test('formatDistance uses the decimal separator of the language', () => {
  expect(formatDistance(german, 2440, 'km')).toBe('2,4\u00A0km');
});

test.each([
  [true, '15:05'],
  [false, '3:05 pm'],
])('formatTimeOfDay with uses24HourClock %s gives "%s"', (uses24HourClock, expectedText) => {
  expect(formatTimeOfDay(new Date(2027, 0, 11, 15, 5).getTime(), uses24HourClock)).toBe(
    expectedText,
  );
});

test('formatDate names the month in the language', () => {
  expect(formatDate(german, new Date(2027, 2, 5).toISOString(), 'long')).toContain('März');
});
