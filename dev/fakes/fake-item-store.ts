import type {KeyValueStorage} from '@app/services/device/key-value-storage';
import type {Keystore} from '@app/services/device/keystore';

/** An in-memory keystore or key-value storage. */
export class FakeItemStore implements Keystore, KeyValueStorage {
  readonly items = new Map<string, string>();
  isReadFailing = false;
  /** Runs before each write and removal. Throw from it to simulate a full disk or a crash. */
  beforeWrite: (key: string) => void = () => {};

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beforeWrite(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beforeWrite(key);
    this.items.delete(key);
  }

  async listKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.items.keys()];
  }

  private assertReadable(): void {
    if (this.isReadFailing) {
      throw new Error('read failed because isReadFailing is true');
    }
  }
}
