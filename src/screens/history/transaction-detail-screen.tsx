import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';

import {EmptyState} from '@app/components/ui/empty-state';
import {Header} from '@app/components/ui/header';
import {Screen} from '@app/components/ui/screen';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {buildTransactionEntries} from '@app/core/history/entry-builder';
import {useHistory, useHistorySources} from '@app/hooks/use-history';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';

import {TransactionDetail} from './transaction-detail';

export const TransactionDetailScreen = observer(
  ({navigation, route}: RootScreenProps<'TransactionDetail'>) => {
    const {txId, entryId} = route.params;
    const {transactions} = useStores();
    const selectedAddress = useSelectedAddress().base58;
    // A history row is seen from the selected address, and a bare txID from its signer.
    const signerAddress =
      transactions.findTransaction(txId)?.intent.ownerAddress;
    const address =
      entryId === undefined
        ? (signerAddress ?? selectedAddress)
        : selectedAddress;

    const sources = useHistorySources(address);
    const entries = useMemo(
      () => buildTransactionEntries(sources, txId),
      [sources, txId],
    );
    const entry = entries.find(({id}) => id === entryId) ?? entries[0];
    const tracked = sources.trackedTransactions.find(
      transaction => transaction.txId === txId,
    );

    // The tracker follows what this device signed. Any other row settles through the history.
    const isHistoryNeeded = !tracked && (!entry || entry.status === 'pending');
    const {isFetching} = useHistory(address, {isCacheOnly: !isHistoryNeeded});

    if (entry) {
      return (
        <TransactionDetail key={entry.id} entry={entry} tracked={tracked} />
      );
    }
    const closeScreen = () => navigation.goBack();
    return (
      <Screen
        header={
          <Header title={t('history.detail.title')} onClose={closeScreen} />
        }>
        {isFetching && sources.history === null ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('history.detail.missing.title')}
            text={t('history.detail.missing.text')}
            action={{label: t('common.close'), onPress: closeScreen}}
          />
        )}
      </Screen>
    );
  },
);
