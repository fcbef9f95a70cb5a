import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

const models = setUpTransactionModels();

describe('double payment', () => {
  test('fault 10: a duplicate error after a lost reply is pending, with one signature', async () => {
    models.node.faults.interceptor = (request, respond) => {
      const response = respond();
      const isFirstBroadcast =
        request.path === '/wallet/broadcasthex' &&
        models.listBroadcastHexes().length === 1;
      return isFirstBroadcast ? new Promise(() => {}) : response;
    };

    const send = models.sendIntent(createTrxTransfer());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await send).toEqual({
      status: 'submitted',
      txId: models.signedTxIds[0],
    });
    const {signedHex} = models.store.state.value[0]!;
    expect(models.listBroadcastHexes()).toEqual([signedHex, signedHex]);
  });

  test('fault 10: two simultaneous sends of one payment make one signature', async () => {
    const results = await Promise.all([
      models.sendIntent(createTrxTransfer()),
      models.sendIntent(createTrxTransfer()),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'submitted',
      'duplicate',
    ]);
    expect(models.signedTxIds).toHaveLength(1);
  });

  test('an accepted duplicate within the same block is a second payment', async () => {
    await models.sendIntent(createTrxTransfer());

    await models.sendIntent(createTrxTransfer(), {isDuplicateAccepted: true});

    expect(models.node.getBalanceSun(COUNTERPARTY_ADDRESS)).toBe(120_000_000n);
  });

  test.each([
    [9, 'duplicate'],
    [11, 'submitted'],
  ])(
    'the same payment after %d minutes of block time is %s',
    async (minuteCount, expectedStatus) => {
      await models.sendIntent(createTrxTransfer());
      await jest.advanceTimersByTimeAsync(minuteCount * 60_000);
      models.device.clock.shiftWallTime(3_600_000);

      const result = await models.sendIntent(createTrxTransfer());

      expect(result.status).toBe(expectedStatus);
    },
  );

  test('a transfer that the node has not seen counts against the balance', async () => {
    models.node.faults.broadcast = 'dropped';
    await models.sendIntent(createTrxTransfer({amountSun: 60_000_000n}));

    const result = await models.sendIntent(
      createTrxTransfer({amountSun: 50_000_000n}),
    );

    expect(result).toEqual({
      status: 'invalid',
      issue: {code: 'insufficientBalance', availableSun: 40_000_000n},
    });
  });

  test('a transfer that the node has accepted is not subtracted twice', async () => {
    await models.sendIntent(createTrxTransfer({amountSun: 60_000_000n}));

    const result = await models.sendIntent(
      createTrxTransfer({amountSun: 40_000_000n}),
    );

    expect(result.status).toBe('submitted');
  });

  test('a pending token transfer counts against the token balance', async () => {
    models.node.faults.broadcast = 'dropped';
    await models.sendIntent(createUsdtTransfer({amountBaseUnits: 60_000_000n}));

    const result = await models.sendIntent(
      createUsdtTransfer({amountBaseUnits: 50_000_000n}),
    );

    expect(result).toMatchObject({issue: {availableBaseUnits: 40_000_000n}});
  });

  test.each([0, 60])(
    'sending an expired payment again after %d minutes first looks for its receipt',
    async minuteCount => {
      await models.sendIntent(createTrxTransfer());
      models.node.faults.interceptor = (request, respond) =>
        request.path.endsWith('gettransactioninfobyid')
          ? Response.json({})
          : respond();
      await jest.advanceTimersByTimeAsync(125_000);
      await models.tracker.checkPendingTransactions();
      expect(models.getLatestOutcome()?.status).toBe('expired');
      models.node.clearFaults();
      await jest.advanceTimersByTimeAsync(minuteCount * 60_000);

      const result = await models.sendIntent(createTrxTransfer());

      expect(result).toMatchObject({
        status: 'duplicate',
        transaction: {outcome: {status: 'confirmed'}},
      });
    },
  );
});
