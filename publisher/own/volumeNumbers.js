import { byNumber } from '../../src/utils/library/catalog.js';
import { normalize } from '../../src/utils/text/normalize.js';

/** A larger number in a file's name is a year or a resolution. */
export const HIGHEST_VOLUME = 200;
/** From here up, a number that no other file continues is part of a title, as in "40 Hadith". */
const LOWEST_IN_TITLE = 40;

const wordsIn = (text) => normalize(text).match(/\p{L}+|\d+/gu) ?? [];
const MARKERS = [
  'v vol volume jild jald jilid mujallad juz ج جلد الجلد مجلد المجلد جزء الجزء',
  'part pt حصہ قسم القسم',
].map(wordsIn);

/** Each line counts from 1. */
const COUNTING = [
  'الأول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر',
  'أول ثاني ثالث رابع خامس سادس سابع ثامن تاسع عاشر',
  'الحادي',
  'اول دوم سوم چہارم پنجم ششم ہفتم ہشتم نہم دہم یازدہم دوازدہم سیزدہم چہاردہم پانزدہم شانزدہم ہفدہم ہجدہم نوزدہم بیستم',
  'یکم دوئم سوئم',
  'پہلی دوسری تیسری چوتھی پانچویں چھٹی ساتویں آٹھویں نویں دسویں',
  'پہلا دوسرا تیسرا چوتھا پانچواں چھٹا ساتواں آٹھواں نواں دسواں',
  'one two three four five six seven eight nine ten eleven twelve',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
];
const UNITS = new Map(COUNTING.flatMap((line) => wordsIn(line).map((word, at) => [word, at + 1])));
const TENS = new Map(
  ['عشر', 'العشرون العشرين بیست', 'الثلاثون الثلاثين', 'الأربعون الأربعين'].flatMap((line, at) =>
    wordsIn(line).map((word) => [word, 10 * (at + 1)]),
  ),
);
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMANS = ['', 'x', 'xx', 'xxx', 'xl'].flatMap((ten) => ROMAN_UNITS.map((unit) => ten + unit));

function valueOf(word) {
  if (/^\d/.test(word)) return Number(word);
  const tens = TENS.get(word.replace(/^و/, ''));
  return UNITS.get(word) ?? tens ?? (ROMANS.includes(word) ? ROMANS.indexOf(word) : undefined);
}

/** The `{ value, rank, isPadded }` in a name. `rank` is that of the word that marks it, or -1. */
function numbersIn(name) {
  const words = wordsIn(name.replace(/\.pdf$/i, '').replace(/(?<=\d)(st|nd|rd|th)\b/gi, ''));
  const kept = words.filter((word) => word !== 'و');
  const rankOf = (word) => MARKERS.findIndex((markers) => markers.includes(word));
  const isTen = (word = '') => TENS.has(word.replace(/^و/, ''));
  const numbers = [];
  for (let at = 0; at < kept.length; at++) {
    const [before, word, next] = [kept[at - 1], kept[at], kept[at + 1]];
    let value = valueOf(word);
    if (value === undefined || (word === 'v' && /^\d/.test(next) && rankOf(before) < 0)) continue;
    // As in الحادي عشر, الثاني والعشرون and بیست و یکم.
    if ((UNITS.has(word) && isTen(next)) || (isTen(word) && UNITS.has(next))) {
      value += valueOf(kept[++at]);
    }
    const isLast = at === kept.length - 1;
    // As in "2nd volume" and پہلی جلد.
    const rank = Math.max(rankOf(before), at === kept.length - 2 ? rankOf(kept.at(-1)) : -1);
    // Elsewhere a word is the title's, as in "Tarikh-i Tabari" and "The Three Principles".
    if (value <= HIGHEST_VOLUME && (rank >= 0 || isLast || /^\d/.test(word))) {
      numbers.push({ value, rank, isPadded: word[0] === '0' || kept.length === 1 });
    }
  }
  return numbers;
}

/** For each name, the number that it states; `null` if it may state one, and undefined if none. */
function statedNumbers(names) {
  const lists = names.map(numbersIn);
  const marked = lists.map(
    (list) => list.filter(({ rank }) => rank >= 0).sort((a, b) => a.rank - b.rank)[0],
  );
  const bare = lists.filter((list, at) => list.length > 0 && !marked[at]);
  const variety = (place) => new Set(bare.map((list) => list[place]?.value)).size;
  // In "40 Hadith 1" and "40 Hadith 2", it is the number that tells the files apart.
  const [place] = [...(bare[0] ?? []).keys()].sort((a, b) => variety(b) - variety(a));
  return lists.map((list, at) => {
    if (marked[at] || list.length === 0) return marked[at]?.value;
    if (bare.length > 1) return list[place]?.value ?? null;
    const [first, ...others] = list.filter((it) => it.isPadded || it.value < LOWEST_IN_TITLE);
    if (!first) return undefined;
    return others.length === 0 && (first.isPadded || first.value === 1) ? first.value : null;
  });
}

const nameKey = (name = '') => name.normalize().toLowerCase();
const hasLengthOf = (volume, file) =>
  Math.abs(volume.pageCount - file.pageCount) <= Math.max(2, volume.pageCount / 10);

/** A file's `{ number, note? }`, or else the `doubt` about it. */
function numberOf(file, { given, named, known, isAlone }) {
  const same = known.filter(({ sha256 }) => sha256 === file.sha256);
  const twin = same.find(({ number }) => number === (given ?? named)) ?? same[0];
  if (given !== undefined) {
    if (!twin || twin.number === given || twin.isUnlisted) return { number: given };
    const advice = `to renumber it, first run --remove ${twin.id}, then --restore ${twin.id}`;
    return { doubt: `is published as volume ${twin.number}, not ${given}; ${advice}` };
  }
  const earlier = twin ?? known.find(({ name }) => nameKey(name) === nameKey(file.name));
  if (earlier) {
    const differs = (named ?? earlier.number) !== earlier.number;
    return { number: earlier.number, ...(differs && { note: 'keeps its published number' }) };
  }
  const isWholeBook = isAlone && named === undefined && known.length < 2;
  const number = isWholeBook ? (known[0]?.number ?? 1) : named;
  if (number === undefined || number === null) return { doubt: 'states no clear volume number' };
  const replaced = known.find((volume) => volume.number === number);
  if (!replaced || hasLengthOf(replaced, file)) return { number };
  const lengths = `${file.pageCount} pages against ${replaced.pageCount}`;
  return { doubt: `would replace volume ${number}, but may be another text (${lengths})` };
}

/**
 * Gives each of `files`, `{ name, sha256, pageCount }`, its volume's `number`. A volume in `known`
 * is recognised by its bytes, then by its name. `stated` is book.yaml's `volumes`. Throws where a
 * number would be a guess.
 */
export function numberVolumes(files, { stated = {}, known = [] } = {}) {
  const given = new Map(Object.entries(stated).map(([name, number]) => [nameKey(name), number]));
  const open = files.filter(({ name }) => !given.has(nameKey(name)));
  const named = statedNumbers(open.map(({ name }) => name));
  const numbered = files.map((file) => ({
    ...file,
    ...numberOf(file, {
      given: given.get(nameKey(file.name)),
      named: named[open.indexOf(file)],
      known,
      isAlone: files.length === 1,
    }),
  }));
  const doubts = numbered.flatMap(({ name, number, doubt }) => {
    if (doubt) return { name, doubt };
    const isShared = numbered.some((other) => other.name !== name && other.number === number);
    return isShared ? { name, doubt: `is one of several files for volume ${number}` } : [];
  });
  if (doubts.length === 0) return numbered.sort(byNumber);
  throw new Error(
    [
      `${doubts.map(({ name, doubt }) => `${name} ${doubt}`).join('. ')}. Add to book.yaml:`,
      'volumes:',
      ...doubts.map(({ name }) => `  ${JSON.stringify(name)}: NUMBER`),
      'An introduction can be volume 0',
    ].join('\n'),
  );
}
