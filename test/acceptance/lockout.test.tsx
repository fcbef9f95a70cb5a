import {screen} from '@testing-library/react-native';

import {SECOND_TEST_PASSCODE} from '@dev/test-credentials';
import {advanceTime, pressKeys, renderApp} from '@test/support/render-app';
import {createSeededEnvironment} from '@test/support/session-steps';

test('acceptance check 11: five wrong passcodes start a 30 s lockout', async () => {
  await renderApp(await createSeededEnvironment());

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await pressKeys(SECOND_TEST_PASSCODE);
  }

  expect(screen.getByText('Try again in 30s')).toBeOnTheScreen();
  await advanceTime(29_000);
  expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
  await advanceTime(1000);
  expect(screen.getByRole('button', {name: '1'})).toBeEnabled();
});
