// A book of made-up prose with a second-version index, for the text view.

const WORDS = ['البَيْتُ', 'المَدْرَسَةُ', 'الطَّرِيقُ', 'السُّوقُ', 'النَّهْرُ', 'الحَدِيقَةُ', 'المَدِينَةُ'];

const plain = (text) => ({ style: 'plain', text });

/** Every third word is `<page>-<block>-<word>`, so that any line says where it is. */
function prose(page, block, length) {
  const wordAt = (at) => (at % 3 ? WORDS[(page + at) % WORDS.length] : `ص${page}ف${block}ك${at}`);
  return Array.from({ length }, (_, at) => wordAt(at)).join(' ');
}

/** The `[page, block, word]` of each tag in `text`. */
export const tagsIn = (text) =>
  Array.from(text.matchAll(/ص(\d+)ف(\d+)ك(\d+)/g), (match) => match.slice(1).map(Number));

export const RARE_PHRASE = 'مَاءُ البِئْرِ العَذْبُ';

/**
 * Each page ends a paragraph from the page before, and opens a numbered entry. Two pages make a
 * printed page, every tenth has a heading and `RARE_PHRASE`, and no number ends in 13.
 */
export function textVolume({ pageCount, firstNumber = 1, isPrinted = true }) {
  const numbers = Array.from({ length: pageCount }, (_, at) => at + 1);
  function blocksOf(page) {
    const number = firstNumber + page - 1;
    const anchor = { type: 'number', from: number, to: number, label: String(number) };
    const isTenth = page % 10 === 0;
    const entry = [prose(page, 1, 50), isTenth && RARE_PHRASE, prose(page, 2, 6)].filter(Boolean);
    return [
      { kind: 'paragraph', runs: [plain(prose(page, 0, 30))], continues: page > 1 },
      ...(isTenth ? [{ kind: 'heading', runs: [plain(`باب ${page}`)], continues: false }] : []),
      {
        kind: 'entry',
        runs: [{ style: 'ornament', text: `${number} - ` }, plain(entry.join(' '))],
        continues: false,
        ...(number % 100 !== 13 && { anchors: [anchor] }),
      },
    ];
  }
  const index = {
    labels: numbers.map((page) => (isPrinted ? String(Math.ceil(page / 2)) : null)),
    contents: numbers
      .filter((page) => page % 10 === 0)
      .map((page) => ({ title: `باب ${page}`, page, level: 1 })),
    pages: numbers.map(blocksOf),
  };
  return { pageCount, index };
}

/** Its entries run from 1 to 120 in the first volume, and from 121 to 150 in the second. */
export const TEXT_BOOK = {
  id: 'prose',
  volumes: [textVolume({ pageCount: 120 }), textVolume({ pageCount: 30, firstNumber: 121 })],
};
