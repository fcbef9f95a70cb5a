import type {BiometryType} from '@app/core/lock/biometry-type';
import type {
  BiometricRelease,
  Biometrics,
} from '@app/services/device/biometrics';

export class FakeBiometrics implements Biometrics {
  biometryType: BiometryType | null = 'faceId';
  isPromptCancelled = false;
  private secret: string | null = null;

  async getBiometryType(): Promise<BiometryType | null> {
    return this.biometryType;
  }

  async storeSecret(secret: string) {
    if (this.biometryType === null) {
      return 'unavailable';
    }
    if (this.isPromptCancelled) {
      return 'cancelled';
    }
    this.secret = secret;
    return 'stored';
  }

  async releaseSecret(): Promise<BiometricRelease> {
    if (this.biometryType === null) {
      return {status: 'unavailable'};
    }
    if (this.secret === null) {
      return {status: 'invalidated'};
    }
    return this.isPromptCancelled
      ? {status: 'cancelled'}
      : {status: 'released', secret: this.secret};
  }

  async removeSecret(): Promise<void> {
    this.secret = null;
  }

  /** The user enrols a new face or fingerprint, and the system discards the secret. */
  changeEnrolment(): void {
    this.secret = null;
  }
}
