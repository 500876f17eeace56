import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** A passage can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };
/** The phones' default. A browser's is twice this, which delays the first frame. */
const DRAW_DISTANCE = 250;

function ListFrom({ getIndex, ...listProps }) {
  const [index] = useState(getIndex);
  // No index, for the first row, leaves the list's header in view.
  return <FlashList initialScrollIndex={index || undefined} {...listProps} />;
}

/**
 * A long text that opens at `firstIndex`, and tells `onPlace` the first row in view. It holds that
 * row while others change size, which needs a `keyExtractor`.
 */
export default function PassageList({ firstIndex = 0, onPlace, ...listProps }) {
  const { width } = useWindowDimensions();
  const place = useRef(firstIndex);

  function keepPlace({ viewableItems: [first] }) {
    if (!first) return;
    place.current = first.index;
    onPlace?.(first.index);
  }

  return (
    <ListFrom
      // A new width changes every row's height, so the list starts again from the place.
      key={width}
      getIndex={() => place.current}
      drawDistance={DRAW_DISTANCE}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={keepPlace}
      {...listProps}
    />
  );
}
