import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

/** A passage can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };
const DRAW_DISTANCE = 250;
const FROM_THE_TOP = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 6,
  windowSize: 7,
  maintainVisibleContentPosition: { minIndexForVisible: 0 },
};

function ListFrom({ getIndex, onPlace, ...listProps }) {
  const [index] = useState(getIndex);
  const [settled, setSettled] = useState(false);
  // FlatList throws if this function changes.
  const [onViewableItemsChanged] = useState(() => ({ viewableItems: [first] }) => {
    setSettled(true);
    if (first) onPlace(first.index);
  });
  const shared = { viewabilityConfig: VIEWABILITY, onViewableItemsChanged, ...listProps };
  // FlatList draws its first screen in one pass, but only FlashList can open among uneven rows.
  if (index === 0) return <FlatList {...FROM_THE_TOP} {...shared} />;
  // Rows beyond the screen wait, so that they do not delay the first frame.
  return (
    <FlashList initialScrollIndex={index} drawDistance={settled ? DRAW_DISTANCE : 0} {...shared} />
  );
}

/**
 * A long text that opens at `firstIndex`, and tells `onPlace` the first row in view. It holds that
 * row while others change size, which needs a `keyExtractor`. `onPlace` is read once.
 */
export default function PassageList({ firstIndex = 0, onPlace, ...listProps }) {
  const { width } = useWindowDimensions();
  const place = useRef(firstIndex);

  function keepPlace(index) {
    place.current = index;
    onPlace?.(index);
  }

  return (
    <ListFrom
      // A new width changes every row's height, so the list starts again from the place.
      key={width}
      getIndex={() => place.current}
      onPlace={keepPlace}
      {...listProps}
    />
  );
}
