import { startsRightToLeft } from './script.js';

/** Urdu's zero is a dot and its spaces are thin, so there the dot needs more room. */
const separatorAfter = (first) => (startsRightToLeft(first) ? '\u2002·\u2002' : ' · ');

/** One line of short facts, without those that are absent. */
export function joinFacts(facts) {
  const present = facts.filter(Boolean);
  return present.join(separatorAfter(present[0] ?? ''));
}
