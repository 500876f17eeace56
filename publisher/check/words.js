import { withoutLeftOut } from './leftOut.js';
import { sahihText, thaqalaynText } from './numberedSources.js';

// The rules here are written apart from the parser on purpose: they are what it is checked against.

const ARABIC_WORD = /[\u0621-\u065f\u066e-\u06d3]+/g;
const MARKUP =
  /[#$%&*<=>@\\^_{|}~¬¶\p{Co}]|PageV|NoteV|\bms[\d٠-٩]|AUTO|CHECK|EDITOR|PARATEXT|http|span|HAD|QUR/u;

const arabicWords = (text) => text.match(ARABIC_WORD) ?? [];

function openitiText([bytes], markup) {
  const { startsAfter = '#META#Header#End#', endsBefore, editorEndsAt } = markup;
  const source = bytes.toString();
  let inEditor = false;
  const lines = source
    .slice(source.indexOf(startsAfter), endsBefore && source.indexOf(endsBefore))
    .split('\n')
    .filter((line) => {
      if (line.startsWith('###')) inEditor = line.includes('|EDITOR|');
      if (editorEndsAt && line.includes(editorEndsAt)) inEditor = false;
      return !inEditor;
    });
  // A link's address and tooltip hold Arabic words that are not the book's.
  return withoutLeftOut(lines.join(' ').replace(/<a\b[^<>]*>/g, ' '), markup);
}

const SOURCE_TEXTS = {
  openiti: openitiText,
  sunnahApp: sahihText,
  thaqalaynHadith: thaqalaynText,
  thaqalaynNahj: thaqalaynText,
};

/** The words of a work's source that must be published, in order. */
export const wordsToPublish = (work, sources) =>
  arabicWords(SOURCE_TEXTS[work.collection](sources, work.markup ?? {}));

/** Throws unless `text` has exactly the `expected` words, in order, and no markup. */
export function checkWords(expected, text) {
  const found = arabicWords(text);
  const longer = found.length > expected.length ? found : expected;
  const at = longer.findIndex((_, place) => found[place] !== expected[place]);
  if (at >= 0) {
    const near = (words) => words.slice(Math.max(0, at - 3), at + 4).join(' ');
    throw new Error(`word ${at + 1} is "${near(found)}" where the source has "${near(expected)}"`);
  }
  const markup = MARKUP.exec(text);
  if (markup) throw new Error(`markup is left: "${text.slice(markup.index, markup.index + 30)}"`);
}
