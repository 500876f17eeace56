import { openIn } from './web/lanes';
import { startWorker } from './web/workerClient';

let worker = null;
let openedAhead = null;

/** Starts PDFium's worker, if it is not running. */
export function preloadPdfEngine() {
  if (!worker || worker.isStopped()) worker = startWorker();
}

/** Opens a stored PDF, as `openIn` does, or hands over the one that was opened ahead. */
export function openDocument(localPath, page) {
  const ready = openedAhead;
  openedAhead = null;
  if (ready?.localPath === localPath) return ready;
  ready?.close();
  preloadPdfEngine();
  return openIn(worker, localPath, page);
}

/** Has the worker read a file and find a page while the Reader's screen is being built. */
export function openPdfAhead({ localPath, page }) {
  openedAhead = openDocument(localPath, page);
}
