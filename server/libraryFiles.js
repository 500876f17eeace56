// The two files of a library that people also write by hand.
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

/** A JSON file's value, or `[]` without the file. Throws with the cause. */
async function readList(file) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return JSON.parse(text);
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    if (error.syscall) throw error;
    if (text === undefined) throw new Error('it is not UTF-8 text; save it as UTF-8');
    throw new Error(`it is not JSON (${error.message.replace(/\s+/g, ' ')})`);
  }
}

/** The entries of a library's hijri.json, or none without one. Throws with its first mistake. */
export async function readSightings(libraryDir) {
  try {
    const entries = await readList(path.join(libraryDir, 'hijri.json'));
    return v.parse(schema, entries, { abortEarly: true });
  } catch (error) {
    const cause = error.issues ? describe(error.issues[0]) : (error.code ?? error.message);
    throw new Error(`hijri.json cannot be used: ${cause}.`);
  }
}

/** The books of a library as they are written, or none where there is no catalog yet. */
export async function readCatalog(libraryDir) {
  const file = path.join(libraryDir, 'catalog.json');
  try {
    const books = await readList(file);
    if (!Array.isArray(books)) throw new Error('it is not a list of books');
    const isRecord = (value) => value?.constructor === Object;
    const at = books.findIndex((book) => !book?.volumes?.every?.(isRecord));
    if (at >= 0) throw new Error(`entry ${at + 1} has no list of "volumes", each in { }`);
    return books;
  } catch (error) {
    throw new Error(`${file} cannot be read: ${error.code ?? error.message}.`);
  }
}
