import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isVisible, zoomAbout } from '../../../src/components/pdf/web/layout/camera.js';
import { pagedLayout } from '../../../src/components/pdf/web/layout/pagedLayout.js';
import { scrollLayout } from '../../../src/components/pdf/web/layout/scrollLayout.js';
import { createStage } from '../../../src/components/pdf/web/layout/stage.js';
import { measureTile, planTiles } from '../../../src/components/pdf/web/layout/tiles.js';

const PHONE = { width: 390, height: 844, density: 3 };
const between = (min, max) => fc.integer({ min, max });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 150 });

const books = fc.record({
  aspects: fc.array(fc.constantFrom(0.2, 0.7, 1.41, 2.3, 6), { minLength: 1, maxLength: 30 }),
  initialPage: between(-2, 40),
  initialZoom: fc.constantFrom(1, 1.3, 4),
  rtl: fc.boolean(),
});
const viewports = fc.record({
  width: between(280, 1600),
  height: between(280, 1200),
  density: fc.constantFrom(1, 2.625, 3),
});

function open(layout, { aspects, ...opening }) {
  const stage = createStage({ layout, viewport: PHONE, ...opening }, () => {});
  stage.setPageCount(aspects.length);
  aspects.forEach((aspect, index) => stage.learnAspect(index + 1, aspect));
  return stage;
}

function dragBy(stage, dx, dy) {
  const { layout, scene } = stage;
  const camera = layout.drag(stage.camera, dx, dy, scene);
  stage.moveTo(layout.release(camera, 0, scene)?.to ?? camera);
}

const showsItsPage = (stage) =>
  stage.frames().some((frame) => frame.page === stage.page && isVisible(frame, stage.scene));

for (const [name, layout] of Object.entries({ scrollLayout, pagedLayout })) {
  describe(name, () => {
    test('a book of mixed sizes opens at the page asked for, or the nearest that it has', () =>
      check(books, (book) => {
        const stage = open(layout, book);
        assert.equal(stage.page, Math.min(Math.max(book.initialPage, 1), book.aspects.length));
        assert.ok(showsItsPage(stage));
      }));

    test('after any drag, a resize keeps the current page, in view', () =>
      check(books, between(-400, 400), between(-3000, 3000), viewports, (book, dx, dy, size) => {
        const stage = open(layout, book);
        dragBy(stage, dx, dy);
        const { page } = stage;
        assert.ok(showsItsPage(stage));
        stage.resize(size);
        assert.equal(stage.page, page);
        assert.ok(showsItsPage(stage));
      }));

    test('learning the true shapes of pages, even in the middle of a drag, keeps the page', () =>
      check(books, between(-3000, 3000), ({ aspects, ...opening }, dy) => {
        const stage = createStage({ layout, viewport: PHONE, ...opening }, () => {});
        stage.setPageCount(aspects.length);
        dragBy(stage, 0, dy);
        const { page } = stage;
        aspects.forEach((aspect, index) => stage.learnAspect(index + 1, aspect));
        assert.equal(stage.page, page);
        assert.ok(showsItsPage(stage));
      }));

    test('the current page is drawn first, and tiles cover little more than the view', () =>
      check(books, viewports, (book, size) => {
        const stage = open(layout, book);
        stage.resize(size);
        const plan = planTiles(stage.frames(), stage.page, stage.scene);
        const tiled = plan.reduce(
          (sum, { area }) => sum + (area ? area.width * area.height : 0),
          0,
        );
        assert.equal(plan[0].page, stage.page);
        assert.ok(tiled <= (size.width + 640) * (size.height + 640));
      }));
  });
}

test('scrolling to either end reaches the first and the last page, however short they are', () =>
  check(books, (book) => {
    const stage = open(scrollLayout, book);
    const tallerThanView = stage.frames().at(-1).top + stage.frames().at(-1).height > PHONE.height;
    fc.pre(tallerThanView);
    dragBy(stage, 0, -1e6);
    assert.equal(stage.page, book.aspects.length);
    dragBy(stage, 0, 1e6);
    assert.equal(stage.page, 1);
  }));

test('a tall page opens with one sharp band, and its bands meet exactly', () => {
  const stage = open(scrollLayout, { aspects: [4, 4, 4], initialPage: 2 });
  const bands = planTiles(stage.frames(), 2, stage.scene).filter(({ page }) => page === 2);
  const [first, second] = bands.map((band) => measureTile(band, 4, PHONE.density).area);
  assert.deepEqual(
    bands.map(({ inView }) => inView),
    [true, false],
  );
  assert.deepEqual(
    [first.width, second.top, second.top + second.height],
    [1170, first.height, 4680],
  );
});

test('a zoom keeps what is under the fingers there', () => {
  const stage = open(scrollLayout, { aspects: Array(9).fill(1.5), initialPage: 4 });
  const point = { x: 100, y: 700 };
  const before = stage.spotAt(point);
  stage.moveTo(scrollLayout.constrain(zoomAbout(stage.camera, 3, point, stage.scene), stage.scene));
  assert.deepEqual(stage.spotAt(point), before);
});

test('page by page, a drag to the right turns forward only in a right-to-left book', () => {
  for (const [rtl, initialPage, page] of [
    [true, 5, 6],
    [false, 5, 4],
    [true, 9, 9],
    [false, 1, 1],
  ]) {
    const stage = open(pagedLayout, { aspects: Array(9).fill(1.5), initialPage, rtl });
    dragBy(stage, 200, 0);
    assert.deepEqual([stage.page, Math.abs(stage.camera.x)], [page, 0]);
  }
});
