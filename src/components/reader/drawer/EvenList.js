import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

/**
 * A list of `items` in rows that `renderItem` gives keys and makes `rowHeight` tall. It opens at
 * `firstRow` in one render, where FlashList takes over a dozen to measure its way there.
 */
export default function EvenList({ items, rowHeight, firstRow = 0, renderItem, testID }) {
  const scroller = useRef(null);
  const rowsOnScreen = Math.ceil(useWindowDimensions().height / rowHeight);
  const [opening] = useState({ x: 0, y: firstRow * rowHeight });
  const [scrolledRow, setScrolledRow] = useState(null);

  // Browsers ignore `contentOffset`.
  useLayoutEffect(() => {
    if (opening.y > 0) scroller.current.scrollTo({ ...opening, animated: false });
  }, [opening]);

  function follow({ nativeEvent }) {
    const row = Math.floor(nativeEvent.contentOffset.y / rowHeight);
    // The opening scroll must not make the first frame wait for the spare rows.
    if (row === firstRow) startTransition(() => setScrolledRow(row));
    else setScrolledRow(row);
  }

  const topRow = Math.min(scrolledRow ?? firstRow, items.length - rowsOnScreen);
  const spareRows = scrolledRow === null ? 0 : rowsOnScreen;
  const start = Math.max(0, topRow - spareRows);
  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      contentOffset={opening}
      contentContainerStyle={{ height: items.length * rowHeight, paddingTop: start * rowHeight }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={follow}
    >
      {items.slice(start, start + rowsOnScreen + 2 * spareRows).map(renderItem)}
    </ScrollView>
  );
}
