import { toArabicDigits } from '../../src/utils/text/digits.js';
import { QUOTE_END, QUOTE_START } from './quotations.js';

export const STAR = '٭';

const BEFORE_CLOSING = new RegExp(` (?=[،؛:.؟!)\\]»}${QUOTE_END}])`, 'g');
const AFTER_OPENING = new RegExp(`(?<=[(\\[«{${QUOTE_START}]) `, 'g');
const STYLE_CHANGE = new RegExp(`([${QUOTE_START}${QUOTE_END}${STAR}])`);

/** Sets spaces, punctuation and digits as Arabic print does. It changes no letter. */
export function tidy(text) {
  const spaced = toArabicDigits(text)
    .replaceAll(',', '،')
    .replaceAll(';', '؛')
    .replaceAll('?', '؟')
    .replace(/\s+/g, ' ')
    .replace(BEFORE_CLOSING, '')
    .replace(AFTER_OPENING, '')
    .replace(/\.{3,}/g, '…')
    .trim();
  return ['"', "'"].reduce(closeUpQuotes, spaced);
}

/** Only where straight quotation marks pair up is it known which way each one faces. */
function closeUpQuotes(text, mark) {
  const parts = text.split(mark);
  if (parts.length % 2 === 0) return text;
  return parts.map((part, at) => (at % 2 ? part.trim() : part)).join(mark);
}

/**
 * Returns a function that cuts each text, in reading order, into runs `{ style, text }`. It
 * remembers an open quotation from one paragraph or page to the next.
 */
export function createRunCutter() {
  let style = 'plain';
  return (text) =>
    text.split(STYLE_CHANGE).flatMap((part) => {
      if (part === STAR) return { style: 'ornament', text: STAR };
      if (part === QUOTE_START || part === QUOTE_END) {
        style = part === QUOTE_START ? 'quran' : 'plain';
        return { style: 'quran', text: part === QUOTE_START ? '﴿' : '﴾' };
      }
      return part ? { style, text: part } : [];
    });
}

export const plainBlock = (kind, text, fields) => ({
  kind,
  runs: [{ style: 'plain', text }],
  ...fields,
});

export const textOf = (block) => block.runs.map((run) => run.text).join('');
