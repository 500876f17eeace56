import { normalize } from './normalize.js';

const APOSTROPHES = /['`´‘’ʻʼʾʿء]/g;
/** The article, also where it takes the next letter's sound (an-Nawawi), and Urdu's joining e. */
const ARTICLE = /\b(?:[aeu]l|e|[aeu](sh|dh|th|[dnrstz])(?=-| \1))\b/g;
const ARABIC_ARTICLE = /^ال/;

/** Letters that English, Urdu and Persian habits write differently, in the order to apply them. */
const SAME_SOUND = [
  [/^(bin|ibne?|ibni)$/, 'ibn'],
  [/^ab[iuo]+$/, 'abu'],
  [/[ey]/g, 'i'],
  [/[owv]/g, 'u'],
  [/q/g, 'k'],
  [/([a-z])\1+/g, '$1'],
  [/ah$/, 'a'],
];

const foldSounds = (word) =>
  SAME_SOUND.reduce((folded, [pattern, sound]) => folded.replace(pattern, sound), word);

/** The words of a title, name or query, without articles and in one spelling. */
export function foldedWordsOf(text) {
  return normalize(text)
    .replace(APOSTROPHES, '')
    .replace(ARTICLE, '')
    .split(/[^a-z0-9\u0620-\u06d3]+/)
    .map((word) => foldSounds(word.replace(ARABIC_ARTICLE, '')))
    .filter(Boolean);
}

/** Fewer consonants than this fit too many words to guess by. */
export const MIN_CONSONANTS = 3;

/** A word's consonants, which survive when its vowels are guessed: Ahmed, Tirmizi, Hadees. */
export const consonantsOf = (word) =>
  word
    .replace(/[dt]h|z/g, 's')
    .replace(/(?!^)[aiu]/g, '')
    .replace(/([a-z])\1+/g, '$1');

/** What people join on to a word, and what is left without it. */
const JOINED = [
  // An article before it, after it or within it: albukhari, nahjul, riyadus, abdulrazzaq, عبدالرزاق
  [/^[ai]l(?=...)/, ''],
  [/(...)(?:[ai]l|u[ldnrst])$/, '$1'],
  [/(...)(?:[aiu]l|ال)(?=..)/, '$1'],
  // The ending that is sounded before another word: sirat, سیرت
  [/(...)at$/, '$1a'],
  [/(...)ت$/, '$1ه'],
];

export const readingsOf = (word) => [
  ...new Set([word, ...JOINED.map(([pattern, rest]) => word.replace(pattern, rest))]),
];
