const BACKOFF_MS = [2000, 4000, 8000];

/** Rejects on abort, and without `ms` waits for just that. */
function wait(signal, ms) {
  return new Promise((resolve, reject) => {
    const timer = ms === undefined ? undefined : setTimeout(finish, ms);
    function finish() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      if (signal.aborted) reject(new Error('Stopped'));
      else resolve();
    }
    signal.addEventListener('abort', finish);
    if (signal.aborted) finish();
  });
}

/** The retry rules of one download. They outlast the interruptions of going offline or to sleep. */
export function createRetries() {
  let failures = 0;
  let highestByte = 0;
  let restarted = false;
  let notBefore = 0;

  function reach(byte) {
    if (byte <= highestByte) return;
    highestByte = byte;
    failures = 0;
  }

  async function run(attempt, { signal, isSuspended, onWait }) {
    for (;;) {
      if (notBefore > Date.now()) {
        onWait('busy');
        await wait(signal, notBefore - Date.now());
      }
      try {
        return await attempt();
      } catch (error) {
        if (error.resumed && !restarted) {
          restarted = true;
          highestByte = 0;
          continue;
        }
        if (signal.aborted || !error.transient) throw error;
        // The queue starts its downloads afresh when the app wakes.
        if (isSuspended()) await wait(signal);
        if (failures === BACKOFF_MS.length) throw error;
        notBefore = Date.now() + error.retryAfterMs;
        onWait(error.reason);
        await wait(signal, BACKOFF_MS[failures]);
        // Counted only now, since news that the network has gone comes after the failure.
        failures++;
      }
    }
  }

  return { reach, run };
}
