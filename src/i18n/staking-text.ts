import Decimal from 'decimal.js';

import {formatInteger, formatRoundedAmount} from '@app/core/amount-format';
import {appendSymbol} from '@app/core/amount-layout';
import type {Resource} from '@app/core/chain/account';
import {formatPercent} from '@app/core/prices/fiat';
import {SUN_PER_TRX, TRX} from '@app/core/tokens/token';

import {createCountOptions} from './count-options';
import {t} from './i18n';
import {maskAmount} from './mask-amount';

/** For overviews: `18,000`, `3,340.52`. Reviews show the exact amount. */
export function formatShortAmount(amountSun: bigint): string {
  return formatRoundedAmount(amountSun, TRX.decimals).replace(/\.00$/, '');
}

/** `18,000 TRX` */
export function formatShortTrx(amountSun: bigint): string {
  return appendSymbol(formatShortAmount(amountSun), TRX.symbol);
}

/** `18,000 TRX`, or the mask while balances are hidden. */
export function formatTrxBalance(amountSun: bigint, isHidden: boolean): string {
  return maskAmount(formatShortTrx(amountSun), isHidden);
}

/** `18,000`, or the mask while balances are hidden. */
export function formatVoteBalance(count: bigint, isHidden: boolean): string {
  return maskAmount(formatInteger(count), isHidden);
}

/** `1,000 votes` */
export function formatVoteCount(count: bigint): string {
  return t('staking.voteCount', createCountOptions(count));
}

/** `9,473 energy` */
export function formatResourceUnits(units: bigint, resource: Resource): string {
  return `${formatInteger(units)} ${t(`staking.resourcesInSentence.${resource}`)}`;
}

/** `9,473 energy a day` */
export function formatDailyUnits(units: bigint, resource: Resource): string {
  return t('staking.form.units', {units: formatResourceUnits(units, resource)});
}

/** `3.1%`. One vote is one staked TRX. */
export function formatApr(yearlyRewardSun: bigint, voteCount = 1n): string {
  return formatPercent(
    new Decimal(yearlyRewardSun.toString())
      .times(100)
      .dividedBy((voteCount * SUN_PER_TRX).toString()),
  );
}
