import {useMemo} from 'react';

import {
  type KnownAddress,
  findImitatedAddress,
} from '@app/core/recipients/lookalike';
import {
  type RecipientCheck,
  checkRecipient,
} from '@app/core/recipients/recipient-check';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {isPayment} from '@app/core/transaction/payment';

import {useAccount} from './use-account';
import {useLabeledAddresses} from './use-address-label';
import {useIsOnline} from './use-is-online';
import {usePastRecipients} from './use-past-recipients';
import {useSelectedAddress} from './use-selected-address';
import {useBlacklistStatus, useRecipientTokenBalance} from './use-token-facts';

interface RecipientCheckQuery {
  /** `null` for an intent that has no recipient to check. */
  check: RecipientCheck | null;
  refetchFailedChecks: () => void;
}

export function useRecipientCheck(
  intent: TransactionIntent,
): RecipientCheckQuery {
  const checkedIntent =
    isPayment(intent) || intent.type === 'delegate' ? intent : null;
  const options = {isCacheOnly: checkedIntent === null};
  const labeledAddresses = useLabeledAddresses();
  const history = usePastRecipients(intent.ownerAddress, options);
  const account = useAccount(
    checkedIntent?.recipientAddress ?? intent.ownerAddress,
    options,
  );
  const tokenBalance = useRecipientTokenBalance(intent);
  const blacklist = useBlacklistStatus(intent);

  const queries = {
    isHistoryComplete: {
      value: history.isComplete,
      hasFailed: history.error !== null,
      refetch: history.refetch,
    },
    account: {
      value: account.data,
      hasFailed: account.error !== null,
      refetch: account.refetch,
    },
    tokenBalance,
    blacklist,
  };

  return {
    check:
      checkedIntent &&
      checkRecipient(checkedIntent, {
        labeledAddresses,
        paymentCounts: history.paymentCounts,
        ...queries,
      }),
    refetchFailedChecks: () =>
      Object.values(queries).forEach(
        query => query?.hasFailed && query.refetch(),
      ),
  };
}

interface LookalikeCheck {
  imitated: KnownAddress | null;
  /** True when past recipients could not be loaded, so `null` proves less. */
  hasFailed: boolean;
  isPending: boolean;
}

/** Checks an address that is being entered. Past recipients load before there is one. */
export function useLookalikeCheck(address: string | undefined): LookalikeCheck {
  const labeledAddresses = useLabeledAddresses();
  const isOnline = useIsOnline();
  const {paymentCounts, isComplete, error} = usePastRecipients(
    useSelectedAddress().base58,
  );
  const imitated = useMemo(
    () =>
      address === undefined
        ? null
        : findImitatedAddress(address, {labeledAddresses, paymentCounts}),
    [address, labeledAddresses, paymentCounts],
  );
  const hasFailed = error !== null || (!isOnline && isComplete === undefined);
  return {
    imitated,
    hasFailed,
    isPending: isComplete === undefined && !hasFailed,
  };
}
