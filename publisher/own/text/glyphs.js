import { pdfium, view, withMemory } from '../../../src/services/pdfium/pdfium.js';

// PDFium's own reading order breaks vowelled Arabic apart, so only its glyphs are taken from it.

const [TEXT_OBJECT, FORM_OBJECT] = [1, 5];
const LONGEST_CLUSTER_BYTES = 8192;
/** PDFium puts this in the place of a hyphen that ends a line. */
const LINE_HYPHEN = 2;
export const UNKNOWN = '\ufffd';

/** A page's text objects in the order in which they are drawn. */
function objectsOf(parent, count = pdfium.FPDFPage_CountObjects, get = pdfium.FPDFPage_GetObject) {
  return Array.from({ length: count(parent) }, (_, at) => get(parent, at)).flatMap((object) => {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type !== FORM_OBJECT) return type === TEXT_OBJECT ? object : [];
    return objectsOf(object, pdfium.FPDFFormObj_CountObjects, pdfium.FPDFFormObj_GetObject);
  });
}

function actualTextOf(mark, memory) {
  const [buffer, size] = [memory + 4, LONGEST_CLUSTER_BYTES - 4];
  if (!pdfium.FPDFPageObjMark_GetParamBlobValue(mark, 'ActualText', buffer, size, memory)) return;
  const [length] = view(Uint32Array, memory, 1);
  if (length > size) return;
  const bytes = view(Uint8Array, buffer, length);
  return new TextDecoder({ 0xfe: 'utf-16be', 0xef: 'utf-8' }[bytes[0]] ?? 'latin1').decode(bytes);
}

/** For each object, its place in the drawing, and the `cluster` whose text the PDF spells out. */
function describeObjects(page, memory) {
  const clusters = new Map();
  const described = objectsOf(page).map((object, order) => {
    const count = pdfium.FPDFPageObj_CountMarks(object);
    const marks = Array.from({ length: count }, (_, at) => pdfium.FPDFPageObj_GetMark(object, at));
    for (const mark of marks) {
      if (!clusters.has(mark))
        clusters.set(mark, { mark, order, text: actualTextOf(mark, memory) });
    }
    const cluster = marks.map((mark) => clusters.get(mark)).find(({ text }) => text !== undefined);
    pdfium.FPDFPageObj_GetBounds(object, memory, memory + 4, memory + 8, memory + 12);
    const [left, bottom, right, top] = view(Float32Array, memory, 4);
    return [object, { order, cluster, isBlank: left === right || bottom === top }];
  });
  // Without its mark, PDFium reports each glyph of a cluster where it truly stands.
  for (const [object, { cluster }] of described) {
    if (cluster) pdfium.FPDFPageObj_RemoveMark(object, cluster.mark);
  }
  return new Map(described);
}

/** Where a character stands, in axes turned so that its line runs along x. */
function placeOf(textPage, at, memory) {
  pdfium.FPDFText_GetMatrix(textPage, at, memory);
  pdfium.FPDFText_GetLooseCharBox(textPage, at, memory + 24);
  pdfium.FPDFText_GetCharOrigin(textPage, at, memory + 40, memory + 48);
  const [a, b, c, d, , , left, top, right, bottom] = view(Float32Array, memory, 10);
  const [x, y] = view(Float64Array, memory + 40, 2);
  // An OCR layer draws Arabic mirrored, from each letter's right edge.
  const isMirrored = a < 0 && d > Math.abs(c);
  const turn = isMirrored ? 0 : (Math.round(Math.atan2(b, a) / (Math.PI / 2)) * Math.PI) / 2;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return {
    left: isMirrored ? left : x * cos + y * sin,
    right: Math.max(left * cos, right * cos) + Math.max(top * sin, bottom * sin),
    y: y * cos - x * sin,
    size: Math.abs(pdfium.FPDFText_GetFontSize(textPage, at)) * Math.hypot(c, d) || 1,
  };
}

function characterAt(textPage, at) {
  const code = pdfium.FPDFText_GetUnicode(textPage, at);
  if (code === LINE_HYPHEN && pdfium.FPDFText_IsHyphen(textPage, at)) return '-';
  const isKnown = code <= 0x10ffff && !pdfium.FPDFText_HasUnicodeMapError(textPage, at);
  const character = isKnown ? String.fromCodePoint(code) : UNKNOWN;
  return /[^\P{C}\p{Cf}\s]/u.test(character) ? UNKNOWN : character;
}

const widthOf = ({ left, right }) => right - left;

function collect(textPage, objects, memory) {
  const glyphs = new Map();
  for (let at = 0, count = pdfium.FPDFText_CountChars(textPage); at < count; at++) {
    const object = objects.get(pdfium.FPDFText_GetTextObject(textPage, at));
    if (!object || pdfium.FPDFText_IsGenerated(textPage, at)) continue;
    const { order, cluster } = object;
    const [text, place] = [characterAt(textPage, at), placeOf(textPage, at, memory)];
    if (cluster) {
      // A cluster stands where its letter does, and not where its dots or vowels do.
      const weight = /[\p{M}\ufffd]/u.test(text) ? widthOf(place) / 100 : widthOf(place);
      if (glyphs.get(cluster)?.weight >= weight) continue;
      const { text: spelt, order: first } = cluster;
      glyphs.set(cluster, { ...place, order: first, weight, text: spelt, isSpelt: true });
    } else if (text.trim() || widthOf(place) > 0) {
      // The letters of a ligature share their glyph's place.
      const key = `${order} ${place.left} ${place.right} ${place.y}`;
      glyphs.set(key, { ...place, order, text: (glyphs.get(key)?.text ?? '') + text });
    }
  }
  return [...glyphs.values()].sort((a, b) => a.order - b.order || a.left - b.left);
}

/** PDFium swallows a space that comes after one of its own making, but the blank object remains. */
function withLostSpaces(glyphs, objects) {
  const blanks = new Set([...objects.values()].flatMap((it) => (it.isBlank ? it.order : [])));
  return glyphs.flatMap((glyph, at) => {
    const last = glyphs[at - 1];
    if (!last || !blanks.has(glyph.order - 1) || last.order >= glyph.order - 1) return glyph;
    const left = (last.left + glyph.left) / 2;
    return glyph.left > last.left ? [{ ...last, text: ' ', left, right: left }, glyph] : glyph;
  });
}

/**
 * A page's `{ text, left, right, y, size, isSpelt }` in drawing order. Each is a glyph, or else a
 * cluster of them whose text the PDF spells out (`isSpelt`), as browsers do for a vowelled letter.
 */
export const readGlyphs = (page) =>
  withMemory(LONGEST_CLUSTER_BYTES, (memory) => {
    const objects = describeObjects(page, memory);
    const textPage = pdfium.FPDFText_LoadPage(page);
    try {
      return withLostSpaces(collect(textPage, objects, memory), objects);
    } finally {
      pdfium.FPDFText_ClosePage(textPage);
    }
  });
