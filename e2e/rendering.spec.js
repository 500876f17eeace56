import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SHARED_DIR } from '../scripts/paths.js';
import { awkwardPdf, lockedPdf, PICTURE_SIDE } from '../tests/support/pdfs.js';
import { downloadVolumes } from './support/downloads.js';
import { expectAt, jumpTo } from './support/pages.js';
import { differenceFromPoppler, hasPoppler } from './support/poppler.js';
import { expect, seedRecords, test } from './support/test.js';

const PDF_DIR = path.join(SHARED_DIR, 'pdfs');
const INDEX = path.join(PDF_DIR, 'index.json');
const realFiles = existsSync(INDEX) ? JSON.parse(readFileSync(INDEX)) : [];

/** Downloads and opens a PDF that the catalog says has one page. Resolves to the served file. */
async function open(page, serve, pdf) {
  await seedRecords(page, { 'bookLayout/book': { mode: 'paged', zoom: 1 } });
  const { url, dir } = await serve([{ id: 'book', volumes: [{ pageCount: 1, pdf }] }]);
  await downloadVolumes(page, url, 'book');
  await page.getByTestId('read-book-1').click();
  return path.join(dir, 'volumes/book-1.pdf');
}

async function expectLikePoppler(page, file, number, { name, tolerance }) {
  await jumpTo(page, number);
  // The page may still be sliding clear of the bars.
  await expect(async () => {
    const { shape, ink } = await differenceFromPoppler(page, file, number);
    expect(shape, `the shape of ${name}`).toBeLessThan(0.01);
    expect(ink, `the ink of ${name}`).toBeLessThan(tolerance);
  }).toPass({ timeout: 15_000 });
}

test.describe('beside poppler', () => {
  test.skip(!hasPoppler, 'needs pdftoppm');
  // Tall enough to hold the narrowest page whole between the bars.
  test.use({ viewport: { width: 390, height: 1040 } });

  test('cropped, rotated, clipped, masked and inverted scans look the same', async ({
    page,
    serve,
  }) => {
    await page.setContent(`<body style="margin: 0; height: 100vh; background:
      conic-gradient(at 30% 40%, navy 25%, gold 0 60%, white 0 80%, brown 0)">`);
    const side = PICTURE_SIDE / 2;
    await page.setViewportSize({ width: side, height: side });
    const { names, pdf } = await awkwardPdf(await page.screenshot({ type: 'jpeg' }));
    await page.setViewportSize({ width: 390, height: 844 });

    const file = await open(page, serve, pdf);
    await expectAt(page, 1);
    for (const [index, name] of names.entries()) {
      await expectLikePoppler(page, file, index + 1, { name, tolerance: 0.05 });
    }
  });

  test('the shared PDFs are at hand', () => {
    test.skip(!existsSync(INDEX), 'needs ../shared/pdfs');
    expect(realFiles.length).toBeGreaterThan(0);
  });

  for (const { file: name, pages } of realFiles) {
    test(`${name} has ${pages} pages, and looks the same`, async ({ page, serve }) => {
      const file = await open(page, serve, readFileSync(path.join(PDF_DIR, name)));
      await expect(page.getByTestId('page-indicator')).toHaveText(new RegExp(`^1 / ${pages}`));
      for (const number of new Set([1, Math.ceil(pages / 2), pages])) {
        await expectLikePoppler(page, file, number, { name, tolerance: 0.15 });
      }
    });
  }
});

for (const [name, makePdf, message] of [
  ['is no PDF', () => Buffer.from('<html>Sign in to the Wi-Fi</html>'), /is not a PDF/],
  ['is cut short', () => Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Cat'), /damaged/],
  ['needs a password', lockedPdf, /needs a password/],
]) {
  test(`a file that ${name} gets a clear message`, async ({ page, serve }) => {
    await open(page, serve, await makePdf());
    await expect(page.getByTestId('reader-notice')).toContainText(message);
  });
}

test('an engine that could not be fetched is fetched again on another try', async ({
  page,
  serve,
}) => {
  await page.context().route('**/*.wasm', (route) => route.abort());
  await open(page, serve);
  await expect(page.getByTestId('reader-notice')).toBeVisible();
  await page.context().unroute('**/*.wasm');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectAt(page, 1);
});
