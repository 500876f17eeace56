import { useMemo } from 'react';
import * as v from 'valibot';
import { watchForeground } from '../services/appState';
import { fetchJson } from '../services/backend';
import { OFFSETS, shiftedCalendar, sightedCalendar, sightingsSchema } from '../utils/hijri/adjust';
import { hijriDateIn } from '../utils/hijri/convert';
import { createPersistedStore } from './persistence/stores';
import { useZone } from './today';

const MAX_SIGHTINGS_BYTES = 256 * 1024;

/** The user's own offset. Null is "Automatic": follow the published sightings. */
export const useHijriOffset = createPersistedStore({
  key: 'hijriOffset',
  schema: v.object({ offsetDays: v.nullable(v.picklist(OFFSETS)) }),
  defaults: { offsetDays: null },
});

const useSightings = createPersistedStore({
  key: 'hijriSightings',
  schema: v.object({ sightings: sightingsSchema }),
  defaults: { sightings: [] },
});

async function refreshSightings(signal) {
  const published = await fetchJson('/hijri.json', { maxBytes: MAX_SIGHTINGS_BYTES, signal });
  const sightings = v.parse(sightingsSchema, published);
  const changed = JSON.stringify(sightings) !== JSON.stringify(useSightings.getState().sightings);
  if (changed) useSightings.setState({ sightings });
}

/** Asks for the sightings now and on each return to the app. Returns a function that stops it. */
export function startCalendar() {
  const requests = new AbortController();
  // The file is optional and the app works offline, so after any failure the last good copy stays.
  const refresh = () => refreshSightings(requests.signal).catch(() => {});
  const stopWatching = watchForeground(refresh);
  refresh();
  return () => {
    stopWatching();
    requests.abort();
  };
}

/** The calendar that the user follows. */
export function useHijriCalendar() {
  const offsetDays = useHijriOffset((state) => state.offsetDays);
  const sightings = useSightings((state) => state.sightings);
  const timezone = useZone();
  return useMemo(
    () =>
      offsetDays === null ? sightedCalendar(sightings, timezone) : shiftedCalendar(offsetDays),
    [offsetDays, sightings, timezone],
  );
}

/** The `{ year, month, day }` of a `YYYY-MM-DD` date for this user, or null outside the table. */
export const useHijriDate = (civilDate) => hijriDateIn(useHijriCalendar(), civilDate);
