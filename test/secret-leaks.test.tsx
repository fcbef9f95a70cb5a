import {bytesToHex} from '@noble/hashes/utils.js';
import {mnemonicToSeedSync} from '@scure/bip39';
import {act, screen} from '@testing-library/react-native';

import {computeAddress} from '@app/core/address';
import {derivePrivateKey} from '@app/core/derivation';
import {stringifyJson} from '@app/core/json';
import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {
  SECOND_TEST_MNEMONIC as MNEMONIC,
  SECOND_TEST_PASSCODE,
  TEST_PASSCODE,
} from '@dev/test-credentials';

import {
  enterNewPasscode,
  getRootNavigation,
  submitPhrase,
} from './support/onboarding-steps';
import {
  advanceTime,
  pressButton,
  pressKeys,
  renderApp,
  selectTab,
} from './support/render-app';
import {startPayment} from './support/send-flow';

/** Returns the function that lists every log, write and request so far, as text. */
function recordOutput({device, node}: FakeEnvironment): () => string {
  const spies = [
    ...(['debug', 'error', 'info', 'log', 'warn'] as const).map(level =>
      jest.spyOn(console, level),
    ),
    jest.spyOn(device.keystore, 'setItem'),
    jest.spyOn(device.storage, 'setItem'),
    jest.spyOn(node, 'fetch'),
  ];
  return () =>
    spies
      .flatMap(spy => spy.mock.calls.flat())
      .map((value: unknown) =>
        value instanceof Error ? value.stack : stringifyJson(value),
      )
      .join('\n');
}

test('control: no secret in logs, storage, navigation state or requests', async () => {
  const environment = createFakeEnvironment();
  const {device, node, services} = environment;
  const privateKey = await derivePrivateKey(services.crypto, MNEMONIC, 0);
  node.fundTrx(
    computeAddress(services.crypto.computePublicKey(privateKey)),
    100_000_000n,
  );
  device.biometrics.biometryType = null;
  const readOutput = recordOutput(environment);

  await renderApp(environment);
  await pressButton('Restore a wallet');
  await submitPhrase(MNEMONIC);
  await pressButton('Continue');
  await enterNewPasscode();
  screen.unmount();
  await renderApp(environment);
  await pressKeys(TEST_PASSCODE);
  await screen.findByRole('tab', {name: 'Home'});
  const navigation = getRootNavigation();
  const navigationStates: unknown[] = [];
  navigation.addListener('state', event =>
    navigationStates.push(event.data.state),
  );

  await startPayment('TRX', DEMO_ADDRESSES.exchange);
  await pressKeys('5');
  await advanceTime(2000);
  await pressButton('Review');
  await advanceTime(2000);
  await pressButton('Confirm');
  await pressKeys(TEST_PASSCODE);
  await advanceTime(2000);
  act(() => navigation.reset({routes: [{name: 'Tabs'}]}));

  await pressButton(/switch wallet/);
  await pressButton('Options for Main wallet');
  await pressButton('Show recovery phrase');
  await advanceTime(1000);
  await pressButton('Show recovery phrase');
  await pressKeys(TEST_PASSCODE);
  await screen.findByText('sausage');
  act(() => navigation.reset({routes: [{name: 'Tabs'}]}));

  await selectTab('Settings');
  await pressButton('Change passcode');
  await pressKeys(TEST_PASSCODE);
  await enterNewPasscode(SECOND_TEST_PASSCODE);
  await screen.findByText('Passcode changed');

  const output = readOutput() + stringifyJson(navigationStates);
  const secretPatterns = [
    MNEMONIC.split(' ').slice(0, 3).join('\\W+'),
    bytesToHex(mnemonicToSeedSync(MNEMONIC)),
    bytesToHex(privateKey),
    `\\b${TEST_PASSCODE}\\b`,
    `\\b${SECOND_TEST_PASSCODE}\\b`,
  ];
  expect(output).toContain('broadcasthex');
  expect(output).toContain('RevealPhrase');
  expect(
    secretPatterns.filter(pattern => new RegExp(pattern, 'i').test(output)),
  ).toEqual([]);
});
