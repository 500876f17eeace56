import { spellOut } from './ligatures.js';
import { snippetAround } from './snippet.js';

/** Pages are scanned in runs of about this many characters, each a small part of a frame. */
const RUN_LENGTH = 16_000;
/** How far past a run's last page a phrase may end: the longest query, fully vowelled. */
const OVERLAP = 800;

/** Pages from `first` on as one text, and where in it each ends. The next pages' start follows. */
function runFrom(pages, first) {
  const parts = [];
  const ends = [];
  let length = 0;
  let at = first;
  for (; at < pages.length && length < RUN_LENGTH; at++) {
    parts.push(pages[at]);
    length += pages[at].length + 1;
    ends.push(length);
  }
  for (let left = OVERLAP; at < pages.length && left > 0; at++) {
    parts.push(pages[at].slice(0, left));
    left -= pages[at].length + 1;
  }
  return { original: parts.join('\n'), ends };
}

function hitsIn({ original, ends }, firstPage, pattern) {
  const { text, toOriginal } = spellOut(original);
  const hits = [];
  let at = 0;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const start = toOriginal(match.index + 1) - 1;
    if (start >= ends.at(-1)) break;
    if (hits.length === 0 || start >= ends[at]) {
      while (start >= ends[at]) at++;
      const snippet = snippetAround(original, start, toOriginal(pattern.lastIndex));
      hits.push({ page: firstPage + at, ...snippet });
    }
    // The spelled-out text is never shorter, so this cannot skip past the next page's start.
    pattern.lastIndex = Math.max(match.index + 1, ends[at]);
  }
  return hits;
}

/**
 * Finds the pages on which a match of `pattern` begins. Yields `{ hits, pagesDone }` after each
 * short run of pages, where a hit is `{ page, before, match, after }` for a page's first match.
 */
export function* scanPages(pages, pattern) {
  for (let pagesDone = 0; pagesDone < pages.length;) {
    const run = runFrom(pages, pagesDone);
    const hits = hitsIn(run, pagesDone + 1, pattern);
    pagesDone += run.ends.length;
    yield { hits, pagesDone };
  }
}
