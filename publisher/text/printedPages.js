const MARKER = /PageV(\d+)P(\d+)/;

const isBefore = (a, b) => (a.volume - b.volume || a.page - b.page) < 0;
const isSame = (a, b) => a.volume === b.volume && a.page === b.page;

/** Joins each stretch for which `belongsToNext` holds to the one after it. */
function joinForward(stretches, belongsToNext) {
  const joined = [];
  let carried = '';
  stretches.forEach((stretch, at) => {
    const next = stretches[at + 1];
    carried += stretch.text;
    if (next && belongsToNext(stretch, next)) return;
    joined.push({ ...stretch, text: carried });
    carried = '';
  });
  return joined;
}

/** A marker out of step with both neighbours is a slip: for the one page missing, or for none. */
function correctSlip(stretch, at, stretches) {
  const [previous, next] = [stretches[at - 1], stretches[at + 1]];
  if (!previous || !next || previous.volume !== next.volume || !isBefore(previous, next)) {
    return stretch;
  }
  if (isBefore(previous, stretch) && isBefore(stretch, next)) return stretch;
  const page = next.page - previous.page === 2 ? previous.page + 1 : next.page;
  return { ...stretch, volume: next.volume, page };
}

/**
 * Cuts a body into `{ volume, page, text }`. A marker ends its page, so what follows the last one
 * has `page` null, as has all of a body with no markers.
 */
export function printedPages(body) {
  const parts = body.split(MARKER);
  const marked = [];
  for (let at = 0; at + 1 < parts.length; at += 3) {
    const [text, volume, page] = parts.slice(at, at + 3);
    // V00 stands for the only volume, and P000 for no page at all.
    marked.push({ volume: Number(volume) || 1, page: Number(page), text: `${text} ` });
  }
  const numbered = joinForward(marked, (stretch, next) => !stretch.page || isSame(stretch, next));
  const unnumbered = numbered.at(-1)?.page === 0 ? numbered.pop().text : '';
  const pages = joinForward(numbered.map(correctSlip), isSame);
  return [
    ...pages,
    { volume: pages.at(-1)?.volume ?? 1, page: null, text: unnumbered + parts.at(-1) },
  ];
}
