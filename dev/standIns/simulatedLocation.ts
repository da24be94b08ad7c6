import type { LocationPermission } from '../../src/domain/locationFix';
import type { Clock, LocationService } from '../../src/services';
import type { SimulatedCar } from './simulatedCar';

const FIX_INTERVAL_MS = 1000;

interface LocationConditions {
  permission: LocationPermission;
  /** What the parent chooses in the system's permission dialog. */
  permissionAnswer: Exclude<LocationPermission, 'undetermined'>;
  hasSignal: boolean;
}

export interface SimulatedLocation extends LocationService {
  conditions: LocationConditions;
}

/** Reports the position of `car` once a second, as far as the mutable `conditions` allow. */
export function createSimulatedLocation(car: SimulatedCar, clock: Clock): SimulatedLocation {
  const conditions: LocationConditions = {
    permission: 'undetermined',
    permissionAnswer: 'precise',
    hasSignal: true,
  };

  return {
    conditions,
    getPermission: async () => conditions.permission,
    async requestPermission() {
      if (conditions.permission === 'undetermined') {
        conditions.permission = conditions.permissionAnswer;
      }
      return conditions.permission;
    },
    watchPosition(listener) {
      let cancelTimeout = clock.scheduleTimeout(reportFix, 0);

      function reportFix(): void {
        cancelTimeout = clock.scheduleTimeout(reportFix, FIX_INTERVAL_MS);
        const { permission, hasSignal } = conditions;
        if (!hasSignal || permission === 'denied' || permission === 'undetermined') return;
        const accuracyM = permission === 'precise' ? 8 : 2000;
        listener({ ...car.getMotion(), accuracyM, timestampMs: clock.getWallTimeMs() });
      }

      return () => cancelTimeout();
    },
  };
}
