import {fireEvent, screen} from '@testing-library/react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';
import {INCOMING, addTransactionAtAge} from '@test/support/history-harness';
import {
  pressButton,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {createUsdtTransfer} from '@test/support/transaction-harness';

let environment: FakeEnvironment;

beforeEach(async () => {
  environment = createFakeEnvironment();
  await seedWallet(environment.services);
});

/** Each is 10 USDT. */
function addTransfers(
  transferCount: number,
  {startAgeMs = HOUR_MS, intervalMs = HOUR_MS} = {},
) {
  for (let index = 0; index < transferCount; index++) {
    addTransactionAtAge(environment.node, startAgeMs + index * intervalMs, {
      operation: createUsdtTransfer(INCOMING),
    });
  }
}

function failOlderPages() {
  environment.node.faults.interceptor = (request, respond) =>
    request.parameters.max_timestamp
      ? new Response('{"Error":"busy"}')
      : respond();
}

async function openInsights() {
  await renderUnlockedApp(environment);
  await selectTab('Insights');
}

test('the figures cover the whole period, not the first page', async () => {
  addTransfers(160);

  await openInsights();

  expect(await screen.findByText('+$1,600.00')).toBeOnTheScreen();
});

test('a period that failed to load says so, and completes on Retry', async () => {
  addTransfers(160);
  failOlderPages();
  await openInsights();
  await screen.findByText('Couldn’t load the whole period');
  environment.node.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('+$1,600.00')).toBeOnTheScreen();
  expect(screen.queryByText(/only go back to/)).toBeNull();
});

test('24 hours leaves out older transfers', async () => {
  addTransfers(1, {startAgeMs: 2 * DAY_MS});
  await openInsights();

  fireEvent.press(screen.getByRole('radio', {name: '24 hours'}));

  expect(
    await screen.findByText('No transfers in this period'),
  ).toBeOnTheScreen();
});

test('without prices, flows are in token units and there is no total of zero', async () => {
  addTransfers(2);
  environment.priceSource.status = 'failing';

  await openInsights();

  expect(await screen.findByText('+20.00 USDT')).toBeOnTheScreen();
  expect(screen.queryByText('$0.00')).toBeNull();
});

describe('with more transactions than one slice', () => {
  beforeEach(async () => {
    addTransfers(1100, {startAgeMs: 2 * DAY_MS, intervalMs: MINUTE_MS});
    addTransfers(3);
    await openInsights();
  });

  test('the figures count every transaction once', async () => {
    expect(await screen.findByText('+$11,030.00')).toBeOnTheScreen();
    expect(screen.queryByText(/only go back to/)).toBeNull();
  });

  test('a new period never shows the figures of the previous one', async () => {
    await screen.findByText('+$11,030.00');

    fireEvent.press(screen.getByRole('radio', {name: '24 hours'}));

    expect(screen.queryByText('+$11,030.00')).toBeNull();
    expect(await screen.findByText('+$30.00')).toBeOnTheScreen();
  });
});
