import { openingOf } from './contentsRows.js';
import { numberAnchor } from './numbers.js';
import { textOf } from './runs.js';
import { headingBlocks, numberedBlocks, passageBlocks, withoutVowels } from './vowelled.js';

/** The parts of Nahj al-Balagha by their `categoryId`. The source names them only in English. */
const PARTS = {
  1: { series: 'sermon', title: 'الخطب', isTitled: true },
  2: { series: 'letter', title: 'الكتب والرسائل', isTitled: true },
  3: { series: 'saying', title: 'الحكم' },
};
/** A longer opening paragraph tells the occasion as well. */
const LONGEST_TITLE = 160;
/** A stray dash, or the number that a saying repeats, sometimes wrongly. */
const BEFORE_TEXT = /^\P{L}*?(?:-|\p{Nd}\.)/u;

const placeOf = (record) => record.URL.split('/').slice(-3).map(Number);

function inOrder(records) {
  return records.toSorted((a, b) => {
    const [first, second] = [placeOf(a), placeOf(b)];
    return first.map((step, at) => step - second[at]).find(Boolean) ?? 0;
  });
}

/** An untitled hadith or saying, listed by its number. */
function itemBlocks(text, anchor, titleOf = (block) => withoutVowels(textOf(block))) {
  const [opening, ...rest] = numberedBlocks(text.replace(BEFORE_TEXT, ''), [anchor]);
  const title = titleOf(opening);
  return [{ ...opening, listings: [{ title, depth: 2, isItem: true }] }, ...rest];
}

function titledBlocks(text, anchor) {
  if (withoutVowels(text).length > LONGEST_TITLE) return itemBlocks(text, anchor);
  const [heading] = headingBlocks(text, { depth: 2, number: anchor.from });
  return [{ ...heading, anchors: [anchor] }];
}

/** Reads a book of Thaqalayn whose records are its hadith, as one volume. */
export function readNumberedHadiths(source) {
  const blocks = inOrder(JSON.parse(source)).flatMap(({ arabicText }, at) =>
    itemBlocks(arabicText, numberAnchor(at + 1), openingOf),
  );
  return [{ number: 1, sheets: [{ label: null, blocks }] }];
}

/** Reads Thaqalayn's Nahj al-Balagha, whose records are paragraphs, as one volume. */
export function readNahj(source) {
  const records = inOrder(JSON.parse(source).hadiths);
  const sheets = Object.entries(PARTS).map(([id, { series, title, isTitled }]) => {
    const blocks = records
      .filter((record) => record.categoryId === id)
      .flatMap(({ arabicText, chapterInCategoryId: number }, at, part) => {
        if (number === part[at - 1]?.chapterInCategoryId) return passageBlocks(arabicText);
        const open = isTitled ? titledBlocks : itemBlocks;
        return open(arabicText, numberAnchor(Number(number), series));
      });
    blocks[0].listings.unshift({ title, depth: 1 });
    return { label: null, blocks };
  });
  return [{ number: 1, sheets }];
}
