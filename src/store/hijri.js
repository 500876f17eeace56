import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import * as v from 'valibot';
import { OFFSETS, shiftedCalendar, sightedCalendar, sightingsSchema } from '../utils/hijri/adjust';
import { hijriDateIn } from '../utils/hijri/convert';
import { createPersistedStore } from './persistence/stores';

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

/** The calendar that the user follows. */
export function useHijriCalendar() {
  const offsetDays = useHijriOffset((state) => state.offsetDays);
  const sightings = useSightings((state) => state.sightings);
  const timezone = useCalendars()[0].timeZone;
  return useMemo(
    () =>
      offsetDays === null ? sightedCalendar(sightings, timezone) : shiftedCalendar(offsetDays),
    [offsetDays, sightings, timezone],
  );
}

/** The `{ year, month, day }` of a `YYYY-MM-DD` date for this user, or null outside the table. */
export const useHijriDate = (civilDate) => hijriDateIn(useHijriCalendar(), civilDate);
