import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {millisecondsInDay} from 'date-fns/constants';
import {startOfDay} from 'date-fns/startOfDay';

export const INSIGHTS_PERIODS = ['24h', '7d'] as const;
export type InsightsPeriod = (typeof INSIGHTS_PERIODS)[number];

const PERIOD_DURATIONS_MS: Record<InsightsPeriod, number> = {
  '24h': millisecondsInDay,
  '7d': 7 * millisecondsInDay,
};
const BUCKET_HOUR_COUNT = 4;

export function getPeriodStartTimeMs(
  period: InsightsPeriod,
  endTimeMs: number,
): number {
  return endTimeMs - PERIOD_DURATIONS_MS[period];
}

/** The start of each local day, or 4-hour span, that the period touches. The first and the last are partial. */
export function listBucketStartTimesMs(
  period: InsightsPeriod,
  endTimeMs: number,
): number[] {
  const periodStartTimeMs = getPeriodStartTimeMs(period, endTimeMs);
  const getNextStart = (start: Date) =>
    period === '7d' ? addDays(start, 1) : addHours(start, BUCKET_HOUR_COUNT);
  const startTimesMs: number[] = [];
  for (
    let start = startOfDay(periodStartTimeMs);
    start.getTime() <= endTimeMs;
    start = getNextStart(start)
  ) {
    if (getNextStart(start).getTime() > periodStartTimeMs) {
      startTimesMs.push(start.getTime());
    }
  }
  return startTimesMs;
}
