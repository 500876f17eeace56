const RIGHT_TO_LEFT = /^(ar|ur|fa|arabic|urdu|persian|farsi)\b/i;

/** A catalog may give a book's language as a code or by its English name. */
export const readsRightToLeft = (book) => RIGHT_TO_LEFT.test(book.language);
