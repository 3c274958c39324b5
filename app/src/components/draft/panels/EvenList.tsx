import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

/** Drawn before the list has been measured: what a small phone shows. */
const FIRST_ROWS = 5;
const SPARE_ROWS = 8;

interface Props<Item> {
  items: readonly Item[];
  rowHeight: number;
  renderRow: (item: Item) => ReactNode;
  firstRow?: number;
  /** The list goes back to its top whenever this changes. */
  resetKey?: unknown;
}

/**
 * A list of rows of one height. At its top it draws only the rows in view and refills them in place.
 * Drawing and measuring rows out of view as well doubles the cost of each key of a search.
 */
export function EvenList<Item>({ items, rowHeight, renderRow, firstRow = 0, resetKey }: Props<Item>) {
  const scroller = useRef<ScrollView>(null);
  const [rowsInView, setRowsInView] = useState(FIRST_ROWS);
  const [rowsAbove, setRowsAbove] = useState(firstRow);
  // Scrolling makes a browser lay the page out, so a list that is at its top is left alone.
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  const showFirstRow = () => scroller.current?.scrollTo({ y: firstRow * rowHeight, animated: false });

  const spare = rowsAbove > 0 ? SPARE_ROWS : 0;
  const from = Math.max(0, Math.min(rowsAbove, items.length - rowsInView) - spare);
  const slots = rowsInView + 2 * SPARE_ROWS;

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setRowsInView(Math.ceil(nativeEvent.layout.height / rowHeight))}
      onContentSizeChange={firstRow > 0 ? showFirstRow : undefined}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        hasScrolled.current = contentOffset.y > 0;
        setRowsAbove(Math.ceil(contentOffset.y / rowHeight));
      }}
      contentContainerStyle={{ height: items.length * rowHeight, paddingTop: from * rowHeight }}
    >
      {items.slice(from, from + rowsInView + 2 * spare).map((item, index) => (
        <Fragment key={(from + index) % slots}>{renderRow(item)}</Fragment>
      ))}
    </ScrollView>
  );
}
