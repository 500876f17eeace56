import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listHits } from '../../../src/utils/search/hits.js';
import { indexBytes, reportsOf } from '../../support/searching.js';

const first = indexBytes(['أبواب', 'بابان', 'باب وباب']);
const second = indexBytes(['الباب'], 1);

test('volumes of both versions are counted by page, and the first is reported at once', async () => {
  const reports = await reportsOf({ first, second }, 'باب');
  const { found, searched, done } = reports[0];
  assert.deepEqual([found.length, searched, done], [1, 1, false]);
  assert.deepEqual(found[0].counts, { entry: 0, exact: 1, part: 1, near: 0 });
  assert.deepEqual(listHits(reports.at(-1).found), [
    { volumeId: 'first', page: 3, kind: 'exact' },
    { volumeId: 'second', page: 1, kind: 'exact' },
    { volumeId: 'first', page: 2, kind: 'part' },
  ]);
  assert.equal(listHits(reports.at(-1).found, 2).length, 2);
  assert.ok(reports.at(-1).done);
});

test('a volume that cannot be searched is named with the reason, and the rest are searched', async () => {
  const files = {
    scan: indexBytes([' ']),
    oldScan: indexBytes([' '], 1),
    pending: 'notLoaded',
    spoilt: first.map((byte, at) => (at > first.length / 2 ? 0 : byte)),
    garbled: second.subarray(0, 20),
    second,
  };
  const damaged = [];
  const onDamaged = (id) => damaged.push(id);
  const { skipped, found } = (await reportsOf(files, 'باب', { onDamaged })).at(-1);
  assert.deepEqual(skipped, [
    { volumeId: 'scan', problem: 'noText' },
    { volumeId: 'oldScan', problem: 'noText' },
    { volumeId: 'pending', problem: 'notLoaded' },
    { volumeId: 'spoilt', problem: 'damaged' },
    { volumeId: 'garbled', problem: 'damaged' },
  ]);
  assert.deepEqual(damaged, ['spoilt', 'garbled']);
  assert.equal(found[0].volumeId, 'second');
});

test('volumes that are read at once give the same results, in the same order', async () => {
  const pagesFor = (at) =>
    Array.from({ length: 9 + at }, (_, page) => (page % (at + 1) ? 'دار' : 'باب البيت'));
  const files = Object.fromEntries(
    [5, 0, 7, 2, 1, 6, 3].map((at) => [`v${at}`, indexBytes(pagesFor(at))]),
  );
  const last = async (atOnce) => (await reportsOf(files, 'باب البيت', { atOnce })).at(-1);
  assert.equal((await last(1)).found.length, 7);
  assert.deepEqual(await last(3), await last(1));
});

test('a stopped search reports nothing more, and calls no volume damaged', async () => {
  const onReport = (controller) => controller.abort();
  assert.equal((await reportsOf({ first, second }, 'باب', { onReport })).length, 1);
});

test('an empty shelf is done at once', async () => {
  assert.deepEqual(await reportsOf({}, 'باب'), [
    { found: [], skipped: [], searched: 0, done: true },
  ]);
});
