import * as v from 'valibot';
import { clamp } from '../numbers.js';
import { monthIndex, UMM_AL_QURA } from './convert.js';

export const OFFSETS = [-2, -1, 0, 1, 2];
const SHORT_MONTH = 29;
const LONG_MONTH = 30;

/** The backend's /hijri.json. */
export const sightingsSchema = v.array(
  v.object({
    monthKey: v.pipe(v.string(), v.regex(/^(14\d\d|1500)-(0[1-9]|1[0-2])$/)),
    offsetDays: v.picklist(OFFSETS),
    timezones: v.optional(v.array(v.string())),
  }),
);

/** The table with every Hijri date `offsetDays` later. */
export const shiftedCalendar = (offsetDays) => UMM_AL_QURA.map((start) => start - offsetDays);

/** The day nearest to `day` on which month `index` can begin, given another month's start. */
function nearestPossible(day, index, fixed) {
  if (!fixed) return day;
  const bounds = [SHORT_MONTH, LONG_MONTH].map((days) => fixed.day + (index - fixed.index) * days);
  return clamp(day, Math.min(...bounds), Math.max(...bounds));
}

/** The month starts that the sightings fix in a zone, in order. */
function fixedStarts(sightings, timezone) {
  const everywhere = sightings.filter(({ timezones }) => !timezones);
  const local = sightings.filter(({ timezones }) => timezones?.includes(timezone));
  const offsets = new Map([...everywhere, ...local].map((it) => [it.monthKey, it.offsetDays]));
  const starts = [];
  for (const monthKey of [...offsets.keys()].sort()) {
    const [year, month] = monthKey.split('-').map(Number);
    const index = monthIndex({ year, month });
    // A sighting that contradicts an earlier one gives way.
    const day = nearestPossible(UMM_AL_QURA[index] - offsets.get(monthKey), index, starts.at(-1));
    starts.push({ index, day });
  }
  return starts;
}

/**
 * The table with the published sightings of a zone. Each moves the start of its month, and the
 * months around it move only as far as they must to last 29 or 30 days.
 */
export function sightedCalendar(sightings, timezone) {
  const fixed = fixedStarts(sightings, timezone);
  let next = 0;
  return UMM_AL_QURA.map((start, index) => {
    if (fixed[next]?.index < index) next++;
    return nearestPossible(nearestPossible(start, index, fixed[next - 1]), index, fixed[next]);
  });
}
