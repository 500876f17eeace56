import './importMeta.js';
import { expose, transfer } from 'comlink';
import { watchFileWanted } from '../../../../services/files/web/sharedReading.js';
import { createTurns } from '../../../../services/waiting.js';
import { dropSpares, recycle } from './buffers.js';
import { loadDocument } from '../../../../services/pdfium/document.js';
import { drawTile } from './draw.js';
import { findLink, readOutline } from '../../../../services/pdfium/navigation.js';
import { loadPdfium } from '../../../../services/pdfium/pdfium.js';
import { openStoredFile } from './storedFile.js';

const books = new Map();
const queued = createTurns();

/** Calls run one at a time, in order, so a caller need not wait for one before making the next. */
function inTurn(job) {
  const run = queued(job);
  return (...args) => run(...args).catch(explain);
}

function explain(error) {
  throw error.name === 'NotFoundError' ? new Error('missing') : error;
}

const withDocument = (job) =>
  inTurn(async (id, ...args) => {
    const { file, document } = books.get(id);
    await file.acquire();
    return job(document, ...args);
  });

watchFileWanted(inTurn(() => books.forEach(({ file }) => file.release())));

const openBook = inTurn(async (id, path, page) => {
  const file = await openStoredFile(path);
  // Listed first, so that a file that fails to load is still let go.
  books.set(id, { file });
  await file.acquire();
  const document = loadDocument(file);
  books.set(id, { file, document });
  document.page(page);
  return document.pageCount;
});

expose({
  start: inTurn(loadPdfium),
  open: openBook,
  draw: withDocument(async (document, tile, density) => {
    const start = performance.now();
    const drawn = await drawTile(document, tile, density);
    drawn.milliseconds = performance.now() - start;
    return transfer(drawn, [drawn.buffer ?? drawn.bitmap]);
  }),
  recycle,
  outline: withDocument(readOutline),
  linkAt: withDocument(findLink),
  close: inTurn((id) => {
    books.get(id)?.document?.close();
    books.get(id)?.file.release();
    books.delete(id);
    dropSpares();
  }),
});
