import {skipToken, useQuery} from '@tanstack/react-query';

import type {
  BlacklistStatus,
  FetchedFact,
} from '@app/core/recipients/recipient-check';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {isUsdtTransfer} from '@app/core/transaction/payment';
import {
  readBlacklistStatus,
  readTokenBalance,
} from '@app/services/chain/token-contract';

import {useStores} from './use-stores';

const STALE_TIME_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;

export interface FactQuery<Value> extends FetchedFact<Value> {
  refetch: () => Promise<unknown>;
}

/** Returns `null` when `fetchValue` is `null`, which means that the fact does not apply. */
function useFactQuery<Value>(
  key: readonly string[],
  fetchValue: (() => Promise<Value>) | null,
): FactQuery<Value> | null {
  const {networkId} = useStores().network;
  const {data, dataUpdatedAt, errorUpdatedAt, refetch} = useQuery({
    queryKey: [networkId, ...key],
    queryFn: fetchValue ?? skipToken,
    staleTime: STALE_TIME_MS,
    // A later payment must not pass on this payment's result.
    gcTime: 0,
    refetchInterval: ({state}) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  // `error` is cleared during a retry, which would disable Confirm at each interval.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  return fetchValue && {value: data, hasFailed, refetch};
}

/** `null` unless `intent` transfers USDT. The amount is not part of the query. */
export function useBlacklistStatus(
  intent: TransactionIntent,
): FactQuery<BlacklistStatus> | null {
  const {chainClient, networkId} = useStores().network;
  const transfer = isUsdtTransfer(intent, networkId) ? intent : null;
  return useFactQuery(
    [intent.ownerAddress, 'blacklist', transfer?.recipientAddress ?? ''],
    transfer && (() => readBlacklistStatus(chainClient, transfer)),
  );
}

/** `null` unless `intent` transfers a token. */
export function useRecipientTokenBalance(
  intent: TransactionIntent,
): FactQuery<bigint> | null {
  const {chainClient} = useStores().network;
  const transfer = intent.type === 'tokenTransfer' ? intent : null;
  const {contractAddress = '', recipientAddress = ''} = transfer ?? {};
  return useFactQuery(
    [
      intent.ownerAddress,
      'recipientBalance',
      recipientAddress,
      contractAddress,
    ],
    transfer &&
      (() => readTokenBalance(chainClient, contractAddress, recipientAddress)),
  );
}
