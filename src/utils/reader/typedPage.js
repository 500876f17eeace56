import { parseWholeNumber, toLatinDigits } from '../text/digits.js';
import { findPrintedPages } from './place.js';

/** A typed or linked page number from 1 to `pageCount`, or else null. */
export function parsePage(typed, pageCount) {
  const page = parseWholeNumber(String(typed));
  return page >= 1 && page <= pageCount ? page : null;
}

/** A typed printed number as a label: a whole number in any digits, or a label such as "iv". */
export const parseLabel = (typed) => String(parseWholeNumber(typed) ?? toLatinDigits(typed).trim());

export const findTypedPrintedPages = (typed, labels, nearPage) =>
  findPrintedPages(labels, parseLabel(typed), nearPage);
