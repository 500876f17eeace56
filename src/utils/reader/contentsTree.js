import { compileQuery } from '../search/pattern.js';
import { wordsOf } from '../text/normalize.js';

// Contents are a flat list in which an entry's children are the deeper entries that follow it.
// Entries are named here by their position in that list.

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

/** The entries, at any depth, whose title has every word of `query`. */
export function matchingEntries(contents, query) {
  const patterns = wordsOf(query).map(compileQuery);
  const matching = [];
  contents.forEach(({ title }, at) => {
    // Outlines may hold letters in their joined display forms.
    const letters = title.normalize('NFKC');
    if (patterns.every((pattern) => letters.search(pattern) >= 0)) matching.push(at);
  });
  return matching;
}
