import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openIndexBytes } from '../../../publisher/readIndex.js';
import { translate } from '../../../src/i18n/translate.js';
import { citationOf, locatorOf, locatorOfPage } from '../../../src/utils/quote/citation.js';
import {
  endsOf,
  openingOf,
  passageAt,
  passagesOn,
  pickWord,
  rangeOf,
  wordRanges,
} from '../../../src/utils/quote/passage.js';
import { blockText } from '../../../src/utils/volumeIndex/blocks.js';
import { encodeIndex } from '../../../src/utils/volumeIndex/encode.js';
import {
  LAST_ENTRY,
  LONG_ENTRY,
  NUMBERED_BOOK,
  PRINTED_BOOK,
  REMARK,
  SHORT_ENTRY,
} from '../../support/quotedBooks.js';
import { textVolume } from '../../support/textBook.js';

async function sourceOf(content) {
  const index = await openIndexBytes(
    content.version ? Buffer.from(JSON.stringify(content)) : encodeIndex(content),
  );
  return { index, labels: content.labels, contents: content.contents };
}

/** The words and the citation that a press on a block gives. */
async function quote(book, page, block, scope = 'range') {
  const source = await sourceOf(book.volumes[0].index);
  const passage = await passageAt(source.index, { page, block });
  const range = passage[scope];
  const locator = await locatorOf(source, { ...endsOf(passage, range), number: passage.number });
  const t = (key, values) => translate('en', key, values);
  const cited = { book, volume: { number: 1 }, names: { author: 'Author', title: 'Title' } };
  return [passage.text.slice(range.from, range.to), citationOf(t, cited, locator)];
}

test('any part of an entry gives all of it, with its printed pages and number', async () => {
  for (const [page, block] of [
    [2, 4],
    [3, 0],
    [4, 0],
    [4, 1],
  ]) {
    assert.deepEqual(await quote(PRINTED_BOOK, page, block), [
      `${LONG_ENTRY}\n${REMARK}`,
      'Author, Title, Beirut, 1990, vol. 1, pp. 7–8, no. 12',
    ]);
  }
  assert.deepEqual(await quote(PRINTED_BOOK, 4, 1, 'paragraph'), [
    REMARK,
    'Author, Title, Beirut, 1990, vol. 1, p. 8, no. 12',
  ]);
});

test('with no printed pages, each entry is cited by the chapter that it is under', async () => {
  assert.deepEqual(await quote(NUMBERED_BOOK, 2, 2), [
    SHORT_ENTRY,
    'Author, Title, كتاب الأسواق, ١ - باب القراءة, no. 11',
  ]);
  assert.equal(
    (await quote(NUMBERED_BOOK, 4, 1, 'paragraph'))[1],
    'Author, Title, كتاب الأسواق, ٢ - باب الجيران, no. 12',
  );
  assert.deepEqual(await quote(NUMBERED_BOOK, 4, 3), [
    LAST_ENTRY,
    'Author, Title, كتاب الأسواق, ٣ - باب, no. 13',
  ]);
});

test('a page with no printed number is cited by all its numbers, and the chapters that they share', async () => {
  const source = await sourceOf(NUMBERED_BOOK.volumes[0].index);
  async function cited(page) {
    const { chapters, number, filePages } = await locatorOfPage(
      source,
      page,
      passagesOn(await source.index.blocksOf(page)),
    );
    return [...chapters, number?.label, filePages].filter(Boolean);
  }
  assert.deepEqual(await cited(1), []);
  assert.deepEqual(await cited(2), ['كتاب الأسواق', '11–12']);
  assert.deepEqual(await cited(3), ['كتاب الأسواق', '٢ - باب الجيران', '12']);
});

test('what follows a heading has no number, and a verse has both its halves', async () => {
  assert.deepEqual(await quote(NUMBERED_BOOK, 5, 3), [
    'صدر البيت\nعجز البيت',
    'Author, Title, كتاب الأسواق, ٤ - باب الشعر',
  ]);
});

test('in an index of version 1, an unfinished sentence runs on over the page', async () => {
  const pages = ['أول.\n٥ قال الرجل', 'لجاره: مرحبا.\n٦ ثم مضى', '٧ وعاد.'];
  const book = {
    volumes: [{ index: { version: 1, labels: ['1', '2', '3'], contents: [], pages } }],
  };
  assert.deepEqual(await quote(book, 2, 0), [
    '٥ قال الرجل لجاره: مرحبا.',
    'Author, Title, pp. 1–2',
  ]);
  assert.equal((await quote(book, 2, 1))[0], '٦ ثم مضى');
});

test('any words that are picked are exactly those of the pages that they are cited from', async () => {
  const { index } = await sourceOf(textVolume({ pageCount: 12 }).index);
  const taps = fc.array(fc.nat(), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.integer({ min: 2, max: 12 }), taps, async (page, tapped) => {
    const passage = await passageAt(index, { page, block: 0 });
    const words = wordRanges(passage.text, passage.whole);
    const range = tapped.reduce(
      (picked, at) => pickWord(picked, words[at % words.length]),
      undefined,
    );
    fc.pre(Boolean(range));
    const { start, end } = endsOf(passage, range);
    const textAt = async (place) => blockText((await index.blocksOf(place.page))[place.block]);
    const printed =
      start.page === end.page
        ? (await textAt(start)).slice(start.offset, end.offset)
        : `${(await textAt(start)).slice(start.offset)} ${(await textAt(end)).slice(0, end.offset)}`;
    assert.equal(passage.text.slice(range.from, range.to), printed);
    assert.deepEqual(rangeOf(passage, { start, end }), range);
  });
  await fc.assert(property, { seed: 1702, numRuns: 200 });
});

test('an opening is cut after a word, within its length', () => {
  assert.deepEqual(
    [openingOf('one two three', 13), openingOf('one two three', 10)],
    ['one two three', 'one two…'],
  );
});
