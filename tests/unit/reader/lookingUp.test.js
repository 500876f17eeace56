import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestAnchors, nearestVolumes, seriesOf } from '../../../src/utils/reader/anchors.js';
import { clearanceOf } from '../../../src/utils/reader/clearance.js';
import { nearestLabel } from '../../../src/utils/reader/place.js';
import { targetOfLink, visitAfterTurn } from '../../../src/utils/reader/target.js';

const number = (from, to = from, series) => ({ type: 'number', from, to, series });
const ayah = (surah, from, to = from) => ({ type: 'ayah', surah, from, to });

test('a number reaches the anchor that holds it, or else one of the nearest', () => {
  const numbers = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 1 });
  const property = fc.property(numbers, fc.nat(70), (held, hadith) => {
    const [{ item, distance, reference }] = nearestAnchors(
      held.map((each) => number(each)),
      { hadith },
    );
    assert.equal(distance, Math.min(...held.map((each) => Math.abs(each - hadith))));
    assert.equal(reference.hadith, item.from);
  });
  fc.assert(property, { seed: 1 });
});

test('joined numbers share an anchor, and series do not mix', () => {
  const anchors = [number(53, 53, 'sermon'), number(53, 53, 'letter'), number(4433, 4434)];
  assert.equal(nearestAnchors(anchors, { hadith: 4434 })[0].distance, 0);
  assert.equal(nearestAnchors(anchors, { hadith: 53, series: 'letter' })[0].item, anchors[1]);
  assert.equal(nearestAnchors(anchors, { hadith: 53 })[0].item, anchors[2]);
  assert.deepEqual(nearestAnchors(anchors, { hadith: 1, series: 'saying' }), []);
});

test('an ayah that is passed over gives the one before, however near the next is', () => {
  const anchors = [ayah(2, 256), ayah(1, 1, 7), ayah(2, 240, 241)];
  assert.deepEqual(nearestAnchors(anchors, { ayah: [2, 255] })[0].reference, { ayah: [2, 241] });
  assert.deepEqual(nearestAnchors(anchors, { ayah: [2, 1] })[0].reference, { ayah: [1, 7] });
  assert.equal(nearestAnchors(anchors, { ayah: [1, 5] })[0].distance, 0);
});

test('every volume whose range holds a reference is a candidate', () => {
  const volumes = [
    {
      numbers: [
        { series: 'introduction', from: 1, to: 9 },
        { from: 1, to: 50 },
      ],
      ayat: { from: [1, 1], to: [9, 5] },
    },
    { numbers: [{ from: 60, to: 90 }], ayat: { from: [2, 1], to: [114, 6] } },
    {},
  ];
  const held = (reference) =>
    nearestVolumes({ volumes }, reference).map(({ item }) => volumes.indexOf(item));
  assert.deepEqual(held({ ayah: [2, 255] }), [0, 1]);
  assert.deepEqual(held({ hadith: 58 }), [1]);
  assert.deepEqual(seriesOf({ volumes }), ['', 'introduction']);
});

test('printed pages run 114, 116: 115 offers a neighbour, and a word offers none', () => {
  const labels = [null, 'iv', '114', '114', '116'];
  assert.deepEqual(nearestLabel(labels, '115'), { page: 3, label: '114' });
  assert.equal(nearestLabel(labels, 'v'), undefined);
});

test('a link names its place in any digits, and a bad line is left out', () => {
  assert.equal(targetOfLink({ volumeId: 'a', q: 'x' }), undefined);
  assert.deepEqual(targetOfLink({ ayah: '٢:۲۵۵' }).reference, { ayah: [2, 255] });
  assert.deepEqual(targetOfLink({ page: 3, block: '2' }).line, { block: 2, offset: 0 });
  assert.equal(targetOfLink({ page: 3, block: '-1' }).line, null);
});

test('a visit lasts through the context of a passage, and ends when the reader reads on', () => {
  const lasts = (...pages) => pages.reduce(visitAfterTurn, { from: 20 }) !== null;
  assert.ok(lasts(19, 20, 21, 20, 19, 18, 17, 18));
  assert.ok(!lasts(21, 22));
  assert.ok(!lasts(10, 11, 12, 13));
});

test('whatever the bars cover, each end of a scroll and a whole single page lie between them', () => {
  const size = fc.integer({ min: 320, max: 1100 });
  const property = fc.property(
    size,
    size,
    fc.nat(50),
    fc.nat(220),
    (width, height, coveredTop, coveredBottom) => {
      const view = { width, height, coveredTop, coveredBottom, pageCount: 9 };
      assert.equal(clearanceOf({ ...view, page: 1 }).shift, coveredTop);
      assert.equal(clearanceOf({ ...view, page: 5 }).shift, 0);
      assert.equal(clearanceOf({ ...view, page: 9 }).shift + coveredBottom, 0);
      const { shift, scale } = clearanceOf({ ...view, page: 5, isPaged: true });
      const half = (Math.min(height, 1.6 * width) * scale) / 2;
      assert.ok(height / 2 + shift - half >= coveredTop - 1);
      assert.ok(height / 2 + shift + half <= height - coveredBottom + 1);
    },
  );
  fc.assert(property, { seed: 1 });
});
