import { fileURLToPath } from 'node:url';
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

function textOf(document, number, topMargin) {
  const page = document.page(number);
  if (!page) throw new Error(`its page ${number} is damaged`);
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
 * A PDF's `{ labels, contents, pages }`, as in a volume's index, without any text that stands in
 * the `topMargin` points at the head of a page. Throws with the cause.
 */
export function readPdf(bytes, { topMargin = 0 } = {}) {
  const document = open(bytes);
  try {
    const numbers = Array.from({ length: document.pageCount }, (_, at) => at + 1);
    return {
      labels: numbers.map((number) => labelOf(document, number)),
      contents: readOutline(document),
      pages: numbers.map((number) => textOf(document, number, topMargin)),
    };
  } finally {
    document.close();
  }
}
