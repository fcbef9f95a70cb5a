/** Runs operations one at a time, in call order. */
export class SerialQueue {
  private lastOperation = Promise.resolve();

  /** Settles as `operation` does. Later operations still run after a rejection. */
  enqueue<Value>(operation: () => Promise<Value>): Promise<Value> {
    const result = this.lastOperation.then(operation);
    // Resolves without a value, so that the queue retains no secret.
    this.lastOperation = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }
}
