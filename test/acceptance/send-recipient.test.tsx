import {screen} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {
  fillField,
  getButton,
  pressButton,
  renderScenarios,
} from '@test/support/render-app';
import {startSend} from '@test/support/send-steps';

test('acceptance check 5: "T123" shows "Invalid address" and disables Continue', async () => {
  await renderScenarios('funded-wallet');
  await startSend('TRX');

  await fillField('Recipient', 'T123');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid address/);
  expect(getButton('Continue')).toBeDisabled();
});

test('acceptance check 6: picking a contact fills the recipient field and shows the label', async () => {
  await renderScenarios('demo');
  await startSend('USDT');

  await pressButton(/^Landlord/);

  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue(
    DEMO_ADDRESSES.landlord,
  );
  expect(screen.getByText('Landlord')).toBeVisible();
});
