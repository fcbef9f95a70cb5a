import {USDT} from '@dev/node/default-tokens';
import {HOUR_MS} from '@dev/node/time-units';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

import {estimateFee} from './fee';
import {computeWaitUntilFreeMs, findHighFeeCause} from './fee-checks';
import type {TransactionIntent} from './intent';

const models = setUpTransactionModels();

async function fetchEstimate(intent: TransactionIntent) {
  return estimateFee(intent, await models.fetchFacts(intent));
}

describe('findHighFeeCause', () => {
  const recipientAddress = DEMO_ADDRESSES.stranger;

  test('the costliest USDT transfer is normal', async () => {
    const estimate = await fetchEstimate(
      createUsdtTransfer({recipientAddress, memo: 'x'.repeat(256)}),
    );

    expect(findHighFeeCause(estimate, false)).toBeNull();
  });

  test('flags ten times the energy price', async () => {
    models.node.setParameters({getEnergyFee: 1000n});

    const estimate = await fetchEstimate(createUsdtTransfer());

    expect(findHighFeeCause(estimate, false)).toBe('networkCost');
  });

  test('flags an activation fee of 20 TRX', async () => {
    models.node.setParameters({
      getCreateNewAccountFeeInSystemContract: 20_000_000n,
    });

    const estimate = await fetchEstimate(createTrxTransfer({recipientAddress}));

    expect(findHighFeeCause(estimate, false)).toBe('networkCost');
  });

  test.each([
    {energyUnits: 65_000n, expectedCause: null},
    {energyUnits: 200_000n, expectedCause: 'unverifiedToken'},
  ])(
    'an unverified token that uses $energyUnits energy gives $expectedCause',
    async ({energyUnits, expectedCause}) => {
      const transferEnergy = {holder: energyUnits, nonHolder: energyUnits};
      models.node
        .addToken({...USDT, transferEnergy})
        .addBalance(TEST_ADDRESS, 10_000_000n);

      const estimate = await fetchEstimate(createUsdtTransfer());

      expect(findHighFeeCause(estimate, true)).toBe(expectedCause);
    },
  );
});

describe('computeWaitUntilFreeMs', () => {
  async function fetchWaitMs(intent: TransactionIntent) {
    const facts = await models.fetchFacts(intent);
    return computeWaitUntilFreeMs(estimateFee(intent, facts), facts.resources);
  }

  test('268 of 600 spent bandwidth recovers in 10.72 hours', async () => {
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);

    const waitMs = await fetchWaitMs(createTrxTransfer());

    expect(waitMs! / HOUR_MS).toBeCloseTo(10.72, 2);
  });

  test('a free transfer needs no wait', async () => {
    expect(await fetchWaitMs(createTrxTransfer())).toBeNull();
  });

  test('energy without a stake never recovers', async () => {
    expect(await fetchWaitMs(createUsdtTransfer())).toBeNull();
  });

  test.each([
    {recipientAddress: COUNTERPARTY_ADDRESS, memo: 'Rent'},
    {recipientAddress: DEMO_ADDRESSES.stranger},
  ])('a memo or activation fee remains after any wait: %o', async fields => {
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);

    expect(await fetchWaitMs(createTrxTransfer(fields))).toBeNull();
  });
});
