// The index is two tables that are searched as bytes, so the backend parses nothing at its start.
// `places` has a line for each place, biggest first. `names` has sorted lines of a name's key, how
// it may match, and the byte offset of its place, which is therefore also its rank.
import { normalize } from '../src/utils/text/normalize.js';
import { hasArabicScript } from '../src/utils/text/script.js';

const NEWLINE = 0x0a;
/** Only the biggest namesakes are worth comparing with a typed region or country. */
const MAX_MATCHES = 500;
const [BY_PREFIX, WHOLE_ONLY] = ['p', 'w'];

/** Urdu writes Arabic names without their article. */
const ARTICLE = /(?<=^|\s)ال(?=\S{3})/g;
/** "City of" in Arabic, which is also how Medina is written. */
const CITY_OF = RegExp(`^${normalize('مدينة')}\\s`);

const lettersOf = (folded) => folded.replace(/[^\p{Ll}\p{Lo}\p{Nd}]/gu, '');

/** What a name is compared by: its folded letters and digits, without articles or punctuation. */
export const keyOf = (text) => lettersOf(normalize(text).replace(ARTICLE, ''));

/** The article is indexed too, for a query that is too short to tell it from the name. */
function beginningsOf(text) {
  const name = normalize(text).replace(CITY_OF, '');
  return [lettersOf(name), lettersOf(name.replace(ARTICLE, ''))];
}

function keysOf({ name, asciiName, otherNames }) {
  // Other Latin names include nicknames and old names, whose beginnings would only be noise.
  const latin = otherNames.filter((other) => /^\p{Script=Latin}/u.test(other));
  const main = [name, asciiName, ...otherNames.filter(hasArabicScript)];
  const keys = new Map([
    ...[...latin, ...main].map((text) => [keyOf(text), WHOLE_ONLY]),
    ...main.flatMap(beginningsOf).map((key) => [key, BY_PREFIX]),
  ]);
  keys.delete('');
  return keys;
}

/** The two tables for `places`, which come biggest first. */
export function buildPlaceIndex(places) {
  const placeLines = [];
  const nameLines = [];
  let offset = 0;
  for (const place of places) {
    const { name, region, regionCode, countryCode, lat, lon, timezone } = place;
    const line = `${[name, region, regionCode, countryCode, lat, lon, timezone].join('\t')}\n`;
    for (const [key, match] of keysOf(place)) nameLines.push(`${key}\t${match}${offset}\n`);
    placeLines.push(line);
    offset += Buffer.byteLength(line);
  }
  return {
    places: Buffer.from(placeLines.join('')),
    names: Buffer.from(nameLines.sort().join('')),
  };
}

const lineAt = (table, start) => table.toString('utf8', start, table.indexOf(NEWLINE, start));

/** The offset of the first line that does not sort before `text`. */
function seek(table, text) {
  let [low, high] = [0, table.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const start = middle === 0 ? 0 : table.lastIndexOf(NEWLINE, middle - 1) + 1;
    if (lineAt(table, start) < text) low = table.indexOf(NEWLINE, start) + 1;
    else high = start;
  }
  return low;
}

/** The ranks of the places with a name that is `key` (`whole`), or that begins with it (`begun`). */
export function ranksNamed({ names }, key) {
  const [first, firstLonger, end] = [key, `${key}\n`, `${key}\uffff`].map((text) =>
    seek(names, text),
  );
  const ranksBetween = (from, to, matches) => {
    const fields =
      names.toString('latin1', from, to).match(RegExp(`\t[${matches}]\\d+`, 'g')) ?? [];
    const ranks = new Uint32Array(fields.map((field) => Number(field.slice(2)))).sort();
    return [...new Set(ranks.subarray(0, MAX_MATCHES))];
  };
  return {
    whole: ranksBetween(first, firstLonger, BY_PREFIX + WHOLE_ONLY),
    begun: ranksBetween(firstLonger, end, BY_PREFIX),
  };
}

export function placeAt({ places }, rank) {
  const [name, region, regionCode, countryCode, lat, lon, timezone] = lineAt(places, rank).split(
    '\t',
  );
  return { name, region, regionCode, countryCode, lat: Number(lat), lon: Number(lon), timezone };
}
