// A volume has one font, made of the glyphs that it shows. Marks and kerning are part of those
// glyphs, so a line is one string, and a reader has next to nothing to parse.
import { hash } from 'node:crypto';
import { PDFString } from '@cantoo/pdf-lib';
import { createFont } from 'fonteditor-core';
import { EM } from './fonts.js';

const FAMILY = 'Typeset';
const MOST_GLYPHS = 0xffff;
/** The reach of a line above and below its baseline, in font units. A selection is this tall. */
const [ASCENT, DESCENT] = [1000, -500];
const SYMBOLIC = 4;
const CMAP_SECTION = 100;
const NO_INK = { xMin: 0, yMin: 0, xMax: 0, yMax: 0, leftSideBearing: 0, advanceWidth: 0 };

/**
 * Glyphs are stored this much too wide, and pages narrow them again. PDFium caches glyphs only
 * while an em is at most 50 pixels wide, which 19 pt passes on a phone.
 */
export const WIDENING = 1.6;
export const widened = (units) => Math.round(units * WIDENING);

/** PDFium remembers the bounds of only the first 256 codes, and looks up widths from the first. */
function commonestFirst(uses) {
  const counts = new Map();
  for (const [{ glyphs }, count] of uses) {
    for (const glyph of glyphs) counts.set(glyph, (counts.get(glyph) ?? 0) + count);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([glyph]) => glyph);
}

function widenedOutline({ contours, xMin, yMin, xMax, yMax }) {
  return {
    contours: contours.map((points) => points.map((point) => ({ ...point, x: widened(point.x) }))),
    ...{ xMin: widened(xMin), yMin, xMax: widened(xMax), yMax },
    leftSideBearing: widened(xMin),
    advanceWidth: 0,
  };
}

/** The missing glyph, then `glyphs`, then the outlines of which those are made. */
function glyphTable(glyphs) {
  const outlines = new Map();
  function outlineOf(source) {
    if (!outlines.has(source)) {
      const glyphIndex = 1 + glyphs.length + outlines.size;
      outlines.set(source, { ...widenedOutline(source), glyphIndex });
    }
    return outlines.get(source);
  }
  function compose({ width, parts }) {
    const advanceWidth = widened(width);
    const inked = parts
      .filter(({ face, id }) => face.tables.glyf[id].contours?.length > 0)
      .map(({ face, id, x, y }) => ({
        outline: outlineOf(face.tables.glyf[id]),
        x: widened(x),
        y,
      }));
    if (inked.length === 0) return { ...NO_INK, advanceWidth };
    const glyfs = inked.map(({ outline: { glyphIndex }, x, y }) => ({
      glyphIndex,
      transform: { a: 1, b: 0, c: 0, d: 1, e: x, f: y },
    }));
    const edges = (edge, axis) => inked.map((part) => part.outline[edge] + part[axis]);
    const [xMin, yMin] = [Math.min(...edges('xMin', 'x')), Math.min(...edges('yMin', 'y'))];
    const [xMax, yMax] = [Math.max(...edges('xMax', 'x')), Math.max(...edges('yMax', 'y'))];
    return { compound: true, glyfs, xMin, yMin, xMax, yMax, leftSideBearing: xMin, advanceWidth };
  }
  return [NO_INK, ...glyphs.map(compose)].concat([...outlines.values()]);
}

function trueTypeFile(glyphs) {
  const font = createFont();
  const tables = font.get();
  tables.glyf = glyphTable(glyphs);
  if (tables.glyf.length > MOST_GLYPHS) {
    throw new Error(`a volume needs more than the ${MOST_GLYPHS} glyphs that a font holds`);
  }
  const faces = [...new Set(glyphs.flatMap(({ parts }) => parts.map(({ face }) => face)))];
  const notices = (field) => [...new Set(faces.map((face) => face.tables.name[field]))].join(' ');
  tables.name = {
    fontFamily: FAMILY,
    postScriptName: FAMILY,
    copyright: notices('copyright'),
    licence: notices('licence'),
  };
  const { created } = faces[0].tables.head;
  Object.assign(tables.head, { unitsPerEm: EM, created, modified: created });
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

/** Six capitals that tell this font from another volume's, for readers that cache fonts by name. */
const subsetTag = (bytes) =>
  String.fromCharCode(
    ...hash('sha256', bytes, 'buffer')
      .subarray(0, 6)
      .map((byte) => 65 + (byte % 26)),
  );

function register(context, glyphs) {
  const { bytes, bounds } = trueTypeFile(glyphs);
  const name = `${subsetTag(bytes)}+${FAMILY}`;
  const add = (fields) => context.register(context.obj(fields));
  const descriptor = add({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC,
    FontBBox: [bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax],
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: 650,
    ItalicAngle: 0,
    StemV: 80,
    // Not compressed: PDFium reads it anew whenever it loads a page while no other is open.
    FontFile2: context.register(context.stream(bytes, { Length1: bytes.length })),
  });
  const descendant = add({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: descriptor,
    CIDToGIDMap: 'Identity',
    W: [1, glyphs.map(({ width }) => widened(width))],
  });
  return add({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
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
