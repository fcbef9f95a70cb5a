import {act, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {DAY_MS, HOUR_MS} from '@dev/node/time-units';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {countRequests, renderStaker} from '@test/support/staking-steps';

async function renderOfflineStaker() {
  const {device} = await renderScenarios('demo');
  await selectTab('Staking');
  await screen.findByText('12.48 TRX');
  act(() => device.connectivity.setValue(false));
}

async function renderHiddenStaker() {
  await renderScenarios('demo');
  await pressButton('Hide balances');
  await selectTab('Staking');
  await screen.findByText(/% a year/);
}

function renderFullyDelegatedStaker() {
  return renderStaker(node => {
    node.setStake(TEST_ADDRESS, 'energy', 0n);
    node.addDelegation({
      ownerAddress: TEST_ADDRESS,
      recipientAddress: COUNTERPARTY_ADDRESS,
      resource: 'bandwidth',
      amountSun: 1_000_000_000n,
      lockExpiryTimeMs: null,
    });
  });
}

test('offline, the cached stake stays', async () => {
  await renderOfflineStaker();

  expect(screen.getByText('18,000 TRX')).toBeOnTheScreen();
});

test('offline, every action is disabled', async () => {
  await renderOfflineStaker();

  for (const name of [
    'Stake',
    'Unstake',
    'Delegate',
    'Vote',
    'Claim',
    'Cancel unstakes',
  ]) {
    expect(getButton(name)).toBeDisabled();
  }
});

describe('with balances hidden', () => {
  beforeEach(renderHiddenStaker);

  test('the tab shows no amount', () => {
    expect(screen.queryAllByText(/\d TRX|\d,\d{3}|\dK|\d free/)).toEqual([]);
  });

  test('the tab shows no meter', () => {
    expect(screen.queryAllByRole('progressbar')).toEqual([]);
  });

  test('an amount above the balance does not reveal the balance', async () => {
    await pressButton('Stake');

    await pressKeys('9999');
    await screen.findByText('Not enough TRX');

    expect(screen.queryByText(/3,340/)).toBeNull();
  });

  test('an amount above the stake does not reveal the stake', async () => {
    await pressButton('Unstake');

    await pressKeys('99999');
    await screen.findByText('More than you can unstake');

    expect(screen.queryByText(/15,000/)).toBeNull();
  });

  test('a representative’s sheet does not prefill the votes', async () => {
    await pressButton('Vote');

    await pressButton(/for cedar-node.example. Edit/);

    expect(screen.getByLabelText('Your votes')).toHaveDisplayValue('');
  });
});

describe('with all stake delegated', () => {
  beforeEach(renderFullyDelegatedStaker);

  test('Unstake says to undelegate first', async () => {
    await pressButton('Unstake');

    expect(
      await screen.findByText(/Undelegate it to unstake/),
    ).toBeOnTheScreen();
  });

  test('Delegations offers to stake more', async () => {
    await pressButton(/^Delegations/);

    expect(
      await screen.findByRole('button', {name: 'Stake TRX'}),
    ).toBeEnabled();
  });
});

test('the unstake review accounts for the vote that rounding frees', async () => {
  await renderScenarios('demo');
  await selectTab('Staking');
  await pressButton('Unstake');
  await pressKeys('1500');

  await pressButton('Review');

  // 10,000 and 8,000 votes × 16,500 / 18,000 round down to 9,166 and 7,333.
  expect(
    await screen.findByText('Votes fall from 18,000 to 16,499'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/frees 1 vote to cast again/)).toBeOnTheScreen();
});

test('the device’s date does not enable Withdraw', async () => {
  const {device} = await renderScenarios('demo');
  device.clock.shiftWallTime(30 * DAY_MS);
  await selectTab('Staking');
  await screen.findByText(/^Ready in 9d/);

  expect(getButton('Withdraw')).toBeDisabled();
});

test('returning to the foreground reads the head block again', async () => {
  const {device, node} = await renderStaker();
  node.clearRequestLog();

  act(() => device.lifecycle.setValue('background'));
  act(() => device.lifecycle.setValue('active'));
  await advanceTime();

  expect(countRequests(node, 'getblock')).toBe(1);
});

test('Claim is disabled and counts down within 24 hours of the last claim', async () => {
  await renderStaker(node =>
    node.updateAccount(TEST_ADDRESS, {
      allowanceSun: 1_000_000n,
      lastClaimTimeMs: node.blocks.getHeadTimeMs() - 19.5 * HOUR_MS,
    }),
  );

  expect(
    await screen.findByText(/^Next claim in 4h (29|30)m$/),
  ).toBeOnTheScreen();
  expect(getButton('Claim')).toBeDisabled();
});

test('a matured unstake counts as withdrawable, not as unfreezing', async () => {
  await renderStaker(node => {
    const headTimeMs = node.blocks.getHeadTimeMs();
    node.updateAccount(TEST_ADDRESS, {
      unstakes: [
        {
          resource: 'energy',
          amountSun: 250_000_000n,
          unlockTimeMs: headTimeMs - DAY_MS,
        },
        {
          resource: 'energy',
          amountSun: 70_000_000n,
          unlockTimeMs: headTimeMs + DAY_MS,
        },
      ],
    });
  });
  await screen.findByText('Withdrawable');

  expect(screen.getByText('250')).toBeOnTheScreen();
  expect(screen.getByText('70')).toBeOnTheScreen();
});

test('unused votes get a notice', async () => {
  await renderStaker();

  expect(await screen.findByText('Unused votes: 1,000')).toBeOnTheScreen();
});

test('votes for a representative that keeps all rewards get a notice', async () => {
  await renderStaker(node =>
    node.setVotes(TEST_ADDRESS, [
      {address: node.state.representatives[5]!.address, count: 1000n},
    ]),
  );

  expect(
    await screen.findByText('atlas-guild.example pays nothing'),
  ).toBeOnTheScreen();
});

test('Home counts free USDT transfers from the dry run’s energy', async () => {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'demo');
  environment.node.addToken({
    ...USDT,
    transferEnergy: {holder: 30_000n, nonHolder: 45_000n},
  });

  await renderUnlockedApp(environment);

  // 141,315 energy is available, and bandwidth for 4 transfers.
  expect(await screen.findByText('4 free USDT transfers')).toBeOnTheScreen();
});
