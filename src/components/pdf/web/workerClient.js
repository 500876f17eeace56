import wasmAsset from '@embedpdf/pdfium/pdfium.wasm';
import { transfer, wrap } from 'comlink';
import { Asset } from 'expo-asset';

let lastDocumentId = 0;

const WASM_URL = new URL(Asset.fromModule(wasmAsset).uri, window.location.href).href;

/** Starts PDFium in a worker of the browser. Once it `isStopped`, every call rejects. */
export function startWorker() {
  const worker = new Worker(new URL('./worker/main', window.location.href));
  const remote = wrap(worker);
  // Racing each call against one promise would keep every result alive for as long as the worker.
  const waiting = new Set();
  let stopped = false;

  function stop() {
    stopped = true;
    worker.terminate();
    waiting.forEach((reject) => reject(new Error('engine')));
  }

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      if (stopped) throw new Error('engine');
      waiting.add(reject);
      remote[method](...args)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });

  /** Gives `ask(method, ...args)`, which calls the worker about one document. */
  function newDocument() {
    const id = ++lastDocumentId;
    return (method, ...args) =>
      call(method, id, ...args).catch((error) => {
        if (error.name !== 'RuntimeError') throw error;
        // PDFium crashed, and its memory cannot be trusted with another book.
        stop();
        throw new Error('damaged');
      });
  }

  worker.addEventListener('error', stop);
  call('start', WASM_URL).catch(stop);
  return {
    newDocument,
    recycle: (buffer) => call('recycle', transfer(buffer, [buffer])).catch(() => {}),
    stop,
    isStopped: () => stopped,
  };
}
