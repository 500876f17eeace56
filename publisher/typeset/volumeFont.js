// A volume has one font, made of the glyphs that it shows. Marks and kerning are part of those
// glyphs, so a line is one string, and a reader has next to nothing to parse.
import { PDFString } from '@cantoo/pdf-lib';
import { createFont } from 'fonteditor-core';
import { EM } from './fonts.js';

const NAME = 'VOLUME+Typeset';
const MOST_GLYPHS = 0xffff;
/** The reach of a line above and below its baseline, in font units. A selection is this tall. */
const [ASCENT, DESCENT] = [1000, -500];
const SYMBOLIC = 4;
const CMAP_SECTION = 100;
const NO_INK = { xMin: 0, yMin: 0, xMax: 0, yMax: 0, leftSideBearing: 0, advanceWidth: 0 };

/** Font units as the thousandths of an em in which a PDF gives widths. */
export const toThousandths = (units) => Math.round((units * 1000) / EM.embedded);

/** PDFium remembers the bounds of only the first 256 codes, and looks up widths from the first. */
function commonestFirst(uses) {
  const counts = new Map();
  for (const [{ glyphs }, count] of uses) {
    for (const glyph of glyphs) counts.set(glyph, (counts.get(glyph) ?? 0) + count);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([glyph]) => glyph);
}

/** A TrueType file: the missing glyph, then `glyphs`, then the outlines of which they are made. */
function fontFile(glyphs) {
  const outlines = new Map();
  function compose({ width, parts }) {
    const inked = parts
      .map(({ face, id, x, y }) => ({ outline: face.tables.glyf[id], x, y }))
      .filter(({ outline }) => outline.contours?.length > 0);
    if (inked.length === 0) return { ...NO_INK, advanceWidth: width };
    const glyfs = inked.map(({ outline, x, y }) => {
      if (!outlines.has(outline)) outlines.set(outline, 1 + glyphs.length + outlines.size);
      return {
        glyphIndex: outlines.get(outline),
        transform: { a: 1, b: 0, c: 0, d: 1, e: x, f: y },
      };
    });
    const edges = (edge, axis) => inked.map((part) => part.outline[edge] + part[axis]);
    const [xMin, yMin] = [Math.min(...edges('xMin', 'x')), Math.min(...edges('yMin', 'y'))];
    const [xMax, yMax] = [Math.max(...edges('xMax', 'x')), Math.max(...edges('yMax', 'y'))];
    const metrics = { xMin, yMin, xMax, yMax, leftSideBearing: xMin, advanceWidth: width };
    return { compound: true, glyfs, ...metrics };
  }

  const font = createFont();
  const tables = font.get();
  tables.glyf = [NO_INK, ...glyphs.map(compose)].concat(
    [...outlines.keys()].map((outline) => ({ ...outline, unicode: undefined })),
  );
  if (tables.glyf.length > MOST_GLYPHS) {
    throw new Error(`a volume needs more than the ${MOST_GLYPHS} glyphs that a font holds`);
  }
  const faces = [...new Set(glyphs.flatMap(({ parts }) => parts.map(({ face }) => face)))];
  const notices = (field) => [...new Set(faces.map((face) => face.tables.name[field]))].join(' ');
  tables.name = {
    fontFamily: NAME,
    postScriptName: NAME,
    copyright: notices('copyright'),
    licence: notices('licence'),
  };
  const { created } = faces[0].tables.head;
  Object.assign(tables.head, { unitsPerEm: EM.embedded, created, modified: created });
  Object.assign(tables.hhea, { ascent: ASCENT, descent: DESCENT });
  // Format 3 names no glyphs.
  tables.post.format = 3;
  return { bytes: font.write({ type: 'ttf', toBuffer: true }), bounds: tables.head };
}

function unicodeMap(glyphs) {
  const hex = (text) => `<${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;
  const pairs = glyphs.map(
    ({ character }, at) => hex(String.fromCharCode(at + 1)) + hex(character),
  );
  const sections = [];
  for (let first = 0; first < pairs.length; first += CMAP_SECTION) {
    const section = pairs.slice(first, first + CMAP_SECTION);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function register(context, glyphs) {
  const { bytes, bounds } = fontFile(glyphs);
  const add = (fields) => context.register(context.obj(fields));
  const descriptor = add({
    Type: 'FontDescriptor',
    FontName: NAME,
    Flags: SYMBOLIC,
    FontBBox: [bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax].map(toThousandths),
    Ascent: toThousandths(ASCENT),
    Descent: toThousandths(DESCENT),
    CapHeight: 1000,
    ItalicAngle: 0,
    StemV: 80,
    // Not compressed: PDFium reads it anew whenever it loads a page while no other is open.
    FontFile2: context.register(context.stream(bytes, { Length1: bytes.length })),
  });
  const descendant = add({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: NAME,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: descriptor,
    CIDToGIDMap: 'Identity',
    W: [1, glyphs.map(({ width }) => toThousandths(width))],
  });
  return add({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: NAME,
    Encoding: 'Identity-H',
    DescendantFonts: [descendant],
    ToUnicode: context.register(context.flateStream(unicodeMap(glyphs))),
  });
}

const escaped = (bytes) => bytes.replace(/[()\\]/g, '\\$&').replaceAll('\r', '\\r');

/**
 * Embeds a font for the shaped words that a volume `uses`, a map from each to its count. Returns
 * the font's `ref`, and `strings`: each word as the inside of a PDF string.
 */
export function embedFont(context, uses) {
  const glyphs = commonestFirst(uses);
  const codes = new Map(
    glyphs.map((glyph, at) => [
      glyph,
      escaped(String.fromCharCode((at + 1) >> 8, (at + 1) & 0xff)),
    ]),
  );
  const stringOf = (word) => word.glyphs.map((glyph) => codes.get(glyph)).join('');
  return {
    ref: register(context, glyphs),
    strings: new Map([...uses.keys()].map((word) => [word, stringOf(word)])),
  };
}
