import { unstable_LowPriority as LOW, unstable_scheduleCallback as schedule } from 'scheduler';

/** Half a frame, which leaves the other half for the step that crosses its end. */
const SLICE_MS = 8;

/** This turn's slice, or null before its first work: when it is spent, and the `nextTurn`. */
let slice = null;

const isSpent = () => slice !== null && Date.now() >= slice.end;

/**
 * The next turn comes once waiting touches, timers and renders have had theirs. React's scheduler
 * is the event loop of a phone, and goes on at once where a timer would wait for the next frame.
 */
function beginSlice() {
  slice ??= {
    end: Date.now() + SLICE_MS,
    nextTurn: new Promise((resolve) => {
      schedule(LOW, () => {
        slice = null;
        resolve();
      });
    }),
  };
}

/** Does a short piece of `work` now, or in a later turn if all paced work has had its share. */
export async function paced(work) {
  while (isSpent()) await slice.nextTurn;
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
    // One promise later than `paced`, so that short pieces go first and are never starved.
    while (isSpent()) await slice.nextTurn.then();
    if (signal?.aborted) throw new Error('Stopped');
    beginSlice();
    const { done, value } = steps.next(result);
    if (done) return value;
    result = value && (await value);
  }
}
