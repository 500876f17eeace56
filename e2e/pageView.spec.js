import { PNG } from 'pngjs';
import { linkedPdf, slowPdf } from '../tests/support/pdfs.js';
import { downloadVolumes, storedFiles } from './support/downloads.js';
import { expectAt, expectSharp, jumpTo, sheetOf } from './support/pages.js';
import { expect, seedRecords, storedRecord, test } from './support/test.js';
import { drag } from './support/touch.js';

const at = (x, y = 400) => ({ x, y });
const widthOf = async (page, number) => (await sheetOf(page, number).boundingBox()).width;

async function open(page, serve, { mode = 'scroll', language = 'ar', pdf, records } = {}) {
  await seedRecords(page, { 'bookLayout/book': { mode, zoom: 1 }, ...records });
  const { url } = await serve([{ id: 'book', language, volumes: [{ pageCount: 400, pdf }] }]);
  await downloadVolumes(page, url, 'book');
  await page.getByTestId('read-book-1').click();
  await expectAt(page, 1);
}

/** A drag that rests before it lifts, so that no fling follows. */
const pull = (page, from, to) => drag(page, [[from, to]], () => page.waitForTimeout(150));

const spread = (page, from, to) =>
  drag(page, [
    [at(195 - from), at(195 - to)],
    [at(195 + from), at(195 + to)],
  ]);

async function colourAt(page, x, y) {
  const shot = await page.screenshot({ clip: { x, y, width: 1, height: 1 }, scale: 'css' });
  return [...PNG.sync.read(shot).data.subarray(0, 3)];
}

const canvasPixels = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('canvas')].reduce(
      (sum, { width, height }) => sum + width * height,
      0,
    ),
  );

test('a finger scrolls from page to page, and only nearby pages are kept', async ({
  page,
  serve,
}) => {
  await open(page, serve);
  await jumpTo(page, 200);
  await pull(page, at(20, 620), at(20, 120));
  await expectAt(page, 201);
  await pull(page, at(20, 120), at(20, 620));
  await expectAt(page, 200);
  expect(await page.locator('[data-page]').count()).toBeLessThan(6);
});

for (const [language, afterSwipeRight] of [
  ['ar', 11],
  ['en', 9],
]) {
  test(`page by page in a book in "${language}", swipes and arrows follow its direction`, async ({
    page,
    serve,
  }) => {
    await open(page, serve, { mode: 'paged', language });
    await jumpTo(page, 10);
    await pull(page, at(180), at(220));
    await expect.poll(async () => (await sheetOf(page, 10).boundingBox()).x).toBe(0);
    await drag(page, [[at(80), at(320)]]);
    await expectAt(page, afterSwipeRight);
    await page.keyboard.press('ArrowRight');
    await expectAt(page, 10);
  });
}

test('a pinch zooms, the page turns sharp in flat memory, and the zoom is remembered', async ({
  page,
  serve,
}) => {
  await open(page, serve);
  await jumpTo(page, 50);
  await spread(page, 20, 180);
  await expect.poll(() => widthOf(page, 50)).toBe(390 * 4);
  await expectSharp(page, 50);
  const sharpest = await sheetOf(page, 50).evaluate((sheet) =>
    Math.max(
      ...[...sheet.querySelectorAll('canvas')].map(
        (canvas) => canvas.width / canvas.getBoundingClientRect().width,
      ),
    ),
  );
  expect(sharpest).toBeCloseTo(2, 1);
  // One bitmap of the page at this zoom would alone be 17 million.
  expect(await canvasPixels(page)).toBeLessThan(9_000_000);

  await expect.poll(() => storedRecord(page, 'bookLayout/book')).toMatchObject({ zoom: 4 });
  await page.reload();
  await expectAt(page, 50);
  expect(await widthOf(page, 50)).toBe(390 * 4);
});

test('a double tap zooms in and out, and leaves the bars alone', async ({ page, serve }) => {
  await open(page, serve);
  const browser = await page.context().newCDPSession(page);
  // Sent together, so that a busy machine cannot part the taps.
  const doubleTap = () =>
    Promise.all(
      [[at(195)], [], [at(195)], []].map((touchPoints) =>
        browser.send('Input.dispatchTouchEvent', {
          type: touchPoints.length ? 'touchStart' : 'touchEnd',
          touchPoints,
        }),
      ),
    );
  await doubleTap();
  await expect.poll(() => widthOf(page, 1)).toBe(390 * 2.5);
  await doubleTap();
  await expect.poll(() => widthOf(page, 1)).toBe(390);
  await expect(page.getByTestId('page-field')).toBeVisible();
});

test('the keys and the wheel move and zoom, but not while typing', async ({ page, serve }) => {
  await open(page, serve);
  for (const [key, number] of [
    ['PageDown', 2],
    ['ArrowLeft', 3],
    ['PageUp', 2],
    ['End', 400],
    ['Home', 1],
  ]) {
    await page.keyboard.press(key);
    await expectAt(page, number);
  }
  await page.getByTestId('page-field').press('End');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 2800);
  await expect(page.getByTestId('page-indicator')).toHaveText(/^[35] \//);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await expect
    .poll(async () => (await page.locator('[data-page]').first().boundingBox()).width)
    .toBeGreaterThan(400);
});

for (const mode of ['scroll', 'paged']) {
  test(`in ${mode} mode, rotation and resizing keep the page`, async ({ page, serve }) => {
    await open(page, serve, { mode });
    await jumpTo(page, 237);
    await pull(page, at(195, 500), at(195, 400));
    for (const [width, height] of [
      [844, 390],
      [1280, 800],
      [320, 568],
    ]) {
      const before = await widthOf(page, 237);
      await page.setViewportSize({ width, height });
      await expect.poll(() => widthOf(page, 237)).not.toBe(before);
      await expectAt(page, 237);
    }
  });
}

test('night paper covers the pages either side, and keeps the page and the zoom', async ({
  page,
  serve,
}) => {
  await open(page, serve);
  await jumpTo(page, 50);
  await spread(page, 80, 100);
  await expectSharp(page, 50);
  const box = await sheetOf(page, 50).boundingBox();
  expect(await colourAt(page, 20, 200)).toEqual([255, 255, 255]);
  await page.getByTestId('night-toggle').click();
  expect(await sheetOf(page, 50).boundingBox()).toEqual(box);
  for (const number of [50, 49, 51]) {
    await jumpTo(page, number);
    expect(Math.max(...(await colourAt(page, 20, 200)))).toBeLessThan(32);
  }
});

test('at night, the view is dark before any page has been drawn', async ({ page, serve }) => {
  await seedRecords(page, { readerLook: { night: true, dayPaper: 'white', brightness: 100 } });
  await page.context().route('**/*.wasm', () => {});
  const { url } = await serve([{ id: 'book', volumes: [{ pageCount: 3 }] }]);
  await downloadVolumes(page, url, 'book');
  await page.getByTestId('read-book-1').click();
  await expect(sheetOf(page, 1)).toHaveAttribute('aria-busy', 'true');
  expect(Math.max(...(await colourAt(page, 195, 400)))).toBeLessThan(32);
});

test('a link jumps, a web link asks, and any other action is only a tap', async ({
  page,
  serve,
}) => {
  await open(page, serve, { pdf: await linkedPdf() });
  async function tapQuarter(quarter) {
    const { y, height } = await sheetOf(page, 1).boundingBox();
    await page.touchscreen.tap(195, y + (height * (quarter + 0.5)) / 4);
  }
  await tapQuarter(2);
  await expect(page.getByTestId('page-field')).toBeHidden();
  await tapQuarter(3);
  await expect(page.getByTestId('page-field')).toBeVisible();
  await tapQuarter(0);
  await expectAt(page, 30);
  await page.getByTestId('back-to-page').click();
  await expectAt(page, 1);
  await tapQuarter(1);
  await expect(page.getByText('https://example.org/source')).toBeVisible();
});

test('a book of slow pages gets a second worker, for as long as it is open', async ({
  page,
  serve,
}) => {
  await open(page, serve, { pdf: await slowPdf() });
  const engines = () => page.workers().filter((worker) => /\/main-/.test(worker.url())).length;
  await expect.poll(engines).toBe(2);
  for (const number of [9, 4]) await jumpTo(page, number);
  await expectSharp(page, 5);
  await page.getByTestId('back').last().click();
  await expect.poll(engines).toBe(1);
});

test('another tab can delete the book that is open', async ({ page, serve }) => {
  await open(page, serve);
  const second = await page.context().newPage();
  await second.goto(new URL('/downloads', page.url()).href);
  await second.getByTestId('delete-book-1').click();
  await second.getByTestId('confirm').click();
  await expect.poll(() => storedFiles(second)).toEqual({});
  await expect(page.getByTestId('reader-notice')).toBeVisible();
});
