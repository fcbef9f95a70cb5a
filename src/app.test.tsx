import {screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {pressButton, renderApp} from '@test/support/render-app';

const FAILURE_TITLE = "Couldn't open your wallets";

test.each(['keystore', 'storage'])(
  'shows an error when the %s cannot be read',
  async storeName => {
    const environment = createFakeEnvironment();
    environment.device[storeName].isReadFailing = true;

    await renderApp(environment);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  },
);

test('starts on Retry once the keystore is readable', async () => {
  const environment = createFakeEnvironment();
  environment.device.keystore.isReadFailing = true;
  await renderApp(environment);
  environment.device.keystore.isReadFailing = false;

  await pressButton('Retry');

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});
