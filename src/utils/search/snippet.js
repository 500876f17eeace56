import { SEPARATORS } from '../text/normalize.js';

const CONTEXT = { before: 40, after: 65 };
const SEPARATOR = new RegExp(`[${SEPARATORS}]`);

const oneLine = (text) => text.replace(/\s+/g, ' ');

/**
 * The words around a match, as `{ before, match, after }`. The match grows to whole words, because
 * Arabic letters can fail to join across a change of style.
 */
export function snippetAround(text, matchStart, matchEnd) {
  const from = Math.max(0, matchStart - CONTEXT.before);
  const to = Math.min(text.length, matchEnd + CONTEXT.after);
  let start = matchStart;
  let end = matchEnd;
  while (start > from && !SEPARATOR.test(text[start - 1])) start--;
  while (end < to && !SEPARATOR.test(text[end])) end++;
  const before = oneLine(text.slice(from, start));
  const after = oneLine(text.slice(end, to));
  return {
    before: from > 0 ? `…${before.slice(before.indexOf(' ') + 1)}` : before.trimStart(),
    match: oneLine(text.slice(start, end)),
    after: to < text.length ? `${after.replace(/ [^ ]*$/, '')}…` : after.trimEnd(),
  };
}
