import { AlertScheduler } from '../services/alertScheduler';
import { watchForeground } from '../services/appState';
import { deviceZone, watchClock } from '../services/clock';
import { utcDateOf } from '../utils/time/civilDate';
import { MINUTE_MS } from '../utils/time/units';
import { announceAlert, rebuildAlerts } from './alerts';
import { checkPlace, useLocation } from './location';
import { usePrayerSettings } from './prayerSettings';
import { useSettings } from './settings';

/** Calls `onChange` at the start, and when the day or the device's zone changes in the foreground. */
function watchDayAndZone(onChange) {
  let last;
  return watchClock(MINUTE_MS, () => {
    const current = `${utcDateOf(Date.now())} ${deviceZone()}`;
    if (current !== last) onChange();
    last = current;
  });
}

/** Keeps the place and the alerts up to date. Returns a function that stops it. */
export function startPrayer() {
  let checking = null;
  function refresh() {
    rebuildAlerts();
    checking ??= checkPlace({ sparesBattery: true }).finally(() => (checking = null));
  }

  const stops = [
    watchForeground(refresh),
    watchDayAndZone(refresh),
    useLocation.subscribe(rebuildAlerts),
    usePrayerSettings.subscribe(rebuildAlerts),
    useSettings.subscribe(({ uiLang }, before) => uiLang !== before.uiLang && rebuildAlerts()),
    AlertScheduler.watchDue(announceAlert),
  ];
  // A browser tab that opens in the background needs its alerts too.
  rebuildAlerts();
  return () => stops.forEach((stop) => stop());
}
