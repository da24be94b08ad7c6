import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import NativeChildLock from './specs/NativeChildLock';

const POLL_INTERVAL_MS = 1000;

/** Polls while it has a subscriber, since Android has no event for a change of lock task mode. */
export function createChildLock(): ObservableValue<boolean> {
  const isEnabled = createObservableValue(false);

  function refreshState(): void {
    void NativeChildLock.isEnabled().then(isEnabled.setValue);
  }

  return {
    getSnapshot: isEnabled.getSnapshot,
    subscribe(listener) {
      const unsubscribe = isEnabled.subscribe(listener);
      const intervalId = setInterval(refreshState, POLL_INTERVAL_MS);
      refreshState();
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}
