import * as harfbuzz from 'harfbuzzjs';
import { FONTS } from './fonts.js';

const MISSING_GLYPH = 0;
const REMEMBERED_WORDS = 200_000;

const buffer = new harfbuzz.Buffer();
const rulers = new Map();

function createRuler([family, ...fallbacks], weight) {
  const face = new harfbuzz.Face(new harfbuzz.Blob(FONTS[family][weight]));
  const font = new harfbuzz.Font(face);
  const widths = new Map();

  function measure(word) {
    buffer.reset();
    buffer.addText(word);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    if (buffer.getGlyphInfos().some((glyph) => glyph.codepoint === MISSING_GLYPH)) {
      if (fallbacks.length === 0) throw new Error(`${family} cannot draw "${word}"`);
      // Typst takes only the missing glyphs from the next font, so this is the upper bound.
      return Math.max(advance(), rulerFor(fallbacks, weight)(word));
    }
    return advance();
  }
  const advance = () =>
    buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0) / face.upem;

  return (word) => {
    if (widths.size > REMEMBERED_WORDS) widths.clear();
    if (!widths.has(word)) widths.set(word, measure(word));
    return widths.get(word);
  };
}

/** A function that gives a word's width in ems. It throws for a word that no font can draw. */
export function rulerFor(families, weight) {
  const key = `${families} ${weight}`;
  if (!rulers.has(key)) rulers.set(key, createRuler(families, weight));
  return rulers.get(key);
}
