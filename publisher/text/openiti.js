import { createBlockMaker } from './blocks.js';
import { readLine } from './lines.js';
import { bodyOf } from './noise.js';
import { withoutNoteCalls } from './noteCalls.js';
import { withoutIntrusions } from './omissions.js';
import { plainVolumes } from './plainVolumes.js';
import { printedPages } from './printedPages.js';
import { markQuotations } from './quotations.js';
import { tidy } from './runs.js';
import { markTitles } from './unmarkedTitles.js';

/** A letter, a digit or an end of a quotation: what is never dropped. */
const SUBSTANCE = /[\p{L}\p{N}\ue000\ue001]/u;
const LONGEST_NAME = 60;

/** `47 - 2` or `(884) 1 -` is a hadith's number in the work, then in its chapter. */
const NUMBER_PAIR = /(?:(\d+) - (\d+)(?: -)?|\((\d{2,})\) (\d+) -) /g;
const RUN_IN_ENTRY = /(?<=\p{L}[^\p{L}\d\n]{0,6}(?:\(\d\)\.?)?) (?=\d+(?: \/ \d+)? -(?! ?باب))/gu;
const CHAPTER_AS_ENTRY = /\n### \$ - (?=باب )/g;
const BARE_CITATION = /\b\d{1,3}: \d{1,3}(?: - \d{1,3})?\b/g;

/** Sets apart the numbers that a transcription leaves among its words. */
function markNumbers(body, { runInEntries, bareCitations }) {
  const cited = bareCitations ? body.replace(BARE_CITATION, '[$&]') : body;
  if (!runInEntries) return cited;
  return cited
    .replace(CHAPTER_AS_ENTRY, '\n### || ')
    .replace(NUMBER_PAIR, '$1$3 / $2$4 - ')
    .replace(RUN_IN_ENTRY, '\n# ');
}

/** Joins to its paragraph a number or name that stands alone, and punctuation cut off from it. */
function joinFragments(lines) {
  const joined = [];
  lines.forEach((line, at) => {
    const previous = joined.at(-1);
    const opening = lines[at - 1]?.kind === 'entry' && previous;
    const standsAlone = opening && opening.text.length <= (opening.isMarked ? LONGEST_NAME : 0);
    if (line.kind !== 'paragraph') joined.push(line);
    else if (standsAlone) opening.text = tidy(`${opening.text} ${line.text}`);
    else if (SUBSTANCE.test(line.text)) joined.push(line);
    else if (previous?.kind === 'paragraph' && /\p{L}/u.test(previous.text.at(-1))) {
      previous.text += line.text;
    }
  });
  return joined.filter((line) => line.text || line.number);
}

const isProse = (line) => ['paragraph', 'entry'].includes(line?.kind);
const endsSentence = (line) => /[.:؟!…)\]»"\ue001]$/.test(line.text);

/**
 * Whether each page goes on with the paragraph that the one before it cut short. Sources that open
 * a paragraph after every page marker show it only by a sentence that has not ended.
 */
function continuations(pages, lines) {
  const paragraphs = lines.flat().filter(isProse);
  const isPunctuated = paragraphs.filter(endsSentence).length > paragraphs.length / 2;
  return lines.map(([first], at) => {
    const last = lines[at - 1]?.at(-1);
    if (first?.kind !== 'paragraph' || !isProse(last)) return false;
    if (pages[at].volume !== pages[at - 1].volume) return false;
    return /^[^\n]*\p{L}/u.test(pages[at].text) || (isPunctuated && !endsSentence(last));
  });
}

/**
 * Reads an OpenITI mARkdown file as volumes `{ number, sheets }`. A sheet `{ label, blocks }` is a
 * printed page, or a chapter where the source marks no pages.
 */
export function readOpeniti(source, { category, markup = {} }) {
  const body = markTitles(withoutIntrusions(bodyOf(source, markup), markup), markup);
  const pages = printedPages(markQuotations(markNumbers(body, markup), markup));
  const lines = withoutNoteCalls(pages.map((page) => page.text)).map((text) =>
    joinFragments(
      text
        .split('\n')
        .flatMap((line) => readLine(line, markup))
        .filter((line) => line.text || line.kind === 'entry'),
    ),
  );
  const toBlock = createBlockMaker(lines.flat(), { category, markup });
  if (pages.length === 1) return plainVolumes(lines[0].map(toBlock));

  const continues = continuations(pages, lines);
  const volumes = new Map();
  pages.forEach(({ volume, page }, at) => {
    if (lines[at].length === 0) return;
    const number = markup.volumeOrder?.[volume - 1] ?? volume;
    if (!volumes.has(number)) volumes.set(number, { number, sheets: [] });
    const blocks = lines[at].map(toBlock);
    if (continues[at] && blocks[0].listings.length === 0) blocks[0].continues = true;
    volumes.get(number).sheets.push({ label: page && String(page), blocks });
  });
  return [...volumes.values()];
}
