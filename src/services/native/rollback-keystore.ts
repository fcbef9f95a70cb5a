import {SerialQueue} from '@app/core/serial-queue';
import type {Keystore} from '@app/services/device/keystore';

const ROLLBACK_PREFIX = 'rollback/';

/**
 * Makes replacement atomic on a keystore whose `setItem` deletes before it adds.
 * The previous value is kept under a second key during the write, and is read
 * whenever the item itself is missing.
 */
export function withRollbackCopies(keystore: Keystore): Keystore {
  const queue = new SerialQueue();

  async function getItem(key: string) {
    return (
      (await keystore.getItem(key)) ?? keystore.getItem(ROLLBACK_PREFIX + key)
    );
  }

  async function setItem(key: string, value: string) {
    // If the item is missing, an existing rollback copy is the only copy and must not be rewritten.
    const previousValue = await keystore.getItem(key);
    if (previousValue !== null) {
      await keystore.setItem(ROLLBACK_PREFIX + key, previousValue);
    }
    await keystore.setItem(key, value);
    try {
      await keystore.removeItem(ROLLBACK_PREFIX + key);
    } catch {
      // The new value is committed, so the write succeeded. The next write or removal deletes the copy.
    }
  }

  async function removeItem(key: string) {
    // In the other order, an interruption would restore an older value.
    await keystore.removeItem(ROLLBACK_PREFIX + key);
    await keystore.removeItem(key);
  }

  async function listKeys() {
    const keys = (await keystore.listKeys()).map(key =>
      key.startsWith(ROLLBACK_PREFIX) ? key.slice(ROLLBACK_PREFIX.length) : key,
    );
    return [...new Set(keys)];
  }

  return {
    getItem: key => queue.enqueue(() => getItem(key)),
    setItem: (key, value) => queue.enqueue(() => setItem(key, value)),
    removeItem: key => queue.enqueue(() => removeItem(key)),
    listKeys: () => queue.enqueue(listKeys),
  };
}
