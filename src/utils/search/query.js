import { SEPARATORS, wordsOf } from '../text/normalize.js';
import { splitNames } from '../volumeIndex/words.js';
import {
  ENDINGS,
  ordinaryWords,
  otherSeats,
  PREFIXES,
  QURANIC_SIGN,
  stemsOf,
} from './spellings.js';

/** How a word of a book answers a typed one, as bits: as it is, inside it, or in another form. */
export const WHOLE = 1;
export const INSIDE = 2;
const FORM = 4;

/** As many characters as a search field takes. */
const LONGEST_QUERY = 200;
const TYPED_WORD = new RegExp(`[^${SEPARATORS}]+`, 'g');
const QUOTED = /^[\s\u200e\u200f]*["“”„«»]/;
/** Books word the blessing in many ways, so it stands for any few words, or none. */
const BLESSING = 'ﷺ';
const PREFIX = `(?:${PREFIXES.join('|')})`;
const ENDING = `(?:${ENDINGS.join('|')})`;

const unique = (list) => [...new Set(list)];
const plainWords = (typed) => wordsOf(typed).flatMap(splitNames);

/** A term of a phrase. The first may be the end of a longer word, and the last its beginning. */
function phraseTerm(spellings, isFirst, isLast) {
  const needles = spellings.map((word) => (isFirst ? '' : ' ') + word + (isLast ? '' : ' '));
  const wholes = (isFirst ? PREFIXES : ['']).flatMap((lead) =>
    spellings.map((word) => lead + word),
  );
  return {
    length: spellings[0].length,
    needles,
    isOpen: isFirst || isLast,
    relatives: spellings,
    wholes,
    fitOf(word) {
      if (wholes.includes(word)) return WHOLE;
      return needles.some((needle) => ` ${word} `.includes(needle)) ? INSIDE : 0;
    },
  };
}

const escaped = (word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** A term of a near match: any of `spellings`, with any prefixes and ending. */
function formTerm(spellings) {
  const stems = unique(spellings.flatMap(stemsOf));
  const hasForms = spellings[0].length > 1;
  const stem = `(?:${stems.map(escaped).join('|')})`;
  const form = new RegExp(hasForms ? `^${PREFIX}${stem}${ENDING}$` : `^${stem}$`);
  return {
    length: spellings[0].length,
    needles: stems.filter((one) => !stems.some((other) => other !== one && one.includes(other))),
    relatives: stems,
    endings: hasForms ? ENDINGS : [''],
    fitOf: (word) => (form.test(word) ? FORM : 0),
  };
}

/** A long word is likely to be rare, and one whose ends are known is quicker to look up. */
const promiseOf = ({ length, isOpen }) => (isOpen ? length - 2.5 : length);
const byPromise = (a, b) => promiseOf(b) - promiseOf(a) || a.offset - b.offset;

/** `stretches` are the words between blessings, each word as its spellings. */
const phraseOf = (stretches) =>
  stretches.map((words, stretch) =>
    words
      .map((spellings, offset) => {
        const isFirst = stretch === 0 && offset === 0;
        const isLast = stretch === stretches.length - 1 && offset === words.length - 1;
        return { ...phraseTerm(spellings, isFirst, isLast), offset };
      })
      .sort(byPromise),
  );

/** The longest word comes first: a near match is found, and placed, by it. */
function nearTerms(words) {
  const distinct = [...new Map(words.map((spellings) => [spellings[0], spellings])).values()];
  const telling = distinct.filter(([word]) => word.length > 1);
  return (telling.length > 0 ? telling : distinct)
    .map((spellings, offset) => ({ ...formTerm(spellings), offset }))
    .sort(byPromise);
}

function ordinarySpellings(typed, isQuranic) {
  const plain = plainWords(typed);
  if (!isQuranic || plain.length !== 1) return plain.map((word) => [word]);
  return ordinaryWords(typed).filter(([word]) => word);
}

/**
 * What the engine looks for, or null if `given` has no letter.
 *
 * - `phrases`: each `{ stretches, isNear }`, where a stretch is terms that follow one another
 *   by their `offset`.
 * - `near`: terms that may stand in any order, up to `reach` words from the first.
 *
 * A term's `fitOf(word)` says how a normalised word answers it. Every word that does holds one of
 * its `needles`. Unless the term `isOpen` at an end, that word is also of the family of one of its
 * `relatives`, with one of its `endings`. A phrase's term lists its `wholes`, and is inside every
 * other word that holds a needle.
 */
export function parseQuery(given) {
  // A longer paste is cut by the field, perhaps in the middle of a word.
  const text =
    given.length < LONGEST_QUERY ? given : given.slice(0, LONGEST_QUERY).replace(/\s+\S*$/, '');
  const typedIn = (part) => (part.match(TYPED_WORD) ?? []).filter((word) => wordsOf(word).length);
  const between = text
    .split(BLESSING)
    .map(typedIn)
    .filter((words) => words.length > 0);
  const typed = between.length > 0 ? between : [typedIn(text)];
  if (typed[0].length === 0) return null;

  const isQuranic = QURANIC_SIGN.test(text);
  // A pasted ayah often brings its number.
  const spelt = (words) =>
    words
      .flatMap((word) => ordinarySpellings(word, isQuranic))
      .filter(([word], at) => !(isQuranic && at > 0 && /^\d+$/.test(word)));
  const stretches = typed.map(spelt);
  const words = stretches.flat();
  const phrases = [{ stretches: phraseOf(stretches), isNear: false }];
  // A book may spell a word as the rules do not foresee.
  const literal = typed.map((part) => part.flatMap(plainWords).map((word) => [word]));
  if (literal.flat().some(([word], at) => !words[at]?.includes(word))) {
    phrases.push({ stretches: phraseOf(literal), isNear: true });
  }

  const seats = new Map(typed.flat().map((word) => [plainWords(word).join(), otherSeats(word)]));
  const seated = words.map((spellings) => [...spellings, ...(seats.get(spellings[0]) ?? [])]);
  return {
    text,
    phrases,
    near: QUOTED.test(text) ? [] : nearTerms(seated),
    reach: Math.ceil(words.length * 1.5) + 3,
  };
}
