/** On a phone a timer waits for the next frame, so a slice takes about half of one. */
const SLICE_MS = 9;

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

/** Does a short piece of `work` now, or in a later frame if all paced work has had its share. */
export async function paced(work) {
  while (isSpent()) await endTurn(slice);
  if (!slice) endTurn((slice = { end: Date.now() + SLICE_MS }));
  return work();
}

/** Runs a generator to its end, with a pause at any `yield`. Gives up once `signal` aborts. */
export async function pacedSteps(steps, signal) {
  function advance() {
    let step = steps.next();
    while (!step.done && !isSpent()) step = steps.next();
    return step;
  }
  while (!signal?.aborted) {
    const { done, value } = await paced(advance);
    if (done) return value;
  }
  throw new Error('Stopped');
}
