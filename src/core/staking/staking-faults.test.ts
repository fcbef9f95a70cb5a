import {getOwnedSun, getTotalStakedSun} from '@app/core/chain/account';
import {HOUR_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  type TransactionModels,
  installFakeTimers,
  launchTransactionModels,
} from '@test/support/transaction-harness';

import {
  computeLockEffect,
  convertDaysToBlocks,
  listLockOptionDays,
} from './delegations';
import {computeMaxStakeSun} from './max-stake';
import {computeUnstakeEffect} from './stake-effects';
import {getVotePower} from './staking-limits';

const owner = {ownerAddress: TEST_ADDRESS} as const;
const energy = {...owner, resource: 'energy'} as const;
const delegation = {
  ...energy,
  recipientAddress: COUNTERPARTY_ADDRESS,
  amountSun: 60_000_000n,
};

let models: TransactionModels;

beforeEach(async () => {
  installFakeTimers();
  models = await launchTransactionModels();
});

afterEach(() => {
  models.stopTracking();
  jest.useRealTimers();
});

async function fetchAccount() {
  return (await models.fetchFacts({type: 'withdraw', ...owner})).account!;
}

test('fault 8: after a Max stake with no bandwidth left, a vote for 30 representatives is still paid for', async () => {
  const {node} = models;
  node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);
  const stake = {type: 'stake', ...energy, amountSun: 0n} as const;
  const amountSun = computeMaxStakeSun(stake, await models.fetchFacts(stake));
  await models.sendIntent({...stake, amountSun});
  const votes = node.state.representatives
    .slice(0, 30)
    .map(({address}) => ({address, count: 3n}));

  const result = await models.sendIntent({type: 'vote', ...owner, votes});

  expect(result.status).toBe('submitted');
});

test('Max keeps less than 2 of 100 TRX in reserve', async () => {
  models.node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);
  const stake = {type: 'stake', ...energy, amountSun: 0n} as const;

  const amountSun = computeMaxStakeSun(stake, await models.fetchFacts(stake));

  expect(amountSun).toBeGreaterThan(98_000_000n);
});

describe('with 100 TRX staked, 60 of it delegated', () => {
  beforeEach(() => {
    models.node.setStake(TEST_ADDRESS, 'energy', 40_000_000n);
    models.node.addDelegation({...delegation, lockExpiryTimeMs: null});
  });

  test('fault 25: the total stake and the vote power are 100', async () => {
    const account = await fetchAccount();

    expect(getTotalStakedSun(account)).toBe(100_000_000n);
    expect(getVotePower(account)).toBe(100n);
  });

  test('fault 25: only 40 can be unstaked', async () => {
    const {issue} = await models.reviewIntent({
      type: 'unstake',
      ...energy,
      amountSun: 41_000_000n,
    });

    expect(issue).toEqual({
      code: 'amountAboveStake',
      availableSun: 40_000_000n,
    });
  });
});

describe('after unstaking bandwidth, whose entry the node sends without a type', () => {
  beforeEach(async () => {
    models.node.setStake(TEST_ADDRESS, 'bandwidth', 50_000_000n);
    await models.sendIntent({
      type: 'unstake',
      ...owner,
      resource: 'bandwidth',
      amountSun: 20_000_000n,
    });
  });

  test('fault 26: the unfreezing TRX stays in the total', async () => {
    expect(getOwnedSun(await fetchAccount())).toBe(150_000_000n);
  });

  test('fault 26: the entry is bandwidth', async () => {
    expect((await fetchAccount()).unstakes).toMatchObject([
      {resource: 'bandwidth', amountSun: 20_000_000n},
    ]);
  });
});

test('fault 27: with 2,000 staked and 1,000 voted, unstaking 1,500 loses 500 votes', async () => {
  const {node} = models;
  node.setStake(TEST_ADDRESS, 'energy', 2_000_000_000n);
  node.setVotes(TEST_ADDRESS, [
    {address: node.state.representatives[0]!.address, count: 1000n},
  ]);
  const unstake = {
    type: 'unstake',
    ...energy,
    amountSun: 1_500_000_000n,
  } as const;

  const effect = computeUnstakeEffect(
    unstake,
    await models.fetchFacts(unstake),
  );

  expect(effect).toMatchObject({revokedVoteCount: 500n, votePower: 1500n});
});

test('fault 27: the 33rd pending unstake is blocked', async () => {
  const {node} = models;
  const unlockTimeMs = node.blocks.getHeadTimeMs() + HOUR_MS;
  node.setStake(TEST_ADDRESS, 'energy', 10_000_000n);
  node.updateAccount(TEST_ADDRESS, {
    unstakes: Array.from({length: 32}, () => ({
      resource: 'energy',
      amountSun: 1n,
      unlockTimeMs,
    })),
  });

  const {issue} = await models.reviewIntent({
    type: 'unstake',
    ...energy,
    amountSun: 1_000_000n,
  });

  expect(issue).toEqual({code: 'tooManyUnstakes', maxCount: 32});
});

describe('a locked delegation', () => {
  const lockedDelegation = {
    type: 'delegate',
    ...delegation,
    lockPeriodBlocks: 0,
  } as const;

  beforeEach(() => models.node.setStake(TEST_ADDRESS, 'energy', 200_000_000n));

  test('fault 29: 1 day is 28,800 blocks', () => {
    expect(convertDaysToBlocks(1)).toBe(28_800);
  });

  test('fault 29: a period of 0 lasts 3 days', async () => {
    const lock = computeLockEffect(
      lockedDelegation,
      await models.fetchFacts(lockedDelegation),
    );

    expect(lock?.expiryTimeMs).toBe(
      models.node.blocks.getHeadTimeMs() + 72 * HOUR_MS,
    );
  });

  test.each([
    [71, 'delegationLocked'],
    [73, undefined],
  ])(
    'fault 29: undelegating after %d hours has the issue %s',
    async (hours, expectedCode) => {
      await models.sendIntent(lockedDelegation);
      models.device.clock.advanceTime(hours * HOUR_MS);

      const {issue} = await models.reviewIntent({
        type: 'undelegate',
        ...delegation,
      });

      expect(issue?.code).toBe(expectedCode);
    },
  );

  test('a second lock extends the amount that is already locked', async () => {
    await models.sendIntent(lockedDelegation);

    const lock = computeLockEffect(
      lockedDelegation,
      await models.fetchFacts(lockedDelegation),
    );

    expect(lock?.extendedSun).toBe(60_000_000n);
  });

  test('offers no period beyond the network’s maximum', () => {
    expect(listLockOptionDays(86_400)).toEqual([1, 3]);
  });
});
