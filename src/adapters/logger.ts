import type { Logger } from '../services';

export const consoleLogger: Logger = {
  logWarning(message, cause) {
    if (cause === undefined) console.warn(message);
    else console.warn(message, cause);
  },
};
