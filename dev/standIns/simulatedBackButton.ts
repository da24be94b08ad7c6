import type { Services } from '../../src/services';

export type SimulatedBackButton = Services['backButton'] & {
  /** Returns false when no listener took the press, so that the system would go back or exit. */
  pressButton: () => boolean;
};

export function createSimulatedBackButton(): SimulatedBackButton {
  let listeners: (() => void)[] = [];
  return {
    interceptPresses(listener) {
      listeners.push(listener);
      return () => (listeners = listeners.filter((other) => other !== listener));
    },
    pressButton() {
      const newestListener = listeners.at(-1);
      newestListener?.();
      return newestListener !== undefined;
    },
  };
}
