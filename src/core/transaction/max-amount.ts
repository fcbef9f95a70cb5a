import {maxBigInt, minBigInt} from '@app/core/bigint-math';

import {type TransactionFacts, getBalanceSun} from './facts';
import {estimateFee} from './fee';
import type {IntentOf} from './intent';

const VARINT_BITS_PER_BYTE = 7n;

/** The largest amount of each varint length, up to `limitSun`. */
function listLengthLimits(limitSun: bigint): bigint[] {
  const limits = [limitSun];
  for (
    let bound = 1n << VARINT_BITS_PER_BYTE;
    bound <= limitSun;
    bound <<= VARINT_BITS_PER_BYTE
  ) {
    limits.push(bound - 1n);
  }
  return limits;
}

/**
 * The largest amount that leaves its own fee and `reserveSun` in the account.
 * The fee depends on the amount's encoded length, so each length is tried.
 * `intent.amountSun` is ignored.
 */
export function computeMaxAmountSun(
  intent: IntentOf<'transfer' | 'stake'>,
  facts: TransactionFacts,
  reserveSun = 0n,
): bigint {
  const spendableSun = maxBigInt(0n, getBalanceSun(facts) - reserveSun);
  const candidates = listLengthLimits(spendableSun).map(amountSun => {
    const {totalFeeSun} = estimateFee({...intent, amountSun}, facts);
    return minBigInt(amountSun, spendableSun - totalFeeSun);
  });
  return maxBigInt(0n, ...candidates);
}
