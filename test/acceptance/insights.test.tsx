import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {DAY_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';
import {INCOMING, addTransactionAtAge} from '@test/support/history-harness';
import {renderUnlockedApp, selectTab} from '@test/support/render-app';
import {createUsdtTransfer} from '@test/support/transaction-harness';

test('acceptance check 10: the largest transactions of 7 days are sorted descending and cover only 7 days', async () => {
  const environment = createFakeEnvironment();
  await seedWallet(environment.services);
  const transfers = [
    {ageDays: 0.5, amountUsdt: 20n},
    {ageDays: 2, amountUsdt: 500n},
    {ageDays: 3, amountUsdt: 10n},
    {ageDays: 4, amountUsdt: 300n},
    {ageDays: 5, amountUsdt: 40n},
    {ageDays: 6.99, amountUsdt: 400n},
    {ageDays: 7.01, amountUsdt: 900n},
  ];
  for (const {ageDays, amountUsdt} of transfers) {
    addTransactionAtAge(environment.node, ageDays * DAY_MS, {
      operation: createUsdtTransfer({
        ...INCOMING,
        amountBaseUnits: amountUsdt * 1_000_000n,
      }),
    });
  }
  await renderUnlockedApp(environment);
  await selectTab('Insights');

  fireEvent.press(screen.getByRole('radio', {name: '7 days'}));

  await screen.findByText('Largest transactions');
  expect(
    screen.getAllByText(/ USDT$/).map(text => text.props.children),
  ).toEqual([
    '+500.00 USDT',
    '+400.00 USDT',
    '+300.00 USDT',
    '+40.00 USDT',
    '+20.00 USDT',
  ]);
});
