import * as v from 'valibot';
import { parseWholeNumber } from '../text/digits.js';
import { normalize } from '../text/normalize.js';
import { wholeNumber } from '../wholeNumber.js';

export const LIMITS = { nameLength: 40, target: 100_000, counters: 100 };

// Each message is the key of the text that the form shows.
const nameSchema = v.pipe(
  v.string(),
  v.check((name) => normalize(name) !== '', 'tasbih.error.nameEmpty'),
  v.check((name) => [...name].length <= LIMITS.nameLength, 'tasbih.error.nameLong'),
);
const targetSchema = wholeNumber(1, LIMITS.target);

export const counterSchema = v.object({
  id: wholeNumber(1),
  name: nameSchema,
  /** Marks a starting counter, whose name follows the interface's language until it is renamed. */
  preset: v.optional(v.picklist(['tasbih', 'tahmid', 'takbir'])),
  count: wholeNumber(0),
  target: targetSchema,
  vibrate: v.boolean(),
  updatedAt: v.number(),
});

/** The three phrases of the tasbih of Fatima. */
export const STARTING_COUNTERS = [
  { preset: 'tasbih', name: 'Subhanallah', target: 33 },
  { preset: 'tahmid', name: 'Alhamdulillah', target: 33 },
  { preset: 'takbir', name: 'Allahu Akbar', target: 34 },
].map((counter, at) => ({ id: at + 1, ...counter, count: 0, vibrate: true, updatedAt: 0 }));

export const counterName = (t, { preset, name }) => (preset ? t(`tasbih.preset.${preset}`) : name);

/**
 * Reads a typed `{ name, target }` into `values`, with the message key of each field in `errors`.
 * Names that differ only in case, spacing, vowel marks or letter forms are the same name.
 */
export function readCounterForm(typed, otherNames) {
  const name = typed.name.replace(/\s+/g, ' ').trim();
  const target = parseWholeNumber(typed.target);
  const isTaken = otherNames.some((other) => normalize(other) === normalize(name));
  const errors = {
    name: isTaken ? 'tasbih.error.nameTaken' : v.safeParse(nameSchema, name).issues?.[0].message,
    target: v.is(targetSchema, target) ? undefined : 'tasbih.error.target',
  };
  return { values: { name, target }, errors };
}
