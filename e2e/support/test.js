import { test as base, expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { WEB_DIR } from '../../scripts/paths.js';
import { createApp } from '../../server/app.js';
import { listen } from '../../server/listen.js';
import { writeLibrary } from '../../tests/support/library.js';

export { expect };

export const test = base.extend({
  /** Serves the built app and `books` (see `writeLibrary`) from the real backend: `{ url, dir, catalog, close }`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serve: async ({}, use) => {
    const started = [];
    await use(async (books = [], { webDir = WEB_DIR } = {}) => {
      const library = await writeLibrary(books);
      const server = await listen(createApp({ libraryDir: library.dir, webDir }));
      started.push({ ...library, ...server });
      return started.at(-1);
    });
    for (const { close, dir } of started) {
      await close();
      await rm(dir, { recursive: true });
    }
  },

  /** Any test fails if the app throws. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Stores records, as `{ key: data }`, before the app first opens. A reload keeps later changes. */
export function seedRecords(page, records) {
  return page.addInitScript((seeds) => {
    for (const [key, data] of Object.entries(seeds)) {
      if (!localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, records);
}
