import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bookmarksByBook, listRows } from '../../../src/utils/bookmarks/listing.js';
import { changeRecord, EMPTY_RECORD, reconcile } from '../../../src/utils/bookmarks/record.js';
import { ayahsRecord, bookmarksRecord, unlistedVolume } from '../../support/bookmarks.js';

const notesOf = ({ marks }) => Object.fromEntries(marks.map(({ id, note }) => [id, note]));

/** A null note removes the bookmark. */
const editsArbitrary = fc.array(
  fc.record({ id: fc.nat(5), note: fc.constantFrom('', 'a', 'b', null), now: fc.nat(4) }),
  { maxLength: 6 },
);

function edited(start, edits) {
  return edits.reduce((record, { id, note, now }) => {
    const changes = note === null ? { removed: [{ id }] } : { saved: [{ id, note }] };
    const next = changeRecord(record, changes, now);
    assert.equal(reconcile(record, next), next, 'a tab accepts its own change, whatever the clock');
    return next;
  }, start);
}

test('two tabs that write at once come to agree, and each keeps what only it changed', () => {
  const property = fc.property(editsArbitrary, editsArbitrary, editsArbitrary, (past, a, b) => {
    const shared = edited(EMPTY_RECORD, past);
    const [first, second] = [edited(shared, a), edited(shared, b)];
    const merged = reconcile(first, second);
    assert.equal(reconcile(second, merged), merged, 'the tabs stop writing');
    assert.deepEqual(notesOf(merged), notesOf(reconcile(second, first)));
    for (const [tab, own, other] of [
      [first, a, b],
      [second, b, a],
    ]) {
      const onlyOwn = own.filter(({ id }) => !other.some((edit) => edit.id === id));
      for (const { id } of onlyOwn) assert.equal(notesOf(merged)[id], notesOf(tab)[id]);
    }
  });
  fc.assert(property, { seed: 1448, numRuns: 1000 });
});

const RECORDS = {
  'old-2': bookmarksRecord(unlistedVolume('old', 2), [
    { page: 30, note: 'بَابُ المياه' },
    { page: 4 },
  ]),
  'old-1': bookmarksRecord(unlistedVolume('old', 1), [{ page: 9, note: 'Water, and its rules' }]),
  'emptied-1': bookmarksRecord(unlistedVolume('emptied'), []),
  quran: ayahsRecord([
    { surah: 10, ayah: 1, surahName: 'Yunus', createdAt: Date.UTC(2028, 0) },
    { surah: 2, ayah: 255, surahName: 'Al-Baqarah' },
  ]),
};

const outline = (query) =>
  listRows(bookmarksByBook(RECORDS), query, (book) => book?.title ?? 'Quran').map(
    ({ type, title, count, volume, mark }) =>
      ({ book: `${title} (${count})`, volume: `v${volume?.number}` })[type] ??
      mark.page ??
      mark.ayah,
  );

test('the list is grouped by book, newest first, and then runs in reading order', () => {
  assert.deepEqual(outline(''), ['Quran (2)', 255, 1, 'Title of old (3)', 'v1', 9, 'v2', 4, 30]);
});

test('the list is searched by the words of notes, titles and surahs', () => {
  assert.deepEqual(outline('باب المیاہ'), ['Title of old (1)', 'v2', 30]);
  assert.deepEqual(outline('rules OLD water'), ['Title of old (1)', 'v1', 9]);
  assert.deepEqual(outline('baqara'), ['Quran (1)', 255]);
  assert.deepEqual(outline('nothing'), []);
});
