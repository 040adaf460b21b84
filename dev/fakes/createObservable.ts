/** A value that a fake service writes and a component reads with useSyncExternalStore. */
export function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();

  return {
    getValue: () => value,
    setValue: (nextValue: Value) => {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
