import { OCCASIONS } from '../../data/occasions.js';
import { weekdayOf } from '../time/civilDate.js';
import {
  civilDatesOfMonth,
  hijriDateIn,
  LAST_MONTH_INDEX,
  monthAt,
  monthIndex,
  nearestMonthIndex,
} from './convert.js';

const WEEK = 7;
const DAYS_AHEAD = 5;

/** Each `{ civilDate, hijriDate, occasions }` of a calendar's month. */
export function daysOfMonth(calendar, index) {
  const civilDates = civilDatesOfMonth(calendar, index);
  const { year, month } = monthAt(index);
  const occasions = OCCASIONS.filter(({ hijriMonth }) => hijriMonth === month);
  return civilDates.map((civilDate, at) => ({
    civilDate,
    hijriDate: { year, month, day: at + 1 },
    // An occasion on day 30 falls on the last day of a short month.
    occasions: occasions.filter(({ hijriDay }) => Math.min(hijriDay, civilDates.length) === at + 1),
  }));
}

/** One day, as `daysOfMonth` gives it, or null outside the calendar. */
export function dayIn(calendar, civilDate) {
  const hijriDate = hijriDateIn(calendar, civilDate);
  return hijriDate && daysOfMonth(calendar, monthIndex(hijriDate))[hijriDate.day - 1];
}

/** The days with an occasion from `civilDate` on: all of its month's, and at least five. */
export function nextOccasionDays(calendar, civilDate) {
  const comingIn = (index) =>
    daysOfMonth(calendar, index).filter(
      (day) => day.occasions.length > 0 && day.civilDate >= civilDate,
    );
  let index = nearestMonthIndex(calendar, civilDate);
  const days = comingIn(index);
  while (days.length < DAYS_AHEAD && index < LAST_MONTH_INDEX) {
    days.push(...comingIn(++index).slice(0, DAYS_AHEAD - days.length));
  }
  return days;
}

/** The days in rows of seven from Sunday, with null in the empty cells. */
export function weeksOf(days) {
  const lead = weekdayOf(days[0].civilDate);
  return Array.from({ length: Math.ceil((lead + days.length) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (__, weekday) => days[week * WEEK + weekday - lead] ?? null),
  );
}

/** The dates that other accounts give for the same occasion. */
export const otherDatesOf = (occasion) =>
  OCCASIONS.filter((other) => other.id === occasion.id && other !== occasion);
