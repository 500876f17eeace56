import { partsOf, weekdayOf } from './civilDate.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './units.js';
import { wallClockIn, zoneOffset } from './zone.js';

const timeOfDay = (instant) => new Date(instant).toISOString().slice(11, 19);

/** Such as "Wednesday, 6 January 2027". */
export function formatCivilDate(t, civilDate) {
  const { year, month, day } = partsOf(civilDate);
  return t('date.full', {
    weekday: t(`date.weekday.${weekdayOf(civilDate)}`),
    day,
    month: t(`date.month.${month}`),
    year,
  });
}

/** Such as "15:38" or "3:38 PM". */
export function formatClock(instant, zone, uses24Hours) {
  const [hour, minute] = timeOfDay(wallClockIn(instant, zone)).split(':');
  if (uses24Hours) return `${hour}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** A wait as hh:mm:ss. */
export function formatCountdown(milliseconds) {
  const seconds = Math.max(0, Math.ceil(milliseconds / SECOND_MS));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

const AGE_UNITS = Object.entries({ days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS });

/** Such as "3 days ago", and never less than a minute. */
export function formatAge(t, milliseconds) {
  const age = Math.max(milliseconds, MINUTE_MS);
  const [unit, length] = AGE_UNITS.find((entry) => age >= entry[1]);
  return t(`date.ago.${unit}`, { count: Math.floor(age / length) });
}

/** Such as "UTC+05:30". */
export function formatZoneOffset(instant, zone) {
  const offset = zoneOffset(instant, zone);
  return `UTC${offset < 0 ? '−' : '+'}${timeOfDay(Math.abs(offset)).slice(0, 5)}`;
}
