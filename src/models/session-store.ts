import {
  action,
  computed,
  makeObservable,
  observableRef,
  runInAction,
} from 'mobx';

import {
  type ClockReading,
  getInactiveDelaySeconds,
  shouldAutoLock,
} from '@app/core/lock/auto-lock';
import type {AppServices} from '@app/services/app-services';
import type {LifecycleState} from '@app/services/device/app-lifecycle';
import type {
  BiometricEnrolmentStatus,
  BiometricPrompt,
} from '@app/services/device/biometrics';
import type {Authorization} from '@app/services/security/authorization';
import {eraseDeviceData} from '@app/services/security/erase-device-data';
import type {AuthenticationResult, Vault} from '@app/services/security/vault';

import type {SettingsStore} from './settings-store';
import type {WalletDraft, WalletStore} from './wallet-store';

export type SessionStatus = 'onboarding' | 'locked' | 'unlocked';

export interface AuthenticationOptions {
  /** User text that says what the authentication allows: "Send 25 USDT". */
  reason: string;
  /** Biometrics are not offered. Required to reveal a mnemonic or change how the app unlocks. */
  isPasscodeRequired?: boolean;
}

export interface AuthenticationRequest extends AuthenticationOptions {
  resolve: (authorization: Authorization | null) => void;
}

/** Decides whether the app is locked. It holds no key: unlocking only proves that the user has one. */
export class SessionStore {
  isUnlocked = false;
  isAppActive = true;
  isBiometricsEnabled = false;
  /** True after `eraseAllData`. Every store is then stale, and the app loads them again. */
  wasErased = false;
  /** False from the start of an erase, so that a late reply or poll does not write erased data back. */
  isStorageWritable = true;
  /** The prompt on screen. */
  authenticationRequest: AuthenticationRequest | null = null;
  /** After "Lock now", a biometric prompt that opened by itself would undo the lock. */
  wasLockedByUser = false;
  private backgroundStartTime: ClockReading | null = null;
  private inactiveStartTime: ClockReading | null = null;

  constructor(
    private readonly services: Pick<
      AppServices,
      'clock' | 'lifecycle' | 'storage'
    >,
    private readonly vault: Vault,
    private readonly wallets: WalletStore,
    private readonly settings: SettingsStore,
  ) {
    makeObservable<this, 'handleLifecycleChange'>(this, {
      isUnlocked: observableRef,
      isAppActive: observableRef,
      isBiometricsEnabled: observableRef,
      wasErased: observableRef,
      wasLockedByUser: observableRef,
      authenticationRequest: observableRef,
      status: computed,
      lock: action,
      unlock: action,
      requestAuthentication: action,
      finishAuthentication: action,
      handleLifecycleChange: action,
    });
  }

  get status(): SessionStatus {
    if (this.wallets.wallets.length === 0) {
      return 'onboarding';
    }
    return this.isUnlocked ? 'unlocked' : 'locked';
  }

  get failedAttemptCount(): number {
    return this.vault.failedAttemptCount;
  }

  load(): Promise<void> {
    return this.trackBiometrics(this.vault.load());
  }

  /** Runs auto-lock until the returned function is called. */
  subscribeToLifecycle(): () => void {
    const {lifecycle} = this.services;
    this.handleLifecycleChange(lifecycle.getValue());
    return lifecycle.subscribe(state => this.handleLifecycleChange(state));
  }

  /** Sets the passcode and adds the wallet. Declining the biometric prompt leaves biometrics off. */
  async createFirstWallet(
    draft: WalletDraft,
    passcode: string,
    biometricPrompt: BiometricPrompt | null,
  ): Promise<void> {
    const authorization = await this.trackBiometrics(
      this.vault.createEncryptionKey(passcode, biometricPrompt),
    );
    runInAction(() => {
      this.isUnlocked = true;
    });
    try {
      await this.wallets.addWallet(draft, authorization);
    } finally {
      authorization.revoke();
    }
  }

  authenticateWithPasscode(passcode: string): Promise<AuthenticationResult> {
    return this.vault.authenticateWithPasscode(passcode);
  }

  authenticateWithBiometrics(
    prompt: BiometricPrompt,
  ): Promise<AuthenticationResult> {
    return this.trackBiometrics(this.vault.authenticateWithBiometrics(prompt));
  }

  unlock(authorization: Authorization): void {
    authorization.revoke();
    this.isUnlocked = true;
  }

  lock(cause: 'user' | 'timeout' = 'user'): void {
    this.wasLockedByUser = cause === 'user';
    this.isUnlocked = false;
    this.finishAuthentication(null);
    this.vault.revokeAuthorizations();
  }

  /** Shows the prompt. Resolves `null` when the user cancels, the app locks, or a prompt is already open. */
  requestAuthentication(
    options: AuthenticationOptions,
  ): Promise<Authorization | null> {
    if (this.status !== 'unlocked' || this.authenticationRequest !== null) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      this.authenticationRequest = {...options, resolve};
    });
  }

  /** Closes the prompt. An authorization that arrives after its request has ended is revoked. */
  finishAuthentication(
    authorization: Authorization | null,
    request = this.authenticationRequest,
  ): void {
    if (request === null || request !== this.authenticationRequest) {
      authorization?.revoke();
      return;
    }
    this.authenticationRequest = null;
    request.resolve(authorization);
  }

  getRemainingLockoutMs(): number {
    return this.vault.getRemainingLockoutMs();
  }

  /** A failure only lengthens the wait after a restart, so it is not reported. */
  saveLockoutProgress(): Promise<void> {
    return this.vault.saveLockoutProgress().catch(() => undefined);
  }

  changePasscode(
    authorization: Authorization,
    newPasscode: string,
  ): Promise<void> {
    return this.vault.changePasscode(authorization, newPasscode);
  }

  enableBiometrics(
    authorization: Authorization,
    prompt: BiometricPrompt,
  ): Promise<BiometricEnrolmentStatus> {
    return this.trackBiometrics(
      this.vault.enableBiometrics(authorization, prompt),
    );
  }

  disableBiometrics(): Promise<void> {
    return this.trackBiometrics(this.vault.disableBiometrics());
  }

  async eraseAllData(): Promise<void> {
    this.isStorageWritable = false;
    try {
      await eraseDeviceData(this.services.storage, this.vault);
    } catch (error) {
      this.isStorageWritable = true;
      throw error;
    }
    runInAction(() => {
      this.wasErased = true;
    });
  }

  private handleLifecycleChange(state: LifecycleState): void {
    const {clock} = this.services;
    const currentTime = {
      wallTimeMs: clock.getWallTimeMs(),
      monotonicTimeMs: clock.getMonotonicTimeMs(),
    };
    this.isAppActive = state === 'active';
    if (state !== 'active') {
      this.inactiveStartTime ??= currentTime;
    }
    if (state === 'background') {
      this.backgroundStartTime ??= currentTime;
      void this.saveLockoutProgress();
    }
    if (this.isAutoLockDue(currentTime)) {
      this.lock('timeout');
    }
    if (state === 'active') {
      this.backgroundStartTime = null;
      this.inactiveStartTime = null;
    }
  }

  private isAutoLockDue(currentTime: ClockReading): boolean {
    const {autoLockSeconds} = this.settings.values;
    const hasElapsed = (startTime: ClockReading | null, seconds: number) =>
      startTime !== null && shouldAutoLock(startTime, currentTime, seconds);
    return (
      hasElapsed(this.backgroundStartTime, autoLockSeconds) ||
      hasElapsed(
        this.inactiveStartTime,
        getInactiveDelaySeconds(autoLockSeconds),
      )
    );
  }

  /** Copies the vault's biometric setting to the observable field when `operation` ends. */
  private async trackBiometrics<Value>(
    operation: Promise<Value>,
  ): Promise<Value> {
    try {
      return await operation;
    } finally {
      runInAction(() => {
        this.isBiometricsEnabled = this.vault.isBiometricsEnabled;
      });
    }
  }
}
