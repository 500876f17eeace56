import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * A store's state, for a screen that stays mounted under the Reader. It does not follow each page
 * turn or bookmark there, and catches up on its return.
 */
export default function useWhileFocused(store) {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange) => (isFocused ? store.subscribe(onChange) : () => {}),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
