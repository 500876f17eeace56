import { atan2, tan } from '../angles.js';
import { toHijri } from '../hijri/convert.js';
import { assertCoordinates } from '../location/coordinates.js';
import { isCivilDate, utcMidnightOf } from '../time/civilDate.js';
import { DAY_MS, MINUTE_MS } from '../time/units.js';
import { zoneOffset } from '../time/zone.js';
import { ASR_SCHOOLS, METHOD_IDS, METHODS, SHADOW_FACTORS } from './methods.js';
import { byTimeName, TIME_NAMES } from './names.js';
import { nightAfter, roundToMinute } from './night.js';
import { solarNoon, sunAltitude, sunCrossing } from './sun.js';

export const MAX_OFFSET_MINUTES = 30;
const IMSAK_MINUTES = 10;
export const RAMADAN = 9;
/** Below this altitude at noon, the sun casts no shadow that could be measured. */
const LOWEST_SHADOW_SUN = 0.5;

function assertOneOf(what, value, choices) {
  if (choices.includes(value)) return;
  throw new RangeError(`Unknown ${what}: ${value}. Choose from ${choices.join(', ')}`);
}

function assertInput({ date, lat, lon, method, asrSchool, offsets }) {
  if (!isCivilDate(date)) throw new RangeError(`Not a date in the form YYYY-MM-DD: ${date}`);
  assertCoordinates(lat, lon);
  assertOneOf('method', method, METHOD_IDS);
  assertOneOf('Asr school', asrSchool, ASR_SCHOOLS);
  for (const [name, minutes] of Object.entries(offsets)) {
    assertOneOf('time', name, TIME_NAMES);
    if (!Number.isInteger(minutes) || Math.abs(minutes) > MAX_OFFSET_MINUTES) {
      throw new RangeError(`An offset is whole minutes within ±${MAX_OFFSET_MINUTES}: ${minutes}`);
    }
  }
}

/** The mean noon nearest to 12:00 on the zone's clocks, which may lie across the date line. */
function meanNoonOf(date, lon, timezone) {
  const utcNoon = utcMidnightOf(date) + DAY_MS / 2;
  const meanNoon = utcNoon - (lon / 360) * DAY_MS;
  const clockNoon = utcNoon - zoneOffset(utcNoon, timezone);
  return meanNoon + Math.round((clockNoon - meanNoon) / DAY_MS) * DAY_MS;
}

/** When a shadow has grown from its length at noon by `factor` heights, or null without one. */
function asrAfter(noon, sunset, point, factor) {
  const noonAltitude = sunAltitude(noon, point);
  if (noonAltitude < LOWEST_SHADOW_SUN) return null;
  return sunCrossing(atan2(1, factor + tan(90 - noonAltitude)), noon, sunset, point);
}

/** The minutes by which a time is moved. Imsak also moves with Fajr. */
export const offsetOf = (name, offsets) =>
  (offsets[name] ?? 0) + (name === 'imsak' ? offsetOf('fajr', offsets) : 0);

/**
 * The times of a civil date at a place, as epoch milliseconds on whole minutes. `estimated` names
 * those whose angle the sun never reaches. `polar` says that they are the times of the nearest
 * latitude with a sunrise and a sunset, and `ramadanIsha` that Isha has its Ramadan delay.
 */
export function prayerTimes({
  date,
  lat,
  lon,
  timezone,
  method,
  asrSchool = METHODS[method]?.asrSchool ?? 'standard',
  offsets = {},
}) {
  assertInput({ date, lat, lon, method, asrSchool, offsets });
  const rules = METHODS[method];
  const ramadanIsha = 'ramadanIshaMinutes' in rules && toHijri(date)?.month === RAMADAN;
  const ishaMinutes = ramadanIsha ? rules.ramadanIshaMinutes : rules.ishaMinutes;

  const meanNoon = meanNoonOf(date, lon, timezone);
  const lastNight = nightAfter(meanNoon - DAY_MS, { lat, lon }, rules);
  const tonight = nightAfter(meanNoon, { lat, lon }, rules, ishaMinutes);
  const dhuhr = solarNoon(meanNoon, lon);
  const { sunset, maghrib, isha } = tonight;
  const asr = asrAfter(dhuhr, sunset, { lat: tonight.lat, lon }, SHADOW_FACTORS[asrSchool]);

  const exact = {
    imsak: lastNight.fajr - IMSAK_MINUTES * MINUTE_MS,
    fajr: lastNight.fajr,
    sunrise: lastNight.sunrise,
    dhuhr,
    asr: asr ?? (dhuhr + sunset) / 2,
    sunset,
    maghrib,
    isha,
    midnight: (sunset + (rules.tradition === 'shia' ? tonight.fajr : tonight.sunrise)) / 2,
  };
  const isEstimated = {
    fajr: lastNight.lat !== lat || lastNight.estimated.includes('fajr'),
    sunrise: lastNight.lat !== lat,
    asr: tonight.lat !== lat || asr === null,
    sunset: tonight.lat !== lat,
    maghrib: tonight.lat !== lat || tonight.estimated.includes('maghrib'),
    isha: tonight.lat !== lat || tonight.estimated.includes('isha'),
  };

  return {
    times: byTimeName((name) => roundToMinute(exact[name]) + offsetOf(name, offsets) * MINUTE_MS),
    estimated: TIME_NAMES.filter((name) => isEstimated[name]),
    polar: isEstimated.sunrise || isEstimated.sunset,
    ramadanIsha,
  };
}
