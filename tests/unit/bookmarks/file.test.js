import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { readBookmarksFile, writeBookmarksFile } from '../../../src/utils/bookmarks/file.js';
import { mergeBookmarks } from '../../../src/utils/bookmarks/merge.js';
import { recordSchema } from '../../../src/utils/bookmarks/record.js';
import { ayahsRecord, bookmarksRecord, unlistedVolume } from '../../support/bookmarks.js';

const recordsOf = (marks) => ({ 'book-1': bookmarksRecord(unlistedVolume('book'), marks) });

function importInto(records, text) {
  const { changed, count } = mergeBookmarks(records, readBookmarksFile(text), Date.now());
  changed.forEach((record) => v.assert(recordSchema, record));
  return { records: { ...records, ...Object.fromEntries(changed) }, count };
}

const marksOf = (records) => records['book-1']?.marks ?? [];
const SAMPLE = writeBookmarksFile({
  ...recordsOf([
    { page: 64, label: '49', note: 'باب "المياه"\n\ufffd 😀' },
    {
      page: 64,
      line: { block: 2, offset: 7 },
      passage: { end: { page: 65, block: 0, offset: 9 }, words: 'ماء البئر', index: 'abc' },
      wording: ['0a1b|2c3d', '|4e'],
    },
  ]),
  quran: ayahsRecord([{ surah: 2, ayah: 255, surahName: 'Al-Baqarah', note: 'To learn' }]),
});

test('an export comes back whole on another device', () => {
  const { records, count } = importInto({}, SAMPLE);
  assert.equal(count, 3);
  assert.deepEqual(JSON.parse(writeBookmarksFile(records)), JSON.parse(SAMPLE));
});

test('a file that Windows has saved again reads the same', () => {
  const resaved = `\ufeff${SAMPLE.replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(readBookmarksFile(resaved), readBookmarksFile(SAMPLE));
});

test('merging loses no place and no note, and adds no duplicate', () => {
  const mark = fc.record({
    page: fc.integer({ min: 1, max: 4 }),
    note: fc.constantFrom('', 'a', 'b'),
  });
  const oneAPage = fc.uniqueArray(mark, { selector: ({ page }) => page });
  const property = fc.property(oneAPage, fc.array(mark), (here, there) => {
    const text = writeBookmarksFile(recordsOf(there));
    const { records } = importInto(recordsOf(here), text);
    const all = [...here, ...there];
    const needed = all.filter(
      ({ page, note }) => note || !all.some((m) => m.page === page && m.note),
    );
    const keyOf = ({ page, note }) => `${page}${note}`;
    assert.deepEqual(marksOf(records).map(keyOf).sort(), [...new Set(needed.map(keyOf))].sort());
    assert.equal(importInto(records, text).count, 0);
  });
  fc.assert(property, { seed: 1448, numRuns: 300 });
});

const sampleWith = (from, to) => SAMPLE.replace(from, to);

for (const [kind, text, reason, where] of [
  ['an empty file', '', 'notBookmarks'],
  ['a PDF', '%PDF-1.7', 'notBookmarks'],
  ['other JSON', '[{"id": 1}]', 'notBookmarks'],
  ['null', 'null', 'notBookmarks'],
  ['another encoding', sampleWith('باب', '\ufffd\ufffd\ufffd'), 'notBookmarks'],
  ['half a file', SAMPLE.slice(0, 300), 'incomplete'],
  ['a later version', sampleWith('"version": 1', '"version": 2'), 'newer'],
  ['page 0', sampleWith('"page": 64', '"page": 0'), 'damaged', 'volumes.0.bookmarks.0.page'],
  ['surah 115', sampleWith('"surah": 2', '"surah": 115'), 'damaged', 'quran.0.surah'],
  ['a long note', sampleWith('To learn', 'x'.repeat(201)), 'damaged', 'quran.0.note'],
  ['no date', sampleWith('2027-01-01T', 'soon'), 'damaged', 'volumes.0.bookmarks.0.createdAt'],
  [
    'a long passage',
    sampleWith('ماء البئر', 'ن'.repeat(2001)),
    'damaged',
    'volumes.0.bookmarks.1.passage.words',
  ],
  [
    'a line before the page',
    sampleWith('"block": 2', '"block": -2'),
    'damaged',
    'volumes.0.bookmarks.1.line.block',
  ],
  [
    'a passage with no end',
    sampleWith('"end"', '"stop"'),
    'damaged',
    'volumes.0.bookmarks.1.passage.end',
  ],
  ['half a wording', sampleWith('|4e', '|4'), 'damaged', 'volumes.0.bookmarks.1.wording.1'],
  [
    'a long wording',
    sampleWith('|4e', '|' + '4e'.repeat(201)),
    'damaged',
    'volumes.0.bookmarks.1.wording.1',
  ],
  ['a path', sampleWith('book-1.pdf', '../x.pdf'), 'damaged', 'volumes.0.volume.remoteKey'],
]) {
  test(`${kind} is refused with its reason`, () => {
    assert.throws(() => readBookmarksFile(text), { reason, values: where && { where } });
  });
}

test('more bookmarks than a phone can store are refused', () => {
  const marks = Array.from({ length: 3000 }, (_, at) => ({ page: at + 1, note: 'ن'.repeat(200) }));
  assert.throws(() => importInto({}, writeBookmarksFile(recordsOf(marks))), { reason: 'noRoom' });
});

test('a volume may have any id', () => {
  const { records } = importInto({}, sampleWith('"id": "book-1"', '"id": "__proto__"'));
  assert.deepEqual(Object.keys(records).sort(), ['__proto__', 'quran']);
});
