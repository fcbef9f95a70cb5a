import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import {fromBinary, toBinary} from '@bufbuild/protobuf';
import {BinaryWriter, WireType} from '@bufbuild/protobuf/wire';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import * as v from 'valibot';

import {encodeTransferCall} from '@app/core/chain/trc20';
import {
  type TransactionHeader,
  computeTxId,
  encodeTransaction,
} from '@app/core/transaction/encoding';
import {computeBandwidthUnits} from '@app/core/transaction/fee';
import {
  type TransactionIntent,
  transactionIntentSchema,
} from '@app/core/transaction/intent';
import {signTransaction} from '@app/core/transaction/signature';
import {RawTransactionSchema} from '@app/core/transaction/tron_pb';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {createClientWithReply} from '@test/support/stub-chain-client';

const DATA_DIRECTORY = join(__dirname, '../../../shared/data');

interface ContractJson {
  type: string;
  parameter: {value: {support?: boolean; data?: string}};
}

interface TransactionJson {
  txID: string;
  raw_data_hex: string;
  net_usage?: number;
  net_fee?: number;
  raw_data: {
    contract: [ContractJson];
    ref_block_bytes: string;
    ref_block_hash: string;
    expiration: number;
    timestamp?: number;
    fee_limit?: number;
    data?: string;
  };
}

interface SigningVector {
  name: string;
  private_key: string;
  contract_type: string;
  contract: {support?: boolean; to_address?: string; amount?: string | number};
  timestamp: number;
  expiration: number;
  block_header: {
    timestamp: number;
    tx_trie_root: string;
    parent_hash: string;
    number: number;
    witness_address: string;
    version: number;
  };
  txID: string;
  signature: string;
}

function readJson(path: string) {
  return JSON.parse(readFileSync(join(DATA_DIRECTORY, path), 'utf8'));
}

/** Reads the contract through the production client, as a row of the index. */
async function parseContract(
  contract: object,
  memoHex?: string,
): Promise<TransactionIntent> {
  const row = {
    txID: 'ab'.repeat(32),
    block_timestamp: 1,
    ret: [{contractRet: 'SUCCESS'}],
    raw_data: {contract: [contract], data: memoHex},
  };
  const {rows} = await createClientWithReply({data: [row]}).getTransactionPage(
    TEST_ADDRESS,
    {limit: 1},
  );
  return v.parse(v.object({operation: transactionIntentSchema}), rows[0])
    .operation;
}

/** Other wallets set the unused `support` field of a vote, or keep 0x41 in an ABI address word. */
function applyForeignEncoding(
  rawBytes: Uint8Array,
  {hasSupportField = false, hasAddressPrefix = false},
): Uint8Array {
  const raw = fromBinary(RawTransactionSchema, rawBytes);
  const parameter = raw.contract[0]!.parameter!;
  let valueHex = bytesToHex(parameter.value);
  if (hasSupportField) {
    valueHex += '1801';
  }
  if (hasAddressPrefix) {
    valueHex = valueHex.replace(/a9059cbb0{24}/, `a9059cbb${'0'.repeat(22)}41`);
  }
  parameter.value = hexToBytes(valueHex);
  return toBinary(RawTransactionSchema, raw);
}

function computeBlockId({block_header: header}: SigningVector): string {
  const headerBytes = new BinaryWriter()
    .tag(1, WireType.Varint)
    .int64(header.timestamp)
    .tag(2, WireType.LengthDelimited)
    .bytes(hexToBytes(header.tx_trie_root))
    .tag(3, WireType.LengthDelimited)
    .bytes(hexToBytes(header.parent_hash))
    .tag(7, WireType.Varint)
    .int64(header.number)
    .tag(9, WireType.LengthDelimited)
    .bytes(hexToBytes(header.witness_address))
    .tag(10, WireType.Varint)
    .int32(header.version)
    .finish();
  return (
    header.number.toString(16).padStart(16, '0') +
    bytesToHex(sha256(headerBytes)).slice(16)
  );
}

describe('wallet-core', () => {
  const vectors: SigningVector[] = readJson(
    'vectors/tron_signing_wallet_core.json',
  ).vectors;

  test.each(vectors)('$name has the published txID', async vector => {
    const {contract, contract_type: type} = vector;
    const isTokenTransfer = type === 'TriggerSmartContract';
    const data = isTokenTransfer
      ? encodeTransferCall(contract.to_address!, BigInt(contract.amount!))
      : undefined;
    const intent = await parseContract({
      type,
      parameter: {value: {...contract, data}},
    });
    const blockId = computeBlockId(vector);

    const rawBytes = encodeTransaction(intent, {
      refBlockBytesHex: blockId.slice(12, 16),
      refBlockHashHex: blockId.slice(16, 32),
      timestampMs: vector.timestamp,
      expirationTimeMs: vector.expiration,
      feeLimitSun: 0n,
      permissionId: 0,
    });

    const adjustedBytes = applyForeignEncoding(rawBytes, {
      hasSupportField: contract.support,
      hasAddressPrefix: isTokenTransfer,
    });
    expect(computeTxId(adjustedBytes)).toBe(vector.txID);
  });

  test.each(vectors)('$name has the published signature', vector => {
    const signature = signTransaction(
      vector.txID,
      hexToBytes(vector.private_key),
    );

    const expectedHex = vector.signature
      .replace(/00$/, '1b')
      .replace(/01$/, '1c');
    expect(bytesToHex(signature)).toBe(expectedHex);
  });
});

describe('mainnet', () => {
  const vectors: {name: string; transaction: TransactionJson}[] = [
    ...readJson('vectors/tron_mainnet_transactions.json').vectors,
    ...readdirSync(join(DATA_DIRECTORY, 'node-samples'))
      .filter(name => name.startsWith('gettransactionbyid-'))
      .map(name => ({name, transaction: readJson(`node-samples/${name}`)})),
  ];
  // The wallet never signs a TRC10 transfer.
  const signableVectors = vectors.filter(
    ({transaction}) =>
      transaction.raw_data.contract[0].type !== 'TransferAssetContract',
  );

  function getHeader({raw_data: raw}: TransactionJson): TransactionHeader {
    return {
      refBlockBytesHex: raw.ref_block_bytes,
      refBlockHashHex: raw.ref_block_hash,
      timestampMs: raw.timestamp ?? 0,
      expirationTimeMs: raw.expiration,
      feeLimitSun: BigInt(raw.fee_limit ?? 0),
      permissionId: 0,
    };
  }

  function getIntent({raw_data: raw}: TransactionJson) {
    return parseContract(raw.contract[0], raw.data);
  }

  test.each(vectors)('$name has the published txID', ({transaction}) => {
    expect(computeTxId(hexToBytes(transaction.raw_data_hex))).toBe(
      transaction.txID,
    );
  });

  test.each(signableVectors)(
    '$name has the published bytes',
    async ({transaction}) => {
      const {support, data} = transaction.raw_data.contract[0].parameter.value;

      const rawBytes = encodeTransaction(
        await getIntent(transaction),
        getHeader(transaction),
      );

      const adjustedBytes = applyForeignEncoding(rawBytes, {
        hasSupportField: support,
        hasAddressPrefix: data?.slice(30, 32) === '41',
      });
      expect(bytesToHex(adjustedBytes)).toBe(transaction.raw_data_hex);
    },
  );

  test.each(
    signableVectors.filter(({transaction}) => 'net_usage' in transaction),
  )('$name has the charged bandwidth', async ({transaction}) => {
    const units = computeBandwidthUnits(
      await getIntent(transaction),
      getHeader(transaction),
    );

    // Burned bandwidth is reported as a fee of 1,000 sun a byte.
    expect(units).toBe(
      BigInt(transaction.net_usage! + transaction.net_fee! / 1000),
    );
  });
});
