import {maxBigInt, minBigInt} from '@app/core/bigint-math';
import type {Resource} from '@app/core/chain/account';
import {
  type AccountResources,
  POOL_NAMES,
  type PoolName,
  getAvailableUnits,
} from '@app/core/chain/resources';
import {convertStakeToUnits} from '@app/core/staking/resource-conversion';
import {TRX} from '@app/core/tokens/token';

import {type TransactionFacts, getBalanceSun} from './facts';
import type {FeeEstimate} from './fee';
import {type TransactionIntent, getSpentSun} from './intent';
import {type TrackedTransaction, isPending} from './tracked-transaction';

const STAKED_POOL_NAMES: Record<Resource, PoolName> = {
  bandwidth: 'stakedBandwidth',
  energy: 'energy',
};

function isAwaitingBlock({outcome}: TrackedTransaction): boolean {
  return outcome.status === 'pending' && outcome.receipt === null;
}

/**
 * Counts the sender's pending transactions against a reported balance.
 *
 * A node's balance may or may not include a transaction that is not yet in a
 * block, so subtracting could count it twice. Instead, the balance is capped
 * at what each pending transaction left when it was signed.
 * `balanceId` is a token ID or a `PoolName`.
 */
export function getAvailableBalance(
  balanceId: string,
  reportedBaseUnits: bigint,
  senderTransactions: readonly TrackedTransaction[],
): bigint {
  if (!senderTransactions.some(isAwaitingBlock)) {
    return reportedBaseUnits;
  }
  const caps = senderTransactions
    .filter(isPending)
    .flatMap(transaction => transaction.remainingBalances[balanceId] ?? []);
  return minBigInt(reportedBaseUnits, ...caps);
}

function deductFromPools(
  resources: AccountResources,
  senderTransactions: readonly TrackedTransaction[],
): AccountResources {
  const deducted = {...resources};
  for (const name of POOL_NAMES) {
    const {limit, used} = resources[name];
    const reportedUnits = getAvailableUnits(resources[name]);
    const pendingUnits =
      reportedUnits -
      getAvailableBalance(name, reportedUnits, senderTransactions);
    deducted[name] = {limit, used: used + pendingUnits};
  }
  return deducted;
}

/** Returns `facts` with the available balances and resources instead of the reported ones. */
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
    resources: deductFromPools(facts.resources, senderTransactions),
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

/** The units that the pool loses with the stake that `intent` removes from it. */
function computeRemovedUnits(
  intent: TransactionIntent,
  poolName: PoolName,
  {networkSupply}: AccountResources,
): bigint {
  const isRemoval = intent.type === 'unstake' || intent.type === 'delegate';
  return isRemoval && STAKED_POOL_NAMES[intent.resource] === poolName
    ? convertStakeToUnits(intent.amountSun, intent.resource, networkSupply)
    : 0n;
}

/** Lists only the balances and resource pools that the valid `intent` lowers. */
export function computeRemainingBalances(
  intent: TransactionIntent,
  facts: TransactionFacts,
  {poolUsage, totalFeeSun}: FeeEstimate,
): TrackedTransaction['remainingBalances'] {
  const balances: TrackedTransaction['remainingBalances'] = {};
  const spentSun = getSpentSun(intent) + totalFeeSun;
  if (spentSun > 0n) {
    balances[TRX.id] = getBalanceSun(facts) - spentSun;
  }
  if (intent.type === 'tokenTransfer' && facts.tokenBalanceBaseUnits) {
    balances[intent.contractAddress] =
      facts.tokenBalanceBaseUnits - intent.amountBaseUnits;
  }
  const {resources} = facts;
  for (const name of POOL_NAMES) {
    const spentUnits =
      (poolUsage[name] ?? 0n) + computeRemovedUnits(intent, name, resources);
    if (spentUnits > 0n) {
      balances[name] = maxBigInt(
        0n,
        getAvailableUnits(resources[name]) - spentUnits,
      );
    }
  }
  return balances;
}
