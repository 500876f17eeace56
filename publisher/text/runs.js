import { toArabicDigits } from '../../src/utils/text/digits.js';
import { QUOTE_END, QUOTE_START } from './quotations.js';

export const STAR = '٭';

const BEFORE_CLOSING = new RegExp(` (?=[،؛:.؟!)\\]»}${QUOTE_END}])`, 'g');
const AFTER_OPENING = new RegExp(`(?<=[(\\[«{${QUOTE_START}]) `, 'g');
/** Between a word and a blessing such as (ص), and between a colon and what it quotes. */
const UNSPACED = /(?<=\p{L})(?=\([صع]\))|(?<=\([صع]\))(?=\p{L})|(?<=\p{L}:)(?="\p{L})/gu;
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
    .replace(UNSPACED, ' ')
    .trim();
  return ['"', "'"].reduce(closeUpQuotes, spaced);
}

/** Only where straight quotation marks pair up is it known which way each one faces. */
function closeUpQuotes(text, mark) {
  const parts = text.split(mark);
  // A mark between a colon and a word opens, so the one before it closed an earlier quotation.
  const isOutOfStep = parts.some(
    (part, at) => at % 2 && part.endsWith(': ') && /^\p{L}/u.test(parts[at + 1] ?? ''),
  );
  if (parts.length % 2 === 0 || isOutOfStep) return text;
  const spaced = (part, at) => {
    const after = at > 0 ? part.replace(/^(?=\p{L}{2})/u, ' ') : part;
    return at < parts.length - 1 ? after.replace(/(?<=\p{L}{3})$/u, ' ') : after;
  };
  return parts.map((part, at) => (at % 2 ? part.trim() : spaced(part, at))).join(mark);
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
