import {create, toBinary} from '@bufbuild/protobuf';
import {BinaryWriter, WireType} from '@bufbuild/protobuf/wire';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import type {BlockHeader} from '@app/core/chain/block';

import {encodeContractParameter} from './contract-parameter';
import {CONTRACT_TYPES} from './contract-types';
import {type TransactionIntent, getMemo} from './intent';
import {RawTransactionSchema, TransactionSchema} from './tron_pb';

const EXPIRATION_DELAY_MS = 60_000;

/** Everything that is signed besides the intent. */
export interface TransactionHeader {
  refBlockBytesHex: string;
  refBlockHashHex: string;
  timestampMs: number;
  expirationTimeMs: number;
  /** 0 unless the transaction calls a contract. */
  feeLimitSun: bigint;
  permissionId: number;
}

export interface UnsignedTransaction {
  txId: string;
  rawBytes: Uint8Array;
  expirationTimeMs: number;
}

export interface BuildOptions extends Pick<
  TransactionHeader,
  'feeLimitSun' | 'permissionId'
> {
  /** A solid block cannot be forked away, which would invalidate the reference. */
  solidBlock: BlockHeader;
  headTimeMs: number;
  /** Gives distinct txIDs to equal intents that are built at the same head block. */
  sequenceNumber: number;
}

/** Returns the bytes of `raw_data`. Throws on an invalid address or an amount beyond its field. */
export function encodeTransaction(
  intent: TransactionIntent,
  header: TransactionHeader,
): Uint8Array {
  const rawTransaction = create(RawTransactionSchema, {
    refBlockBytes: hexToBytes(header.refBlockBytesHex),
    refBlockHash: hexToBytes(header.refBlockHashHex),
    expiration: BigInt(header.expirationTimeMs),
    data: utf8ToBytes(getMemo(intent)),
    contract: [
      {
        type: CONTRACT_TYPES[intent.type],
        parameter: encodeContractParameter(intent),
        permissionId: header.permissionId,
      },
    ],
    timestamp: BigInt(header.timestampMs),
    feeLimit: header.feeLimitSun,
  });
  return toBinary(RawTransactionSchema, rawTransaction);
}

export function computeTxId(rawBytes: Uint8Array): string {
  return bytesToHex(sha256(rawBytes));
}

/** Wraps `rawBytes` without decoding them, so the bytes sent are the bytes signed. */
export function encodeSignedTransaction(
  rawBytes: Uint8Array,
  signature: Uint8Array,
): Uint8Array {
  const fields = TransactionSchema.field;
  return new BinaryWriter()
    .tag(fields.rawData.number, WireType.LengthDelimited)
    .bytes(rawBytes)
    .tag(fields.signature.number, WireType.LengthDelimited)
    .bytes(signature)
    .finish();
}

/** Times come from the head block, because the device's clock may be wrong. */
export function buildTransaction(
  intent: TransactionIntent,
  options: BuildOptions,
): UnsignedTransaction {
  const {solidBlock, headTimeMs} = options;
  const expirationTimeMs = headTimeMs + EXPIRATION_DELAY_MS;
  const rawBytes = encodeTransaction(intent, {
    refBlockBytesHex: (solidBlock.number & 0xffff)
      .toString(16)
      .padStart(4, '0'),
    refBlockHashHex: solidBlock.id.slice(16, 32),
    timestampMs: headTimeMs + options.sequenceNumber,
    expirationTimeMs,
    feeLimitSun: options.feeLimitSun,
    permissionId: options.permissionId,
  });
  return {txId: computeTxId(rawBytes), rawBytes, expirationTimeMs};
}
