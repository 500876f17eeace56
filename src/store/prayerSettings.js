import { useMemo } from 'react';
import * as v from 'valibot';
import { ALARM_PRAYERS } from '../utils/prayer/alertPlan';
import { ASR_SCHOOLS, METHOD_IDS } from '../utils/prayer/methods';
import { byTimeName, PRAYER_NAMES } from '../utils/prayer/names';
import { MAX_OFFSET_MINUTES } from '../utils/prayer/times';
import { wholeNumber } from '../utils/wholeNumber';
import { useLocation } from './location';
import { createPersistedStore } from './persistence/stores';

export const MAX_REMINDER_MINUTES = 60;

/** `method` is null until the user picks one. A null voice follows the method's tradition. */
export const usePrayerSettings = createPersistedStore({
  key: 'prayerSettings',
  schema: v.object({
    method: v.nullable(v.picklist(METHOD_IDS)),
    asrSchool: v.picklist(ASR_SCHOOLS),
    offsets: v.strictObject(byTimeName(() => wholeNumber(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES))),
    alertsOn: v.object(byTimeName(() => v.boolean())),
    voiceId: v.nullable(v.string()),
    fajrVoiceId: v.nullable(v.string()),
    reminderMin: wholeNumber(0, MAX_REMINDER_MINUTES),
    alarmFor: v.picklist(Object.keys(ALARM_PRAYERS)),
  }),
  defaults: {
    method: null,
    asrSchool: 'standard',
    offsets: byTimeName(() => 0),
    alertsOn: byTimeName((name) => PRAYER_NAMES.includes(name)),
    voiceId: null,
    fajrVoiceId: null,
    reminderMin: 0,
    alarmFor: 'fajr',
  },
});

export function toggleAlert(name) {
  usePrayerSettings.setState(({ alertsOn }) => ({
    alertsOn: { ...alertsOn, [name]: !alertsOn[name] },
  }));
}

/** All that decides the times but the date, or null without a place and a method. */
export function prayerInputsOf(place, { method, asrSchool, offsets }) {
  if (!place || !method) return null;
  return { lat: place.lat, lon: place.lon, timezone: place.timezone, method, asrSchool, offsets };
}

export function usePrayerInputs() {
  const place = useLocation((state) => state.place);
  const method = usePrayerSettings((state) => state.method);
  const asrSchool = usePrayerSettings((state) => state.asrSchool);
  const offsets = usePrayerSettings((state) => state.offsets);
  return useMemo(
    () => prayerInputsOf(place, { method, asrSchool, offsets }),
    [place, method, asrSchool, offsets],
  );
}
