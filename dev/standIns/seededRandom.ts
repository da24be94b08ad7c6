import { createHash } from 'node:crypto';
import type { Random } from '../../src/services';

/** The same `seed` gives the same sequence: the hashes of a counter. */
export function createSeededRandom(seed: string): Random {
  let counter = 0;

  function getNextHash(): Buffer {
    counter += 1;
    return createHash('md5').update(`${seed}:${counter}`).digest();
  }

  return {
    getFraction: () => getNextHash().readUInt32BE() / 2 ** 32,
    createUuid: () => getNextHash().toString('hex'),
  };
}
