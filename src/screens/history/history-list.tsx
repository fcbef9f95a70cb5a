import {observer} from 'mobx-react-lite';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PagingFooter} from '@app/components/history/paging-footer';
import {SuspiciousRow} from '@app/components/history/suspicious-row';
import {List} from '@app/components/ui/list';
import {Notice} from '@app/components/ui/notice';
import {SectionHeader} from '@app/components/ui/section-header';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {useRefreshControl} from '@app/components/ui/use-refresh-control';
import type {HistoryFilter, HistoryItem} from '@app/core/history/history-items';
import {useLabeledAddresses} from '@app/hooks/use-address-label';
import {useFiat} from '@app/hooks/use-fiat';
import {useHistory, useHistorySources} from '@app/hooks/use-history';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useIsScreenActive} from '@app/hooks/use-is-screen-active';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {
  formatDayHeading,
  formatPastTime,
  formatTime,
} from '@app/i18n/time-format';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {SPACING} from '@app/theme/metrics';

import {HistoryEmptyState} from './history-empty-state';
import {HistoryPlaceholder} from './history-placeholder';
import {HistoryRow} from './history-row';
import {useHistoryItems} from './use-history-items';
import {useHistoryPaging} from './use-history-paging';

interface HistoryListProps {
  filter: HistoryFilter;
  /** Scrolls with the list, inside the gutter. */
  header?: ReactNode;
  /** True while `header` says why the data is stale, so the list does not repeat it. */
  isFailureExplained?: boolean;
  /** Runs with the history's own refresh, on pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
}

const AddressHistoryList = observer(
  ({
    address,
    header,
    isFailureExplained,
    onRefresh,
    ...props
  }: HistoryListProps & {address: string}) => {
    // The list is remounted when the filter's value changes, so callers may pass a new object each time.
    const [filter] = useState(props.filter);
    const nowMs = useServices().clock.getWallTimeMs();
    const isOnline = useIsOnline();
    const isCacheOnly = !useIsScreenActive();
    const query = useHistory(address, {isCacheOnly});
    const sources = useHistorySources(address);
    const fiat = useFiat({isCacheOnly});
    const labeledAddresses = useLabeledAddresses();

    const [expandedDays, setExpandedDays] = useState<number[]>([]);
    const {items, isTruncated, raiseRowLimit} = useHistoryItems(
      sources,
      filter,
      expandedDays,
    );
    const paging = useHistoryPaging(query, items.length);
    // React renders again before any effect runs, so the rows in memory are listed before a page is requested.
    if (paging.isSearching && isTruncated) {
      raiseRowLimit();
    }

    // A refetch is paused while offline, and would keep the spinner turning.
    const refreshControl = useRefreshControl(
      async () => isOnline && Promise.all([query.refetch(), onRefresh?.()]),
    );

    function toggleDay(dayStartTimeMs: number) {
      setExpandedDays(days =>
        days.includes(dayStartTimeMs)
          ? days.filter(day => day !== dayStartTimeMs)
          : [...days, dayStartTimeMs],
      );
    }

    function renderItem({item}: {item: HistoryItem}) {
      switch (item.type) {
        case 'day':
          return (
            <SectionHeader
              size="small"
              title={formatDayHeading(item.dayStartTimeMs, nowMs)}
            />
          );
        case 'entry':
          return (
            <HistoryRow
              entry={item.entry}
              timeText={formatTime(item.entry.timeMs)}
              fiat={fiat}
              labeledAddresses={labeledAddresses}
            />
          );
        case 'suspicious':
          return (
            <SuspiciousRow
              entryCount={item.entryCount}
              isExpanded={item.isExpanded}
              onToggle={() => toggleDay(item.dayStartTimeMs)}
            />
          );
      }
    }

    function renderFooter() {
      if (sources.history === null) {
        return (
          <HistoryPlaceholder
            query={query}
            errorTitle={t('history.error.title')}
            skeleton={<SkeletonList />}
          />
        );
      }
      if (items.length === 0 && paging.status === 'complete') {
        return <HistoryEmptyState filter={filter} />;
      }
      return (
        <PagingFooter
          status={paging.status}
          coveredTimeText={formatPastTime(query.coveredTimeMs, nowMs)}
          onResume={paging.resumePaging}
        />
      );
    }

    return (
      <List
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {!isFailureExplained && (
              <StaleDataNotice query={query} onRetry={query.refetch} />
            )}
            {query.hasSkippedRows && (
              <Notice tone="warning" text={t('history.skippedRows')} />
            )}
          </View>
        }
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={items.length === 0 ? styles.fill : undefined}
        onEndReached={paging.handleEndReached}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  },
);

/** The selected address's history, for a `Screen` with the `list` layout. */
export const HistoryList = observer((props: HistoryListProps) => {
  const {networkId} = useStores().network;
  const address = useSelectedAddress().base58;
  const key = JSON.stringify([networkId, address, props.filter]);
  return <AddressHistoryList key={key} address={address} {...props} />;
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  header: {gap: SPACING.md},
  fill: {flexGrow: 1},
});
