import { sumOf } from '../../src/utils/numbers.js';
import { PAGE } from './styles.js';

/** The tallest, 1.6 times the width, fits between the Reader's bars. */
const HEIGHTS = Array.from({ length: 14 }, (_, step) => PAGE.width * 1.6 - step * 8);
/** A printed page closes up its lines by one of these, if that saves a page. */
const SPACINGS = [1, 0.97, 0.94, 0.91];
/** The cost of a way to break pages, beside the square of the points that each leaves empty. */
const COSTS = { page: 1e7, titleAtFoot: 1e8, loneLine: 60 ** 2 };

const roomOn = (height) => height - PAGE.top - PAGE.bottom;

export const heightOf = (lines) =>
  sumOf(lines, (line) => line.above + line.height) - (lines[0]?.above ?? 0);

function costOfBreak(before, after) {
  if (before.keepWithNext) return COSTS.titleAtFoot;
  const leavesLoneLine = !before.closesBlock && (before.opensBlock || after.closesBlock);
  return leavesLoneLine ? COSTS.loneLine : 0;
}

/** The lines of each page. `evenly` shares them over the fewest pages; else the last may be short. */
function breakPages(lines, room, evenly) {
  const costs = [0];
  const starts = [];
  for (let last = 0; last < lines.length; last++) {
    const next = lines[last + 1];
    const fixed = (evenly ? COSTS.page : 0) + (next ? costOfBreak(lines[last], next) : 0);
    costs.push(Infinity);
    for (let first = last, used = 0; first >= 0; used += lines[first--].above) {
      used += lines[first].height;
      if (used > room && first < last) break;
      const cost = costs[first] + fixed + (evenly || next ? (room - used) ** 2 : 0);
      if (cost <= costs[last + 1]) [costs[last + 1], starts[last]] = [cost, first];
    }
  }
  const pages = [];
  for (let last = lines.length - 1; last >= 0; last = starts[last] - 1) {
    pages.push(lines.slice(starts[last], last + 1));
  }
  return pages.reverse();
}

/** Vowel marks need all of their room. */
const spacingsFor = ({ label, lines }) =>
  label && !lines.some((line) => line.vowelled) ? SPACINGS : [1];

/**
 * Divides a sheet `{ label, lines }` into pages `{ label, continued, spacing, lines, fill, isTail }`.
 * `fill` is the share of the page that is used. A tail is short because its text ends: it closes
 * a chapter, or is the whole of a printed page.
 */
export function paginate(sheet, height) {
  const { label, lines } = sheet;
  const room = roomOn(height);
  const { spacing, pages } = spacingsFor(sheet)
    .map((tried) => ({ spacing: tried, pages: breakPages(lines, room / tried, Boolean(label)) }))
    .reduce((best, other) => (other.pages.length < best.pages.length ? other : best));
  return pages.map((own, at) => ({
    label,
    continued: at > 0,
    spacing,
    lines: own,
    fill: (heightOf(own) * spacing) / room,
    isTail: label ? pages.length === 1 : at === pages.length - 1,
  }));
}

/** The height at which a volume's printed pages leave the least paper empty. */
export function pageHeightFor(sheets) {
  const printed = sheets.filter((sheet) => sheet.label);
  function paperAt(height) {
    const pagesOf = (sheet) =>
      breakPages(sheet.lines, roomOn(height) / spacingsFor(sheet).at(-1), true).length;
    return height * sumOf(printed, pagesOf);
  }
  const papers = HEIGHTS.map(paperAt);
  return HEIGHTS[papers.indexOf(Math.min(...papers))];
}
