import { SEARCHABLE_BOOK } from '../tests/support/searchableBook.js';
import { accessibilityFaults } from './support/axe.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, test } from './support/test.js';

async function openSearch(page, url, volumeId) {
  await page.goto(`${url}/read/${volumeId}`);
  await page.getByTestId('open-search').click();
}

test('a phrase typed on an Urdu keyboard is found offline, and stepped through volumes', async ({
  page,
  serve,
  context,
}) => {
  const { url } = await serve([SEARCHABLE_BOOK]);
  await downloadVolumes(page, url, 'wells', ['wells-1', 'wells-2', 'wells-3']);
  await openSearch(page, url, 'wells-1');
  await expect(page.getByTestId('page-indicator')).toContainText('1 / 12');
  await context.setOffline(true);

  const results = page.getByTestId('search-result');
  await page.getByTestId('book-search').fill('ماء البیر');
  await expect(page.getByText('Found on 2 pages')).toBeVisible();
  await expect(results.getByTestId('search-match')).toHaveText(['مَاءِ البِئْرِ', 'ماء البئر']);

  await page.getByRole('radio', { name: 'All 3 downloaded' }).click();
  await expect(results).toHaveText([
    /Vol. 1 · Printed page 3/,
    /Vol. 1 · Printed page 6/,
    /Vol. 2 · Printed page 5/,
  ]);
  await expect(page.getByText('Volume 3 has no text to search.')).toBeVisible();

  expect(await accessibilityFaults(page)).toEqual([]);

  await results.nth(1).click();
  await expect(page.getByTestId('page-indicator')).toContainText('8 / 12');
  await page.getByRole('button', { name: 'Next result' }).click();
  await expect(page).toHaveURL(/wells-2/);
  await expect(page.getByTestId('page-indicator')).toContainText('7 / 12');
  await expect(page.getByTestId('search-stepper')).toContainText('3 of 3');
  await expect(page.getByRole('button', { name: 'Next result' })).toBeDisabled();

  await page.getByRole('button', { name: 'Hide the results' }).click();
  await expect(page.getByTestId('search-stepper')).toBeHidden();
  await page.getByTestId('open-search').click();
  await expect(results).toHaveCount(3);
});

test('a scan says that it has no text, and offers the other volumes', async ({ page, serve }) => {
  const { url } = await serve([SEARCHABLE_BOOK]);
  await downloadVolumes(page, url, 'wells', ['wells-2', 'wells-3']);
  await openSearch(page, url, 'wells-3');
  await page.getByTestId('book-search').fill('البئر');
  await expect(page.getByTestId('search-empty')).toContainText('This volume has no text');
  await page.getByRole('button', { name: 'Search all downloaded volumes' }).click();
  await expect(page.getByTestId('search-result')).toHaveCount(1);
});
