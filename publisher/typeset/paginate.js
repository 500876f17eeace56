import { textOf } from '../text/runs.js';
import { compile } from './compiler.js';
import { heightOf, textHeightOf } from './pageSize.js';

// To learn where a sheet breaks, Typst is asked on which page a mark after each word lands. Marks
// are slow, so only words that are estimated to lie below this share of the first page get one.
const SURELY_ON_FIRST_PAGE = 0.85;
const WORD = /[\p{L}\p{M}\p{N}\u200c\u200d٭]+/gu;

const sheetText = (sheet) => sheet.blocks.map(textOf).join('\n');

/** The offset in a sheet's text at which the estimated height reaches `room`. */
function offsetAt(sheet, room) {
  let [offset, left] = [0, room];
  for (const block of sheet.blocks) {
    const [height, { length }] = [heightOf(block), textOf(block)];
    if (height > left) return offset + (length * left) / height;
    offset += length + 1;
    left -= height;
  }
  return Infinity;
}

/** Cuts the runs after each word from offset `from` on, and lists those words' places. */
function markWords(sheet, from) {
  const words = [];
  let offset = 0;
  function cut({ style, text }) {
    const ends = [];
    for (const word of offset + text.length > from ? text.matchAll(WORD) : []) {
      if (offset + word.index < from) continue;
      ends.push(word.index + word[0].length);
      words.push({ start: offset + word.index, end: offset + ends.at(-1) });
    }
    offset += text.length;
    return { style, pieces: [0, ...ends].map((start, at) => text.slice(start, ends[at])) };
  }
  const blocks = sheet.blocks.map(({ kind, runs }) => {
    const block = { kind, runs: runs.map(cut) };
    offset += 1;
    return block;
  });
  return { words, input: { head: sheet.head, folio: sheet.folio, blocks } };
}

/** The offsets at which a sheet's pages start. Punctuation goes with the word that it touches. */
function pageStarts(text, words, firstPage, lastPage) {
  const starts = [0];
  words.forEach((word, at) => {
    while (firstPage + starts.length <= word.page) {
      const gapStart = words[at - 1]?.end ?? 0;
      const gap = text.slice(gapStart, word.start);
      const space = gap.includes('\n') ? gap.indexOf('\n') : gap.lastIndexOf(' ');
      starts.push(space < 0 ? word.start : gapStart + space + 1);
    }
  });
  while (firstPage + starts.length <= lastPage) starts.push(text.length);
  return starts;
}

function setSheets(sheets, height, marksFrom) {
  const marked = sheets.map((sheet, at) => markWords(sheet, marksFrom[at]));
  const inputs = marked.map(({ input }) => input);
  const { pdf, pageCount, landed } = compile(inputs, height);
  marked.flatMap(({ words }) => words).forEach((word, at) => (word.page = landed.words[at]));
  const spans = marked.map(({ words }, at) => ({
    words,
    firstPage: landed.sheets[at],
    lastPage: (landed.sheets[at + 1] ?? pageCount + 1) - 1,
  }));

  // Where a sheet broke before its first mark, the estimate was wrong: mark all of it and repeat.
  const brokeEarly = spans.map(
    ({ words, firstPage, lastPage }, at) =>
      marksFrom[at] > 0 && lastPage > firstPage && words[0]?.page !== firstPage,
  );
  if (!brokeEarly.includes(true)) return { pdf, spans };
  return setSheets(
    sheets,
    height,
    marksFrom.map((from, at) => (brokeEarly[at] ? 0 : from)),
  );
}

/** Typesets sheets. Returns the PDF and its pages, as `{ sheet, text, blocks }` that start there. */
export function paginate(sheets, height) {
  const room = textHeightOf(height) * SURELY_ON_FIRST_PAGE;
  const { pdf, spans } = setSheets(
    sheets,
    height,
    sheets.map((sheet) => offsetAt(sheet, room)),
  );
  const pages = sheets.flatMap((sheet, at) => {
    const text = sheetText(sheet);
    const starts = pageStarts(text, spans[at].words, spans[at].firstPage, spans[at].lastPage);
    const own = starts.map((start, page) => ({
      sheet,
      text: text.slice(start, starts[page + 1]).trim(),
      blocks: [],
    }));
    let [offset, page] = [0, 0];
    for (const block of sheet.blocks) {
      while (starts[page + 1] <= offset) page += 1;
      own[page].blocks.push(block);
      offset += textOf(block).length + 1;
    }
    return own;
  });
  return { pdf, pages };
}
