import * as v from 'valibot';
import { parse } from 'yaml';
import { CATEGORIES, TRADITIONS } from '../../src/utils/library/catalog.js';
import { parseWholeNumber } from '../../src/utils/text/digits.js';

const ID = /^[a-z0-9]+(?:-[a-z0-9]+)*$/;

const text = v.pipe(
  v.string('must be plain text; put it in quotes'),
  v.transform((value) => value.normalize().replace(/\s+/g, ' ').trim()),
  v.maxLength(1000, 'is longer than 1,000 characters'),
);
const keyword = (check) => v.pipe(text, v.toLowerCase(), check);
const oneOf = (choices) =>
  keyword(v.picklist(choices, ({ input }) => `is "${input}", not one of ${choices.join(', ')}`));

const FIELDS = {
  id: v.pipe(
    keyword(v.regex(ID, 'may hold only Latin letters, digits and hyphens')),
    v.maxLength(100, 'is longer than 100 characters'),
  ),
  title: text,
  author: text,
  category: oneOf(CATEGORIES),
  tradition: oneOf(TRADITIONS),
  language: keyword(v.regex(/^[a-z]{2,3}$/, 'must be a code such as ar, ur, fa or en')),
  titleArabic: v.optional(text),
  authorArabic: v.optional(text),
  died: v.optional(
    v.pipe(
      text,
      v.transform(parseWholeNumber),
      v.check((year) => year >= 1 && year <= 1600, 'must be a Hijri year, such as 460'),
    ),
  ),
  edition: v.optional(text),
  credit: v.optional(text),
  licence: v.optional(text),
};
const schema = v.strictObject(FIELDS, ({ expected }) =>
  expected === 'never' ? `is not a field; use ${Object.keys(FIELDS).join(', ')}` : 'is missing',
);

const spelling = (name) =>
  name
    .toLowerCase()
    .replace(/[\s\p{Cf}_-]/gu, '')
    .replace('license', 'licence');
const fieldNamed = (name) =>
  Object.keys(FIELDS).find((field) => spelling(field) === spelling(name)) ?? name;

function readFields(bytes) {
  let source;
  try {
    source = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('it is not UTF-8 text; save it as UTF-8');
  }
  let fields;
  try {
    const plain = source.replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n');
    // Every value stays text, so that a title such as 1001 or "No" is not read as something else.
    fields = parse(plain, { schema: 'failsafe', logLevel: 'error' });
  } catch (error) {
    const cause = error.message.split(/:?\n/)[0];
    throw new Error(`${cause}. Write one "field: value" a line, and quote a value with a colon`);
  }
  if (fields?.constructor !== Object) throw new Error('it needs one "field: value" a line');
  return Object.entries(fields).map(([name, value]) => [fieldNamed(name), value]);
}

function idFrom(folderName) {
  const letters = folderName.normalize('NFKD').replace(/[\p{M}'’ʿʾ]/gu, '');
  const id = letters
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('-');
  return id && ID.test(id) ? id : undefined;
}

/** A book's facts from the bytes of its metadata file. Throws with every mistake that it finds. */
export function readMetadata(bytes, folderName) {
  const given = readFields(bytes).filter(([, value]) => String(value ?? '').trim());
  const twice = given.find(([name], at) => given.findIndex(([other]) => other === name) < at);
  if (twice) throw new Error(`"${twice[0]}" is given twice`);

  const id = idFrom(folderName);
  const fields = { ...(id && { id }), ...Object.fromEntries(given) };
  const { success, output, issues } = v.safeParse(schema, fields);
  if (success) return output;
  throw new Error(issues.map((issue) => `"${v.getDotPath(issue)}" ${issue.message}`).join('. '));
}
