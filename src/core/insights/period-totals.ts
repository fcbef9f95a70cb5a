import type {HistoryEntry} from '@app/core/history/history-entry';
import {
  type SlicedComputation,
  forEachInSlices,
} from '@app/core/sliced-computation';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import {type Flow, convertToFlow} from './flow';
import {
  type InsightsPeriod,
  getPeriodStartTimeMs,
  listBucketStartTimesMs,
} from './period';
import {addToRanking} from './ranking';

/** Base units by token ID. */
export type TokenAmounts = Map<string, bigint>;

interface AssetTotals {
  token: ClassifiedToken;
  baseUnits: Record<Flow['direction'], bigint>;
  /** Descending by amount. */
  largestFlows: Flow[];
}

interface BucketTotals {
  startTimeMs: number;
  amounts: Record<Flow['direction'], TokenAmounts>;
}

interface CounterpartyTotals {
  transferCount: number;
  /** In plus out. */
  amounts: TokenAmounts;
}

/** Sums in base units, so a price update does not read the entries again. */
export interface PeriodTotals {
  period: InsightsPeriod;
  /** By token ID. */
  assets: Map<string, AssetTotals>;
  /** Newest first. */
  buckets: BucketTotals[];
  /** By address. */
  counterparties: Map<string, CounterpartyTotals>;
  feesBurnedSun: bigint;
}

function addAmount(amounts: TokenAmounts, {token, amountBaseUnits}: Flow) {
  amounts.set(token.id, (amounts.get(token.id) ?? 0n) + amountBaseUnits);
}

function addToAsset({assets}: PeriodTotals, flow: Flow) {
  const {token, direction, amountBaseUnits} = flow;
  const asset = assets.get(token.id) ?? {
    token,
    baseUnits: {in: 0n, out: 0n},
    largestFlows: [],
  };
  assets.set(token.id, asset);
  asset.baseUnits[direction] += amountBaseUnits;
  addToRanking(asset.largestFlows, flow, (first, second) =>
    Number(second.amountBaseUnits - first.amountBaseUnits),
  );
}

function addToBucket({buckets}: PeriodTotals, flow: Flow) {
  const bucket = buckets.find(
    ({startTimeMs}) => startTimeMs <= flow.entry.timeMs,
  );
  if (bucket) {
    addAmount(bucket.amounts[flow.direction], flow);
  }
}

function addToCounterparty({counterparties}: PeriodTotals, flow: Flow) {
  const counterparty = counterparties.get(flow.counterpartyAddress) ?? {
    transferCount: 0,
    amounts: new Map(),
  };
  counterparties.set(flow.counterpartyAddress, counterparty);
  counterparty.transferCount += 1;
  addAmount(counterparty.amounts, flow);
}

function addEntry(totals: PeriodTotals, entry: HistoryEntry) {
  // A transaction has one `signed` entry at most, so its fee counts once.
  if (entry.origin === 'signed' && entry.status !== 'pending') {
    totals.feesBurnedSun += entry.cost?.feeSun ?? 0n;
  }
  const flow = convertToFlow(entry);
  if (flow) {
    addToAsset(totals, flow);
    addToBucket(totals, flow);
    addToCounterparty(totals, flow);
  }
}

/** Sums the `period` up to `endTimeMs`. */
export function* sumPeriod(
  entries: readonly HistoryEntry[],
  period: InsightsPeriod,
  endTimeMs: number,
): SlicedComputation<PeriodTotals> {
  const periodStartTimeMs = getPeriodStartTimeMs(period, endTimeMs);
  const totals: PeriodTotals = {
    period,
    assets: new Map(),
    buckets: listBucketStartTimesMs(period, endTimeMs)
      .reverse()
      .map(startTimeMs => ({
        startTimeMs,
        amounts: {in: new Map(), out: new Map()},
      })),
    counterparties: new Map(),
    feesBurnedSun: 0n,
  };

  yield* forEachInSlices(entries, entry => {
    if (entry.timeMs >= periodStartTimeMs) {
      addEntry(totals, entry);
    }
  });
  return totals;
}
