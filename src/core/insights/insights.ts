import type Decimal from 'decimal.js';

import type {HistoryEntry} from '@app/core/history/history-entry';
import {sumFiatValues} from '@app/core/prices/fiat';
import {
  type SlicedComputation,
  forEachInSlices,
} from '@app/core/sliced-computation';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import type {Flow} from './flow';
import type {InsightsPeriod} from './period';
import type {PeriodTotals, TokenAmounts} from './period-totals';
import {RANKING_LENGTH, addToRanking} from './ranking';

/** Returns `null` for a token with no price. */
export type ValueGetter = (
  tokenId: string,
  amountBaseUnits: bigint,
) => Decimal | null;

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
  period: InsightsPeriod;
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

/** One value for each priced token. */
function listValues(amounts: TokenAmounts, getValue: ValueGetter): Decimal[] {
  return [...amounts].flatMap(
    ([tokenId, amountBaseUnits]) => getValue(tokenId, amountBaseUnits) ?? [],
  );
}

/** Descending, with `null` last. */
function compareValues(first: Decimal | null, second: Decimal | null): number {
  return first && second
    ? second.comparedTo(first)
    : Number(first === null) - Number(second === null);
}

/** Equal items keep their order. */
function sortByValue<Item>(
  items: readonly Item[],
  getItemValue: (item: Item) => Decimal | null,
): Item[] {
  return items
    .map(item => ({item, value: getItemValue(item)}))
    .sort((first, second) => compareValues(first.value, second.value))
    .map(({item}) => item);
}

function listAssets(totals: PeriodTotals, getValue: ValueGetter): AssetFlows[] {
  const assets = [...totals.assets.values()].map(({token, baseUnits}) => {
    const {in: inBaseUnits, out: outBaseUnits} = baseUnits;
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

function listBuckets(
  totals: PeriodTotals,
  getValue: ValueGetter,
): FlowBucket[] {
  return totals.buckets
    .map(({startTimeMs, amounts}) => ({
      startTimeMs,
      inValue: sumFiatValues(listValues(amounts.in, getValue)),
      outValue: sumFiatValues(listValues(amounts.out, getValue)),
    }))
    .reverse();
}

function compareCounterparties(
  first: Counterparty,
  second: Counterparty,
): number {
  return (
    compareValues(first.volume, second.volume) ||
    second.transferCount - first.transferCount
  );
}

function* rankCounterparties(
  totals: PeriodTotals,
  getValue: ValueGetter,
): SlicedComputation<Counterparty[]> {
  const ranking: Counterparty[] = [];
  yield* forEachInSlices(
    [...totals.counterparties],
    ([address, {transferCount, amounts}]) => {
      const values = listValues(amounts, getValue);
      const volume = values.length > 0 ? sumFiatValues(values) : null;
      addToRanking(
        ranking,
        {address, transferCount, volume},
        compareCounterparties,
      );
    },
  );
  return ranking;
}

function listLargestEntries(
  totals: PeriodTotals,
  getValue: ValueGetter,
): HistoryEntry[] {
  const getFlowValue = (flow: Flow) =>
    getValue(flow.token.id, flow.amountBaseUnits);
  const candidates = [...totals.assets.values()]
    .flatMap(({largestFlows}) => largestFlows)
    .filter(flow => getFlowValue(flow) !== null);
  return sortByValue(candidates, getFlowValue)
    .slice(0, RANKING_LENGTH)
    .map(({entry}) => entry);
}

/** Values and ranks `totals` at the prices that `getValue` uses. */
export function* computeInsights(
  totals: PeriodTotals,
  getValue: ValueGetter,
): SlicedComputation<Insights> {
  const assets = listAssets(totals, getValue);
  const assetValues = assets.flatMap(({values}) => values ?? []);
  return {
    period: totals.period,
    totals: {
      inValue: sumFiatValues(assetValues.map(({inValue}) => inValue)),
      outValue: sumFiatValues(assetValues.map(({outValue}) => outValue)),
    },
    buckets: listBuckets(totals, getValue),
    assets,
    topCounterparties: yield* rankCounterparties(totals, getValue),
    largestEntries: listLargestEntries(totals, getValue),
    feesBurnedSun: totals.feesBurnedSun,
  };
}
