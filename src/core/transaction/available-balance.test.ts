import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

import {deductPendingTransactions} from './available-balance';
import {estimateFee} from './fee';
import type {TransactionIntent} from './intent';

const STAKE_SUN = 100_000_000_000n;

const models = setUpTransactionModels();

async function fetchEstimate(intent: TransactionIntent) {
  const facts = deductPendingTransactions(
    intent,
    await models.fetchFacts(intent),
    models.store.listBySender('mainnet', TEST_ADDRESS),
  );
  return estimateFee(intent, facts);
}

async function setAvailableUnits(
  resource: 'bandwidth' | 'energy',
  units: bigint,
) {
  models.node.setStake(TEST_ADDRESS, resource, STAKE_SUN);
  const {resources} = await models.fetchFacts(createTrxTransfer());
  const {limit} =
    resource === 'energy' ? resources.energy : resources.stakedBandwidth;
  models.node.setUsage(TEST_ADDRESS, resource, limit - units);
}

// A USDT transfer uses 64,285 energy, and a TRX transfer 268 bandwidth.
describe.each([
  ['has not applied', 'dropped'],
  ['has applied', null],
] as const)('a pending transaction that the node %s', (_name, fault) => {
  beforeEach(() => {
    models.node.faults.broadcast = fault;
  });

  test('counts once against energy', async () => {
    await setAvailableUnits('energy', 70_000n);
    await models.sendIntent(createUsdtTransfer());

    const {energy} = await fetchEstimate(createUsdtTransfer());

    expect(energy.feeSun).toBe((2n * 64_285n - 70_000n) * 100n);
  });

  test.each([
    [535n, 268_000n],
    [536n, 0n],
  ])('counts once against %d free bandwidth', async (units, expectedFeeSun) => {
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n - units);
    await models.sendIntent(createTrxTransfer());

    const {bandwidth} = await fetchEstimate(createTrxTransfer());

    expect(bandwidth.feeSun).toBe(expectedFeeSun);
  });

  test('counts against staked bandwidth', async () => {
    await setAvailableUnits('bandwidth', 300n);
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);
    await models.sendIntent(createTrxTransfer());

    const {bandwidth} = await fetchEstimate(createTrxTransfer());

    expect(bandwidth.feeSun).toBe(268_000n);
  });

  test('leaves free bandwidth when staked bandwidth paid', async () => {
    await setAvailableUnits('bandwidth', 300n);
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 300n);
    await models.sendIntent(createTrxTransfer());

    const {bandwidth} = await fetchEstimate(createTrxTransfer());

    expect(bandwidth.feeSun).toBe(0n);
  });

  test.each(['unstake', 'delegate'] as const)(
    'removes the energy of the stake that it %ss',
    async type => {
      models.node.setStake(TEST_ADDRESS, 'energy', STAKE_SUN);
      await models.sendIntent({
        type,
        ownerAddress: TEST_ADDRESS,
        recipientAddress: COUNTERPARTY_ADDRESS,
        resource: 'energy',
        amountSun: STAKE_SUN,
        lockPeriodBlocks: null,
      });

      const {energy} = await fetchEstimate(createUsdtTransfer());

      expect(energy.feeSun).toBe(6_428_500n);
    },
  );
});
