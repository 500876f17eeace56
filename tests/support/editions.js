// A made-up collection in two editions. Its reports share a few long chains, as hadith do.
import { toArabicDigits } from '../../src/utils/text/digits.js';

const LETTERS = [...'بتثجحخدذرزسشصضطظعغفقكلمن'];

function wordOf(seed) {
  const number = (seed * 7919) % LETTERS.length ** 4;
  return [0, 1, 2, 3]
    .map((place) => LETTERS[Math.floor(number / LETTERS.length ** place) % LETTERS.length])
    .join('');
}

const wordsFrom = (seed, length) => Array.from({ length }, (_, at) => wordOf(seed + at));

/** The words that only report `number` has. */
export const storyOf = (number) => wordsFrom(1000 + number * 50, 40).join(' ');

const reportOf = (number) => `${wordsFrom((number % 3) * 50, 35).join(' ')} ${storyOf(number)}`;

const numbersFrom = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** A first-version index with no printed pages: a title page, then three reports to a page. */
export function firstEdition(first, last) {
  const lines = numbersFrom(first, last).map((number, at) => `${at + 1} ${reportOf(number)}`);
  const pages = ['صفحة العنوان'];
  while (lines.length > 0) pages.push(lines.splice(0, 3).join('\n'));
  const index = { version: 1, labels: pages.map(() => null), contents: [], pages };
  return { pageCount: pages.length, index };
}

/** From another source: vowelled, renumbered, with headings and a variant in each chain. */
export function secondEdition(first, last) {
  const block = (kind, ...runs) => ({ kind, runs, continues: false });
  const plain = (text) => ({ style: 'plain', text });
  function pageOf(number) {
    const words = reportOf(number).replaceAll('ب', 'بَ').split(' ');
    words.splice(9, 1, 'قال،', 'أخبرنا');
    const entry = block(
      'vowelled',
      { style: 'ornament', text: `${toArabicDigits(number)} ` },
      plain(words.join(' ')),
    );
    const anchors = [{ type: 'number', from: number, to: number, label: String(number) }];
    return [
      block('heading', plain(`باب ${wordsFrom(90_000 + number * 9, 6).join(' ')}`)),
      { ...entry, anchors },
    ];
  }
  const pages = [
    [block('bookTitle', plain('الطبعة الثانية'))],
    ...numbersFrom(first, last).map(pageOf),
  ];
  const index = { labels: pages.map(() => null), contents: [], pages };
  return { pageCount: pages.length, index };
}
