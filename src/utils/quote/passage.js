// A passage is the hadith, entry or paragraph round a block, whole across pages:
// `{ text, parts, number, whole, paragraph, range }`. Each part, `{ page, block, start, length }`, says
// which block gave a stretch of `text`. `number` is its anchor, if it has one. The rest are ranges,
// `{ from, to }`: all its words, those of the paragraph asked for, and the one to offer first.
// Here a block carries its `page` and its position, `block`.
import { numberAnchorOf } from '../reader/anchors.js';
import { placeOf } from '../reader/textRows.js';
import { blockText } from '../volumeIndex/blocks.js';

const TITLES = ['bookTitle', 'byline', 'chapter', 'heading', 'ayahTitle', 'divider'];
/** Paragraphs further than this from a number are not taken to fall under it. */
const MOST_ENTRY_PAGES = 30;
/** A paragraph inside a longer entry is offered alone. */
const LONGEST_OFFERED_WHOLE = 3000;

const DIGIT = /[\d\u0660-\u0669]/;
const OPENS_WITH_NUMBER = new RegExp(`^[([]?\\s?${DIGIT.source}`);
const OPENS_ANEW = new RegExp(`${OPENS_WITH_NUMBER.source}|^(٭|باب |كتاب )`);
const ENDS_SENTENCE = /[.!?؟۔][\s\u200f"»”)\]]*$/;

export const isTitle = ({ kind }) => TITLES.includes(kind);

const opensEntry = (block) =>
  !block.continues &&
  Boolean(
    numberAnchorOf(block) || block.kind === 'entry' || OPENS_WITH_NUMBER.test(blockText(block)),
  );

async function blockAt(index, page, block) {
  const blocks = await index.blocksOf(page);
  const at = block < 0 ? blocks.length - 1 : block;
  return blocks[at] && { ...blocks[at], page, block: at };
}

const previousOf = (index, { page, block }) =>
  blockAt(index, block > 0 ? page : page - 1, block - 1);

const nextOf = async (index, { page, block }) =>
  (await blockAt(index, page, block + 1)) ?? blockAt(index, page + 1, 0);

/** The first version of the index does not say what runs on, so an unfinished sentence tells. */
function runsOn(index, before, after) {
  if (after.continues || after.kind === 'verseClosing') return true;
  const isPageBreak = index.version === 1 && after.block === 0;
  return (
    isPageBreak && !ENDS_SENTENCE.test(blockText(before)) && !OPENS_ANEW.test(blockText(after))
  );
}

/** `blocks` with their neighbours on each side, for as long as `joins(before, after)`. */
async function widen(index, blocks, joins) {
  const all = [...blocks];
  for (let before; (before = await previousOf(index, all[0])) && joins(before, all[0]);) {
    all.unshift(before);
  }
  for (let after; (after = await nextOf(index, all.at(-1))) && joins(all.at(-1), after);) {
    all.push(after);
  }
  return all;
}

/** The entry that the `paragraph` opens or falls under, or else the paragraph alone. */
async function entryOf(index, paragraph) {
  const isFar = ({ page }) => Math.abs(page - paragraph[0].page) > MOST_ENTRY_PAGES;
  const belongs = (before, after) =>
    runsOn(index, before, after) ||
    !(opensEntry(after) || isTitle(after) || isFar(before) || isFar(after));
  const blocks = await widen(index, paragraph, belongs);
  const isEntry = isTitle(blocks[0]) ? numberAnchorOf(blocks[0]) : opensEntry(blocks[0]);
  const isCut = Math.abs(blocks.at(-1).page - paragraph[0].page) >= MOST_ENTRY_PAGES;
  return isEntry && !isCut ? blocks : paragraph;
}

/** The length of a number that the citation gives, or of a mere sign, at the head of a block. */
function leadOf(block) {
  const [{ style, text } = {}] = block.runs;
  const isLead = style === 'ornament' && block.runs.length > 1 && !text.includes('﴿');
  return isLead && (numberAnchorOf(block) || !DIGIT.test(text)) ? text.length : 0;
}

/** The passage round the block `{ page, block }` of an open index, or null if there is no such block. */
export async function passageAt(index, { page, block }) {
  const asked = await blockAt(index, page, block);
  if (!asked) return null;
  const paragraphBlocks = await widen(index, [asked], (a, b) => runsOn(index, a, b));
  // The first version knows no headings, and so cannot tell where an entry ends.
  const blocks = index.version === 1 ? paragraphBlocks : await entryOf(index, paragraphBlocks);
  let text = '';
  const parts = blocks.map((each, at) => {
    const isSameLine = each.continues || index.version === 1;
    const start = at === 0 ? 0 : (text += isSameLine ? ' ' : '\n').length;
    text += blockText(each);
    return { page: each.page, block: each.block, start, length: text.length - start };
  });
  const partOf = (wanted) => parts[blocks.indexOf(wanted)];
  const whole = { from: leadOf(blocks[0]), to: text.length };
  const [first, last] = [partOf(paragraphBlocks[0]), partOf(paragraphBlocks.at(-1))];
  const paragraph = { from: Math.max(first.start, whole.from), to: last.start + last.length };
  const isOfferedWhole = first.start === 0 || text.length <= LONGEST_OFFERED_WHOLE;
  const range = isOfferedWhole ? whole : paragraph;
  return { text, parts, number: numberAnchorOf(blocks[0]), whole, paragraph, range };
}

/** The blocks of a page that each lead to a passage, as `{ block, text }`: no titles, and a verse once. */
export const passagesOn = (blocks) =>
  blocks.flatMap((each, block) => {
    const isRest = each.kind === 'verseClosing' && block > 0;
    return isRest || (isTitle(each) && !numberAnchorOf(each))
      ? []
      : { block, text: blockText(each) };
  });

/** The words of a range of `text`, each as a range. */
export const wordRanges = (text, { from, to }) =>
  Array.from(text.slice(from, to).matchAll(/\S+/g), ({ index, 0: word }) => ({
    from: from + index,
    to: from + index + word.length,
  }));

/** At most `length` characters of `text`, cut after a word. */
export const openingOf = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/\s+\S*$/, '')}…`;

/** The places, `{ page, block, offset }`, where a range of a passage starts and ends. */
export const endsOf = (passage, { from, to }) => ({
  start: placeOf({ row: passage, at: from }),
  end: placeOf({ row: passage, at: to }),
});

/** The range of a passage between two places, or null unless it holds both. */
export function rangeOf({ parts, whole }, { start, end }) {
  const [from, to] = [start, end].map(
    ({ page, block, offset }) =>
      parts.find((part) => part.page === page && part.block === block)?.start + offset,
  );
  return from < to ? { from: Math.max(from, whole.from), to: Math.min(to, whole.to) } : null;
}

/** The `picked` range after a tap on a `word`: the first tap starts it, and later ones move its nearer end. */
export function pickWord(picked, word) {
  if (!picked) return word;
  if (word.from === picked.from && word.to === picked.to) return undefined;
  const isNearerStart = word.from - picked.from < picked.to - word.to;
  return isNearerStart ? { from: word.from, to: picked.to } : { from: picked.from, to: word.to };
}
