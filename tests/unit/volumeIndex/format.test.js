import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { reachOf } from '../../../publisher/libraryFolder.js';
import { openIndexBytes, readIndex } from '../../../publisher/readIndex.js';
import { encodeIndex } from '../../../src/utils/volumeIndex/encode.js';
import { openIndex } from '../../../src/utils/volumeIndex/open.js';

const SEEDED = { seed: 1448, numRuns: 150 };

const paragraph = (text, anchors) => ({
  kind: 'paragraph',
  runs: [{ style: 'plain', text }],
  continues: false,
  ...(anchors && { anchors }),
});
const numbered = (from) => [{ type: 'number', from, to: from, label: String(from) }];
const longVolume = (pageCount) => ({
  labels: Array.from({ length: pageCount }, (_, at) => String(at + 1)),
  contents: Array.from({ length: pageCount }, (_, at) => ({
    title: `باب ${at}`,
    page: at + 1,
    level: 1,
  })),
  pages: Array.from({ length: pageCount }, (_, at) => [
    paragraph(`كلمة${at} `.repeat(40), numbered(at + 1)),
  ]),
});

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\ud800 کتاب "\\ \x1f\0'));
const runArbitrary = fc.record(
  { style: fc.constantFrom('plain', 'quran'), text: anyText, ayah: fc.constant([2, 255]) },
  { requiredKeys: ['style', 'text'], noNullPrototype: true },
);
const blockArbitrary = fc.record(
  {
    kind: fc.constantFrom('paragraph', 'heading'),
    runs: fc.array(runArbitrary, { maxLength: 3 }),
    continues: fc.boolean(),
  },
  { noNullPrototype: true },
);

test('any blocks are read back as they were given, and encode to the same bytes', async () => {
  const property = fc.asyncProperty(fc.array(fc.array(blockArbitrary)), async (pages) => {
    const content = { labels: pages.map(() => null), contents: [], pages };
    const bytes = encodeIndex(content);
    assert.deepEqual((await readIndex(bytes)).blocks, pages);
    assert.deepEqual(encodeIndex(structuredClone(content)), bytes);
  });
  await fc.assert(property, SEEDED);
});

test('long lists come back whole, and anchors know their page and block', async () => {
  const content = longVolume(6000);
  const { labels, contents, anchors, blocks } = await readIndex(encodeIndex(content));
  assert.deepEqual({ labels, contents, pages: blocks }, content);
  assert.equal(anchors.length, 6000);
  assert.deepEqual(anchors[4320], { ...numbered(4321)[0], page: 4321, block: 0 });
});

test('a page is read without the rest of the file', async () => {
  const bytes = encodeIndex(longVolume(3000));
  let read = 0;
  const index = await openIndex({
    async readRanges(ranges) {
      for (const { start, end } of ranges) read += end - start;
      return ranges.map(({ start, end }) => bytes.slice(start, end));
    },
    paced: async (work) => work(),
  });
  assert.match((await index.blocksOf(2500))[0].runs[0].text, /^كلمة2499 /);
  assert.deepEqual(await index.blocksOf(3001), []);
  assert.ok(read < 12_000 && bytes.length > 200_000, `${read} of ${bytes.length}`);
});

test('a changed or missing byte is noticed', async () => {
  const bytes = encodeIndex(longVolume(30));
  async function readEveryPart(file) {
    const { sections, readParts } = await openIndexBytes(file);
    const count = sections.text.first + sections.text.count;
    await readParts(Array.from({ length: count }, (_, at) => at));
  }
  await readEveryPart(bytes);
  const place = fc.nat(bytes.length - 1);
  const property = fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, bits) => {
    await assert.rejects(readEveryPart(bytes.with(at, bytes[at] ^ bits)));
    await assert.rejects(readEveryPart(bytes.slice(0, at)));
  });
  await fc.assert(property, { ...SEEDED, numRuns: 600 });
});

test('version 1 gives its labels, contents and paragraphs; another shape is refused', async () => {
  const contents = [{ title: 'A', page: 1, level: 1 }];
  const first = { version: 1, labels: ['7'], contents, pages: ['one\ntwo'] };
  const read = (index) => readIndex(Buffer.from(JSON.stringify(index)));
  assert.deepEqual(await read(first), {
    ...first,
    anchors: [],
    blocks: [[paragraph('one'), paragraph('two')]],
  });
  for (const change of [
    { version: 2 },
    { labels: [1] },
    { contents: [{ title: 'A', page: 0, level: 1 }] },
  ]) {
    await assert.rejects(read({ ...first, ...change }));
  }
});

test('the catalog is told which numbers and ayat a volume reaches', () => {
  assert.deepEqual(reachOf([{ type: 'narrator', name: 'زيد' }]), {});
  assert.deepEqual(
    reachOf([
      { type: 'number', from: 9, to: 11 },
      { type: 'number', from: 900, to: 900 },
      { type: 'number', from: 4, to: 4 },
      { type: 'number', series: 'letter', from: 1, to: 1 },
      { type: 'ayah', surah: 3, from: 1, to: 6 },
      { type: 'ayah', surah: 2, from: 255, to: 255 },
    ]),
    {
      numbers: [
        { from: 4, to: 11 },
        { from: 900, to: 900 },
        { series: 'letter', from: 1, to: 1 },
      ],
      ayat: { from: [2, 255], to: [3, 6] },
    },
  );
});

// Indexes on devices were written with today's words, hashes and layout.
test('the bytes of version 2 do not drift', async () => {
  const text = 'قال عبدالله ﷺ: «هٰذَا شيء» والصلوٰة، کتاب گھر Shāfiʿī ۱۲۳';
  const { readParts, sections } = await openIndexBytes(
    encodeIndex({ labels: [null], contents: [], pages: [text] }),
  );
  const uncompressed = Array.from({ length: sections.labels.first }, (_, at) => at);
  const hashed = await openIndexBytes(encodeIndex(longVolume(200)));
  const { first, count } = hashed.sections.buckets;
  const parts = [
    ...(await readParts(uncompressed)),
    ...(await hashed.readParts(Array.from({ length: count }, (_, at) => first + at))),
  ];
  assert.equal(hash('sha256', Buffer.concat(parts)).slice(0, 16), '0dec4d3f216e88e7');
});
