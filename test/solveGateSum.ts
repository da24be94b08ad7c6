import type { TFunction } from 'i18next';

const OPERANDS = [11, 12, 13, 14, 15, 16, 17, 18, 19] as const;

/** Reads the gate's sum, which is written in words, as a parent does. */
export function solveGateSum(t: TFunction, sumText: string): number {
  for (const first of OPERANDS) {
    for (const second of OPERANDS) {
      const words = { first: t(`gate.numbers.n${first}`), second: t(`gate.numbers.n${second}`) };
      if (t('gate.sum', words) === sumText) return first + second;
    }
  }
  throw new Error(`sumText "${sumText}" is not a sum of two numbers from 11 to 19`);
}
