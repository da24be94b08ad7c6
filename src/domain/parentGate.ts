import { z } from 'zod';

const OPERANDS = [11, 12, 13, 14, 15, 16, 17, 18, 19] as const;
const MAX_WRONG_ANSWER_COUNT = 3;
const LOCKOUT_MS = 30_000;

type Operand = (typeof OPERANDS)[number];

export interface GateChallenge {
  first: Operand;
  second: Operand;
}

export const gateAttemptsSchema = z.object({
  wrongAnswerCount: z.int().nonnegative(),
  lockedAtMs: z.number().nullable(),
});

export type GateAttempts = z.infer<typeof gateAttemptsSchema>;

export const NO_ATTEMPTS: GateAttempts = { wrongAnswerCount: 0, lockedAtMs: null };

// No answer is 22 or 33, which pressing one key twice would enter.
const CHALLENGES: GateChallenge[] = OPERANDS.flatMap((first) =>
  OPERANDS.map((second) => ({ first, second })),
).filter((challenge) => getAnswer(challenge) % 11 !== 0);

export function getAnswer({ first, second }: GateChallenge): number {
  return first + second;
}

/** Picks by `randomFraction` among the challenges whose answer differs from `previous`. */
export function pickChallenge(randomFraction: number, previous?: GateChallenge): GateChallenge {
  const candidates = CHALLENGES.filter(
    (challenge) => !previous || getAnswer(challenge) !== getAnswer(previous),
  );
  const challenge = candidates[Math.floor(randomFraction * candidates.length)];
  if (!challenge) throw new RangeError(`randomFraction ${randomFraction} is outside [0, 1)`);
  return challenge;
}

export function addWrongAnswer(attempts: GateAttempts, nowMs: number): GateAttempts {
  const wrongAnswerCount = attempts.wrongAnswerCount + 1;
  return wrongAnswerCount < MAX_WRONG_ANSWER_COUNT
    ? { wrongAnswerCount, lockedAtMs: null }
    : { wrongAnswerCount: 0, lockedAtMs: nowMs };
}

export function countRemainingAttempts(attempts: GateAttempts): number {
  return MAX_WRONG_ANSWER_COUNT - attempts.wrongAnswerCount;
}

/** 0 when unlocked. A wall clock set back ends the lockout, which could otherwise last hours. */
export function getLockoutSec({ lockedAtMs }: GateAttempts, nowMs: number): number {
  if (lockedAtMs === null || nowMs < lockedAtMs) return 0;
  return Math.max(0, Math.ceil((lockedAtMs + LOCKOUT_MS - nowMs) / 1000));
}
