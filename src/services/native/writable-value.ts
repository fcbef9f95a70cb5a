import type {ObservableValue} from '@app/services/device/observable-value';

interface WritableValue<Value> extends ObservableValue<Value> {
  /** Notifies the listeners only when `value` differs from the current value. */
  setValue: (value: Value) => void;
}

export function createWritableValue<Value>(
  initialValue: Value,
): WritableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
  };
}
