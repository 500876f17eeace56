const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Rewrites Arabic, Urdu and full-width digits as 0 to 9, and drops invisible direction marks. */
export function toLatinDigits(text) {
  // Each of these blocks starts at a multiple of 16.
  return text
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(DIRECTION_MARKS, '');
}

/** A typed whole number in any digits, with or without thousands separators, or else null. */
export function parseWholeNumber(typed) {
  const text = toLatinDigits(typed).trim();
  const isWhole = /^(\d{1,15}|[1-9]\d{0,2}([,\u066c]\d{3}){1,4})$/.test(text);
  return isWhole ? Number(text.replace(/\D/g, '')) : null;
}

/** A number with its sign, as in +2, 0 and −2. */
export const signed = (number) => (number > 0 ? `+${number}` : String(number).replace('-', '−'));

export const toArabicDigits = (text) =>
  String(text).replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
