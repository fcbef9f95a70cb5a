import type {
  InternalTransfer,
  Operation,
  TokenEvent,
} from '@app/core/chain/index-records';
import {
  type SlicedComputation,
  forEachInSlices,
  runToCompletion,
} from '@app/core/sliced-computation';
import type {Token} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {
  type TrackedTransaction,
  isPending,
} from '@app/core/transaction/tracked-transaction';

import {
  type HistoryEntry,
  getOperationTokenId,
  getTargetAddress,
} from './history-entry';
import {type IndexHistory, getCoveredTimeMs} from './index-history';
import {findSuspicion} from './suspicion';
import {type TransactionGroup, groupByTransaction} from './transaction-group';

const TRC10_TRANSFER_TYPE = 'TransferAssetContract';

export interface HistorySources {
  address: string;
  /** `null` until the cache or the index has answered. */
  history: IndexHistory | null;
  /** Those that `address` signed on this device. */
  trackedTransactions: readonly TrackedTransaction[];
  /** `declaredToken` is the untrusted metadata of a token event. */
  resolveToken: (
    tokenId: string,
    declaredToken?: Token,
  ) => ClassifiedToken | null;
}

type Outcome = Pick<
  HistoryEntry,
  'status' | 'failure' | 'cost' | 'withdrawnSun'
>;

interface Action extends Pick<HistoryEntry, 'operation' | 'origin'> {
  declaredToken?: Token;
}

function convertTokenEvent(event: TokenEvent, memo?: string): Operation {
  const {
    senderAddress: ownerAddress,
    recipientAddress,
    amountBaseUnits,
  } = event;
  const fields = {
    ownerAddress,
    contractAddress: event.token.id,
    amountBaseUnits,
  };
  return event.kind === 'tokenTransfer'
    ? {type: 'tokenTransfer', ...fields, recipientAddress, memo}
    : {type: 'approval', ...fields, spenderAddress: recipientAddress};
}

function convertInternalTransfer(transfer: InternalTransfer): Operation {
  const {senderAddress: ownerAddress, recipientAddress, amountSun} = transfer;
  return {type: 'transfer', ownerAddress, recipientAddress, amountSun};
}

/** The amount is not compared, because a token that charges a transfer fee reports a smaller one. */
function isEventOfOperation(event: TokenEvent, operation: Operation): boolean {
  const expectedType =
    event.kind === 'tokenTransfer' ? 'tokenTransfer' : 'approval';
  return (
    operation.type === expectedType &&
    event.token.id === operation.contractAddress &&
    event.senderAddress === operation.ownerAddress &&
    event.recipientAddress === getTargetAddress(operation)
  );
}

/** Another signer's contract call matters only through its events, and TRC10 transfers are spam. */
function isForeignOperationListed(operation: Operation): boolean {
  return operation.type === 'other'
    ? operation.contractType !== TRC10_TRANSFER_TYPE
    : !('contractAddress' in operation);
}

function listActions(group: TransactionGroup, address: string): Action[] {
  const operation = group.tracked?.intent ?? group.indexed?.operation;
  const isSigned = operation?.ownerAddress === address;
  const origin = isSigned ? 'effect' : 'foreign';
  const actions: Action[] = [];

  const ownEvent = isSigned
    ? group.tokenEvents.find(event => isEventOfOperation(event, operation))
    : undefined;
  if (isSigned) {
    const memo = 'memo' in operation ? operation.memo : undefined;
    actions.push({
      operation: ownEvent ? convertTokenEvent(ownEvent, memo) : operation,
      origin: 'signed',
      declaredToken: ownEvent?.token,
    });
  } else if (operation && isForeignOperationListed(operation)) {
    actions.push({operation, origin});
  }

  for (const event of group.tokenEvents) {
    const isAllowanceReceived =
      event.kind === 'tokenApproval' && event.senderAddress !== address;
    if (event !== ownEvent && !isAllowanceReceived) {
      actions.push({
        operation: convertTokenEvent(event),
        origin,
        declaredToken: event.token,
      });
    }
  }
  for (const transfer of group.internalTransfers) {
    actions.push({operation: convertInternalTransfer(transfer), origin});
  }
  return actions;
}

function getTrackedOutcome({outcome}: TrackedTransaction): Outcome {
  const receipt = outcome.status === 'expired' ? null : outcome.receipt;
  return {
    status: outcome.status,
    failure: receipt?.failure ?? null,
    cost: receipt,
    withdrawnSun: receipt?.withdrawnSun ?? null,
  };
}

function getOutcome(
  {indexed, tracked, timeMs}: TransactionGroup,
  {address, history}: HistorySources,
): Outcome {
  // "No funds moved" is never shown for a transaction that the index lists.
  if (tracked && !(indexed && tracked.outcome.status === 'expired')) {
    return getTrackedOutcome(tracked);
  }
  const failure = indexed?.failure ?? null;
  const settledStatus = failure ? 'failed' : 'confirmed';
  return {
    status:
      history && timeMs <= history.solidTimeMs ? settledStatus : 'pending',
    failure,
    cost: indexed?.operation.ownerAddress === address ? indexed : null,
    withdrawnSun: null,
  };
}

function getDirection(
  operation: Operation,
  address: string,
): HistoryEntry['direction'] {
  if (operation.ownerAddress !== address) {
    return 'in';
  }
  return getTargetAddress(operation) === address ? 'self' : 'out';
}

function buildGroupEntries(
  group: TransactionGroup,
  sources: HistorySources,
): HistoryEntry[] {
  const {txId, timeMs} = group;
  const {status, failure, cost, withdrawnSun} = getOutcome(group, sources);
  const isSignerUnknown =
    !group.tracked &&
    !group.indexed &&
    Boolean(sources.history?.transactions.hasSkippedRows);
  return listActions(group, sources.address).map(
    ({operation, origin, declaredToken}, index) => {
      const tokenId = getOperationTokenId(operation);
      const entry: HistoryEntry = {
        id: `${txId}/${index}`,
        txId,
        timeMs,
        operation,
        origin,
        isSignerUnknown,
        direction: getDirection(operation, sources.address),
        status,
        failure,
        cost,
        withdrawnSun,
        token:
          tokenId === null
            ? null
            : sources.resolveToken(tokenId, declaredToken),
        suspicion: null,
      };
      entry.suspicion = findSuspicion(entry);
      return entry;
    },
  );
}

/** Newest first, down to the time that both index lists cover. A pending transaction is always listed. */
export function* buildEntriesInSlices(
  sources: HistorySources,
): SlicedComputation<HistoryEntry[]> {
  const {history, trackedTransactions} = sources;
  const coveredTimeMs = history ? getCoveredTimeMs(history) : Infinity;
  const groupsById = yield* groupByTransaction(history, trackedTransactions);
  const groups = [...groupsById.values()]
    .filter(
      ({timeMs, tracked}) =>
        timeMs >= coveredTimeMs || (tracked && isPending(tracked)),
    )
    .sort((first, second) => second.timeMs - first.timeMs);
  const entries: HistoryEntry[] = [];
  yield* forEachInSlices(groups, group =>
    entries.push(...buildGroupEntries(group, sources)),
  );
  return entries;
}

export function buildHistoryEntries(sources: HistorySources): HistoryEntry[] {
  return runToCompletion(buildEntriesInSlices(sources));
}

/** The entries of one transaction, with the signed operation first. */
export function buildTransactionEntries(
  sources: HistorySources,
  txId: string,
): HistoryEntry[] {
  const group = runToCompletion(
    groupByTransaction(sources.history, sources.trackedTransactions),
  ).get(txId);
  return group ? buildGroupEntries(group, sources) : [];
}
