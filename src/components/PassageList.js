import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import UnevenList from './UnevenList';

/** A passage can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };

function ListFrom({ getIndex, onPlace, ...listProps }) {
  const [index] = useState(getIndex);
  // FlatList throws if this function changes.
  const [onViewableItemsChanged] = useState(() => ({ viewableItems: [first] }) => {
    if (first) onPlace(first.index);
  });
  return (
    <UnevenList
      firstIndex={index}
      screenful={6}
      holdsPlace
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      {...listProps}
    />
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
