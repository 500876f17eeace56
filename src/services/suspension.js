import { AppState } from 'react-native';

/**
 * Reports true when the system may stop the app's code and connections, and false on waking. iOS
 * is 'inactive' on its way out, and may put off any transfer that is started later than that.
 */
export function watchSuspension(onChange) {
  const report = (state) => onChange(state === 'background' || state === 'inactive');
  const subscription = AppState.addEventListener('change', report);
  report(AppState.currentState);
  return () => subscription.remove();
}
