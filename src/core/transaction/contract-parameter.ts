import {
  type DescMessage,
  type MessageInitShape,
  create,
  toBinary,
} from '@bufbuild/protobuf';
import {hexToBytes} from '@noble/hashes/utils.js';

import {decodeAddress} from '@app/core/address';
import type {Resource} from '@app/core/chain/account';
import {encodeTransferCall} from '@app/core/chain/trc20';

import type {TransactionIntent} from './intent';
import * as protocol from './tron_pb';

interface PackedMessage {
  typeUrl: string;
  value: Uint8Array;
}

function packMessage<Schema extends DescMessage>(
  schema: Schema,
  fields: MessageInitShape<Schema>,
): PackedMessage {
  return {
    typeUrl: `type.googleapis.com/${schema.typeName}`,
    value: toBinary(schema, create(schema, fields)),
  };
}

function getResourceCode(resource: Resource): protocol.ResourceCode {
  return resource === 'energy'
    ? protocol.ResourceCode.ENERGY
    : protocol.ResourceCode.BANDWIDTH;
}

/** Encodes the operation itself, which is the `parameter` of the transaction's one contract. */
export function encodeContractParameter(
  intent: TransactionIntent,
): PackedMessage {
  const ownerAddress = decodeAddress(intent.ownerAddress);
  switch (intent.type) {
    case 'transfer':
      return packMessage(protocol.TransferContractSchema, {
        ownerAddress,
        toAddress: decodeAddress(intent.recipientAddress),
        amount: intent.amountSun,
      });
    case 'tokenTransfer':
      return packMessage(protocol.TriggerSmartContractSchema, {
        ownerAddress,
        contractAddress: decodeAddress(intent.contractAddress),
        data: hexToBytes(
          encodeTransferCall(intent.recipientAddress, intent.amountBaseUnits),
        ),
      });
    case 'stake':
      return packMessage(protocol.FreezeBalanceV2ContractSchema, {
        ownerAddress,
        frozenBalance: intent.amountSun,
        resource: getResourceCode(intent.resource),
      });
    case 'unstake':
      return packMessage(protocol.UnfreezeBalanceV2ContractSchema, {
        ownerAddress,
        unfreezeBalance: intent.amountSun,
        resource: getResourceCode(intent.resource),
      });
    case 'cancelUnstakes':
      return packMessage(protocol.CancelAllUnfreezeV2ContractSchema, {
        ownerAddress,
      });
    case 'withdraw':
      return packMessage(protocol.WithdrawExpireUnfreezeContractSchema, {
        ownerAddress,
      });
    case 'delegate':
      return packMessage(protocol.DelegateResourceContractSchema, {
        ownerAddress,
        resource: getResourceCode(intent.resource),
        balance: intent.amountSun,
        receiverAddress: decodeAddress(intent.recipientAddress),
        lock: intent.lockPeriodBlocks !== null,
        lockPeriod: BigInt(intent.lockPeriodBlocks ?? 0),
      });
    case 'undelegate':
      return packMessage(protocol.UnDelegateResourceContractSchema, {
        ownerAddress,
        resource: getResourceCode(intent.resource),
        balance: intent.amountSun,
        receiverAddress: decodeAddress(intent.recipientAddress),
      });
    case 'vote':
      return packMessage(protocol.VoteWitnessContractSchema, {
        ownerAddress,
        votes: intent.votes.map(vote => ({
          voteAddress: decodeAddress(vote.address),
          voteCount: vote.count,
        })),
      });
    case 'claim':
      return packMessage(protocol.WithdrawBalanceContractSchema, {
        ownerAddress,
      });
  }
}
