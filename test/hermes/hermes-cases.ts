import {bytesToHex} from '@noble/hashes/utils.js';
import {parse as parseLosslessJson} from 'lossless-json';
import * as v from 'valibot';

import {parseAmount} from '@app/core/amount';
import {formatExactAmount} from '@app/core/amount-format';
import {
  createAddressDeriver,
  deriveAccountPublicKey,
  derivePrivateKey,
} from '@app/core/keys/derivation';
import {parseMnemonic} from '@app/core/mnemonic';
import {computeFiatValue, formatFiat} from '@app/core/prices/fiat';
import {
  computeTxId,
  encodeSignedTransaction,
  encodeTransaction,
} from '@app/core/transaction/encoding';
import {estimateFee} from '@app/core/transaction/fee';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {signTransaction} from '@app/core/transaction/signature';
import {
  createAccountReplySchema,
  resourcesReplySchema,
} from '@app/services/chain/replies/account-reply';
import {chainParametersReplySchema} from '@app/services/chain/replies/chain-replies';
import {contractCallReplySchema} from '@app/services/chain/replies/contract-call-reply';
import {decodeHexText} from '@app/services/chain/replies/fields';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';
import {TEST_ADDRESS, TEST_MNEMONIC} from '@dev/test-credentials';
import trxRecording from '@test/fixtures/node-recordings/fee-cases/transfer-memo.json';
import tokenRecording from '@test/fixtures/node-recordings/fee-cases/trc20-energy-partial.json';

export interface HermesCase {
  title: string;
  /** The result is compared as a string. */
  computeActual(): unknown;
  expected: string;
}

type Recording = typeof trxRecording | typeof tokenRecording;

const crypto = createFakeCryptoProvider();

const TRX_INTENT: TransactionIntent = {
  type: 'transfer',
  ownerAddress: trxRecording.operation.owner,
  recipientAddress: trxRecording.operation.to,
  amountSun: BigInt(trxRecording.operation.amount),
  memo: trxRecording.operation.memo,
};

const TOKEN_INTENT: TransactionIntent = {
  type: 'tokenTransfer',
  ownerAddress: tokenRecording.operation.owner,
  recipientAddress: tokenRecording.operation.to,
  contractAddress: tokenRecording.operation.contract,
  amountBaseUnits: BigInt(tokenRecording.operation.amount),
};

/** Like the HTTP transport, passes each number to `schema` as text. */
function parseReply<Value>(
  schema: v.GenericSchema<unknown, Value>,
  reply: unknown,
): Value {
  return v.parse(
    schema,
    parseLosslessJson(JSON.stringify(reply), null, text => text),
  );
}

function encodeRecording(
  {operation, transaction}: Recording,
  intent: TransactionIntent,
) {
  return encodeTransaction(intent, {
    refBlockBytesHex: transaction.refBlockBytes,
    refBlockHashHex: transaction.refBlockHash,
    timestampMs: transaction.timestamp,
    expirationTimeMs: transaction.expiration,
    feeLimitSun: BigInt('feeLimit' in operation ? operation.feeLimit : 0),
    permissionId: 0,
  });
}

async function signRecording(recording: Recording, intent: TransactionIntent) {
  const rawBytes = encodeRecording(recording, intent);
  const privateKey = await derivePrivateKey(
    crypto,
    TEST_MNEMONIC,
    recording.signerIndex,
  );
  const signature = signTransaction(computeTxId(rawBytes), privateKey);
  return bytesToHex(encodeSignedTransaction(rawBytes, signature));
}

function estimateRecordingFee(
  {before, operation}: Recording,
  intent: TransactionIntent,
) {
  return estimateFee(intent, {
    parameters: parseReply(chainParametersReplySchema, before.chainParameters),
    account:
      parseReply(
        createAccountReplySchema(operation.owner),
        before.senderAccount,
      )?.account ?? null,
    resources: parseReply(resourcesReplySchema, before.senderResources),
    ...(before.dryRun === null
      ? {
          recipientAccount:
            parseReply(
              createAccountReplySchema(operation.to),
              before.recipientAccount,
            )?.account ?? null,
        }
      : {dryRun: parseReply(contractCallReplySchema, before.dryRun).result}),
  }).totalFeeSun;
}

/** The expected values are those that java-tron accepted and charged. */
function createRecordingCases(
  recording: Recording,
  intent: TransactionIntent,
): HermesCase[] {
  return [
    {
      title: `encodes a ${intent.type}`,
      computeActual: () => computeTxId(encodeRecording(recording, intent)),
      expected: recording.transaction.txID,
    },
    {
      title: `signs a ${intent.type}`,
      computeActual: () => signRecording(recording, intent),
      expected: recording.transaction.signedHex,
    },
    {
      title: `estimates the fee of a ${intent.type}`,
      computeActual: () => estimateRecordingFee(recording, intent),
      expected: String(recording.receipt.fee),
    },
  ];
}

export const HERMES_CASES: HermesCase[] = [
  {
    title: 'normalizes a mnemonic',
    computeActual() {
      const result = parseMnemonic(
        ` ${TEST_MNEMONIC.toUpperCase().replace(' ', '\u00a0')}\n`,
      );
      return result.ok && result.value;
    },
    expected: TEST_MNEMONIC,
  },
  {
    title: 'derives the address at index 0',
    async computeActual() {
      const accountPublicKey = await deriveAccountPublicKey(
        crypto,
        TEST_MNEMONIC,
      );
      return createAddressDeriver(crypto, accountPublicKey)(0);
    },
    expected: TEST_ADDRESS,
  },
  ...createRecordingCases(trxRecording, TRX_INTENT),
  ...createRecordingCases(tokenRecording, TOKEN_INTENT),
  {
    title: 'parses a pasted amount above 2^53 base units',
    computeActual() {
      const result = parseAmount('9,007,199,254.740993 TRX', 6, {
        source: 'pasted',
        symbol: 'TRX',
      });
      return result.ok && result.value;
    },
    expected: '9007199254740993',
  },
  {
    title: 'formats an amount with 18 decimals',
    computeActual: () => formatExactAmount(1234_000000000000000001n, 18),
    expected: '1,234.000000000000000001',
  },
  {
    title: 'formats a fiat value',
    computeActual: () =>
      formatFiat(computeFiatValue(10_000_500_000n, 6, '0.3'), 'USD'),
    expected: '$3,000.15',
  },
  {
    title: 'decodes UTF-8',
    computeActual: () => decodeHexText('e282acf09f92b0'),
    expected: '€💰',
  },
  {
    title: 'rejects truncated UTF-8',
    computeActual: () => decodeHexText('e282'),
    expected: 'undefined',
  },
];
