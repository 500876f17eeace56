import { toLatinDigits } from './digits.js';

// These two are the bodies of character classes, which the search inside a book uses as well.

/** Accents, vowel and Quranic marks, hamza on a seat, tatweel, apostrophes and invisible marks. */
export const IGNORED =
  "'\u00ad\u02bb-\u02bf\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed" +
  '\u08d3-\u08ff\u200b-\u200f\u2018\u2019\u202a-\u202e\u2066-\u2069';

/** Spaces and punctuation. */
export const SEPARATORS =
  '\t-\r -&(-/:-@\\[-`{-~\u00a0\u00a1\u00a7\u00ab\u00b7\u00bb\u00bf\u060c\u060d\u061b\u061e\u061f' +
  '\u066a-\u066d\u06d4\u2000-\u200a\u2010-\u2016\u201a-\u2029\u202f\ufd3e\ufd3f';

const LETTER_FORMS = { ا: 'ٱ', ي: 'ىیےې', ك: 'کڪ', ه: 'ةہھۃە', ن: 'ں' };
const BASE_LETTER = new Map(
  Object.entries(LETTER_FORMS).flatMap(([base, forms]) => [...forms].map((form) => [form, base])),
);
const OTHER_FORM = new RegExp(`[${[...BASE_LETTER.keys()].join('')}]`, 'g');
const IGNORED_RUN = new RegExp(`[${IGNORED}]+`, 'g');
const SEPARATOR_RUN = new RegExp(`[${SEPARATORS}]+`);
// Prints differ between شيء and شئ. Elsewhere a lone hamza is a letter: ماء is not ما.
const HAMZA_AFTER_YA = /يء+/g;

/** Folds case, accents, vowel marks, tatweel, hamza forms, Urdu and Persian forms and digits. */
export function normalize(text) {
  return toLatinDigits(text)
    .normalize('NFKD')
    .replace(IGNORED_RUN, '')
    .replace(OTHER_FORM, (form) => BASE_LETTER.get(form))
    .replace(HAMZA_AFTER_YA, 'ي')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The normalised words of `text`, without its punctuation. */
export const wordsOf = (text) => normalize(text).split(SEPARATOR_RUN).filter(Boolean);
