import * as harfbuzz from 'harfbuzzjs';
import { EM, FONTS } from './fonts.js';

const MISSING_GLYPH = 0;
const REMEMBERED_WORDS = 100_000;
/** Poppler takes a character within a tenth of an em of the one before it for an overprint. */
const LEAST_WIDTH = EM * 0.105;

const buffer = new harfbuzz.Buffer();
const shapers = new Map();
const knownGlyphs = new Map();

/** The same object for every glyph that is alike, so that a font holds it once. */
function glyphOf(character, width, parts) {
  const key = `${character}${width}${parts.map(({ face, id, x, y }) => ` ${face.name}${id},${x},${y}`)}`;
  if (!knownGlyphs.has(key)) knownGlyphs.set(key, { character, width, parts });
  return knownGlyphs.get(key);
}

/** A space of no width for both ends of a line. PDFium joins lines that end in wide letters. */
export const LINE_END = { glyphs: [glyphOf(' ', 0, [])], width: 0 };

/** HarfBuzz's output as clusters `{ start, parts, right }`, from left to right. */
function clustersOf(face) {
  const positions = buffer.getGlyphPositions();
  const clusters = [];
  let pen = 0;
  for (const [at, { codepoint: id, cluster: start }] of buffer.getGlyphInfos().entries()) {
    if (clusters.at(-1)?.start !== start) clusters.push({ start, parts: [] });
    const { xOffset, yOffset, xAdvance } = positions[at];
    clusters.at(-1).parts.push({ face, id, x: pen + xOffset, y: yOffset });
    pen += xAdvance;
    clusters.at(-1).right = pen;
  }
  return clusters;
}

/**
 * Gives each character one glyph, so that every reader can copy the text. A cluster's first
 * character carries all of its ink, with marks and kerning in place, and the others are blank.
 */
function toGlyphs(text, clusters, rtl) {
  const glyphs = [];
  let pen = 0;
  for (const [at, { start, parts, right }] of clusters.entries()) {
    const [first, ...others] = text.slice(start, clusters[rtl ? at - 1 : at + 1]?.start);
    const blanks = others.map((character) => glyphOf(character, LEAST_WIDTH, []));
    const blankWidth = blanks.length * LEAST_WIDTH;
    const origin = rtl ? pen + blankWidth : pen;
    const width = Math.max(LEAST_WIDTH, right - pen - blankWidth);
    const ink = parts.map((part) => ({ ...part, x: part.x - origin }));
    const own = [glyphOf(first, width, ink), ...blanks];
    glyphs.push(...(rtl ? own.reverse() : own));
    pen += width + blankWidth;
  }
  return { glyphs, width: pen };
}

function createShaper({ font: families, weight, lang }, rtl) {
  const faces = families.map((family) => FONTS[family][weight]);
  const shaped = new Map();

  function shape(word, from, to) {
    const text = word.slice(from, to);
    for (const face of faces) {
      buffer.reset();
      buffer.addText(word, from, to - from);
      buffer.setDirection(rtl ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
      buffer.setLanguage(lang);
      // Punctuation has a form for each script, and no script of its own.
      buffer.setScript(rtl || /\p{Script_Extensions=Arabic}/u.test(text) ? 'Arab' : 'Latn');
      harfbuzz.shape(face.shaper, buffer);
      const clusters = clustersOf(face);
      const isMissing = ({ parts }) => parts.some(({ id }) => id === MISSING_GLYPH);
      if (!clusters.some(isMissing)) return toGlyphs(word.slice(0, to), clusters, rtl);
    }
    throw new Error(`${families.at(-1)} cannot draw "${text}"`);
  }

  return (word, from = 0, to = word.length) => {
    if (shaped.size > REMEMBERED_WORDS) shaped.clear();
    const key = to - from === word.length ? word : `${from} ${to} ${word}`;
    return shaped.get(key) ?? shaped.set(key, shape(word, from, to)).get(key);
  };
}

/**
 * A function `(word, from?, to?)` that shapes a word, or a part that still joins the rest, into
 * `{ glyphs, width }`: glyphs from left to right, and widths in font units. It throws for text that
 * none of the style's fonts can draw.
 */
export function shaperFor(style, rtl) {
  const key = `${style.font} ${style.weight} ${style.lang} ${rtl}`;
  if (!shapers.has(key)) shapers.set(key, createShaper(style, rtl));
  return shapers.get(key);
}
