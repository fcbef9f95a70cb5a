import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {Keystore} from '@app/services/device/keystore';

import {withRollbackCopies} from './rollback-keystore';

const USERNAME = 'trellis';

/** Each item is one generic password whose service is the key. Values are JSON because Android rejects an empty password. */
const keychain: Keystore = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials === false ? null : JSON.parse(credentials.password);
  },
  async setItem(key, value) {
    await setGenericPassword(USERNAME, JSON.stringify(value), {
      service: key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      cloudSync: false,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
  listKeys: () => getAllGenericPasswordServices(),
};

export function createNativeKeystore(): Keystore {
  // The library replaces an item in one transaction on Android, but deletes and then adds it on iOS.
  return Platform.OS === 'ios' ? withRollbackCopies(keychain) : keychain;
}
