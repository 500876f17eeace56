import wasmAsset from '@embedpdf/pdfium/pdfium.wasm';
import { transfer, wrap } from 'comlink';
import { Asset } from 'expo-asset';

let engine = null;
let lastDocumentId = 0;

function startEngine() {
  const worker = new Worker(new URL('./worker/main', window.location.href));
  const remote = wrap(worker);
  let stop;
  const stopped = new Promise((resolve, reject) => {
    stop = () => {
      if (engine?.stop === stop) engine = null;
      worker.terminate();
      reject(new Error('engine'));
    };
  });
  worker.addEventListener('error', stop);
  const wasmUrl = new URL(Asset.fromModule(wasmAsset).uri, window.location.href).href;
  remote.start(wasmUrl).catch(stop);

  // Racing each call against `stopped` would keep every result alive for as long as the engine.
  const waiting = new Set();
  stopped.catch((error) => waiting.forEach((reject) => reject(error)));
  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      waiting.add(reject);
      remote[method](...args)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
  return { call, stop };
}

/** Starts PDFium's worker, so that the first book opens at once, even if the network has gone. */
export function preloadPdfEngine() {
  engine ??= startEngine();
}

/**
 * Opens a stored PDF. Calls may follow at once, without waiting for `pageCount`. They reject with
 * the message 'password', 'damaged', 'missing' or 'engine'.
 */
export function openDocument(localPath) {
  preloadPdfEngine();
  const { call, stop } = engine;
  const id = ++lastDocumentId;
  const ask = (method, ...args) =>
    call(method, id, ...args).catch((error) => {
      if (error.name !== 'RuntimeError') throw error;
      // PDFium crashed, and its memory cannot be trusted with another book.
      stop();
      throw new Error('damaged');
    });
  return {
    pageCount: ask('open', localPath),
    draw: (tile, density) => ask('draw', tile, density),
    /** Gives a drawing's memory back, once it has been shown or is not wanted. */
    release({ buffer, bitmap }) {
      bitmap?.close();
      if (buffer) call('recycle', transfer(buffer, [buffer])).catch(() => {});
    },
    outline: () => ask('outline'),
    linkAt: (spot) => ask('linkAt', spot),
    close: () => ask('close').catch(() => {}),
  };
}
