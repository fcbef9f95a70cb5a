/** A device state that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
}
