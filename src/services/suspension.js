import { AppState } from 'react-native';

/** Reports true when the system may stop the app's code and connections, and false on waking. */
export function watchSuspension(onChange) {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state === 'background'),
  );
  return () => subscription.remove();
}
