import { addCallback, allocate, free, pdfium, removeCallback, view } from './pdfium';

const PASSWORD_ERROR = 4;

/** Loads a PDF that PDFium reads from `file` as it needs to. One page at a time stays parsed. */
export function loadDocument(file) {
  const readBlock = addCallback(
    (_, at, pointer, length) =>
      Number(file.read(view(Uint8Array, pointer, length), at >>> 0) === length),
    'iiiii',
  );
  const fileAccess = allocate(12);
  view(Uint32Array, fileAccess, 3).set([file.size(), readBlock, 0]);
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  let loaded = { number: 0, handle: 0 };

  function close() {
    pdfium.FPDF_ClosePage(loaded.handle);
    pdfium.FPDF_CloseDocument(handle);
    free(fileAccess);
    removeCallback(readBlock);
  }

  if (pageCount < 1) {
    const locked = !handle && pdfium.FPDF_GetLastError() === PASSWORD_ERROR;
    close();
    throw new Error(locked ? 'password' : 'damaged');
  }

  return {
    handle,
    pageCount,
    close,
    /** The handle of a page, good until another is asked for; 0 if the page cannot be read. */
    page(number) {
      if (loaded.number !== number) {
        pdfium.FPDF_ClosePage(loaded.handle);
        loaded = { number, handle: pdfium.FPDF_LoadPage(handle, number - 1) };
      }
      return loaded.handle;
    },
  };
}
