import {minBigInt} from '@app/core/bigint-math';
import {TRX} from '@app/core/tokens/token';

import {type TransactionFacts, getBalanceSun} from './facts';
import {type TransactionIntent, getSpentSun} from './intent';
import {type TrackedTransaction, isPending} from './tracked-transaction';

function isAwaitingBlock({outcome}: TrackedTransaction): boolean {
  return outcome.status === 'pending' && outcome.receipt === null;
}

/**
 * Counts the sender's pending transactions against a reported balance.
 *
 * A node's balance may or may not include a transaction that is not yet in a
 * block, so subtracting could count it twice. Instead, the balance is capped
 * at what each pending transaction left when it was signed.
 */
export function getAvailableBalance(
  tokenId: string,
  reportedBaseUnits: bigint,
  senderTransactions: readonly TrackedTransaction[],
): bigint {
  if (!senderTransactions.some(isAwaitingBlock)) {
    return reportedBaseUnits;
  }
  const caps = senderTransactions
    .filter(isPending)
    .flatMap(transaction => transaction.remainingBalances[tokenId] ?? []);
  return minBigInt(reportedBaseUnits, ...caps);
}

/** Returns `facts` with the available balances instead of the reported ones. */
export function deductPendingTransactions(
  intent: TransactionIntent,
  facts: TransactionFacts,
  senderTransactions: readonly TrackedTransaction[],
): TransactionFacts {
  const {account, tokenBalanceBaseUnits} = facts;
  return {
    ...facts,
    account: account && {
      ...account,
      balanceSun: getAvailableBalance(
        TRX.id,
        account.balanceSun,
        senderTransactions,
      ),
    },
    tokenBalanceBaseUnits:
      intent.type === 'tokenTransfer' && tokenBalanceBaseUnits
        ? getAvailableBalance(
            intent.contractAddress,
            tokenBalanceBaseUnits,
            senderTransactions,
          )
        : tokenBalanceBaseUnits,
  };
}

/** Lists only the balances that the valid `intent` lowers. */
export function computeRemainingBalances(
  intent: TransactionIntent,
  facts: TransactionFacts,
  feeSun: bigint,
): TrackedTransaction['remainingBalances'] {
  const balances: TrackedTransaction['remainingBalances'] = {};
  const spentSun = getSpentSun(intent) + feeSun;
  if (spentSun > 0n) {
    balances[TRX.id] = getBalanceSun(facts) - spentSun;
  }
  if (intent.type === 'tokenTransfer' && facts.tokenBalanceBaseUnits) {
    balances[intent.contractAddress] =
      facts.tokenBalanceBaseUnits - intent.amountBaseUnits;
  }
  return balances;
}
