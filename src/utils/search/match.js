// The one matcher, for a volume's dictionary and for a page's words alike. Its `source` has:
//
// - `groupsOf(term)`: `[{ fit, size, positions() }]`, one for each word that answers the term;
// - `board`: from `createBoard`.
//
// The generators yield between steps, so that the caller can leave the screen its turn.
import { WHOLE } from './query.js';

/** The most words that a blessing may stand for. */
const LONGEST_BLESSING = 8;

/** Scratch space with a cell for each word, which is never cleared: each use has a new stamp. */
export function createBoard() {
  let cells = new Int32Array(0);
  let stamp = 0;
  return {
    fit(wordCount) {
      if (cells.length < wordCount) cells = new Int32Array(wordCount);
    },
    /** Cells of whole words get `stamp + 1`, those of other words `stamp`, and the rest less. */
    mark(groups) {
      stamp += 2;
      const marked = cells;
      for (const isWhole of [false, true]) {
        const value = isWhole ? stamp + 1 : stamp;
        for (const group of groups) {
          if ((group.fit === WHOLE) !== isWhole) continue;
          const positions = group.positions();
          for (let at = positions.length - 1; at >= 0; at--) marked[positions[at]] = value;
        }
      }
      return { cells, stamp };
    },
  };
}

const sizeOf = (groups) => groups.reduce((sum, { size }) => sum + size, 0);

const rarestFirst = (terms, source) =>
  terms
    .map((term, offset) => {
      const groups = source.groupsOf(term);
      return { groups, offset, size: sizeOf(groups) };
    })
    .sort((a, b) => a.size - b.size);

/** Keeps the positions that have a marked word `distance` further on. */
function followedBy({ cells, stamp }, distance, matches) {
  const whole = [];
  const inside = [];
  for (const { isWhole, starts } of matches) {
    const best = isWhole ? whole : inside;
    for (let at = 0, { length } = starts; at < length; at++) {
      const cell = cells[starts[at] + distance];
      if (cell >= stamp) (cell > stamp ? best : inside).push(starts[at]);
    }
  }
  return [
    { isWhole: true, starts: whole },
    { isWhole: false, starts: inside },
  ].filter(({ starts }) => starts.length > 0);
}

function* findStretch(terms, source) {
  const [rarest, ...others] = rarestFirst(terms, source);
  let matches = [];
  for (const { fit, positions } of rarest.groups) {
    matches.push({ isWhole: fit === WHOLE, starts: positions() });
    if (matches.length % 64 === 0) yield;
  }
  for (const { groups, offset } of others) {
    if (matches.length === 0) break;
    yield;
    matches = followedBy(source.board.mark(groups), offset - rarest.offset, matches);
  }
  return matches.map(({ isWhole, starts }) => ({
    isWhole,
    length: terms.length,
    starts: rarest.offset === 0 ? starts : starts.map((start) => start - rarest.offset),
  }));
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

function withMarkInReach({ cells, stamp }, reach, centres) {
  const kept = [];
  for (let at = 0, { length } = centres; at < length; at++) {
    const centre = centres[at];
    for (let distance = 1; distance <= reach; distance++) {
      if (cells[centre + distance] >= stamp || cells[centre - distance] >= stamp) {
        kept.push(centre);
        break;
      }
    }
  }
  return kept;
}

function outside({ starts, length }, centres, board) {
  if (length === 1 || centres.length === 0) return centres;
  const { cells, stamp } = board.mark([{ positions: () => starts }]);
  return centres.filter((centre) => {
    for (let back = 0; back < length; back++) if (cells[centre - back] >= stamp) return false;
    return true;
  });
}

/**
 * The positions of the first near term that have every other within reach, and are not a word of
 * one of the phrase's `matches`. `wanted` keeps those of a list that are worth trying.
 */
export function* findNear({ near: [centre, ...others], reach }, source, { matches, wanted }) {
  const terms = rarestFirst(others, source);
  if (!centre || terms[0]?.size === 0) return [];
  let centres = source.groupsOf(centre).flatMap(({ positions }) => wanted(positions()));
  for (const { groups } of terms) {
    if (centres.length === 0) break;
    yield;
    centres = withMarkInReach(source.board.mark(groups), reach, centres);
  }
  return matches.reduce((rest, match) => outside(match, rest, source.board), centres);
}

export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
