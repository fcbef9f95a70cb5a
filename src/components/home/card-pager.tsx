import {type ReactNode, useDeferredValue, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {
  Easing,
  clamp,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useHasMounted} from '@app/components/ui/use-has-mounted';
import {DURATIONS_MS} from '@app/theme/metrics';

import {PagerPage} from './pager-page';

const ACTIVATION_DISTANCE = 12;
/** How far the first and last pages follow a drag past the end, in pages. */
const MAX_OVERSCROLL = 0.08;
/** A swipe turns the page when it would cover `MIN_PAGE_TRAVEL` of a page within `PROJECTION_SECONDS`. */
const MIN_PAGE_TRAVEL = 0.3;
const PROJECTION_SECONDS = 0.2;
const TIMING = {
  duration: DURATIONS_MS.standard,
  easing: Easing.out(Easing.cubic),
};

interface CardPagerProps {
  pageCount: number;
  pageIndex: number;
  pageWidth: number;
  /** Called when a swipe ends on a neighbouring page. */
  onChange: (pageIndex: number) => void;
  /** `isInteractive` is true for the current page at rest. */
  renderPage: (pageIndex: number, isInteractive: boolean) => ReactNode;
}

/**
 * Mounts only `pageIndex` and its neighbours. It is not a scroll view, whose
 * offset also changes with layout: only the user's swipe may select an address.
 */
export function CardPager({
  pageCount,
  pageIndex,
  pageWidth,
  onChange,
  renderPage,
}: CardPagerProps) {
  const position = useSharedValue(pageIndex);
  const [isSwiping, setIsSwiping] = useState(false);
  const firstIndex = Math.max(0, pageIndex - 1);
  const lastIndex = Math.min(pageCount - 1, pageIndex + 1);

  // This also returns the cards to `pageIndex` when the owner did not accept a swipe.
  useEffect(() => {
    if (!isSwiping) {
      const isAdjacent = Math.abs(pageIndex - position.get()) <= 1;
      position.set(isAdjacent ? withTiming(pageIndex, TIMING) : pageIndex);
    }
  }, [isSwiping, pageIndex, position]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({translationX}) => {
      position.set(
        clamp(
          pageIndex - translationX / pageWidth,
          firstIndex - MAX_OVERSCROLL,
          lastIndex + MAX_OVERSCROLL,
        ),
      );
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const travel = canceled
        ? 0
        : translationX + velocityX * PROJECTION_SECONDS;
      const step =
        Math.abs(travel) > pageWidth * MIN_PAGE_TRAVEL ? -Math.sign(travel) : 0;
      const targetIndex = clamp(pageIndex + step, firstIndex, lastIndex);
      if (targetIndex !== pageIndex) {
        scheduleOnRN(onChange, targetIndex);
      }
      position.set(
        withTiming(targetIndex, TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(setIsSwiping, false);
          }
        }),
      );
    },
  });

  // Neither the first frame nor a page change waits for the neighbours.
  const hasMounted = useHasMounted();
  const deferredIndex = useDeferredValue(pageIndex);
  const indices = Array.from({length: pageCount}, (_, index) => index).filter(
    index =>
      index === pageIndex ||
      (hasMounted && Math.abs(index - deferredIndex) <= 1),
  );
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.pages}>
        {indices.map(index => (
          <PagerPage
            key={index}
            index={index}
            width={pageWidth}
            position={position}
            isCurrent={index === pageIndex}>
            {renderPage(index, index === pageIndex && !isSwiping)}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pages: {flexDirection: 'row', overflow: 'hidden'},
});
