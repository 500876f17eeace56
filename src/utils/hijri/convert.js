import { HIJRI_OFFSET, MONTH_STARTS } from '@tabby_ai/hijri-converter/dist/_lib/ummalqura.js';
import { clamp } from '../numbers.js';
import { isCivilDate, utcDateOf, utcMidnightOf } from '../time/civilDate.js';
import { DAY_MS } from '../time/units.js';

/** The package counts reduced Julian days, in which 1970-01-01 is this one. */
const EPOCH_DAY = 40_588;
const MEAN_MONTH_DAYS = 29.5306;

/**
 * A calendar is the first day of each month from Muharram 1343, in days since 1970, followed by
 * the day after its last month. This one is the Umm al-Qura table, which ends with 1500.
 */
export const UMM_AL_QURA = MONTH_STARTS.map((day) => day - EPOCH_DAY);

export const LAST_MONTH_INDEX = UMM_AL_QURA.length - 2;

/** A month's place in a calendar. */
export const monthIndex = ({ year, month }) => (year - 1) * 12 + month - 1 - HIJRI_OFFSET;

export function monthAt(index) {
  const months = index + HIJRI_OFFSET;
  return { year: Math.floor(months / 12) + 1, month: (months % 12) + 1 };
}

/** The month that holds a day, or the nearest that the calendar has. */
function indexOfDay(calendar, day) {
  // The mean month finds the place to within one.
  const guess = Math.floor((day - calendar[0]) / MEAN_MONTH_DAYS) + 1;
  let index = clamp(guess, 0, LAST_MONTH_INDEX);
  while (index > 0 && calendar[index] > day) index--;
  return index;
}

function dateOfDay(calendar, day) {
  if (day < calendar[0] || day >= calendar.at(-1)) return null;
  const index = indexOfDay(calendar, day);
  return { ...monthAt(index), day: day - calendar[index] + 1 };
}

function dayNumber(civilDate) {
  if (!isCivilDate(civilDate)) throw new RangeError(`Not a YYYY-MM-DD date: ${civilDate}`);
  return utcMidnightOf(civilDate) / DAY_MS;
}

export const nearestMonthIndex = (calendar, civilDate) =>
  indexOfDay(calendar, dayNumber(civilDate));

/** The civil date of each day of a month. */
export function civilDatesOfMonth(calendar, index) {
  const length = calendar[index + 1] - calendar[index];
  return Array.from({ length }, (_, day) => utcDateOf((calendar[index] + day) * DAY_MS));
}

/** The `{ year, month, day }` of a `YYYY-MM-DD` date in a calendar, or null outside it. */
export const hijriDateIn = (calendar, civilDate) => dateOfDay(calendar, dayNumber(civilDate));

/** The Umm al-Qura date, `offsetDays` later. It is null outside the table. */
export function toHijri(civilDate, offsetDays = 0) {
  if (!Number.isInteger(offsetDays)) throw new RangeError(`Not a number of days: ${offsetDays}`);
  return dateOfDay(UMM_AL_QURA, dayNumber(civilDate) + offsetDays);
}
