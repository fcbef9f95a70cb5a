import type {Delegation} from '@app/core/chain/delegation';
import {SUN_PER_TRX} from '@app/core/tokens/token';
import type {IntentOf} from '@app/core/transaction/intent';

import {BLOCK_INTERVAL_MS} from './block-schedule';
import type {ChainState} from './chain-state';
import type {ExecutionContext} from './execution-context';
import {convertAddressToHex} from './node-operation';
import {assertValid} from './refusal';
import {
  addUsage,
  getDelegatableSun,
  getEffectiveStakeSun,
  getUsage,
} from './resources';

const DEFAULT_LOCK_PERIOD_BLOCKS = 86_400;
const RESOURCE_NAMES = {bandwidth: 'Bandwidth', energy: 'Energy'};

type DelegationKey = Pick<
  Delegation,
  'ownerAddress' | 'recipientAddress' | 'resource'
>;

/** The delegation of one resource between two accounts. An expired lock counts as unlocked. */
interface PairBalance {
  unlockedSun: bigint;
  lockedSun: bigint;
  lockExpiryTimeMs: number;
}

function matchesKey(row: Delegation, key: DelegationKey): boolean {
  return (
    row.ownerAddress === key.ownerAddress &&
    row.recipientAddress === key.recipientAddress &&
    row.resource === key.resource
  );
}

function readPairBalance(state: ChainState, key: DelegationKey): PairBalance {
  const balance = {unlockedSun: 0n, lockedSun: 0n, lockExpiryTimeMs: 0};
  for (const row of state.delegations.filter(delegation =>
    matchesKey(delegation, key),
  )) {
    const expiryTimeMs = row.lockExpiryTimeMs ?? 0;
    if (expiryTimeMs < state.blocks.getHeadTimeMs()) {
      balance.unlockedSun += row.amountSun;
    } else {
      balance.lockedSun += row.amountSun;
      balance.lockExpiryTimeMs = expiryTimeMs;
    }
  }
  return balance;
}

function writePairBalance(
  state: ChainState,
  {ownerAddress, recipientAddress, resource}: DelegationKey,
  {unlockedSun, lockedSun, lockExpiryTimeMs}: PairBalance,
): void {
  const key = {ownerAddress, recipientAddress, resource};
  state.delegations = [
    ...state.delegations.filter(row => !matchesKey(row, key)),
    {...key, amountSun: unlockedSun, lockExpiryTimeMs: null},
    {...key, amountSun: lockedSun, lockExpiryTimeMs},
  ].filter(row => row.amountSun > 0n);
}

function assertDistinctParties(key: DelegationKey): void {
  assertValid(
    key.recipientAddress !== key.ownerAddress,
    'receiverAddress must not be the same as ownerAddress',
  );
}

function computeLockExpiry(
  state: ChainState,
  operation: IntentOf<'delegate'>,
  balance: PairBalance,
): number {
  const periodBlocks = operation.lockPeriodBlocks || DEFAULT_LOCK_PERIOD_BLOCKS;
  const maxBlocks = state.parameters.getMaxDelegateLockPeriod;
  assertValid(
    periodBlocks > 0 && periodBlocks <= maxBlocks,
    `The lock period of delegate resource cannot be less than 0 and cannot exceed ${maxBlocks}!`,
  );
  const headTimeMs = state.blocks.getHeadTimeMs();
  const expiryTimeMs = headTimeMs + periodBlocks * BLOCK_INTERVAL_MS;
  const name = operation.resource.toUpperCase();
  assertValid(
    expiryTimeMs >= balance.lockExpiryTimeMs,
    `The lock period for ${name} this time cannot be less than the remaining time[${balance.lockExpiryTimeMs - headTimeMs}ms] of the last lock period for ${name}!`,
  );
  return expiryTimeMs;
}

export function applyDelegate(
  {state, owner}: ExecutionContext,
  operation: IntentOf<'delegate'>,
): void {
  const {recipientAddress, resource, amountSun} = operation;
  assertValid(
    amountSun >= SUN_PER_TRX,
    'delegateBalance must be greater than or equal to 1 TRX',
  );
  assertValid(
    amountSun <= getDelegatableSun(state, owner, resource, 0n),
    `delegateBalance must be less than or equal to available Freeze${RESOURCE_NAMES[resource]}V2 balance`,
  );
  assertDistinctParties(operation);
  assertValid(
    state.accounts.has(recipientAddress),
    `Account[${convertAddressToHex(recipientAddress)}] not exists`,
  );
  assertValid(
    !state.contracts.has(recipientAddress),
    'Do not allow delegate resources to contract addresses',
  );
  const balance = readPairBalance(state, operation);
  if (operation.lockPeriodBlocks === null) {
    balance.unlockedSun += amountSun;
  } else {
    balance.lockExpiryTimeMs = computeLockExpiry(state, operation, balance);
    balance.lockedSun += amountSun;
  }
  owner.stakedSun[resource] -= amountSun;
  writePairBalance(state, operation, balance);
}

export function applyUndelegate(
  {state, owner}: ExecutionContext,
  operation: IntentOf<'undelegate'>,
): void {
  const {recipientAddress, resource, amountSun} = operation;
  assertDistinctParties(operation);
  assertValid(
    state.delegations.some(
      row =>
        row.ownerAddress === owner.address &&
        row.recipientAddress === recipientAddress,
    ),
    'delegated Resource does not exist',
  );
  assertValid(amountSun > 0n, 'unDelegateBalance must be more than 0 TRX');
  const balance = readPairBalance(state, operation);
  assertValid(
    amountSun <= balance.unlockedSun,
    `insufficient delegateFrozenBalance(${RESOURCE_NAMES[resource]}), request=${amountSun}, unlock_balance=${balance.unlockedSun}`,
  );

  // The returned stake takes its share of the recipient's usage with it.
  const recipient = state.activateAccount(recipientAddress);
  const movedUsage =
    (getUsage(state, recipient, resource) * amountSun) /
    getEffectiveStakeSun(state, recipient, resource);
  addUsage(state, recipient, resource, -movedUsage);
  addUsage(state, owner, resource, movedUsage);

  balance.unlockedSun -= amountSun;
  owner.stakedSun[resource] += amountSun;
  writePairBalance(state, operation, balance);
}
