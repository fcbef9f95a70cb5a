import {TRX} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import {
  type HistoryEntry,
  type Suspicion,
  getEntryAmount,
  isTransferOperation,
} from './history-entry';

/**
 * At most 0.01 of TRX or a dollar stablecoin, or 0.000001 of any other token,
 * whose unit may be worth far more. The rule needs no price.
 */
export function isDustAmount(
  amountBaseUnits: bigint,
  token: ClassifiedToken,
): boolean {
  const isStablecoin =
    token.status === 'verified' && token.symbol.includes('USD');
  const dustAmountsPerUnit =
    token.id === TRX.id || isStablecoin ? 100n : 1_000_000n;
  return amountBaseUnits * dustAmountsPerUnit <= 10n ** BigInt(token.decimals);
}

/** An operation that the address signed is never suspicious. */
export function findSuspicion(
  entry: Omit<HistoryEntry, 'suspicion'>,
): Suspicion | null {
  const {operation, origin, direction, token} = entry;
  const amountBaseUnits = getEntryAmount(entry);
  if (origin === 'signed' || token === null || amountBaseUnits === null) {
    return null;
  }
  // Anyone can call `transferFrom` for 0, and many tokens then emit an approval of 0 too.
  const isNegligible = isTransferOperation(operation)
    ? isDustAmount(amountBaseUnits, token)
    : operation.type === 'approval' && amountBaseUnits === 0n;

  // A verified contract reports only real movements: a larger amount was taken, and must be shown.
  const isUnsignedOutgoing = origin === 'foreign' && direction !== 'in';
  if (isUnsignedOutgoing && (isNegligible || token.status !== 'verified')) {
    return 'forged';
  }
  if (token.status === 'spam' && token.isHidden) {
    return 'spamToken';
  }
  if (isNegligible) {
    return amountBaseUnits === 0n ? 'zeroValue' : 'dust';
  }
  return null;
}
