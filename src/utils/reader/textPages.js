import { sumOf } from '../numbers.js';
import { marksIn } from '../search/marks.js';
import { firstPageFor, placeOf, rowsBeginningOn, spotOf } from './textRows.js';

// The text view holds a short run of pages, each `{ page, rows }` with the rows that begin on it.
// They come from a `source`, `{ index, query }`, whose parsed query may be null.

/** In heights of the view: how much text is kept ready beyond each edge, and how much at most. */
const SPARE = { least: 2, most: 5 };

export const rowsOf = (pages) => pages.flatMap(({ rows }) => rows);

/** `ranges`, `{ page, block, from?, to? }` in the text of blocks, as `{ from, to }` in that of a row. */
function rangesIn(row, ranges) {
  return row.parts.flatMap(({ page, block, start, length }) =>
    ranges
      .filter((range) => range.page === page && range.block === block)
      // One that reaches the end of a page takes in the space that joins it to the next.
      .map(({ from = 0, to = length }) => ({
        from: start + from,
        to: start + (to < length ? to : length + 1),
      })),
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
  return marks.map(({ block, start, end }) => ({ page, block, from: start, to: end }));
}

export async function loadPage(source, page) {
  const rows = await rowsBeginningOn(page, source.index);
  const touched = new Set(rows.flatMap(({ parts }) => parts.map((part) => part.page)));
  const hits = (await Promise.all([...touched].map((each) => hitsOn(source, each)))).flat();
  return { page, rows: rows.map((row) => ({ ...row, hits: rangesIn(row, hits) })) };
}

/**
 * The first `pages` to show for `{ page, line?, seeksHit?, isHit? }`: those that hold about
 * `letters` of text from that `place` on, which lies at `spot`. With `seeksHit` and no line, the
 * place is the page's first hit. A place that `isHit` comes with some text before it.
 */
export async function loadLanding(source, { page: asked, line, seeksHit, isHit }, letters) {
  const page = Math.min(asked, source.index.pageCount);
  const [hit] = seeksHit && !line ? await hitsOn(source, page) : [];
  const hasLeadIn = Boolean(isHit || hit || (seeksHit && line));
  const first = await firstPageFor(page, source.index);
  const pages = [];
  const addNext = async () =>
    pages.push(await loadPage(source, (pages.at(-1)?.page ?? first - 1) + 1));
  while (!(pages.at(-1)?.page >= page)) await addNext();

  const spot = spotOf(rowsOf(pages), {
    page,
    ...(hit ? { block: hit.block, offset: hit.from } : line),
  });
  // A row costs at least a line, however short it is.
  const lettersIn = (rows) => sumOf(rows, ({ text }) => text.length + letters / 30);
  const lettersAfter = () =>
    lettersIn(rowsOf(pages).slice(rowsOf(pages).indexOf(spot.row))) - spot.at;
  while (lettersAfter() < letters && pages.at(-1).page < source.index.pageCount) await addNext();
  if (hasLeadIn && first > 1 && spot.row === rowsOf(pages)[0]) {
    pages.unshift(await loadPage(source, first - 1));
  }
  return { pages, spot, place: placeOf(spot), isHit: hasLeadIn };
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
