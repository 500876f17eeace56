/**
 * What a page may hold, best first: a narrator's own entry, the phrase, the phrase inside longer
 * words, or its words close together. A volume's `kinds` has for each page 0, or its best kind's
 * position here, from 1.
 */
export const KINDS = ['entry', 'exact', 'part', 'near'];
export const [ENTRY, EXACT, PART, NEAR] = [1, 2, 3, 4];

export function kindOf(phrase, match) {
  if (phrase.isNear) return NEAR;
  return match.isWhole ? EXACT : PART;
}

export function countHits(kinds) {
  const pages = [0, 0, 0, 0, 0];
  for (let at = kinds.length - 1; at >= 0; at--) pages[kinds[at]]++;
  const counts = Object.fromEntries(KINDS.map((kind, at) => [kind, pages[at + 1]]));
  return { count: kinds.length - pages[0], counts };
}

/** The first `limit` hits `{ volumeId, page, kind }` of `found` volumes, by kind and then in order. */
export function listHits(found, limit = Infinity) {
  const hits = [];
  KINDS.forEach((kind, rank) => {
    for (const { volumeId, counts, kinds } of found) {
      const until = Math.min(limit, hits.length + counts[kind]);
      for (let at = 0; hits.length < until; at++) {
        if (kinds[at] === rank + 1) hits.push({ volumeId, page: at + 1, kind });
      }
    }
  });
  return hits;
}
