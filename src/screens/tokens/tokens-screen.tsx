import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type TokenListItem, TokenRow} from '@app/components/tokens/token-row';
import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {Header} from '@app/components/ui/header';
import {List} from '@app/components/ui/list';
import {ListPlaceholder} from '@app/components/ui/list-placeholder';
import {Screen} from '@app/components/ui/screen';
import {SearchField} from '@app/components/ui/search-field';
import {SegmentedControl} from '@app/components/ui/segmented-control';
import {Sheet} from '@app/components/ui/sheet';
import {Skeleton} from '@app/components/ui/skeleton';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {formatInteger} from '@app/core/amount-format';
import {matchesQuery} from '@app/core/text/text-search';
import type {Asset} from '@app/core/tokens/portfolio';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePollingOptions} from '@app/hooks/use-polling-options';
import {type Portfolio, usePortfolio} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {getLoadErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {SIZES, SPACING} from '@app/theme/metrics';

import {AddTokenForm} from './add-token-form';
import {DiscoveryNotice} from './discovery-notice';
import {TokenSheet} from './token-sheet';

const MIN_SEARCHABLE_COUNT = 12;

type Filter = 'hidden' | 'shown';

function listItems(portfolio: Portfolio, filter: Filter): TokenListItem[] {
  const createItem = ({token}: Asset) => ({id: token.id, token});
  return filter === 'shown'
    ? portfolio.assets.map(createItem)
    : [
        ...portfolio.hiddenAssets.map(createItem),
        ...portfolio.unidentifiedTokenIds.map(id => ({id, token: null})),
      ];
}

function searchItems(items: TokenListItem[], query: string): TokenListItem[] {
  return items.filter(({id, token}) =>
    matchesQuery([id, token?.symbol, token?.name].join(' '), query),
  );
}

export const TokensScreen = observer(
  ({navigation}: RootScreenProps<'Tokens'>) => {
    const isOnline = useIsOnline();
    const {data, updatedTimeMs, error, isFetching, refetch} = usePortfolio(
      useSelectedAddress().base58,
      usePollingOptions(),
    );
    const [filter, setFilter] = useState<Filter>('hidden');
    const [query, setQuery] = useState('');
    const [selectedTokenId, setSelectedTokenId] = useState<string | null>(null);
    const [isAdding, setIsAdding] = useState(false);
    const isStale = !isOnline || error !== null;

    function renderList(portfolio: Portfolio) {
      const {assets, hiddenCount, unidentifiedTokenIds} = portfolio;
      const items = listItems(portfolio, filter);
      const matches = searchItems(items, query);
      return (
        <>
          <View style={styles.controls}>
            <SegmentedControl<Filter>
              label={t('tokens.filter')}
              options={[
                {
                  value: 'hidden',
                  label: t('tokens.hiddenFilter', {
                    total: formatInteger(hiddenCount),
                  }),
                },
                {
                  value: 'shown',
                  label: t('tokens.shownFilter', {
                    total: formatInteger(assets.length),
                  }),
                },
              ]}
              value={filter}
              onChange={setFilter}
            />
            {hiddenCount + assets.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField
                label={t('tokens.search')}
                value={query}
                onChangeText={setQuery}
              />
            )}
            {isStale && updatedTimeMs !== undefined ? (
              <StaleDataNotice
                query={{error, updatedTimeMs}}
                onRetry={refetch}
              />
            ) : (
              <DiscoveryNotice tokenIds={unidentifiedTokenIds} />
            )}
          </View>
          {matches.length === 0 ? (
            <ListPlaceholder>
              {items.length === 0 ? (
                <EmptyState
                  icon={EyeOff}
                  title={t('tokens.empty.title')}
                  text={t('tokens.empty.text')}
                />
              ) : (
                <EmptyState
                  icon={Search}
                  title={t('tokens.noMatch.title')}
                  text={t('tokens.noMatch.text')}
                />
              )}
            </ListPlaceholder>
          ) : (
            <List
              key={filter}
              data={matches}
              keyExtractor={({id}) => id}
              renderItem={({item}) => (
                <TokenRow {...item} onPress={setSelectedTokenId} />
              )}
              contentContainerStyle={styles.list}
            />
          )}
        </>
      );
    }

    function renderPlaceholder() {
      return isStale ? (
        <ErrorState
          title={t('tokens.loadFailed')}
          text={getLoadErrorMessage(error, isOnline)}
          onRetry={refetch}
          isRetrying={isOnline && isFetching}
        />
      ) : (
        <>
          <Skeleton height={SIZES.touchTarget} />
          <SkeletonList tileShape="circle" />
        </>
      );
    }

    // The sheets are outside `Screen`, whose children remount when its layout changes.
    return (
      <>
        <Screen
          layout={data?.areTokensKnown ? 'list' : 'scroll'}
          header={
            <Header title={t('tokens.title')} onBack={navigation.goBack} />
          }
          footer={
            <Button
              label={t('tokens.add.title')}
              icon={Plus}
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
          }>
          {data?.areTokensKnown ? renderList(data) : renderPlaceholder()}
        </Screen>
        <TokenSheet
          tokenId={selectedTokenId}
          onClose={() => setSelectedTokenId(null)}
        />
        <Sheet
          isVisible={isAdding}
          onClose={() => setIsAdding(false)}
          title={t('tokens.add.title')}>
          <AddTokenForm
            onAdded={() => {
              setIsAdding(false);
              setFilter('shown');
              setQuery('');
            }}
          />
        </Sheet>
      </>
    );
  },
);

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  list: {paddingHorizontal: SPACING.gutter},
});
