import {bytesToHex} from '@noble/hashes/utils.js';
import {HDKey} from '@scure/bip32';
import {mnemonicToSeedSync} from '@scure/bip39';

import {
  computeTxId,
  encodeSignedTransaction,
  encodeTransaction,
} from '@app/core/transaction/encoding';
import {computeBandwidthUnits, estimateFee} from '@app/core/transaction/fee';
import type {IntentOf} from '@app/core/transaction/intent';
import {computeMaxAmountSun} from '@app/core/transaction/max-amount';
import {isMemoTooLong} from '@app/core/transaction/memo';
import {signTransaction} from '@app/core/transaction/signature';
import {validateIntent} from '@app/core/transaction/validation';
import {TEST_MNEMONIC} from '@dev/test-credentials';

import {
  type TransactionRecording,
  fetchRecordedFacts,
  getChainParameter,
  getEnergyCostSun,
  getHeader,
  getIntent,
  loadRecordings,
} from './transaction-recording';

const recordings = loadRecordings('fee-cases');

const parentKey = HDKey.fromMasterSeed(
  mnemonicToSeedSync(TEST_MNEMONIC),
).derive("m/44'/195'/0'/0");

function classifyRecording(recording: TransactionRecording) {
  const {result = 'SUCCESS', origin_energy_usage} = recording.receipt!.receipt;
  if (result === 'SUCCESS') {
    return origin_energy_usage ? 'ownerPaidShare' : 'senderPaid';
  }
  if (result === 'REVERT') {
    return 'reverted';
  }
  return getHeader(recording).feeLimitSun < getEnergyCostSun(recording)
    ? 'feeLimitTooLow'
    : 'tooLittleTrx';
}

function selectRecordings(category: ReturnType<typeof classifyRecording>) {
  return recordings.filter(item => classifyRecording(item) === category);
}

function getChargedFeeSun(recording: TransactionRecording): bigint {
  return BigInt(recording.receipt!.fee ?? 0);
}

async function estimateRecording(recording: TransactionRecording) {
  return estimateFee(getIntent(recording), await fetchRecordedFacts(recording));
}

async function findIssue(recording: TransactionRecording) {
  const facts = await fetchRecordedFacts(recording);
  return validateIntent(getIntent(recording), facts).issue;
}

describe('every accepted transaction', () => {
  test.each(recordings)('$fileName has the recorded txID', recording => {
    const rawBytes = encodeTransaction(
      getIntent(recording),
      getHeader(recording),
    );

    expect(computeTxId(rawBytes)).toBe(recording.transaction.txID);
  });

  test.each(recordings)(
    '$fileName has the recorded signed bytes',
    recording => {
      const {txID, signedHex} = recording.transaction;
      const rawBytes = encodeTransaction(
        getIntent(recording),
        getHeader(recording),
      );
      const {privateKey} = parentKey.deriveChild(recording.signerIndex);

      const signedBytes = encodeSignedTransaction(
        rawBytes,
        signTransaction(txID, privateKey!),
      );

      // The node accepts the recovery id as 0 or 1, and as 27 or 28.
      const expectedHex = signedHex.replace(/00$/, '1b').replace(/01$/, '1c');
      expect(bytesToHex(signedBytes)).toBe(expectedHex);
    },
  );

  test.each(recordings)('$fileName has the recorded size', recording => {
    const units = computeBandwidthUnits(
      getIntent(recording),
      getHeader(recording),
    );

    expect(units).toBe(BigInt(recording.transaction.byteLength + 64));
  });
});

describe('a success that the sender paid for', () => {
  const successes = selectRecordings('senderPaid');

  test.each(successes)('$fileName is estimated to the sun', async recording => {
    const estimate = await estimateRecording(recording);

    expect(estimate.totalFeeSun).toBe(getChargedFeeSun(recording));
  });

  // The wallet is stricter than the node about a zero amount and a long memo.
  const allowedCases = successes.filter(
    ({operation}) =>
      operation.amount !== '0' && !isMemoTooLong(operation.memo ?? ''),
  );

  test.each(allowedCases)('$fileName passes validation', async recording => {
    expect(await findIssue(recording)).toBeNull();
  });

  // Less is left than one more byte of bandwidth would cost.
  const maxCases = successes.filter(
    recording =>
      ['transfer', 'stake'].includes(recording.operation.type) &&
      BigInt(recording.balanceAfter) <
        getChainParameter(recording, 'getTransactionFee'),
  );

  test.each(maxCases)('$fileName has the amount of Max', async recording => {
    const intent = getIntent(recording) as IntentOf<'transfer' | 'stake'>;
    const facts = await fetchRecordedFacts(recording);

    expect(computeMaxAmountSun({...intent, amountSun: 0n}, facts)).toBe(
      intent.amountSun,
    );
  });
});

describe('a success with a share paid by the contract owner', () => {
  test.each(selectRecordings('ownerPaidShare'))(
    '$fileName is never underestimated',
    async recording => {
      const estimate = await estimateRecording(recording);

      expect(estimate.totalFeeSun).toBeGreaterThanOrEqual(
        getChargedFeeSun(recording),
      );
    },
  );
});

describe('a failed call', () => {
  test.each(selectRecordings('feeLimitTooLow'))(
    '$fileName gets a limit that covers the dry run',
    async recording => {
      const {feeLimitSun} = await estimateRecording(recording);

      expect(feeLimitSun).toBeGreaterThanOrEqual(getEnergyCostSun(recording));
      expect(feeLimitSun).toBeLessThanOrEqual(
        getChainParameter(recording, 'getMaxFeeLimit'),
      );
    },
  );

  test.each(selectRecordings('tooLittleTrx'))(
    '$fileName is blocked for missing TRX',
    async recording => {
      expect(await findIssue(recording)).toMatchObject({
        code: 'insufficientTrxForFee',
      });
    },
  );

  test.each(selectRecordings('reverted'))(
    '$fileName is blocked by the token balance',
    async recording => {
      expect(await findIssue(recording)).toMatchObject({
        code: 'insufficientTokenBalance',
      });
    },
  );

  test.each(selectRecordings('reverted'))(
    '$fileName is blocked by the dry run alone',
    async recording => {
      const tokenBalancesBefore = {sender: recording.operation.amount!};

      const issue = await findIssue({...recording, tokenBalancesBefore});

      expect(issue).toMatchObject({code: 'dryRunReverted'});
    },
  );
});
