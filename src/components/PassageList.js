import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import LongList from './LongList';

/** A passage can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };

function ListFrom({ getRow, rows, onOpen, onMove, ...listProps }) {
  const [firstIndex] = useState(() =>
    Math.max(
      0,
      rows.findLastIndex((row) => row <= getRow()),
    ),
  );
  const shown = useRef(null);

  // Near its end a list cannot bring a row to the top, so the opening view is not a move.
  function follow({ viewableItems }) {
    if (viewableItems.length === 0) return;
    const view = { first: viewableItems[0].item, last: viewableItems.at(-1).item };
    (shown.current ? onMove : onOpen)(view);
    shown.current = view;
  }

  return (
    <LongList
      data={rows}
      keyExtractor={String}
      firstIndex={firstIndex}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={follow}
      {...listProps}
    />
  );
}

/**
 * A long text whose `rows` are rising numbers. It opens at `firstRow`, and tells `onRead` the
 * `{ first, last }` rows in view as the user scrolls; on a visit, only once they have read on past
 * the opening screen. `look` names whatever else decides the rows and their heights.
 */
export default function PassageList({ firstRow, isVisit, look, onRead, ...listProps }) {
  const { width, fontScale } = useWindowDimensions();
  const place = useRef(firstRow);
  const readsFrom = useRef(isVisit ? null : 0);

  function open({ last }) {
    readsFrom.current ??= last + 1;
  }

  function move(view) {
    place.current = view.first;
    if (view.first < readsFrom.current) return;
    readsFrom.current = 0;
    onRead(view);
  }

  return (
    <ListFrom
      // When every row's height changes, the list starts again from the place.
      key={`${width} ${fontScale} ${look}`}
      getRow={() => place.current}
      onOpen={open}
      onMove={move}
      {...listProps}
    />
  );
}
