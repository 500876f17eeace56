import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** A passage can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };
const DRAW_DISTANCE = 250;

function ListFrom({ getIndex, onPlace, ...listProps }) {
  const [index] = useState(getIndex);
  const [settled, setSettled] = useState(false);
  return (
    <FlashList
      // No index, for the first row, leaves the list's header in view.
      initialScrollIndex={index || undefined}
      // Rows beyond the screen wait, so that they do not delay the first frame.
      drawDistance={settled ? DRAW_DISTANCE : 0}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        setSettled(true);
        if (first) onPlace(first.index);
      }}
      {...listProps}
    />
  );
}

/**
 * A long text that opens at `firstIndex`, and tells `onPlace` the first row in view. It holds that
 * row while others change size, which needs a `keyExtractor`.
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
