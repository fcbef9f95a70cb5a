import {fromBinary} from '@bufbuild/protobuf';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';

import {decodeAddress} from '@app/core/address';
import {TransactionSchema} from '@app/core/transaction/tron_pb';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  COUNTERPARTY_ADDRESS,
  USDT_CONTRACT_ADDRESS,
} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

const models = setUpTransactionModels();

function decodeLatestTransaction() {
  const {signedHex} = models.store.state.value[0]!;
  return fromBinary(TransactionSchema, hexToBytes(signedHex)).rawData!;
}

function failWritesAfter(successCount: number) {
  let writeCount = 0;
  models.device.storage.beforeWrite = () => {
    if (writeCount++ >= successCount) {
      throw new Error('disk is full');
    }
  };
}

describe('the path to the broadcast', () => {
  test('pays the recipient and burns the estimated fee', async () => {
    const result = await models.sendIntent(createUsdtTransfer());

    expect(result.status).toBe('submitted');
    expect(
      models.node.getTokenBalance(COUNTERPARTY_ADDRESS, USDT_CONTRACT_ADDRESS),
    ).toBe(110_000_000n);
    expect(models.node.getBalanceSun(TEST_ADDRESS)).toBe(
      100_000_000n - 6_428_500n,
    );
  });

  test('makes one round trip before the broadcast', async () => {
    models.node.faults.latencyMs = 100;
    const startTimeMs = Date.now();

    void models.sendIntent(createUsdtTransfer());
    await jest.advanceTimersByTimeAsync(1000);

    const broadcast = models.node.requestLog.at(-1);
    expect(broadcast).toMatchObject({
      path: '/wallet/broadcasthex',
      timeMs: startTimeMs + 100,
    });
  });

  test('stores the signed bytes before it broadcasts them', async () => {
    let storedHex: string | undefined;
    models.node.faults.interceptor = (request, respond) => {
      if (request.path === '/wallet/broadcasthex') {
        storedHex = models.store.state.value[0]?.signedHex;
      }
      return respond();
    };

    await models.sendIntent(createTrxTransfer());

    expect(models.listBroadcastHexes()).toEqual([storedHex]);
  });

  test('broadcasts nothing when the bytes cannot be stored', async () => {
    failWritesAfter(0);

    const result = await models.sendIntent(createTrxTransfer());

    expect(result).toEqual({status: 'notSaved'});
    expect(models.listBroadcastHexes()).toEqual([]);
  });

  test('signs nothing when the fee rose since the review', async () => {
    models.node.setParameters({getEnergyFee: 200n});

    const result = await models.sendIntent(createUsdtTransfer(), {
      reviewedFeeSun: 6_428_500n,
    });

    expect(result).toEqual({
      status: 'feeRose',
      reviewedFeeSun: 6_428_500n,
      currentFeeSun: 12_857_000n,
    });
    expect(models.signedTxIds).toEqual([]);
  });

  test('signs nothing when the energy rose and staked energy keeps the fee at 0', async () => {
    models.node.setStake(TEST_ADDRESS, 'energy', 100_000_000_000n);
    const {estimate} = await models.reviewIntent(createUsdtTransfer());
    models.node
      .getToken(USDT_CONTRACT_ADDRESS)
      .addBalance(COUNTERPARTY_ADDRESS, -100_000_000n);

    const result = await models.sendIntent(createUsdtTransfer(), {
      reviewedFeeSun: 0n,
      reviewedFeeLimitSun: estimate!.feeLimitSun,
    });

    expect(result).toEqual({status: 'energyRose'});
    expect(models.signedTxIds).toEqual([]);
  });

  test('signs nothing when less staked energy raises the accepted maximum burn', async () => {
    models.node.setStake(TEST_ADDRESS, 'energy', 100_000_000_000n);
    const {estimate} = await models.reviewIntent(createUsdtTransfer());
    // The rest covers the dry run's 64,285 energy, but not the fee limit's 160,712.
    const {energy} = (await models.fetchFacts(createUsdtTransfer())).resources;
    models.node.setUsage(TEST_ADDRESS, 'energy', energy.limit - 70_000n);

    const result = await models.sendIntent(createUsdtTransfer(), {
      reviewedFeeSun: estimate!.totalFeeSun,
      reviewedFeeLimitSun: estimate!.feeLimitSun,
      acceptedMaxFeeSun: estimate!.maxFeeSun,
    });

    expect(result).toEqual({status: 'energyRose'});
  });

  test('signs nothing when the intent is no longer valid', async () => {
    models.node.updateAccount(TEST_ADDRESS, {balanceSun: 1n});

    const result = await models.sendIntent(createTrxTransfer());

    expect(result).toMatchObject({
      status: 'invalid',
      issue: {code: 'insufficientBalance'},
    });
    expect(models.signedTxIds).toEqual([]);
  });

  test('signs nothing when the node cannot be read', async () => {
    models.node.faults.outage = 'errorReply';

    const result = await models.sendIntent(createTrxTransfer());

    expect(result).toMatchObject({status: 'error', error: {code: 'nodeError'}});
    expect(models.signedTxIds).toEqual([]);
  });

  test('signs under an active permission when the owner permission is foreign', async () => {
    const {activePermissions} = models.node.state.activateAccount(TEST_ADDRESS);
    models.node.setControllingKey(TEST_ADDRESS, COUNTERPARTY_ADDRESS);
    models.node.updateAccount(TEST_ADDRESS, {activePermissions});

    const result = await models.sendIntent(createTrxTransfer());

    expect(result.status).toBe('submitted');
    expect(decodeLatestTransaction().contract[0]?.permissionId).toBe(2);
  });

  test('fault 11: expires 60 s after the head block at Confirm, whatever the phone clock says', async () => {
    models.device.clock.shiftWallTime(-3_600_000);
    await models.reviewIntent(createTrxTransfer());
    await jest.advanceTimersByTimeAsync(5 * 60_000);

    const result = await models.sendIntent(createTrxTransfer());

    expect(result.status).toBe('submitted');
    expect(decodeLatestTransaction().expiration).toBe(
      BigInt(models.node.blocks.getHeadTimeMs() + 60_000),
    );
  });

  test('fault 12: references the solid block', async () => {
    const {blocks} = models.node;

    await models.sendIntent(createTrxTransfer());

    const {id} = blocks.getBlock(blocks.getSolidNumber());
    const {refBlockBytes, refBlockHash} = decodeLatestTransaction();
    expect(bytesToHex(refBlockBytes) + bytesToHex(refBlockHash)).toBe(
      id.slice(12, 32),
    );
  });
});

describe('control: an untrusted node', () => {
  test('gets no signature for a recipient that it swaps into its replies', async () => {
    const getAccountIdHex = (address: string) =>
      bytesToHex(decodeAddress(address).subarray(1));
    const recipientHex = getAccountIdHex(COUNTERPARTY_ADDRESS);
    models.node.faults.interceptor = async (_request, respond) =>
      new Response(
        (await respond().text())
          .replaceAll(recipientHex, 'ab'.repeat(20))
          .replaceAll(COUNTERPARTY_ADDRESS, USDT_CONTRACT_ADDRESS),
      );

    await models.sendIntent(createUsdtTransfer());

    expect(models.listBroadcastHexes()).toEqual([
      expect.stringContaining(recipientHex),
    ]);
  });

  test('cannot choose the txID that is tracked', async () => {
    models.node.faults.interceptor = (request, respond) =>
      request.path === '/wallet/broadcasthex'
        ? Response.json({result: true, code: 'SUCCESS', txid: 'ab'.repeat(32)})
        : respond();

    const result = await models.sendIntent(createTrxTransfer());

    expect(result).toEqual({status: 'submitted', txId: models.signedTxIds[0]});
  });
});

describe('a refused broadcast', () => {
  beforeEach(() => {
    models.node.faults.broadcast = 'refused';
    models.node.faults.refusal = {
      code: 'TAPOS_ERROR',
      message: 'Tapos check error.',
    };
  });

  test("fault 12: gives the node's reason as text", async () => {
    const result = await models.sendIntent(createTrxTransfer());

    expect(result).toEqual({
      status: 'refused',
      code: 'TAPOS_ERROR',
      message: 'Tapos check error.',
    });
  });

  test('is removed and never resent', async () => {
    await models.sendIntent(createTrxTransfer());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(models.store.state.value).toEqual([]);
    expect(models.listBroadcastHexes()).toHaveLength(1);
  });

  test('is not resent by a refresh while its reply is awaited', async () => {
    models.node.faults.latencyMs = 1000;
    void models.sendIntent(createTrxTransfer());
    await jest.advanceTimersByTimeAsync(1500);

    void models.tracker.checkPendingTransactions();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(models.listBroadcastHexes()).toHaveLength(1);
  });

  test('stays pending when it cannot be removed', async () => {
    failWritesAfter(1);

    const result = await models.sendIntent(createTrxTransfer());

    expect(result.status).toBe('submitted');
  });
});
