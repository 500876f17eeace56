import { compileQuery, spellOut } from '../search/pattern.js';
import { wordsOf } from '../text/normalize.js';
import { blockText } from '../volumeIndex/blocks.js';

// Contents are a flat list in which an entry's children are the deeper entries that follow it.
// Entries are named here by their position in that list.

/** A word that a title and a block both begin with counts for this many that they merely share. */
const LEADING_WEIGHT = 3;
/** The longest contents take a phone two frames to filter. */
const TITLES_A_STEP = 250;

export const hasChildren = (contents, at) => contents[at + 1]?.level > contents[at].level;

/** The entries above `at`, nearest first. */
export function ancestorsOf(contents, at) {
  const ancestors = [];
  let level = contents[at]?.level;
  for (let above = at - 1; above >= 0 && level > 1; above--) {
    if (contents[above].level < level) {
      ancestors.push(above);
      level = contents[above].level;
    }
  }
  return ancestors;
}

/** The entries that show when those in the set `expanded` are open. */
export function visibleEntries(contents, expanded) {
  const visible = [];
  let hiddenBelow = Infinity;
  contents.forEach(({ level }, at) => {
    if (level > hiddenBelow) return;
    visible.push(at);
    hiddenBelow = expanded.has(at) ? Infinity : level;
  });
  return visible;
}

/** A generator that gives the entries, at any depth, whose title has every word of `query`. */
export function* matchingEntries(contents, query) {
  const patterns = wordsOf(query).map(compileQuery);
  const matching = [];
  for (let at = 0; at < contents.length; at++) {
    // Outlines may hold letters in their joined display forms.
    const letters = spellOut(contents[at].title);
    if (patterns.every((pattern) => letters.search(pattern) >= 0)) matching.push(at);
    if (at % TITLES_A_STEP === TITLES_A_STEP - 1) yield;
  }
  return matching;
}

/**
 * Which of a page's `blocks` a title names, or undefined. A title may be cut short, lack its number
 * or be given words from the text below, so it is the block whose opening is most like it.
 */
export function blockOfTitle(blocks, title) {
  const words = wordsOf(title);
  const scores = blocks.map((block) => {
    const opening = wordsOf(blockText(block).slice(0, 3 * title.length)).slice(0, words.length + 1);
    const leading = [...words, null].findIndex((word, at) => word !== opening[at]);
    return LEADING_WEIGHT * leading + words.filter((word) => opening.includes(word)).length;
  });
  const best = Math.max(...scores);
  const isAlike = best > 0 && best >= Math.min(words.length / 2, 2 * LEADING_WEIGHT);
  return isAlike ? scores.indexOf(best) : undefined;
}
