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

/** Oldest author first: an order that favours no tradition. Undated books keep their order, last. */
export const inOrderOfAge = (books) =>
  [...books].sort((a, b) => (a.died ?? Number.MAX_VALUE) - (b.died ?? Number.MAX_VALUE));
