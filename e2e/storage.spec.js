import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchOptions } from '../scripts/chromium.js';
import { SEARCHABLE_BOOK } from '../tests/support/searchableBook.js';
import { downloadVolumes, storedFiles } from './support/downloads.js';
import { test as base, expect, spaceTaps, storedRecord } from './support/test.js';

const { rows: RELEASED } = JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'));
const textsOf = (rows) => Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]);
const OLD_ROWS = textsOf({ tasbih: RELEASED.tasbih, settings: RELEASED.settings });
const { count: OLD_COUNT, id: OLD_ID } = RELEASED.tasbih.data.counters.find(
  ({ id }) => id === RELEASED.tasbih.data.chosenId,
);

const test = base.extend({
  /** One profile on disk. `launch()` gives a page, and `kill()` ends each process with no warning. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  device: async ({}, use, testInfo) => {
    let context;
    await use({
      async launch() {
        const options = { ...launchOptions, serviceWorkers: 'block' };
        context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
        await context.addInitScript(spaceTaps);
        return context.newPage();
      },
      quit: () => context.close(),
      async kill() {
        const session = await context.browser().newBrowserCDPSession();
        const { processInfo } = await session.send('SystemInfo.getProcessInfo');
        const closed = context.waitForEvent('close');
        // Playwright makes the browser the leader of a process group.
        process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
        await closed;
      },
    });
    await context.close();
  },
});

/** Writes as release 0.2.1 does, from a page that does not run the app. */
async function writeOldRows(page, url, rows) {
  await page.goto(`${url}/catalog.json`);
  await page.evaluate((old) => old.forEach((row) => localStorage.setItem(...row)), rows);
}

const storedCount = async (page) =>
  (await storedRecord(page, 'tasbih'))?.counters.find(({ id }) => id === OLD_ID).count;

test('a bookmark with its note outlasts a kill, and so does Clear data', async ({
  device,
  serve,
}) => {
  const { url } = await serve([SEARCHABLE_BOOK]);
  let page = await device.launch();
  await downloadVolumes(page, url, 'wells');
  await page.goto(`${url}/read/wells-1?page=4`);
  await page.getByTestId('bookmark-toggle').click();
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByTestId('note-field').fill('Before the kill');
  await page.getByTestId('note-save').click();
  await expect
    .poll(() => storedRecord(page, 'bookmarks/wells-1'))
    .toMatchObject({ marks: [{ note: 'Before the kill' }] });
  await device.kill();

  page = await device.launch();
  await page.goto(`${url}/bookmarks`);
  await expect(page.getByTestId('bookmark')).toContainText('Before the kill');
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('clear-data').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('toast')).toHaveText('All data was cleared');
  await expect(page).toHaveURL(`${url}/`);
  await device.kill();

  page = await device.launch();
  await page.goto(`${url}/bookmarks`);
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  expect(await storedRecord(page, 'shelf/wells-1')).toBeUndefined();
  expect(await storedFiles(page)).toEqual({});
});

test('a kill after the move from localStorage brings back no older row', async ({
  device,
  serve,
}) => {
  const { url } = await serve();
  await writeOldRows(await device.launch(), url, OLD_ROWS);
  await device.quit();

  let page = await device.launch();
  await page.goto(`${url}/tasbih`);
  await page.getByTestId('tasbih-tap').click();
  await expect.poll(() => storedCount(page)).toBe(OLD_COUNT + 1);
  await device.kill();

  page = await device.launch();
  // The kill usually undoes the clearing of localStorage. This makes sure of it.
  await writeOldRows(page, url, OLD_ROWS);
  await page.evaluate(() => localStorage.removeItem('moves'));
  await page.goto(`${url}/tasbih`);
  await expect(page.getByTestId('tasbih-count')).toHaveText(String(OLD_COUNT + 1));
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['moves']);
});

test('the rows of 0.2.1 move whole, and so does what its tab writes later', async ({
  page,
  serve,
}) => {
  const { url } = await serve();
  // The app itself rewrites the rows of files, alerts and sightings that are not here.
  const kept = Object.keys(RELEASED).filter(
    (key) => !/^(shelf|download\/|alerts|hijriSightings)/.test(key),
  );
  await writeOldRows(page, url, textsOf(RELEASED));
  await page.goto(`${url}/credits`);
  await page.getByTestId('back').waitFor();
  for (const key of kept) expect(await storedRecord(page, key)).toMatchObject(RELEASED[key].data);

  const later = { 'favorites/later': { version: 1, data: { savedAt: 1 } } };
  await writeOldRows(page, url, textsOf(later));
  await page.goto(`${url}/credits`);
  await expect.poll(() => storedRecord(page, 'favorites/later')).toEqual({ savedAt: 1 });
});

test('another tab follows a change, and Clear data', async ({ page, context, serve }) => {
  const { url } = await serve();
  const other = await context.newPage();
  await other.goto(`${url}/tasbih`);
  await page.goto(`${url}/tasbih`);
  await page.getByTestId('tasbih-tap').click();
  await expect(other.getByTestId('tasbih-count')).toHaveText('1');
  await page.goto(`${url}/settings`);
  await page.getByTestId('clear-data').click();
  await page.getByTestId('confirm').click();
  await expect(other.getByTestId('tasbih-count')).toHaveText('0');
});
