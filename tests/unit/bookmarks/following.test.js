import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openIndexBytes } from '../../../publisher/readIndex.js';
import { followPlaces, withWording } from '../../../src/utils/bookmarks/following.js';
import { wordsOf } from '../../../src/utils/text/normalize.js';
import { blockText } from '../../../src/utils/volumeIndex/blocks.js';
import { encodeIndex } from '../../../src/utils/volumeIndex/encode.js';
import { firstEdition, secondEdition, storyOf } from '../../support/editions.js';
import { sha256Of } from '../../support/library.js';
import { LACKS_EDITIONS, realEditions } from '../../support/realEditions.js';

const paced = async (work) => work();

async function opened(bytes) {
  const index = await openIndexBytes(bytes);
  return { ...index, labels: await index.readLabels() };
}

/** A volume, with its open index as `text`. */
async function volumeOf(number, { pageCount, index }) {
  const bytes = Buffer.from(index.version ? JSON.stringify(index) : encodeIndex(index));
  const sha256 = sha256Of(bytes);
  return {
    id: `v${number}`,
    number,
    pageCount,
    sha256,
    index: { sha256 },
    text: await opened(bytes),
  };
}

const placeIn = (volume, place) =>
  withWording({ sha256: volume.sha256, label: null, ...place }, volume.text, paced);

function follow(places, home, ...others) {
  const openIndex = async (id) => [home, ...others].find((volume) => volume.id === id).text;
  return followPlaces(places, { home, others, openIndex, paced });
}

test('any word of a report is found in an edition from another source', async () => {
  const [old, next] = [
    await volumeOf(1, firstEdition(1, 30)),
    await volumeOf(1, secondEdition(1, 30)),
  ];
  const spot = [fc.integer({ min: 0, max: 29 }), fc.integer({ min: 0, max: 39 })];
  const property = fc.asyncProperty(...spot, async (at, wordAt) => {
    const [page, block] = [2 + Math.floor(at / 3), at % 3];
    const word = storyOf(at + 1).split(' ')[wordAt];
    const offset = blockText((await old.text.blocksOf(page))[block]).lastIndexOf(word);
    const [{ place }] = await follow([await placeIn(old, { page, line: { block, offset } })], next);
    const text = blockText((await next.text.blocksOf(place.page))[place.line.block]);
    assert.deepEqual([place.page, wordsOf(text.slice(place.line.offset))[0]], [at + 2, word]);
    assert.equal(place.wording, undefined);
  });
  await fc.assert(property, { seed: 1607, numRuns: 60 });
});

test('a report that has left is not mistaken for one with its chain, and is found where it went', async () => {
  const old = await volumeOf(1, firstEdition(1, 30));
  const [home, other] = [
    await volumeOf(1, secondEdition(1, 21)),
    await volumeOf(2, secondEdition(22, 40)),
  ];
  const places = await Promise.all([8, 9, 10].map((page) => placeIn(old, { page })));
  const where = (results) =>
    results.map(
      ({ volumeId, place }) => place.sha256 !== old.sha256 && `${volumeId}:${place.page}`,
    );
  const waiting = await follow(places, home);
  assert.deepEqual(where(waiting), ['v1:20', false, false]);
  const strays = waiting.slice(1).map(({ place }) => place);
  assert.deepEqual(where(await follow(strays, home, other)), ['v2:2', 'v2:5']);
});

test('a marked passage keeps both its ends', async () => {
  const [old, next] = [
    await volumeOf(1, firstEdition(1, 30)),
    await volumeOf(1, secondEdition(1, 30)),
  ];
  const words = storyOf(5).split(' ').slice(3, 9).join(' ');
  const offset = blockText((await old.text.blocksOf(3))[1]).indexOf(words);
  const passage = { end: { page: 3, block: 1, offset: offset + words.length }, words, index: '' };
  const marked = await placeIn(old, { page: 3, line: { block: 1, offset }, passage });
  const [{ place }] = await follow([marked], next);
  const text = blockText((await next.text.blocksOf(place.page))[place.line.block]);
  assert.equal(text.slice(place.line.offset, place.passage.end.offset), words.replaceAll('ب', 'بَ'));
});

test('words that are gone give way to the printed page, and else the place stays as it was', async () => {
  const old = await volumeOf(1, firstEdition(1, 30));
  const rewritten = secondEdition(101, 110);
  rewritten.index.labels[6] = '7';
  const home = await volumeOf(1, rewritten);
  const places = [{ page: 4, label: '7' }, { page: 4, label: '8' }, { page: 1 }];
  const results = await follow(await Promise.all(places.map((place) => placeIn(old, place))), home);
  assert.deepEqual(
    results.map(({ place }) => [place.page, place.sha256 === home.sha256]),
    [
      [7, true],
      [4, false],
      [1, true],
    ],
  );
});

test('a wording that an earlier release stored is still the same', async () => {
  const volume = await volumeOf(1, {
    index: { labels: [], contents: [], pages: ['', 'قَالَ: ١٢ نعم'] },
  });
  assert.deepEqual((await placeIn(volume, { page: 2 })).wording, ['|y2qd']);
});

/** Up to `count` words from a place on, without numbers. */
async function wordsAt({ text }, { page, line = { block: 0, offset: 0 } }, count) {
  const words = [];
  for (let next = page; words.length < count && next <= text.pageCount; next++) {
    (await text.blocksOf(next)).forEach((block, at) => {
      const isFirst = next === page && at === line.block;
      if (next === page && at < line.block) return;
      const printed = blockText(block).slice(isFirst ? line.offset : 0);
      words.push(...wordsOf(printed).filter((word) => !/\d/.test(word)));
    });
  }
  return words.slice(0, count);
}

for (const bookId of ['sahih-al-bukhari', 'sahih-muslim', 'al-istibsar']) {
  test(
    `the pages of 0.2.1's ${bookId} land on their words`,
    { skip: LACKS_EDITIONS },
    async (t) => {
      const [before, after] = await Promise.all(
        realEditions().map((library) =>
          Promise.all(
            library.book(bookId).volumes.map(async (volume) => ({
              ...volume,
              text: await opened(library.bytesOf(volume.index)),
            })),
          ),
        ),
      );
      const counts = { pages: 0, right: 0, wrong: 0 };
      for (const old of before) {
        const places = [];
        for (let page = 3; page <= old.pageCount; page++) {
          places.push(await placeIn(old, { page, label: old.text.labels[page - 1] }));
        }
        const home = after.find(({ id }) => id === old.id);
        const results = await follow(places, home, ...after.filter((volume) => volume !== home));
        for (const [at, { volumeId, place }] of results.entries()) {
          counts.pages++;
          if (!place.line) continue;
          const volume = after.find(({ id }) => id === volumeId);
          // The first words must be there, and those past the chain too, though after new headings.
          const wanted = await wordsAt(old, places[at], 70);
          const opening = new Set(await wordsAt(volume, place, 3));
          const found = new Set(await wordsAt(volume, place, 400));
          const isRight =
            wanted.slice(0, 3).some((word) => opening.has(word)) &&
            wanted.filter((word) => found.has(word)).length >= 0.9 * wanted.length;
          counts[isRight ? 'right' : 'wrong']++;
          if (!isRight)
            t.diagnostic(`${old.id}:${places[at].page} went to ${volumeId}:${place.page}`);
        }
      }
      t.diagnostic(JSON.stringify(counts));
      assert.ok(counts.right >= 0.995 * counts.pages);
    },
  );
}
