import { DownloadError } from '../../utils/downloads/errors';

let worker;

function startWorker() {
  const thread = new Worker(new URL('./files.worker', window.location.href));
  const calls = new Map();
  let lastId = 0;
  thread.onmessage = ({ data: { id, result, error } }) => {
    const { resolve, reject } = calls.get(id);
    calls.delete(id);
    if (error) reject(Object.assign(new Error(), error));
    else resolve(result);
  };
  // The worker's script comes over the network too. The next call fetches it again.
  thread.onerror = (event) => {
    event.preventDefault();
    thread.terminate();
    worker = undefined;
    calls.forEach(({ reject }) => reject(new DownloadError('network')));
  };
  return (action, name, bytes) =>
    new Promise((resolve, reject) => {
      calls.set(++lastId, { resolve, reject });
      thread.postMessage({ id: lastId, action, name, bytes }, bytes ? [bytes.buffer] : []);
    });
}

/** Runs an action of `files.worker.js`. It takes `bytes` away from the caller. */
export const askWorker = (action, name, bytes) => (worker ??= startWorker())(action, name, bytes);
