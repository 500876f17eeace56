import { fileURLToPath } from 'node:url';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { loadDocumentFrom } from '../src/services/pdfium/document.js';
import { readOutline } from '../src/services/pdfium/navigation.js';
import { loadPdfium, pdfium, readText, view, withMemory } from '../src/services/pdfium/pdfium.js';

// The Reader's own engine, so a file that is read here also opens there.
await loadPdfium(fileURLToPath(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));

const CAUSES = {
  password: 'it needs a password; save a copy without one',
  damaged: 'it is damaged, cut short, or not a PDF',
};

function open(bytes) {
  try {
    return loadDocumentFrom(bytes);
  } catch (error) {
    throw new Error(CAUSES[error.message] ?? error.message);
  }
}

function labelOf(document, number) {
  const fill = (buffer, length) =>
    pdfium.FPDF_GetPageLabel(document.handle, number - 1, buffer, length);
  return readText(fill, 'utf-16le').trim() || null;
}

function pageOf(document, number) {
  const page = document.page(number);
  if (!page) throw new Error(`its page ${number} is damaged`);
  return page;
}

function textOf(page, topMargin) {
  const text = pdfium.FPDFText_LoadPage(page);
  const ceiling = pdfium.FPDF_GetPageHeightF(page) - topMargin;
  const isInMargin = (at) =>
    withMemory(16, (point) => {
      pdfium.FPDFText_GetCharOrigin(text, at, point, point + 8);
      return view(Float64Array, point, 2)[1] > ceiling;
    });
  const characterAt = (_, at) =>
    topMargin > 0 && isInMargin(at)
      ? ''
      : String.fromCodePoint(pdfium.FPDFText_GetUnicode(text, at));
  try {
    return Array.from({ length: pdfium.FPDFText_CountChars(text) }, characterAt).join('');
  } finally {
    pdfium.FPDFText_ClosePage(text);
  }
}

/**
 * A PDF's `{ labels, contents, pages }`. A page is what `readPage` makes of its handle, or else
 * its text without what stands in the `topMargin` points at its head. Throws with the cause.
 */
export function readPdf(bytes, { topMargin = 0, readPage = textOf } = {}) {
  return withDocument(bytes, (document) => {
    const numbers = Array.from({ length: document.pageCount }, (_, at) => at + 1);
    return {
      labels: numbers.map((number) => labelOf(document, number)),
      contents: readOutline(document),
      pages: numbers.map((number) => readPage(pageOf(document, number), topMargin)),
    };
  });
}

function withDocument(bytes, job) {
  const document = open(bytes);
  try {
    return job(document);
  } finally {
    document.close();
  }
}

export const countPages = (bytes) => withDocument(bytes, (document) => document.pageCount);

function dropLimits(node) {
  node?.delete(PDFName.of('Limits'));
  const kids = node?.lookup(PDFName.of('Kids'));
  for (let at = 0; at < kids?.size(); at++) dropLimits(kids.lookup(at));
}

/**
 * PDFium passes over the branches of a tree of names that mix two encodings, as XeLaTeX writes for
 * Arabic and Persian, and so loses outline entries. In a copy with no limits it searches them all.
 */
export async function readWholeOutline(bytes) {
  const [outline, hasNames] = withDocument(bytes, (document) => [
    readOutline(document),
    pdfium.FPDF_CountNamedDests(document.handle) > 0,
  ]);
  if (!hasNames) return outline;
  try {
    const copy = await PDFDocument.load(bytes, { password: '' });
    dropLimits(copy.catalog.lookup(PDFName.of('Names'))?.lookup(PDFName.of('Dests')));
    const whole = withDocument(await copy.save({ useObjectStreams: false }), readOutline);
    return whole.length > outline.length ? whole : outline;
  } catch {
    // PDFium opens damaged files that pdf-lib refuses.
    return outline;
  }
}
