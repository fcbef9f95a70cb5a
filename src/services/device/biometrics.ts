import type {BiometryType} from '@app/core/lock/biometry-type';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricEnrolmentStatus = 'stored' | 'cancelled' | 'unavailable';

/** `invalidated`: the enrolled biometrics changed, or no secret is stored. */
export type BiometricFailure = 'cancelled' | 'unavailable' | 'invalidated';

export type BiometricRelease =
  {status: 'released'; secret: string} | {status: BiometricFailure};

/** Holds one secret that only a currently enrolled biometric releases. */
export interface Biometrics {
  /** Resolves `null` when the device has no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  storeSecret(
    secret: string,
    prompt: BiometricPrompt,
  ): Promise<BiometricEnrolmentStatus>;
  releaseSecret(prompt: BiometricPrompt): Promise<BiometricRelease>;
  removeSecret(): Promise<void>;
}
