import Decimal from 'decimal.js';

import {formatInteger, formatRoundedAmount} from '@app/core/amount-format';
import type {Resource} from '@app/core/chain/account';
import {formatPercent} from '@app/core/prices/fiat';
import {SUN_PER_TRX, TRX} from '@app/core/tokens/token';

import {createCountOptions} from './count-options';
import {t} from './i18n';

/** For overviews: `18,000`, `3,340.52`. Reviews show the exact amount. */
export function formatShortAmount(amountSun: bigint): string {
  return formatRoundedAmount(amountSun, TRX.decimals).replace(/\.00$/, '');
}

/** `18,000 TRX` */
export function formatShortTrx(amountSun: bigint): string {
  return `${formatShortAmount(amountSun)} ${TRX.symbol}`;
}

/** `1,000 votes` */
export function formatVoteCount(count: bigint): string {
  return t('staking.voteCount', createCountOptions(count));
}

/** `9,473 energy` */
export function formatResourceUnits(units: bigint, resource: Resource): string {
  return `${formatInteger(units)} ${t(`staking.resourcesInSentence.${resource}`)}`;
}

/** `3.1%`. One vote is one staked TRX. */
export function formatApr(yearlyRewardSun: bigint, voteCount = 1n): string {
  return formatPercent(
    new Decimal(yearlyRewardSun.toString())
      .times(100)
      .dividedBy((voteCount * SUN_PER_TRX).toString()),
  );
}
