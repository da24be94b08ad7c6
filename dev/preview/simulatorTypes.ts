import type { Services } from '../../src/services';
import type { SimulatedDevice } from '../standIns/simulatedDevice';

/** What the panel, the browser tests and the screenshots control. */
export interface Simulator {
  services: Services;
  device: SimulatedDevice;
  /** Moves simulated time forward, and runs the timeouts that become due. */
  advanceTime: (durationMs: number) => void;
  /** From then on, only `advanceTime` moves simulated time. */
  stopClock: () => void;
  /** Mutable. Applies only while Journey shows, so that the set-up screens run in real time. */
  driving: { speedFactor: number; pace: number };
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}
