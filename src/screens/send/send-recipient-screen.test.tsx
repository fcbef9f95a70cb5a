import {screen} from '@testing-library/react-native';

import {USDD, USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {FAKE_USDT} from '@dev/scenarios/demo-tokens';
import {SECOND_TEST_MNEMONIC, TEST_ADDRESS} from '@dev/test-credentials';
import {
  fillField,
  getButton,
  pressButton,
  renderScenarios,
  waitForListRows,
} from '@test/support/render-app';
import {startPayment, startSend} from '@test/support/send-steps';

const {landlord, stranger} = DEMO_ADDRESSES;

test('refuses the sending address', async () => {
  await renderScenarios('funded-wallet');
  await startSend('TRX');

  await fillField('Recipient', TEST_ADDRESS);

  expect(screen.getByRole('alert')).toHaveTextContent(/sending from/);
  expect(getButton('Continue')).toBeDisabled();
});

test('discards a pasted mnemonic', async () => {
  const {device} = await renderScenarios('funded-wallet');
  device.clipboardText = SECOND_TEST_MNEMONIC;
  await startSend('TRX');

  await pressButton('Paste');

  expect(screen.getByRole('alert')).toHaveTextContent(/recovery phrase/);
  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('');
});

test('searches the named addresses without reporting an invalid address', async () => {
  await renderScenarios('demo');
  await startSend('TRX');

  await fillField('Recipient', 'sav');
  await waitForListRows();

  expect(getButton(/^Savings/)).toBeVisible();
  expect(screen.queryByText('Landlord')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test("requests the recipient's account as soon as it is chosen", async () => {
  const {node} = await renderScenarios('funded-wallet');
  await startSend('TRX');

  await fillField('Recipient', stranger);

  expect(node.requestLog).toContainEqual(
    expect.objectContaining({
      path: '/wallet/getaccount',
      parameters: expect.objectContaining({address: stranger}),
    }),
  );
});

test('asks for the asset of a request that has only an amount', async () => {
  await renderScenarios('funded-wallet');

  await startPayment('TRX', `tron:${landlord}?amount=100.00`);
  expect(screen.getByText(/asks for 100.00/)).toBeVisible();
  await pressButton(/^USDT/);

  expect(await screen.findByLabelText('Amount: 100.00 USDT')).toBeVisible();
});

test("takes the asset from a request's contract, with the token's own decimals", async () => {
  await renderScenarios('funded-wallet');

  await startPayment(
    'TRX',
    `tron:${landlord}?contractAddress=${USDD.id}&decimal=6&value=2500000000000000000`,
  );

  expect(await screen.findByLabelText('Amount: 2.5 USDD')).toBeVisible();
});

test("carries a request's memo to the amount screen", async () => {
  await renderScenarios('funded-wallet');

  await startPayment('TRX', `tron:${landlord}?token=${USDT.id}&memo=Order+7`);

  expect(await screen.findByText('Memo: Order 7')).toBeVisible();
});

test.each([
  ['an unknown contract', stranger],
  ['a fake USDT that the address holds', FAKE_USDT.id],
])('rejects a request for %s', async (_description, contractAddress) => {
  await renderScenarios('demo');
  await startSend('USDT');

  await fillField('Recipient', `tron:${landlord}?token=${contractAddress}`);

  expect(screen.getByRole('alert')).toHaveTextContent(/may be a fake/);
  expect(getButton('Continue')).toBeDisabled();
});
