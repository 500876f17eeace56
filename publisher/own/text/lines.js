import createBidi from 'bidi-js';
import { hasArabicScript } from '../../../src/utils/text/script.js';

const bidi = createBidi();

// Distances are in ems.
const SAME_BASELINE = 0.5;
/** A word in Nastaliq slopes down to the baseline from as high as this. */
const SLOPE = 1.6;
const NEARBY = 1;
/**
 * The gap that parts two words, with a space drawn in it and with none. A producer that spells out
 * its clusters is trusted to draw true spaces. Others draw none, or also draw them to carry vowels.
 */
const WORD_GAP = { trusted: { space: -Infinity, none: 0.2 }, judged: { space: 0.05, none: 0.13 } };

const isMark = ({ text }) => /^\s?\p{M}+$/u.test(text);
const isSpace = ({ text }) => !text.trim();
const isSpelling = ({ text }) => /^[\u0300-\u036f\u0653-\u0655]+$/.test(text);
export const median = (numbers) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];

/** No ligature begins with an alef and goes on with a lam, or spells the name of God from its end. */
const BACKWARDS = /^(?:[اأإآ]ل|هللا?)$/;

/** PDFium turns a font's ligatures round, unless the font names them as presentation forms. */
function withLigaturesInOrder(glyphs) {
  const isDrawn = (glyph) => !glyph.isSpelt && hasArabicScript(glyph.text);
  const lettersOf = ({ text }) => text.replace(/\p{M}/gu, '');
  if (!glyphs.some((glyph) => isDrawn(glyph) && BACKWARDS.test(lettersOf(glyph)))) return glyphs;
  const isTurned = (glyph) => isDrawn(glyph) && !/^(?:ل[اأإآ]|ا?لله)$/.test(lettersOf(glyph));
  return glyphs.map((glyph) =>
    isTurned(glyph) ? { ...glyph, text: [...glyph.text].reverse().join('') } : glyph,
  );
}

/** Some fonts give the whole name of God for a ligature that lacks its alef, and draw that apart. */
function withOneAlef(glyphs) {
  const names = glyphs.filter(({ text, isSpelt }) => text === 'الله' && !isSpelt);
  const followsAlef = ({ right, y, size }) =>
    glyphs.some(
      (glyph) =>
        glyph.text === 'ا' &&
        Math.abs(glyph.y - y) < SAME_BASELINE * size &&
        Math.abs(glyph.left - right) < WORD_GAP.judged.none * size,
    );
  if (!names.some(followsAlef)) return glyphs;
  return glyphs.map((glyph) => (names.includes(glyph) ? { ...glyph, text: 'لله' } : glyph));
}

/**
 * A hamza or an accent that is drawn apart joins the letter at which it stands. A vowel that is
 * drawn apart is left out: among stacked letters it could land on the wrong one.
 */
function withMarksJoined(glyphs) {
  const letters = glyphs.filter((glyph) => glyph.text && !isMark(glyph));
  for (const mark of glyphs.filter(isSpelling)) {
    const middle = (mark.left + mark.right) / 2;
    const bearer = letters.find(
      ({ text, left, right, y, size }) =>
        left <= middle && middle <= right && Math.abs(y - mark.y) < size && /\p{L}/u.test(text),
    );
    if (bearer) bearer.text += mark.text;
  }
  return letters;
}

function groupLines(glyphs) {
  const lines = [];
  let line;
  for (const glyph of glyphs) {
    const last = line?.glyphs.at(-1);
    const em = Math.max(glyph.size, last?.size ?? 0);
    const isLevel = ({ y }) => Math.abs(glyph.y - y) < SAME_BASELINE * em;
    const touches = ({ left, right }) =>
      glyph.left < right + NEARBY * em && glyph.right > left - NEARBY * em;
    const slopes = () =>
      [last, glyph].every((each) => isSpace(each) || hasArabicScript(each.text)) &&
      Math.abs(glyph.y - last.y) < SLOPE * em &&
      Math.abs(glyph.left - line.right) < NEARBY * em &&
      glyph.right > last.left;
    if (!line || !(isLevel(last) || isLevel(line) || slopes())) {
      line = lines.findLast((other) => isLevel(other) && touches(other));
      if (!line) lines.push((line = { ...glyph, glyphs: [] }));
    }
    line.glyphs.push(glyph);
    line.left = Math.min(line.left, glyph.left);
    line.right = Math.max(line.right, glyph.right);
  }
  return lines.map((each) => each.glyphs).filter((each) => !each.every(isSpace));
}

/** The glyphs from left to right, with one space between words. */
function spaced(glyphs, trustsSpaces) {
  const drawn = [];
  let reach;
  let hasSpace = false;
  for (const glyph of glyphs.toSorted((a, b) => a.left - b.left)) {
    if (isSpace(glyph)) {
      hasSpace = true;
      continue;
    }
    const gap = (glyph.left - reach) / glyph.size;
    const least = (trustsSpaces ? WORD_GAP.trusted : WORD_GAP.judged)[hasSpace ? 'space' : 'none'];
    if (gap > least) drawn.push({ text: ' ' });
    drawn.push(glyph);
    reach = Math.max(reach ?? -Infinity, glyph.right);
    hasSpace = false;
  }
  return drawn;
}

const [OPENING, CLOSING] = ['([{«', ')]}»'];

/** Producers differ on whether a mirrored bracket is named by its shape, so its place decides. */
const withBracketsFacing = (text) =>
  text
    .replace(/(?<=^|\s)[)\]}»](?=[\p{L}\p{N}])/gu, (sign) => OPENING[CLOSING.indexOf(sign)])
    .replace(
      /(?<=[\p{L}\p{M}\p{N}])[([{«](?=$|[\s.,:،؛۔])/gu,
      (sign) => CLOSING[OPENING.indexOf(sign)],
    );

/** The bidi algorithm is its own inverse, near enough. One character stands for each glyph. */
function inReadingOrder(drawn, rtl) {
  const sample = drawn.map(({ text }) => (text.match(/\P{M}/u)?.[0] ?? text)[0]).join('');
  const levels = bidi.getEmbeddingLevels(sample, rtl ? 'rtl' : 'ltr');
  return bidi.getReorderedIndices(sample, levels).map((at) => drawn[at]);
}

function readLine(glyphs, { isPageRtl, trustsSpaces }) {
  const drawn = spaced(glyphs, trustsSpaces);
  const count = (pattern) => drawn.filter(({ text }) => pattern.test(text)).length;
  const arabic = count(/(?=\p{L})\p{Script=Arabic}/u);
  const rtl = arabic > 0 && (isPageRtl || arabic > count(/\p{Script=Latin}/u));
  const ordered = inReadingOrder(drawn, rtl);
  const text = ordered
    .map((glyph) => glyph.text)
    .join('')
    .replace(/[\ufb00-\ufd3d\ufd50-\ufdf2\ufe70-\ufefc]/g, (form) => form.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const inked = glyphs.filter((glyph) => !isSpace(glyph));
  return {
    text: rtl ? withBracketsFacing(text) : text,
    rtl,
    left: inked.reduce((least, { left }) => Math.min(least, left), Infinity),
    right: inked.reduce((most, { right }) => Math.max(most, right), -Infinity),
    y: median(glyphs.map(({ y }) => y)),
    size: median(inked.map(({ size }) => size)),
  };
}

/** A page's lines `{ text, rtl, left, right, y, size }`, each in reading order, from its glyphs. */
export function linesOf(glyphs) {
  const letters = withMarksJoined(withOneAlef(withLigaturesInOrder(glyphs)));
  const isPageRtl = letters.filter(({ text }) => hasArabicScript(text)).length > letters.length / 3;
  const trustsSpaces = letters.some(({ isSpelt }) => isSpelt);
  return groupLines(letters).map((line) => readLine(line, { isPageRtl, trustsSpaces }));
}
