import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { sightingsSchema } from '../src/utils/hijri/adjust.js';
import { isKnownZone } from '../src/utils/time/zone.js';

const EXPECTED = {
  monthKey: 'a Hijri month in quotes, such as "1448-09"',
  offsetDays: 'a whole number from -2 to 2, without quotes',
  timezones: 'a list of one or more IANA names, such as ["Asia/Karachi"]',
};

/** Intl takes a name in any case, and the app matches it exactly. */
function isZoneName(zone) {
  if (!isKnownZone(zone) || /(^|\/)[a-z]/.test(zone)) return false;
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
  return timeZone === zone || timeZone.toLowerCase() !== zone.toLowerCase();
}

// Stricter than the app, where a misspelt "timezones" would move the month in every country.
const schema = v.array(
  v.strictObject({
    ...sightingsSchema.item.entries,
    timezones: v.optional(v.pipe(v.array(v.pipe(v.string(), v.check(isZoneName))), v.nonEmpty())),
  }),
);

function describe({ path: [entry, field] = [], input }) {
  if (!field) return 'it must be a list of entries, each in { }';
  const place = `in entry ${entry.key + 1}, "${field.key}"`;
  if (!Object.hasOwn(EXPECTED, field.key)) {
    return `${place} is not a field; use ${Object.keys(EXPECTED).join(', ')}`;
  }
  return `${place} must be ${EXPECTED[field.key]}, and has ${JSON.stringify(input) ?? 'nothing'}`;
}

/** The entries of a library's hijri.json, or none without one. Throws with its first mistake. */
export async function readSightings(libraryDir) {
  try {
    const text = new TextDecoder().decode(await readFile(path.join(libraryDir, 'hijri.json')));
    return v.parse(schema, JSON.parse(text), { abortEarly: true });
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    const cause =
      error instanceof SyntaxError
        ? `it is not JSON in UTF-8 (${error.message.replace(/\s+/g, ' ')})`
        : (error.code ?? describe(error.issues[0]));
    throw new Error(`hijri.json cannot be used: ${cause}.`);
  }
}
