import type {ObservableValue} from '@app/services/device/observable-value';

export class FakeObservableValue<Value> implements ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
