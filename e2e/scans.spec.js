import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SHARED_DIR } from '../scripts/paths.js';
import { numberedPdf, sha256Of } from '../tests/support/library.js';
import { lockedPdf } from '../tests/support/pdfs.js';
import { accessibilityFaults } from './support/axe.js';
import { storedFiles, storedSha256 } from './support/downloads.js';
import { expectAt, jumpTo, sheetOf } from './support/pages.js';
import { expect, seedRecords, storedRecord, test } from './support/test.js';
import { drag } from './support/touch.js';

const PDF_DIR = path.join(SHARED_DIR, 'pdfs');
const INDEX = path.join(PDF_DIR, 'index.json');
const realFiles = existsSync(INDEX) ? JSON.parse(readFileSync(INDEX)) : [];

const pdfFile = (name, buffer) => ({ name, buffer, mimeType: 'application/pdf' });

async function add(page, url, files) {
  await page.goto(`${url}/downloads`);
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('add-pdf').tap();
  await (await choosing).setFiles(files);
}

/** Adds and opens a PDF of 12 pages, laid out as `layout` says. */
async function openOwn(page, serve, layout, records) {
  const bytes = await numberedPdf(12);
  const id = `own-${sha256Of(bytes)}`;
  await seedRecords(page, { [`bookLayout/${id}`]: { zoom: 1, ...layout }, ...records });
  const { url } = await serve([]);
  await add(page, url, pdfFile('Lesson notes.pdf', bytes));
  await expectAt(page, 1);
  return { id, url, bytes };
}

test('every PDF in the shared folder opens as the user’s own', async ({ page, serve }) => {
  test.skip(realFiles.length === 0, 'The shared folder has no PDFs');
  test.slow();
  const { url } = await serve([]);
  for (const { file, pages, sha256 } of realFiles) {
    await test.step(file, async () => {
      await add(page, url, path.join(PDF_DIR, file));
      await expectAt(page, 1);
      await expect(page.getByTestId('page-indicator')).toHaveText(new RegExp(`^1 / ${pages}\\b`));
      expect(await storedSha256(page, `books/own-${sha256}.pdf`)).toBe(sha256);
    });
  }
});

test('bad files get their causes and leave nothing', async ({ page, serve }) => {
  const { url } = await serve([]);
  await add(page, url, [
    pdfFile('empty.pdf', Buffer.alloc(0)),
    pdfFile('cut.pdf', (await numberedPdf(3)).subarray(0, 300)),
    pdfFile('locked.pdf', await lockedPdf()),
  ]);
  await expect(page.getByTestId('add-pdf-refusal')).toHaveText([/empty/, /damaged/, /password/]);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await storedFiles(page)).toEqual({});
});

test('an own PDF is renamed, turned, added again and deleted, unknown to the server', async ({
  page,
  serve,
}) => {
  const requests = [];
  const note = (request) => request.isNavigationRequest() || requests.push(request.url());
  page.on('request', note);
  const { id, url, bytes } = await openOwn(page, serve, { mode: 'paged' });
  await jumpTo(page, 5);
  await page.getByTestId('bookmark-toggle').tap();
  await page.goto(`${url}/library`);
  await expect(page.getByTestId(`book-${id}`)).toHaveText(/Lesson notes.*12\spages.*Your PDF/);
  await page.getByTestId(`book-${id}`).tap();
  await page.getByTestId(`edit-${id}`).tap();
  await page.getByTestId('own-title').fill('<b>Usul</b>');
  await page.getByTestId('direction-ltr').tap();
  await page.getByTestId('own-save').tap();
  await expect.poll(async () => (await storedRecord(page, `shelf/${id}`)).book.language).toBe('en');

  await add(page, url, pdfFile('copy.pdf', bytes));
  await expectAt(page, 5);
  await expect(page.getByTestId('top-bar')).toContainText('<b>Usul</b>');
  await expect(page.getByTestId('page-ribbon')).toBeVisible();
  await page.touchscreen.tap(375, 420);
  await expectAt(page, 6);

  await page.goBack();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByTestId(`delete-${id}`).tap();
  await expect(page.getByRole('dialog')).toContainText('cannot be downloaded again');
  await page.getByTestId('confirm').tap();
  await expect.poll(() => storedFiles(page)).toEqual({});
  expect(requests.filter((address) => address.includes(sha256Of(bytes)))).toEqual([]);
});

for (const uiLang of ['en', 'ur']) {
  test(`quick taps on an edge each turn an Arabic book, in ${uiLang}`, async ({ page, serve }) => {
    const readerLook = { night: uiLang === 'ur' };
    await openOwn(page, serve, { mode: 'paged' }, { settings: { uiLang }, readerLook });
    await page.evaluate(() => (window.isDoubleTapping = true));
    for (const x of [15, 15, 15, 15, 15, 375]) await page.touchscreen.tap(x, 420);
    await expect(sheetOf(page, 5)).toBeInViewport({ ratio: 0.99 });
    await drag(page, [
      [
        { x: 20, y: 420 },
        { x: 250, y: 420 },
      ],
    ]);
    await expect(sheetOf(page, 6)).toBeInViewport({ ratio: 0.99 });
  });
}

test('a trim widens the page, keeps it, and lets a drag bring a margin back', async ({
  page,
  serve,
}) => {
  const { id } = await openOwn(page, serve, { mode: 'scroll' });
  const box = async () => {
    const { x, width } = await sheetOf(page, 7).boundingBox();
    return [x, width].map((value) => Math.abs(Math.round(value / 5) * 5));
  };
  await jumpTo(page, 7);
  await page.getByTestId('open-display').tap();
  await page.getByTestId('trim').fill('12');
  await expect.poll(box).toEqual([60, 515]);
  await expectAt(page, 7);
  await expect.poll(() => storedRecord(page, `bookLayout/${id}`)).toMatchObject({ trim: 12 });

  await page.reload();
  await expectAt(page, 7);
  await expect.poll(box).toEqual([60, 515]);
  await drag(page, [
    [
      { x: 100, y: 420 },
      { x: 300, y: 420 },
    ],
  ]);
  await expect.poll(box).toEqual([0, 515]);
});
