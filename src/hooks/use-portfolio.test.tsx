import {QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import {observer} from 'mobx-react-lite';

import {TRX, type Token} from '@app/core/tokens/token';
import {type Stores, loadStores} from '@app/models/stores';
import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {generateAddress} from '@dev/node/generated-values';
import {MINUTE_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {advanceTime} from '@test/support/render-app';

import {type PortfolioQuery, usePortfolio} from './use-portfolio';
import {useQueryClientSetup} from './use-query-client-setup';
import {useQueryFocus} from './use-query-focus';
import {ServicesContext} from './use-services';
import {StoresContext} from './use-stores';
import {type TokenQuery, useToken} from './use-token';

const GARDEN: Token = {
  id: generateAddress('garden'),
  symbol: 'GRDN',
  name: 'Garden',
  decimals: 8,
};

let environment: FakeEnvironment;
let stores: Stores;
let portfolio: PortfolioQuery;
let tokenQuery: TokenQuery;

const Probe = observer(({tokenId}: {tokenId: string}) => {
  useQueryFocus(true);
  portfolio = usePortfolio(TEST_ADDRESS, {refetchIntervalMs: MINUTE_MS});
  tokenQuery = useToken(tokenId);
  return null;
});

function Root({tokenId}: {tokenId: string}) {
  return (
    <ServicesContext value={environment.services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={useQueryClientSetup(environment.services)}>
          <Probe tokenId={tokenId} />
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

async function renderHooks(tokenId = TRX.id) {
  stores = await loadStores(environment.services);
  render(<Root tokenId={tokenId} />);
  await waitForReplies();
}

/** Each step lets React start the request that the previous reply enabled. */
async function waitForReplies() {
  for (let stepCount = 0; stepCount < 4; stepCount++) {
    await advanceTime(10);
  }
}

function holdToken(token: Token, amountBaseUnits = 1n) {
  environment.node.addToken(token).addBalance(TEST_ADDRESS, amountBaseUnits);
}

function holdSpamTokens(count: number) {
  for (let index = 0; index < count; index++) {
    holdToken({...GARDEN, id: generateAddress(`spam ${index}`), name: 'Claim'});
  }
}

const getTotal = () => portfolio.data?.total?.toFixed();
const countMetadataRequests = () =>
  environment.node.requestLog.filter(({path}) => path === '/v1/trc20/info')
    .length;

beforeEach(() => {
  environment = createFakeEnvironment();
  environment.priceSource.setPrice('TRX', '0.25');
  environment.node.fundTrx(TEST_ADDRESS, 100_000_000n);
});

test('fault 26: the total includes staked and unfreezing TRX', async () => {
  environment.node.setStake(TEST_ADDRESS, 'energy', 60_000_000n);
  environment.node.updateAccount(TEST_ADDRESS, {
    unstakes: [
      {
        resource: 'bandwidth',
        amountSun: 40_000_000n,
        unlockTimeMs: Date.now() + MINUTE_MS,
      },
    ],
  });

  await renderHooks();

  expect(getTotal()).toBe('50');
});

test('fault 21: a counterfeit USDT that the user shows adds nothing to the total', async () => {
  holdToken({...USDT, id: GARDEN.id}, 5_000_000_000n);
  await renderHooks();

  await act(() => stores.tokens.setOverride('mainnet', GARDEN.id, 'show'));

  expect([portfolio.data?.assets.length, getTotal()]).toEqual([2, '25']);
});

test('prices refresh after a minute', async () => {
  await renderHooks();
  environment.priceSource.setPrice('TRX', '0.5');

  await advanceTime(MINUTE_MS);

  expect(getTotal()).toBe('50');
});

test('prices do not refresh in the background', async () => {
  await renderHooks();
  act(() => environment.device.lifecycle.setValue('background'));

  await advanceTime(5 * MINUTE_MS);

  expect(environment.priceSource.priceRequests).toHaveLength(1);
});

test('a failed refresh keeps the last price and its time', async () => {
  await renderHooks();
  const expectedPrice = portfolio.fiat.getPrice(TRX.id);
  environment.priceSource.status = 'failing';

  await advanceTime(MINUTE_MS);

  expect(portfolio.fiat.error).not.toBeNull();
  expect(portfolio.fiat.getPrice(TRX.id)).toEqual(expectedPrice);
});

test('a symbol that is missing after a restart keeps its stored price and time', async () => {
  await renderHooks();
  const expectedPrice = portfolio.fiat.getPrice(TRX.id);
  screen.unmount();
  environment.priceSource.removePrice('TRX');
  await advanceTime(MINUTE_MS);

  await renderHooks();

  expect(portfolio.fiat.getPrice(TRX.id)).toEqual(expectedPrice);
});

test('the metadata of a token is fetched once, also across a restart', async () => {
  holdToken(GARDEN);
  await renderHooks();
  await advanceTime(MINUTE_MS);
  screen.unmount();

  await renderHooks();

  expect(countMetadataRequests()).toBe(1);
});

test('2,000 unknown tokens add one request to each refresh', async () => {
  holdSpamTokens(2000);
  await renderHooks();

  await advanceTime(MINUTE_MS);
  await waitForReplies();

  expect(countMetadataRequests()).toBe(2);
});

test('tokens whose metadata is not fetched yet count as hidden', async () => {
  holdSpamTokens(50);

  await renderHooks();

  expect(portfolio.data?.hiddenCount).toBe(50);
});

test("useToken returns the contract's decimals when the index reported others", async () => {
  holdToken({...GARDEN, decimals: 0});
  await renderHooks();
  screen.unmount();
  holdToken(GARDEN);

  await renderHooks(GARDEN.id);

  expect(tokenQuery.token?.decimals).toBe(8);
});
