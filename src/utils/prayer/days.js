// `inputs` is everything that `prayerTimes` takes but the date.
import { addDays } from '../time/civilDate.js';
import { civilDateIn } from '../time/zone.js';
import { PRAYER_NAMES, TIME_NAMES } from './names.js';
import { prayerTimes } from './times.js';

const MAX_CACHED_DAYS = 64;
const cache = new Map();

/** `prayerTimes`, remembered by every input. */
export function prayerDay(inputs, date) {
  const key = JSON.stringify([date, inputs]);
  if (!cache.has(key)) {
    if (cache.size >= MAX_CACHED_DAYS) cache.clear();
    cache.set(key, prayerTimes({ ...inputs, date }));
  }
  return cache.get(key);
}

/**
 * Every `{ date, name, at }` after `now`, soonest first, through `daysAhead` days after today.
 * It starts from yesterday, whose Isha and Midnight may fall after 00:00.
 */
export function timesAfter(inputs, now, daysAhead) {
  const today = civilDateIn(now, inputs.timezone);
  return Array.from({ length: daysAhead + 2 }, (_, index) => addDays(today, index - 1))
    .flatMap((date) => {
      const { times } = prayerDay(inputs, date);
      return TIME_NAMES.map((name) => ({ date, name, at: times[name] }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}

export const nextPrayer = (inputs, now) =>
  timesAfter(inputs, now, 1).find(({ name }) => PRAYER_NAMES.includes(name));

/** A Hijri day begins at Maghrib, so the current one belongs to the date of the next Maghrib. */
export const hijriCivilDateAt = (inputs, now) =>
  timesAfter(inputs, now, 2).find(({ name }) => name === 'maghrib').date;
