import { consonantsOf, readingsOf, foldedWordsOf } from './spelling.js';

const TRADITION_WORDS = {
  shia: "shia shi'i shiite shias شيعة شيعي",
  sunni: 'sunni sunnis sunnite سني',
  general: 'general عام عمومی',
};
const MIN_CONSONANTS = 3;
/** A last word that may be an article, half typed. */
const ARTICLE_BEGUN = /\s[aا]$/i;

/** Words joined so that ` ${start}` finds the start of any. */
const lineOf = (words) => ` ${words.join(' ')}`;

const keysByBook = new WeakMap();

function keysOf(book) {
  if (!keysByBook.has(book)) {
    const title = foldedWordsOf(`${book.title} ${book.titleArabic ?? ''}`);
    const about = [book.author, book.authorArabic, book.category, TRADITION_WORDS[book.tradition]];
    const all = [...title, ...foldedWordsOf(about.join(' '))];
    keysByBook.set(book, {
      title: lineOf(title),
      all: lineOf(all),
      consonants: lineOf(all.map(consonantsOf)),
    });
  }
  return keysByBook.get(book);
}

const hasAny = (line, starts) => starts.some((start) => line.includes(` ${start}`));

/**
 * The books in which each word of `query` starts a word of the title, author, category or
 * tradition, with title matches first. Vowels are ignored only if nothing matches with them.
 */
export function searchBooks(books, query) {
  const terms = foldedWordsOf(query.replace(ARTICLE_BEGUN, '')).map(readingsOf);
  if (terms.length === 0) return books;

  const matchesIn = (key) => (book) => terms.every((term) => hasAny(keysOf(book)[key], term));
  const found = books.filter(matchesIn('all'));
  if (found.length > 0) return [...new Set([...found.filter(matchesIn('title')), ...found])];

  const looseTerms = terms.map((term) => ({
    term,
    consonants: term.map(consonantsOf).filter((word) => word.length >= MIN_CONSONANTS),
  }));
  return books.filter((book) => {
    const keys = keysOf(book);
    return looseTerms.every(
      ({ term, consonants }) => hasAny(keys.all, term) || hasAny(keys.consonants, consonants),
    );
  });
}
