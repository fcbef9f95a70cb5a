import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {FigureTile} from '@app/components/asset/figure-tile';
import {UnpricedHeadline} from '@app/components/asset/unpriced-headline';
import {PermissionNotice} from '@app/components/checks/permission-notice';
import {TokenWarning} from '@app/components/tokens/token-warning';
import {Notice} from '@app/components/ui/notice';
import {Text} from '@app/components/ui/text';
import {formatTokenAmount} from '@app/core/amount-format';
import {MAINNET_ID} from '@app/core/chain/network';
import {findPricedToken} from '@app/core/prices/price-feeds';
import {TRX} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {
  type Portfolio,
  type PortfolioQuery,
  getBalanceError,
} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {getLoadErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {getRateDateText} from '@app/i18n/rate-date-text';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {TokenContract} from '@app/screens/tokens/token-contract';
import {SPACING} from '@app/theme/metrics';

import {AssetPrice, MarketCapTile} from './asset-market';
import {TrxBreakdown} from './trx-breakdown';

interface AssetOverviewProps {
  token: ClassifiedToken;
  portfolio: PortfolioQuery;
}

/** Returns `undefined` while the balance is not known. */
function getAmountBaseUnits(
  portfolio: Portfolio,
  tokenId: string,
): bigint | undefined {
  const asset = [...portfolio.assets, ...portfolio.hiddenAssets].find(
    ({token}) => token.id === tokenId,
  );
  return asset?.amountBaseUnits ?? (portfolio.areTokensKnown ? 0n : undefined);
}

/** Says why the balance is old or missing. */
function BalanceNotice({token, portfolio}: AssetOverviewProps) {
  const isOnline = useIsOnline();
  const {data, updatedTimeMs, refetch} = portfolio;
  const error = getBalanceError(portfolio, token.id);
  if (isOnline && error === null) {
    return null;
  }
  const isKnown = data && getAmountBaseUnits(data, token.id) !== undefined;
  if (!isKnown || updatedTimeMs === undefined) {
    return (
      <Notice
        tone="error"
        title={t('asset.balanceFailed')}
        text={getLoadErrorMessage(error, isOnline)}
        action={
          isOnline ? {label: t('common.retry'), onPress: refetch} : undefined
        }
      />
    );
  }
  return <StaleDataNotice query={{error, updatedTimeMs}} onRetry={refetch} />;
}

/** Everything above the asset's history. */
export const AssetOverview = observer(
  ({token, portfolio}: AssetOverviewProps) => {
    const {clock} = useServices();
    const {network, settings} = useStores();
    const isOnline = useIsOnline();
    const permissions = usePermissionCheck(useSelectedAddress().base58);
    const {data, fiat, error} = portfolio;
    const {areBalancesHidden} = settings.values;
    const isPriced = findPricedToken(network.networkId, token.id) !== undefined;

    const formatAmount = (amountBaseUnits: bigint) =>
      maskAmount(formatTokenAmount(amountBaseUnits, token), areBalancesHidden);
    const amountBaseUnits = data && getAmountBaseUnits(data, token.id);
    const placeholder =
      isOnline && error === null ? undefined : t('asset.unavailable');
    const balanceText =
      amountBaseUnits === undefined
        ? placeholder
        : formatAmount(amountBaseUnits);
    const valueText =
      amountBaseUnits === undefined || areBalancesHidden
        ? null
        : fiat.formatValue(token.id, amountBaseUnits);

    return (
      <View style={styles.overview}>
        {!permissions.canSend && <PermissionNotice check={permissions} />}
        <BalanceNotice token={token} portfolio={portfolio} />
        {isPriced ? (
          <>
            <AssetPrice token={token} fiat={fiat} />
            <View style={styles.tiles}>
              <FigureTile
                label={t('asset.balance')}
                value={balanceText}
                note={valueText}
              />
              <MarketCapTile token={token} fiat={fiat} />
            </View>
            {fiat.rateDate !== null && (
              <Text variant="caption" color="textSecondary">
                {getRateDateText(fiat.rateDate, clock.getWallTimeMs())}
              </Text>
            )}
          </>
        ) : (
          <UnpricedHeadline token={token} balanceText={balanceText} />
        )}
        {!isPriced && token.status === 'verified' && (
          <Notice
            text={t(
              network.networkId === MAINNET_ID
                ? 'asset.noPrice.noFeed'
                : 'asset.noPrice.testnet',
            )}
          />
        )}
        <TokenWarning token={token} />
        {token.id === TRX.id && <TrxBreakdown formatAmount={formatAmount} />}
        {token.id !== TRX.id && !isPriced && (
          <TokenContract contractAddress={token.id} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  overview: {gap: SPACING.md},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
