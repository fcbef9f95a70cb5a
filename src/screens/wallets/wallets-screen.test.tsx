import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {seedWallet} from '@dev/seed-wallet';
import {
  SECOND_TEST_MNEMONIC,
  TEST_ADDRESS,
  TEST_PASSCODE,
} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
  renderUnlockedApp,
  selectOption,
  waitForListRows,
} from '@test/support/render-app';
import {USDT_CONTRACT_ADDRESS} from '@test/support/sample-addresses';
import {failWrite} from '@test/support/security-stores';

const openWallets = () => pressButton(/switch wallet/);

/** Main wallet / Everyday holds 100 USDT, and Family / Shared holds 7 USDT. */
async function renderTwoWallets() {
  const environment = createFakeEnvironment();
  const {node, services} = environment;
  await seedWallet(services, {addressNames: ['Everyday', 'Savings']});
  const family = await seedWallet(services, {
    mnemonic: SECOND_TEST_MNEMONIC,
    walletName: 'Family',
    addressNames: ['Shared'],
  });
  node.fundToken(TEST_ADDRESS, USDT_CONTRACT_ADDRESS, 100_000_000n);
  node.fundToken(
    family.addresses[0]!.base58,
    USDT_CONTRACT_ADDRESS,
    7_000_000n,
  );
  await renderUnlockedApp(environment);
  await screen.findAllByText('$100.00');
  return {...environment, family};
}

async function switchAddress(name: RegExp) {
  await openWallets();
  await selectOption(name);
}

async function confirmDeletion(walletName: string) {
  await pressButton(`Options for ${walletName}`);
  await pressButton('Delete wallet');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Delete wallet');
}

describe('the list', () => {
  test('shows the cached total of an address', async () => {
    await renderTwoWallets();
    await openWallets();
    expect(await screen.findByRole('radio', {name: /\$100\.00/})).toBeChecked();
  });

  test('shows no total for an address that was never opened', async () => {
    await renderTwoWallets();
    await openWallets();
    await waitForListRows();
    expect(screen.getByRole('radio', {name: /Shared/})).not.toHaveTextContent(
      /[$—]/,
    );
  });

  test('shows no total while balances are hidden', async () => {
    await renderTwoWallets();
    await pressButton('Hide balances');
    await openWallets();
    await waitForListRows();
    expect(screen.queryByText('$100.00')).toBeNull();
  });

  test('makes no request, also for an address with no cache', async () => {
    const {node} = await renderTwoWallets();
    await advanceTime(1000);
    node.clearRequestLog();
    await openWallets();
    await advanceTime(1000);
    expect(node.requestLog).toEqual([]);
  });

  test('finds an address by part of its text', async () => {
    const environment = createFakeEnvironment();
    await seedWallet(environment.services, {addressNames: [...'ABCDEFGHIJKL']});
    await renderUnlockedApp(environment);
    await openWallets();
    await fillField('Search wallets', TEST_ADDRESS.slice(10, 20));
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('switching', () => {
  test('shows the cached data of the other address before any reply', async () => {
    const {node} = await renderTwoWallets();
    await switchAddress(/Shared/);
    await screen.findAllByText('$7.00');
    node.faults.latencyMs = 9000;
    await advanceTime(20_000);
    await switchAddress(/Everyday/);
    expect(screen.getAllByText('$100.00')).not.toHaveLength(0);
  });

  test('never shows the data of the previous address', async () => {
    const {node} = await renderTwoWallets();
    node.faults.latencyMs = 9000;
    await switchAddress(/Shared/);
    expect(getButton('Family, switch wallet')).toBeOnTheScreen();
    expect(screen.queryByText(/100\.00/)).toBeNull();
  });
});

describe('editing', () => {
  test('a wallet is renamed', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Options for Family');
    await pressButton('Rename wallet');
    await fillField('Name', ' Holiday ');
    await pressButton('Save');
    expect(
      await screen.findByRole('heading', {name: 'Holiday'}),
    ).toBeOnTheScreen();
  });

  test('an address is renamed', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Rename Savings');
    await fillField('Name', 'Rent');
    await pressButton('Save');
    expect(await screen.findByRole('radio', {name: /Rent/})).toBeOnTheScreen();
  });

  test('a blank name cannot be saved', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Rename Savings');
    await fillField('Name', '  ');
    expect(getButton('Save')).toBeDisabled();
  });

  test('a failed rename is shown and keeps the text', async () => {
    const {device} = await renderTwoWallets();
    await openWallets();
    await pressButton('Rename Savings');
    await fillField('Name', 'Rent');
    device.storage.beforeWrite = failWrite;
    await pressButton('Save');
    expect(screen.getByText(/save the change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rent');
  });

  test('the next address is added', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Add address to Main wallet');
    expect(
      await screen.findByRole('radio', {name: /Address 3/}),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('names what is lost', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Options for Main wallet');
    await pressButton('Delete wallet');
    expect(
      screen.getByText(/recovery phrase and its 2 addresses/),
    ).toBeOnTheScreen();
  });

  test('waits for the backup confirmation', async () => {
    await renderTwoWallets();
    await openWallets();
    await pressButton('Options for Main wallet');
    await pressButton('Delete wallet');
    expect(getButton('Delete wallet')).toBeDisabled();
  });

  test('keeps the wallet until the user authenticates', async () => {
    const {device, family} = await renderTwoWallets();
    await openWallets();
    await confirmDeletion('Family');
    expect(device.keystore.items.has(family.mnemonicRef)).toBe(true);
    await pressKeys(TEST_PASSCODE);
    expect(device.keystore.items.has(family.mnemonicRef)).toBe(false);
  });

  test('the selected wallet selects a remaining one', async () => {
    await renderTwoWallets();
    await openWallets();
    await confirmDeletion('Main wallet');
    await pressKeys(TEST_PASSCODE);
    expect(await screen.findByRole('radio', {name: /Shared/})).toBeChecked();
  });

  test('the last wallet clears its secrets and returns to Onboarding', async () => {
    const {device} = await renderScenarios('empty-wallet');
    await openWallets();
    await confirmDeletion('Main wallet');
    await pressKeys(TEST_PASSCODE);
    expect(
      await screen.findByRole('button', {name: 'Create a wallet'}),
    ).toBeOnTheScreen();
    expect(device.keystore.items.size).toBe(0);
  });
});

test('restoring a phrase that is present opens its wallet and offers no scan', async () => {
  await renderTwoWallets();
  await openWallets();
  fireEvent.press(screen.getAllByRole('button', {name: 'Add a wallet'})[0]!);
  await pressButton(/Restore a wallet/);
  await fillField('Recovery phrase', SECOND_TEST_MNEMONIC);
  await pressButton('Continue');
  await pressButton('Restore wallet');
  await pressKeys(TEST_PASSCODE);
  expect(
    await screen.findByRole('button', {name: 'Family, switch wallet'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Look for more addresses?')).toBeNull();
});
