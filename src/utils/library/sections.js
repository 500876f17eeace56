import { normalize } from '../text/normalize.js';

/** The Library's tabs, with the categories that each holds. */
const CATEGORIES = {
  all: null,
  tafseer: ['tafseer'],
  hadith: ['hadith'],
  history: ['history', 'seerah'],
  rijal: ['rijal'],
};

export const SECTIONS = Object.keys(CATEGORIES);

export const booksInSection = (books, section) =>
  CATEGORIES[section] ? books.filter((book) => CATEGORIES[section].includes(book.category)) : books;

export const ANY_TRADITION = 'any';

export const booksOfTradition = (books, tradition) =>
  books.filter((book) => tradition === ANY_TRADITION || book.tradition === tradition);

const filingName = (book) => normalize(book.title).replace(/^(al[- ]|the |ال)/, '');

/** By title without its article, as a librarian files them: an order that favours no tradition. */
export const inTitleOrder = (books) =>
  books
    .map((book) => [filingName(book), book])
    .sort(([first], [second]) => (first > second) - (first < second))
    .map(([, book]) => book);

/** The earliest author first, and those with no known year last. */
export const inDeathOrder = (books) =>
  inTitleOrder(books)
    .map((book, at) => ({ book, at, died: book.died ?? Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => a.died - b.died || a.at - b.at)
    .map(({ book }) => book);
