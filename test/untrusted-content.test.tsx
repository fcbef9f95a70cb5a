import {fireEvent, screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {MAX_TOKEN_DECIMALS} from '@app/core/tokens/token';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {generateAddress} from '@dev/node/generated-values';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  pressButton,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

const MAX_UINT256 = 2n ** 256n - 1n;
const MAX_INT64 = 2n ** 63n - 1n;
const CRASH_TITLE = 'Something went wrong';

const textArbitrary = fc.oneof(
  fc.string({unit: 'binary', maxLength: 600, size: 'max'}),
  fc.constantFrom('', '{{count}}', '$t(common.retry)', '__proto__', '\u202e'),
);
const SAMPLES = fc.sample(
  fc.record({
    symbol: textArbitrary,
    name: textArbitrary,
    decimals: fc.constantFrom(0, 18, MAX_TOKEN_DECIMALS),
    amountBaseUnits: fc.constantFrom(1n, MAX_UINT256),
    memo: textArbitrary,
  }),
  {seed: 8, numRuns: 6},
);

/** Every sample is a held token, a payment in that token, and a TRX payment with a memo. */
async function renderUntrustedContent() {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  const {node} = environment;
  node.fundToken(TEST_ADDRESS, USDT.id, MAX_UINT256 / 2n);
  SAMPLES.forEach(({amountBaseUnits, memo, ...metadata}, index) => {
    const id = generateAddress(`untrusted token ${index}`);
    node.addToken({id, ...metadata}).addBalance(TEST_ADDRESS, amountBaseUnits);
    node.addPastTransaction({
      operation: createUsdtTransfer({contractAddress: id, amountBaseUnits}),
    });
    node.addPastTransaction({
      operation: createTrxTransfer({amountSun: MAX_INT64, memo}),
    });
  });
  await renderUnlockedApp(environment);
  await advanceTime(1000);
}

test('Home and Tokens render arbitrary token metadata and amounts', async () => {
  await renderUntrustedContent();

  await pressButton('Manage');
  await advanceTime(1000);

  expect(screen.queryByText(CRASH_TITLE)).toBeNull();
});

test('Insights renders arbitrary transfers', async () => {
  await renderUntrustedContent();

  await selectTab('Insights');

  expect(await screen.findByText(/^Largest/)).toBeOnTheScreen();
});

test('History and the transaction detail render arbitrary transfers and memos', async () => {
  await renderUntrustedContent();
  await selectTab('History');
  const rows = await screen.findAllByRole('button', {name: /^Sent/});

  for (const row of rows) {
    fireEvent.press(row);
    await screen.findByText('Confirmed');
    await pressButton(/^(Back|Close)$/);
  }

  expect(screen.queryByText(CRASH_TITLE)).toBeNull();
});
