import {fromBinary, toBinary} from '@bufbuild/protobuf';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';

import {encodeAddress} from '@app/core/address';
import type {Resource} from '@app/core/chain/account';
import * as pb from '@app/core/transaction/tron_pb';

import type {NodeOperation} from './node-operation';
import {assertValid} from './refusal';

const ADDRESS_BYTE_COUNT = 21;

export interface DecodedTransaction {
  txId: string;
  byteCount: number;
  raw: pb.RawTransaction;
  contract: pb.Contract;
  signatures: Uint8Array[];
}

/** Throws if `signedHex` is not a transaction with exactly one contract. */
export function decodeTransaction(signedHex: string): DecodedTransaction {
  const bytes = hexToBytes(signedHex);
  const {rawData: raw, signature} = fromBinary(pb.TransactionSchema, bytes);
  const contract = raw?.contract[0];
  if (raw?.contract.length !== 1 || contract === undefined) {
    throw new Error('raw_data must hold exactly 1 contract');
  }
  // Like java-tron, this hashes its own encoding and not the bytes received.
  const txId = bytesToHex(sha256(toBinary(pb.RawTransactionSchema, raw)));
  return {txId, byteCount: bytes.length, raw, contract, signatures: signature};
}

function readAddress(bytes: Uint8Array, fieldName: string): string {
  assertValid(
    bytes.length === ADDRESS_BYTE_COUNT && bytes[0] === 0x41,
    `Invalid ${fieldName}!`,
  );
  return encodeAddress(bytes);
}

function readResource(code: pb.ResourceCode): Resource {
  assertValid(
    code in pb.ResourceCode,
    'ResourceCode error, valid ResourceCode[BANDWIDTH、ENERGY]',
  );
  return code === pb.ResourceCode.ENERGY ? 'energy' : 'bandwidth';
}

export function decodeOperation(contract: pb.Contract): NodeOperation {
  const bytes = contract.parameter?.value ?? new Uint8Array();
  // Field 1 of every contract is its owner, and this message has no other field.
  const ownerAddress = readAddress(
    fromBinary(pb.WithdrawBalanceContractSchema, bytes).ownerAddress,
    'ownerAddress',
  );
  switch (contract.type) {
    case pb.ContractType.TRANSFER: {
      const message = fromBinary(pb.TransferContractSchema, bytes);
      return {
        type: 'transfer',
        ownerAddress,
        recipientAddress: readAddress(message.toAddress, 'toAddress'),
        amountSun: message.amount,
      };
    }
    case pb.ContractType.TRIGGER_SMART_CONTRACT: {
      const message = fromBinary(pb.TriggerSmartContractSchema, bytes);
      return {
        type: 'contractCall',
        ownerAddress,
        contractAddress: readAddress(
          message.contractAddress,
          'contractAddress',
        ),
        dataHex: bytesToHex(message.data),
      };
    }
    case pb.ContractType.FREEZE_BALANCE_V2: {
      const message = fromBinary(pb.FreezeBalanceV2ContractSchema, bytes);
      return {
        type: 'stake',
        ownerAddress,
        resource: readResource(message.resource),
        amountSun: message.frozenBalance,
      };
    }
    case pb.ContractType.UNFREEZE_BALANCE_V2: {
      const message = fromBinary(pb.UnfreezeBalanceV2ContractSchema, bytes);
      return {
        type: 'unstake',
        ownerAddress,
        resource: readResource(message.resource),
        amountSun: message.unfreezeBalance,
      };
    }
    case pb.ContractType.DELEGATE_RESOURCE: {
      const message = fromBinary(pb.DelegateResourceContractSchema, bytes);
      return {
        type: 'delegate',
        ownerAddress,
        ...readDelegation(message),
        lockPeriodBlocks: message.lock ? Number(message.lockPeriod) : null,
      };
    }
    case pb.ContractType.UNDELEGATE_RESOURCE: {
      const message = fromBinary(pb.UnDelegateResourceContractSchema, bytes);
      return {type: 'undelegate', ownerAddress, ...readDelegation(message)};
    }
    case pb.ContractType.VOTE_WITNESS: {
      const message = fromBinary(pb.VoteWitnessContractSchema, bytes);
      const votes = message.votes.map(vote => ({
        address: readAddress(vote.voteAddress, 'vote address'),
        count: vote.voteCount,
      }));
      return {type: 'vote', ownerAddress, votes};
    }
    case pb.ContractType.WITHDRAW_BALANCE:
      return {type: 'claim', ownerAddress};
    case pb.ContractType.WITHDRAW_EXPIRE_UNFREEZE:
      return {type: 'withdraw', ownerAddress};
    case pb.ContractType.CANCEL_ALL_UNFREEZE_V2:
      return {type: 'cancelUnstakes', ownerAddress};
    default:
      throw new Error(`contract type ${contract.type} is not supported`);
  }
}

function readDelegation(
  message: pb.DelegateResourceContract | pb.UnDelegateResourceContract,
) {
  return {
    recipientAddress: readAddress(message.receiverAddress, 'receiverAddress'),
    resource: readResource(message.resource),
    amountSun: message.balance,
  };
}
