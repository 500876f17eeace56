// What a work's `markup` leaves out of its source, by rules written apart from the parser's.

const MARKER = /(?<=PageV\d+P\d+)(?!\d)/;
/** The most that a foot of a page may hold, so that a wrong rule cannot hide a loss of text. */
const LONGEST_FOOTNOTES = 1500;

const lettersOf = (text) => text.replace(/[^\u0621-\u064a]/g, '');

/** Throws unless every paragraph of the pages that go is also in those that stay. */
function withoutRepeat(pages, { after, through }) {
  const first = pages.findIndex((page) => page.endsWith(after)) + 1;
  const last = pages.findIndex((page, at) => at >= first && page.endsWith(through));
  if (first === 0 || last < 0) throw new Error(`no pages lie between ${after} and ${through}`);
  const kept = pages.filter((_, at) => at < first || at > last);
  const letters = lettersOf(kept.join(''));
  const paragraphs = pages.slice(first, last + 1).flatMap((page) => page.split('#'));
  const lost = paragraphs.find((paragraph) => !letters.includes(lettersOf(paragraph)));
  if (lost) throw new Error(`"${lost.trim().slice(0, 60)}" is left out, but is no repeat`);
  return kept;
}

function withoutFootnotes(page, openings) {
  const marker = /PageV\d+P\d+$/.exec(page)?.[0];
  if (!marker) return page;
  const start = openings[marker]
    ? page.indexOf(openings[marker])
    : page.search(/_{5}|(?<=[ (])هامش(?:\)| صفحة \d|[ (*0]+1\))|\(\* 1\) هامش/);
  if (start < 0 && !openings[marker]) return page;
  if (start < 0 || page.length - start > LONGEST_FOOTNOTES) {
    throw new Error(`the footnotes of ${marker} are not found, or are too long to be footnotes`);
  }
  return page.slice(0, start);
}

/** The text of an OpenITI body without its `repeats`, `footnotes` and `codes`. */
export function withoutLeftOut(body, { repeats = [], footnotes, codes = '' }) {
  const text = body.replace(/~~|\bms\d+/g, ' ').replace(/\s+/g, ' ');
  const pages = repeats.reduce(withoutRepeat, text.split(MARKER));
  return pages
    .map((page) => (footnotes ? withoutFootnotes(page, footnotes) : page))
    .join(' ')
    .replace(/ (\S)(?= \d+ ?- ?\d)/g, (word, letter) => (codes.includes(letter) ? ' ' : word));
}
