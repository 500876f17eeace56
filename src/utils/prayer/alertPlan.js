import { DAY_MS, MINUTE_MS } from '../time/units.js';
import { timesAfter } from './days.js';
import { PRAYER_NAMES } from './names.js';

const DAYS_AHEAD = 7;
/** iOS keeps no more pending notifications than this. */
const MAX_ALERTS = 64;

/**
 * The alerts to schedule, soonest first: `{ id, name, at, minutesBefore, voiceId }`. An id is the
 * same in every plan. `minutesBefore` is 0 except in a reminder. A null voice is the ordinary tone.
 */
export function planAlerts({ inputs, alertsOn, reminderMin, voices, now }) {
  const isAzan = ({ name, minutesBefore }) => minutesBefore === 0 && PRAYER_NAMES.includes(name);
  const voiceOf = (alert) =>
    isAzan(alert) ? voices[alert.name === 'fajr' ? 'fajr' : 'other'] : null;

  const alerts = timesAfter(inputs, now, DAYS_AHEAD)
    .filter(({ name }) => alertsOn[name])
    .flatMap(({ date, name, at }) =>
      [...new Set([reminderMin, 0])].map((minutesBefore) => ({
        id: `${date}-${name}${minutesBefore ? '-reminder' : ''}`,
        name,
        at: at - minutesBefore * MINUTE_MS,
        minutesBefore,
      })),
    )
    .filter(({ at }) => at > now && at <= now + DAYS_AHEAD * DAY_MS);

  // A tone in the same minute, such as Sunset's at a Sunni Maghrib, would cut the azan off.
  const azanTimes = new Set(alerts.filter(isAzan).map(({ at }) => at));
  return alerts
    .filter((alert) => isAzan(alert) || !azanTimes.has(alert.at))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_ALERTS)
    .map((alert) => ({ ...alert, voiceId: voiceOf(alert) }));
}
