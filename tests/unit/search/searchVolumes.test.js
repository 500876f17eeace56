import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileQuery } from '../../../src/utils/search/pattern.js';
import { searchVolumes } from '../../../src/services/search/searchVolumes.js';

const INDEXES = {
  typeset: { labels: [null, '7'], pages: ['باب', 'باب وباب'] },
  scan: { labels: [null], pages: [' '] },
  second: { labels: ['1'], pages: ['الباب'] },
};

async function reportsOf(volumes, onReport) {
  const reports = [];
  const controller = new AbortController();
  await searchVolumes({
    volumes: volumes.map((volume, at) => ({ number: at + 1, ...volume })),
    pattern: compileQuery('باب'),
    loadIndex: async (id) => INDEXES[id] ?? null,
    signal: controller.signal,
    report(report) {
      reports.push(report);
      onReport?.(controller);
    },
  });
  return reports;
}

test('results come in reading order, one a page, and the first before the rest', async () => {
  const reports = await reportsOf([{ id: 'typeset' }, { id: 'second' }]);
  assert.deepEqual([reports[0].results.length, reports[0].done], [2, false]);
  assert.deepEqual(
    reports.at(-1).results.map(({ volumeNumber, page, label }) => [volumeNumber, page, label]),
    [
      [1, 1, null],
      [1, 2, '7'],
      [2, 1, '1'],
    ],
  );
  assert.ok(reports.at(-1).done);
});

test('a volume that cannot be searched is named with the reason, and the rest are searched', async () => {
  const volumes = [{ id: 'scan' }, { id: 'bare' }, { id: 'pending', index: {} }, { id: 'second' }];
  const { skipped, results } = (await reportsOf(volumes)).at(-1);
  assert.deepEqual(skipped, [
    { volumeNumber: 1, problem: 'noText' },
    { volumeNumber: 2, problem: 'noText' },
    { volumeNumber: 3, problem: 'notLoaded' },
  ]);
  assert.equal(results.length, 1);
});

test('a cancelled search reports nothing more', async () => {
  const volumes = [{ id: 'typeset' }, { id: 'second' }];
  const reports = await reportsOf(volumes, (controller) => controller.abort());
  assert.equal(reports.length, 1);
});
