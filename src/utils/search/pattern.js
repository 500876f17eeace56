import { IGNORED, normalize, SEPARATORS, wordsOf } from '../text/normalize.js';
import { splitNames } from '../volumeIndex/words.js';

/** The blocks that hold other forms of a Latin or Arabic letter or digit. */
const BLOCKS = [
  [0x30, 0x24f],
  [0x620, 0x6ff],
  [0x1e00, 0x1eff],
];
const MARKS = `[${IGNORED}]*`;
const MARKS_AND_HAMZA = `[${IGNORED}ء]*`;
const GAP = `[${SEPARATORS}][${SEPARATORS}${IGNORED}]*`;
/**
 * Quranic spelling writes many a long alef as a mark. Only the last of a run counts, so that no
 * text can be matched in many ways, which would take very long.
 */
const DAGGER_ALEF = `\u0670(?!${MARKS}?\u0670)`;
const PRESENTATION_FORMS = /[\ufb00-\ufd3d\ufd50-\ufdfc\ufe70-\ufefc\uff01-\uff5e]/g;

/** No class of single letters can match a ligature or a shaped letter, such as ﷲ and ﻻ. */
export const spellOut = (text) =>
  text.replace(PRESENTATION_FORMS, (form) => form.normalize('NFKC'));

let formsByLetter;

/** Asks the normaliser which characters it folds to each letter, so that the two cannot differ. */
function listForms() {
  const characters = BLOCKS.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, at) => String.fromCharCode(first + at)),
  );
  const forms = new Map();
  normalize(characters.join('\0'))
    .split('\0')
    .forEach((letter, at) => forms.set(letter, (forms.get(letter) ?? '') + characters[at]));
  return forms;
}

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function letterPattern(letter) {
  formsByLetter ??= listForms();
  const capital = letter.toUpperCase();
  const forms = formsByLetter.get(letter) ?? letter + (capital.length === 1 ? capital : '');
  const anyForm = `[${forms.split('').map(escaped).join('')}]`;
  if (letter === 'ا') return `(?:${anyForm}|${DAGGER_ALEF})${MARKS}`;
  return anyForm + (letter === 'ي' ? MARKS_AND_HAMZA : MARKS);
}

const wordPattern = (word) => word.split('').map(letterPattern).join('');

/**
 * A pattern that finds `query` in text as it is printed, or null if the query has no letter. It
 * spares a phone, which interprets JavaScript, from normalising megabytes of pages.
 */
export function compileQuery(query) {
  const words = wordsOf(query).flatMap(splitNames);
  if (words.length === 0) return null;
  const parts = words.map((word, at) => {
    if (at === 0) return wordPattern(word);
    const mayJoin = words[at - 1].endsWith('عبد') && word.startsWith('ال');
    return (mayJoin ? `(?:${GAP})?` : GAP) + wordPattern(word);
  });
  return new RegExp(parts.join(''), 'g');
}

/** A pattern that finds any of these normalised words in text as it is printed. */
export const compileWords = (words) => new RegExp(words.map(wordPattern).join('|'), 'g');
