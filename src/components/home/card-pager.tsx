import {type ReactNode, useEffect, useMemo, useRef} from 'react';
import type {FlatList} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {PagerPage} from './pager-page';

/** Scroll offsets are rounded to device pixels. */
const SETTLE_TOLERANCE = 1;

interface CardPagerProps {
  pageCount: number;
  pageIndex: number;
  /** Must be constant. Give the pager a `key` that changes with it. */
  pageWidth: number;
  /** Called when a swipe comes to rest on a page other than `pageIndex`. */
  onChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** A horizontal pager that mounts only the pages near `pageIndex`. */
export function CardPager({
  pageCount,
  pageIndex,
  pageWidth,
  onChange,
  renderPage,
}: CardPagerProps) {
  const listRef = useRef<FlatList<number>>(null);
  const initialIndex = useRef(pageIndex).current;
  const scrollOffset = useSharedValue(initialIndex * pageWidth);
  const settledIndex = useSharedValue(initialIndex);
  const isMotionReduced = useReducedMotion();
  const indices = useMemo(
    () => Array.from({length: pageCount}, (_, index) => index),
    [pageCount],
  );

  useEffect(() => {
    const distance = Math.abs(pageIndex - settledIndex.get());
    if (distance > 0) {
      settledIndex.set(pageIndex);
      // A longer animation would pass, and so select, the pages in between.
      const animated = distance === 1 && !isMotionReduced;
      listRef.current?.scrollToOffset({
        offset: pageIndex * pageWidth,
        animated,
      });
    }
  }, [isMotionReduced, pageIndex, pageWidth, settledIndex]);

  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    const index = Math.round(contentOffset.x / pageWidth);
    const distance = Math.abs(contentOffset.x - index * pageWidth);
    const isApproaching =
      distance < Math.abs(scrollOffset.get() - index * pageWidth);
    scrollOffset.set(contentOffset.x);
    if (
      isApproaching &&
      distance < SETTLE_TOLERANCE &&
      index !== settledIndex.get()
    ) {
      settledIndex.set(index);
      scheduleOnRN(onChange, index);
    }
  });

  return (
    <Animated.FlatList
      ref={listRef}
      data={indices}
      keyExtractor={String}
      renderItem={({index}) => (
        <PagerPage
          index={index}
          width={pageWidth}
          scrollOffset={scrollOffset}
          isCurrent={index === pageIndex}>
          {renderPage(index)}
        </PagerPage>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: pageWidth,
        offset: index * pageWidth,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      removeClippedSubviews={false}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
    />
  );
}
