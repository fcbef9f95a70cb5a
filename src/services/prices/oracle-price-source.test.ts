import {ChainError} from '@app/core/chain/chain-error';
import {PRICED_SYMBOLS} from '@app/core/prices/price-feeds';
import bundledRates from '@assets/fiat-rates.json';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {FakeOracle} from '@test/support/fake-oracle';

let oracle: FakeOracle;

beforeEach(() => {
  jest.useFakeTimers({now: 1_800_000_000_000});
  oracle = new FakeOracle();
});
afterEach(() => jest.useRealTimers());

const getChainlinkFeed = () => oracle.getFeed('TRX', 'Chainlink');

function setFallbackPrice() {
  oracle.getFeed('TRX', 'WINkLink').phases = [
    [oracle.createRound(330_000n, HOUR_MS)],
  ];
}

async function getTrxPrice(source = oracle.createPriceSource()) {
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
    getChainlinkFeed().phases = [oracle.createHourlyRounds(1)];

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

    const prices = await oracle
      .createPriceSource()
      .getPrices(['USDT', 'TRX', 'HTX']);

    expect(prices.map(({symbol}) => symbol)).toEqual(['TRX']);
  });

  test('has no change when the feed is younger than a day', async () => {
    getChainlinkFeed().phases = [oracle.createHourlyRounds(5)];

    expect((await getTrxPrice())?.change24h).toBeNull();
  });

  // From 1.24 to 1.00: −0.24 / 1.24.
  const EXPECTED_CHANGE = '-19.354839';

  test('finds the change in the previous phase', async () => {
    getChainlinkFeed().phases = [
      oracle.createHourlyRounds(700, 4),
      oracle.createHourlyRounds(3),
    ];

    expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
  });

  test.each(['revert', 'zeros'] as const)(
    'skips missing rounds that reply with %s',
    async missingRoundReply => {
      const missingHours = [1, 2, 4, 8, 16, 22, 23, 25, 32];
      getChainlinkFeed().missingRoundReply = missingRoundReply;
      getChainlinkFeed().phases = [
        oracle
          .createHourlyRounds(60)
          .map((round, index) =>
            missingHours.includes(60 - index) ? null : round,
          ),
      ];

      expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
    },
  );

  test('calls a feed directly when it refuses the batch with "No access"', async () => {
    setFallbackPrice();
    getChainlinkFeed().refusedCallers = 'contracts';
    getChainlinkFeed().phases = [oracle.createHourlyRounds(60)];

    expect(await getTrxPrice()).toMatchObject({
      usd: '1',
      change24h: EXPECTED_CHANGE,
    });
  });

  test('stops calling a feed that refuses the direct call too', async () => {
    setFallbackPrice();
    getChainlinkFeed().refusedCallers = 'all';
    const source = oracle.createPriceSource();
    await getTrxPrice(source);
    oracle.node.clearRequestLog();

    await getTrxPrice(source);

    expect(oracle.node.requestLog).toHaveLength(1);
  });

  test('halves a batch that exceeds the CPU limit', async () => {
    oracle.maxBatchSize = 3;
    getChainlinkFeed().phases = [oracle.createHourlyRounds(60)];

    expect((await getTrxPrice())?.change24h).toBe(EXPECTED_CHANGE);
  });

  test('rejects when a single call exceeds the CPU limit', async () => {
    oracle.maxBatchSize = 0;

    await expect(getTrxPrice()).rejects.toThrow(ChainError);
  });

  test('returns the price without a change when the search fails', async () => {
    getChainlinkFeed().phases = [oracle.createHourlyRounds(60)];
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
      feed.phases = [oracle.createHourlyRounds(500)];
    }
  });

  test('an empty cache takes at most five requests', async () => {
    await oracle.createPriceSource().getPrices(PRICED_SYMBOLS);

    expect(oracle.node.requestLog.length).toBeLessThanOrEqual(5);
  });

  test("Home's prices take one request when the cache is warm", async () => {
    const source = oracle.createPriceSource();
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
    await oracle.createPriceSource().getPrices(PRICED_SYMBOLS);
    oracle.node.clearRequestLog();

    await oracle.createPriceSource().getPrices(PRICED_SYMBOLS);

    expect(oracle.node.requestLog).toHaveLength(1);
  });
});

describe('getFx', () => {
  const rates = {EUR: 0.9, GBP: '0.8', JPY: 150, CAD: 1.4, AUD: 1.5};

  function getLiveRates(body: unknown, status = 200) {
    return oracle
      .createPriceSource({
        fiatRatesUrl: 'https://rates.invalid/usd',
        fetch: async () => new Response(JSON.stringify(body), {status}),
      })
      .getFx();
  }

  test('returns the bundled table when no URL is set', async () => {
    expect(await oracle.createPriceSource().getFx()).toContainEqual({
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
