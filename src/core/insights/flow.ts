import {
  type HistoryEntry,
  getCounterpartyAddress,
  getEntryAmount,
  isTransferOperation,
} from '@app/core/history/history-entry';
import {isDustAmount} from '@app/core/history/suspicion';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

/** A confirmed transfer into or out of the address. */
export interface Flow {
  entry: HistoryEntry;
  direction: 'in' | 'out';
  counterpartyAddress: string;
  token: ClassifiedToken;
  amountBaseUnits: bigint;
}

/** Pending, failed, suspicious, spam, dust, self and staking entries are not flows. */
export function convertToFlow(entry: HistoryEntry): Flow | null {
  const {direction, operation, status, suspicion, token} = entry;
  if (
    status !== 'confirmed' ||
    suspicion ||
    direction === 'self' ||
    !isTransferOperation(operation)
  ) {
    return null;
  }
  const amountBaseUnits = getEntryAmount(entry);
  const counterpartyAddress = getCounterpartyAddress(entry);
  if (
    token === null ||
    amountBaseUnits === null ||
    counterpartyAddress === null
  ) {
    return null;
  }
  return token.status === 'spam' || isDustAmount(amountBaseUnits, token)
    ? null
    : {entry, direction, counterpartyAddress, token, amountBaseUnits};
}
