import { addCallback, allocate, free, pdfium, removeCallback, view } from './pdfium.js';

const PASSWORD_ERROR = 4;
/** PDFium keeps every stream that it has read. Past this much, loading the file anew frees them. */
const MAX_KEPT_BYTES = 8_000_000;
const DICTIONARY_BYTES = 1024;

/** Loads a PDF that PDFium reads from `file` as it needs to. One page at a time stays parsed. */
export function loadDocument(file) {
  /** Where the last read of each length began. PDFium reads a stream's data in one piece. */
  const readStarts = new Map();
  let keptBytes = 0;
  const readBlock = addCallback((_, at, pointer, length) => {
    readStarts.set(length, at >>> 0);
    keptBytes += length;
    return Number(file.read(view(Uint8Array, pointer, length), at >>> 0) === length);
  }, 'iiiii');
  const fileAccess = allocate(12);
  view(Uint32Array, fileAccess, 3).set([file.size(), readBlock, 0]);

  let handle;
  let loadedPage;

  function load() {
    handle = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
    loadedPage = { number: 0, handle: 0 };
    readStarts.clear();
    keptBytes = 0;
  }

  function unload() {
    pdfium.FPDF_ClosePage(loadedPage.handle);
    pdfium.FPDF_CloseDocument(handle);
  }

  function close() {
    unload();
    free(fileAccess);
    removeCallback(readBlock);
  }

  load();
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  if (pageCount < 1) {
    const locked = !handle && pdfium.FPDF_GetLastError() === PASSWORD_ERROR;
    close();
    throw new Error(locked ? 'password' : 'damaged');
  }

  return {
    get handle() {
      return handle;
    },
    pageCount,
    close,

    /** The handle of a page, good until another is asked for; 0 if the page cannot be read. */
    page(number) {
      if (loadedPage.number === number) return loadedPage.handle;
      if (keptBytes > MAX_KEPT_BYTES) {
        unload();
        load();
      }
      // Closing the last page first would drop its fonts, and the glyphs drawn from them.
      const previous = loadedPage.handle;
      loadedPage = { number, handle: pdfium.FPDF_LoadPage(handle, number - 1) };
      pdfium.FPDF_ClosePage(previous);
      return loadedPage.handle;
    },

    /** The dictionary of the stream of this length, which PDFium offers no way to read; or ''. */
    streamDictionary(length) {
      const end = readStarts.get(length) ?? 0;
      const bytes = new Uint8Array(Math.min(end, DICTIONARY_BYTES));
      file.read(bytes, end - bytes.length);
      const text = new TextDecoder('latin1').decode(bytes);
      return /^.*\d\s+obj\s*(<<.*>>)\s*stream\s+$/s.exec(text)?.[1] ?? '';
    },
  };
}

/** Loads a PDF whose `bytes` are all in memory. */
export const loadDocumentFrom = (bytes) =>
  loadDocument({
    size: () => bytes.length,
    read(target, at) {
      const part = bytes.subarray(at, at + target.length);
      target.set(part);
      return part.length;
    },
  });
