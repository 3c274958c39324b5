import { Fragment, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import type { EvenListProps } from './EvenList';

/** Drawn before the list has been measured: what a small phone shows. */
const FIRST_ROWS = 4;
/** On each side of those in view, for a scroll or the Tab key to reach. */
const SPARE_ROWS = 3;

/**
 * FlashList measures its rows in the page and draws the spare ones with the rest, which makes a key of a search half
 * as slow again (`searchP95Ms`). Here nothing is measured, and the rows below the view follow a frame later.
 */
export function EvenList<Item>({ items, rowHeight, renderRow, resetKey }: EvenListProps<Item>) {
  const scroller = useRef<ScrollView>(null);
  const [rowsInView, setRowsInView] = useState(FIRST_ROWS);
  const [rowsAbove, setRowsAbove] = useState(0);
  const [scrolledKey, setScrolledKey] = useState(resetKey);
  const earlier = { items: useDeferredValue(items, []), renderRow: useDeferredValue(renderRow) };

  // Scrolling makes a browser lay the page out, so a list that is at its top is left alone.
  const isReset = rowsAbove > 0 && scrolledKey !== resetKey;
  useLayoutEffect(() => {
    if (isReset) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isReset]);

  const end = Math.min(items.length, (isReset ? 0 : rowsAbove) + rowsInView);
  const start = Math.max(0, end - rowsInView - SPARE_ROWS);
  const shown = items.slice(start, end);
  const below = earlier.items.slice(end, Math.min(items.length, end + SPARE_ROWS));
  const rows = [
    ...shown.map((item, at) => renderRow(item, start + at)),
    ...below.map((item, at) => !shown.includes(item) && earlier.renderRow(item, end + at)),
  ];

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEventThrottle={1}
      onLayout={({ nativeEvent }) => setRowsInView(Math.ceil(nativeEvent.layout.height / rowHeight))}
      onScroll={({ nativeEvent }) => {
        setRowsAbove(Math.max(0, Math.ceil(nativeEvent.contentOffset.y / rowHeight)));
        setScrolledKey(resetKey);
      }}
      contentContainerStyle={{ height: items.length * rowHeight, paddingTop: start * rowHeight }}
    >
      {rows.map((row, at) => (
        <Fragment key={start + at}>{row}</Fragment>
      ))}
    </ScrollView>
  );
}
