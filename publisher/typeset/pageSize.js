import { textOf } from '../text/runs.js';
import { PAGE, STYLES } from './styles.js';

/** A phone's screen, for text that flows freely from page to page. */
const PLAIN_HEIGHT = 780;
const SHORTEST = 600;
const TALLEST = 1700;
/** The share of a volume's printed pages that should each fit on one page. */
const FITTING = 0.9;
/** The mean width of a character of Amiri in running text, in ems. */
const CHARACTER_WIDTH = 0.335;
const ORNAMENT_HEIGHT = 17;

/** An estimate, which is good to a line or two a page and costs no typesetting. */
export function heightOf(block) {
  const { size, line, above, ruled } = STYLES[block.kind];
  const width = textOf(block).replace(/\p{M}/gu, '').length * size * CHARACTER_WIDTH;
  const lines = Math.ceil(width / (PAGE.width - 2 * PAGE.side));
  return above + lines * line + (ruled ? ORNAMENT_HEIGHT : 0);
}

export const textHeightOf = (pageHeight) => pageHeight - PAGE.top - PAGE.bottom;

/** The shortest page that holds most of the printed pages whole. */
export function pageHeightFor(sheets) {
  const heights = sheets
    .filter((sheet) => sheet.label)
    .map((sheet) => sheet.blocks.reduce((sum, block) => sum + heightOf(block), 0))
    .sort((a, b) => a - b);
  if (heights.length === 0) return PLAIN_HEIGHT;
  const needed = heights[Math.floor(heights.length * FITTING)] + PAGE.top + PAGE.bottom;
  return Math.min(TALLEST, Math.max(SHORTEST, Math.ceil(needed / 10) * 10));
}
