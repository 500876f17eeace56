import { normalize } from '../text/normalize.js';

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

const foldedTitles = new WeakMap();

/** The entries, at any depth, whose title has every word of `query`. */
export function matchingEntries(contents, query) {
  if (!foldedTitles.has(contents)) {
    foldedTitles.set(
      contents,
      contents.map(({ title }) => normalize(title)),
    );
  }
  const words = normalize(query).split(' ');
  const matching = [];
  foldedTitles.get(contents).forEach((title, at) => {
    if (words.every((word) => title.includes(word))) matching.push(at);
  });
  return matching;
}
