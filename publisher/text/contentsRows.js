import { blocksOf, mapBlocks } from './passages.js';
import { STAR, textOf } from './runs.js';
import { isNameless, openingWords } from './titles.js';

const unvowelled = (text) => text.replace(/\p{M}/gu, '');

/** A hadith's own words follow its chain of narrators, whose end some sources mark with a star. */
const CHAIN =
  /^\P{L}*و?(?:حدثن|أخبرن|أنبأن|نا |ثنا |عن |[^:]{0,60}، عن |[^:]{0,90} عن [^:]{0,60} عن )/u;
const CHAIN_END = new RegExp(
  `${STAR}|عليه و(?:آله و)?سلم|عليهم?ا? السلام|رضي الله عنه[ما]{0,2}(?![ ،-]+عن )`,
);
const LAST_LINK = /^.*(?:^| )(?:حدثن[اي]|أخبرن[اي]|عن) .*?(?= (?:قالت?|يقول|أنه?ا?)[: ])/;
const SAID = /^(?:\P{L}*(?:أنه )?(?:قالت?|يقول)(?!\p{L}))*[^\p{L}﴿«(]*/u;
const LONGEST_CHAIN = 400;

function afterChain(text) {
  if (!CHAIN.test(text)) return text;
  const head = text.slice(0, LONGEST_CHAIN);
  if (head.includes(STAR)) return text.slice(head.indexOf(STAR) + 1).trim();
  const end = CHAIN_END.exec(head) ?? LAST_LINK.exec(head);
  return (end && text.slice(end.index + end[0].length).replace(SAID, '')) || text;
}

/** The number that a block opens with, if any, and the first words that tell it from others. */
export function openingOf(block) {
  const [, number = '', rest] = /^((?:[٠-٩]+[a-z]*،? )+)?(?:٭ )?([^]*)/.exec(
    unvowelled(textOf(block)),
  );
  const text = afterChain(rest.replace(/^بسم الله الرحمن الرحيم\P{L}+(?=\p{L})/u, ''));
  const words = openingWords(text).replace(/[ ،:.؛٭-]+$/, '');
  return `${number}${words}${text.length > words.length + 1 ? '…' : ''}`;
}

/** Adds to each contents row that says nothing the number and opening words of what it leads to. */
export function withTellingRows(volumes) {
  const blocks = blocksOf(volumes);
  return mapBlocks(volumes, (block, at) => {
    const next = blocks[at + 1];
    if (!block.listings?.length || !next) return block;
    const told = (row) =>
      isNameless(unvowelled(row.title)) && /\p{L}/u.test(textOf(next))
        ? { ...row, title: `${row.title.replace(/[ :.،…]+$/, '')}: ${openingOf(next)}` }
        : row;
    return { ...block, listings: block.listings.map(told) };
  });
}
