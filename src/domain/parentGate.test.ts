import { addWrongAnswer, getAnswer, getLockoutSec, NO_ATTEMPTS, pickChallenge } from './parentGate';

const NOW_MS = 1_800_000_000_000;

function addWrongAnswers(answerCount: number) {
  return Array.from({ length: answerCount }).reduce(
    (attempts) => addWrongAnswer(attempts, NOW_MS),
    NO_ATTEMPTS,
  );
}

test('the challenges range from 11 + 12 to 19 + 19', () => {
  expect([pickChallenge(0), pickChallenge(0.9999)]).toEqual([
    { first: 11, second: 12 },
    { first: 19, second: 19 },
  ]);
});

test('the next challenge has another answer, even for the same random value', () => {
  const challenge = pickChallenge(0.5);

  expect(getAnswer(pickChallenge(0.5, challenge))).not.toBe(getAnswer(challenge));
});

test('no answer is one repeated digit', () => {
  const answers = Array.from({ length: 1000 }, (_, index) =>
    getAnswer(pickChallenge(index / 1000)),
  );

  expect(answers.filter((answer) => answer === 22 || answer === 33)).toEqual([]);
});

test('two wrong answers leave the gate unlocked', () => {
  expect(getLockoutSec(addWrongAnswers(2), NOW_MS)).toBe(0);
});

test.each([
  [0, 30],
  [29_999, 1],
  [30_000, 0],
])('%i ms after the third wrong answer the lockout is %i s', (elapsedMs, expectedSec) => {
  expect(getLockoutSec(addWrongAnswers(3), NOW_MS + elapsedMs)).toBe(expectedSec);
});

test('a wall clock set back does not lengthen the lockout', () => {
  expect(getLockoutSec(addWrongAnswers(3), NOW_MS - 3_600_000)).toBe(0);
});

test('the count of wrong answers starts again after a lockout', () => {
  expect(getLockoutSec(addWrongAnswers(4), NOW_MS)).toBe(0);
});
