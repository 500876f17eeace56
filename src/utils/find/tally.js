import { sumOf } from '../numbers.js';
import { KINDS } from '../search/hits.js';

function workOf(book, found) {
  const countOf = (kind) => sumOf(found, ({ counts }) => counts[kind]);
  const rank = KINDS.findIndex(countOf);
  return { book, found, rank, count: sumOf(found, ({ count }) => count), near: countOf('near') };
}

/**
 * Sums up a search's `outcomes` for `books`, given the `shelf` as it is now.
 *
 * - `works`: `{ book, found, count, near }` for each with a hit. Those with the best kind of hit
 *   come first, and otherwise they keep their order.
 * - `covered` works were searched, `partly` of them not in every volume.
 * - `searched` of the `stored` volumes are done, and `skipped` names those that could not be read.
 */
export function tally(books, outcomes, shelf) {
  const sums = { works: [], skipped: [], covered: 0, partly: 0, stored: 0, searched: 0 };
  for (const book of books) {
    const found = [];
    let read = 0;
    for (const volume of book.volumes.filter(({ id }) => shelf[id])) {
      sums.stored++;
      const outcome = outcomes.get(volume.id);
      // Hits name pages of a file, so they go when it is updated.
      if (outcome?.entry.localPath !== shelf[volume.id].localPath) continue;
      sums.searched++;
      if (outcome.problem) sums.skipped.push({ book, volume, problem: outcome.problem });
      if (!outcome.problem || outcome.problem === 'partText') read++;
      if (outcome.found) found.push(outcome.found);
    }
    if (found.length > 0) sums.works.push(workOf(book, found));
    if (read > 0) sums.covered++;
    if (read > 0 && read < book.volumes.length) sums.partly++;
  }
  const works = sums.works
    .map((work, at) => ({ ...work, at }))
    .sort((a, b) => a.rank - b.rank || a.at - b.at);
  return { ...sums, works, count: sumOf(works, ({ count }) => count) };
}
