import type {MnemonicError} from '@app/core/mnemonic';

import {t} from './i18n';

export function getMnemonicErrorMessage(error: MnemonicError): string {
  switch (error.code) {
    case 'unknownWord':
      return t('onboarding.restore.errors.unknownWord', {
        number: error.wordIndex + 1,
      });
    case 'wordCount':
      return t('onboarding.restore.errors.wordCount', {
        wordCount: error.wordCount,
      });
    default:
      return t(`onboarding.restore.errors.${error.code}`);
  }
}
