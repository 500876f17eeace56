import { expect } from './test.js';

/** Opens a book's page and downloads volumes as a user would. The page stays on the book. */
export async function downloadVolumes(page, url, bookId, volumeIds = [`${bookId}-1`]) {
  await page.goto(`${url}/book/${encodeURIComponent(bookId)}`);
  for (const id of volumeIds) {
    await page.getByTestId(`download-${id}`).click();
    await expect(page.getByTestId(`read-${id}`)).toBeVisible();
  }
}
