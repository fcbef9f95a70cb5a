import {MAINNET_ID} from '@app/core/chain/network';
import {getVerifiedTokens} from '@app/core/tokens/verified-tokens';
import {USDT} from '@dev/node/default-tokens';
import {FakeOracle} from '@test/support/fake-oracle';

import {runMainnetChecks} from './mainnet-checks';

let oracle: FakeOracle;

beforeEach(() => {
  oracle = new FakeOracle();
  for (const token of getVerifiedTokens(MAINNET_ID).slice(1)) {
    oracle.node.addToken(token);
  }
  for (const feed of oracle.feedsByAddress.values()) {
    feed.phases = [[oracle.createRound(1n, 0)]];
  }
});

async function collectProblems(): Promise<string[]> {
  const problems = [];
  for await (const result of runMainnetChecks(oracle.chainClient)) {
    problems.push(...result.problems);
  }
  return problems;
}

test('reports nothing when the chain agrees', async () => {
  expect(await collectProblems()).toEqual([]);
});

test('makes only constant calls', async () => {
  await collectProblems();

  expect(new Set(oracle.node.requestLog.map(({path}) => path))).toEqual(
    new Set(['/wallet/triggerconstantcontract']),
  );
});

test("reports a token's other symbol and decimals", async () => {
  oracle.node.addToken({...USDT, symbol: 'USDTOLD', decimals: 18});

  expect(await collectProblems()).toEqual([
    'symbol is USDTOLD, expected USDT',
    'decimals is 18, expected 6',
  ]);
});

test("reports a feed's other description and decimals", async () => {
  const feed = oracle.getFeed('TRX', 'Chainlink');
  feed.description = 'BTC / USD';
  feed.decimals = 18;

  expect(await collectProblems()).toEqual([
    'description is BTC/USD, expected TRX/USD',
    'decimals is 18, expected 8',
  ]);
});

test('reports a stale feed', async () => {
  oracle.getFeed('JST', 'WINkLink').phases = [
    [oracle.createRound(5n, 30 * 3_600_000)],
  ];

  expect(await collectProblems()).toEqual([
    'answer 5 with age 30.0 h is unusable',
  ]);
});

test('reports a feed that refuses Multicall3', async () => {
  oracle.getFeed('USDT', 'WINkLink').refusedCallers = 'contracts';

  expect(await collectProblems()).toEqual([
    'latestRoundData through Multicall3 failed: No access',
  ]);
});
