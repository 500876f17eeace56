// Searches a version 2 index through its dictionary, without reading any of its text. A generator
// here may yield a promise, and is then given its result.
import {
  bucketsWithBits,
  familyOf,
  openBucket,
  rowPartOf,
  rowsOf,
} from '../volumeIndex/dictionary.js';
import { lastUpTo } from '../sorted.js';
import { bytesOf, pack, unpack } from '../volumeIndex/packing.js';
import { wordsIn } from '../volumeIndex/parts.js';
import { ENTRY, EXACT, kindOf, NEAR } from './hits.js';
import { createBoard, findNear, findPhrase } from './match.js';
import { WHOLE } from './query.js';

/** Of the words whose fit a term remembers from volume to volume. */
const MOST_REMEMBERED = 5000;
const PARTS_A_READ = 96;
/** Fewer letters are inside too many words for a whole shelf, and no one looks for them there. */
const SHORTEST_PART = 3;

const rising = (numbers) => Array.from(new Set(numbers)).sort((a, b) => a - b);

/** What a term needs of any volume, worked out once. */
function planFor({ length, needles, isOpen, relatives, endings = [''], fitOf }, inBook) {
  const isWholeOnly = isOpen && !inBook && length < SHORTEST_PART;
  const rows = isOpen && !isWholeOnly ? needles.map(rowsOf) : [];
  const fits = new Map();
  return {
    needles: needles.map(pack),
    families: rising(relatives.flatMap((word) => endings.map((end) => familyOf(word + end)))),
    rows,
    rowParts: rising(rows.flat().map(rowPartOf)),
    fitOf(packed) {
      let fit = fits.get(packed);
      if (fit !== undefined) return fit;
      fit = fitOf(unpack(bytesOf(packed)));
      if (isWholeOnly && fit !== WHOLE) fit = 0;
      if (fits.size < MOST_REMEMBERED) fits.set(packed, fit);
      return fit;
    },
  };
}

/** One volume's dictionary, as a source for the matcher. */
function createSource({ sections, readParts }, planOf, board) {
  const parts = new Map();
  const buckets = new Map();
  const { first, count } = sections.buckets;

  function* read(section, lists) {
    const wanted = [];
    for (const list of lists) {
      for (let at = 0; at < list.length; at++) {
        if (!parts.has(section.first + list[at])) wanted.push(section.first + list[at]);
      }
    }
    const missing = wanted.length > 1 ? rising(wanted) : wanted;
    for (let from = 0; from < missing.length; from += PARTS_A_READ) {
      const batch = missing.slice(from, from + PARTS_A_READ);
      const bytes = yield readParts(batch);
      for (let at = 0; at < batch.length; at++) parts.set(batch[at], bytes[at]);
    }
  }

  const partWith = (row) => parts.get(sections.rows.first + rowPartOf(row));
  function bucketsFor({ families, rows }) {
    const numbers = families.map((family) => family % count);
    for (const all of rows) bucketsWithBits(all, partWith, count, numbers);
    return numbers.length > 1 ? Array.from(new Set(numbers)) : numbers;
  }

  function* load(terms) {
    const plans = terms.map(planOf);
    yield* read(
      sections.rows,
      plans.map(({ rowParts }) => rowParts),
    );
    const wanted = plans.map(bucketsFor);
    yield* read(sections.buckets, wanted);
    const groups = plans.map(() => []);
    for (let at = 0; at < plans.length; at++) {
      for (let next = 0; next < wanted[at].length; next++) {
        const number = wanted[at][next];
        if (!buckets.has(number)) buckets.set(number, openBucket(parts.get(first + number)));
        buckets.get(number).collect(plans[at], groups[at]);
        if (next % 8 === 7) yield;
      }
    }
    return groups;
  }

  return { board, load };
}

/** Gives `kind` to the page of each of `positions`, unless it has a better one. */
function notePages(kinds, pageOf, positions, kind) {
  for (let at = positions.length - 1; at >= 0; at--) {
    const page = pageOf[positions[at]];
    const noted = kinds[page];
    if (noted === 0 || noted > kind) kinds[page] = kind;
  }
}

/**
 * Gives a generator from an open index to the `kinds` of its pages, or to null if none has a hit.
 * One or two letters are looked for inside longer words only `inBook`.
 */
export function createLookUp(query, { inBook }) {
  const plans = new Map();
  const board = createBoard();
  let pageOf = new Int32Array(0);
  function planOf(term) {
    if (!plans.has(term)) plans.set(term, planFor(term, inBook));
    return plans.get(term);
  }

  return function* lookUp(index) {
    const source = createSource(index, planOf, board);
    board.fit(index.wordCount);
    let matches = [];
    for (const phrase of query.phrases) {
      const found = yield* findPhrase(phrase, source);
      for (const match of found) match.kind = kindOf(phrase, match);
      matches = matches.concat(found);
    }
    const centres = yield* findNear(query, source, matches);
    if (matches.length + centres.length === 0) return null;

    const { pageStarts: pagesPart, nameStarts: namesPart } = index.sections;
    const parts = yield index.readParts([pagesPart.first, namesPart.first]);
    const [pageStarts, nameStarts] = parts.map(wordsIn);
    const opensName = (start) => nameStarts[lastUpTo(nameStarts, start)] === start;
    const kinds = new Uint8Array(index.pageCount);
    if (pageOf.length < index.wordCount) pageOf = new Int32Array(index.wordCount);
    for (let page = 0, { pageCount } = index; page < pageCount; page++) {
      pageOf.fill(page, pageStarts[page], pageStarts[page + 1]);
    }
    for (let at = 0; at < matches.length; at++) {
      const { starts, kind } = matches[at];
      notePages(kinds, pageOf, starts, kind);
      if (kind === EXACT && nameStarts.length > 0) {
        notePages(kinds, pageOf, starts.filter(opensName), ENTRY);
      }
      if (at % 64 === 63 || starts.length > 1000) yield;
    }
    notePages(kinds, pageOf, centres, NEAR);
    return kinds;
  };
}
