import {FlashList, type FlashListProps} from '@shopify/flash-list';

/** Anchoring the first visible row would leave a new row or notice above the top of the screen. */
const SCROLL_ANCHORING = {disabled: true};
/** FlashList's default of 2 takes 7 synchronous layout passes to fill the History screen, and 12 takes 3. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 12};

/** A long list that mounts only its visible rows. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
