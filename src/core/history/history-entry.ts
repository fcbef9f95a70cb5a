import type {Operation} from '@app/core/chain/index-records';
import {TRX} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {STAKING_TYPES} from '@app/core/transaction/intent';
import {isPayment} from '@app/core/transaction/payment';
import type {ExecutionFailure, Receipt} from '@app/core/transaction/receipt';
import type {TransactionOutcome} from '@app/core/transaction/tracked-transaction';

export type Suspicion = 'zeroValue' | 'dust' | 'spamToken' | 'forged';

type TransactionCost = Pick<Receipt, 'feeSun' | 'bandwidthUsed' | 'energyUsed'>;

/** One operation or transfer, as seen from one address. A transaction can have several. */
export interface HistoryEntry {
  id: string;
  txId: string;
  timeMs: number;
  /** A token event or an internal transfer has its sender as `ownerAddress`. */
  operation: Operation;
  /**
   * `signed` is the operation that the address signed, `effect` is what a
   * contract did during it, and `foreign` is part of another signer's transaction.
   */
  origin: 'signed' | 'effect' | 'foreign';
  /** True when the row that names the signer may be among the malformed ones, so `foreign` is only assumed. */
  isSignerUnknown: boolean;
  direction: 'in' | 'out' | 'self';
  status: TransactionOutcome['status'];
  failure: ExecutionFailure | null;
  /** Of the whole transaction. `null` when another signer paid, or before a block includes it. */
  cost: TransactionCost | null;
  /** `null` unless the receipt is known. The index's rows lack this amount. */
  withdrawnSun: bigint | null;
  /** `null` when the operation involves no asset, or the token's metadata is unknown. */
  token: ClassifiedToken | null;
  suspicion: Suspicion | null;
}

export function isStakingOperation(operation: Operation): boolean {
  return STAKING_TYPES.some(type => type === operation.type);
}

/** True when the operation moves an asset from one address to another. */
export function isTransferOperation(operation: Operation): boolean {
  return (
    isPayment(operation) ||
    (operation.type === 'contractCall' && operation.callValueSun > 0n)
  );
}

/** True when the operation's amount is in its receipt only. */
export function isPayoutOperation(operation: Operation): boolean {
  return operation.type === 'claim' || operation.type === 'withdraw';
}

export function getOperationTokenId(operation: Operation): string | null {
  switch (operation.type) {
    case 'tokenTransfer':
    case 'approval':
      return operation.contractAddress;
    case 'contractCall':
      return operation.callValueSun > 0n ? TRX.id : null;
    case 'vote':
    case 'other':
      return null;
    default:
      return TRX.id;
  }
}

/** The recipient, the spender of an approval, or the contract that was called. */
export function getTargetAddress(operation: Operation): string | null {
  switch (operation.type) {
    case 'approval':
      return operation.spenderAddress;
    case 'contractCall':
      return operation.contractAddress;
    default:
      return 'recipientAddress' in operation
        ? operation.recipientAddress
        : null;
  }
}

export function getCounterpartyAddress({
  direction,
  operation,
}: HistoryEntry): string | null {
  return direction === 'in'
    ? operation.ownerAddress
    : getTargetAddress(operation);
}

/** In base units of `entry.token`. For an approval, it is the allowance. */
export function getEntryAmount({
  operation,
  withdrawnSun,
}: Pick<HistoryEntry, 'operation' | 'withdrawnSun'>): bigint | null {
  if ('amountSun' in operation) {
    return operation.amountSun;
  }
  if ('amountBaseUnits' in operation) {
    return operation.amountBaseUnits;
  }
  if (operation.type === 'contractCall' && operation.callValueSun > 0n) {
    return operation.callValueSun;
  }
  return isPayoutOperation(operation) ? withdrawnSun : null;
}

export function isUnsuccessful({status}: HistoryEntry): boolean {
  return status === 'failed' || status === 'expired';
}

/**
 * True when tokens left the address in a transaction of another signer, which
 * takes an allowance. While it is pending, its signed row may be yet to arrive.
 */
export function isSpenderTransfer(entry: HistoryEntry): boolean {
  return (
    entry.operation.type === 'tokenTransfer' &&
    entry.origin === 'foreign' &&
    !entry.isSignerUnknown &&
    entry.direction === 'out' &&
    entry.status === 'confirmed' &&
    entry.suspicion === null
  );
}

/** Apps request 2^256 − 1, and some tokens subtract what is spent. No supply comes near 2^128. */
export function isUnlimitedAllowance(amountBaseUnits: bigint): boolean {
  return amountBaseUnits >= 2n ** 128n;
}

/** The amount that has a fiat value. An allowance, or an amount that never moved, has none. */
export function getValuedAmount(
  entry: HistoryEntry,
): {tokenId: string; amountBaseUnits: bigint} | null {
  const amountBaseUnits = getEntryAmount(entry);
  const hasValue =
    entry.operation.type !== 'approval' &&
    !isUnsuccessful(entry) &&
    !entry.suspicion;
  return hasValue && entry.token && amountBaseUnits !== null
    ? {tokenId: entry.token.id, amountBaseUnits}
    : null;
}

/** True when the entry lets a spender take tokens, or shows that one did. */
export function isAllowanceWarning(entry: HistoryEntry): boolean {
  const {operation} = entry;
  const isGranted =
    operation.type === 'approval' &&
    operation.amountBaseUnits > 0n &&
    !isUnsuccessful(entry);
  return isGranted || isSpenderTransfer(entry);
}

/** The counterparty of a payment that gives no cause for suspicion. */
export function getSavableAddress(entry: HistoryEntry): string | null {
  const {operation, origin, direction, suspicion} = entry;

  const isSentOrReceived =
    origin === 'signed' || (origin === 'foreign' && direction === 'in');
  return isPayment(operation) && isSentOrReceived && !suspicion
    ? getCounterpartyAddress(entry)
    : null;
}
