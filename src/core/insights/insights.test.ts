import {getEntryAmount} from '@app/core/history/history-entry';
import {computeFiatValue} from '@app/core/prices/fiat';
import {runToCompletion} from '@app/core/sliced-computation';
import {TRX} from '@app/core/tokens/token';
import {USDT} from '@dev/node/default-tokens';
import type {PastTransaction} from '@dev/node/past-transaction';
import {FAKE_USDT, UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INCOMING,
  createContractCall,
  createHistoryHarness,
  createTransferLog,
} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

import {computeInsights} from './insights';
import {sumPeriod} from './period-totals';

const PRICES = new Map([
  [TRX.id, '0.25'],
  [USDT.id, '1'],
]);

async function loadInsights(...transactions: PastTransaction[]) {
  const {node, loadEntries} = createHistoryHarness();
  node.addToken(FAKE_USDT);
  node.addToken(UNVERIFIED_TOKEN);
  transactions.forEach(past => node.addPastTransaction(past));
  const totals = runToCompletion(
    sumPeriod(await loadEntries(), '24h', Date.now()),
  );
  return runToCompletion(
    computeInsights(totals, (tokenId, amountBaseUnits) => {
      const price = PRICES.get(tokenId);
      return price ? computeFiatValue(amountBaseUnits, 6, price) : null;
    }),
  );
}

test('fault 20: a forged outgoing transfer is not a flow', async () => {
  const logs = [
    createTransferLog({amountBaseUnits: 0n}),
    createTransferLog({contractAddress: FAKE_USDT.id}),
  ];

  const insights = await loadInsights({
    operation: createContractCall(COUNTERPARTY_ADDRESS),
    logs,
  });

  expect(insights.topCounterparties).toEqual([]);
});

test('fault 22: an approval is not a flow', async () => {
  const log = createTransferLog({
    type: 'Approval',
    amountBaseUnits: 2n ** 256n - 1n,
  });

  const insights = await loadInsights({
    operation: createContractCall(TEST_ADDRESS),
    logs: [log],
  });

  expect(insights.assets).toEqual([]);
});

test('an unpriced token has amounts and no value', async () => {
  const insights = await loadInsights({
    operation: createUsdtTransfer({
      ...INCOMING,
      contractAddress: UNVERIFIED_TOKEN.id,
    }),
  });

  expect(insights).toMatchObject({
    assets: [{inBaseUnits: 10_000_000n, outBaseUnits: 0n, values: null}],
    topCounterparties: [{address: COUNTERPARTY_ADDRESS, volume: null}],
    largestEntries: [],
  });
});

test('the largest transactions are ranked by value, not by amount', async () => {
  const {largestEntries} = await loadInsights(
    {operation: createTrxTransfer({amountSun: 100_000_000n})},
    {operation: createUsdtTransfer({amountBaseUnits: 26_000_000n})},
  );

  expect(largestEntries.map(getEntryAmount)).toEqual([
    26_000_000n,
    100_000_000n,
  ]);
});

test('the fee of a transaction with several transfers counts once', async () => {
  const logs = [createTransferLog(), createTransferLog()];

  const insights = await loadInsights({
    operation: createContractCall(TEST_ADDRESS),
    logs,
    feeSun: 7n,
  });

  expect(insights.feesBurnedSun).toBe(7n);
});

test('TRX paid with a contract call is an outflow', async () => {
  const insights = await loadInsights({
    operation: createContractCall(TEST_ADDRESS, 8_000_000n),
  });

  expect(insights.totals.outValue.toFixed()).toBe('2');
});
