import {useEffect, useState} from 'react';

import type {PagingStatus} from '@app/components/history/paging-footer';
import type {HistoryQuery} from '@app/hooks/use-history';
import {useIsOnline} from '@app/hooks/use-is-online';

/** About the number of rows that fit on the screen. */
const SEARCH_ITEM_COUNT = 12;
const MAX_SEARCH_PAGE_COUNT = 4;

/**
 * Loads older pages until the list has grown by `SEARCH_ITEM_COUNT`. A search pauses
 * after a few pages, so a filter for a rare asset does not read the whole history.
 */
export function useHistoryPaging(query: HistoryQuery, itemCount: number) {
  const {coveredTimeMs, isFetching, isLoadingOlder, olderError, loadOlder} =
    query;
  const isOnline = useIsOnline();
  const [search, setSearch] = useState({
    targetItemCount: SEARCH_ITEM_COUNT,
    pageCount: 0,
  });
  const isSearching = itemCount < search.targetItemCount;

  function getStatus(): PagingStatus {
    if (coveredTimeMs === 0 || coveredTimeMs === Infinity) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (olderError) {
      return 'failed';
    }
    const isExhausted =
      isSearching && search.pageCount >= MAX_SEARCH_PAGE_COUNT;
    return isExhausted && !isLoadingOlder ? 'paused' : 'loading';
  }
  const status = getStatus();

  const shouldLoad =
    status === 'loading' && isSearching && !isLoadingOlder && !isFetching;
  useEffect(() => {
    if (shouldLoad) {
      loadOlder();
      setSearch({...search, pageCount: search.pageCount + 1});
    }
  }, [loadOlder, search, shouldLoad]);

  const targetItemCount = itemCount + SEARCH_ITEM_COUNT;
  return {
    status,
    isSearching,
    handleEndReached() {
      if (!isSearching) {
        setSearch({targetItemCount, pageCount: 0});
      }
    },
    resumePaging() {
      loadOlder();
      setSearch({targetItemCount, pageCount: 1});
    },
  };
}
