import {fireEvent, screen} from '@testing-library/react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {generateAddress} from '@dev/node/generated-values';
import {FAKE_USDT, UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  pressButton,
  renderUnlockedApp,
} from '@test/support/render-app';

let environment: FakeEnvironment;

beforeEach(async () => {
  environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  environment.node.addToken(FAKE_USDT).addBalance(TEST_ADDRESS, 1n);
  environment.node.addToken(UNVERIFIED_TOKEN);
});

async function openTokens() {
  await renderUnlockedApp(environment);
  await pressButton(/\d+ hidden/);
}

async function enterContract(contractAddress: string) {
  await openTokens();
  await pressButton('Add a token');
  fireEvent.changeText(screen.getByPlaceholderText('T…'), contractAddress);
  await advanceTime();
}

test('a hidden token can be shown', async () => {
  await openTokens();
  await pressButton(/Imitates USDT/);

  await pressButton('Show anyway');

  expect(await screen.findByText('No hidden tokens')).toBeOnTheScreen();
});

test('a spam token that the user shows is still marked as spam in Send', async () => {
  await openTokens();
  await pressButton(/Imitates USDT/);
  await pressButton('Show anyway');
  await pressButton('Back');

  await pressButton('Send');

  expect(await screen.findByRole('button', {name: /Spam/})).toBeOnTheScreen();
});

test('the screen identifies every token, batch after batch', async () => {
  for (let index = 0; index < 70; index++) {
    const token = {...UNVERIFIED_TOKEN, id: generateAddress(`token ${index}`)};
    environment.node.addToken(token).addBalance(TEST_ADDRESS, 1n);
  }

  await openTokens();

  expect(await screen.findByText('Shown (72)')).toBeOnTheScreen();
});

test('an added token is listed without a balance', async () => {
  await enterContract(UNVERIFIED_TOKEN.id);
  await screen.findByText('Unverified token');

  await pressButton('Add token');

  expect(await screen.findByText('Shown (3)')).toBeOnTheScreen();
});

test('adding an imitation warns first', async () => {
  await enterContract(FAKE_USDT.id);

  expect(await screen.findByText(/not the real USDT/)).toBeOnTheScreen();
});

test('a wallet address is refused as a contract', async () => {
  await enterContract(TEST_ADDRESS);

  expect(await screen.findByText(/no contract at this/)).toBeOnTheScreen();
});
