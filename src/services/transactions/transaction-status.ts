import type {Receipt} from '@app/core/transaction/receipt';
import type {
  TrackedTransaction,
  TransactionOutcome,
} from '@app/core/transaction/tracked-transaction';
import type {
  ChainClient,
  RequestOptions,
} from '@app/services/chain/chain-client';

function getSettledOutcome(receipt: Receipt): TransactionOutcome {
  return receipt.failure === null
    ? {status: 'confirmed', receipt}
    : {status: 'failed', receipt};
}

/** Valid only after the solid block has passed the transaction's expiration. */
export async function fetchOutcomeAfterExpiration(
  chainClient: ChainClient,
  txId: string,
  options: RequestOptions,
): Promise<TransactionOutcome> {
  const [solidReceipt, fullReceipt] = await Promise.all([
    chainClient.getReceipt(txId, 'solidity', options),
    chainClient.getReceipt(txId, 'full', options),
  ]);
  if (solidReceipt) {
    return getSettledOutcome(solidReceipt);
  }
  return fullReceipt
    ? {status: 'pending', receipt: fullReceipt}
    : {status: 'expired'};
}

/**
 * Looks up a pending transaction once, and resends its stored bytes if it is
 * in no block and can still reach one. Rejects when a lookup fails.
 */
export async function pollTransactionStatus(
  chainClient: ChainClient,
  {txId, signedHex, expirationTimeMs}: TrackedTransaction,
  options: RequestOptions,
): Promise<TransactionOutcome> {
  const fullReceipt = await chainClient.getReceipt(txId, 'full', options);
  if (fullReceipt) {
    const solidReceipt = await chainClient.getReceipt(
      txId,
      'solidity',
      options,
    );
    return solidReceipt
      ? getSettledOutcome(solidReceipt)
      : {status: 'pending', receipt: fullReceipt};
  }

  const [solidBlock, headBlock] = await Promise.all([
    chainClient.getLatestBlock('solidity', options),
    chainClient.getLatestBlock('full', options),
  ]);
  // Only a lookup that starts after this comparison proves the expiry.
  if (solidBlock.timestampMs > expirationTimeMs) {
    return fetchOutcomeAfterExpiration(chainClient, txId, options);
  }
  if (headBlock.timestampMs < expirationTimeMs && !options.signal?.aborted) {
    // The reply is ignored: a refused retry says nothing about earlier attempts.
    await chainClient.broadcastTransaction(signedHex);
  }
  return {status: 'pending', receipt: null};
}
