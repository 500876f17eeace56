// The only rules beside those of noise.js that leave out Arabic words. check/words.js has its own.

const PAGE_MARKER = /(PageV\d+P\d+)/;
/** A rule of underscores, or the word "margin" before the number of the first note. */
const FOOTNOTES =
  /_{5,}|(?:\* ?|\(\* 1\) )?\(?(?<!\p{L})هامش(?:\)|(?<=1\) هامش)|(?= صفحة \d| \(?\*? ?0?1\)))/u;
/** Where a foot of the page ended, in transcriptions that leave its notes out. */
const END_OF_FOOTNOTES = /[([]\*[)\]][\s#]*$/;

/** Pages that the transcriber copied twice: those after one marker, through another. */
function withoutRepeat(body, { after, through }) {
  const start = body.indexOf(after) + after.length;
  return body.slice(0, start) + body.slice(body.indexOf(through, start) + through.length);
}

/** `openings` has, by the marker of their page, the first words of notes that nothing marks. */
function withoutFootnotes(body, openings) {
  const parts = body.split(PAGE_MARKER);
  const kept = parts.map((page, at) => {
    const marker = parts[at + 1];
    if (at % 2 || !marker) return page;
    const start = openings[marker] ? page.indexOf(openings[marker]) : page.search(FOOTNOTES);
    return start < 0 ? page.replace(END_OF_FOOTNOTES, '') : page.slice(0, start);
  });
  return kept.join('');
}

/** A letter, a volume and a page, by which the transcriber points to another book. */
const withoutCodes = (body, letters) =>
  body.replace(new RegExp(`(?<= )[${letters}] \\d+ ?- ?\\d+`, 'g'), ' ');

/** Leaves out of a body its repeated pages, the editor's footnotes and the transcriber's codes. */
export function withoutIntrusions(body, { repeats = [], footnotes, codes }) {
  const once = repeats.reduce(withoutRepeat, body);
  const bare = footnotes ? withoutFootnotes(once, footnotes) : once;
  return codes ? withoutCodes(bare, codes) : bare;
}
