import { sumOf } from '../../../src/utils/numbers.js';
import { toLatinDigits } from '../../../src/utils/text/digits.js';
import { wordsOf } from '../../../src/utils/text/normalize.js';
import { hasArabicScript } from '../../../src/utils/text/script.js';
import { UNKNOWN } from './glyphs.js';
import { median } from './lines.js';

const ARABIC_SCRIPT_LANGUAGES = ['ar', 'ur', 'fa', 'ps', 'sd', 'ckb', 'ug'];
const HEADING_SIZE = 1.2;
/** In ems. A shorter line is a verse or a row of a list, however well it fills its column. */
const SHORTEST_FULL_LINE = 12;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;
const lengthOf = (lines) => sumOf(lines, ({ text }) => countIn(text, /[\p{L}\ufffd]/gu));

/** Leaves out page numbers, and what many pages repeat in one place: a running head, a watermark. */
function withoutFurniture(pages) {
  const keyOf = ({ text, y }) => `${Math.round(y)} ${toLatinDigits(text).replace(/[\d\s]/g, '')}`;
  const counts = new Map();
  for (const key of pages.flatMap((lines) => [...new Set(lines.map(keyOf))])) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const often = Math.max(4, pages.length / 3);
  return pages.map((lines) => lines.filter((line) => counts.get(keyOf(line)) < often));
}

/** Whether Arabic words run backwards or have fallen into single letters. */
function isScrambled(lines) {
  const text = lines.map((line) => line.text.replace(/[\p{M}ـ]/gu, '')).join(' ');
  const backwards = countIn(text, /(?<!\p{L})[ةى]\p{L}/gu);
  if (backwards > countIn(text, /\p{L}[ةى](?!\p{L})/gu)) return true;
  const words = wordsOf(text).filter(hasArabicScript);
  return words.length >= 20 && words.filter((word) => word.length === 1).length > words.length / 2;
}

/** A page's lines, with one sign in the place of whatever cannot be read. */
function legible(lines) {
  const isLost = (line) => countIn(line.text, /\ufffd/g) > Math.max(1, lengthOf([line]) / 5);
  if (isScrambled(lines)) return [{ ...lines[0], text: UNKNOWN }];
  return lines.map((line) => ({
    ...line,
    text: isLost(line) ? UNKNOWN : line.text.replace(/\ufffd+/g, UNKNOWN),
  }));
}

const startOf = (line, rtl) => (rtl ? -line.right : line.left);
const endOf = (line, rtl) => (rtl ? -line.left : line.right);
const isSameSize = (a, b) => Math.abs(a.size - b.size) < a.size / 10;

/** Whether `line` ended only because the first word of `next` did not fit in its column. */
function wraps(line, next, lines) {
  const { rtl, size } = line;
  const width = line.right - line.left;
  if (width < SHORTEST_FULL_LINE * size || !isSameSize(line, next)) return false;
  const column = lines.filter(
    (other) => Math.abs(startOf(other, rtl) - startOf(line, rtl)) < 3 * size,
  );
  const room = Math.max(...column.map((other) => endOf(other, rtl))) - endOf(line, rtl);
  const word = ((next.text.split(' ')[0].length + 1) / next.text.length) * (next.right - next.left);
  const flush = column.filter(
    (other) => Math.abs(endOf(other, rtl) - endOf(line, rtl)) < size / 10,
  );
  const isJustified = flush.length > Math.max(2, column.length / 3);
  return isJustified || (column.length > 1 && room < word + size);
}

const endsSentence = ({ text }) => /[.!?؟۔]["'»”)\]\u200f\s]*$/u.test(text);

/** Whether `next` is the following line of the paragraph that `line` is in. */
function runsOn(line, next, lines, pitch) {
  const drop = (line.y - next.y) / line.size;
  const indent = (startOf(next, line.rtl) - startOf(line, line.rtl)) / line.size;
  const isBelow = drop > 0 && drop < 1.25 * pitch;
  return isBelow && indent < (endsSentence(line) ? 0.5 : 3) && wraps(line, next, lines);
}

const joinLines = (text, next) =>
  /\p{Ll}-$/u.test(text) && /^\p{Ll}/u.test(next) ? text.slice(0, -1) + next : `${text} ${next}`;

function paragraphsOf(pages) {
  const size = median(pages.flat().map((line) => line.size));
  const drops = pages.flatMap((lines) =>
    lines.slice(1).flatMap((next, at) => {
      const line = lines[at];
      return line.y > next.y && wraps(line, next, lines) ? (line.y - next.y) / line.size : [];
    }),
  );
  const pitch = median(drops);
  return pages.map((lines, page) => {
    const blocks = [];
    lines.forEach((line, at) => {
      if (at > 0 && runsOn(lines[at - 1], line, lines, pitch)) {
        const [run] = blocks.at(-1).runs;
        run.text = joinLines(run.text, line.text);
        return;
      }
      const before = at === 0 && pages[page - 1]?.at(-1);
      blocks.push({
        kind: line.size >= HEADING_SIZE * size && line.text.length < 80 ? 'heading' : 'paragraph',
        runs: [{ style: 'plain', text: line.text }],
        continues: Boolean(before) && !endsSentence(before) && wraps(before, line, pages[page - 1]),
      });
    });
    return blocks;
  });
}

/**
 * The `pages` of an index from each page's lines, and how much of the volume is `searchable`: 'all',
 * 'part' or 'none'. Text that cannot be read is not indexed as if it could.
 */
export function textOf(drawnPages, language) {
  const drawn = withoutFurniture(drawnPages);
  const pages = drawn.map(legible);
  const kept = pages.flat().map(({ text }) => ({ text: text.replaceAll(UNKNOWN, '') }));
  const share = lengthOf(kept) / lengthOf(drawn.flat());
  const withText = pages.filter((lines) => lengthOf(lines) > 0).length / pages.length;
  // Older Urdu and Arabic fonts draw their letters under Latin codes.
  const isDisguised =
    ARABIC_SCRIPT_LANGUAGES.includes(language) &&
    lengthOf(kept.filter(({ text }) => hasArabicScript(text))) < lengthOf(kept) / 10;
  if (!(share >= 0.5) || withText < 0.1 || isDisguised) {
    return { pages: pages.map(() => []), searchable: 'none' };
  }
  const searchable = share < 0.995 || withText < 0.8 ? 'part' : 'all';
  return { pages: paragraphsOf(pages), searchable };
}
