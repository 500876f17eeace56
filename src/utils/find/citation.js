import { NAMED_SERIES } from '../reader/anchors.js';
import { normalize } from '../text/normalize.js';

const withoutArticle = (word) => word.replace(/^ال(?=..)/, '');
const wordsIn = (words) => normalize(words).split(' ').map(withoutArticle);
const tableOf = (lists) =>
  new Map(
    Object.entries(lists).flatMap(([key, words]) => wordsIn(words).map((word) => [word, key])),
  );

/** The words that say what the number after them counts. */
const MARKERS = tableOf({
  volume: 'v vol vols volume j jild part juz ج جزء جز مجلد جلد',
  page: 'p pp pg page pages safha ص صص صفحة صفحات',
  hadith: 'h hadith hadeeth hadees hadis narration entry dua ح دعاء دعا حديث رواية روایت ترجمة',
  surah: 'surah sura surat q سورة سورت',
  ayah: 'ayah aya ayat ayet verse verses آية آیت آيات',
  chapter: 'book kitab chapter ch bab باب',
  sermon: 'sermon khutba khutbah خطبة',
  letter: 'letter maktub maktoob رسالة مكتوب خط نامہ',
  saying: 'saying hikma hikmah hikmat maxim aphorism حكمة حکمت قول قصار',
  introduction: 'introduction intro muqaddima muqaddimah مقدمة',
  // A letter in Nahj al-Balagha, and a chapter anywhere else.
  kitab: 'كتاب',
});
const NUMBER_WORDS = new Set(wordsIn('# no nr num number رقم برقم نمبر شمارہ'));
const ASIDES = new Set(wordsIn('see cf in from من انظر ينظر راجع رواه أخرجه دیکھیے'));
const ORDINALS = tableOf({
  1: 'i الأول',
  2: 'ii الثاني دوم',
  3: 'iii الثالث سوم',
  4: 'iv الرابع چہارم',
  5: 'v الخامس پنجم',
  6: 'vi السادس ششم',
  7: 'vii السابع ہفتم',
  8: 'viii الثامن ہشتم',
  9: 'ix التاسع نہم',
  10: 'x العاشر دہم',
});

const LONGEST = 120;
const LARGEST = 999_999;
const TOKEN = /\d+|[#:/]|[a-z\u0620-\u06d3]+/g;
/** In 40 Hadith Nawawi 13, the first number is part of the name. */
const NAME_NUMBER = /^\d+(?= (?:hadith|حديث).*\d)/;
/** The b of Muslim's 2564b. */
const LETTER = /(\d) ?([a-z])\W*$/;
/** With no book before it, ص is the surah and not a page. */
const SURAH_SAD = /^([[(]?(?:سوره )?)ص(?![\u0620-\u06d3])/;
const THOUSANDS = /(\d)[,\u066c](?=\d{3}(?!\d))/g;
const RANGE_END = /(\d) ?[-\u2010-\u2015] ?\d+/g;

/** The words of the name, and each number as `{ value, counts?, after? }`. */
function tokensOf(text) {
  const words = [];
  const numbers = [];
  let sinceNumber = [];
  const markerAtEnd = () => MARKERS.get(withoutArticle(sinceNumber.at(-1) ?? ''));
  const keepWords = () => words.push(...sinceNumber.filter((word) => word !== '#'));
  let after;
  for (const token of text.match(TOKEN) ?? []) {
    const ordinal = markerAtEnd() === 'volume' && ORDINALS.get(withoutArticle(token));
    if (token === ':' || token === '/') after = token;
    else if (!ordinal && !/\d/.test(token)) sinceNumber.push(token);
    else {
      let isNumbered = false;
      while (NUMBER_WORDS.has(withoutArticle(sinceNumber.at(-1) ?? ''))) {
        isNumbered = Boolean(sinceNumber.pop());
      }
      const marker = markerAtEnd();
      if (marker) sinceNumber.pop();
      // Muslim, introduction, hadith 8
      const series = marker === 'hadith' && NAMED_SERIES.includes(markerAtEnd()) && markerAtEnd();
      if (series) sinceNumber.pop();
      keepWords();
      const counts = series || marker || (isNumbered ? 'hadith' : undefined);
      numbers.push({ value: Number(ordinal || token), counts, after });
      sinceNumber = [];
      after = undefined;
    }
  }
  keepWords();
  return { words: words.filter((word) => !ASIDES.has(word)), numbers };
}

function markedFields({ value, counts }) {
  if (NAMED_SERIES.includes(counts)) return { hadith: value, series: counts };
  if (counts === 'kitab') return { hadith: value, series: 'letter', chapter: value };
  return { [counts]: value };
}

/** What the numbers with no word before them count, given the `marked` ones. Null if they are too many. */
function bareFields(marked, bare) {
  const [first, second, third] = bare.map(({ value }) => value);
  if (bare.length === 0) return {};
  if (bare.length === 1) {
    const [lacking] = [
      ['page', 'volume'],
      ['volume', 'page'],
      ['ayah', 'surah'],
      ['surah', 'ayah'],
      ['volume', 'hadith'],
      ['hadith', 'chapter'],
    ].find(([field, beside]) => beside in marked && !(field in marked)) ?? ['number'];
    return { [lacking]: first };
  }
  const pair = { pair: [first, second], isColon: bare[1].after === ':' };
  if (bare.length === 2) return pair;
  return bare.length === 3 && bare[2].after === '/' ? { ...pair, hadith: third } : null;
}

function citationOf(text) {
  const [nameNumber = ''] = text.match(NAME_NUMBER) ?? [];
  const letter = text.match(LETTER)?.[2];
  const { words, numbers } = tokensOf(text.slice(nameNumber.length).replace(LETTER, '$1'));
  const counted = numbers.filter(({ counts }) => counts);
  const isRepeated = new Set(counted.map(({ counts }) => counts)).size < counted.length;
  if (numbers.length === 0 || isRepeated || numbers.some(({ value }) => value > LARGEST)) {
    return [];
  }
  const marked = Object.assign({}, ...counted.map(markedFields));
  const bare = bareFields(
    marked,
    numbers.filter(({ counts }) => !counts),
  );
  const name = [nameNumber, ...words].join(' ').trim();
  return bare ? [{ name, ...bare, ...marked, ...(letter && { letter }) }] : [];
}

/**
 * The ways to take `typed` as a name and numbers, with no knowledge of any book. Each is `{ name }`
 * and what its words mark: `volume`, `page`, `chapter`, `surah`, `ayah`, or `hadith` with an optional
 * `series` and `letter`. Unmarked numbers are one `number`, or a `pair` that may be `isColon`.
 */
export function parseCitations(typed) {
  if (typed.length > LONGEST || /^["“”„«»]/.test(typed.trim())) return [];
  const text = normalize(typed).replace(SURAH_SAD, '$1sad ');
  // A comma may stand within a number or between two, and a dash for a range or between two.
  return [...new Set([text.replace(THOUSANDS, '$1'), text])].flatMap((way) => {
    const start = way.replace(RANGE_END, '$1');
    const pairs = start === way ? [] : citationOf(way).filter(({ pair }) => pair);
    return [...citationOf(start), ...pairs];
  });
}
