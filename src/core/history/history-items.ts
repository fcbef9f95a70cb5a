import {startOfDay} from 'date-fns/startOfDay';

import {
  type HistoryEntry,
  getOperationTokenId,
  isStakingOperation,
} from './history-entry';

export type HistoryFilter =
  {type: 'all'} | {type: 'asset'; tokenId: string} | {type: 'staking'};

export type HistoryItem = {key: string} & (
  | {type: 'day'; dayStartTimeMs: number}
  | {type: 'entry'; entry: HistoryEntry}
  | {
      type: 'suspicious';
      dayStartTimeMs: number;
      entryCount: number;
      isExpanded: boolean;
    }
);

interface Day {
  startTimeMs: number;
  ordinaryEntries: HistoryEntry[];
  suspiciousEntries: HistoryEntry[];
}

export function matchesFilter(
  {operation}: HistoryEntry,
  filter: HistoryFilter,
): boolean {
  switch (filter.type) {
    case 'all':
      return true;
    case 'asset':
      return getOperationTokenId(operation) === filter.tokenId;
    case 'staking':
      return isStakingOperation(operation);
  }
}

function groupByDay(entries: readonly HistoryEntry[]): Day[] {
  const days: Day[] = [];
  for (const entry of entries) {
    let day = days.at(-1);
    if (day === undefined || entry.timeMs < day.startTimeMs) {
      day = {
        startTimeMs: startOfDay(entry.timeMs).getTime(),
        ordinaryEntries: [],
        suspiciousEntries: [],
      };
      days.push(day);
    }
    (entry.suspicion ? day.suspiciousEntries : day.ordinaryEntries).push(entry);
  }
  return days;
}

function createEntryItem(entry: HistoryEntry): HistoryItem {
  return {type: 'entry', key: entry.id, entry};
}

/**
 * Groups `entries`, which are newest first, by local day. Each day ends with its
 * suspicious entries, collapsed unless `expandedDays` has the day's start time.
 */
export function buildHistoryItems(
  entries: readonly HistoryEntry[],
  expandedDays: readonly number[],
): HistoryItem[] {
  return groupByDay(entries).flatMap(
    ({startTimeMs: dayStartTimeMs, ordinaryEntries, suspiciousEntries}) => {
      const items: HistoryItem[] = [
        {type: 'day', key: `day/${dayStartTimeMs}`, dayStartTimeMs},
        ...ordinaryEntries.map(createEntryItem),
      ];
      const entryCount = suspiciousEntries.length;
      const isExpanded = expandedDays.includes(dayStartTimeMs);
      if (entryCount > 0) {
        items.push({
          type: 'suspicious',
          key: `suspicious/${dayStartTimeMs}`,
          dayStartTimeMs,
          entryCount,
          isExpanded,
        });
      }
      return isExpanded
        ? items.concat(suspiciousEntries.map(createEntryItem))
        : items;
    },
  );
}
