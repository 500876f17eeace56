import { fileURLToPath } from 'node:url';
import { loadDocument } from '../src/services/pdf/worker/document.js';
import { readOutline } from '../src/services/pdf/worker/navigation.js';
import { loadPdfium, pdfium, readText } from '../src/services/pdf/worker/pdfium.js';

// The Reader's own engine, so a file that is read here also opens there.
await loadPdfium(fileURLToPath(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));

const CAUSES = {
  password: 'it needs a password; save a copy without one',
  damaged: 'it is damaged, cut short, or not a PDF',
};

function open(bytes) {
  try {
    return loadDocument({
      size: () => bytes.length,
      read: (target, at) => bytes.copy(target, 0, at),
    });
  } catch (error) {
    throw new Error(CAUSES[error.message] ?? error.message);
  }
}

function labelOf(document, number) {
  const fill = (buffer, length) =>
    pdfium.FPDF_GetPageLabel(document.handle, number - 1, buffer, length);
  return readText(fill, 'utf-16le').trim() || null;
}

function textOf(document, number) {
  const page = document.page(number);
  if (!page) throw new Error(`its page ${number} is damaged`);
  const text = pdfium.FPDFText_LoadPage(page);
  try {
    const count = pdfium.FPDFText_CountChars(text);
    const unitAt = (_, at) => String.fromCodePoint(pdfium.FPDFText_GetUnicode(text, at));
    return Array.from({ length: count }, unitAt).join('');
  } finally {
    pdfium.FPDFText_ClosePage(text);
  }
}

/** A PDF's `{ labels, contents, pages }`, as in a volume's index. Throws with the cause. */
export function readPdf(bytes) {
  const document = open(bytes);
  try {
    const numbers = Array.from({ length: document.pageCount }, (_, at) => at + 1);
    return {
      labels: numbers.map((number) => labelOf(document, number)),
      contents: readOutline(document),
      pages: numbers.map((number) => textOf(document, number)),
    };
  } finally {
    document.close();
  }
}
