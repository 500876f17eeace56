import { blockText } from '../volumeIndex/blocks.js';

// The text view shows rows. A row is a block together with its rest on the following pages, so that
// a paragraph reflows as one. It is `{ key, kind, runs, text, parts, label }`, where each part,
// `{ page, block, start, length }`, says which block gave a stretch of `text`, and `label` is the
// printed page that begins with the row. A place is `{ page, block, offset }`.
// `index` is an open volume index: `{ pageCount, labels, blocksOf(page) }`.

/** A paragraph that fills whole pages is cut at every page of this multiple, to keep rows short. */
const CUT_EVERY = 4;

/** Drops fatha to sukun. Hamza, madda and the dagger alef are spelling, and stay. */
export const withoutVowels = (text) => text.replace(/[\u064b-\u0652]/g, '');

const QURAN_KINDS = ['scripture', 'basmala', 'ayah'];

const textOf = (runs) => blockText({ runs });

function labelBeginningOn(page, { labels }) {
  return (labels[page - 1] !== labels[page - 2] && labels[page - 1]) || null;
}

/** Whether the first block of `page` belongs to a row that began on an earlier page. */
async function runsOnTo(page, index) {
  if (page <= 1 || page > index.pageCount || labelBeginningOn(page, index)) return false;
  const [first] = await index.blocksOf(page);
  if (!first?.continues) return false;
  const before = await index.blocksOf(page - 1);
  const isLong = before.length === 1 && before[0].continues;
  return before.length > 0 && !(isLong && page % CUT_EVERY === 0);
}

function extend(row, page, block, { runs }) {
  const added = row.parts.length > 0 ? [{ style: 'plain', text: ' ' }, ...runs] : runs;
  const text = row.text + textOf(added);
  const { length } = textOf(runs);
  const part = { page, block, start: text.length - length, length };
  return { ...row, text, runs: [...row.runs, ...added], parts: [...row.parts, part] };
}

/** The rows that begin on `page`. A page with no text has one row, of the kind 'blank'. */
export async function rowsBeginningOn(page, index) {
  const blocks = await index.blocksOf(page);
  const rows = (blocks.length > 0 ? blocks : [{ kind: 'blank', runs: [] }]).map((block, at) => {
    const label = at === 0 ? labelBeginningOn(page, index) : null;
    const { kind, continues } = block;
    const row = { key: `${page}/${at}`, kind, continues, label, text: '', runs: [], parts: [] };
    return extend(row, page, at, block);
  });
  if (await runsOnTo(page, index)) rows.shift();
  for (let next = page + 1; rows.length > 0 && (await runsOnTo(next, index)); next++) {
    const rest = await index.blocksOf(next);
    rows.push(extend(rows.pop(), next, 0, rest[0]));
    if (rest.length > 1) break;
  }
  return rows;
}

/** The page on which the row that holds the top of `page` begins. */
export async function firstPageFor(page, index) {
  let first = page;
  while (await runsOnTo(first, index)) {
    first--;
    if ((await index.blocksOf(first)).length > 1) break;
  }
  return first;
}

/** The `{ row, at }` of a place, `at` counting in the row's text. A line that the page lacks is its top. */
export function spotOf(rows, { page, block = 0, offset = 0 }) {
  for (const row of rows) {
    const part = row.parts.find((each) => each.page === page && each.block === block);
    if (part) return { row, at: part.start + Math.max(0, Math.min(offset, part.length - 1)) };
  }
  return block > 0 ? spotOf(rows, { page }) : undefined;
}

export function placeOf({ row, at }) {
  const { page, block, start } = row.parts.findLast((part) => part.start <= at);
  return { page, block, offset: at - start };
}

/** The Quran keeps its marks, without which its spelling would read as other words. */
function shownText(row, { style, text }, showsVowels) {
  const isQuran = style === 'quran' || QURAN_KINDS.includes(row.kind);
  return showsVowels || isQuran ? text : withoutVowels(text);
}

/**
 * The row's text up to `end` as it is shown: `{ style, text, mark }` pieces, cut at the edges of
 * `marks`, which are `{ from, to, kind }`. Of marks that overlap, the first wins.
 */
export function piecesOf(row, { showsVowels, marks = [], end = Infinity }) {
  const edges = marks.flatMap(({ from, to }) => [from, to]).sort((a, b) => a - b);
  const pieces = [];
  let start = 0;
  for (const { style, text } of row.runs) {
    const stop = Math.min(start + text.length, end);
    let from = start;
    for (const to of [...edges.filter((edge) => edge < stop), stop]) {
      if (to <= from) continue;
      const mark = marks.find((each) => each.from <= from && from < each.to)?.kind;
      const piece = { style, text: text.slice(from - start, to - start) };
      pieces.push({ style, mark, text: shownText(row, piece, showsVowels) });
      from = to;
    }
    start += text.length;
  }
  return pieces;
}

/** Where the character `at` of a row lies in the text that is shown. */
export const shownOffset = (row, at, showsVowels) =>
  showsVowels ? at : textOf(piecesOf(row, { showsVowels, end: at })).length;
