import { roundDuration, roundSize } from '../../utils/downloads/rounding';

const LANGUAGE_CODES = ['ar', 'en', 'fa', 'ur'];

export function formatSize(t, bytes) {
  const { unit, value } = roundSize(bytes);
  return t(`size.${unit}`, { value });
}

/** The speed and the time left, or nothing while they are unknown. */
export function paceFacts(t, bytesLeft, bytesPerSecond) {
  if (!(bytesPerSecond > 0)) return [];
  const { unit, count } = roundDuration(bytesLeft / bytesPerSecond);
  return [
    t('download.speed', { size: formatSize(t, bytesPerSecond) }),
    t(`download.left.${unit}`, { count }),
  ];
}

/** A catalog may give a language's code or its name. */
export function languageName(t, language) {
  const code = language.toLowerCase();
  return LANGUAGE_CODES.includes(code) ? t(`book.language.${code}`) : language;
}

/** A book's title in the interface's script, where the catalog has it. */
export const titleOf = (book, language) => (language === 'ur' && book.titleArabic) || book.title;

export const authorOf = (book, language) => (language === 'ur' && book.authorArabic) || book.author;
