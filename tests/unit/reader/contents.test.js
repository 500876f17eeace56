import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ancestorsOf,
  blockOfTitle,
  hasChildren,
  matchingEntries,
  visibleEntries,
} from '../../../src/utils/reader/contentsTree.js';
import { finish } from '../../../src/utils/search/match.js';
import { plainBlocks } from '../../../src/utils/volumeIndex/blocks.js';

const matching = (contents, query) => finish(matchingEntries(contents, query));
const ofLevels = (levels) => levels.map((level) => ({ level }));

test('a closed entry hides all that is under it', () => {
  const contents = ofLevels([1, 2, 3, 2, 1, 2]);
  assert.deepEqual(visibleEntries(contents, new Set()), [0, 4]);
  assert.deepEqual(visibleEntries(contents, new Set([0])), [0, 1, 3, 4]);
  assert.deepEqual(visibleEntries(contents, new Set([1, 4])), [0, 4, 5]);
  assert.deepEqual(
    contents.map((_, at) => hasChildren(contents, at)),
    [true, true, false, false, true, false],
  );
});

test('an entry shows exactly when all its ancestors are open, however the levels skip', () => {
  const levels = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 30 });
  const property = fc.property(levels, fc.array(fc.nat(30), { maxLength: 30 }), (list, open) => {
    const contents = ofLevels(list);
    const expanded = new Set(open);
    const expected = [...contents.keys()].filter((at) =>
      ancestorsOf(contents, at).every((ancestor) => expanded.has(ancestor)),
    );
    assert.deepEqual(visibleEntries(contents, expanded), expected);
  });
  fc.assert(property, { seed: 1 });
});

test('the filter ignores vowel marks, letter forms, case and word order', () => {
  const contents = ['كِتَابُ المَدْرَسَةِ', 'باب البيت', 'Notes (a)'].map((title) => ({ title }));
  assert.deepEqual(matching(contents, 'المدرسہ کتاب'), [0]);
  assert.deepEqual(matching(contents, 'NOTES ('), [2]);
  assert.deepEqual(matching(contents, 'n.*s x'), []);
  assert.deepEqual(matching([{ title: 'ﺍﻟﺒﻴﺖ' }], 'البيت'), [0]);
});

test('a title finds its block when it is cut short, unnumbered or given later words', () => {
  const blocks = plainBlocks(
    'the end of wells\n* * *\n2 Chapter\n2 It was told\n3 On deep wells and rivers',
  );
  assert.equal(blockOfTitle(blocks, '2 - Chapter: 2 a saying of some length from further on…'), 2);
  assert.equal(blockOfTitle(blocks, 'On deep wells and…'), 4);
  assert.equal(blockOfTitle(blocks, 'Markets of old'), undefined);
  assert.equal(blockOfTitle([], 'Markets'), undefined);
});
