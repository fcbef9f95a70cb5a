import {ChainError} from '@app/core/chain-error';
import {PRICED_SYMBOLS} from '@app/core/price-feeds';
import bundledRates from '@assets/fiat-rates.json';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {FakeOracle} from '@test/support/fake-oracle';

import {
  type OraclePriceSourceOptions,
  createOraclePriceSource,
} from './oracle-price-source';

let oracle: FakeOracle;
let storage: FakeItemStore;

beforeEach(() => {
  jest.useFakeTimers({now: 1_800_000_000_000});
  oracle = new FakeOracle();
  storage = new FakeItemStore();
});
afterEach(() => jest.useRealTimers());

function createSource(options?: Partial<OraclePriceSourceOptions>) {
  return createOraclePriceSource({
    chainClient: oracle.chainClient,
    clock: oracle.clock,
    storage,
    fetch: oracle.node.fetch,
    fiatRatesUrl: null,
    ...options,
  });
}

/** One round an hour, from `oldestHour` hours ago. A round of hour `n` answers 100 + `n` in cents. */
function createHourlyRounds(oldestHour: number, newestHour = 0) {
  return Array.from({length: oldestHour - newestHour + 1}, (_, index) => {
    const hour = oldestHour - index;
    return oracle.createRound(BigInt(100 + hour) * 1_000_000n, hour * HOUR_MS);
  });
}

const getChainlinkFeed = () => oracle.getFeed('TRX', 'Chainlink');

function setFallbackPrice() {
  oracle.getFeed('TRX', 'WINkLink').phases = [
    [oracle.createRound(330_000n, HOUR_MS)],
  ];
}

async function getTrxPrice(source = createSource()) {
  const [price] = await source.getPrices(['TRX']);
  return price;
}

describe('getPrices', () => {
  test('returns the Chainlink answer, its change and the time of the fetch', async () => {
    setFallbackPrice();
    getChainlinkFeed().phases = [
      [
        oracle.createRound(10_000_000n, 40 * HOUR_MS),
        oracle.createRound(32_000_000n, 25 * HOUR_MS),
        oracle.createRound(50_000_000n, 23 * HOUR_MS),
        oracle.createRound(33_600_000n, 2 * HOUR_MS),
      ],
    ];

    expect(await getTrxPrice()).toEqual({
      symbol: 'TRX',
      usd: '0.336',
      change24h: '5',
      updatedAt: 1_800_000_000_000,
    });
  });

  test('scales the answer by the decimals that the feed reports', async () => {
    getChainlinkFeed().decimals = 18;
    getChainlinkFeed().phases = [
      [oracle.createRound(334_100_000_000_000_001n, 0)],
    ];

    expect((await getTrxPrice())?.usd).toBe('0.334100000000000001');
  });

  test.each([
    ['is older than 26 hours', 1n, 26 * HOUR_MS + 1000],
    ['is dated a year ahead', 1n, -365 * DAY_MS],
    ['is zero', 0n, 0],
    ['is negative', -1n, 0],
  ])('uses WINkLink when the Chainlink answer %s', async (_, answer, ageMs) => {
    setFallbackPrice();
    getChainlinkFeed().phases = [[oracle.createRound(answer, ageMs)]];

    expect((await getTrxPrice())?.usd).toBe('0.33');
  });

  test('uses WINkLink when the Chainlink feed reports 255 decimals', async () => {
    setFallbackPrice();
    getChainlinkFeed().decimals = 255;
    getChainlinkFeed().phases = [createHourlyRounds(1)];

    expect((await getTrxPrice())?.usd).toBe('0.33');
  });

  test('uses WINkLink when the Chainlink feed reverts', async () => {
    setFallbackPrice();

    expect((await getTrxPrice())?.usd).toBe('0.33');
  });

  test('judges age by block time, not by the device clock', async () => {
    setFallbackPrice();
    oracle.clock.shiftWallTime(30 * DAY_MS);

    expect((await getTrxPrice())?.usd).toBe('0.33');
  });

  test('leaves out a symbol with no usable feed', async () => {
    setFallbackPrice();

    const prices = await createSource().getPrices(['USDT', 'TRX', 'HTX']);

    expect(prices.map(({symbol}) => symbol)).toEqual(['TRX']);
  });

  test('has no change when the feed is younger than a day', async () => {
    getChainlinkFeed().phases = [createHourlyRounds(5)];

    expect((await getTrxPrice())?.change24h).toBeNull();
  });

  // From 1.24 to 1.00: −0.24 / 1.24.
  const EXPECTED_CHANGE = '-19.354839';

  test('finds the change in the previous phase', async () => {
    getChainlinkFeed().phases = [
      createHourlyRounds(700, 4),
      createHourlyRounds(3),
    ];

    expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
  });

  test.each(['revert', 'zeros'] as const)(
    'skips missing rounds that reply with %s',
    async missingRoundReply => {
      const missingHours = [1, 2, 4, 8, 16, 22, 23, 25, 32];
      getChainlinkFeed().missingRoundReply = missingRoundReply;
      getChainlinkFeed().phases = [
        createHourlyRounds(60).map((round, index) =>
          missingHours.includes(60 - index) ? null : round,
        ),
      ];

      expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
    },
  );

  test('calls a feed directly when it refuses the batch with "No access"', async () => {
    setFallbackPrice();
    getChainlinkFeed().refusedCallers = 'contracts';
    getChainlinkFeed().phases = [createHourlyRounds(60)];

    expect(await getTrxPrice()).toMatchObject({
      usd: '1',
      change24h: EXPECTED_CHANGE,
    });
  });

  test('stops calling a feed that refuses the direct call too', async () => {
    setFallbackPrice();
    getChainlinkFeed().refusedCallers = 'all';
    const source = createSource();
    await getTrxPrice(source);
    oracle.node.clearRequestLog();

    await getTrxPrice(source);

    expect(oracle.node.requestLog).toHaveLength(1);
  });

  test('halves a batch that exceeds the CPU limit', async () => {
    oracle.maxBatchSize = 3;
    getChainlinkFeed().phases = [createHourlyRounds(60)];

    expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
  });

  test('rejects when a single call exceeds the CPU limit', async () => {
    oracle.maxBatchSize = 0;

    await expect(getTrxPrice()).rejects.toThrow(ChainError);
  });

  test('returns the price without a change when the search fails', async () => {
    getChainlinkFeed().phases = [createHourlyRounds(60)];
    oracle.node.faults.interceptor = (_, respond) => {
      oracle.maxBatchSize = oracle.node.requestLog.length > 1 ? 0 : Infinity;
      return respond();
    };

    expect(await getTrxPrice()).toMatchObject({usd: '1', change24h: null});
  });
});

describe('requests for every priced symbol', () => {
  beforeEach(() => {
    for (const feed of oracle.feedsByAddress.values()) {
      feed.phases = [createHourlyRounds(500)];
    }
  });

  test('an empty cache takes at most five requests', async () => {
    await createSource().getPrices(PRICED_SYMBOLS);

    expect(oracle.node.requestLog.length).toBeLessThanOrEqual(5);
  });

  test("Home's prices take one request when the cache is warm", async () => {
    const source = createSource();
    await source.getPrices(PRICED_SYMBOLS);
    oracle.node.clearRequestLog();

    // The 24-hour mark passes a round of every feed at each third refresh.
    for (let refreshCount = 0; refreshCount < 12; refreshCount++) {
      oracle.clock.advanceTime(20 * MINUTE_MS);
      await source.getPrices(PRICED_SYMBOLS);
    }

    expect(oracle.node.requestLog).toHaveLength(12);
  });

  test('the cache is still warm after a restart', async () => {
    await createSource().getPrices(PRICED_SYMBOLS);
    oracle.node.clearRequestLog();

    await createSource().getPrices(PRICED_SYMBOLS);

    expect(oracle.node.requestLog).toHaveLength(1);
  });
});

describe('getChart', () => {
  test('spans the range with the answers in force at both ends', async () => {
    getChainlinkFeed().phases = [
      [
        oracle.createRound(30_000_000n, 30 * HOUR_MS),
        oracle.createRound(31_000_000n, 10 * HOUR_MS),
      ],
    ];
    const nowMs = oracle.node.blocks.getHeadTimeMs();

    expect(await createSource().getChart('TRX', '1D')).toEqual([
      {timeMs: nowMs - DAY_MS, usd: '0.3'},
      {timeMs: nowMs - 10 * HOUR_MS, usd: '0.31'},
      {timeMs: nowMs, usd: '0.31'},
    ]);
  });

  test('joins the rounds of three phases', async () => {
    getChainlinkFeed().phases = [
      createHourlyRounds(90, 20),
      createHourlyRounds(19, 7),
      createHourlyRounds(6),
    ];

    const points = await createSource().getChart('TRX', '1D');

    expect(points.map(({usd}) => Math.round(Number(usd) * 100))).toEqual(
      Array.from({length: 25}, (_, index) => 124 - index),
    );
  });

  test('starts at the first round of a feed that is younger than the range', async () => {
    getChainlinkFeed().phases = [createHourlyRounds(40)];

    const [firstPoint] = await createSource().getChart('TRX', '1Y');

    expect(firstPoint?.usd).toBe('1.4');
  });

  test('leaves out a missing round', async () => {
    const rounds = createHourlyRounds(2);
    getChainlinkFeed().missingRoundReply = 'zeros';
    getChainlinkFeed().phases = [rounds.map((r, i) => (i === 1 ? null : r))];

    const points = await createSource().getChart('TRX', '1D');

    expect(points.map(({usd}) => usd)).toEqual(['1.02', '1']);
  });

  test('includes the rounds that follow a day with no round', async () => {
    const rounds = createHourlyRounds(25, 25);
    getChainlinkFeed().phases = [rounds];
    const source = createSource();
    await getTrxPrice(source);
    rounds.push(...createHourlyRounds(1));

    const points = await source.getChart('TRX', '1D');

    expect(points.map(({usd}) => usd)).toEqual(['1.25', '1.01', '1']);
  });

  test('samples a year of hourly rounds in at most six requests', async () => {
    getChainlinkFeed().phases = [createHourlyRounds(10_000)];

    await createSource().getChart('TRX', '1Y');

    expect(oracle.node.requestLog.length).toBeLessThanOrEqual(6);
  });

  test('takes one request when its rounds are cached', async () => {
    getChainlinkFeed().phases = [createHourlyRounds(1000)];
    await createSource().getChart('TRX', '30D');
    oracle.node.clearRequestLog();

    await createSource().getChart('TRX', '30D');

    expect(oracle.node.requestLog).toHaveLength(1);
  });

  test('is empty for a symbol with no usable feed', async () => {
    expect(await createSource().getChart('TRX', '7D')).toEqual([]);
  });
});

describe('getFx', () => {
  const rates = {EUR: 0.9, GBP: '0.8', JPY: 150, CAD: 1.4, AUD: 1.5};

  function getLiveRates(body: unknown, status = 200) {
    return createSource({
      fiatRatesUrl: 'https://rates.invalid/usd',
      fetch: async () => new Response(JSON.stringify(body), {status}),
    }).getFx();
  }

  test('returns the bundled table when no URL is set', async () => {
    expect(await createSource().getFx()).toContainEqual({
      currency: 'EUR',
      perUsd: bundledRates.rates.EUR,
      date: bundledRates.date,
    });
  });

  test('returns the rates of the URL', async () => {
    expect(await getLiveRates({date: '2027-01-09', rates})).toContainEqual({
      currency: 'EUR',
      perUsd: '0.9',
      date: '2027-01-09',
    });
  });

  test.each([
    ['a rate of zero', {date: '2027-01-09', rates: {...rates, EUR: 0}}, 200],
    ['a missing currency', {date: '2027-01-09', rates: {EUR: 1}}, 200],
    ['an error status', {date: '2027-01-09', rates}, 503],
  ])('rejects a reply with %s', async (_, body, status) => {
    await expect(getLiveRates(body, status)).rejects.toThrow();
  });
});
