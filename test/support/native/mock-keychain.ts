import {NativeModules, Platform} from 'react-native';
import type {BaseOptions, SetOptions} from 'react-native-keychain';

interface StoredItem {
  password: string;
  options: SetOptions;
}

/** Follows the native module of react-native-keychain 11: RNKeychainManager.mm and KeychainModule.kt. */
class MockKeychain {
  genericPasswords = new Map<string, StoredItem>();
  internetPasswords = new Map<string, StoredItem>();
  biometryType: string | null = 'FaceID';
  /** The code with which a read rejects. */
  readErrorCode: string | null = null;
  /** Each change to `genericPasswords` uses one step. At zero, the process counts as terminated. */
  remainingStepCount = Infinity;

  reset(): void {
    Object.assign(this, new MockKeychain());
  }

  async setGenericPasswordForOptions(
    options: SetOptions,
    _username: string,
    password: string,
  ) {
    const service = options.service ?? '';
    if (Platform.OS === 'ios') {
      await this.resetGenericPasswordForOptions(options);
    } else if (password === '') {
      throw createNativeError('E_INVALID_PARAMETERS');
    }
    this.consumeStep();
    this.genericPasswords.set(service, {password, options});
    return {service};
  }

  async getGenericPasswordForOptions({service = ''}: BaseOptions) {
    this.assertReadable();
    return this.genericPasswords.get(service) ?? false;
  }

  async resetGenericPasswordForOptions({service = ''}: BaseOptions) {
    this.consumeStep();
    this.genericPasswords.delete(service);
    return true;
  }

  async getAllGenericPasswordServices() {
    this.assertReadable();
    return [...this.genericPasswords.keys()];
  }

  async setInternetCredentialsForServer(
    server: string,
    _username: string,
    password: string,
    options: SetOptions,
  ) {
    this.internetPasswords.set(server, {password, options});
    return {service: server};
  }

  async getInternetCredentialsForServer(server: string) {
    const item = this.internetPasswords.get(server);
    if (item === undefined) {
      return false;
    }
    this.assertReadable();
    return item;
  }

  async resetInternetCredentialsForOptions({server = ''}: BaseOptions) {
    this.internetPasswords.delete(server);
    return true;
  }

  async getSupportedBiometryType() {
    return this.biometryType;
  }

  private assertReadable(): void {
    if (this.readErrorCode !== null) {
      throw createNativeError(this.readErrorCode);
    }
  }

  private consumeStep(): void {
    if (this.remainingStepCount === 0) {
      throw createNativeError('E_STORAGE_ACCESS_ERROR');
    }
    this.remainingStepCount -= 1;
  }
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), {code});
}

export const mockKeychain = new MockKeychain();

// Import this file before the library, which reads its native module when it loads.
NativeModules.RNKeychainManager = mockKeychain;
