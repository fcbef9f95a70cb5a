import * as v from 'valibot';

import type {Receipt} from '@app/core/transaction/receipt';

import {
  amountOrZeroSchema,
  emptyReplySchema,
  integerSchema,
  resultCodeSchema,
} from './fields';

/** `gettransactioninfobyid`. The receipt of another transaction is invalid. */
export function createReceiptReplySchema(txId: string) {
  return v.union([
    emptyReplySchema,
    v.pipe(
      v.object({
        id: v.literal(txId),
        blockTimeStamp: integerSchema,
        fee: amountOrZeroSchema,
        result: v.optional(v.string()),
        withdraw_amount: amountOrZeroSchema,
        withdraw_expire_amount: amountOrZeroSchema,
        receipt: v.optional(
          v.object({
            result: resultCodeSchema,
            net_usage: amountOrZeroSchema,
            net_fee: amountOrZeroSchema,
            energy_usage_total: amountOrZeroSchema,
          }),
          {},
        ),
      }),
      v.transform((info): Receipt => ({
        blockTimeMs: info.blockTimeStamp,
        failure:
          info.receipt.result ?? (info.result === 'FAILED' ? 'other' : null),
        feeSun: info.fee,
        bandwidthUsed: info.receipt.net_usage,
        bandwidthFeeSun: info.receipt.net_fee,
        energyUsed: info.receipt.energy_usage_total,
        withdrawnSun: info.withdraw_amount + info.withdraw_expire_amount,
      })),
    ),
  ]);
}
