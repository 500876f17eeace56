const CONTEXT = { before: 45, after: 80 };

const oneLine = (text) => text.replace(/\s+/g, ' ');

/** The words around `text[start, end)`, as `{ before, match, after }`. No word is cut in two. */
export function snippetAround(text, start, end) {
  const from = Math.max(0, start - CONTEXT.before);
  const to = end + CONTEXT.after;
  const before = oneLine(text.slice(from, start));
  const after = oneLine(text.slice(end, to));
  return {
    before: from > 0 ? `… ${before.slice(before.indexOf(' ') + 1)}` : before.trimStart(),
    match: oneLine(text.slice(start, end)),
    after: to < text.length ? `${after.replace(/ [^ ]*$/, '')} …` : after.trimEnd(),
  };
}
