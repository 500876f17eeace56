import { useCallback, useSyncExternalStore } from 'react';
import { deviceZone, watchClock } from '../services/clock';
import { hijriCivilDateAt, nextPrayer } from '../utils/prayer/days';
import { MINUTE_MS } from '../utils/time/units';
import { civilDateIn } from '../utils/time/zone';
import { useLocation } from './location';
import { usePrayerInputs } from './prayerSettings';

/**
 * A primitive that `read` derives from the time. It is read again at each step, and the component
 * renders only when it changes. Prayer times and midnight fall on the default steps.
 */
export function useClockValue(read, stepMs = MINUTE_MS) {
  const subscribe = useCallback((onTick) => watchClock(stepMs, onTick), [stepMs]);
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The zone of the user's place, or the device's without one. */
export function useZone() {
  const placeZone = useLocation((state) => state.place?.timezone);
  return useClockValue(() => placeZone ?? deviceZone());
}

/** `hijriCivilDate` is the date whose Hijri day is in force: tomorrow's, after Maghrib. */
export function useToday() {
  const zone = useZone();
  const inputs = usePrayerInputs();
  const civilDate = useClockValue((now) => civilDateIn(now, zone));
  const hijriCivilDate = useClockValue((now) =>
    inputs ? hijriCivilDateAt(inputs, now) : civilDateIn(now, zone),
  );
  return { civilDate, hijriCivilDate };
}

/** The next of the five prayers, as `{ date, name, at }`, or null without `inputs`. */
export function useNextPrayer(inputs) {
  // As text, so that an unchanged answer renders nothing.
  return JSON.parse(useClockValue((now) => JSON.stringify(inputs && nextPrayer(inputs, now))));
}
