import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.js';
import { timesAfter } from './days.js';
import { PRAYER_NAMES } from './names.js';

const DAYS_AHEAD = 7;
/** iOS keeps no more pending notifications than this. */
const MAX_ALERTS = 64;
/** A tone within this long of an azan's start would cut it off. */
const AZAN_MINUTES = 5;
/** Alerts that have just sounded still decide which of the coming ones have room. */
const LOOK_BACK_MS = 2 * HOUR_MS;

/** For each choice of the setting, the prayers whose azan sounds as an alarm. */
export const ALARM_PRAYERS = { fajr: ['fajr'], all: PRAYER_NAMES, none: [] };

const isAzan = ({ name, minutesBefore }) => minutesBefore === 0 && PRAYER_NAMES.includes(name);

/** The azans, then the other rows, then the prayers' reminders, then the other rows' reminders. */
const rankOf = ({ name, minutesBefore }) =>
  (minutesBefore ? 2 : 0) + (PRAYER_NAMES.includes(name) ? 0 : 1);

/**
 * Keeps alerts `gapMinutes` apart, the most important first. One that has no room comes as much
 * earlier as it must, as a reminder. An azan moves only for a later prayer's in the same minute.
 */
function spaced(alerts, gapMinutes) {
  const kept = [];

  function crowds(alert, other) {
    const minutes = (alert.at - other.at) / MINUTE_MS;
    if (isAzan(alert)) return minutes === 0;
    return (
      minutes > -gapMinutes && minutes < Math.max(gapMinutes, isAzan(other) ? AZAN_MINUTES : 0)
    );
  }

  // The latest go first, so that a move changes only what comes before it.
  for (const wanted of [...alerts].reverse().sort((a, b) => rankOf(a) - rankOf(b) || b.at - a.at)) {
    const alert = { ...wanted };
    while (kept.some((other) => crowds(alert, other))) {
      alert.at -= MINUTE_MS;
      alert.minutesBefore += 1;
    }
    kept.push(alert);
  }
  return kept.sort((a, b) => a.at - b.at);
}

/**
 * The alerts to schedule, soonest first: `{ id, name, at, minutesBefore, voiceId, isAlarm }`. An id
 * is the same in every plan. `minutesBefore` is 0 for an alert at its row's time. A null voice is
 * the ordinary tone. `gapMinutes` is how far apart the system needs alerts to sound each on time.
 */
export function planAlerts({ inputs, alertsOn, reminderMin, alarmFor, voices, gapMinutes, now }) {
  const wanted = timesAfter(inputs, now - LOOK_BACK_MS, DAYS_AHEAD + 1)
    .filter(({ name }) => alertsOn[name])
    .flatMap(({ date, name, at }) =>
      [...new Set([reminderMin, 0])].map((minutesBefore) => ({
        id: `${date}-${name}${minutesBefore ? '-reminder' : ''}`,
        name,
        at: at - minutesBefore * MINUTE_MS,
        minutesBefore,
      })),
    );
  return spaced(wanted, gapMinutes)
    .filter(({ at }) => at > now && at <= now + DAYS_AHEAD * DAY_MS)
    .slice(0, MAX_ALERTS)
    .map((alert) => ({
      ...alert,
      voiceId: isAzan(alert) ? voices[alert.name === 'fajr' ? 'fajr' : 'other'] : null,
      isAlarm: isAzan(alert) && ALARM_PRAYERS[alarmFor].includes(alert.name),
    }));
}
