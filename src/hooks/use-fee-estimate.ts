import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {deductPendingTransactions} from '@app/core/transaction/available-balance';
import {
  type TransactionFacts,
  needsRecipientAccount,
} from '@app/core/transaction/facts';
import type {FeeEstimate} from '@app/core/transaction/fee';
import type {TransactionIntent} from '@app/core/transaction/intent';
import type {IntentIssue} from '@app/core/transaction/issue';
import {validateIntent} from '@app/core/transaction/validation';
import {
  fetchSenderFacts,
  getSenderFactsKey,
} from '@app/services/transactions/transaction-facts';

import {useAccount} from './use-account';
import {useChainParameters} from './use-chain-parameters';
import {useStores} from './use-stores';
import {useBlacklistStatus} from './use-token-facts';

const STALE_TIME_MS = 15_000;
const RETRY_INTERVAL_MS = 10_000;

export interface FeeEstimateQuery {
  /** With pending transactions deducted. `null` while loading, offline or after an error. */
  facts: TransactionFacts | null;
  /** `null` without `facts`, and with any issue other than missing TRX. */
  estimate: FeeEstimate | null;
  /** The intent can be signed when `estimate` is set and this is `null`. */
  issue: IntentIssue | null;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * The fee and validity of an intent whose addresses are valid. Pass an amount
 * of 0 while the field is empty. Only a token transfer makes requests when its
 * amount changes, so only that caller needs to debounce.
 */
export function useFeeEstimate(
  intent: TransactionIntent,
  options: {refetchIntervalMs?: number} = {},
): FeeEstimateQuery {
  const {network, transactions} = useStores();
  const {chainClient} = network;
  const {networkId} = chainClient;
  const {ownerAddress} = intent;
  const hasRecipientFact = needsRecipientAccount(intent);

  const parameters = useChainParameters();
  const recipient = useAccount(
    hasRecipientFact ? intent.recipientAddress : ownerAddress,
    {isCacheOnly: !hasRecipientFact},
  );
  const blacklist = useBlacklistStatus(intent);
  const sender = useQuery({
    queryKey: [networkId, ownerAddress, 'facts', ...getSenderFactsKey(intent)],
    queryFn: ({signal}) =>
      fetchSenderFacts(chainClient, intent, {priority: 'high', signal}),
    staleTime: STALE_TIME_MS,
    // A later visit must not show a fee from balances that are minutes old.
    gcTime: STALE_TIME_MS,
    refetchInterval: ({state}) =>
      state.error ? RETRY_INTERVAL_MS : (options.refetchIntervalMs ?? false),
  });

  const cachedQueries = hasRecipientFact
    ? [parameters, recipient]
    : [parameters];
  const missingQuery = cachedQueries.find(query => query.data === undefined);
  const error = sender.error ?? missingQuery?.error ?? null;

  // The sender query retries by itself. When it succeeds, the node is back for the others too.
  const failedQueries = useRef<typeof cachedQueries>([]);
  useEffect(() => {
    failedQueries.current = cachedQueries.filter(query => query.error !== null);
  });
  useEffect(() => {
    failedQueries.current.forEach(query => query.refetch());
  }, [sender.dataUpdatedAt]);

  const facts =
    !error && !missingQuery && sender.data && parameters.data
      ? deductPendingTransactions(
          intent,
          {
            ...sender.data,
            parameters: parameters.data,
            blacklistStatus: blacklist?.value,
            recipientAccount: hasRecipientFact ? recipient.data : undefined,
          },
          transactions.listBySender(networkId, ownerAddress),
        )
      : null;

  return {
    facts,
    ...(facts ? validateIntent(intent, facts) : {estimate: null, issue: null}),
    error,
    refetch: () =>
      Promise.all(
        [sender, blacklist, ...cachedQueries].map(query => query?.refetch()),
      ),
  };
}
