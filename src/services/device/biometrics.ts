import type {BiometryType} from '@app/core/lock/biometry-type';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** `invalidated`: the enrolled biometrics changed, or no secret is stored. */
export type BiometricRelease =
  | {status: 'released'; secret: string}
  | {status: 'cancelled' | 'unavailable' | 'invalidated'};

/** Holds one secret that only a currently enrolled biometric releases. */
export interface Biometrics {
  /** Resolves `null` when the device has no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  storeSecret(
    secret: string,
    prompt: BiometricPrompt,
  ): Promise<'stored' | 'cancelled' | 'unavailable'>;
  releaseSecret(prompt: BiometricPrompt): Promise<BiometricRelease>;
  removeSecret(): Promise<void>;
}
