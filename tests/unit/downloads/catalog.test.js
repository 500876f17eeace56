import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeBooks } from '../../../src/utils/library/mergeBooks.js';
import { shelfEntry, shelfEntrySchema } from '../../../src/utils/downloads/records.js';
import { roundDuration, roundSize } from '../../../src/utils/downloads/rounding.js';
import { parseCatalog, remotePath } from '../../../src/utils/library/catalog.js';
import { decodeRecord, encodeRecord } from '../../../src/utils/storage/record.js';

const volume = (fields) => ({
  id: 'v',
  number: 1,
  remoteKey: 'v.pdf',
  sizeBytes: 10,
  sha256: 'a'.repeat(64),
  pageCount: 3,
  ...fields,
});
const book = (fields) => ({
  id: 'b',
  title: 'A title',
  author: 'An author',
  category: 'hadith',
  tradition: 'sunni',
  language: 'ar',
  volumes: [volume()],
  ...fields,
});
const good = book({ id: 'good', volumes: [volume({ id: 'good-1' })] });
const idsOf = (books) => books.flatMap(({ volumes }) => volumes.map(({ id }) => id));
const withVolume = (fields) => parseCatalog([good, book({ volumes: [volume(fields)] })]);

test('what real catalogs hold is read as meant', () => {
  const untidy = volume({ id: 7, sha256: 'AB'.repeat(32), sizeBytes: '10', index: null });
  const [parsed] = parseCatalog([
    book({ id: 'الكافي / 1', category: 'Hadith', died: 'unknown', volumes: [untidy] }),
  ]);
  assert.deepEqual(JSON.parse(JSON.stringify(parsed)), {
    ...book({ id: 'الكافي / 1' }),
    volumes: [volume({ id: '7', bookId: 'الكافي / 1', sha256: 'ab'.repeat(32) })],
  });
});

test('keys with folders, spaces, Arabic and URL syntax name just that file', () => {
  for (const remoteKey of ['a/b c.pdf', 'حديث/جزء ١.pdf', '100%?#.pdf', '%2e%2e/x', 'a..b', '📕']) {
    const url = new URL(remotePath(withVolume({ remoteKey })[1].volumes[0]), 'https://a.example');
    assert.equal(decodeURIComponent(url.pathname), `/volumes/${remoteKey}`);
  }
});

test('a bad volume is skipped and the rest is kept', () => {
  const keys = ['../x', 'a/../../x', '/x', '//b.example/x', 'https://b.example/x', '..\\x', 'a\nb'];
  for (const fields of [
    ...[...keys, '', '\ud800'].map((remoteKey) => ({ remoteKey })),
    ...[0, -1, 1.5, '1e3', null].map((sizeBytes) => ({ sizeBytes })),
    ...['', 'quran', 'good-1', 'x'.repeat(201), {}].map((id) => ({ id })),
    { sha256: '../'.repeat(21) + 'a' },
  ]) {
    assert.deepEqual(idsOf(withVolume(fields)), ['good-1'], JSON.stringify(fields));
  }
});

test('a bad or repeated book is skipped, and volumes come in order', () => {
  const shuffled = book({ volumes: [3, 10, 1].map((number) => volume({ id: number, number })) });
  const bad = [null, 'text', book({ title: ' ' }), book({ volumes: [] }), book({ id: 'good' })];
  assert.deepEqual(idsOf(parseCatalog([good, ...bad, shuffled])), ['good-1', '1', '3', '10']);
});

test('a document that is no catalog is refused, but an empty catalog is not', () => {
  for (const document of [null, {}, 'text', [{ error: 'Forbidden' }]]) {
    assert.throws(() => parseCatalog(document), TypeError);
  }
  assert.deepEqual(parseCatalog([]), []);
});

test('whatever a catalog says, a volume stays under /volumes/ and can be stored', () => {
  const piece = fc.constantFrom('.', '..', '/', '\\', '%2e', '?', '#', ':', '@', ' ', '\t', 'a');
  const key = fc.array(piece).map((pieces) => pieces.join(''));
  const fields = fc.record(
    { remoteKey: key, id: fc.string({ unit: 'binary' }), index: fc.jsonValue() },
    { requiredKeys: ['remoteKey'] },
  );
  fc.assert(
    fc.property(fields, (given) => {
      for (const { volumes, ...parsed } of withVolume(given)) {
        const { href } = new URL(remotePath(volumes[0]), 'https://a.example');
        assert.match(href, /^https:\/\/a\.example\/volumes\/[^?#]+$/);
        const entry = shelfEntry({ book: parsed, volume: volumes[0] }, { savedAt: 1 });
        assert.ok(decodeRecord(shelfEntrySchema, encodeRecord(shelfEntrySchema, entry)));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the shelf outlives the catalog, and describes a volume as it is stored', () => {
  const { volumes, ...header } = book();
  const stored = (fields, of = header) => ({ book: of, volume: volume(fields) });
  const merged = mergeBooks(parseCatalog([good, book({ volumes: [volume({ number: 2 })] })]), {
    v: stored({ sha256: 'b'.repeat(64), pageCount: 9 }),
    dropped: stored({ id: 'dropped' }),
    alone: stored({ id: 'alone' }, { ...header, id: 'gone' }),
  });
  assert.deepEqual(idsOf(merged), ['good-1', 'dropped', 'v', 'alone']);
  assert.deepEqual(
    merged[1].volumes[1],
    volume({ bookId: 'b', number: 2, sha256: 'b'.repeat(64), pageCount: 9 }),
  );
});

test('sizes and times round to what a person would say', () => {
  const said = (rounded) => Object.values(rounded).reverse().join(' ');
  assert.deepEqual(
    [0, 1, 999_000, 999_600, 12_340_000, 200e6, 999_700_000, 1.25e9].map(roundSize).map(said),
    ['0 KB', '1 KB', '999 KB', '1 MB', '12.3 MB', '200 MB', '1 GB', '1.3 GB'],
  );
  assert.deepEqual([0, 42, 58, 5000, 9000].map(roundDuration).map(said), [
    '5 seconds',
    '45 seconds',
    '1 minutes',
    '83 minutes',
    '3 hours',
  ]);
});
