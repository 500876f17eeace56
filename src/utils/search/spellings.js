// How a typed word may be spelt in a book. A query is respelt; no book's text ever is.
import { wordsOf } from '../text/normalize.js';

const MOST_SPELLINGS = 16;

/** Signs that ordinary print does not use: alef wasla, small letters, a hamza with no seat. */
export const QURANIC_SIGN = /[\u0670\u0671\u06df-\u06e8]|ـ[\u064b-\u0652]*\u0654|(^|\s)ءَا/;
/** Vowels, madda, pause marks and tatweel. Shadda, hamza and the small letters stay for the rules. */
const VOWELS = /[\u0640\u064b-\u0650\u0652\u0653\u06d6-\u06de\u06e1-\u06e4\u06e9-\u06ed]/g;

/** Each sign of the Uthmani script, and what ordinary print may have in its place. */
const ORDINARY = [
  [/^([وفب]?ٱل)ّ(?=يل|\u0670)/, ['$1ل']],
  [/ّ/, ['']],
  [/(ذ(?=\u0670ل)|ه(?=\u0670[ذؤكه])|ل(?=\u0670(?:كن|ئك|[هہ]))|رحم(?=\u0670ن))\u0670/, ['$1']],
  [/(سم(?=\u0670و)|سم(?=\u0670ع)|سح(?=\u0670ق)|ه(?=\u0670رون))\u0670/, ['$1ا', '$1']],
  [/و\u0670(?:ا\u06df|(?=[ةۃ]))/, ['ا']],
  [/[ىی]\u0670$/, ['ى', 'ا']],
  [/[ىی]\u0670/, ['ا']],
  [/\u0670/, ['ا']],
  [/^([وفبلأ]*(?:ٱل)?)ءا/, ['$1آ']],
  [/(^|[^ي])\u0654ا/, ['$1آ', '$1ئا']],
  [/\u0654/, ['ئ', 'أ', 'ؤ', 'ء']],
  [/ء(?=[^ا\u06e5]|ا.)/, ['ء', 'ئ', 'ؤ', 'أ', '']],
  [/ءا$/, ['ءا', 'أى']],
  [/اؤا\u06df/, ['اء']],
  [/ؤا\u06df/, ['أ', 'ؤ', 'ؤا']],
  [/(أو)\u06df(?=ل)|(ه)[\u06e5\u06e6]$/, ['$1$2']],
  [/(.)\u06df/, ['$1', '']],
  [/[\u06e6\u06e7]/, ['', 'ي']],
  [/\u06e5/, ['', 'و']],
  [/(نعم|رحم|مرأ|سن|لعن|كلم|شجر|فطر|معصي)ت$/, ['$1ت', '$1ة']],
];

function respell(word) {
  let spellings = [word.replace(VOWELS, '')];
  for (const [sign, letters] of ORDINARY) {
    // Twice, since few words have a sign more often.
    for (let round = 0; round < 2; round++) {
      spellings = spellings
        .flatMap((text) => (sign.test(text) ? letters.map((to) => text.replace(sign, to)) : text))
        .slice(0, MOST_SPELLINGS);
    }
    spellings = [...new Set(spellings)];
  }
  // A book may itself be in the Uthmani script.
  const all = [...spellings, word.replace(/\u0670/g, 'ا')].map((text) => wordsOf(text).join(''));
  return [...new Set(all)].filter(Boolean);
}

/** The Quran joins يا to the word that it calls. */
const VOCATIVE = /^((?:وَ)?يَ)ـ?\u0670\u0653?(?=.)/;

/** The ordinary words for one in the Uthmani script, each as its normalised spellings. */
export const ordinaryWords = (word) => word.replace(VOCATIVE, '$1ا ').split(' ').map(respell);

const SEATED_HAMZA = /^(?![وفبكل]*(?:ال)?[أئؤ])(.{2,}?)[أئؤ]/;

/** Prints seat a hamza inside a word differently, as in مسئلة and مسألة. */
export function otherSeats(word) {
  const letters = word.normalize('NFC').replace(/[\u0640\u064b-\u0652]/g, '');
  if (!SEATED_HAMZA.test(letters)) return [];
  return [...'أئؤ'].map((seat) => wordsOf(letters.replace(SEATED_HAMZA, `$1${seat}`)).join(''));
}

// What follows works on normalised words.

/** Conjunction, preposition and article, which are written as one word with what they lead. */
export const PREFIXES = ['', 'و', 'ف'].flatMap((conjunction) =>
  ['', 'ال', 'بال', 'كال', 'لل', 'ب', 'ك', 'ل'].map((rest) => conjunction + rest),
);
export const ENDINGS = [
  ...' ه ا ي ك ت ها هم هن هما كم كن كما نا ني ان ين ون وا ات يه ته تها تهم تي تك تكم تنا تان تين'.split(
    ' ',
  ),
  ...'s es ed ing'.split(' '),
];

const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(.{2,})/;
const PARTICLES = [/^[وفبل](.{3,})/, /^[وف][بل](.{3,})/];
const ENDING = /^(.{3,}?)(?:هما|كما|ه[امن]|كم|نا|[اوي]ن|وا|ات|[هيا]|e?s|ed|ing)$/;
/** Two letters are no stem by themselves, but نية and نيات are still one word. */
const SHORT_FEMININE = /^(..)(?:ه|ات)$/;
const ONE_WORD = [
  ['الله', 'لله'],
  ['بن', 'ابن'],
  ['ابو', 'ابي', 'ابا'],
];

/** What remains of `word` without its prefixes and ending, in every way that they may be read. */
export function stemsOf(word) {
  const forms = ONE_WORD.find((list) => list.includes(word.replace(/^[وفب](?=الله|لله)/, '')));
  if (forms) return forms;
  const noun = ARTICLE.exec(word)?.[1];
  const bases = noun ? [noun] : [word, ...PARTICLES.flatMap((lead) => lead.exec(word)?.[1] ?? [])];
  return bases.flatMap((base) => {
    const short = SHORT_FEMININE.exec(base)?.[1];
    if (short) return [`${short}ه`, `${short}ات`, `${short}ت`];
    return [base, ENDING.exec(base)?.[1] ?? base];
  });
}
