import {bytesToHex} from '@noble/hashes/utils.js';

import {decodeAddress} from '@app/core/address';
import type {TransactionIntent} from '@app/core/transaction/intent';

export interface ContractCallOperation {
  type: 'contractCall';
  ownerAddress: string;
  contractAddress: string;
  dataHex: string;
  callValueSun?: bigint;
}

/** The ten contract types that a broadcast can hold. To a node, a token transfer is a call. */
export type NodeOperation =
  Exclude<TransactionIntent, {type: 'tokenTransfer'}> | ContractCallOperation;

/** A type that the wallet never signs. It appears only in history. */
export interface Trc10TransferOperation {
  type: 'trc10Transfer';
  ownerAddress: string;
  recipientAddress: string;
  amountBaseUnits: bigint;
}

export type IndexedOperation = NodeOperation | Trc10TransferOperation;

export function convertAddressToHex(address: string): string {
  return bytesToHex(decodeAddress(address));
}
