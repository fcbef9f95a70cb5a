import type {BalanceText} from '@app/components/home/card-balance';
import {formatRoundedAmount} from '@app/core/amount-format';
import {
  formatFiat,
  formatPercent,
  formatSignedFiat,
} from '@app/core/prices/fiat';
import {TRX} from '@app/core/tokens/token';
import type {PortfolioQuery} from '@app/hooks/use-portfolio';
import {t} from '@app/i18n/i18n';
import {getRateDateText} from '@app/i18n/rate-date-text';

const CHANGE_DECIMALS = 2;

interface BalanceContext {
  areBalancesHidden: boolean;
  /** Assets on any other network have no fiat value. */
  isMainnet: boolean;
  /** The device is offline, or the last balance request failed. */
  isStale: boolean;
  nowMs: number;
}

/** Returns the lines of an address card, or `null` while they load. */
export function getBalanceText(
  {data, fiat}: Pick<PortfolioQuery, 'data' | 'fiat'>,
  {areBalancesHidden, isMainnet, isStale, nowMs}: BalanceContext,
): BalanceText | null {
  if (areBalancesHidden) {
    return {
      amount: t('common.hiddenAmount'),
      detail: t('home.card.balanceHidden'),
    };
  }
  if (data === undefined) {
    return isStale ? {amount: '—', detail: t('home.card.unknown')} : null;
  }

  const ownedSun =
    data.assets.find(({token}) => token.id === TRX.id)?.amountBaseUnits ?? 0n;
  const trxAmount = `${formatRoundedAmount(ownedSun, TRX.decimals)} ${TRX.symbol}`;
  if (!data.areTokensKnown) {
    return {amount: trxAmount, detail: t('home.card.trxOnly')};
  }
  const {total, change24h} = data;
  if (total === null || !isMainnet) {
    const detail = t(isStale ? 'home.card.lastKnown' : 'home.card.noPrices');
    return fiat.isLoading && !isStale ? null : {amount: trxAmount, detail};
  }

  const currentDetail = change24h
    ? t('home.card.change', {
        amount: formatSignedFiat(change24h.amount, fiat.currency),
        percent: formatPercent(change24h.percent, CHANGE_DECIMALS),
      })
    : trxAmount;
  return {
    amount: formatFiat(total, fiat.currency),
    detail: isStale ? t('home.card.lastKnown') : currentDetail,
    footnote: fiat.rateDate ? getRateDateText(fiat.rateDate, nowMs) : undefined,
  };
}
