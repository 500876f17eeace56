import { pdfium, readText, view, withMemory } from './pdfium.js';

const ACTION_GO_TO = 1;
const ACTION_URI = 3;
const MAX_OUTLINE_DEPTH = 64;
/** PDFium converts whole pixels only, so a spot is placed on a page this many pixels square. */
const GRID = 10_000;

/** The page of this file that a destination or an action leads to, or 0. */
function targetPage(document, destination, action) {
  // PDFium also offers the destination of an action that opens another file.
  if (action && pdfium.FPDFAction_GetType(action) !== ACTION_GO_TO) return 0;
  const page = pdfium.FPDFDest_GetDestPageIndex(document.handle, destination) + 1;
  return page <= document.pageCount ? page : 0;
}

export function readOutline(document) {
  const { handle } = document;
  const entries = [];
  // A damaged outline can lead back to itself.
  const seen = new Set();

  function addChildren(parent, level, depth) {
    let item = pdfium.FPDFBookmark_GetFirstChild(handle, parent);
    while (item && !seen.has(item) && depth < MAX_OUTLINE_DEPTH) {
      seen.add(item);
      const fillTitle = (buffer, length) => pdfium.FPDFBookmark_GetTitle(item, buffer, length);
      const title = readText(fillTitle, 'utf-16le').trim();
      const destination = pdfium.FPDFBookmark_GetDest(handle, item);
      const page = targetPage(document, destination, pdfium.FPDFBookmark_GetAction(item));
      if (title && page) entries.push({ title, page, level });
      addChildren(item, title && page ? level + 1 : level, depth + 1);
      item = pdfium.FPDFBookmark_GetNextSibling(handle, item);
    }
  }

  addChildren(0, 1, 0);
  return entries;
}

/** The link at a spot given in fractions of a page: `{ page }`, `{ url }` or null. */
export function findLink(document, spot) {
  const page = document.page(spot.page);
  const link = withMemory(16, (point) => {
    const [x, y] = [spot.x, spot.y].map((fraction) => Math.round(fraction * GRID));
    pdfium.FPDF_DeviceToPage(page, 0, 0, GRID, GRID, 0, x, y, point, point + 8);
    return pdfium.FPDFLink_GetLinkAtPoint(page, ...view(Float64Array, point, 2));
  });
  if (!link) return null;

  const action = pdfium.FPDFLink_GetAction(link);
  if (pdfium.FPDFAction_GetType(action) === ACTION_URI) {
    const fillUrl = (buffer, length) =>
      pdfium.FPDFAction_GetURIPath(document.handle, action, buffer, length);
    return { url: readText(fillUrl, 'utf-8') };
  }
  const target = targetPage(document, pdfium.FPDFLink_GetDest(document.handle, link), action);
  return target ? { page: target } : null;
}
