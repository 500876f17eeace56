import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeOfPages,
  loadLanding,
  loadPage,
  marksOf,
} from '../../../src/utils/reader/textPages.js';
import { piecesOf, placeOf, shownOffset, spotOf } from '../../../src/utils/reader/textRows.js';
import { blockText } from '../../../src/utils/volumeIndex/blocks.js';

const SCREENFUL = { lines: 5, letters: 10 };

const word = fc.constantFrom('بَيْتٌ', 'نَهْر', 'سوق', 'هٰذَا', 'road', '١٢');
const run = fc.record({
  style: fc.constantFrom('plain', 'quran', 'ornament'),
  text: fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' ')),
});
const runs = fc.array(run, { minLength: 1, maxLength: 3 });
const page = fc.record({
  blocks: fc.oneof(fc.array(runs, { maxLength: 3 }), fc.tuple(runs)),
  continues: fc.oneof(fc.boolean(), fc.constant(true)),
  label: fc.constantFrom(null, null, null, '1', '2'),
});

const indexOf = (pages) => ({
  pageCount: pages.length,
  labels: pages.map(({ label }) => label),
  blocksOf: async (number) =>
    (pages[number - 1]?.blocks ?? []).map((blockRuns, at) => ({
      kind: 'paragraph',
      runs: blockRuns,
      continues: at === 0 && pages[number - 1].continues,
    })),
});

const index = fc.array(page, { minLength: 1, maxLength: 14 }).map(indexOf);
const pagesOf = ({ pageCount }) => Array.from({ length: pageCount }, (_, at) => at + 1);
const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 1, numRuns: 200 });
const shown = (row, options) => blockText({ runs: piecesOf(row, options) });

async function allRows(book) {
  const pages = await Promise.all(pagesOf(book).map((number) => loadPage({ index: book }, number)));
  return pages.flatMap(({ rows }) => rows);
}

test('the rows hold exactly the words of each page, once and in order', () =>
  check(index, async (book) => {
    const held = (await allRows(book)).flatMap((row) => {
      const text = shown(row, { showsVowels: true });
      const parts = row.parts.map(({ page: number, start, length }) => [
        number,
        text.substr(start, length),
      ]);
      assert.equal(parts.map(([, part]) => part).join(' '), text);
      return row.kind === 'blank' ? [] : parts;
    });
    const printed = [];
    for (const number of pagesOf(book)) {
      printed.push(...(await book.blocksOf(number)).map((block) => [number, blockText(block)]));
    }
    assert.deepEqual(held, printed);
  }));

test('each printed page is marked once, on the row that opens it', () =>
  check(index, async (book) => {
    const marks = (await allRows(book)).filter(({ label }) => label);
    const begins = (number) =>
      book.labels[number - 1] && book.labels[number - 1] !== book.labels[number - 2];
    assert.deepEqual(
      marks.map(({ key }) => key),
      pagesOf(book)
        .filter(begins)
        .map((number) => `${number}/0`),
    );
  }));

test('a landing finds any place, and puts a line that the page lacks at its top', () =>
  check(index, fc.nat(), fc.nat(3), fc.nat(), async (book, at, block, far) => {
    const number = 1 + (at % book.pageCount);
    const held = (await book.blocksOf(number))[block];
    const line = { block, offset: held ? far % blockText(held).length : far };
    const { place, spot } = await loadLanding({ index: book }, { page: number, line }, SCREENFUL);
    assert.deepEqual(place, { page: number, ...(held ? line : { block: 0, offset: 0 }) });
    assert.deepEqual(placeOf(spotOf(await allRows(book), place)), placeOf(spot));
  }));

test('hiding vowels and marking ranges change no letter, and the Quran keeps its marks', () =>
  check(runs, fc.nat(40), fc.nat(40), async (blockRuns, from, length) => {
    const [row] = await allRows(indexOf([{ blocks: [blockRuns], label: null }]));
    const [start, end] = [from, from + length].map((offset) => ({ page: 1, block: 0, offset }));
    const marks = marksOf(row, [{ start, end }]);
    const pieces = piecesOf(row, { showsVowels: true, marks });
    assert.equal(blockText({ runs: pieces }), row.text);
    assert.equal(
      blockText({ runs: pieces.filter(({ mark }) => mark) }),
      row.text.substr(from, length),
    );

    const bare = blockRuns.map(({ style, text }) =>
      style === 'quran' ? text : text.replace(/[ً-ْ]/g, ''),
    );
    assert.equal(shown(row, { showsVowels: false, marks }), bare.join(''));
    if (/\p{L}/u.test(row.text[from] ?? '')) {
      assert.equal(bare.join('')[shownOffset(row, from, false)], row.text[from]);
    }
  }));

test('a paragraph as long as the book is read a few pages at a time', async () => {
  const book = indexOf(
    Array(15_000).fill({
      blocks: [[{ style: 'plain', text: 'a b' }]],
      continues: true,
      label: null,
    }),
  );
  const read = new Set();
  const watched = { ...book, blocksOf: (number) => read.add(number) && book.blocksOf(number) };
  await loadLanding({ index: watched }, { page: 9003 }, { lines: 1, letters: 3 });
  assert.ok(read.size <= 10);
});

test('pages are added and dropped until there is text to spare on both sides, and then left alone', () => {
  const heights = fc.array(fc.constantFrom(0, 60, 700, 9000), { minLength: 40, maxLength: 40 });
  const property = fc.property(heights, fc.nat(38), fc.nat(38), (drawn, from, count) => {
    const tops = [0];
    const pages = [60, ...drawn].map((height, at) => {
      tops.push(tops[at] + height);
      return { page: at + 1, rows: height ? [{ top: tops[at], bottom: tops[at + 1] }] : [] };
    });
    const view = {
      height: 800,
      pageCount: 41,
      topOf: (row) => row.top,
      bottomOf: (row) => row.bottom,
    };
    const first = pages.findLastIndex(({ rows }, at) => at <= from && rows.length > 0);
    let held = pages.slice(first, first + 1 + count);
    for (let step = 0; step < 90; step++) {
      const { add, keep } = changeOfPages(held, { ...view, top: tops[first] });
      if (!add && !keep) return assert.ok(held.includes(pages[first]));
      held = keep ?? [...held, pages[add - 1]].sort((a, b) => a.page - b.page);
    }
    return assert.fail('It never came to rest.');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
