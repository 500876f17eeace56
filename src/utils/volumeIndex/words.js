import { SEPARATORS, wordsOf } from '../text/normalize.js';

const PRINTED_WORD = new RegExp(`[^${SEPARATORS}]+`, 'g');
const DAGGER_ALEF = /\u0670/g;
const MOST_DAGGERS = 4;
/** The ends of the parts of a name such as عبدالله, which is written both joined and apart. */
const NAME_JOINT = /عبد(?=ال)/g;

export const splitNames = (word) => word.replace(NAME_JOINT, '$& ').split(' ');

/** A long alef that is written as a mark may be read or not, or stand for the letter under it. */
function readingsOf(printed) {
  const daggers = Math.min(printed.match(DAGGER_ALEF)?.length ?? 0, MOST_DAGGERS);
  if (daggers === 0) return [printed];
  const readings = Array.from({ length: 2 ** daggers }, (_, chosen) => {
    let at = 0;
    return printed.replace(DAGGER_ALEF, () => ((chosen >> (at++ % daggers)) & 1 ? 'ا' : ''));
  });
  return [...readings, printed.replace(/[وىی]?\u0670/g, 'ا')];
}

/** The spellings of each word that is printed as one: mostly one word, but four for ﷺ. */
function spell(printed) {
  const [words, ...others] = readingsOf(printed.replace(/ﷺ/g, ' ﷺ ')).map(wordsOf);
  if (others.length === 0 && words.length === 1 && !words[0].includes('عبدال')) return [words];
  const readings = others.filter(({ length }) => length === words.length);
  return words.flatMap((word, at) => {
    const spellings = [word, ...readings.map((reading) => reading[at])];
    return splitNames(word).map((part) => [...new Set([part, ...spellings])]);
  });
}

/**
 * Calls `take(spellings, start, end)` for each word of `text` in order, with its normalised
 * spellings and where it is printed. Calls may share `known`, which remembers the spellings.
 */
export function forEachWord(text, take, known = new Map()) {
  text.replace(PRINTED_WORD, (printed, start) => {
    if (!known.has(printed)) known.set(printed, spell(printed));
    known.get(printed).forEach((spellings) => take(spellings, start, start + printed.length));
    return '';
  });
}
