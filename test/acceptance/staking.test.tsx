import {screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {DAY_MS} from '@dev/node/time-units';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  getButton,
  pressButton,
  pressKeys,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';

test('acceptance check 9: unstaking 10 TRX adds a countdown, and Withdraw stays disabled until the unlock time', async () => {
  const environment = createFakeEnvironment();
  const {clock} = environment.device;
  await applyScenarios(environment, 'funded-wallet');
  environment.node.setStake(TEST_ADDRESS, 'energy', 100_000_000n);
  await renderUnlockedApp(environment);
  await selectTab('Staking');

  await pressButton('Unstake');
  await pressKeys('10');
  await pressButton('Review');
  await pressButton('Confirm');
  await pressKeys(TEST_PASSCODE);
  await screen.findByText('Waiting for confirmation');
  await pressButton('Close');
  await advanceTime(5000);

  expect(await screen.findByText('10 TRX unfreezing')).toBeOnTheScreen();
  expect(screen.getByText('Ready in 13d 23h 59m')).toBeOnTheScreen();
  expect(getButton('Withdraw')).toBeDisabled();

  clock.advanceTime(14 * DAY_MS - 30_000);
  await advanceTime(1000);
  expect(getButton('Withdraw')).toBeDisabled();

  await advanceTime(30_000);
  expect(getButton('Withdraw')).toBeEnabled();
});
