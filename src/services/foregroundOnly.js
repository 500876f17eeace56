import { AppState } from 'react-native';

/**
 * Runs `start` whenever the app comes into view, and the function that it returns whenever the app
 * leaves it. Returns a function that ends this for good.
 */
export function foregroundOnly(start) {
  let stop = null;
  function follow(state) {
    if (state !== 'background') {
      stop ??= start();
    } else {
      stop?.();
      stop = null;
    }
  }
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    follow('background');
  };
}
