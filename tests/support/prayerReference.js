import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SHARED_DIR } from '../../scripts/paths.js';
import { prayerTimes } from '../../src/utils/prayer/times.js';
import { utcMidnightOf } from '../../src/utils/time/civilDate.js';
import { wallClockIn } from '../../src/utils/time/zone.js';

const FOLDER = path.join(SHARED_DIR, 'reference');
const read = (name) => JSON.parse(readFileSync(path.join(FOLDER, name), 'utf8'));

export const hasReference = existsSync(FOLDER);

/** Each day of the ephemeris, with what the app `computed` and its `gaps` in seconds. */
export const ephemerisDays = () =>
  read('prayer-times.json').map((day) => {
    const computed = prayerTimes(day);
    const gaps = Object.entries(day.times).map(
      ([name, time]) => Math.abs(computed.times[name] - Date.parse(time)) / 1000,
    );
    return { ...day, computed, gaps };
  });

export const TIMETABLES = { 'Makkah-UmmAlQura': 'ummAlQura', 'Tehran-Tehran': 'ithnaAshari' };

/** How many minutes the app is from each time that a timetable published. */
export function timetableGaps(name) {
  const { params, source, times: days } = read(`timetables/${name}.json`);
  const { latitude: lat, longitude: lon, timezone } = params;
  // Where the file's times were adjusted, `source` has the published ones, in the same order.
  const published = source.map((line) => line.match(/\d+:\d+/g)).filter(Boolean);
  return days.flatMap(({ date, ...listed }, day) => {
    const { times } = prayerTimes({ date, lat, lon, timezone, method: TIMETABLES[name] });
    return Object.entries(listed).map(([prayer, text], column) => {
      const [hour, minute] = (published[day]?.[column] ?? text).match(/\d+/g).map(Number);
      const expected = ((hour % 12) + (text.endsWith('PM') ? 12 : 0)) * 60 + minute;
      return Math.abs(
        (wallClockIn(times[prayer], timezone) - utcMidnightOf(date)) / 60_000 - expected,
      );
    });
  });
}
