import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getInternetCredentials,
  getSupportedBiometryType,
  resetInternetCredentials,
  setInternetCredentials,
} from 'react-native-keychain';
import * as v from 'valibot';

import type {BiometryType} from '@app/core/lock/biometry-type';
import type {
  BiometricPrompt,
  BiometricRelease,
  Biometrics,
} from '@app/services/device/biometrics';

/**
 * The secret is an internet password because the keystore lists all generic
 * passwords, and a protected item in that list would show the biometric prompt.
 */
const SERVER = 'biometric-secret';
const USERNAME = 'trellis';

const cancellationSchema = v.object({
  code: v.literal(ERROR_CODE.AUTH_CANCELED),
});

async function getBiometryType(): Promise<BiometryType | null> {
  switch (await getSupportedBiometryType()) {
    case BIOMETRY_TYPE.FACE_ID:
      return 'faceId';
    case BIOMETRY_TYPE.TOUCH_ID:
      return 'touchId';
    default:
      return null;
  }
}

async function releaseSecret(
  prompt: BiometricPrompt,
): Promise<BiometricRelease> {
  if ((await getBiometryType()) === null) {
    return {status: 'unavailable'};
  }
  try {
    const credentials = await getInternetCredentials(SERVER, {
      authenticationPrompt: {title: prompt.title},
    });
    // After an enrolment change, the keychain reports that the item does not exist.
    return credentials === false
      ? {status: 'invalidated'}
      : {status: 'released', secret: credentials.password};
  } catch (error) {
    return {
      status: v.is(cancellationSchema, error) ? 'cancelled' : 'unavailable',
    };
  }
}

async function removeSecret(): Promise<void> {
  await resetInternetCredentials({server: SERVER});
}

async function storeSecret(secret: string, prompt: BiometricPrompt) {
  if ((await getBiometryType()) === null) {
    return 'unavailable';
  }
  await setInternetCredentials(SERVER, USERNAME, secret, {
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    cloudSync: false,
  });
  // A write shows no prompt. The read asks for the Face ID permission and proves that release works.
  const {status} = await releaseSecret(prompt);
  if (status === 'released') {
    return 'stored';
  }
  await removeSecret();
  return status === 'cancelled' ? 'cancelled' : 'unavailable';
}

export function createIosBiometrics(): Biometrics {
  return {getBiometryType, storeSecret, releaseSecret, removeSecret};
}
