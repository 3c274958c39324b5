import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

const STAYS_PUT = { disabled: true };

export interface EvenListProps<Item> {
  items: readonly Item[];
  rowHeight: number;
  renderRow: (item: Item, index: number) => ReactElement;
  /** The list goes back to its top whenever this changes. */
  resetKey: unknown;
}

/** A long list of rows of one height. They have no keys, so new items refill them in place. */
export function EvenList<Item>({ items, rowHeight, renderRow, resetKey }: EvenListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  return (
    <FlashList
      ref={list}
      data={items}
      drawDistance={rowHeight}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_PUT}
      renderItem={({ item, index }) => renderRow(item, index)}
    />
  );
}
