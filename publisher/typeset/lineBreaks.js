import { textOf } from '../text/runs.js';
import { rulerFor } from './measure.js';
import { PAGE, STYLES } from './styles.js';

/** A Quranic pause or prostration sign stays with the word before it. */
const WORD = /[^ ]+(?: [\u06d6-\u06dc\u06e9][^ ]*)*/g;
/** Words are measured apart, and kerning with spaces can add this many points to a line. */
const KERNING_ALLOWANCE = 5;

/** The index of the last word of each line, for the most even lines over the whole paragraph. */
function evenBreaks(widths, space, room, centred) {
  const costs = [0];
  const starts = [];
  for (let last = 0; last < widths.length; last++) {
    costs.push(Infinity);
    let ink = 0;
    for (let first = last; first >= 0; first--) {
      ink += widths[first];
      const spaces = (last - first) * space;
      if (first < last && ink + spaces > room) break;
      const slack = room - ink - spaces;
      const mayBeShort = last === widths.length - 1 && !centred;
      const cost = costs[first] + (mayBeShort ? 0 : slack ** 2);
      if (cost < costs[last + 1]) [costs[last + 1], starts[last]] = [cost, first];
    }
  }
  const breaks = [];
  for (let last = widths.length - 1; last >= 0; last = starts[last] - 1) breaks.push(last);
  return breaks.reverse();
}

/**
 * Breaks a block into lines `{ start, end }`, as offsets in its text. Lines and pages are broken
 * here, and not by Typst, so that the text of every page is known without reading the PDF.
 */
export function breakLines(block) {
  const { font, weight, size, align, inset } = STYLES[block.kind];
  const ruler = rulerFor(font, weight);
  const words = [...textOf(block).matchAll(WORD)];
  const room = PAGE.width - 2 * (PAGE.side + inset) - KERNING_ALLOWANCE;
  const breaks = evenBreaks(
    words.map(([word]) => ruler(word) * size),
    ruler(' ') * size,
    room,
    align === 'center',
  );
  return breaks.map((last, at) => ({
    start: words[at === 0 ? 0 : breaks[at - 1] + 1].index,
    end: words[last].index + words[last][0].length,
  }));
}
