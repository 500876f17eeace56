import { getCalendars } from 'expo-localization';
import { foregroundOnly } from './foregroundOnly';

/** Hermes keeps the zone of its launch in `Date` and `Intl`, so the system is asked instead. */
export const deviceZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** A browser does not say, and gets 24 hours. */
export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;

/**
 * Calls `onTick` now, at each whole multiple of `stepMs`, and on each return to the foreground. In
 * the background no timer runs. Returns a function that stops it.
 */
export const watchClock = (stepMs, onTick) =>
  foregroundOnly(() => {
    let timer;
    function tick() {
      timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
      onTick();
    }
    tick();
    return () => clearTimeout(timer);
  });
