import { test as base, expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { WEB_DIR } from '../../scripts/paths.js';
import { createApp } from '../../server/app.js';
import { listen } from '../../server/listen.js';
import { writeLibrary } from '../../tests/support/library.js';

export { expect };

/**
 * Runs in the page. A test taps sooner than a person could aim, so each click moves the pointer's
 * clock on by a second, except within `doubleTap`.
 */
export function spaceTaps() {
  const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  let lead = 0;
  Object.defineProperty(PointerEvent.prototype, 'timeStamp', {
    get() {
      return get.call(this) + lead;
    },
  });
  addEventListener('click', () => (lead += window.isDoubleTapping ? 0 : 1000), true);
}

export const test = base.extend({
  context: async ({ context }, use) => {
    await context.addInitScript(spaceTaps);
    await use(context);
  },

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

/** Runs in the page, also before the app has: calls `use` with the table of the app's records. */
function withRows(use) {
  const opening = indexedDB.open('records', 1);
  opening.onupgradeneeded = () =>
    ['rows', 'moves'].forEach((name) => opening.result.createObjectStore(name));
  opening.onsuccess = () =>
    use(opening.result.transaction('rows', 'readwrite').objectStore('rows'));
}

/** Stores records, as `{ key: data }`, before the app first opens. A reload keeps later changes. */
export function seedRecords(page, records) {
  const seed = (seeds) => (rows) => {
    for (const [key, data] of Object.entries(seeds)) {
      const adding = rows.add(JSON.stringify({ version: 1, data }), key);
      adding.onerror = (event) => event.preventDefault();
    }
  };
  return page.addInitScript(`(${withRows})((${seed})(${JSON.stringify(records)}))`);
}

/** The data that the app has stored under `key`, or undefined. */
export async function storedRecord(page, key) {
  const read = (wanted, resolve) => (rows) => {
    rows.get(wanted).onsuccess = ({ target }) => resolve(target.result);
  };
  const text = await page.evaluate(
    `new Promise((resolve) => (${withRows})((${read})(${JSON.stringify(key)}, resolve)))`,
  );
  return text && JSON.parse(text).data;
}
