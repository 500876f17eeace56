import { breakLines } from './lineBreaks.js';
import { ORNAMENT_HEIGHT, PAGE, STYLES } from './styles.js';

const MARGINS = PAGE.top + PAGE.bottom;
/** A phone's screen, for text that flows freely from page to page. */
const PLAIN_HEIGHT = 780;
const SHORTEST = 600;
const TALLEST = 1560;
const HEIGHT_STEP = 10;
/** A long printed page closes up its lines by one of these, if that saves a page. */
const SPACINGS = [1, 0.97, 0.94, 0.91, 0.88];
const WELL_FILLED = 0.6;

/** The lines of a sheet's blocks, each with the room that it needs. */
export function linesOf(blocks) {
  return blocks.flatMap((block) => {
    const style = STYLES[block.kind];
    return breakLines(block).map((line, at, { length }) => ({
      ...line,
      block,
      opensBlock: at === 0,
      closesBlock: at === length - 1,
      above: at === 0 ? style.above : 0,
      height: style.line + (style.ruled && at === length - 1 ? ORNAMENT_HEIGHT : 0),
      keepWithNext: style.keepWithNext,
    }));
  });
}

const heightOf = (lines) =>
  lines.reduce((sum, line, at) => sum + line.height + (at > 0 ? line.above : 0), 0);

const roomOn = (pageHeight) => pageHeight - MARGINS - 1;

/** The height at which most of a volume's printed pages fit on one page, and fill it well. */
export function pageHeightFor(sheets) {
  const needs = sheets.filter((sheet) => sheet.label).map((sheet) => heightOf(sheet.lines));
  if (needs.length === 0) return PLAIN_HEIGHT;
  let best = { height: SHORTEST, suited: 0 };
  for (let height = SHORTEST; height <= TALLEST; height += HEIGHT_STEP) {
    const room = roomOn(height);
    const suits = (need) => need >= room * WELL_FILLED && need * SPACINGS.at(-1) <= room;
    const suited = needs.filter(suits).length;
    if (suited > best.suited) best = { height, suited };
  }
  return best.height;
}

function fillPages(lines, room) {
  const pages = [];
  for (let first = 0, end; first < lines.length; first = end) {
    let used = lines[first].height;
    for (end = first + 1; end < lines.length; end++) {
      used += lines[end].above + lines[end].height;
      if (used > room) break;
    }
    // A heading, or half a verse, does not end a page unless the page holds nothing else.
    const lastFree = lines.slice(first, end).findLastIndex((line) => !line.keepWithNext);
    if (end < lines.length && lastFree >= 0) end = first + lastFree + 1;
    pages.push(lines.slice(first, end));
  }
  return pages;
}

/** As many pages as `fillPages` needs, evenly filled, so that the last is not nearly empty. */
function fillEvenly(lines, room) {
  const filled = fillPages(lines, room);
  if (filled.length === 1) return filled;
  for (let share = heightOf(lines) / filled.length; share < room; share += HEIGHT_STEP) {
    const pages = fillPages(lines, share);
    if (pages.length === filled.length) return pages;
  }
  return filled;
}

/** Divides the lines of a sheet into pages `{ label, continued, spacing, lines }`. */
export function paginate({ label, lines }, pageHeight) {
  const room = roomOn(pageHeight);
  const countAt = (spacing) => fillPages(lines, room / spacing).length;
  const spacing = label
    ? SPACINGS.reduce((best, other) => (countAt(other) < countAt(best) ? other : best))
    : 1;
  const pages = (label ? fillEvenly : fillPages)(lines, room / spacing);
  return pages.map((own, at) => ({ label, continued: at > 0, spacing, lines: own }));
}
