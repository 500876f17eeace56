import { readFile } from 'node:fs/promises';
import { ayahsRecord, bookmarksRecord, unlistedVolume } from '../tests/support/bookmarks.js';
import { SEARCHABLE_BOOK } from '../tests/support/searchableBook.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, seedRecords, storedRecord, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openPage(page, url, number) {
  await page.goto(`${url}/read/wells-1?page=${number}`);
  await expect(page.getByTestId('page-indicator')).toContainText(`${number} / 12`);
  await expect(page.getByTestId('page-indicator')).toContainText(
    new RegExp(`/ 12\\D+${number - 2}`),
  );
}

async function startReading(page, serve, number) {
  const { url } = await serve([SEARCHABLE_BOOK]);
  await downloadVolumes(page, url, 'wells');
  await openPage(page, url, number);
  return url;
}

async function importFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import bookmarks').click();
  await (await chooser).setFiles({ name: 'bookmarks.json', mimeType: 'text/plain', buffer });
}

test('a bookmark and its note outlive an undone removal, a restart and the volume', async ({
  page,
  serve,
}) => {
  const url = await startReading(page, serve, 5);
  await page.getByTestId('bookmark-toggle').click();
  await expect(page.getByTestId('page-ribbon')).toBeAttached();
  await button(page, 'Add note').click();
  await page.getByTestId('note-field').fill('مسألة البئر');
  await page.getByTestId('note-save').click();

  await page.getByTestId('bookmark-toggle').click();
  await expect(page.getByTestId('page-ribbon')).not.toBeAttached();
  await button(page, 'Undo').click();
  await page.getByTestId('open-contents').click();
  await page.getByTestId('drawer-bookmarks').click();
  await expect(page.getByTestId('bookmark')).toContainText(
    /Printed page 3.*الفصل الأول.*مسألة البئر/,
  );

  await page.goto(`${url}/book/wells`);
  await page.getByTestId('delete-wells-1').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('download-wells-1')).toBeVisible();
  await page.goto(`${url}/bookmarks`);
  await expect(page.getByTestId('bookmark')).toContainText('Not downloaded');
  await page.getByTestId('download-wells-1').click();
  await expect(page.getByTestId('bookmark')).toContainText('File page 5');
  await page.getByText('مسألة البئر').click();
  await expect(page.getByTestId('page-indicator')).toContainText('5 / 12');
});

test('two tabs that write at once keep each other’s bookmarks', async ({
  page,
  serve,
  context,
}) => {
  const url = await startReading(page, serve, 4);
  const other = await context.newPage();
  // This tab hears of no change until it has made its own, as when both write in one instant.
  await other.addInitScript(() => {
    const { addEventListener } = BroadcastChannel.prototype;
    BroadcastChannel.prototype.addEventListener = function (type, listener) {
      addEventListener.call(this, type, (event) => window.isListening && listener(event));
    };
  });
  await openPage(other, url, 9);
  const storedPages = async () =>
    (await storedRecord(other, 'bookmarks/wells-1'))?.marks.map((mark) => mark.page).sort();

  await page.getByTestId('bookmark-toggle').click();
  await expect.poll(storedPages).toEqual([4]);
  await other.getByTestId('bookmark-toggle').click();
  await expect.poll(storedPages).toEqual([4, 9]);

  await other.evaluate(() => (window.isListening = true));
  await page.getByTestId('bookmark-toggle').click();
  await expect.poll(storedPages).toEqual([9]);
  await other.goto(`${url}/bookmarks`);
  await expect(other.getByTestId('bookmark')).toHaveText([/Printed page 7/]);
});

test('bookmarks are searched, exported, and merged back from the file', async ({ page, serve }) => {
  const { url } = await serve([SEARCHABLE_BOOK]);
  await seedRecords(page, {
    'bookmarks/gone-1': bookmarksRecord(unlistedVolume('gone'), [
      { page: 3, note: 'كِتَابُ الطهارة' },
      { page: 8, note: 'For the lesson' },
    ]),
    'bookmarks/quran': ayahsRecord([{ surah: 2, ayah: 255, surahName: 'Al-Baqarah' }]),
  });
  await page.goto(`${url}/bookmarks`);
  const cards = page.getByTestId('bookmark');
  await page.getByTestId('bookmarks-search').fill('کتاب');
  await expect(cards).toHaveText([/Page 3/]);
  await button(page, 'Clear search').click();

  await page.getByTestId('bookmarks-transfer').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export bookmarks').click();
  const file = await readFile(await (await download).path());
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'Remove the bookmark on Page 8').click();
  await expect(cards).toHaveCount(2);

  await page.getByTestId('bookmarks-transfer').click();
  await importFile(page, Buffer.from('page,note'));
  await expect(page.getByRole('alert')).toContainText('This is not a bookmarks file');
  await importFile(page, file);
  await expect(page.getByText('1 bookmark imported')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(cards).toHaveCount(3);
  await expect(page.getByText('For the lesson')).toBeVisible();
});

test('a browser with no share sheet copies the citation and says so', async ({
  page,
  serve,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await startReading(page, serve, 5);
  await page.getByTestId('share-citation').click();
  await page.getByTestId('quote-share').click();
  await expect(page.getByTestId('toast')).toHaveText('Citation copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Author of wells, Title of wells, Second edition, vol. 1, p. 3',
  );
});
