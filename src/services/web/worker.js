import { wrap } from 'comlink';

/**
 * Calls the methods that a browser's `worker` exposes. comlink would wait for ever on one that has
 * failed or stopped, so from then on every call rejects with `stoppedError()`.
 */
export function connectWorker(worker, stoppedError) {
  const remote = wrap(worker);
  // Racing each call against one promise would keep every result alive for as long as the worker.
  const waiting = new Set();
  let stopped = false;

  function stop() {
    stopped = true;
    worker.terminate();
    waiting.forEach((reject) => reject(stoppedError()));
  }

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      if (stopped) throw stoppedError();
      waiting.add(reject);
      remote[method](...args)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });

  worker.addEventListener('error', (event) => {
    event.preventDefault();
    stop();
  });
  return { call, stop, isStopped: () => stopped };
}
