import { FIND_BOOKS } from '../tests/support/findBooks.js';
import { accessibilityFaults } from './support/axe.js';
import { expect, test } from './support/test.js';

async function openWholeLibrary(page, url) {
  await page.goto(`${url}/library`);
  await page.getByTestId('shelf-download').click();
  await page.getByTestId('library-search').fill('ماء البئر');
  await expect(page.getByTestId('shelf-done')).toContainText('Found on 17 pages in 3 works');
  await expect(page.getByTestId('queue')).toBeHidden();
}

test('the shelf is searched offline, and Back returns to the same place in the list', async ({
  page,
  serve,
  context,
}) => {
  const { url } = await serve(FIND_BOOKS);
  await openWholeLibrary(page, url);
  expect(await accessibilityFaults(page)).toEqual([]);
  // The engine is fetched once a book is a tap away.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await page.getByTestId('more-bukhari').click();
  const hit = page.getByTestId('search-result').filter({ hasText: 'No. 80' });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(hit).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await hit.click({ trial: true });
  const { y } = await hit.boundingBox();
  await hit.click();
  await expect(page.getByTestId('page-indicator')).toContainText('80 / 120');
  await page.getByTestId('back').click();
  await expect.poll(async () => (await hit.boundingBox())?.y).toBeCloseTo(y, -1);

  await page.getByTestId('library-search').fill('ماء');
  await expect(page.getByTestId('shelf-done')).toBeInViewport();
});

test('a reference is two taps from the Library, with or without its volume', async ({
  page,
  serve,
}) => {
  const { url } = await serve(FIND_BOOKS);
  await page.goto(`${url}/library`);
  await page.getByTestId('library-search').tap();
  await page.keyboard.type('Bukhari 6018');
  await page.getByTestId('reading-download').tap();
  await expect(page.getByTestId('page-indicator')).toContainText('18 / 30');
  await page.getByTestId('back').tap();

  await page.getByTestId('library-search').fill('البخاري ٦٠٢٠');
  await page.getByTestId('reading').filter({ hasText: 'Hadith 6020 · Volume 2' }).tap();
  await expect(page.getByTestId('page-indicator')).toContainText('20 / 30');

  await page.goto(`${url}/book/bukhari?hadith=6005`);
  await expect(page.getByTestId('page-indicator')).toContainText('5 / 30');
});

test('an ayah of the Quran leads to its tafsirs', async ({ page, serve }) => {
  const { url } = await serve(FIND_BOOKS);
  await page.goto(`${url}/quran/2?ayah=255`);
  await page.getByTestId('ayah-tafsir-2:255').tap();
  await expect(page.getByTestId('tafsir-count')).toHaveText('3 to download');
  await page.getByRole('button', { name: /Download and open.*Qummi/ }).tap();
  await expect(page.getByTestId('reading-note')).toContainText('The one before is on 2:250');
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('button', { name: /Download and open.*Wajiz/ }).tap();
  await expect(page.getByTestId('page-indicator')).toContainText('3 / 3');
});
