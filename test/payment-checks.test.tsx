import {fireEvent, screen} from '@testing-library/react-native';

import {BURN_ADDRESS, groupAddress} from '@app/core/address';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {TEST_ADDRESS, TEST_MNEMONIC} from '@dev/test-credentials';
import {enterNewPasscode, submitPhrase} from '@test/support/onboarding-steps';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressKeys,
  renderApp,
  renderScenarios,
  selectTab,
} from '@test/support/render-app';
import {openReview, startPayment, startSend} from '@test/support/send-steps';

const {attacker, landlord, landlordLookalike, stranger} = DEMO_ADDRESSES;
const CANNOT_SEND_TITLE = 'You can’t move funds from this address';

function pressCheckbox(name: RegExp) {
  fireEvent.press(screen.getByRole('checkbox', {name}));
}

describe('recipient', () => {
  test('an ordinary payment counts only signed payments and asks nothing', async () => {
    await renderScenarios('demo');

    await openReview('USDT', landlord);

    expect(
      screen.getByText('You have paid this address 3 times before.'),
    ).toBeVisible();
    expect(getButton('Confirm')).toBeEnabled();
  });

  test('the checks add no request after the amount', async () => {
    const {node} = await renderScenarios('funded-wallet');
    await startPayment('USDT', stranger);
    await advanceTime(2000);
    node.clearRequestLog();

    await pressKeys('5');
    await advanceTime(1000);
    await pressButton('Review');
    await advanceTime(1000);

    expect(node.requestLog).toHaveLength(4);
  });

  test('fault 20: a lookalike with forged history needs an acknowledgement', async () => {
    await renderScenarios('demo');
    await openReview('USDT', landlordLookalike);
    expect(screen.getByText(/^First payment to this address/)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();

    pressCheckbox(/^I compared both/);

    expect(getButton('Confirm')).toBeEnabled();
  });

  test('fault 20: the review offers the known address', async () => {
    await renderScenarios('demo');
    await openReview('USDT', landlordLookalike);

    await pressButton('Use Landlord');
    await advanceTime(1000);

    expect(screen.queryByText(groupAddress(landlordLookalike))).toBeNull();
    expect(screen.getByText(groupAddress(landlord))).toBeVisible();
  });

  test('fault 20: saving a lookalike contact needs an acknowledgement', async () => {
    await renderScenarios('demo');
    await selectTab('Settings');
    await pressButton(/^Address book/);
    await pressButton('Add a contact');
    await fillField('Name', 'Rent');
    await fillField('Address', landlordLookalike);
    expect(getButton('Save')).toBeDisabled();

    pressCheckbox(/^I compared both/);

    expect(getButton('Save')).toBeEnabled();
  });

  test('a recipient that another own address paid is known', async () => {
    await renderScenarios('demo');
    // The recipient screen stores the selected address's payments.
    await startSend('TRX');
    await advanceTime(1000);
    await pressButton('Back');
    await pressButton('Close');
    await pressButton('Next address');
    await advanceTime(1000);

    await openReview('TRX', stranger);

    expect(screen.getByText(/^You have paid this address once/)).toBeVisible();
  });

  test('Confirm waits for a pending check', async () => {
    const {node} = await renderScenarios('funded-wallet');
    node.faults.interceptor = ({path}, respond) =>
      path.endsWith('/transactions') ? new Promise(() => {}) : respond();

    await openReview('TRX', stranger);

    expect(screen.getByText('Checking this address…')).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('fault 23: the burn address needs an acknowledgement', async () => {
    await renderScenarios('funded-wallet');
    await openReview('TRX', BURN_ADDRESS);
    expect(getButton('Confirm')).toBeDisabled();

    pressCheckbox(/nobody will receive this/);

    expect(getButton('Confirm')).toBeEnabled();
  });

  test('fault 16: a blacklisted recipient is blocked with the reason', async () => {
    const {node} = await renderScenarios('funded-wallet');
    node.getToken(USDT.id).blacklist.add(stranger);

    await startPayment('USDT', stranger);
    await pressKeys('5');
    await advanceTime(1000);

    expect(
      await screen.findByText('Tether has frozen that address'),
    ).toBeVisible();
    expect(getButton('Review')).toBeDisabled();
  });

  test('a blacklist check that could not run says so', async () => {
    const {node} = await renderScenarios('funded-wallet');
    node
      .addToken({...USDT, hasBlacklist: false})
      .addBalance(TEST_ADDRESS, 5_000_000n);

    await openReview('USDT', stranger);

    expect(screen.getByText(/^Couldn’t check whether Tether/)).toBeVisible();
  });
});

describe('fee', () => {
  test('a higher maximum resets the acknowledgement of a high fee', async () => {
    const {node} = await renderScenarios('funded-wallet');
    const setEnergy = (units: bigint) =>
      node
        .addToken({...USDT, transferEnergy: {holder: units, nonHolder: units}})
        .addBalance(TEST_ADDRESS, 5_000_000n);
    setEnergy(1_000_000n);
    await openReview('USDT', stranger);
    // 1,000,000 energy × 100 sun × the fee limit's 2.5.
    pressCheckbox(/up to 250.00 TRX/);
    expect(getButton('Confirm')).toBeEnabled();

    setEnergy(2_000_000n);
    await advanceTime(16_000);

    expect(
      screen.getByRole('checkbox', {name: /500.00 TRX/}),
    ).not.toBeChecked();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('an unverified token that burns energy states the maximum burn', async () => {
    const {node} = await renderScenarios('demo');
    node
      .addToken({
        ...UNVERIFIED_TOKEN,
        transferEnergy: {holder: 900_000n, nonHolder: 900_000n},
      })
      .addBalance(TEST_ADDRESS, 10n ** 20n);

    await openReview(UNVERIFIED_TOKEN.symbol, stranger);

    expect(screen.getByText(/^This unverified token asks/)).toBeVisible();
    expect(
      screen.getByRole('checkbox', {name: /up to .+ TRX can be burned/}),
    ).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('says when waiting makes the transfer free', async () => {
    const {node} = await renderScenarios('funded-wallet');
    node.updateAccount(stranger);
    node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);

    await openReview('TRX', stranger);

    expect(screen.getByText(/^No fee if you wait until/)).toBeVisible();
  });
});

describe('permissions', () => {
  test('fault 19: warns after a restore', async () => {
    const environment = createFakeEnvironment();
    environment.node.setControllingKey(TEST_ADDRESS, attacker);
    await renderApp(environment);

    await pressButton('Restore a wallet');
    await submitPhrase(TEST_MNEMONIC);
    await pressButton('Continue');
    await enterNewPasscode();
    await pressButton('Not now');
    await advanceTime(1000);

    expect(screen.getByText(CANNOT_SEND_TITLE)).toBeOnTheScreen();
  });

  test('fault 19: Home warns and disables Send and Stake', async () => {
    await renderScenarios('permission-changed');

    expect(await screen.findByText(CANNOT_SEND_TITLE)).toBeVisible();
    expect(getButton('Send')).toBeDisabled();
    expect(getButton('Stake')).toBeDisabled();
  });

  test('fault 19: Staking invites no TRX deposit', async () => {
    await renderScenarios('permission-changed');

    await selectTab('Staking');

    expect(await screen.findByText(CANNOT_SEND_TITLE)).toBeVisible();
    expect(screen.queryByText(/(Add|Receive) TRX/)).toBeNull();
  });

  test('Receive says when it could not check the permissions', async () => {
    await renderScenarios('funded-wallet', 'offline');

    await pressButton('Receive');

    expect(
      screen.getByText(/^Couldn’t check whether this address’s/),
    ).toBeVisible();
  });

  test('fault 19: Receive names a foreign key', async () => {
    await renderScenarios('foreign-key');

    await pressButton('Receive');

    expect(screen.getByText(groupAddress(attacker))).toBeVisible();
  });
});
