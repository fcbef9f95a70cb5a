import {DAY_MS, HOUR_MS} from '@dev/node/time-units';
import {FakeOracle} from '@test/support/fake-oracle';

let oracle: FakeOracle;

beforeEach(() => {
  jest.useFakeTimers({now: 1_800_000_000_000});
  oracle = new FakeOracle();
});
afterEach(() => jest.useRealTimers());

const getChainlinkFeed = () => oracle.getFeed('TRX', 'Chainlink');

describe('getChart', () => {
  test('spans the range with the answers in force at both ends', async () => {
    getChainlinkFeed().phases = [
      [
        oracle.createRound(30_000_000n, 30 * HOUR_MS),
        oracle.createRound(31_000_000n, 10 * HOUR_MS),
      ],
    ];
    const nowMs = oracle.node.blocks.getHeadTimeMs();

    expect(await oracle.createPriceSource().getChart('TRX', '1D')).toEqual([
      {timeMs: nowMs - DAY_MS, usd: '0.3'},
      {timeMs: nowMs - 10 * HOUR_MS, usd: '0.31'},
      {timeMs: nowMs, usd: '0.31'},
    ]);
  });

  test('joins the rounds of three phases', async () => {
    getChainlinkFeed().phases = [
      oracle.createHourlyRounds(90, 20),
      oracle.createHourlyRounds(19, 7),
      oracle.createHourlyRounds(6),
    ];

    const points = await oracle.createPriceSource().getChart('TRX', '1D');

    expect(points.map(({usd}) => Math.round(Number(usd) * 100))).toEqual(
      Array.from({length: 25}, (_, index) => 124 - index),
    );
  });

  test('starts at the first round of a feed that is younger than the range', async () => {
    getChainlinkFeed().phases = [oracle.createHourlyRounds(40)];

    const [firstPoint] = await oracle.createPriceSource().getChart('TRX', '1Y');

    expect(firstPoint?.usd).toBe('1.4');
  });

  test('leaves out a missing round', async () => {
    const rounds = oracle.createHourlyRounds(2);
    getChainlinkFeed().missingRoundReply = 'zeros';
    getChainlinkFeed().phases = [
      rounds.map((round, index) => (index === 1 ? null : round)),
    ];

    const points = await oracle.createPriceSource().getChart('TRX', '1D');

    expect(points.map(({usd}) => usd)).toEqual(['1.02', '1']);
  });

  test('includes the rounds that follow a day with no round', async () => {
    const rounds = oracle.createHourlyRounds(25, 25);
    getChainlinkFeed().phases = [rounds];
    const source = oracle.createPriceSource();
    await source.getPrices(['TRX']);
    rounds.push(...oracle.createHourlyRounds(1));

    const points = await source.getChart('TRX', '1D');

    expect(points.map(({usd}) => usd)).toEqual(['1.25', '1.01', '1']);
  });

  test('samples a year of hourly rounds in at most six requests', async () => {
    getChainlinkFeed().phases = [oracle.createHourlyRounds(10_000)];

    await oracle.createPriceSource().getChart('TRX', '1Y');

    expect(oracle.node.requestLog.length).toBeLessThanOrEqual(6);
  });

  test('takes one request when its rounds are cached', async () => {
    getChainlinkFeed().phases = [oracle.createHourlyRounds(1000)];
    await oracle.createPriceSource().getChart('TRX', '30D');
    oracle.node.clearRequestLog();

    await oracle.createPriceSource().getChart('TRX', '30D');

    expect(oracle.node.requestLog).toHaveLength(1);
  });

  test('is empty for a symbol with no usable feed', async () => {
    expect(await oracle.createPriceSource().getChart('TRX', '7D')).toEqual([]);
  });
});
