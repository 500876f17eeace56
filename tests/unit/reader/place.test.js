import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rememberPlace } from '../../../src/utils/reader/history.js';
import { chapterAt, countedLabels, followPlace, labelAt } from '../../../src/utils/reader/place.js';
import { findTypedPrintedPages, parsePage } from '../../../src/utils/reader/typedPage.js';

test('the page field takes Latin, Arabic and Urdu digits', () => {
  for (const typed of ['123', '۱۲۳', '١٢٣', ' 123 ', '\u200f123', '0123', 123]) {
    assert.equal(parsePage(typed, 400), 123);
  }
});

test('anything but a whole number from 1 to the page count is refused', () => {
  for (const typed of ['12abc', '1e2', '0', '-1', '2.5', '401', '', ' ', ['1', '2'], null]) {
    assert.equal(parsePage(typed, 400), null);
  }
});

test('with 15 front pages, printed page 49 is file page 64', () => {
  const labels = countedLabels({ page: 16, printed: 1 }, 400);
  assert.deepEqual(findTypedPrintedPages('۴۹', labels, 1), [64]);
  assert.equal(labelAt(labels, 15), null);
});

test('numbering by hand keeps the page that was named, and every number leads to its page', () => {
  const number = fc.integer({ min: 1, max: 60 });
  const property = fc.property(number, number, (page, printed) => {
    const labels = countedLabels({ page, printed }, 60);
    assert.equal(labelAt(labels, page), String(printed));
    labels.forEach((label, at) => {
      if (label) assert.deepEqual(findTypedPrintedPages(label, labels, page), [at + 1]);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('printed numbers may be roman, continue, skip and restart', () => {
  const labels = [null, 'i', 'ii', '1', '2', '2', '5', '1', '2'];
  assert.deepEqual(findTypedPrintedPages(' II ', labels, 1), [3]);
  assert.deepEqual(findTypedPrintedPages('2', labels, 1), [5, 9]);
  assert.deepEqual(findTypedPrintedPages('2', labels, 8), [9, 5]);
  for (const absent of ['3', '', '.*'])
    assert.deepEqual(findTypedPrintedPages(absent, labels, 1), []);
});

test('a saved place follows its printed page into an updated file', () => {
  const saved = { page: 2, sha256: 'old', label: '7' };
  const follow = (labels, sha256 = 'new') => followPlace(saved, { sha256, labels });
  assert.deepEqual(follow(null, 'old'), { page: 2, fromEarlierFile: false });
  assert.deepEqual(follow([null, '6', '6', '7', '7']), { page: 4, fromEarlierFile: false });
  assert.deepEqual(follow(['7', '7']), { page: 2, fromEarlierFile: false });
});

test('a place whose printed page cannot be found says that it is from an earlier file', () => {
  for (const [label, labels] of [
    ['7', ['1', '2']],
    ['7', undefined],
    [null, [null, null]],
  ]) {
    assert.deepEqual(followPlace({ page: 2, sha256: 'old', label }, { sha256: 'new', labels }), {
      page: 2,
      fromEarlierFile: true,
    });
  }
});

test('a page falls under the last heading before it, even in an outline that is out of order', () => {
  const [part, chapter, later, preface] = [5, 5, 9, 2].map((page) => ({ page }));
  const contents = [part, chapter, later, preface];
  assert.equal(chapterAt(contents, 1), null);
  assert.equal(chapterAt(contents, 4), preface);
  assert.equal(chapterAt(contents, 8), chapter);
  assert.equal(chapterAt(contents, 9), later);
});

test('the history keeps the newest 50 places, and no repeat or cover on the way', () => {
  const places = Array.from({ length: 60 }, (_, at) => ({ volumeId: 'a', page: at + 1 }));
  const history = places.reduce(rememberPlace, []);
  assert.deepEqual(history, places.slice(10));
  assert.equal(rememberPlace(history, { volumeId: 'a', page: 60 }), history);
  assert.equal(rememberPlace(history, { volumeId: 'b', page: 1 }), history);
  assert.equal(rememberPlace(history, { volumeId: 'b', page: 2 }).at(-1).volumeId, 'b');
});
