import {act, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_MNEMONIC, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  pressButton,
  pressKeys,
  renderApp,
  renderScenarios,
} from '@test/support/render-app';

/** The first three addresses are active, and each request takes a second. */
async function startSlowScan() {
  const environment = await renderScenarios('funded', 'empty-wallet');
  await pressButton(/switch wallet/);
  environment.node.faults.latencyMs = 1000;
  await pressButton(/Find active/);
  await advanceTime(2500);
  return environment;
}

test('a restore offers the scan, which adds the active addresses', async () => {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded', 'no-biometrics');
  await renderApp(environment);
  await pressButton('Restore a wallet');
  await fillField('Recovery phrase', TEST_MNEMONIC);
  await pressButton('Continue');
  await pressButton('Continue');
  await pressKeys(TEST_PASSCODE);
  await pressKeys(TEST_PASSCODE);
  await pressButton('Find active addresses');
  expect(
    await screen.findByText(
      'Trellis checked 23 addresses and added 2 to “Main wallet”.',
    ),
  ).toBeOnTheScreen();
});

test('fault 19: the scan marks an address with changed permissions', async () => {
  const {node} = await renderScenarios('funded', 'empty-wallet');
  node.setControllingKey(DEMO_ADDRESSES.savings, DEMO_ADDRESSES.attacker);
  await pressButton(/switch wallet/);
  await pressButton(/Find active/);
  expect(await screen.findByText('At risk')).toBeOnTheScreen();
});

test('the progress names the next address', async () => {
  await startSlowScan();
  expect(screen.getByText('Checking address 5')).toBeOnTheScreen();
});

test('Cancel stops the requests', async () => {
  const {node} = await startSlowScan();
  await pressButton('Cancel');
  node.clearRequestLog();
  await advanceTime(5000);
  expect(node.requestLog).toEqual([]);
});

test('the scan makes no request in the background', async () => {
  const {device, node} = await startSlowScan();
  act(() => device.lifecycle.setValue('background'));
  node.clearRequestLog();
  await advanceTime(5000);
  expect(node.requestLog).toEqual([]);
});

test('a failed request keeps the addresses that were found', async () => {
  const {node} = await startSlowScan();
  node.faults.outage = 'unreachable';
  await screen.findByText('The search didn’t finish');
  await pressButton('Done');
  expect(screen.getByRole('radio', {name: /Address 3/})).toBeOnTheScreen();
});

test('Retry finishes a failed scan', async () => {
  const {node} = await startSlowScan();
  node.faults.outage = 'unreachable';
  await screen.findByText('The search didn’t finish');
  node.clearFaults();
  await pressButton('Retry');
  expect(await screen.findByText('3 active addresses')).toBeOnTheScreen();
});
