import type {Result} from '@app/core/result';
import {SerialQueue} from '@app/core/serial-queue';
import type {
  BiometricEnrolmentStatus,
  BiometricFailure,
  BiometricPrompt,
} from '@app/services/device/biometrics';

import {AttemptCounter} from './attempt-counter';
import {
  type AuthenticationMethod,
  type Authorization,
  createAuthorization,
} from './authorization';
import {BiometricKey} from './biometric-key';
import type {SecurityServices} from './security-services';
import {
  type WalletDescriptor,
  getMnemonicRef,
  listWalletIds,
  readMnemonic,
  writeWalletRecord,
} from './wallet-record';
import {
  KEY_BYTE_COUNT,
  WRAPPED_KEY_ITEM,
  createKeyUnwrapper,
  isCurrentEncryptionKey,
  writeWrappedKey,
} from './wrapped-key';

export type AuthenticationFailure =
  'wrongPasscode' | 'lockedOut' | BiometricFailure;
export type AuthenticationResult = Result<Authorization, AuthenticationFailure>;

/** Owns every secret in the keystore. Its operations run one at a time, in call order. */
export class Vault {
  private readonly attemptCounter: AttemptCounter;
  private readonly biometricKey: BiometricKey;
  private readonly authorizations = new Set<Authorization>();
  private readonly queue = new SerialQueue();

  constructor(private readonly services: SecurityServices) {
    this.attemptCounter = new AttemptCounter(services);
    this.biometricKey = new BiometricKey(services);
  }

  get isBiometricsEnabled(): boolean {
    return this.biometricKey.isEnabled;
  }

  get failedAttemptCount(): number {
    return this.attemptCounter.failedAttemptCount;
  }

  getRemainingLockoutMs(): number {
    return this.attemptCounter.getRemainingLockoutMs();
  }

  async load(): Promise<void> {
    await Promise.all([this.attemptCounter.load(), this.biometricKey.load()]);
  }

  saveLockoutProgress(): Promise<void> {
    return this.queue.enqueue(() => this.attemptCounter.saveLockoutProgress());
  }

  /** Generates `encryptionKey`. Rejects while any mnemonic is encrypted with the previous one. */
  createEncryptionKey(
    passcode: string,
    biometricPrompt: BiometricPrompt | null,
  ): Promise<Authorization> {
    return this.queue.enqueue(async () => {
      const walletCount = (await listWalletIds(this.services.keystore)).length;
      if (walletCount > 0) {
        throw new Error(`keystore has ${walletCount} wallets, expected 0`);
      }
      await this.removeKeyItems();
      const key = this.services.crypto.getRandomBytes(KEY_BYTE_COUNT);
      await writeWrappedKey(this.services, key, passcode);
      if (biometricPrompt !== null) {
        await this.biometricKey.storeKey(key, biometricPrompt);
      }
      return this.issueAuthorization('passcode', key);
    });
  }

  authenticateWithPasscode(passcode: string): Promise<AuthenticationResult> {
    return this.queue.enqueue(async () => {
      if (this.getRemainingLockoutMs() > 0) {
        return {ok: false, error: 'lockedOut'};
      }
      // A keystore that cannot be read rejects here, and costs the user no attempt.
      const unwrapKey = await createKeyUnwrapper(this.services);
      const key = await this.attemptCounter.countAttempt(() =>
        unwrapKey(passcode),
      );
      return key === null
        ? {ok: false, error: 'wrongPasscode'}
        : {ok: true, value: this.issueAuthorization('passcode', key)};
    });
  }

  /** It does not change the attempt counter: a reset would allow unlimited guesses at the passcode. */
  authenticateWithBiometrics(
    prompt: BiometricPrompt,
  ): Promise<AuthenticationResult> {
    return this.queue.enqueue(async () => {
      if (this.getRemainingLockoutMs() > 0) {
        return {ok: false, error: 'lockedOut'};
      }
      const release = await this.biometricKey.releaseKey(prompt);
      return release.ok
        ? {
            ok: true,
            value: this.issueAuthorization('biometrics', release.value),
          }
        : release;
    });
  }

  revokeAuthorizations(): void {
    this.authorizations.forEach(authorization => authorization.revoke());
    this.authorizations.clear();
  }

  /** Writes the record if it is absent or damaged. Rejects when it decrypts to another mnemonic. */
  storeWallet(
    authorization: Authorization,
    walletId: string,
    content: {descriptor: WalletDescriptor; mnemonic: string},
  ): Promise<void> {
    return this.runAuthorized(authorization, async key => {
      const storedMnemonic = await readMnemonic(
        this.services,
        key,
        walletId,
      ).catch(() => null);
      if (storedMnemonic === null) {
        await writeWalletRecord(this.services, key, walletId, content);
      } else if (storedMnemonic !== content.mnemonic) {
        throw new Error(`walletId ${walletId} holds another mnemonic`);
      }
    });
  }

  removeWallet(authorization: Authorization, walletId: string): Promise<void> {
    return this.runAuthorized(authorization, () =>
      this.services.keystore.removeItem(getMnemonicRef(walletId)),
    );
  }

  /** Removes `encryptionKey` and the attempt counter, unless a wallet still needs them. */
  removeUnusedKey(): Promise<void> {
    return this.queue.enqueue(async () => {
      if ((await listWalletIds(this.services.keystore)).length === 0) {
        await this.removeKeyItems();
      }
    });
  }

  revealMnemonic(
    authorization: Authorization,
    walletId: string,
  ): Promise<string> {
    return this.runAuthorizedByPasscode(authorization, key =>
      readMnemonic(this.services, key, walletId),
    );
  }

  changePasscode(
    authorization: Authorization,
    newPasscode: string,
  ): Promise<void> {
    return this.runAuthorizedByPasscode(authorization, key =>
      writeWrappedKey(this.services, key, newPasscode),
    );
  }

  enableBiometrics(
    authorization: Authorization,
    prompt: BiometricPrompt,
  ): Promise<BiometricEnrolmentStatus> {
    return this.runAuthorizedByPasscode(authorization, key =>
      this.biometricKey.storeKey(key, prompt),
    );
  }

  disableBiometrics(): Promise<void> {
    return this.queue.enqueue(() => this.biometricKey.removeKey());
  }

  /** Empties the keystore. The key and the counter go last, so an interruption resets no lockout. */
  eraseKeystore(): Promise<void> {
    return this.queue.enqueue(async () => {
      const {keystore} = this.services;
      for (const key of await keystore.listKeys()) {
        if (!key.startsWith('vault/')) {
          await keystore.removeItem(key);
        }
      }
      await this.removeKeyItems();
    });
  }

  private async removeKeyItems(): Promise<void> {
    await this.biometricKey.removeKey();
    await this.services.keystore.removeItem(WRAPPED_KEY_ITEM);
    await this.attemptCounter.resetAttempts();
  }

  private issueAuthorization(
    method: AuthenticationMethod,
    key: Uint8Array,
  ): Authorization {
    const authorization = createAuthorization(this.services, method, key);
    this.authorizations.add(authorization);
    return authorization;
  }

  private runAuthorized<Value>(
    authorization: Authorization,
    operation: (key: Uint8Array) => Promise<Value>,
  ): Promise<Value> {
    return authorization.runWithEncryptionKey(key =>
      this.queue.enqueue(async () => {
        if (!(await isCurrentEncryptionKey(this.services, key))) {
          throw new Error('authorization holds a replaced encryptionKey');
        }
        return operation(key);
      }),
    );
  }

  private async runAuthorizedByPasscode<Value>(
    authorization: Authorization,
    operation: (key: Uint8Array) => Promise<Value>,
  ): Promise<Value> {
    if (authorization.method !== 'passcode') {
      authorization.revoke();
      throw new Error(
        `authorization.method is ${authorization.method}, expected passcode`,
      );
    }
    return this.runAuthorized(authorization, operation);
  }
}
