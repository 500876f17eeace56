import { parseWholeNumber } from '../text/digits.js';

// A target says where the Reader should go:
// - `volumeId`, if that is not the open one;
// - `page`, with an optional `line`, `{ block, offset }`, and the `query` that was found there;
// - or a `reference`: `{ hadith, series? }` or `{ ayah: [surah, ayah] }`.
// With `isVisit` it is only looked up, which moves no saved place.

/** The route's parameters that name a target, all unset. */
export const NO_LINK = Object.fromEntries(
  ['page', 'block', 'offset', 'q', 'hadith', 'series', 'ayah'].map((name) => [name, undefined]),
);

const numberIn = (value) => parseWholeNumber(String(value));

function referenceOf({ hadith, series, ayah }) {
  if (hadith !== undefined) return { hadith: numberIn(hadith), series };
  if (ayah === undefined) return undefined;
  const [surah, number] = String(ayah).split(':');
  return { ayah: [numberIn(surah), numberIn(number)] };
}

/** The target that a route's parameters name, if any. Its `page` is not checked yet. */
export function targetOfLink({ page, block, offset, q, ...others }) {
  const reference = referenceOf(others);
  if (page === undefined && !reference) return undefined;
  const line =
    numberIn(block) === null ? null : { block: numberIn(block), offset: numberIn(offset) ?? 0 };
  const query = q ? String(q) : undefined;
  return { page, line, query, reference, isVisit: true, isLink: true };
}

/** One page past a hit is still its context. */
const PAGES_TO_READ_ON = 2;

/** A `visit`, `{ from }`, after a turn to `page`: null once the reader has read on from it. */
export function visitAfterTurn(visit, page) {
  if (!visit || page >= visit.from + PAGES_TO_READ_ON) return null;
  // Turning back to where a passage starts is part of looking it up.
  return { ...visit, from: Math.min(visit.from, page + 1) };
}
