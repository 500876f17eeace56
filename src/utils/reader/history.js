const MAX_STEPS = 50;

export const isSamePlace = (a, b) => a?.volumeId === b.volumeId && a.page === b.page;

/** `history` after a jump away from `place`, a `{ volumeId, page }`. The newest comes last. */
export function rememberPlace(history, place) {
  const last = history.at(-1);
  // The cover of a volume that was opened on the way to one of its pages is not worth a step.
  const isOnTheWay = place.page === 1 && last !== undefined && last.volumeId !== place.volumeId;
  return isOnTheWay || isSamePlace(last, place) ? history : [...history, place].slice(-MAX_STEPS);
}
