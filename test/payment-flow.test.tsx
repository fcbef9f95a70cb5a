import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressKeys,
  renderApp,
  renderScenarios,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {
  enableBiometrics,
  loadSecurityStores,
} from '@test/support/security-stores';
import {
  confirmWithPasscode,
  openReview,
  startPayment,
} from '@test/support/send-steps';
import {triggerAutoLock} from '@test/support/session-steps';

const {stranger} = DEMO_ADDRESSES;
const LATENCY_MS = 4000;
/** The 60 s expiration, the solidity node's lag and one refresh of Home. */
const EXPIRY_PROOF_TIME_MS = 180_000;

async function createFundedEnvironment() {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  return environment;
}

function getReceivedBaseUnits({node}: FakeEnvironment, tokenId = USDT.id) {
  return node.getTokenBalance(stranger, tokenId);
}

test('biometrics confirm a payment without the passcode', async () => {
  const environment = await createFundedEnvironment();
  await enableBiometrics(await loadSecurityStores(environment.device));
  await renderApp(environment);
  await openReview('USDT', stranger);

  await pressButton('Confirm');
  await screen.findByText('Pending');

  expect(getReceivedBaseUnits(environment)).toBe(5_000_000n);
});

test('a memo is signed without the direction marks that a messenger added', async () => {
  const {node} = await renderScenarios('funded-wallet');
  await startPayment('TRX', stranger);
  await pressKeys('5');
  await pressButton('Add memo');
  await fillField('Memo (optional)', '\u202A4471\u202C');
  await pressButton('Done');
  await pressButton('Review');
  await advanceTime(1000);

  await confirmWithPasscode();

  // Field 10 of `raw_data`, with length 4 and the ASCII digits.
  expect(
    node.requestLog.find(({path}) => path === '/wallet/broadcasthex')
      ?.parameters.transaction,
  ).toContain('520434343731');
});

describe('an unverified token', () => {
  async function renderTokenReview() {
    const environment = await createFundedEnvironment();
    environment.node.addToken(UNVERIFIED_TOKEN);
    environment.node.fundToken(TEST_ADDRESS, UNVERIFIED_TOKEN.id, 10n ** 10n);
    await renderUnlockedApp(environment);
    await openReview(UNVERIFIED_TOKEN.symbol, stranger);
    return environment;
  }

  test('is reviewed with its whole contract address', async () => {
    await renderTokenReview();

    const groups = UNVERIFIED_TOKEN.id.match(/.{1,4}/g)!;
    expect(screen.getByText(groups.join(' '))).toBeVisible();
  });

  test('is sent with the 8 decimals of its contract', async () => {
    const environment = await renderTokenReview();

    await confirmWithPasscode();

    expect(getReceivedBaseUnits(environment, UNVERIFIED_TOKEN.id)).toBe(
      500_000_000n,
    );
  });
});

describe('while a slow node delays the signature', () => {
  async function startSlowSend() {
    const environment = await renderScenarios('funded-wallet');
    await openReview('USDT', stranger);
    environment.node.faults.latencyMs = LATENCY_MS;
    await confirmWithPasscode();
    return environment;
  }

  test("Android's back button stays on the review", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startSlowSend();

    act(() =>
      addListener.mock.calls.forEach(([, handleBack]) =>
        handleBack({type: 'hardwareBackPress', timeStamp: 0}),
      ),
    );

    expect(getButton('Confirm')).toBeBusy();
  });

  test('a lock prevents the payment', async () => {
    const environment = await startSlowSend();

    await triggerAutoLock(environment.device);
    await advanceTime(3 * LATENCY_MS);
    await pressKeys(TEST_PASSCODE);

    expect(await screen.findByText('Not sent. No funds moved')).toBeVisible();
    expect(getReceivedBaseUnits(environment)).toBe(0n);
  });
});

test('a fee that rose as the phone went offline leaves a way back', async () => {
  const {device, node} = await renderScenarios('funded-wallet');
  await openReview('USDT', stranger);
  node.setParameters({getEnergyFee: 200n});
  node.faults.interceptor = (_request, respond) => {
    setTimeout(() => device.connectivity.setValue(false));
    return new Promise(resolve => setTimeout(() => resolve(respond()), 100));
  };

  await confirmWithPasscode();

  expect(getButton('Back')).toBeEnabled();
});

test('Home shows the balances that a payment left', async () => {
  await renderScenarios('funded-wallet');
  await openReview('USDT', stranger);
  await confirmWithPasscode();
  await advanceTime(5000);

  await pressButton('Close');

  expect(screen.getByText('495.00')).toBeVisible();
  expect(screen.getByText('986.97')).toBeVisible();
});

describe('a payment that the node dropped', () => {
  async function sendDroppedPayment() {
    const environment = await renderScenarios('funded-wallet', 'dropping');
    await openReview('USDT', stranger);
    await confirmWithPasscode();
    return environment;
  }

  test('is deducted in the list of assets to send', async () => {
    await sendDroppedPayment();
    await pressButton('Close');

    await pressButton('Send');

    expect(screen.getByText('495.00')).toBeVisible();
  });

  test('offers Send again only until it has been sent again', async () => {
    const {node} = await sendDroppedPayment();
    await advanceTime(EXPIRY_PROOF_TIME_MS);
    node.clearFaults();
    await pressButton('Send again');
    await advanceTime(1000);
    await confirmWithPasscode();
    await pressButton('Close');

    await selectTab('History');
    await pressButton(/no funds moved/);

    expect(screen.getByText('Not sent. No funds moved')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Send again'})).toBeNull();
  });
});
