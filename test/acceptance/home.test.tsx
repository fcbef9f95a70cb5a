import {act, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {generateAddress} from '@dev/node/generated-values';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  pressButton,
  renderScenarios,
  renderUnlockedApp,
  selectOption,
  selectTab,
} from '@test/support/render-app';

// `funded-wallet` holds 1,000 TRX at $0.3341 and 500 USDT at $1: $834.10.

test('acceptance check 7: with EUR selected in Settings, Home shows the converted total with a € sign', async () => {
  await renderScenarios('funded-wallet');
  await selectTab('Settings');

  await pressButton(/^Currency/);
  await selectOption(/^EUR/);
  await selectTab('Home');

  // 834.10 × 0.88 = 734.008
  expect(await screen.findByText('€734.01')).toBeOnTheScreen();
  expect(screen.getByText('Exchange rate of 8 January')).toBeOnTheScreen();
});

test('acceptance check 8: an unverified token with "claim" in its name is hidden and counted', async () => {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  const token = {
    id: generateAddress('prize'),
    symbol: 'PRIZE',
    name: 'Claim your prize',
    decimals: 6,
  };
  environment.node.addToken(token);
  environment.node.fundToken(TEST_ADDRESS, token.id, 5_000_000n);

  await renderUnlockedApp(environment);
  await advanceTime(5000);

  expect(environment.node.requestLog.map(({path}) => path)).toContain(
    '/v1/trc20/info',
  );
  expect(screen.getByRole('button', {name: '1 hidden'})).toBeOnTheScreen();
  expect(screen.queryByText('PRIZE')).toBeNull();
});

test('acceptance check 12: launched in airplane mode, Home shows cached values with a stale label and disables Send', async () => {
  const environment = await renderScenarios('funded-wallet');
  await screen.findByText('$834.10');
  screen.unmount();
  act(() => environment.device.connectivity.setValue(false));

  await renderUnlockedApp(environment);

  expect(await screen.findByText('$834.10')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Updated 09:41')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});
