import { indexOf, SCAN, SET } from '../tests/support/readerBooks.js';
import { settingsRecord } from '../tests/support/records.js';
import { accessibilityFaults } from './support/axe.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, seedRecords, test } from './support/test.js';
import { drag } from './support/touch.js';

const expectPage = (page, number, rest = '') =>
  expect(page.getByTestId('page-indicator')).toHaveText(new RegExp(`^${number} / \\d+${rest}`));

async function typePage(page, text) {
  await page.getByTestId('page-field').fill(text);
  await page.getByTestId('page-field').press('Enter');
}

async function tap(page, ...testIds) {
  for (const id of testIds) await page.getByTestId(id).tap();
}

/** Downloads the first `volumes` of `book`, and opens the first at page `at`. */
async function read({ page, serve }, { book = SET, volumes = 1, at = 1 } = {}) {
  const { url } = await serve([book]);
  const ids = Array.from({ length: volumes }, (_, number) => `${book.id}-${number + 1}`);
  await downloadVolumes(page, url, book.id, ids);
  await page.goto(`${url}/read/${ids[0]}?page=${at}`);
  await expectPage(page, at);
  return url;
}

test('acceptance check 7: offline, a volume opens from Downloads and page 9999 of 400 is refused', async ({
  page,
  serve,
  context,
}) => {
  const url = await read({ page, serve });
  await page.goto(`${url}/downloads`, { waitUntil: 'networkidle' });
  await context.setOffline(true);
  await tap(page, 'read-set-1');
  await expect(page.locator('[data-page="1"][aria-busy="false"]')).toBeInViewport();
  await typePage(page, '9999');
  await expect(page.getByTestId('page-error')).toContainText('Enter a page from 1 to 400');
  await expectPage(page, 1);
});

test('the field takes any digits and printed pages, and a reload keeps the page', async ({
  page,
  serve,
}) => {
  await read({ page, serve }, { at: 5 });
  for (const typed of ['12abc', '1e2', '0', '-1', '2.5']) {
    await typePage(page, typed);
    await expect(page.getByTestId('page-error')).toBeVisible();
  }
  for (const typed of ['۱۲۳', '١٢٣', ' 123 ']) {
    await typePage(page, typed);
    await expectPage(page, 123);
    await tap(page, 'back-to-page');
    await expectPage(page, 5);
  }
  await tap(page, 'printed-toggle');
  await typePage(page, '49');
  await expectPage(page, 64, ' printed 49');
  await page.reload();
  await expectPage(page, 64, ' printed 49');
  await expect(page.locator('[data-page="64"]')).toBeInViewport({ ratio: 0.9 });
});

test('page by page, right to left: a swipe right from 10 is 11, and it survives a closed tab', async ({
  page,
  serve,
  context,
}) => {
  const url = await read({ page, serve }, { at: 10 });
  await tap(page, 'open-display', 'mode-paged', 'open-display');
  await expect(page.locator('[data-page="10"][aria-busy="false"]')).toBeInViewport();
  await drag(page, [
    [
      { x: 40, y: 400 },
      { x: 350, y: 400 },
    ],
  ]);
  await expectPage(page, 11);
  await tap(page, 'bookmark-toggle', 'open-contents', 'drawer-bookmarks');
  await expect(page.getByTestId('bookmark')).toContainText('11');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`${url}/read/set-1`);
  await expectPage(reopened, 11);
  await tap(reopened, 'open-display');
  await expect(reopened.getByTestId('mode-paged')).toBeChecked();
});

test('a tap hides and shows the bars without resizing the page', async ({ page, serve }) => {
  await read({ page, serve }, { at: 70 });
  const frame = await page.getByTestId('page-view').boundingBox();
  await tap(page, 'page-view');
  await expect(page.getByTestId('page-field')).toBeHidden();
  await expect(page.getByTestId('show-bars')).toHaveText('On wells70 / 400');
  expect(await page.getByTestId('page-view').boundingBox()).toEqual(frame);
  await tap(page, 'page-view');
  await expect(page.getByTestId('page-field')).toBeVisible();
});

test('the scrubber runs right to left under a finger, names the chapter and takes keys', async ({
  page,
  serve,
}) => {
  await read({ page, serve });
  const { x, y, width, height } = await page.getByTestId('scrubber').boundingBox();
  const thumb = { x: x + width - 9, y: y + height / 2 };
  await drag(page, [[thumb, { ...thumb, x: x + width * 0.4 }]], async () => {
    await expect(page.getByTestId('scrubber-preview')).toContainText('On markets');
    await expectPage(page, 1);
  });
  await expectPage(page, '2[34]\\d');
  await expect(page.getByTestId('back-to-page')).toContainText('Back to page 1');
  await page.getByTestId('scrubber').press('End');
  await expectPage(page, 400);
});

test('the contents open at the current chapter, unfold, and filter in any letter forms', async ({
  page,
  serve,
}) => {
  await read({ page, serve }, { at: 70 });
  const entries = page.getByTestId(/^chapter-\d/).filter({ visible: true });
  await tap(page, 'open-contents');
  await expect(entries).toHaveCount(4);
  await expect(page.getByTestId('chapter-2')).toHaveAttribute('aria-current', 'location');
  await page.getByRole('button', { name: 'Sections of Part two' }).tap();
  await expect(entries).toHaveCount(6);
  await page.getByTestId('contents-filter').fill('المدرسہ');
  await expect(entries).toHaveCount(1);
  await entries.tap();
  await expectPage(page, 300);

  // Two entries begin on page 16, and the header names the one that was chosen.
  await tap(page, 'open-contents', 'chapter-0');
  await expect(page.getByTestId('chapter')).toHaveText('Part one');
  await tap(page, 'open-contents');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('drawer')).toBeHidden();
});

test('of 6,000 entries, the current one is in view and only its neighbours are drawn', async ({
  page,
  serve,
}) => {
  const contents = Array.from({ length: 6000 }, (_, at) => ({
    title: `Chapter ${at} ${'of some length '.repeat(at % 5)}`,
    page: 1 + Math.floor(at / 60),
    level: 1,
  }));
  const index = indexOf({ pageCount: 100, frontPages: 0, contents });
  await read(
    { page, serve },
    { book: { id: 'long', volumes: [{ pageCount: 100, index }] }, at: 80 },
  );
  await tap(page, 'open-contents');
  await expect(page.getByTestId('chapter-4799')).toBeInViewport();
  expect(await page.getByTestId(/^chapter-\d/).count()).toBeLessThan(80);
  await page.getByTestId('contents').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(page.getByTestId('chapter-5999')).toBeInViewport();
});

test('a student finds a phrase, notes it, checks another volume, comes back and cites it', async ({
  page,
  serve,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await read({ page, serve }, { volumes: 2, at: 20 });
  await tap(page, 'open-search');
  await page.getByTestId('book-search').fill('garden');
  await page.getByTestId('search-result').first().tap();
  await page.getByTestId('search-stepper').getByRole('button', { name: /next/i }).tap();
  await expectPage(page, 200);
  await tap(page, 'bookmark-toggle');
  await page.getByTestId('toast').getByRole('button').tap();
  await page.getByTestId('note-field').fill('For the lesson');
  await tap(page, 'note-save', 'open-volumes', 'switch-set-2', 'printed-toggle');
  await typePage(page, '9');
  await expectPage(page, 11, ' printed 9');

  await tap(page, 'back-to-page');
  await expectPage(page, 200, ' printed 185');
  await tap(page, 'share-citation', 'quote-copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Title of set.*Second edition.*1.*185/);
  // The walk through the results is one step.
  await tap(page, 'back-to-page');
  await expectPage(page, 20);
});

test('with the bars hidden, the last page offers the next volume', async ({ page, serve }) => {
  await read({ page, serve }, { volumes: 2, at: 400 });
  await tap(page, 'page-view', 'next-volume-button');
  await expect(page.getByTestId('page-indicator')).toHaveText('1 / 30');
  await expect(page).toHaveURL(/\/read\/set-2$/);
});

test('night mode and the dimmer are remembered, and leave the rest of the app light', async ({
  page,
  serve,
}) => {
  await read({ page, serve }, { book: SCAN, at: 50 });
  await tap(page, 'night-toggle', 'open-display');
  await page.getByTestId('brightness').fill('50');
  await page.reload();
  await expectPage(page, 50);
  await expect(page.getByTestId('night-toggle')).toBeChecked();
  await expect(page.getByTestId('page-field')).toHaveCSS('color', 'rgb(232, 232, 232)');
  await expect(page.getByTestId('dimmer')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0.5)');
  await tap(page, 'back');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 245, 245)');
});

for (const settings of [{ theme: 'light' }, { theme: 'dark', uiLang: 'ur' }]) {
  test(`at 320 pt, every part fits and is accessible: ${Object.values(settings)}`, async ({
    page,
    serve,
  }) => {
    await seedRecords(page, { settings: settingsRecord(settings) });
    await page.setViewportSize({ width: 320, height: 568 });
    await read({ page, serve }, { at: 70 });
    await typePage(page, '400');
    await typePage(page, '9999');
    for (const id of [
      'back',
      'bookmark-toggle',
      'open-contents',
      'page-go',
      'open-display',
      'back-to-page',
    ]) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
    }
    expect(await accessibilityFaults(page)).toEqual([]);
    for (const id of ['open-display', 'open-contents', 'open-volumes']) {
      await tap(page, id);
      expect(await accessibilityFaults(page)).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });
}
