import { expect } from './test.js';

/** Opens a book's page and downloads volumes as a user would. The page stays on the book. */
export async function downloadVolumes(page, url, bookId, volumeIds = [`${bookId}-1`]) {
  await page.goto(`${url}/book/${encodeURIComponent(bookId)}`);
  for (const id of volumeIds) {
    await page.getByTestId(`download-${id}`).click();
    await expect(page.getByTestId(`read-${id}`)).toBeVisible();
  }
}

/** The size of each file that downloads have stored in the browser, by path. */
export function storedFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const sizes = {};
    for (const folder of ['books', 'partial', 'adding']) {
      const directory = await root.getDirectoryHandle(folder, { create: true });
      for await (const [name, handle] of directory) {
        // A file can move between the listing and this call.
        const file = await handle.getFile().catch(() => null);
        if (file) sizes[`${folder}/${name}`] = file.size;
      }
    }
    return sizes;
  });
}

/** The checksum of a stored file, by the browser's own digest and not the app's. */
export function storedSha256(page, path) {
  return page.evaluate(async ([folder, name]) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    const file = await (await directory.getFileHandle(name)).getFile();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }, path.split('/'));
}
