import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '@app/services/device/key-value-storage';

export function createNativeStorage(): KeyValueStorage {
  // A named database is SQLite. The default export is the legacy store, capped at 6 MB on Android.
  const database = createAsyncStorage('trellis');
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    listKeys: () => database.getAllKeys(),
  };
}
