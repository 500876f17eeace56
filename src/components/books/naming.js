const LANGUAGE_CODES = ['ar', 'en', 'fa', 'ur'];

/** A catalog may give a language's code or its name. */
export function languageName(t, language) {
  const code = language.toLowerCase();
  return LANGUAGE_CODES.includes(code) ? t(`book.language.${code}`) : language;
}

/** A book's title in the interface's script, where the catalog has it. */
export const titleOf = (book, language) => (language === 'ur' && book.titleArabic) || book.title;

export const authorOf = (book, language) => (language === 'ur' && book.authorArabic) || book.author;
