import type Decimal from 'decimal.js';

import {sumBigInts} from '@app/core/bigint-math';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {sumFiatValues} from '@app/core/prices/fiat';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import {type Flow, convertToFlow} from './flow';
import {
  type InsightsPeriod,
  getPeriodStartTimeMs,
  listBucketStartTimesMs,
} from './period';

const RANKING_LENGTH = 5;

/** Returns `null` for a token with no price. */
type ValueGetter = (tokenId: string, amountBaseUnits: bigint) => Decimal | null;

/** Unpriced flows are left out. */
export interface FlowValues {
  inValue: Decimal;
  outValue: Decimal;
}

export interface AssetFlows {
  token: ClassifiedToken;
  inBaseUnits: bigint;
  outBaseUnits: bigint;
  /** `null` for a token with no price. */
  values: FlowValues | null;
}

export interface Counterparty {
  address: string;
  transferCount: number;
  /** In plus out. `null` when none of the transfers has a price. */
  volume: Decimal | null;
}

export interface FlowBucket extends FlowValues {
  startTimeMs: number;
}

export interface Insights {
  totals: FlowValues;
  /** Oldest first. */
  buckets: FlowBucket[];
  /** By volume, with the unpriced assets last. */
  assets: AssetFlows[];
  topCounterparties: Counterparty[];
  /** By value, so only priced transfers. */
  largestEntries: HistoryEntry[];
  /** Paid by the address, for failed and staking transactions too. */
  feesBurnedSun: bigint;
}

type FlowGroup = [Flow, ...Flow[]];

function groupFlows<Key>(
  flows: readonly Flow[],
  getKey: (flow: Flow) => Key,
): Map<Key, FlowGroup> {
  const groups = new Map<Key, FlowGroup>();
  for (const flow of flows) {
    const key = getKey(flow);
    const group = groups.get(key);
    if (group) {
      group.push(flow);
    } else {
      groups.set(key, [flow]);
    }
  }
  return groups;
}

function sumAmounts(flows: readonly Flow[]): bigint {
  return flows.reduce((sum, flow) => sum + flow.amountBaseUnits, 0n);
}

function selectDirection(
  flows: readonly Flow[],
  direction: Flow['direction'],
): Flow[] {
  return flows.filter(flow => flow.direction === direction);
}

/** One value for each priced token. Summing base units first keeps decimal arithmetic out of the loop. */
function listTokenValues(
  flows: readonly Flow[],
  getValue: ValueGetter,
): Decimal[] {
  return [...groupFlows(flows, flow => flow.token.id)].flatMap(
    ([tokenId, tokenFlows]) => getValue(tokenId, sumAmounts(tokenFlows)) ?? [],
  );
}

function computeValues(
  flows: readonly Flow[],
  getValue: ValueGetter,
): FlowValues {
  return {
    inValue: sumFiatValues(
      listTokenValues(selectDirection(flows, 'in'), getValue),
    ),
    outValue: sumFiatValues(
      listTokenValues(selectDirection(flows, 'out'), getValue),
    ),
  };
}

/** Descending, with `null` last. Equal items keep their order. */
function sortByValue<Item>(
  items: readonly Item[],
  getItemValue: (item: Item) => Decimal | null,
): Item[] {
  return items
    .map(item => ({item, value: getItemValue(item)}))
    .sort((first, second) =>
      first.value && second.value
        ? second.value.comparedTo(first.value)
        : Number(first.value === null) - Number(second.value === null),
    )
    .map(({item}) => item);
}

function listAssets(
  flowsByToken: readonly FlowGroup[],
  getValue: ValueGetter,
): AssetFlows[] {
  const assets = flowsByToken.map(tokenFlows => {
    const [{token}] = tokenFlows;
    const inBaseUnits = sumAmounts(selectDirection(tokenFlows, 'in'));
    const outBaseUnits = sumAmounts(selectDirection(tokenFlows, 'out'));
    const inValue = getValue(token.id, inBaseUnits);
    const outValue = getValue(token.id, outBaseUnits);
    const values = inValue && outValue && {inValue, outValue};
    return {token, inBaseUnits, outBaseUnits, values};
  });
  return sortByValue(
    assets,
    ({values}) => values && values.inValue.plus(values.outValue),
  );
}

function listTopCounterparties(
  flows: readonly Flow[],
  getValue: ValueGetter,
): Counterparty[] {
  const counterparties = [
    ...groupFlows(flows, flow => flow.counterpartyAddress),
  ].map(([address, addressFlows]) => {
    const values = listTokenValues(addressFlows, getValue);
    return {
      address,
      transferCount: addressFlows.length,
      volume: values.length > 0 ? sumFiatValues(values) : null,
    };
  });
  counterparties.sort(
    (first, second) => second.transferCount - first.transferCount,
  );
  return sortByValue(counterparties, ({volume}) => volume).slice(
    0,
    RANKING_LENGTH,
  );
}

/** Descending. One pass, because sorting thousands of flows is slow. */
function selectLargestAmounts(tokenFlows: readonly Flow[]): Flow[] {
  let largestFlows: Flow[] = [];
  for (const flow of tokenFlows) {
    const lastFlow = largestFlows[RANKING_LENGTH - 1];
    if (!lastFlow || flow.amountBaseUnits > lastFlow.amountBaseUnits) {
      largestFlows = [...largestFlows, flow]
        .sort((first, second) =>
          Number(second.amountBaseUnits - first.amountBaseUnits),
        )
        .slice(0, RANKING_LENGTH);
    }
  }
  return largestFlows;
}

function listLargestEntries(
  flowsByToken: readonly FlowGroup[],
  getValue: ValueGetter,
): HistoryEntry[] {
  const getFlowValue = (flow: Flow) =>
    getValue(flow.token.id, flow.amountBaseUnits);
  const candidates = flowsByToken
    .flatMap(selectLargestAmounts)
    .filter(flow => getFlowValue(flow) !== null);
  return sortByValue(candidates, getFlowValue)
    .slice(0, RANKING_LENGTH)
    .map(({entry}) => entry);
}

function sumFees(entries: readonly HistoryEntry[]): bigint {
  // A transaction has one `signed` entry at most, so its fee counts once.
  return sumBigInts(
    entries
      .filter(({origin, status}) => origin === 'signed' && status !== 'pending')
      .map(({cost}) => cost?.feeSun ?? 0n),
  );
}

/** Summarises the `period` up to `endTimeMs`, at the prices that `getValue` uses. */
export function computeInsights(
  allEntries: readonly HistoryEntry[],
  {
    period,
    endTimeMs,
    getValue,
  }: {period: InsightsPeriod; endTimeMs: number; getValue: ValueGetter},
): Insights {
  const periodStartTimeMs = getPeriodStartTimeMs(period, endTimeMs);
  const entries = allEntries.filter(({timeMs}) => timeMs >= periodStartTimeMs);
  const flows = entries.map(convertToFlow).filter(flow => flow !== null);

  const bucketStartTimesMs = listBucketStartTimesMs(period, endTimeMs);
  const descendingTimesMs = [...bucketStartTimesMs].reverse();
  const flowsByBucket = groupFlows(flows, ({entry}) =>
    descendingTimesMs.find(timeMs => timeMs <= entry.timeMs),
  );

  const flowsByToken = [...groupFlows(flows, flow => flow.token.id).values()];
  const assets = listAssets(flowsByToken, getValue);
  const assetValues = assets.flatMap(({values}) => values ?? []);

  return {
    totals: {
      inValue: sumFiatValues(assetValues.map(({inValue}) => inValue)),
      outValue: sumFiatValues(assetValues.map(({outValue}) => outValue)),
    },
    buckets: bucketStartTimesMs.map(startTimeMs => ({
      startTimeMs,
      ...computeValues(flowsByBucket.get(startTimeMs) ?? [], getValue),
    })),
    assets,
    topCounterparties: listTopCounterparties(flows, getValue),
    largestEntries: listLargestEntries(flowsByToken, getValue),
    feesBurnedSun: sumFees(entries),
  };
}
