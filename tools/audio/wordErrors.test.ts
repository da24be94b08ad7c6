import { countWordErrors } from './wordErrors';

test.each([
  ['case, punctuation and digits', 'about two songs', 0],
  ['a substitution', 'about two sons', 1],
  ['a deletion', 'two songs', 1],
  ['an insertion', 'about two long songs', 1],
  ['silence', '', 3],
])('counts the errors for %s', (_name, recognizedText, expected) => {
  expect(countWordErrors('About 2 songs!', recognizedText)).toBe(expected);
});
