import { utcDateOf } from './civilDate.js';
import { SECOND_MS } from './units.js';

/** Phones throw on zone names that their system lacks. These older names keep the same clock. */
const OLDER_NAMES = new Map([
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
]);

export const olderNameOf = (zone) => OLDER_NAMES.get(zone);

const NUMERIC_PARTS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};

const formatters = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC_PARTS, timeZone });
  } catch {
    return olderNameOf(timeZone) ? createFormatter(olderNameOf(timeZone)) : null;
  }
}

function formatterOf(zone) {
  if (!formatters.has(zone)) formatters.set(zone, createFormatter(zone));
  return formatters.get(zone);
}

export const isKnownZone = (zone) => typeof zone === 'string' && formatterOf(zone) !== null;

/** What a clock in the zone reads, as the instant at which a UTC clock reads the same. */
export function wallClockIn(instant, zone) {
  if (!isKnownZone(zone)) throw new RangeError(`Unknown time zone: ${zone}`);
  const [month, day, year, hour, minute, second] = formatterOf(zone).format(instant).match(/\d+/g);
  // Some engines write the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export const zoneOffset = (instant, zone) =>
  wallClockIn(instant, zone) - Math.floor(instant / SECOND_MS) * SECOND_MS;

export const civilDateIn = (instant, zone) => utcDateOf(wallClockIn(instant, zone));
