import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {FigureTile} from '@app/components/asset/figure-tile';
import {PriceSection} from '@app/components/asset/price-section';
import {formatCompactFiat} from '@app/core/prices/fiat';
import type {ChartRange} from '@app/core/prices/price';
import {TRX, type Token} from '@app/core/tokens/token';
import type {Fiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePriceChart, useTokenSupply} from '@app/hooks/use-market-data';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';

interface MarketProps {
  /** A priced token. */
  token: Token;
  fiat: Fiat;
}

export const AssetPrice = observer(({token, fiat}: MarketProps) => {
  const {clock} = useServices();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<ChartRange>('1D');
  const chart = usePriceChart(token.symbol, range);
  const hasChartFailed = chart.error !== null && !chart.isFetching;
  const onlineFailure = hasChartFailed ? 'failed' : null;
  return (
    <PriceSection
      price={fiat.isLoading && isOnline ? undefined : fiat.getPrice(token.id)}
      currency={fiat.currency}
      perUsd={fiat.perUsd}
      nowMs={clock.getWallTimeMs()}
      range={range}
      onRangeChange={setRange}
      points={chart.data}
      chartFailure={isOnline ? onlineFailure : 'offline'}
      onRetry={() => Promise.all([chart.refetch(), fiat.refetch()])}
    />
  );
});

export const MarketCapTile = observer(({token, fiat}: MarketProps) => {
  const isOnline = useIsOnline();
  const supply = useTokenSupply(token.id);
  const marketCap =
    supply.data === undefined ? null : fiat.getValue(token.id, supply.data);
  const isLoading =
    isOnline &&
    (fiat.isLoading || (supply.data === undefined && supply.error === null));
  const placeholder = isLoading ? undefined : t('asset.unavailable');
  return (
    <FigureTile
      label={t('asset.marketCap')}
      value={
        marketCap
          ? t('asset.estimate', {
              value: formatCompactFiat(marketCap, fiat.currency),
            })
          : placeholder
      }
      note={t(
        token.id === TRX.id
          ? 'asset.marketCapEstimateNote'
          : 'asset.marketCapOnTronNote',
      )}
    />
  );
});
