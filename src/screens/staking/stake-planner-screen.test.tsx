import {screen} from '@testing-library/react-native';

import {
  pressButton,
  renderScenarios,
  selectTab,
} from '@test/support/render-app';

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

test('a plan above the balance leads to Receive', async () => {
  await renderScenarios('empty-wallet');
  await selectTab('Staking');
  await pressButton('Plan a stake');

  await pressButton('Receive');

  expect(await screen.findByRole('button', {name: 'Share'})).toBeOnTheScreen();
});
