import { clamp } from '../numbers.js';
import { parseWholeNumber, toArabicDigits } from '../text/digits.js';

const END_OF_AYAH = '\u06dd';

/** The ayah with its number, which the font draws inside the closing rosette. */
export const withAyahMark = (text, number) =>
  `${text}\u00a0${END_OF_AYAH}${toArabicDigits(number)}`;

/** A number from a route, which a link gives as any text. Null if it is not one. */
export const numberParam = (param) => parseWholeNumber(String(param));

/** Where a surah opens: at the ayah asked for, or else at the last place read if that is in it. */
export function openingAyah({ number, arabic }, asked, position) {
  const ayah = asked ?? (position?.surah === number ? position.ayah : 1);
  return clamp(ayah, 1, arabic.length);
}

/** Whether opening a surah looks something up, and neither resumes reading nor first begins it. */
export function isVisit(surah, asked, position) {
  if (!position) return asked !== null;
  return position.surah !== surah.number || (asked !== null && asked !== position.ayah);
}

/** Whether a match of `findSurahs` names an ayah that its surah does not have. */
export const lacksAyah = ({ surah, ayah }) => ayah < 1 || ayah > surah.ayahCount;
