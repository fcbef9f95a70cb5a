import {screen} from '@testing-library/react-native';

import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  renderScenarios,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {failWrite} from '@test/support/security-stores';

test('with every cache entry corrupt, Home and History load from the node', async () => {
  const environment = await renderScenarios('funded-wallet');
  await selectTab('History');
  await screen.findByText(/^\+500\.00/);
  screen.unmount();
  const {items} = environment.device.storage;
  for (const [key, text] of items) {
    if (key.startsWith('cache/')) {
      items.set(key, text.slice(0, -1));
    }
  }

  await renderUnlockedApp(environment);

  expect(await screen.findByText('$834.10')).toBeOnTheScreen();
  await selectTab('History');
  expect(await screen.findByText(/^\+500\.00/)).toBeOnTheScreen();
});

test('with a full disk, Home still refreshes', async () => {
  const {device, node} = await renderScenarios('funded-wallet');
  await screen.findByText('$834.10');
  device.storage.beforeWrite = failWrite;

  node.fundTrx(TEST_ADDRESS, 1_000_000_000n);
  await advanceTime(90_000);

  expect(screen.getByText('$1,168.20')).toBeOnTheScreen();
});
