import {screen} from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
  selectTab,
} from '@test/support/render-app';
import {countRequests} from '@test/support/staking-steps';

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
