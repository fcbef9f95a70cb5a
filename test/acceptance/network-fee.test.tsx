import {screen} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
} from '@test/support/render-app';
import {startPayment} from '@test/support/send-steps';

test.each(['no-trx', 'unactivated'] as const)(
  'acceptance check 4: with 0 TRX and 10 USDT (%s), the fee warning appears and Confirm is disabled',
  async scenario => {
    await renderScenarios(scenario);
    await startPayment('USDT', DEMO_ADDRESSES.stranger);
    await pressKeys('10');

    await pressButton('Review');

    await screen.findByRole('button', {name: 'Receive TRX'});
    expect(screen.getByText('Add TRX to pay the network fee')).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  },
);
