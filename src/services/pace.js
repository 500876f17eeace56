/** On a phone a timer waits for the next frame, so a slice takes about half of one. */
const SLICE_MS = 9;

/** When the slice of this turn of the event loop is spent, or null before its first work. */
let slice = null;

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
  while (slice && Date.now() >= slice.end) await endTurn(slice);
  if (!slice) endTurn((slice = { end: Date.now() + SLICE_MS }));
  return work();
}
