import wasmAsset from '@embedpdf/pdfium/pdfium.wasm';
import { transfer } from 'comlink';
import { Asset } from 'expo-asset';
import { connectWorker } from '../../../services/web/worker';

let lastDocumentId = 0;

const WASM_URL = new URL(Asset.fromModule(wasmAsset).uri, window.location.href).href;

/** Starts PDFium in a worker of the browser. Once it `isStopped`, every call rejects. */
export function startWorker() {
  const worker = new Worker(new URL('./worker/main', window.location.href));
  const { call, stop, isStopped } = connectWorker(worker, () => new Error('engine'));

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

  call('start', WASM_URL).catch(stop);
  return {
    newDocument,
    recycle: (buffer) => call('recycle', transfer(buffer, [buffer])).catch(() => {}),
    stop,
    isStopped,
  };
}
