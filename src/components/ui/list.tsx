import {FlashList, type FlashListProps} from '@shopify/flash-list';

/** Anchoring the first visible row would leave a new row or notice above the top of the screen. */
const SCROLL_ANCHORING = {disabled: true};

/** A long list that mounts only its visible rows. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
