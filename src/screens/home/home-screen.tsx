import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useDeferredValue} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {AssetRow} from '@app/components/home/asset-row';
import {AssetsHeader} from '@app/components/home/assets-header';
import {HomeHeader} from '@app/components/home/home-header';
import {Screen} from '@app/components/ui/screen';
import {useRefreshControl} from '@app/components/ui/use-refresh-control';
import type {WalletAddress} from '@app/core/keys/wallet';
import {useAddressRefresh} from '@app/hooks/use-address-refresh';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {usePollingOptions} from '@app/hooks/use-polling-options';
import {usePortfolio} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {useSettingsUpdater} from '@app/screens/common/use-settings-updater';
import {SPACING} from '@app/theme/metrics';

import {AssetsPlaceholder} from './assets-placeholder';
import {HomeSummary} from './home-summary';

const AddressHome = observer(
  ({walletAddress}: {walletAddress: WalletAddress}) => {
    const address = walletAddress.base58;
    const navigation = useNavigation();
    const {network, settings, wallets} = useStores();
    const wallet = wallets.wallets.find(
      ({id}) => id === walletAddress.walletId,
    );
    const updateSettings = useSettingsUpdater();
    const isOnline = useIsOnline();
    const portfolio = usePortfolio(address, usePollingOptions());

    const {canSend} = usePermissionCheck(address);

    const refreshAddress = useAddressRefresh(address);
    const refreshData = () =>
      Promise.all([refreshAddress(), isOnline && portfolio.fiat.refetch()]);
    const refreshControl = useRefreshControl(refreshData);

    const {areBalancesHidden} = settings.values;
    const toggleBalances = () =>
      updateSettings({areBalancesHidden: !areBalancesHidden});

    const {
      assets = [],
      hiddenCount = 0,
      isEmpty = false,
    } = portfolio.data ?? {};
    // TRX is always listed. A token that the user added keeps the list on screen without a balance.
    const rows = isEmpty && assets.length === 1 ? [] : assets;
    const isStale = !isOnline || portfolio.error !== null;
    const isLoading = portfolio.data === undefined && !isStale;

    return (
      <Screen
        layout="list"
        isTabScreen
        header={
          <HomeHeader
            walletName={wallet?.name ?? ''}
            networkId={network.networkId}
            areBalancesHidden={areBalancesHidden}
            isScanDisabled={
              !isOnline || portfolio.nodeError !== null || !canSend
            }
            onToggleBalances={toggleBalances}
            onOpenWallets={() => navigation.navigate('Wallets')}
            onScan={() => navigation.navigate('Send', {shouldScan: true})}
          />
        }>
        {/* Not a `List`: FlashList measures its header at every render, and changes its state during a deferred one. */}
        <FlatList
          data={rows}
          keyExtractor={({token}) => token.id}
          renderItem={({item: asset}) => (
            <AssetRow
              asset={asset}
              currency={portfolio.fiat.currency}
              areBalancesHidden={areBalancesHidden}
              onPress={() =>
                navigation.navigate('Asset', {tokenId: asset.token.id})
              }
            />
          )}
          ListHeaderComponent={
            <>
              <HomeSummary
                wallet={wallet}
                walletAddress={walletAddress}
                portfolio={portfolio}
                onRetry={refreshData}
              />
              {(isLoading || rows.length > 0 || hiddenCount > 0) && (
                <AssetsHeader
                  hiddenCount={hiddenCount}
                  hasUncheckedTokens={
                    portfolio.data?.hasUncheckedTokens ?? false
                  }
                  onOpenTokens={() => navigation.navigate('Tokens')}
                />
              )}
            </>
          }
          ListEmptyComponent={
            <AssetsPlaceholder
              canSend={canSend}
              portfolio={portfolio}
              onRetry={refreshData}
            />
          }
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      </Screen>
    );
  },
);

export const HomeScreen = observer(() => {
  // The card moves at once, and React renders the new address's assets in slices.
  const walletAddress = useDeferredValue(useSelectedAddress());
  return <AddressHome walletAddress={walletAddress} />;
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});
