// The one matcher, for a volume's dictionary and for a page's words alike. Its `source` has:
//
// - `load(terms)`: a generator that gives for each term `[{ fit, size, positions() }]`, the
//   words that answer it, alone or in groups of one fit, with their positions in any order;
// - `board`: from `createBoard`.
//
// The generators yield between steps, so that the caller can leave the screen its turn. Positions
// are kept in typed arrays, which Hermes fills five times as fast as others.
import { WHOLE } from './query.js';

/** The most words that a blessing may stand for. */
const LONGEST_BLESSING = 8;
/** Terms are looked up a few at a time, since the first of them rule out most volumes. */
const TERMS_A_LOAD = 2;

/** Scratch space with a cell for each word. It is never cleared: each use has a higher stamp. */
export function createBoard() {
  let cells = new Int32Array(0);
  let bits = new Int32Array(0);
  let stamp = 0;
  return {
    fit(wordCount) {
      if (cells.length >= wordCount) return;
      cells = new Int32Array(wordCount);
      bits = new Int32Array((wordCount >> 5) + 1);
    },
    /** Gives the cells of whole words `stamp + 1`, and those of other words `stamp`. */
    mark(groups) {
      stamp += 2;
      const marked = cells;
      for (let value = stamp; value <= stamp + 1; value++) {
        for (let next = 0; next < groups.length; next++) {
          if ((groups[next].fit === WHOLE) !== value > stamp) continue;
          const positions = groups[next].positions();
          for (let at = positions.length - 1; at >= 0; at--) marked[positions[at]] = value;
        }
      }
      return { cells, stamp };
    },
    /** Sets a bit for each position in `lists` and no other, so that a stretch is tested at once. */
    markBits(lists) {
      const marked = bits.fill(0);
      for (let next = 0; next < lists.length; next++) {
        const positions = lists[next];
        for (let at = positions.length - 1; at >= 0; at--) {
          const position = positions[at];
          marked[position >> 5] |= 1 << (position & 31);
        }
      }
      return marked;
    },
  };
}

const sizeOf = (groups) => groups.reduce((sum, { size }) => sum + size, 0);
const lengthOf = (lists) => lists.reduce((sum, { length }) => sum + length, 0);

/** The groups of some `terms` as `{ groups, offset }`, the rarest first. */
function* loadRarestFirst(terms, source) {
  const loaded = yield* source.load(terms);
  return loaded
    .map((groups, at) => ({ groups, offset: terms[at].offset, size: sizeOf(groups) }))
    .sort((a, b) => a.size - b.size);
}

/** Keeps the starts that have a marked word `distance` further on. */
function followedBy({ cells, stamp }, distance, matches) {
  const room = lengthOf(matches.map(({ starts }) => starts));
  const kept = new Int32Array(room);
  // Those that are still whole fill it from the front, and the others from the back.
  let whole = 0;
  let inside = room;
  for (let next = 0; next < matches.length; next++) {
    const { isWhole, starts } = matches[next];
    for (let at = 0, { length } = starts; at < length; at++) {
      const start = starts[at];
      const cell = cells[start + distance];
      if (cell >= stamp) kept[isWhole && cell > stamp ? whole++ : --inside] = start;
    }
  }
  return [
    { isWhole: true, starts: kept.subarray(0, whole) },
    { isWhole: false, starts: kept.subarray(inside) },
  ].filter(({ starts }) => starts.length > 0);
}

function shift(positions, distance) {
  for (let at = positions.length - 1; at >= 0; at--) positions[at] += distance;
}

function* findStretch(terms, source) {
  let matches;
  let anchor;
  for (let from = 0; from < terms.length; from += TERMS_A_LOAD) {
    const loaded = yield* loadRarestFirst(terms.slice(from, from + TERMS_A_LOAD), source);
    for (const { groups, offset } of loaded) {
      if (matches) {
        matches = followedBy(source.board.mark(groups), offset - anchor, matches);
      } else {
        anchor = offset;
        matches = [];
        for (let at = 0; at < groups.length; at++) {
          matches.push({ isWhole: groups[at].fit === WHOLE, starts: groups[at].positions() });
          if (at % 64 === 63) yield;
        }
      }
      if (matches.length === 0) return [];
      yield;
    }
  }
  if (anchor > 0) matches.forEach(({ starts }) => shift(starts, -anchor));
  for (const match of matches) match.length = terms.length;
  return matches;
}

function joinOverBlessing(before, after, { board }) {
  const marks = board.mark(
    after.map(({ isWhole, starts }) => ({ fit: isWhole && WHOLE, positions: () => starts })),
  );
  const joined = [];
  for (const left of before) {
    for (let gap = 0; gap <= LONGEST_BLESSING && after.length > 0; gap++) {
      const length = left.length + gap + after[0].length;
      const kept = followedBy(marks, left.length + gap, [left]);
      joined.push(...kept.map((match) => ({ ...match, length })));
    }
  }
  return joined;
}

/** Gives `[{ isWhole, length, starts }]`: the phrase fills `length` words from each of `starts`. */
export function* findPhrase({ stretches }, source) {
  let matches = yield* findStretch(stretches[0], source);
  for (let at = 1; at < stretches.length && matches.length > 0; at++) {
    matches = joinOverBlessing(matches, yield* findStretch(stretches[at], source), source);
  }
  return matches;
}

/**
 * Those of `positions` that have a bit set from `before` words ahead of them to `after` past them,
 * or with `isMarked` false, the others.
 */
function keep(bits, positions, { before, after, isMarked }) {
  const kept = new Int32Array(positions.length);
  let count = 0;
  for (let at = 0, { length } = positions; at < length; at++) {
    const position = positions[at];
    const from = position > before ? position - before : 0;
    const to = position + after;
    let cell = from >> 5;
    let found = bits[cell] & (-1 << (from & 31));
    while (found === 0 && cell < to >> 5) found = bits[++cell] | 0;
    if (cell === to >> 5) found <<= 31 - (to & 31);
    if ((found !== 0) === isMarked) kept[count++] = position;
  }
  return kept.subarray(0, count);
}

const listsOf = (groups) => groups.map(({ positions }) => positions());

function concatenated(lists) {
  if (lists.length === 1) return lists[0];
  const all = new Int32Array(lengthOf(lists));
  let offset = 0;
  for (const list of lists) {
    all.set(list, offset);
    offset += list.length;
  }
  return all;
}

/**
 * The positions of the first near term that have every other within reach, and are not a word of
 * one of the phrase's `matches`.
 */
export function* findNear({ near: [centre, ...others], reach }, source, matches) {
  if (!centre) return [];
  const { board } = source;
  const [forms] = yield* source.load([centre]);
  // A phrase of one word has taken that word's whole list. A pooled word is given again, and
  // loses to the phrase on its page.
  const taken = new Set(matches.map(({ starts }) => starts));
  let centres = concatenated(listsOf(forms).filter((list) => !taken.has(list)));
  for (let from = 0; from < others.length && centres.length > 0; from += TERMS_A_LOAD) {
    const loaded = yield* loadRarestFirst(others.slice(from, from + TERMS_A_LOAD), source);
    for (const { groups } of loaded) {
      if (centres.length === 0) break;
      const bits = board.markBits(listsOf(groups));
      centres = keep(bits, centres, { before: reach, after: reach, isMarked: true });
      yield;
    }
  }
  for (const { starts, length } of others.length > 0 ? matches : []) {
    if (centres.length === 0) break;
    const bits = board.markBits([starts]);
    centres = keep(bits, centres, { before: length - 1, after: 0, isMarked: false });
  }
  return centres;
}

export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
