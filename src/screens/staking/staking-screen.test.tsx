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
import {countRequests, renderStaker} from '@test/support/staking-steps';

test('offline, the cached stake stays and every action is disabled', async () => {
  const {device} = await renderScenarios('demo');
  await selectTab('Staking');
  await screen.findByText('12.48 TRX');

  act(() => device.connectivity.setValue(false));

  expect(screen.getByText('18,000 TRX')).toBeOnTheScreen();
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

test('hidden balances leave no amount on the tab', async () => {
  await renderScenarios('demo');
  await pressButton('Hide balances');
  await selectTab('Staking');
  await screen.findByText(/% a year/);

  expect(screen.queryAllByText(/\d TRX|\d,\d{3}|\dK/)).toEqual([]);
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

test('the planner prefills Stake for a user who holds no USDT', async () => {
  await renderScenarios('empty-wallet');
  await selectTab('Staking');
  await pressButton('Plan a stake');

  await pressButton('Stake 6,854 TRX for energy');

  expect(await screen.findByText('6,854')).toBeOnTheScreen();
});

test('Plan for more plans the first count that is not covered', async () => {
  await renderScenarios('demo');
  await selectTab('Staking');
  await pressButton(/^Stake planner/);
  await screen.findByText(/already pay for 2 transfers a day/);

  await pressButton('Plan for more');

  expect(screen.getByLabelText('USDT transfers a day')).toHaveDisplayValue('3');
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

test('the list of 200 delegations requests only the mounted rows', async () => {
  const {node} = await renderScenarios('funded-wallet', 'large-stake');
  await selectTab('Staking');
  await pressButton(/^Delegations/);
  await screen.findByText('501 TRX');

  expect(countRequests(node, 'getdelegatedresourcev2')).toBeLessThan(30);
});

test('fault 29: Undelegate is disabled while the delegation is locked', async () => {
  await renderScenarios('demo');
  await selectTab('Staking');
  await pressButton(/^Delegations/);
  await screen.findByText(/Locked until/);

  expect(getButton('Undelegate energy from Family · Address 1')).toBeDisabled();
  expect(getButton('Undelegate energy from Shop')).toBeEnabled();
});

test('a delegation entered in energy uses the stake that gives it', async () => {
  await renderScenarios('demo');
  await selectTab('Staking');
  await pressButton('Delegate');
  await pressButton(/Maria/);
  await pressButton('Continue');
  await pressButton(/Switch unit/);
  await pressKeys('1800');

  await pressButton('Review');

  // 19 TRX give 180 energy.
  expect(await screen.findByText('190.00 TRX')).toBeOnTheScreen();
});
