import {useEffect, useState} from 'react';

import type {BiometryType} from '@app/core/lock/biometry-type';

import {useServices} from './use-services';

/** `null` until the device has answered, and when it has no usable biometrics. */
export function useBiometryType(): BiometryType | null {
  const {biometrics, lifecycle} = useServices();
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);

  useEffect(() => {
    const readBiometryType = () =>
      biometrics
        .getBiometryType()
        .then(setBiometryType, () => setBiometryType(null));
    void readBiometryType();
    // The user may enrol or remove a biometric in the system settings.
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        void readBiometryType();
      }
    });
  }, [biometrics, lifecycle]);

  return biometryType;
}
