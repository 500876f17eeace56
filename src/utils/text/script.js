const ARABIC_SCRIPT = /[\u0620-\u06d3\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const ARABIC_BEFORE_LATIN = new RegExp(`^[^A-Za-z]*?${ARABIC_SCRIPT.source}`);
const ISOLATED = /\u2068[^\u2069]*\u2069/g;

export const hasArabicScript = (text) => ARABIC_SCRIPT.test(text);

/**
 * Whether the first letter is Arabic, Urdu or Persian, which makes the text run right to left. A
 * name that is isolated within a sentence does not decide for the sentence.
 */
export function startsRightToLeft(text) {
  const sentence = text.replace(ISOLATED, '');
  const hasLetters = /[A-Za-z]/.test(sentence) || hasArabicScript(sentence);
  return ARABIC_BEFORE_LATIN.test(hasLetters ? sentence : text);
}
