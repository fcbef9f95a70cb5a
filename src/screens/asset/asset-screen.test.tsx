import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  pressButton,
  renderUnlockedApp,
  waitForListRows,
} from '@test/support/render-app';

let environment: FakeEnvironment;

beforeEach(async () => {
  environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
});

async function openAsset(rowName: RegExp) {
  await renderUnlockedApp(environment);
  await pressButton(rowName);
}

test('the TRX balance includes the stake', async () => {
  environment.node.setStake(TEST_ADDRESS, 'energy', 250_000_000n);

  await openAsset(/^TRX/);

  expect(await screen.findByText('1,250.00 TRX')).toBeOnTheScreen();
});

test('a TRX balance with no stake has no breakdown', async () => {
  await openAsset(/^TRX/);

  await screen.findByText('1,000.00 TRX');

  expect(screen.queryByText('Unfreezing')).toBeNull();
});

test('the market cap of a token is its supply times its price', async () => {
  await openAsset(/^USDT/);

  expect(await screen.findByText('≈ $80B')).toBeOnTheScreen();
});

test('the chart of the selected period has a summary for screen readers', async () => {
  await openAsset(/^TRX/);

  fireEvent.press(await screen.findByRole('radio', {name: '30D'}));

  expect(
    await screen.findByLabelText(/^Price over 30 days: .* to \$0\.3341\./),
  ).toBeOnTheScreen();
});

test('a failed chart loads on Retry', async () => {
  environment.priceSource.status = 'failing';
  await openAsset(/^TRX/);
  await screen.findByText('Couldn’t load the chart.');
  environment.priceSource.status = 'available';

  await pressButton('Retry');

  expect(
    await screen.findByLabelText(/^Price over 24 hours/),
  ).toBeOnTheScreen();
});

test('the history lists only the transfers of the asset', async () => {
  await openAsset(/^USDT/);

  await screen.findByText(/^\+500\.00/);
  await waitForListRows();

  expect(screen.queryByText(/^\+1,000\.00/)).toBeNull();
});

test('Send is disabled offline', async () => {
  await openAsset(/^TRX/);

  act(() => environment.device.connectivity.setValue(false));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('an address that cannot sign says why Send is disabled', async () => {
  environment.node.setControllingKey(TEST_ADDRESS, DEMO_ADDRESSES.attacker);

  await openAsset(/^USDT/);

  await screen.findByText('Your balance');
  expect(
    screen.getByText('You can’t move funds from this address'),
  ).toBeVisible();
});
