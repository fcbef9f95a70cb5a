import * as v from 'valibot';

import type {Operation} from '@app/core/chain/index-records';
import {decodeTokenCall} from '@app/core/chain/trc20';
import {DEFAULT_LOCK_PERIOD_BLOCKS} from '@app/core/staking/staking-limits';

import {voteListSchema} from './account-reply';
import {
  addressSchema,
  amountOrZeroSchema,
  amountSchema,
  decodeHexText,
  integerOrZeroSchema,
  resourceCodeSchema,
  untrustedTextSchema,
} from './fields';

const MAX_MEMO_LENGTH = 2000;

function createContractSchema<
  const Type extends string,
  Entries extends v.ObjectEntries,
>(type: Type, entries: Entries) {
  return v.object({
    type: v.literal(type),
    parameter: v.object({
      value: v.object({owner_address: addressSchema, ...entries}),
    }),
  });
}

const delegationEntries = {
  receiver_address: addressSchema,
  resource: resourceCodeSchema,
  balance: amountSchema,
};

const knownContractSchema = v.variant('type', [
  createContractSchema('TransferContract', {
    to_address: addressSchema,
    amount: amountSchema,
  }),
  createContractSchema('TriggerSmartContract', {
    contract_address: addressSchema,
    call_value: amountOrZeroSchema,
    data: v.optional(v.string(), ''),
  }),
  createContractSchema('FreezeBalanceV2Contract', {
    resource: resourceCodeSchema,
    frozen_balance: amountSchema,
  }),
  createContractSchema('UnfreezeBalanceV2Contract', {
    resource: resourceCodeSchema,
    unfreeze_balance: amountSchema,
  }),
  createContractSchema('DelegateResourceContract', {
    ...delegationEntries,
    lock: v.optional(v.boolean(), false),
    lock_period: integerOrZeroSchema,
  }),
  createContractSchema('UnDelegateResourceContract', delegationEntries),
  createContractSchema('VoteWitnessContract', {votes: voteListSchema}),
  createContractSchema('CancelAllUnfreezeV2Contract', {}),
  createContractSchema('WithdrawExpireUnfreezeContract', {}),
  createContractSchema('WithdrawBalanceContract', {}),
]);
type KnownContract = v.InferOutput<typeof knownContractSchema>;

const KNOWN_CONTRACT_TYPES = knownContractSchema.options.map(
  (option): string => option.entries.type.literal,
);

const otherContractSchema = v.object({
  type: v.pipe(untrustedTextSchema, v.notValues(KNOWN_CONTRACT_TYPES)),
  parameter: v.object({value: v.object({owner_address: addressSchema})}),
});

function mapContractCall(
  {parameter: {value}}: Extract<KnownContract, {type: 'TriggerSmartContract'}>,
  memo: string | undefined,
): Operation {
  const addresses = {
    ownerAddress: value.owner_address,
    contractAddress: value.contract_address,
  };
  // A call that also pays TRX is not a plain token operation, whatever its selector.
  const call = value.call_value === 0n ? decodeTokenCall(value.data) : null;
  switch (call?.method) {
    case 'transfer':
      return {
        type: 'tokenTransfer',
        ...addresses,
        recipientAddress: call.recipientAddress,
        amountBaseUnits: call.amountBaseUnits,
        memo,
      };
    case 'approve':
      return {
        type: 'approval',
        ...addresses,
        spenderAddress: call.spenderAddress,
        amountBaseUnits: call.amountBaseUnits,
      };
    default:
      return {
        type: 'contractCall',
        ...addresses,
        callValueSun: value.call_value,
      };
  }
}

function mapKnownContract(
  contract: KnownContract,
  memo: string | undefined,
): Operation {
  const {type, parameter} = contract;
  const ownerAddress = parameter.value.owner_address;
  switch (type) {
    case 'TransferContract':
      return {
        type: 'transfer',
        ownerAddress,
        recipientAddress: parameter.value.to_address,
        amountSun: parameter.value.amount,
        memo,
      };
    case 'TriggerSmartContract':
      return mapContractCall(contract, memo);
    case 'FreezeBalanceV2Contract':
      return {
        type: 'stake',
        ownerAddress,
        resource: parameter.value.resource,
        amountSun: parameter.value.frozen_balance,
      };
    case 'UnfreezeBalanceV2Contract':
      return {
        type: 'unstake',
        ownerAddress,
        resource: parameter.value.resource,
        amountSun: parameter.value.unfreeze_balance,
      };
    case 'DelegateResourceContract':
      return {
        type: 'delegate',
        ownerAddress,
        recipientAddress: parameter.value.receiver_address,
        resource: parameter.value.resource,
        amountSun: parameter.value.balance,
        lockPeriodBlocks: parameter.value.lock
          ? parameter.value.lock_period || DEFAULT_LOCK_PERIOD_BLOCKS
          : null,
      };
    case 'UnDelegateResourceContract':
      return {
        type: 'undelegate',
        ownerAddress,
        recipientAddress: parameter.value.receiver_address,
        resource: parameter.value.resource,
        amountSun: parameter.value.balance,
      };
    case 'VoteWitnessContract':
      return {type: 'vote', ownerAddress, votes: parameter.value.votes};
    case 'CancelAllUnfreezeV2Contract':
      return {type: 'cancelUnstakes', ownerAddress};
    case 'WithdrawExpireUnfreezeContract':
      return {type: 'withdraw', ownerAddress};
    case 'WithdrawBalanceContract':
      return {type: 'claim', ownerAddress};
  }
}

/** A memo can hold any bytes. One that is not text is left out. */
const memoSchema = v.pipe(
  v.string(),
  v.transform(hex => decodeHexText(hex)?.slice(0, MAX_MEMO_LENGTH)),
);

/** Reads the `raw_data` of a transaction. */
export const operationSchema = v.union([
  v.pipe(
    v.object({
      contract: v.tuple([knownContractSchema]),
      data: v.optional(memoSchema),
    }),
    v.transform(({contract, data}) => mapKnownContract(contract[0], data)),
  ),
  v.pipe(
    v.object({contract: v.tuple([otherContractSchema])}),
    v.transform(({contract: [{type, parameter}]}): Operation => ({
      type: 'other',
      ownerAddress: parameter.value.owner_address,
      contractType: type,
    })),
  ),
]);
