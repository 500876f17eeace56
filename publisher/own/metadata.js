import * as v from 'valibot';
import { parse } from 'yaml';
import { CATEGORIES, TRADITIONS } from '../../src/utils/library/catalog.js';
import { parseWholeNumber } from '../../src/utils/text/digits.js';
import { HIGHEST_VOLUME } from './volumeNumbers.js';

const ID = /^[a-z0-9]+(?:-[a-z0-9]+)*$/;
const VOLUMES_FORM = 'needs an indented line for each file, such as "  intro.pdf: 0"';

const text = v.pipe(
  v.string('must be plain text; put it in quotes'),
  v.transform((value) => value.normalize().replace(/\s+/g, ' ').trim()),
  v.maxLength(1000, 'is longer than 1,000 characters'),
);
const keyword = (check) => v.pipe(text, v.toLowerCase(), check);
const oneOf = (choices) =>
  keyword(v.picklist(choices, ({ input }) => `is "${input}", not one of ${choices.join(', ')}`));
const wholeNumber = (least, most, message) =>
  v.pipe(
    text,
    v.transform(parseWholeNumber),
    v.check((number) => number !== null && number >= least && number <= most, message),
  );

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
  died: v.optional(wholeNumber(1, 1600, 'must be a Hijri year, such as 460')),
  edition: v.optional(text),
  credit: v.optional(text),
  licence: v.optional(text),
  volumes: v.optional(
    v.pipe(
      v.custom((value) => value.constructor === Object, VOLUMES_FORM),
      v.record(
        v.pipe(v.string(), v.regex(/\.pdf$/i, VOLUMES_FORM)),
        wholeNumber(0, HIGHEST_VOLUME, `must be a volume's number, from 0 to ${HIGHEST_VOLUME}`),
      ),
    ),
  ),
};
const FREE_TEXT = [
  'title',
  'author',
  'titleArabic',
  'authorArabic',
  'edition',
  'credit',
  'licence',
];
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

/** YAML cuts "Majalis #3" short, drops the first word of "!a b", and reads on from "'Uyun". */
function assertTextIsWhole(line, at) {
  const [, name, value] = /^([^\s#][^:]*):\s+([^\s"].*)$/.exec(line.trimEnd()) ?? [];
  if (!value || !FREE_TEXT.includes(fieldNamed(name))) return;
  const isQuoted = /^'(?:[^']|'')*'(?:\s+#.*)?$/.test(value);
  if (isQuoted || !/^[#'&!*[{@%`]|\s#(?:\S|\s*\p{N})/u.test(value)) return;
  const advice = `${name}: ${JSON.stringify(value)}`;
  throw new Error(`line ${at + 1} needs double quotes round all that belongs to it: ${advice}`);
}

function readFields(bytes) {
  let source;
  try {
    source = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('it is not UTF-8 text; save it as UTF-8');
  }
  const plain = source.replace(/[\u00a0\t]/g, ' ').replace(/\r\n?/g, '\n');
  plain.split('\n').forEach(assertTextIsWhole);
  let fields;
  try {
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
