import type {AppServices} from '@app/services/app-services';

export type SecurityServices = Pick<
  AppServices,
  'aesCipher' | 'biometrics' | 'clock' | 'crypto' | 'keystore'
>;
