import { QURAN_ID } from '../library/catalog.js';
import { compileQuery } from '../search/pattern.js';
import { wordsOf } from '../text/normalize.js';
import { isSettledIn } from './following.js';

const positionOf = ({ surah, ayah, page }) => (surah ? surah * 1000 + ayah : page);
const depthOf = ({ line }) => (line ? line.block * 1e6 + line.offset : 0);

export const byPlace = (a, b) =>
  positionOf(a) - positionOf(b) || depthOf(a) - depthOf(b) || a.createdAt - b.createdAt;

/** The marked passages among `marks` whose lines hold in `volume`, as `{ mark, start, end }`. */
export const spansOf = (marks, volume) =>
  marks
    .filter((mark) => mark.passage && mark.line && isSettledIn(volume, mark))
    .map((mark) => ({ mark, start: { page: mark.page, ...mark.line }, end: mark.passage.end }));

/**
 * The records as books, the one with the newest bookmark first: `{ key, book, parts }`, where a part
 * is a volume's `{ volumeId, volume, marks }`. The Quran has no `book` and its part no `volume`.
 */
export function bookmarksByBook(records) {
  const groups = new Map();
  for (const [volumeId, { book, volume, marks }] of Object.entries(records)) {
    if (marks.length === 0) continue;
    const key = book ? `book/${book.id}` : QURAN_ID;
    if (!groups.has(key)) groups.set(key, { key, book, parts: [], newest: 0 });
    const group = groups.get(key);
    group.parts.push({ volumeId, volume, marks: [...marks].sort(byPlace) });
    group.newest = marks.reduce((newest, mark) => Math.max(newest, mark.createdAt), group.newest);
  }
  groups.forEach(({ parts }) => parts.sort((a, b) => a.volume.number - b.volume.number));
  return [...groups.values()].sort((a, b) => b.newest - a.newest);
}

const lacks = (text) => (pattern) => text.search(pattern) < 0;

/**
 * The list's rows, each of the `type` 'book', 'volume' or 'mark'. Every word of `query` must be in
 * a bookmark's note or passage, or in the name of its book or surah.
 */
export function listRows(groups, query, nameOf) {
  const patterns = wordsOf(query).map(compileQuery);
  const rows = [];
  for (const { key, book, parts } of groups) {
    const title = nameOf(book);
    const wanted = patterns.filter(lacks([title, book?.title, book?.titleArabic].join(' ')));
    const matches = ({ note, surahName, passage }) =>
      !wanted.some(lacks([note, surahName, passage?.words].join(' ')));
    const heading = { type: 'book', key, title, count: 0 };
    for (const { volumeId, volume, marks } of parts) {
      const shown = wanted.length > 0 ? marks.filter(matches) : marks;
      if (shown.length === 0) continue;
      if (heading.count === 0) rows.push(heading);
      heading.count += shown.length;
      if (volume) rows.push({ type: 'volume', key: `volume/${volumeId}`, book, volume });
      for (const mark of shown) {
        rows.push({ type: 'mark', key: `${volumeId}/${mark.id}`, volumeId, book, mark });
      }
    }
  }
  return rows;
}
