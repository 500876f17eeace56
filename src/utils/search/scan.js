// Searches a version 1 index, which has nothing but each page's text.
import { EXACT } from './hits.js';
import { inContext, matchesIn } from './marks.js';
import { compileQuery, compileWords, spellOut } from './pattern.js';

/** Pages are scanned in runs of about this many characters, each a small part of a frame. */
const RUN_LENGTH = 16_000;
/** How far past a run's last page a phrase may end: the longest query, fully vowelled. */
const OVERLAP = 800;
/** Characters of a word and its punctuation, on average over a few vowelled ones, at most. */
const WORD_LENGTH = 14;

/** Pages from `first` on as one text, and where in it each ends. The next pages' start follows. */
function runFrom(pages, first) {
  const parts = [];
  const ends = [];
  let length = 0;
  let at = first;
  for (; at < pages.length && length < RUN_LENGTH; at++) {
    parts.push(spellOut(pages[at]));
    length += parts.at(-1).length + 1;
    ends.push(length);
  }
  for (let left = OVERLAP; at < pages.length && left > 0; at++) {
    parts.push(spellOut(pages[at].slice(0, left)));
    left -= pages[at].length + 1;
  }
  return { text: parts.join('\n'), ends };
}

/** The pages of a run, from 0, where a match of `pattern` begins that `accepts(position)`. */
function pagesWith(pattern, { text, ends }, accepts = () => true) {
  const pages = [];
  let page = 0;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match?.index < ends.at(-1); match = pattern.exec(text)) {
    while (match.index >= ends[page]) page++;
    if (!accepts(match.index, page)) continue;
    pages.push(page);
    pattern.lastIndex = ends[page];
  }
  return pages;
}

/** For each word that any other kind of match needs, a pattern of its letters. */
function sievesOf({ near, phrases: [{ stretches }, literal] }) {
  const isPlain = stretches.length === 1 && stretches[0].every(({ needles }) => needles.length < 2);
  if (near.length === 0 && isPlain && !literal) return [];
  const terms = near.length > 0 ? near : stretches.flat();
  return terms.map(({ needles }) => compileWords(needles.map((needle) => needle.trim())));
}

/** Gives a generator from the text of a volume's pages to their `kinds`. */
export function createScan(query) {
  const pattern = compileQuery(query.text);
  const [lead, ...others] = sievesOf(query);
  const reach = query.reach * WORD_LENGTH;

  /** Reading a page word by word is slow, so only one that has all the words is read so. */
  function readClosely(pages, page, kinds) {
    const neighbours = { before: pages[page - 1] ?? '', after: pages[page + 1] ?? '' };
    const { text, start, end } = inContext(pages[page], neighbours, query);
    for (const { at, kind } of matchesIn(text, query)) {
      if (at >= start && at < end) kinds[page] ||= kind;
      // The longest word of a phrase may stand on the page after its first.
      else if (at < start && kind === EXACT) kinds[page - 1] = kind;
    }
  }

  return function* scan(pages) {
    const kinds = new Uint8Array(pages.length);
    for (let first = 0; first < pages.length;) {
      const run = runFrom(pages, first);
      const offset = first;
      first += run.ends.length;
      for (const page of pagesWith(pattern, run)) kinds[offset + page] = EXACT;
      yield;
      if (!lead) continue;
      const hasTheRest = (at, page) => {
        if (kinds[offset + page]) return false;
        const earlier = at < reach ? (pages[offset - 1] ?? '').slice(at - reach) : '';
        const around = earlier + run.text.slice(Math.max(0, at - reach), at + reach);
        return others.every((sieve) => around.search(sieve) >= 0);
      };
      for (const page of pagesWith(lead, run, hasTheRest)) {
        yield;
        readClosely(pages, offset + page, kinds);
      }
    }
    return kinds;
  };
}
