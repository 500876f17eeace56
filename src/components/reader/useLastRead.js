import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { usePositions } from '../../store/positions';
import { useShelf } from '../../store/shelf';

/** The `{ volumeId, page }` last read in a downloaded volume, or undefined. */
export default function useLastRead() {
  const shelf = useShelf();
  const isFocused = useIsFocused();
  // A screen that lies under the Reader does not follow each page turn. It catches up on its return.
  const subscribe = useCallback(
    (onChange) => (isFocused ? usePositions.subscribe(onChange) : () => {}),
    [isFocused],
  );
  const positions = useSyncExternalStore(subscribe, usePositions.getState);
  const [volumeId] = Object.keys(positions)
    .filter((id) => shelf[id])
    .sort((a, b) => positions[b].updatedAt - positions[a].updatedAt);
  return volumeId && { volumeId, page: positions[volumeId].page };
}
