import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** Hermes keeps the zone of its launch in `Date` and `Intl`, so the system is asked instead. */
export const deviceZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** A browser does not say, and gets 24 hours. */
export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;

/**
 * Calls `onTick` at each whole multiple of `stepMs`, and on each return to the foreground. In the
 * background no timer runs. Returns a function that stops it.
 */
export function watchClock(stepMs, onTick) {
  let timer;
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
  }
  function tick() {
    wait();
    onTick();
  }
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') tick();
    else if (state === 'background') clearTimeout(timer);
  });
  if (AppState.currentState !== 'background') wait();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
