import { toArabicDigits } from '../../src/utils/text/digits.js';
import { markQuotations } from './quotations.js';
import { createRunCutter, STAR, textOf, tidy } from './runs.js';

// Tags, direction marks and line ends, and what is left of lost images, escapes and Latin typing.
const NOISE = /<[^<>]*>|&gt;|[\p{C}\ufffc\\a-z]/gu;
const PARAGRAPH_BREAK = /<p>|<br ?\/?>|\\n/;

export const withoutVowels = (text) => text.replace(/\p{M}/gu, '');

/** A pattern for any of these words, however they are vowelled. */
const anyOf = (words) => `(?:${words.replace(/\S/g, '$&\\p{M}*').replaceAll(' ', '|')})`;
const word = (words) => String.raw`(?<![\p{L}\p{M}])${anyOf(words)}(?![\p{L}\p{M}])`;

const BEFORE_NAME = word(
  'عن وعن من أن سمع سمعت قال وقال يعني وهو هو حدثنا وحدثنا حدثناه وحدثناه حدثني وحدثني أخبرنا أخبرني',
);
const AFTER_NAME = word('عن أن أنه قال قالا يقول يحدث حدثنا حدثني أخبرنا');

/** The source's commas close a narrator's name, and hundreds of them fall before its end. */
const COMMA_IN_NAME = new RegExp(
  [
    `،(?= ${word('بن بنت')})`,
    `(?<=${word('بن أبو وأبو أبا')})،`,
    String.raw`(?<=${word('عبد وعبد عبيد وعبيد')})،(?= ${anyOf('ال رب')})`,
    `(?<!${BEFORE_NAME} ${word('أبي')})(?<=${word('أبي')})،(?= ${anyOf('ال')})`,
    `(?<=${word('وابن')}|(?:${BEFORE_NAME}|[،-]) ${word('ابن أم')})،(?! ${AFTER_NAME})`,
    `(?<=${word('عن وعن بن ابن وابن أبيه')} ${word('أبي')}|${word('بنت')})،(?! ${AFTER_NAME})`,
  ].join('|'),
  'gu',
);

function runsOf(paragraph) {
  const text = markQuotations(paragraph.replace(NOISE, ' ')).replace(/[{}﴿﴾]/g, ' ');
  return createRunCutter()(tidy(text.replaceAll('*', ` ${STAR} `)).replace(COMMA_IN_NAME, ''));
}

const hasWords = (block) => /\p{L}/u.test(textOf(block));

/** The blocks of a passage of a vowelled source, which may be null. */
export const passageBlocks = (passage) =>
  (passage ?? '')
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => ({ kind: 'vowelled', runs: runsOf(paragraph), listings: [] }))
    .filter(hasWords);

/** The blocks of a hadith or saying. The first opens with the label of its `anchors`. */
export function numberedBlocks(passage, anchors) {
  const [opening, ...rest] = passageBlocks(passage);
  const number = { style: 'ornament', text: `${toArabicDigits(tidy(anchors[0].label))} ` };
  return [{ ...opening, runs: [number, ...opening.runs], anchors }, ...rest];
}

/** A heading that is listed in the contents, or no block if the source gives no title. */
export function headingBlocks(title, { depth, number }) {
  const runs = runsOf(title ?? '');
  if (!hasWords({ runs })) return [];
  if (number) runs.unshift({ style: 'plain', text: `${toArabicDigits(number)} - ` });
  return [{ kind: 'heading', runs, listings: [{ title: withoutVowels(textOf({ runs })), depth }] }];
}
