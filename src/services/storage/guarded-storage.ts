import type {KeyValueStorage} from '@app/services/device/key-value-storage';

/** `setItem` rejects while `isWritable` returns false. */
export function withWriteGuard(
  storage: KeyValueStorage,
  isWritable: () => boolean,
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) =>
      isWritable()
        ? storage.setItem(key, value)
        : Promise.reject(new Error(`storage is not writable for key ${key}`)),
    removeItem: key => storage.removeItem(key),
    listKeys: () => storage.listKeys(),
  };
}
