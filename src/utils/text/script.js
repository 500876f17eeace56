const ARABIC_SCRIPT = /[\u0620-\u06d3\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const ARABIC_BEFORE_LATIN = new RegExp(`^[^A-Za-z]*?${ARABIC_SCRIPT.source}`);

export const hasArabicScript = (text) => ARABIC_SCRIPT.test(text);

/** Whether the first letter is Arabic, Urdu or Persian, which makes the text run right to left. */
export const startsRightToLeft = (text) => ARABIC_BEFORE_LATIN.test(text);
