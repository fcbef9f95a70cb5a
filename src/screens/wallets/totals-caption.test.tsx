import {screen} from '@testing-library/react-native';

import {SettingsStore} from '@app/models/settings-store';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {pressButton, renderUnlockedApp} from '@test/support/render-app';

test('Wallets shows the date of the rate beside converted totals', async () => {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  await new SettingsStore(environment.services.storage).updateSettings({
    currency: 'EUR',
  });
  await renderUnlockedApp(environment);

  await pressButton(/switch wallet/);

  expect(
    await screen.findByText('Exchange rate of 8 January'),
  ).toBeOnTheScreen();
});
