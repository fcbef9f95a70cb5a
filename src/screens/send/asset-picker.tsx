import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {TokenBadge} from '@app/components/tokens/token-badge';
import {TokenIcon} from '@app/components/tokens/token-icon';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {List} from '@app/components/ui/list';
import {ListRow} from '@app/components/ui/list-row';
import {Notice} from '@app/components/ui/notice';
import {SearchField} from '@app/components/ui/search-field';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {formatRoundedAmount} from '@app/core/amount-format';
import {matchesQuery} from '@app/core/text/text-search';
import type {Asset} from '@app/core/tokens/portfolio';
import {getAvailableBalance} from '@app/core/transaction/available-balance';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePortfolio} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {getLoadErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

/** A shorter list fits on the screen and needs no search. */
const MIN_SEARCHABLE_ASSET_COUNT = 8;

interface AssetPickerProps {
  notice?: ReactNode;
  onSelect: (tokenId: string) => void;
  onReceive: () => void;
}

/** The selected address's visible assets, each with the amount that can be sent. */
export const AssetPicker = observer((props: AssetPickerProps) => {
  const {notice, onSelect, onReceive} = props;
  const isOnline = useIsOnline();
  const {network, transactions} = useStores();
  const address = useSelectedAddress().base58;
  const {data, fiat, error, isFetching, refetch} = usePortfolio(address);
  const [query, setQuery] = useState('');

  const assets = data && !data.isEmpty ? data.assets : [];
  const senderTransactions = transactions.listBySender(
    network.networkId,
    address,
  );
  const matches = assets
    .filter(({token}) => matchesQuery(`${token.symbol} ${token.name}`, query))
    .map(asset => ({
      ...asset,
      availableBaseUnits: getAvailableBalance(
        asset.token.id,
        asset.availableBaseUnits,
        senderTransactions,
      ),
    }));

  const renderPlaceholder = () => {
    if (data?.isEmpty) {
      return (
        <EmptyState
          title={t('send.asset.emptyTitle')}
          text={t('send.asset.emptyText')}
          action={{label: t('send.asset.receive'), onPress: onReceive}}
        />
      );
    }
    if (data) {
      return (
        <EmptyState
          icon={Search}
          title={t('send.asset.noMatchTitle')}
          text={t('send.asset.noMatchText')}
        />
      );
    }
    if (isOnline && !error) {
      return <SkeletonList rowCount={4} tileShape="circle" />;
    }
    return (
      <ErrorState
        title={t('send.asset.loadFailed')}
        text={getLoadErrorMessage(error, isOnline)}
        isRetrying={isOnline && isFetching}
        onRetry={refetch}
      />
    );
  };

  const renderAsset = ({token, availableBaseUnits}: Asset) => (
    <ListRow
      tile={<TokenIcon token={token} />}
      title={token.symbol}
      titleBadge={
        token.status !== 'verified' && <TokenBadge status={token.status} />
      }
      subtitle={token.name}
      value={formatRoundedAmount(availableBaseUnits, token.decimals)}
      subvalue={fiat.formatValue(token.id, availableBaseUnits)}
      onPress={() => onSelect(token.id)}
    />
  );

  return (
    <View style={styles.picker}>
      {notice}
      {data && !data.areTokensKnown && (
        <Notice
          tone="warning"
          text={t('home.tokensMissing')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      {assets.length >= MIN_SEARCHABLE_ASSET_COUNT && (
        <SearchField
          label={t('send.asset.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        renderPlaceholder()
      ) : (
        <List
          data={matches}
          keyExtractor={({token}) => token.id}
          renderItem={({item}) => renderAsset(item)}
          showsVerticalScrollIndicator={false}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picker: {flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.gutter},
});
