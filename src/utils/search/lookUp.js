// Searches a version 2 index through its dictionary, without reading any of its text. A generator
// here may yield a promise, and is then given its result.
import {
  bucketsWithBits,
  createCollector,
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
import { INSIDE, WHOLE } from './query.js';

/** Of the words whose fit a term remembers from volume to volume. */
const MOST_REMEMBERED = 5000;
const PARTS_A_READ = 96;
/** Fewer letters are inside too many words for a whole shelf, and no one looks for them there. */
const SHORTEST_PART = 3;

const rising = (numbers) => Array.from(new Set(numbers)).sort((a, b) => a - b);

/** The numbers that are in either of two rising lists, rising. */
function union(left, right) {
  if (left.length === 0) return right;
  const all = [];
  let count = 0;
  let next = 0;
  for (let at = 0, { length } = left; at < length; at++) {
    const number = left[at];
    while (next < right.length && right[next] < number) all[count++] = right[next++];
    if (right[next] !== number) all[count++] = number;
  }
  return all.concat(right.slice(next));
}

/** A phrase's term's `fitOf`, for a packed word that holds one of its needles. */
function fitAmong(wholes, otherwise) {
  const packedWholes = new Set(wholes.map(pack));
  return (packed) => (packedWholes.has(packed) ? WHOLE : otherwise);
}

/** Any term's `fitOf`, for a packed word. */
function rememberedFit(fitOf) {
  const fits = new Map();
  return (packed) => {
    let fit = fits.get(packed);
    if (fit !== undefined) return fit;
    fit = fitOf(unpack(bytesOf(packed)));
    if (fits.size < MOST_REMEMBERED) fits.set(packed, fit);
    return fit;
  };
}

/** What a term needs of any volume, worked out once. */
function planFor({ length, needles, isOpen, relatives, endings = [''], wholes, fitOf }, inBook) {
  const isWholeOnly = isOpen && !inBook && length < SHORTEST_PART;
  const rows = isOpen && !isWholeOnly ? needles.map(rowsOf) : [];
  return {
    needles: needles.map(pack),
    families: rising(relatives.flatMap((word) => endings.map((end) => familyOf(word + end)))),
    rows,
    rowParts: rising(rows.flat().map(rowPartOf)),
    fitOf: wholes ? fitAmong(wholes, isWholeOnly ? 0 : INSIDE) : rememberedFit(fitOf),
  };
}

/** One volume's dictionary, as a source for the matcher. */
function createSource({ sections, readParts }, planOf, board) {
  const { first, count } = sections.buckets;
  const parts = new Map();
  const buckets = new Array(count);

  function* read(section, lists) {
    const wanted = lists.reduce(union);
    const missing = [];
    for (let at = 0, length = 0; at < wanted.length; at++) {
      const part = section.first + wanted[at];
      if (!parts.has(part)) missing[length++] = part;
    }
    for (let from = 0; from < missing.length; from += PARTS_A_READ) {
      const batch = missing.slice(from, from + PARTS_A_READ);
      const bytes = yield readParts(batch);
      for (let at = 0; at < batch.length; at++) parts.set(batch[at], bytes[at]);
    }
  }

  const partWith = (row) => parts.get(sections.rows.first + rowPartOf(row));
  function bucketsFor({ families, rows }) {
    const withPart = rows.map((all) => bucketsWithBits(all, partWith, count));
    return withPart.reduce(union, rising(families.map((family) => family % count)));
  }

  function* load(terms) {
    const plans = terms.map(planOf);
    yield* read(
      sections.rows,
      plans.map(({ rowParts }) => rowParts),
    );
    const wanted = plans.map(bucketsFor);
    yield* read(sections.buckets, wanted);
    const collectors = plans.map(createCollector);
    for (let at = 0; at < plans.length; at++) {
      for (let next = 0; next < wanted[at].length; next++) {
        const number = wanted[at][next];
        collectors[at].collect((buckets[number] ??= openBucket(parts.get(first + number))));
        if (next % 16 === 15) yield;
      }
    }
    return collectors.map(({ groups }) => groups);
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
