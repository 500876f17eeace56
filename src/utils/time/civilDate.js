// A civil date is the text YYYY-MM-DD. It belongs to no time zone, and sorts as text.
import { DAY_MS } from './units.js';

export const utcMidnightOf = (civilDate) => Date.parse(`${civilDate}T00:00:00Z`);

export const utcDateOf = (instant) => new Date(instant).toISOString().slice(0, 10);

/** Whether the text is a date that exists: 2027-02-30 is not. */
export function isCivilDate(text) {
  const midnight = utcMidnightOf(text);
  return Number.isFinite(midnight) && utcDateOf(midnight) === text;
}

export const addDays = (civilDate, days) => utcDateOf(utcMidnightOf(civilDate) + days * DAY_MS);

/** Sunday is 0. */
export const weekdayOf = (civilDate) => new Date(utcMidnightOf(civilDate)).getUTCDay();

export function partsOf(civilDate) {
  const [year, month, day] = civilDate.split('-').map(Number);
  return { year, month, day };
}
