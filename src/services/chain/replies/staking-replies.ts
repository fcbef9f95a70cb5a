import * as v from 'valibot';

import type {Delegation} from '@app/core/chain/delegation';

import {
  addressSchema,
  amountOrZeroSchema,
  amountSchema,
  createExactAddressSchema,
  emptyReplySchema,
  integerOrZeroSchema,
  integerSchema,
  parseValidElements,
  untrustedTextSchema,
} from './fields';

const witnessSchema = v.object({
  address: addressSchema,
  url: v.optional(untrustedTextSchema, ''),
  voteCount: amountOrZeroSchema,
});

/** `listwitnesses`, which the node does not sort. */
export const representativesReplySchema = v.pipe(
  v.object({witnesses: v.array(v.unknown())}),
  v.transform(({witnesses}) =>
    parseValidElements(witnesses, witnessSchema).sort((first, second) =>
      Number(second.voteCount - first.voteCount),
    ),
  ),
  v.nonEmpty(),
);

/** `getBrokerage`, which prints a zero. */
export const commissionReplySchema = v.pipe(
  v.object({brokerage: v.pipe(integerSchema, v.maxValue(100))}),
  v.transform(reply => reply.brokerage),
);

/** `getReward`, which prints a zero. */
export const rewardReplySchema = v.pipe(
  v.object({reward: amountSchema}),
  v.transform(reply => reply.reward),
);

/** `getcandelegatedmaxsize` */
export const delegatableReplySchema = v.pipe(
  v.union([emptyReplySchema, v.object({max_size: amountSchema})]),
  v.transform(reply => reply?.max_size ?? 0n),
);

/** `getdelegatedresourceaccountindexv2` */
export function createCounterpartiesReplySchema(address: string) {
  return v.pipe(
    v.union([
      emptyReplySchema,
      v.object({
        account: createExactAddressSchema(address),
        toAccounts: v.optional(v.array(addressSchema)),
        fromAccounts: v.optional(v.array(addressSchema)),
      }),
    ]),
    v.transform(reply => ({
      recipientAddresses: reply?.toAccounts ?? [],
      ownerAddresses: reply?.fromAccounts ?? [],
    })),
  );
}

/** `getdelegatedresourcev2`. Each of its rows holds both resources. */
export function createDelegationsReplySchema(
  ownerAddress: string,
  recipientAddress: string,
) {
  const rowSchema = v.pipe(
    v.object({
      from: createExactAddressSchema(ownerAddress),
      to: createExactAddressSchema(recipientAddress),
      frozen_balance_for_bandwidth: amountOrZeroSchema,
      frozen_balance_for_energy: amountOrZeroSchema,
      expire_time_for_bandwidth: integerOrZeroSchema,
      expire_time_for_energy: integerOrZeroSchema,
    }),
    v.transform(row =>
      (['bandwidth', 'energy'] as const).map((resource): Delegation => ({
        ownerAddress,
        recipientAddress,
        resource,
        amountSun: row[`frozen_balance_for_${resource}`],
        lockExpiryTimeMs: row[`expire_time_for_${resource}`] || null,
      })),
    ),
  );
  return v.pipe(
    v.union([
      emptyReplySchema,
      v.object({delegatedResource: v.array(rowSchema)}),
    ]),
    v.transform(reply =>
      (reply?.delegatedResource ?? [])
        .flat()
        .filter(delegation => delegation.amountSun > 0n),
    ),
  );
}
