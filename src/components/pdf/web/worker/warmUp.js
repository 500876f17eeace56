// A browser compiles each part of PDFium on first use, and optimises it only after much use. The
// first page of a book would pay for both, so a sample is drawn before any book is opened.
import { recycle } from './buffers.js';
import { loadDocumentFrom } from '../../../../services/pdfium/document.js';
import { drawTile } from './draw.js';

const ROUNDS = 4;
const BOX = { width: 390, height: Infinity };
const DENSITY = 3;

/** Stops early once `isWanted()`, so that a book never waits for more than one page of it. */
export async function warmUp(sample, isWanted) {
  for (let turn = 0; turn < 3 * ROUNDS; turn++) {
    await new Promise((resolve) => setTimeout(resolve));
    if (isWanted()) return;
    const document = loadDocumentFrom(sample);
    const page = [1, document.pageCount, document.pageCount - 1][turn % 3];
    recycle((await drawTile(document, { page, box: BOX, band: 0 }, DENSITY)).buffer);
    document.close();
  }
}
