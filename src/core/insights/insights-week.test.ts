// The expected figures come from the generated plans, in bigint millionths of a
// cent, with none of the production rules or decimal arithmetic.
import type Decimal from 'decimal.js';
import fc from 'fast-check';

import {computeFiatValue} from '@app/core/prices/fiat';
import {runToCompletion} from '@app/core/sliced-computation';
import {TRX} from '@app/core/tokens/token';
import {USDT} from '@dev/node/default-tokens';
import {generateAddress} from '@dev/node/generated-values';
import type {PastTransaction} from '@dev/node/past-transaction';
import {DAY_MS, MINUTE_MS} from '@dev/node/time-units';
import {FAKE_USDT} from '@dev/scenarios/demo-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {INCOMING, createHistoryHarness} from '@test/support/history-harness';
import {
  createTrxTransfer,
  createUsdtTransfer,
  installFakeTimers,
} from '@test/support/transaction-harness';

import {type Insights, computeInsights} from './insights';
import {sumPeriod} from './period-totals';

const CENTS_BY_ASSET = {trx: 33n, usdt: 100n};
const WEEK_TRANSACTION_COUNT = 1000;
const OLDER_TRANSACTION_COUNT = 100;
const INTERVAL_MS = 10 * MINUTE_MS;

const planArbitrary = fc.record({
  kind: fc.constantFrom(
    'in',
    'in',
    'out',
    'out',
    'failed',
    'dust',
    'spam',
    'self',
    'stake',
  ),
  asset: fc.constantFrom('trx', 'usdt'),
  counterpartyIndex: fc.nat(19),
  amount: fc.bigInt({min: 1_000_000n, max: 90_000_000_000n}),
  feeSun: fc.bigInt({min: 0n, max: 14_000_000n}),
});

const plans = fc
  .sample(fc.noBias(planArbitrary), {
    seed: 10,
    numRuns: WEEK_TRANSACTION_COUNT + OLDER_TRANSACTION_COUNT,
  })
  .map((plan, index) => ({
    ...plan,
    counterparty: generateAddress(`counterparty ${plan.counterpartyIndex}`),
    value: plan.amount * CENTS_BY_ASSET[plan.asset],
    ageMs:
      (index + 1) * INTERVAL_MS + (index < WEEK_TRANSACTION_COUNT ? 0 : DAY_MS),
    timeMs: 0,
    txId: '',
  }));
type Plan = (typeof plans)[number];

const weekPlans = plans.slice(0, WEEK_TRANSACTION_COUNT);
const flowPlans = weekPlans.filter(({kind}) => kind === 'in' || kind === 'out');

function convertPlan({
  kind,
  asset,
  counterparty,
  amount,
}: Plan): PastTransaction {
  const createTransfer = (parties: object) =>
    asset === 'trx'
      ? createTrxTransfer({...parties, amountSun: amount})
      : createUsdtTransfer({...parties, amountBaseUnits: amount});
  switch (kind) {
    case 'in':
      return {
        operation: createTransfer({...INCOMING, ownerAddress: counterparty}),
      };
    case 'out':
      return {operation: createTransfer({recipientAddress: counterparty})};
    case 'failed':
      return {operation: createUsdtTransfer(), failure: 'REVERT'};
    case 'dust':
      return {operation: createTrxTransfer({...INCOMING, amountSun: 1n})};
    case 'spam':
      return {
        operation: createUsdtTransfer({
          ...INCOMING,
          contractAddress: FAKE_USDT.id,
        }),
      };
    case 'self':
      return {operation: createUsdtTransfer({recipientAddress: TEST_ADDRESS})};
    case 'stake':
      return {
        operation: {
          type: 'stake',
          ownerAddress: TEST_ADDRESS,
          resource: 'energy',
          amountSun: amount,
        },
      };
  }
}

function sumValues(selectedPlans: Plan[]): bigint {
  return selectedPlans.reduce((sum, {value}) => sum + value, 0n);
}

function sumInAndOut(selectedPlans: Plan[]): bigint[] {
  return ['in', 'out'].map(direction =>
    sumValues(selectedPlans.filter(({kind}) => kind === direction)),
  );
}

function convertValue(value: Decimal): bigint {
  return BigInt(value.times(1e8).toFixed());
}

function convertValues(values: Insights['totals']): bigint[] {
  return [values.inValue, values.outValue].map(convertValue);
}

function selectTopFive<Item extends {value: bigint}>(items: Item[]): Item[] {
  return [...items]
    .sort((first, second) => (first.value < second.value ? 1 : -1))
    .slice(0, 5);
}

let insights: Insights;

beforeAll(async () => {
  installFakeTimers();
  const {node, loadEntries} = createHistoryHarness();
  node.addToken(FAKE_USDT);
  const endTimeMs = node.blocks.getHeadTimeMs();
  for (const plan of plans) {
    plan.timeMs = endTimeMs - plan.ageMs;
    plan.txId = node.addPastTransaction({
      ...convertPlan(plan),
      timeMs: plan.timeMs,
      feeSun: plan.feeSun,
    });
  }
  const totals = runToCompletion(
    sumPeriod(await loadEntries(), '7d', endTimeMs),
  );
  insights = runToCompletion(
    computeInsights(totals, (tokenId, amount) =>
      computeFiatValue(amount, 6, tokenId === TRX.id ? '0.33' : '1'),
    ),
  );
});

afterAll(() => jest.useRealTimers());

test('the totals of a week of 1,000 transactions', () => {
  expect(convertValues(insights.totals)).toEqual(sumInAndOut(flowPlans));
});

test('the flows of each asset', () => {
  expect(
    insights.assets.map(({token, values}) => [
      token.id,
      convertValues(values!),
    ]),
  ).toEqual([
    [USDT.id, sumInAndOut(flowPlans.filter(({asset}) => asset === 'usdt'))],
    [TRX.id, sumInAndOut(flowPlans.filter(({asset}) => asset === 'trx'))],
  ]);
});

test('the flows of each day', () => {
  const getDay = (timeMs: number) => new Date(timeMs).toDateString();
  const expectedValues = insights.buckets.map(({startTimeMs}) =>
    sumInAndOut(
      flowPlans.filter(({timeMs}) => getDay(timeMs) === getDay(startTimeMs)),
    ),
  );

  expect(insights.buckets.map(convertValues)).toEqual(expectedValues);
});

test('the top counterparties', () => {
  const counterparties = [
    ...new Set(flowPlans.map(plan => plan.counterparty)),
  ].map(address => {
    const addressPlans = flowPlans.filter(
      plan => plan.counterparty === address,
    );
    return {
      address,
      transferCount: addressPlans.length,
      value: sumValues(addressPlans),
    };
  });

  expect(
    insights.topCounterparties.map(({volume, ...counterparty}) => ({
      ...counterparty,
      value: convertValue(volume!),
    })),
  ).toEqual(selectTopFive(counterparties));
});

test('the largest transactions', () => {
  expect(insights.largestEntries.map(({txId}) => txId)).toEqual(
    selectTopFive(flowPlans).map(({txId}) => txId),
  );
});

test('the fees burned', () => {
  const signedPlans = weekPlans.filter(({kind}) =>
    ['out', 'failed', 'self', 'stake'].includes(kind),
  );

  expect(insights.feesBurnedSun).toBe(
    signedPlans.reduce((sum, {feeSun}) => sum + feeSun, 0n),
  );
});
