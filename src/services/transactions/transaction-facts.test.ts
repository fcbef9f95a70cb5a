import {USDT} from '@dev/node/default-tokens';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

import {fetchSenderFacts, getSenderFactsKey} from './transaction-facts';

const models = setUpTransactionModels();

test.each([
  {intent: createTrxTransfer(), expectedCount: 2},
  {intent: createUsdtTransfer(), expectedCount: 4},
])(
  '$intent.type takes $expectedCount requests in one round trip',
  async ({intent, expectedCount}) => {
    const {node, network} = models;
    node.faults.latencyMs = 100;
    const startTimeMs = Date.now();

    void fetchSenderFacts(network.chainClient, intent, {});
    await jest.advanceTimersByTimeAsync(1000);

    expect(node.requestLog.map(request => request.timeMs)).toEqual(
      Array(expectedCount).fill(startTimeMs),
    );
  },
);

test('a new TRX amount needs no new facts', () => {
  expect(getSenderFactsKey(createTrxTransfer({amountSun: 1n}))).toEqual(
    getSenderFactsKey(createTrxTransfer({amountSun: 2n})),
  );
});

test('an empty balanceOf result is not a balance of 0', async () => {
  const {node, network} = models;
  node.registerContract(USDT.id, () => ({
    status: 'succeeded',
    returnDataHex: '',
  }));

  const facts = await fetchSenderFacts(
    network.chainClient,
    createUsdtTransfer(),
    {},
  );

  expect(facts.tokenBalanceBaseUnits).toBeNull();
});
