import type {BiometryType} from '@app/core/lock/biometry-type';
import {getBiometryName} from '@app/i18n/biometry-name';
import {t} from '@app/i18n/i18n';

import {useAuthentication} from './use-authentication';
import {useBiometryType} from './use-biometry-type';
import {useStores} from './use-stores';

interface BiometricsSetting {
  /** `null` when the device has no usable biometrics. */
  biometryType: BiometryType | null;
  isEnabled: boolean;
  /** Asks for the passcode. Resolves the user text of a failure, or `null`. */
  setIsEnabled: (isEnabled: boolean) => Promise<string | null>;
}

export function useBiometricsSetting(): BiometricsSetting {
  const {session} = useStores();
  const {authenticateUser} = useAuthentication();
  const biometryType = useBiometryType();

  async function enableBiometrics(): Promise<string | null> {
    const name = getBiometryName(biometryType);
    const reason = t('lock.biometrics.enable', {name});
    const authorization = await authenticateUser({
      reason,
      isPasscodeRequired: true,
    });
    if (authorization === null) {
      return null;
    }
    const status = await session.enableBiometrics(authorization, {
      title: reason,
      cancelLabel: t('common.cancel'),
    });
    return status === 'unavailable'
      ? t('lock.biometrics.enableUnavailable', {name})
      : null;
  }

  /** The passcode proves that the user can still get in without biometrics. */
  async function disableBiometrics(): Promise<void> {
    const authorization = await authenticateUser({
      reason: t('lock.biometrics.disable', {
        name: getBiometryName(biometryType),
      }),
      isPasscodeRequired: true,
    });
    if (authorization !== null) {
      authorization.revoke();
      await session.disableBiometrics();
    }
  }

  async function setIsEnabled(isEnabled: boolean): Promise<string | null> {
    try {
      if (isEnabled) {
        return await enableBiometrics();
      }
      await disableBiometrics();
      return null;
    } catch {
      return t('common.saveFailed');
    }
  }

  return {biometryType, isEnabled: session.isBiometricsEnabled, setIsEnabled};
}
