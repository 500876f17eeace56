/** On a phone a timer waits for the next frame, so a slice takes most of one. */
const SLICE_MS = 11;

/** When the slice of this turn of the event loop is spent, or null before its first work. */
let slice = null;

const isSpent = () => slice !== null && Date.now() >= slice.end;

function endTurn(ended) {
  return new Promise((resolve) => {
    setTimeout(() => {
      if (slice === ended) slice = null;
      resolve();
    }, 0);
  });
}

function beginSlice() {
  if (!slice) endTurn((slice = { end: Date.now() + SLICE_MS }));
}

/** Does a short piece of `work` now, or in a later frame if all paced work has had its share. */
export async function paced(work) {
  while (isSpent()) await endTurn(slice);
  beginSlice();
  return work();
}

/**
 * Runs a generator to its end, with a pause at any `yield`. It may yield a promise, and is given
 * the result. Rejects once `signal` aborts.
 */
export async function pacedSteps(steps, signal) {
  let result;
  for (;;) {
    while (isSpent()) await endTurn(slice);
    if (signal?.aborted) throw new Error('Stopped');
    beginSlice();
    const { done, value } = steps.next(result);
    if (done) return value;
    result = value && (await value);
  }
}
