import { marksIn } from '../search/marks.js';
import { firstPageFor, placeOf, rowsBeginningOn, spotOf, withoutVowels } from './textRows.js';

// The text view holds a short run of pages, each `{ page, rows }` with the rows that begin on it.
// They come from a `source`, `{ index, query }`, whose parsed query may be null.

/** In heights of the view: how much text is kept ready beyond each edge, and how much at most. */
const SPARE = { least: 2, most: 5 };

const LEAD_IN_ROWS = 2;
/** The space above a paragraph, in lines. */
const GAP = 0.2;

export const rowsOf = (pages) => pages.flatMap(({ rows }) => rows);

const orderOf = (one, other) => one.page - other.page || one.block - other.block;

/** `spans`, each from the place `start` to `end`, as `{ from, to }` in the text of a row. */
function rangesIn(row, spans) {
  return row.parts.flatMap((part) =>
    spans
      .filter(({ start, end }) => orderOf(start, part) <= 0 && orderOf(end, part) >= 0)
      .map(({ start, end }) => {
        const from = orderOf(start, part) < 0 ? 0 : start.offset;
        const to = orderOf(end, part) > 0 ? part.length : end.offset;
        // One that reaches the end of a page takes in the space that joins it to the next.
        return {
          from: part.start + from,
          to: part.start + (to < part.length ? to : part.length + 1),
        };
      }),
  );
}

/** What is marked in a row, as `piecesOf` takes it: its hits, over the `highlights`. */
export const marksOf = (row, highlights) => [
  ...row.hits.map((range) => ({ ...range, kind: 'hit' })),
  ...rangesIn(row, highlights).map((range) => ({ ...range, kind: 'highlight' })),
];

async function hitsOn({ index, query }, page) {
  if (!query) return [];
  const [before, blocks, after] = await Promise.all(
    [page - 1, page, page + 1].map((number) => (number >= 1 ? index.blocksOf(number) : [])),
  );
  const marks = marksIn(blocks, query, { before, after });
  return marks.map(({ block, start, end }) => ({
    start: { page, block, offset: start },
    end: { page, block, offset: end },
  }));
}

export async function loadPage(source, page) {
  const rows = await rowsBeginningOn(page, source.index);
  const touched = new Set(rows.flatMap(({ parts }) => parts.map((part) => part.page)));
  const hits = (await Promise.all([...touched].map((each) => hitsOn(source, each)))).flat();
  return { page, rows: rows.map((row) => ({ ...row, hits: rangesIn(row, hits) })) };
}

/** The rows from `spot` on that fill a `screenful`, `{ lines, letters }`, or null if `rows` are too few. */
function rowsToFill(rows, spot, { lines, letters }) {
  const first = rows.indexOf(spot.row);
  let filled = 0;
  for (let at = first; at < rows.length; at++) {
    const text = rows[at].text.slice(at === first ? spot.at : 0);
    filled += Math.ceil(withoutVowels(text).length / letters) + (rows[at].continues ? 0 : GAP);
    if (filled >= lines) return rows.slice(first, at + 1);
  }
  return null;
}

/**
 * Loads the `pages` that fill a `screenful` from `{ page, line?, seeksHit?, isHit? }`. Gives that
 * `place`, its `spot`, and the `firstRows`, which are all that need drawing at once. With `seeksHit`
 * and no line, the place is the page's first hit. One that `isHit` comes with the text before it.
 */
export async function loadLanding(source, { page: asked, line, seeksHit, isHit }, screenful) {
  const { index } = source;
  const page = Math.min(asked, index.pageCount);
  const [hit] = seeksHit && !line ? await hitsOn(source, page) : [];
  const hasLeadIn = Boolean(isHit || hit || (seeksHit && line));
  const pages = [];
  let next = await firstPageFor(hasLeadIn ? Math.max(1, page - 1) : page, index);
  while (next <= page) pages.push(await loadPage(source, next++));

  const wanted = hit ? hit.start : line;
  const spot = spotOf(rowsOf(pages), { page, ...wanted });
  while (!rowsToFill(rowsOf(pages), spot, screenful) && next <= index.pageCount) {
    pages.push(await loadPage(source, next++));
  }
  const rows = rowsOf(pages);
  const at = rows.indexOf(spot.row);
  const before = rows.slice(Math.max(0, at - (hasLeadIn ? LEAD_IN_ROWS : 0)), at);
  const firstRows = [...before, ...(rowsToFill(rows, spot, screenful) ?? rows.slice(at))];
  return { pages, firstRows, spot, place: placeOf(spot), isHit: hasLeadIn };
}

/**
 * What to do next with `pages`, for a view from `top` down by `height`: `add` the page of that
 * number, `keep` only those pages, or neither. `topOf` and `bottomOf` measure a row.
 */
export function changeOfPages(pages, { top, height, pageCount, topOf, bottomOf }) {
  const rows = rowsOf(pages);
  const screensAbove = (y) => (top - y) / height;
  const screensBelow = (y) => (y - top) / height - 1;
  const [first, last] = [pages[0].page, pages.at(-1).page];
  const above = first > 1 ? screensAbove(topOf(rows[0])) : Infinity;
  const below = last < pageCount ? screensBelow(bottomOf(rows.at(-1))) : Infinity;
  if (Math.min(above, below) < SPARE.least) return { add: below <= above ? last + 1 : first - 1 };

  const isNear = (row) =>
    screensAbove(bottomOf(row)) < SPARE.most && screensBelow(topOf(row)) < SPARE.most;
  const holdsNear = (page) => page.rows.some(isNear);
  const keep = pages.slice(pages.findIndex(holdsNear), pages.findLastIndex(holdsNear) + 1);
  return rowsOf(keep).length < rows.length ? { keep } : {};
}
