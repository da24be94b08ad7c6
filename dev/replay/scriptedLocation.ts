import type { LocationFix } from '../../src/domain/locationFix';
import type { LocationService } from '../../src/services';

export interface ScriptedLocation extends LocationService {
  reportFix: (fix: LocationFix) => void;
  getWatcherCount: () => number;
}

export function createScriptedLocation(): ScriptedLocation {
  const listeners = new Set<(fix: LocationFix) => void>();
  return {
    getPermission: async () => 'precise',
    requestPermission: async () => 'precise',
    watchPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportFix: (fix) => [...listeners].forEach((listener) => listener(fix)),
    getWatcherCount: () => listeners.size,
  };
}
