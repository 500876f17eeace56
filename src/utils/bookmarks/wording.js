// A wording is a fingerprint of the words round a place, by which the place is found in another
// edition: two base-36 digits for each word, with a bar before the word at the place. Spelling,
// vowel marks, punctuation and entry numbers do not count. Wordings are stored and exported, so
// `codeOf` must never change.
import { clamp, sumOf } from '../numbers.js';
import { blockText } from '../volumeIndex/blocks.js';
import { lastUpTo } from '../sorted.js';
import { forEachWord } from '../volumeIndex/words.js';

/** Words on each side. A chain of narrators, which many hadith share, is far shorter. */
const REACH = 90;
/** How far to look for them, past pages with little text. */
const MOST_PAGES = 6;
const CODES = 36 ** 2;
const NUMBER = /^\d+[a-z]?$/;

/** Words are matched in threes. Three that occur more often than this say nothing of a place. */
const MOST_OCCURRENCES = 40;
/** The most words that an edition may put between two matches, as in a long heading. */
const LONGEST_INSERTION = 400;
/** What must match of a wording whose rest may lie beyond the start or the end of the volume. */
const LEAST_AT_EDGE = 45;
/** A match must come this close to the place, in words. */
const NEAR = 25;

export const WORDING = /^(?:[0-9a-z]{2}){0,200}\|(?:[0-9a-z]{2}){1,200}$/;

function codeOf(word) {
  let hash = 0;
  for (let at = 0; at < word.length; at++) hash = (hash * 131 + word.charCodeAt(at)) % 1_000_003;
  return hash % CODES;
}

/**
 * The words of the pages `first` to `last`: each one's code, start and end, and the `blocks` that
 * they are in, whose first words are at `firsts`. Each page is worked through by `paced`.
 */
export async function readWords(index, paced, first = 1, last = index.pageCount) {
  const words = { codes: [], starts: [], ends: [], blocks: [], firsts: [] };
  const known = new Map();
  function take([word], start, end) {
    if (NUMBER.test(word)) return;
    words.codes.push(codeOf(word));
    words.starts.push(start);
    words.ends.push(end);
  }
  for (let page = first; page <= last; page++) {
    const texts = (await index.blocksOf(page)).map(blockText);
    await paced(() =>
      texts.forEach((text, block) => {
        words.blocks.push({ page, block, length: text.length });
        words.firsts.push(words.codes.length);
        forEachWord(text, take, known);
      }),
    );
  }
  return words;
}

/** Where the word `at` starts and ends. A block's first and last words take in what is beside them. */
export function placesOfWord({ blocks, firsts, starts, ends }, at) {
  const number = lastUpTo(firsts, at);
  const { page, block, length } = blocks[number];
  const isLast = at + 1 === (firsts[number + 1] ?? starts.length);
  return {
    start: { page, block, offset: at === firsts[number] ? 0 : starts[at] },
    end: { page, block, offset: isLast ? length : ends[at] },
  };
}

/** How many of the words end at or before a place. */
function countBefore({ blocks, firsts, ends }, { page, block = 0, offset = 0 }) {
  const number = blocks.findIndex((each) => (each.page - page || each.block - block) >= 0);
  if (number < 0) return ends.length;
  const isInBlock = blocks[number].page === page && blocks[number].block === block;
  const stop = firsts[number + 1] ?? ends.length;
  let count = firsts[number];
  while (isInBlock && count < stop && ends[count] <= offset) count++;
  return count;
}

const digitsOf = (codes) => codes.map((code) => code.toString(36).padStart(2, '0')).join('');

/** The wording of the word at `place`, or with `isEnd` of the one before it. Null if there is none. */
export async function takeWording(index, paced, place, isEnd = false) {
  for (let pages = 1; ; pages++) {
    const last = Math.min(place.page + pages, index.pageCount);
    const words = await readWords(index, paced, Math.max(1, place.page - pages), last);
    const { codes } = words;
    const at = Math.min(countBefore(words, place) - (isEnd ? 1 : 0), codes.length - 1);
    if (pages < MOST_PAGES && (at < REACH || codes.length - at < REACH)) continue;
    if (at < 0) return null;
    const before = codes.slice(Math.max(0, at - REACH), at);
    return `${digitsOf(before)}|${digitsOf(codes.slice(at, at + REACH))}`;
  }
}

const keyAt = (codes, at) => (codes[at] * CODES + codes[at + 1]) * CODES + codes[at + 2];

function parse(wording) {
  const codes = wording.match(/\w\w/g).map((digits) => parseInt(digits, 36));
  const keys = codes.slice(2).map((_, at) => keyAt(codes, at));
  return { codes, keys, at: wording.indexOf('|') / 2 };
}

/**
 * The heaviest series of `hits` that keeps the order of both texts. A hit is `{ from, to, weight }`:
 * the three words at `from` in the wording are at `to` in the volume.
 */
function bestSeries(hits, isPreferred) {
  hits.sort((a, b) => a.to - b.to);
  let best;
  hits.forEach((hit, at) => {
    hit.total = hit.weight;
    for (let back = at - 1; back >= 0 && hit.to - hits[back].to <= LONGEST_INSERTION; back--) {
      const before = hits[back];
      if (before.from >= hit.from || before.to === hit.to) continue;
      // A jump has its price, or stock phrases from all over a page would add up.
      const jump = Math.abs(hit.to - before.to - (hit.from - before.from));
      const total = before.total + hit.weight - (jump && 0.5 + jump / 100);
      if (total > hit.total) Object.assign(hit, { total, before });
    }
    const lead = hit.total - (best?.total ?? 0);
    if (lead > 1e-6 || (lead > -1e-6 && isPreferred(hit.to))) best = hit;
  });
  const series = [];
  for (let hit = best; hit; hit = hit.before) series.push(hit);
  return series.reverse();
}

/** Which word of the volume stands for the wording's own, by the matches on either side of it. */
function wordAt({ codes, at }, series, volume) {
  const next = series.find(({ from }) => from >= at);
  const previous = series.findLast(({ from }) => from < at);
  const sides = [next, previous].filter((hit) => hit && Math.abs(hit.from - at) <= NEAR);
  const byHit = (hit) => hit.to + at - hit.from;
  // Stock phrases have no hits, so the words between a hit and the place are compared one by one.
  const mismatches = (hit) =>
    codes
      .slice(Math.min(hit.from, at), Math.max(hit.from, at) + 1)
      .filter((code, step) => code !== volume[Math.min(hit.to, byHit(hit)) + step]).length;
  const [nearest] = sides.sort((a, b) => mismatches(a) - mismatches(b));
  if (!nearest || (!next && mismatches(nearest) > 0)) return undefined;
  const [first, last] = [(previous?.to ?? -1) + 1, next?.to ?? volume.length - 1];
  const guess = clamp(byHit(nearest), first, last);
  if (volume[guess] === codes[at] || !previous || !next) return guess;
  // A title of two words has no hit, and an edition may have put more on both sides of it.
  const isTitle = (code, step) => code === codes[at] && volume[first + step + 1] === codes[at + 1];
  const step = volume.slice(first, last).findLastIndex(isTitle);
  return step < 0 ? guess : first + step;
}

function match(sought, occurrences, volume, isPreferred) {
  const lists = sought.keys.map((key) => occurrences.get(key));
  const weights = lists.map(({ length }) =>
    length > MOST_OCCURRENCES ? 0 : 1 / Math.sqrt(length || 1),
  );
  const hits = lists.flatMap((list, from) =>
    weights[from] > 0 ? list.map((to) => ({ from, to, weight: weights[from] })) : [],
  );
  const series = bestSeries(hits, isPreferred);
  if (series.length === 0) return undefined;
  const [first, last] = [series[0], series.at(-1)];
  const isCutAt = (edge) => last.total >= LEAST_AT_EDGE && edge < LONGEST_INSERTION;
  const expected = weights.slice(
    isCutAt(first.to) ? first.from : 0,
    isCutAt(volume.length - last.to) ? last.from + 1 : undefined,
  );
  const onward = series.filter(({ from }) => from >= sought.at);
  const at = wordAt(sought, series, volume);
  if (at === undefined) return undefined;
  return {
    at,
    share: last.total / sumOf(expected, Number),
    shareOnward: sumOf(onward, ({ weight }) => weight) / sumOf(weights.slice(sought.at), Number),
  };
}

/**
 * Looks for each `{ wording, isPreferred }` among a volume's `words`. Gives its best match, if any:
 * the word `at` its place, the `share` of the wording that matched, in which rare words count for
 * more, and the `shareOnward` from the place. `isPreferred(page)` decides between equal matches.
 */
export async function findWordings(wanted, words, paced) {
  const { codes } = words;
  const parsed = wanted.map(({ wording }) => parse(wording));
  const occurrences = new Map(parsed.flatMap(({ keys }) => keys.map((key) => [key, []])));
  for (let from = 0; from < codes.length; from += 5000) {
    await paced(() => {
      const stop = Math.min(from + 5000, codes.length - 2);
      for (let at = from; at < stop; at++) occurrences.get(keyAt(codes, at))?.push(at);
    });
  }
  const found = [];
  for (const [number, sought] of parsed.entries()) {
    const isPreferred = (at) => wanted[number].isPreferred(placesOfWord(words, at).start.page);
    found.push(await paced(() => match(sought, occurrences, codes, isPreferred)));
  }
  return found;
}
