// Searches a version 2 index through its dictionary, without reading any of its text.
import {
  bucketsWithBits,
  familyOf,
  openBucket,
  rowPartOf,
  rowsOf,
} from '../volumeIndex/dictionary.js';
import { lastUpTo } from '../volumeIndex/open.js';
import { bytesOf, pack, unpack } from '../volumeIndex/packing.js';
import { wordsIn } from '../volumeIndex/parts.js';
import { ENTRY, EXACT, kindOf, NEAR } from './hits.js';
import { createBoard, findNear, findPhrase } from './match.js';
import { WHOLE } from './query.js';

/** Of the words whose fit a term remembers from volume to volume. */
const MOST_REMEMBERED = 5000;
const BUCKETS_A_READ = 96;

const rising = (numbers) => [...new Set(numbers)].sort((a, b) => a - b);

/** What a term needs of any volume, worked out once. */
function planFor({ needles, openNeedles, relatives, endings = [''], fitOf }, inBook) {
  const rows = openNeedles.map(rowsOf);
  const fits = new Map();
  return {
    needles: needles.map(pack),
    families: rising(relatives.flatMap((word) => endings.map((end) => familyOf(word + end)))),
    // One or two letters have no rows, and only a look at every word finds them inside words.
    rows: rows.filter(({ length }) => inBook || length > 0),
    isWholeOnly: !inBook && rows.some(({ length }) => length === 0),
    fitOf(packed) {
      if (fits.size > MOST_REMEMBERED) fits.clear();
      if (!fits.has(packed)) fits.set(packed, fitOf(unpack(bytesOf(packed))));
      return fits.get(packed);
    },
  };
}

/** One volume's dictionary, as a source for the matcher once its terms are loaded. */
function createSource({ sections, readParts }, { planOf, board, runSteps }) {
  const parts = new Map();
  const buckets = new Map();
  const groups = new Map();
  const { first, count } = sections.buckets;

  async function read(numbers) {
    const missing = rising(numbers).filter((number) => !parts.has(number));
    for (let from = 0; from < missing.length; from += BUCKETS_A_READ) {
      const batch = missing.slice(from, from + BUCKETS_A_READ);
      (await readParts(batch)).forEach((part, at) => parts.set(batch[at], part));
    }
  }

  const rowPart = (row) => sections.rows.first + rowPartOf(row);
  const bucketsFor = ({ families, rows }) =>
    rising([
      ...families.map((family) => family % count),
      ...rows.flatMap((all) => bucketsWithBits(all, (row) => parts.get(rowPart(row)), count)),
    ]);

  function* gather(terms, wanted) {
    for (let at = 0; at < terms.length; at++) {
      const plan = planOf(terms[at]);
      const found = [];
      for (let next = 0; next < wanted[at].length; next++) {
        const number = wanted[at][next];
        if (!buckets.has(number)) buckets.set(number, openBucket(parts.get(first + number)));
        buckets.get(number).collect(plan, found);
        if (next % 8 === 7) yield;
      }
      groups.set(terms[at], plan.isWholeOnly ? found.filter(({ fit }) => fit === WHOLE) : found);
      yield;
    }
  }

  return {
    board,
    read,
    numbersIn: (section) => wordsIn(parts.get(sections[section].first)),
    groupsOf: (term) => groups.get(term),
    async load(terms) {
      await read(terms.flatMap((term) => planOf(term).rows.flat().map(rowPart)));
      const wanted = terms.map((term) => bucketsFor(planOf(term)));
      await read(wanted.flat().map((number) => first + number));
      await runSteps(gather(terms, wanted));
    },
  };
}

/** Gives `kind` to the page of each of `positions`, unless it has a better one. */
function notePages(kinds, pageStarts, positions, kind) {
  let start = 0;
  let end = 0;
  for (let at = 0, page = -1, { length } = positions; at < length; at++) {
    const position = positions[at];
    if (position < end && position >= start) continue;
    const isOnNext = position >= end && position < pageStarts[page + 2];
    page = isOnNext ? page + 1 : lastUpTo(pageStarts, position);
    start = pageStarts[page];
    end = pageStarts[page + 1];
    const noted = kinds[page];
    if (noted === 0 || noted > kind) kinds[page] = kind;
  }
}

function onPagesWithoutHit(kinds, pageStarts, positions) {
  const kept = [];
  let end = 0;
  for (let at = 0, page = -1, { length } = positions; at < length; at++) {
    const position = positions[at];
    if (position >= end) {
      page = position < pageStarts[page + 2] ? page + 1 : lastUpTo(pageStarts, position);
      end = pageStarts[page + 1];
    }
    if (kinds[page] === 0) kept.push(position);
  }
  return kept;
}

function* rankPages(kinds, { phrases, ...query }, source) {
  const pageStarts = source.numbersIn('pageStarts');
  const nameStarts = source.numbersIn('nameStarts');
  const opensName = (start) => nameStarts[lastUpTo(nameStarts, start)] === start;
  let all = [];
  for (const phrase of phrases) {
    const matches = yield* findPhrase(phrase, source);
    all = all.concat(matches);
    for (let at = 0; at < matches.length; at++) {
      const { starts } = matches[at];
      const kind = kindOf(phrase, matches[at]);
      notePages(kinds, pageStarts, starts, kind);
      if (kind === EXACT && nameStarts.length > 0) {
        notePages(kinds, pageStarts, starts.filter(opensName), ENTRY);
      }
      if (at % 64 === 63 || starts.length > 1000) yield;
    }
  }
  const wanted = (positions) => onPagesWithoutHit(kinds, pageStarts, positions);
  notePages(kinds, pageStarts, yield* findNear(query, source, { matches: all, wanted }), NEAR);
}

const longestOf = (terms) =>
  terms.reduce((best, term) => (term.length > best.length ? term : best));

/**
 * Gives a function from an open index to the `kinds` of its pages. `runSteps` runs a generator to
 * its end. One or two letters are looked for inside longer words only `inBook`.
 */
export function createLookUp(query, { inBook, runSteps }) {
  const plans = new Map();
  const board = createBoard();
  function planOf(term) {
    if (!plans.has(term)) plans.set(term, planFor(term, inBook));
    return plans.get(term);
  }
  const leads = query.phrases.map(({ stretches }) => longestOf(stretches.flat()));

  return async function lookUp(index) {
    const kinds = new Uint8Array(index.pageCount);
    const source = createSource(index, { planOf, board, runSteps });
    const has = (term) => source.groupsOf(term)?.length > 0;
    // Most volumes lack a rare word, and need no more reading.
    await source.load([...leads, ...query.near.slice(0, 1)]);
    const phrases = query.phrases.filter((_, at) => has(leads[at]));
    const near = has(query.near[0]) ? query.near : [];
    if (phrases.length + near.length === 0) return kinds;

    const terms = [...phrases.flatMap(({ stretches }) => stretches.flat()), ...near];
    await source.read([index.sections.pageStarts.first, index.sections.nameStarts.first]);
    await source.load(terms.filter((term) => !source.groupsOf(term)));
    board.fit(index.wordCount);
    await runSteps(rankPages(kinds, { ...query, phrases, near }, source));
    return kinds;
  };
}
