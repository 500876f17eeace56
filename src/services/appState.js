import { AppState } from 'react-native';

/** Calls `callback` each time that the app returns to the front. Returns a function that stops it. */
export function watchForeground(callback) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => subscription.remove();
}
