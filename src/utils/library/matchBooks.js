import { sumOf } from '../numbers.js';
import { consonantsOf, foldedWordsOf, MIN_CONSONANTS, readingsOf } from '../text/spelling.js';

const TRADITION_WORDS = {
  shia: "shia shi'i shiite shias شيعة شيعي",
  sunni: 'sunni sunnis sunnite سني',
  general: 'general عام عمومی',
};
const CATEGORY_WORDS = {
  tafseer: 'tafseer commentary تفسير تفاسير',
  hadith: 'hadith ahadith حديث أحاديث',
  history: 'history tarikh تاريخ',
  seerah: 'seerah سيرة سيرت',
  rijal: 'rijal narrators رجال',
};
/** Words of respect, and "book": people add them to any name, so a book need not have them. */
const COURTESIES = new Set(
  foldedWordsOf(
    'imam shaykh sheikh allama hafiz sayyid hazrat sharif kitab book the of by ' +
      'امام شيخ علامة حافظ سيد حضرت شريف كتاب',
  ),
);
/** A last word that may be an article, half typed. */
const ARTICLE_BEGUN = /\s[aا]$/i;

/** How well a typed word matches: as it is spelt, or by its consonants alone. */
const SPELT = 2;
const GUESSED = 1;

/** Words joined so that ` ${start}` finds the start of any, or of two that are typed as one. */
function nameOf(words) {
  const starts = words.map((word, at) => word + (words[at + 1] ?? ''));
  return {
    words,
    line: ` ${starts.join(' ')}`,
    forms: new Set([...words, ...starts].flatMap((word) => [word, consonantsOf(word)])),
    consonants: ` ${starts.map(consonantsOf).join(' ')}`,
  };
}

const NAMING = [
  'title',
  'titleArabic',
  'otherNames',
  'author',
  'authorArabic',
  'category',
  'tradition',
];

/** By id, since a download makes its book anew under the same names. */
const keysById = new Map();

/** A book's names as they are compared. Making them all takes a phone two frames, so it is done ahead. */
export function keysOf(book) {
  const known = keysById.get(book.id);
  if (known && NAMING.every((field) => known.book[field] === book[field])) return known;
  const wordsIn = (texts) => texts.filter(Boolean).map(foldedWordsOf);
  const titles = wordsIn([book.title, book.titleArabic]);
  const otherNames = wordsIn(book.otherNames ?? []);
  const about = wordsIn([
    book.author,
    book.authorArabic,
    CATEGORY_WORDS[book.category],
    TRADITION_WORDS[book.tradition],
  ]);
  const keys = {
    book,
    titles,
    otherNames,
    all: nameOf([...titles, ...otherNames, ...about].flat()),
  };
  keysById.set(book.id, keys);
  return keys;
}

function termOf(word) {
  const readings = readingsOf(word);
  const consonants = readings.map(consonantsOf).filter((form) => form.length >= MIN_CONSONANTS);
  return { readings, consonants, isCourtesy: COURTESIES.has(word) };
}

function matchOf(term, { line, consonants }) {
  if (term.readings.some((start) => line.includes(` ${start}`))) return SPELT;
  return term.consonants.some((start) => consonants.includes(` ${start}`)) ? GUESSED : 0;
}

const startsWord = (term, word) =>
  term.readings.some(
    (start) => word.startsWith(start) || (word.length > 2 && start.includes(word)),
  ) || term.consonants.some((start) => consonantsOf(word).startsWith(start));

/** From 0 to 1: how much of the name was typed, times how much of what was typed is in it. */
function fitOf(terms, words) {
  const typed = words.filter((word) => terms.some((term) => startsWord(term, word))).length;
  return typed ** 2 / (Math.max(1, words.length) * Math.max(typed, terms.length));
}

function keepBest(rows, scoreOf) {
  const best = rows.reduce((most, row) => Math.max(most, scoreOf(row)), 0);
  return rows.filter((row) => scoreOf(row) === best);
}

/**
 * The `{ book, fit, isWhole, isSpeltOut }` that match the most words of `query`, and at least half of them, best
 * first. A word may start a word of a book's names, author, category or tradition. `fit` is 1 when
 * the words are one of its names, `isWhole` says that none of them was left over, and
 * `isSpeltOut` that none is a mere beginning, as Tabari is of Tabarsi.
 */
export function matchBooks(books, query) {
  const terms = foldedWordsOf(query.replace(ARTICLE_BEGUN, '')).map(termOf);
  if (terms.length === 0) return books.map((book) => ({ book, fit: 0, isWhole: true }));
  const telling = terms.filter((term) => !term.isCourtesy);
  const needed = telling.length > 0 ? telling : terms;

  const rows = books.map((book) => ({
    book,
    matches: needed.map((term) => matchOf(term, keysOf(book).all)),
  }));
  const holders = needed.map((_, at) => rows.filter(({ matches }) => matches[at]).length);
  const countOf = ({ matches }) => matches.filter(Boolean).length;
  const rarityOf = ({ matches }) =>
    sumOf(
      matches.map((match, at) => match && 1 / holders[at]),
      Number,
    );
  const spellingOf = ({ matches }) => sumOf(matches, Number);
  const enough = rows.filter((row) => countOf(row) * 2 >= needed.length);

  const bestFit = (names) =>
    Math.max(0, ...names.flatMap((words) => [fitOf(terms, words), fitOf(needed, words)]));
  return [countOf, rarityOf, spellingOf]
    .reduce(keepBest, enough)
    .map(({ book, matches }) => {
      const { titles, otherNames, all } = keysOf(book);
      const titleFit = bestFit(titles);
      const fit = Math.max(titleFit, bestFit(otherNames));
      const isSpeltOut = needed.every(({ readings, consonants }) =>
        [...readings, ...consonants].some((form) => all.forms.has(form)),
      );
      return { book, fit, titleFit, isWhole: matches.every(Boolean), isSpeltOut };
    })
    .sort((a, b) => b.fit - a.fit || b.titleFit - a.titleFit);
}
