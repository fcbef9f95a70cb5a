import * as v from 'valibot';

import type {
  IndexedTransaction,
  InternalTransfer,
  TokenEvent,
} from '@app/core/chain/index-records';
import {
  MAX_TOKEN_DECIMALS,
  type Token,
  type TokenBalance,
} from '@app/core/tokens/token';

import {activityTimeEntries, getActivityTimeMs} from './account-reply';
import {
  addressSchema,
  amountOrZeroSchema,
  amountSchema,
  createExactAddressSchema,
  hashSchema,
  integerSchema,
  messageSchema,
  parseValidElements,
  resultCodeSchema,
  untrustedTextSchema,
} from './fields';
import {operationSchema} from './operation';

const MAX_FINGERPRINT_LENGTH = 2048;

/** The envelope of every list. Its rows are validated one by one. */
export const listReplySchema = v.object({
  data: v.array(v.unknown()),
  meta: v.optional(
    v.object({
      fingerprint: v.nullish(
        v.pipe(
          v.string(),
          v.regex(/^[!-~]*$/),
          v.maxLength(MAX_FINGERPRINT_LENGTH),
        ),
      ),
    }),
    {},
  ),
});

/** Reads `{"<contract>": "<balance>"}`. */
export const tokenBalanceRowSchema = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform((row): unknown => Object.entries(row)[0]),
  v.tuple([addressSchema, amountSchema]),
  v.transform(([contractAddress, amountBaseUnits]): TokenBalance => ({
    contractAddress,
    amountBaseUnits,
  })),
);

/** `/v1/accounts/{address}`. Outputs `null` for an address that was never activated. */
export function createIndexAccountReplySchema(address: string) {
  return v.pipe(
    v.object({
      data: v.array(
        v.object({
          ...activityTimeEntries,
          address: createExactAddressSchema(address),
          trc20: v.optional(v.array(v.unknown()), []),
        }),
      ),
    }),
    v.transform(({data: [account]}) =>
      account
        ? {
            balances: parseValidElements(account.trc20, tokenBalanceRowSchema),
            activityTimeMs: getActivityTimeMs(account),
          }
        : null,
    ),
  );
}

const tokenEntries = {
  symbol: untrustedTextSchema,
  name: v.optional(untrustedTextSchema, ''),
  decimals: v.pipe(integerSchema, v.maxValue(MAX_TOKEN_DECIMALS)),
};

/** A row of `/v1/trc20/info`, which also describes NFT contracts. */
export const tokenInfoRowSchema = v.pipe(
  v.object({
    contract_address: addressSchema,
    type: v.optional(v.pipe(v.string(), v.toLowerCase(), v.value('trc20'))),
    ...tokenEntries,
  }),
  v.transform((row): Token => ({
    id: row.contract_address,
    symbol: row.symbol,
    name: row.name,
    decimals: row.decimals,
  })),
);

const signedTransactionRowSchema = v.pipe(
  v.object({
    txID: hashSchema,
    block_timestamp: integerSchema,
    raw_data: operationSchema,
    ret: v.tuple([
      v.object({contractRet: resultCodeSchema, fee: amountOrZeroSchema}),
    ]),
    net_usage: amountOrZeroSchema,
    energy_usage_total: amountOrZeroSchema,
  }),
  v.transform((row): IndexedTransaction => ({
    kind: 'transaction',
    txId: row.txID,
    blockTimeMs: row.block_timestamp,
    operation: row.raw_data,
    failure: row.ret[0].contractRet,
    feeSun: row.ret[0].fee,
    bandwidthUsed: row.net_usage,
    energyUsed: row.energy_usage_total,
  })),
);

const internalTransferRowSchema = v.pipe(
  v.object({
    internal_tx_id: untrustedTextSchema,
    tx_id: hashSchema,
    block_timestamp: integerSchema,
    from_address: addressSchema,
    to_address: addressSchema,
    data: v.object({
      note: v.optional(messageSchema, 'call'),
      rejected: v.optional(v.boolean(), false),
      // `_` is TRX. Any other key is a TRC10 id.
      call_value: v.optional(v.object({_: amountOrZeroSchema}), {}),
    }),
  }),
  v.transform((row): InternalTransfer | null => {
    const {note, rejected, call_value} = row.data;
    // A contract's stake and delegation rows also carry a value, but pay nobody.
    const isPayment = ['call', 'suicide'].includes(note) && call_value._ > 0n;
    if (rejected || !isPayment) {
      return null;
    }
    return {
      kind: 'internalTransfer',
      txId: row.tx_id,
      internalId: row.internal_tx_id,
      blockTimeMs: row.block_timestamp,
      senderAddress: row.from_address,
      recipientAddress: row.to_address,
      amountSun: call_value._,
    };
  }),
);

/** A row of `/v1/accounts/{address}/transactions`. Outputs `null` for an internal row that paid no TRX. */
export const transactionRowSchema = v.union([
  signedTransactionRowSchema,
  internalTransferRowSchema,
]);

/** A row of `/v1/accounts/{address}/transactions/trc20`. */
export const tokenEventRowSchema = v.pipe(
  v.object({
    transaction_id: hashSchema,
    block_timestamp: integerSchema,
    type: v.picklist(['Transfer', 'Approval']),
    token_info: v.object({address: addressSchema, ...tokenEntries}),
    from: addressSchema,
    to: addressSchema,
    value: amountSchema,
  }),
  v.transform(({token_info: {address, ...metadata}, ...row}): TokenEvent => ({
    kind: row.type === 'Transfer' ? 'tokenTransfer' : 'tokenApproval',
    txId: row.transaction_id,
    blockTimeMs: row.block_timestamp,
    token: {id: address, ...metadata},
    senderAddress: row.from,
    recipientAddress: row.to,
    amountBaseUnits: row.value,
  })),
);
