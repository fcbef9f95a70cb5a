import {MAINNET_CONFIG, NILE_CONFIG} from '@app/services/chain/network-config';
import {USDT} from '@dev/node/default-tokens';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  launchTransactionModels,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

const models = setUpTransactionModels();

/** Leaves a transaction that is in a block, with its 2 minutes of polling over. */
async function sendWithStalledSolidityNode() {
  models.node.blocks.solidLagMs = 3_600_000;
  await models.sendIntent(createTrxTransfer());
  await jest.advanceTimersByTimeAsync(125_000);
  models.node.blocks.solidLagMs = 57_000;
  models.node.clearRequestLog();
}

/** Runs `change` after the fee re-check and before the node executes the transaction. */
function changeChainAtBroadcast(change: () => void) {
  models.node.faults.interceptor = (request, respond) => {
    if (request.path === '/wallet/broadcasthex') {
      change();
    }
    return respond();
  };
}

describe('status', () => {
  test('is pending while the block is not solid', async () => {
    await models.sendIntent(createTrxTransfer());

    await jest.advanceTimersByTimeAsync(30_000);

    expect(models.getLatestOutcome()).toMatchObject({
      status: 'pending',
      receipt: {failure: null},
    });
  });

  test('is reported when broadcast, included and settled', async () => {
    await models.sendIntent(createTrxTransfer());

    await jest.advanceTimersByTimeAsync(120_000);

    expect(models.reportedChanges.map(({outcome}) => outcome)).toMatchObject([
      {status: 'pending', receipt: null},
      {status: 'pending', receipt: {feeSun: 0n}},
      {status: 'confirmed'},
    ]);
  });

  test('fault 9: a USDT transfer that returns false is confirmed', async () => {
    await models.sendIntent(createUsdtTransfer());

    await jest.advanceTimersByTimeAsync(70_000);

    expect(models.getLatestOutcome()).toMatchObject({
      status: 'confirmed',
      receipt: {feeSun: 6_428_500n},
    });
  });

  test('fault 9: a revert is failed', async () => {
    changeChainAtBroadcast(() =>
      models.node.getToken(USDT.id).balances.clear(),
    );
    await models.sendIntent(createUsdtTransfer());

    await jest.advanceTimersByTimeAsync(70_000);

    expect(models.getLatestOutcome()).toMatchObject({
      status: 'failed',
      receipt: {failure: 'reverted'},
    });
  });

  test('fault 9: running out of energy is failed, with the fee that was burned', async () => {
    const {ownerAddress} = createUsdtTransfer();
    changeChainAtBroadcast(() =>
      models.node.updateAccount(ownerAddress, {balanceSun: 5_000_000n}),
    );
    await models.sendIntent(createUsdtTransfer());

    await jest.advanceTimersByTimeAsync(70_000);

    expect(models.getLatestOutcome()).toMatchObject({
      status: 'failed',
      receipt: {failure: 'outOfEnergy', feeSun: 5_000_000n},
    });
  });

  test('is confirmed when the recipient empties their balance after the estimate', async () => {
    changeChainAtBroadcast(() =>
      models.node.getToken(USDT.id).balances.delete(COUNTERPARTY_ADDRESS),
    );
    await models.sendIntent(createUsdtTransfer());

    await jest.advanceTimersByTimeAsync(70_000);

    expect(models.getLatestOutcome()?.status).toBe('confirmed');
  });
});

describe('polling', () => {
  test('runs every 5 s for 2 minutes', async () => {
    models.node.blocks.solidLagMs = 3_600_000;
    await models.sendIntent(createTrxTransfer());
    const startTimeMs = Date.now();

    await jest.advanceTimersByTimeAsync(600_000);

    const lookupDelaysMs = models.node.requestLog
      .filter(request => request.path === '/wallet/gettransactioninfobyid')
      .map(request => request.timeMs - startTimeMs);
    expect(lookupDelaysMs).toEqual(
      Array.from({length: 24}, (_, index) => (index + 1) * 5000),
    );
  });

  test('stops once the transaction has settled', async () => {
    await models.sendIntent(createTrxTransfer());

    await jest.advanceTimersByTimeAsync(75_000);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('makes no request in the background', async () => {
    await models.sendIntent(createTrxTransfer());
    models.node.clearRequestLog();

    models.device.lifecycle.setValue('background');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(models.node.requestLog).toEqual([]);
  });

  test('checks again at the next foreground', async () => {
    await sendWithStalledSolidityNode();

    models.device.lifecycle.setValue('background');
    models.device.lifecycle.setValue('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(models.getLatestOutcome()?.status).toBe('confirmed');
  });

  test('checks again at a refresh', async () => {
    await sendWithStalledSolidityNode();

    await models.tracker.checkPendingTransactions();

    expect(models.getLatestOutcome()?.status).toBe('confirmed');
  });

  test('continues after a restart', async () => {
    await models.sendIntent(createTrxTransfer());
    models.stopTracking();

    const restarted = await launchTransactionModels(models.chain);
    await jest.advanceTimersByTimeAsync(70_000);

    expect(restarted.getLatestOutcome()?.status).toBe('confirmed');
  });

  test('makes no request on another network', async () => {
    await models.sendIntent(createTrxTransfer());
    models.node.clearRequestLog();

    models.selectNetwork(NILE_CONFIG);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(models.node.requestLog).toEqual([]);
  });

  test('checks again when its network is selected again', async () => {
    await models.sendIntent(createTrxTransfer());
    models.selectNetwork(NILE_CONFIG);
    await jest.advanceTimersByTimeAsync(600_000);

    models.selectNetwork(MAINNET_CONFIG);
    await jest.advanceTimersByTimeAsync(0);

    expect(models.getLatestOutcome()?.status).toBe('confirmed');
  });
});

describe('a transaction that the node dropped', () => {
  beforeEach(async () => {
    models.node.faults.broadcast = 'dropped';
    await models.sendIntent(createTrxTransfer());
  });

  test('is resent with the same bytes', async () => {
    models.node.clearFaults();

    await jest.advanceTimersByTimeAsync(80_000);

    const {signedHex, outcome} = models.store.state.value[0]!;
    expect(models.listBroadcastHexes()).toEqual([signedHex, signedHex]);
    expect(outcome.status).toBe('confirmed');
  });

  test('stays pending when a resend is refused', async () => {
    models.node.faults.broadcast = 'refused';

    await jest.advanceTimersByTimeAsync(30_000);

    expect(models.getLatestOutcome()?.status).toBe('pending');
  });

  test('is not resent after its expiration', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    models.node.clearRequestLog();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(models.listBroadcastHexes()).toEqual([]);
  });

  test('is expired once the solid block has passed its expiration', async () => {
    await jest.advanceTimersByTimeAsync(120_000);

    expect(models.getLatestOutcome()).toEqual({status: 'expired'});
  });

  test('stays pending while the solid block has not passed its expiration', async () => {
    models.node.blocks.solidLagMs = 3_600_000;

    await jest.advanceTimersByTimeAsync(600_000);
    await models.tracker.checkPendingTransactions();

    expect(models.getLatestOutcome()?.status).toBe('pending');
  });

  test('stays pending when a receipt lookup fails', async () => {
    models.node.faults.interceptor = (request, respond) =>
      request.path === '/walletsolidity/gettransactioninfobyid'
        ? Response.json({Error: 'busy'})
        : respond();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(models.getLatestOutcome()?.status).toBe('pending');
  });
});
