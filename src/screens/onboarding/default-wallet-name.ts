import {t} from '@app/i18n/i18n';

/** Numbers the next wallet, and skips a name that remains in use after a deletion. */
export function getDefaultWalletName(existingNames: string[]): string {
  if (existingNames.length === 0) {
    return t('onboarding.firstWalletName');
  }
  let number = existingNames.length + 1;
  while (existingNames.includes(t('onboarding.walletName', {number}))) {
    number += 1;
  }
  return t('onboarding.walletName', {number});
}
