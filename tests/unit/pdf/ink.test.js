import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawInk } from '../../../src/components/pdf/web/worker/ink.js';
import { muteExif, pictureKind } from '../../../src/components/pdf/web/worker/pictures.js';

const SIDE = 24;
const between = (min, max) => fc.integer({ min, max });
const overlap = (from, to, index) => Math.max(0, Math.min(to, index + 1) - Math.max(from, index));

/** The share of a target pixel that ink covers, by the definition. */
function coverage(rows, box, x, y) {
  const across = rows[0].length / (box.right - box.left);
  const down = rows.length / (box.bottom - box.top);
  const [left, top] = [(x - box.left) * across, (y - box.top) * down];
  let area = 0;
  rows.forEach((row, r) =>
    row.forEach((ink, c) => {
      if (ink) area += overlap(left, left + across, c) * overlap(top, top + down, r);
    }),
  );
  return area / (across * down);
}

test('ink is scaled by area, up or down, and stays inside its clip', () => {
  const scans = between(1, 40).chain((width) =>
    fc.array(fc.array(fc.boolean(), { minLength: width, maxLength: width }), { minLength: 1 }),
  );
  const boxes = fc.record({
    left: between(-6, 6),
    top: between(-6, 6),
    right: between(10, 30),
    bottom: between(10, 30),
  });
  const property = fc.property(scans, boxes, fc.constantFrom(0, 255), (rows, box, paper) => {
    const [width, height] = [rows[0].length, rows.length];
    const stride = Math.ceil(width / 4) * 4;
    const bytes = new Uint8Array(stride * height).fill(255 - paper);
    rows.forEach((row, y) =>
      bytes.set(
        row.map((ink) => (ink ? 255 - paper : paper)),
        y * stride,
      ),
    );
    const clip = {
      left: Math.max(box.left, 2),
      top: Math.max(box.top, 0),
      right: Math.min(box.right, SIDE),
      bottom: Math.min(box.bottom, 20),
    };
    const data = new Uint8ClampedArray(SIDE * SIDE * 4).fill(255);
    drawInk({ bytes, width, height, stride, paper }, { data, width: SIDE }, box, clip);

    for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
      const [x, y] = [pixel % SIDE, Math.floor(pixel / SIDE)];
      const inside = x >= clip.left && x < clip.right && y >= clip.top && y < clip.bottom;
      const grey = 255 * (1 - (inside ? coverage(rows, box, x, y) : 0));
      assert.ok(Math.abs(data[pixel * 4] - grey) <= 5, `${x}, ${y}: ${data[pixel * 4]}, ${grey}`);
      assert.equal(data[pixel * 4 + 3], 255);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});

test('only a picture whose dictionary holds no surprise is drawn outside PDFium', () => {
  for (const [entries, kind] of [
    ['/BitsPerComponent 1/Filter/JBIG2Decode', 'bitonal'],
    ['/ImageMask true', 'stencil'],
    ['/Filter [/DCTDecode]/Decode[0.0 1.0 0 1 0 1]', 'jpeg'],
    ['/Filter/DCTDecode/Decode[1 0]', null],
    ['/Filter/DCTDecode/DecodeParms<</ColorTransform 0>>', null],
    ['/Filter[/FlateDecode/DCTDecode]', null],
    ['/Filter/DCTDecode/SMask 4 0 R', null],
    ['/BitsPerComponent 1/Mask[0 0]', null],
    ['/BitsPerComponent 1/OC 9 0 R', null],
    ['/BitsPerComponent 16', null],
  ]) {
    assert.equal(
      pictureKind(`<</Width 8/Height 9${entries}>>`, { width: 8, height: 9 }),
      kind,
      entries,
    );
  }
  assert.equal(pictureKind('<</Width 80/Height 9/ImageMask true>>', { width: 8, height: 9 }), null);
});

test('muting Exif ends on any bytes, and keeps their length', () => {
  const bytes = fc.array(fc.constantFrom(0, 2, 0xe1, 0xff)).map((list) => Uint8Array.from(list));
  fc.assert(
    fc.property(bytes, (jpeg) => muteExif(jpeg.slice()).length === jpeg.length),
    { seed: 1 },
  );
});
