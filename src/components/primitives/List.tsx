import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

// Holding the visible rows still would hide a row that arrives above them.
const LET_ROWS_MOVE = { disabled: true };

interface ListProps<Item> extends FlashListProps<Item> {
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A list that draws only the rows in view, and recycles them. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return <FlashList maintainVisibleContentPosition={LET_ROWS_MOVE} {...props} />;
}
