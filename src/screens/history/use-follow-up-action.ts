import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import {useToast} from '@app/components/ui/use-toast';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {getUnusedVoteCount} from '@app/core/staking/votes';
import {wasPaymentRepeated} from '@app/core/transaction/payment';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {useAccount} from '@app/hooks/use-account';
import {useExpiryCheck} from '@app/hooks/use-expiry-check';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useStores} from '@app/hooks/use-stores';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {useOpenReview} from '@app/screens/common/use-open-review';

interface FollowUpAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** The primary button of the detail screen, if the transaction suggests a next step. */
export function useFollowUpAction(
  entry: HistoryEntry,
  tracked: TrackedTransaction | undefined,
  isOverdue: boolean,
): FollowUpAction | null {
  const navigation = useNavigation();
  const openReview = useOpenReview();
  const isOnline = useIsOnline();
  const {showToast} = useToast();
  const expiryCheck = useExpiryCheck();
  const {transactions, transactionTracker} = useStores();
  const {data: account} = useAccount(entry.operation.ownerAddress, {
    isCacheOnly: tracked?.intent.type !== 'stake',
  });
  const hasUnusedVotes = account ? getUnusedVoteCount(account) > 0n : false;
  const statusCheck = useMutation({
    mutationFn: () => transactionTracker.checkPendingTransactions(),
  });

  function sendAgain(transaction: TrackedTransaction) {
    expiryCheck.mutate(transaction, {
      onSuccess: ({status}) => {
        if (status === 'expired') {
          openReview(transaction.intent);
        }
      },
      onError: error => showToast(getChainErrorMessage(error), 'error'),
    });
  }

  if (tracked && entry.status === 'expired') {
    const networkTransactions = transactions.listByNetwork(tracked.networkId);
    if (wasPaymentRepeated(tracked, networkTransactions)) {
      return null;
    }
    return {
      label: t('history.detail.sendAgain'),
      onPress: () => sendAgain(tracked),
      isLoading: expiryCheck.isPending,
      isDisabled: !isOnline,
    };
  }
  if (isOverdue) {
    return {
      label: t('history.detail.checkAgain'),
      onPress: statusCheck.mutate,
      isLoading: statusCheck.isPending,
      isDisabled: !isOnline,
    };
  }
  if (tracked?.intent.type === 'stake' && hasUnusedVotes) {
    return {
      label: t('staking.voteForRewards'),
      onPress: () => navigation.navigate('Staking', {screen: 'Vote'}),
      isDisabled: !isOnline,
    };
  }
  return null;
}
