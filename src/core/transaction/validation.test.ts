import {createSingleKeyPermissions} from '@dev/node/account-state';
import {USDD, USDT} from '@dev/node/default-tokens';
import {generateAddress} from '@dev/node/generated-values';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

import {computeMaxAmountSun} from './max-amount';
import {validateIntent} from './validation';

const models = setUpTransactionModels();

function setBalance(balanceSun: bigint) {
  models.node.updateAccount(TEST_ADDRESS, {balanceSun});
}

function stakeForExcessEnergy() {
  models.node.setStake(TEST_ADDRESS, 'energy', 50_000_000_000n);
}

async function computeMax(intent = createTrxTransfer(), reserveSun = 0n) {
  return computeMaxAmountSun(
    intent,
    await models.fetchFacts(intent),
    reserveSun,
  );
}

describe('energy', () => {
  test('fault 1: the fee limit covers the whole call although nothing is burned', async () => {
    stakeForExcessEnergy();

    const {estimate} = await models.reviewIntent(createUsdtTransfer());

    expect(estimate?.totalFeeSun).toBe(0n);
    expect(estimate?.feeLimitSun).toBeGreaterThanOrEqual(6_428_500n);
  });

  test('fault 2: too little TRX is blocked with the missing amount', async () => {
    setBalance(5_000_000n);

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toEqual({
      code: 'insufficientTrxForFee',
      missingSun: 1_428_500n,
    });
  });

  test('fault 3: 0 TRX is enough when resources cover the transfer', async () => {
    setBalance(0n);
    stakeForExcessEnergy();

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toBeNull();
  });

  test.each([
    [1n, 64_285n],
    [0n, 130_285n],
  ])(
    'fault 5: a recipient with %d base units costs %d energy',
    async (recipientBalance, expectedUnits) => {
      models.node
        .getToken(USDT.id)
        .balances.set(COUNTERPARTY_ADDRESS, recipientBalance);

      const {estimate} = await models.reviewIntent(createUsdtTransfer());

      expect(estimate?.energy.units).toBe(expectedUnits);
    },
  );

  test('fault 6: a reverted dry run is blocked and gives no estimate', async () => {
    models.node.getToken(USDT.id).blacklist.add(TEST_ADDRESS);

    const validation = await models.reviewIntent(createUsdtTransfer());

    expect(validation).toMatchObject({
      issue: {code: 'dryRunReverted'},
      estimate: null,
    });
  });

  async function validateWithoutLogs(contractAddress: string) {
    const facts = await models.fetchFacts(createUsdtTransfer());
    return validateIntent(
      {...createUsdtTransfer(), contractAddress},
      {...facts, dryRun: {...facts.dryRun, logCount: 0}},
    );
  }

  test('an unverified token whose dry run emits no event is blocked', async () => {
    const {issue} = await validateWithoutLogs(generateAddress('silent token'));

    expect(issue).toEqual({code: 'dryRunReverted', reason: null});
  });

  test('USDT is not blocked by a node that omits dry-run logs', async () => {
    const {issue} = await validateWithoutLogs(USDT.id);

    expect(issue).toBeNull();
  });

  test('the fee limit stays within the maximum', async () => {
    models.node.setParameters({getMaxFeeLimit: 7_000_000n});

    const {estimate} = await models.reviewIntent(createUsdtTransfer());

    expect(estimate?.feeLimitSun).toBe(7_000_000n);
  });

  test('a call that costs more than the maximum fee limit is blocked', async () => {
    models.node.setParameters({getMaxFeeLimit: 6_428_499n});

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toEqual({code: 'energyAboveLimit'});
  });

  test('the worst-case burn is the fee limit plus the fixed fees', async () => {
    const {estimate} = await models.reviewIntent(
      createUsdtTransfer({memo: 'rent'}),
    );

    // 2.5 × 6.4285 TRX, and 1 TRX for the memo.
    expect(estimate?.maxFeeSun).toBe(17_071_250n);
  });
});

describe('Max', () => {
  test('fault 4: subtracts the activation of a recipient that holds only tokens', async () => {
    setBalance(10_000_000n);
    models.node.state.accounts.delete(COUNTERPARTY_ADDRESS);

    expect(await computeMax()).toBe(8_900_000n);
  });

  test('fault 7: subtracts the memo fee and the bytes of the memo', async () => {
    models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);

    const maxSun = await computeMax(createTrxTransfer({memo: '0123456789'}));

    expect(maxSun).toBe(100_000_000n - 1_280_000n);
  });

  test('keeps a reserve', async () => {
    expect(await computeMax(createTrxTransfer(), 500_000n)).toBe(99_500_000n);
  });

  test('is 0 when the fee exceeds the balance', async () => {
    setBalance(500_000n);

    expect(await computeMax(createTrxTransfer({memo: 'rent'}))).toBe(0n);
  });
});

describe('validateIntent', () => {
  test('fault 17: 10 tokens with 18 decimals arrive as exactly 10^19', async () => {
    const amountBaseUnits = 10_000_000_000_000_000_000n;
    models.node.fundToken(TEST_ADDRESS, USDD.id, amountBaseUnits);

    await models.sendIntent(
      createUsdtTransfer({contractAddress: USDD.id, amountBaseUnits}),
    );

    expect(models.node.getTokenBalance(COUNTERPARTY_ADDRESS, USDD.id)).toBe(
      amountBaseUnits,
    );
  });

  test('fault 19: a key that cannot sign is reported instead of missing TRX', async () => {
    models.node.updateAccount(TEST_ADDRESS, {
      balanceSun: 0n,
      ...createSingleKeyPermissions(COUNTERPARTY_ADDRESS),
    });

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toEqual({code: 'cannotSign'});
  });

  test('fault 19: a foreign key is reported instead of missing TRX', async () => {
    const {activePermissions} =
      createSingleKeyPermissions(COUNTERPARTY_ADDRESS);
    models.node.updateAccount(TEST_ADDRESS, {
      balanceSun: 0n,
      activePermissions,
    });

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toEqual({
      code: 'feeUnpaidWithForeignKey',
      shortfallSun: 6_428_500n,
    });
  });

  test('fault 23: a token sent to its own contract is blocked', async () => {
    const {issue} = await models.reviewIntent(
      createUsdtTransfer({recipientAddress: USDT.id}),
    );

    expect(issue).toEqual({code: 'recipientIsTokenContract'});
  });

  test('a sender that holds only tokens needs TRX for all of the fee', async () => {
    models.node.state.accounts.delete(TEST_ADDRESS);

    const {issue} = await models.reviewIntent(createUsdtTransfer());

    expect(issue).toEqual({code: 'senderNotActivated', missingSun: 6_773_500n});
  });

  test('an amount beyond int64 is an issue, not an encoding error', async () => {
    const {issue} = await models.reviewIntent(
      createTrxTransfer({amountSun: 10n ** 30n}),
    );

    expect(issue).toMatchObject({code: 'insufficientBalance'});
  });

  test('TRX to a contract is blocked on a network that forbids it', async () => {
    models.node.setParameters({getForbidTransferToContract: 1n});

    const {issue} = await models.reviewIntent(
      createTrxTransfer({recipientAddress: USDT.id}),
    );

    expect(issue).toEqual({code: 'recipientIsContract'});
  });
});
