import {formatTrx} from '@app/core/amount-format';

import {t} from './i18n';

/** "Network fee 6.4285 TRX ($2.15)". `fiatText` is `null` without a price. */
export function describeNetworkFee(
  feeSun: bigint,
  fiatText: string | null,
): string {
  const fee = formatTrx(feeSun);
  return fiatText === null
    ? t('send.fee.total', {fee})
    : t('send.fee.totalWithFiat', {fee, fiat: fiatText});
}
