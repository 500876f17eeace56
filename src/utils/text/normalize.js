import { toLatinDigits } from './digits.js';

const IGNORED = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const LETTER_FORMS = { ا: 'ٱ', ي: 'ىیےې', ك: 'ک', ه: 'ةہھۃۀە', ن: 'ں' };
const BASE_LETTER = new Map(
  Object.entries(LETTER_FORMS).flatMap(([base, forms]) => [...forms].map((form) => [form, base])),
);
const OTHER_FORM = new RegExp(`[${[...BASE_LETTER.keys()].join('')}]`, 'g');

/** Folds case, accents, vowel marks, tatweel, hamza seats, Urdu and Persian forms and digits. */
export function normalize(text) {
  return toLatinDigits(text)
    .normalize('NFKD')
    .replace(IGNORED, '')
    .replace(OTHER_FORM, (form) => BASE_LETTER.get(form))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
