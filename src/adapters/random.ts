import { v4 as createUuidV4 } from 'uuid';
import type { Random } from '../services';

/** `createUuid` needs `crypto.getRandomValues`, which phoneServices.ts installs on Hermes. */
export const systemRandom: Random = {
  getFraction: () => Math.random(),
  createUuid: () => createUuidV4(),
};
