import { HIJRI_OFFSET, MONTH_STARTS } from '@tabby_ai/hijri-converter/dist/_lib/ummalqura.js';

const DAY_MS = 86_400_000;
/** The package counts reduced Julian days, in which 1970-01-01 is this one. */
const EPOCH_DAY = 40_588;

/**
 * A calendar is the first day of each month from Muharram 1343, in days since 1970, followed by
 * the day after its last month. This one is the Umm al-Qura table, which ends with 1500.
 */
export const UMM_AL_QURA = MONTH_STARTS.map((day) => day - EPOCH_DAY);

/** A month's place in a calendar. */
export const monthIndex = ({ year, month }) => (year - 1) * 12 + month - 1 - HIJRI_OFFSET;

export function monthAt(index) {
  const months = index + HIJRI_OFFSET;
  return { year: Math.floor(months / 12) + 1, month: (months % 12) + 1 };
}

function dateOfDay(calendar, day) {
  if (!(day >= calendar[0] && day < calendar.at(-1))) return null;
  // The mean month finds the place to within one.
  let index = Math.floor((day - calendar[0]) / 29.5306) + 1;
  while (!(calendar[index] <= day)) index--;
  return { ...monthAt(index), day: day - calendar[index] + 1 };
}

const dayNumber = (civilDate) => Date.parse(`${civilDate}T00:00:00Z`) / DAY_MS;

/** The `{ year, month, day }` of a `YYYY-MM-DD` date in a calendar, or null outside it. */
export const hijriDateIn = (calendar, civilDate) => dateOfDay(calendar, dayNumber(civilDate));

/** The Umm al-Qura date, `offsetDays` later. It is null outside the table. */
export const toHijri = (civilDate, offsetDays = 0) =>
  dateOfDay(UMM_AL_QURA, dayNumber(civilDate) + offsetDays);
