import type Decimal from 'decimal.js';

import type {HistoryEntry} from '@app/core/history/history-entry';
import {sumFiatValues} from '@app/core/prices/fiat';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import type {Flow} from './flow';
import type {InsightsPeriod} from './period';
import {
  type PeriodTotals,
  RANKING_LENGTH,
  type TokenAmounts,
} from './period-totals';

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

function listTopCounterparties(
  totals: PeriodTotals,
  getValue: ValueGetter,
): Counterparty[] {
  const counterparties = [...totals.counterparties].map(
    ([address, {transferCount, amounts}]) => {
      const values = listValues(amounts, getValue);
      const volume = values.length > 0 ? sumFiatValues(values) : null;
      return {address, transferCount, volume};
    },
  );
  counterparties.sort(
    (first, second) => second.transferCount - first.transferCount,
  );
  return sortByValue(counterparties, ({volume}) => volume).slice(
    0,
    RANKING_LENGTH,
  );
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
export function computeInsights(
  totals: PeriodTotals,
  getValue: ValueGetter,
): Insights {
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
    topCounterparties: listTopCounterparties(totals, getValue),
    largestEntries: listLargestEntries(totals, getValue),
    feesBurnedSun: totals.feesBurnedSun,
  };
}
