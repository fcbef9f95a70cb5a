import type {BiometryType} from '@app/core/lock/biometry-type';

import {t} from './i18n';

/** "Face ID", "Touch ID" or "biometrics", for use inside a sentence. */
export function getBiometryName(biometryType: BiometryType | null): string {
  return t(`lock.biometrics.names.${biometryType ?? 'generic'}`);
}
