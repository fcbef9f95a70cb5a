import {t} from './i18n';

export function maskAmount(amountText: string, isHidden: boolean): string {
  return isHidden ? t('common.hiddenAmount') : amountText;
}
