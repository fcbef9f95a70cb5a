import {t} from './i18n';

/** `index` is the derivation index, which starts at 0. */
export function getDefaultAddressName(index: number): string {
  return t('common.defaultAddressName', {number: index + 1});
}
