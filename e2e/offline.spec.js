import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { WEB_DIR } from '../scripts/paths.js';
import { writeServiceWorker } from '../scripts/web.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, test } from './support/test.js';

test.use({ serviceWorkers: 'allow' });

const BOOKS = [{ id: 'book', volumes: [{ pageCount: 40 }] }];

const isKeptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('after one visit, the app opens and reads with no network', async ({
  page,
  context,
  serve,
}) => {
  const { url, close } = await serve(BOOKS);
  await downloadVolumes(page, url, 'book');
  await isKeptOffline(page);
  await close();
  await context.setOffline(true);

  await page.goto(`${url}/library`);
  await page.getByTestId('book-book').click();
  await page.getByTestId('read-book-1').click();
  await expect(page.getByTestId('page-indicator')).toContainText('1 / 40');
  await expect(page.getByTestId('page-view').locator('canvas').first()).toBeVisible();

  await page.goto(`${url}/quran/2`);
  await expect(page.getByText('2:1', { exact: true })).toBeVisible();
});

test('a later visit picks up a new build', async ({ page, serve }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  await cp(WEB_DIR, webDir, { recursive: true });
  const { url } = await serve(BOOKS, { webDir });
  await page.goto(`${url}/library`);
  await isKeptOffline(page);

  const index = path.join(webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body>', '<body id="newer">'));
  await writeServiceWorker(webDir);

  await expect(async () => {
    await page.reload();
    await expect(page.locator('body#newer')).toBeAttached({ timeout: 5000 });
  }).toPass();
});
