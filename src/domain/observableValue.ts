export type Unsubscribe = () => void;

/** A value that changes over time, in the form that `useSyncExternalStore` reads. */
export interface ObservableValue<Value> {
  getSnapshot: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableValue<Value> extends ObservableValue<Value> {
  /** Notifies the listeners unless `value` is identical to the current value. */
  setValue: (value: Value) => void;
}

export function createObservableValue<Value>(initialValue: Value): WritableValue<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getSnapshot: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener());
    },
  };
}
