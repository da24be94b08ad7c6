import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AppRuntime } from './appRuntime';
import type { ObservableValue } from './domain/observableValue';
import type { AccessibilitySettings, Services } from './services';
import type { StoredData } from './storage/store';
import type { TripView } from './trip/tripTypes';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useObservable<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getSnapshot);
}

export function useStoredData(): StoredData {
  return useObservable(useRuntime().store);
}

export function useTrip(): TripView | null {
  return useObservable(useRuntime().tripController);
}

export function useAccessibility(): AccessibilitySettings {
  return useObservable(useServices().accessibility);
}
