// A scanned page is one picture, at times with text or a stamp over it. The picture is drawn here,
// several times faster than PDFium draws it, and only when nothing about it is unusual.
import { drawInk } from './ink.js';
import { pictureKind } from './pictures.js';
import { pdfium, readText, view, withMemory } from '../../../../services/pdfium/pdfium.js';
import { placePicture } from './placement.js';

const OBJECT_IMAGE = 3;
const BITMAP_GREY = 1;
const GREY_AND_RGB_SPACES = [1, 2, 3, 4, 7];
/** A picture is unpacked to a byte a pixel. This admits A4 at 600 dpi. */
const MAX_PICTURE_PIXELS = 40_000_000;

function isOptional(object) {
  const nameOf = (mark) => (buffer, length) =>
    withMemory(4, (needed) => {
      pdfium.FPDFPageObjMark_GetName(mark, buffer, length, needed);
      return view(Uint32Array, needed, 1)[0];
    });
  return Array.from({ length: pdfium.FPDFPageObj_CountMarks(object) }).some(
    (_, index) => readText(nameOf(pdfium.FPDFPageObj_GetMark(object, index)), 'utf-16le') === 'OC',
  );
}

const isFilledBlack = (object) =>
  withMemory(16, (rgba) => {
    const known = pdfium.FPDFPageObj_GetFillColor(object, rgba, rgba + 4, rgba + 8, rgba + 12);
    return known && view(Uint32Array, rgba, 3).every((channel) => channel === 0);
  });

/** `{ object, kind, box, clip }` for a page's object that can be drawn here; otherwise null. */
export function plainPicture(document, page, size, index) {
  const object = pdfium.FPDFPage_GetObject(page, index);
  if (pdfium.FPDFPageObj_GetType(object) !== OBJECT_IMAGE) return null;
  if (pdfium.FPDFPageObj_HasTransparency(object) || isOptional(object)) return null;
  const [width, height] = withMemory(8, (sides) => {
    pdfium.FPDFImageObj_GetImagePixelSize(object, sides, sides + 4);
    return [...view(Uint32Array, sides, 2)];
  });
  const dictionary = document.streamDictionary(pdfium.FPDFImageObj_GetImageDataRaw(object, 0, 0));
  const kind = width * height <= MAX_PICTURE_PIXELS && pictureKind(dictionary, { width, height });
  if (!kind || (kind === 'stencil' && !isFilledBlack(object))) return null;
  if (kind === 'jpeg' && !isGreyOrRgb(page, object)) return null;
  const placement = placePicture(page, size, object);
  return placement && { object, kind, width, ...placement };
}

function isGreyOrRgb(page, object) {
  return withMemory(28, (metadata) => {
    pdfium.FPDFImageObj_GetImageMetadata(object, page, metadata);
    const [bitsPerPixel, colourSpace] = view(Uint32Array, metadata + 16, 2);
    return bitsPerPixel <= 24 && GREY_AND_RGB_SPACES.includes(colourSpace);
  });
}

/** Draws black and white into `target()`, and tells whether the picture was no more than that. */
export function drawBitonal({ object, kind, box, clip }, target) {
  const bitmap = pdfium.FPDFImageObj_GetBitmap(object);
  const [width, height, stride] = [
    pdfium.FPDFBitmap_GetWidth(bitmap),
    pdfium.FPDFBitmap_GetHeight(bitmap),
    pdfium.FPDFBitmap_GetStride(bitmap),
  ];
  const bytes = view(Uint8Array, pdfium.FPDFBitmap_GetBuffer(bitmap), stride * height);
  const bitonal = pdfium.FPDFBitmap_GetFormat(bitmap) === BITMAP_GREY && bytes[0] % 255 === 0;
  const paper = kind === 'stencil' ? 0 : 255;
  if (bitonal) drawInk({ bytes, width, height, stride, paper }, target(), box, clip);
  pdfium.FPDFBitmap_Destroy(bitmap);
  return bitonal;
}
