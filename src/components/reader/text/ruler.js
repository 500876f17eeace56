import { shownOffset } from '../../../utils/reader/textRows';
import { topOfLine } from './lines';

/**
 * Converts between heights in the column and spots in its text, `{ row, at }`, by measuring the
 * rows that are laid out. `onLines(row)` says that a row's lines have become known.
 */
export function createRuler({ showsVowels, onLines }) {
  const views = new Map();
  const linesOf = new WeakMap();

  const topOf = (row) => views.get(row).frame.offsetTop;
  const bottomOf = (row) => topOf(row) + views.get(row).frame.offsetHeight;

  /** A row's first line takes in the space and the page mark above it. */
  function measure({ row, at }) {
    const { text } = views.get(row);
    const line =
      at > 0 && text
        ? topOfLine({ text, lines: linesOf.get(row) }, shownOffset(row, at, showsVowels))
        : 0;
    // Until the lines are known, the characters are taken to be spread evenly.
    const depth = line ?? (text.offsetHeight * at) / row.text.length;
    return { y: topOf(row) + (depth && text.offsetTop + depth), isExact: line !== undefined };
  }

  /** The first line that begins at `y` or below, or else the last one. */
  function spotAt(rows, y) {
    const number = rows.findIndex((row) => bottomOf(row) > y);
    const row = rows.at(number);
    let low = 0;
    let high = Math.max(1, row.text.length);
    while (low < high) {
      const middle = (low + high) >> 1;
      if (measure({ row, at: middle }).y >= y) high = middle;
      else low = middle + 1;
    }
    if (low < Math.max(1, row.text.length)) return { row, at: low };
    const next = number >= 0 && rows[number + 1];
    return next ? { row: next, at: 0 } : { row, at: low - 1 };
  }

  return {
    attach: (row, rowViews) => void (rowViews ? views.set(row, rowViews) : views.delete(row)),
    noteLines(row, lines) {
      linesOf.set(row, lines);
      onLines(row);
    },
    /** A screen that has closed, or is covered by another, has no size. */
    isLaidOut: (row) => views.has(row) && bottomOf(row) > 0,
    topOf,
    bottomOf,
    measure,
    spotAt,
  };
}
