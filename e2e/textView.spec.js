import { settingsRecord } from '../tests/support/records.js';
import { RARE_PHRASE, tagsIn, TEXT_BOOK } from '../tests/support/textBook.js';
import { accessibilityFaults } from './support/axe.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, seedRecords, storedRecord, test } from './support/test.js';
import { drag } from './support/touch.js';

const indicator = (page) => page.getByTestId('page-indicator');
const expectPage = (page, number) => expect(indicator(page)).toHaveText(new RegExp(`^${number} /`));

async function tap(page, ...testIds) {
  for (const id of testIds) await page.getByTestId(id).tap();
}

async function readText({ page, serve }, at) {
  const { url } = await serve([TEXT_BOOK]);
  await downloadVolumes(page, url, 'prose', ['prose-1', 'prose-2']);
  await page.goto(`${url}/read/prose-1?page=${at}`);
  await tap(page, 'text-toggle');
  await expect(page.getByTestId('text-view')).toBeVisible();
  return url;
}

/** The tags of the book's prose that are wholly clear of the bars, in order, each with its `y`. */
const tagsInSight = (page) =>
  page.evaluate(() => {
    const box = (id) => document.querySelector(`[data-testid="${id}"]`).getBoundingClientRect();
    const view = document.querySelector('[data-testid="text-view"]');
    const nodes = document.createTreeWalker(view, NodeFilter.SHOW_TEXT);
    const tags = [];
    while (nodes.nextNode()) {
      for (const { index, 0: tag } of nodes.currentNode.data.matchAll(/ص\d+ف\d+ك\d+/g)) {
        const range = document.createRange();
        range.setStart(nodes.currentNode, index);
        range.setEnd(nodes.currentNode, index + tag.length);
        const { top, bottom } = range.getBoundingClientRect();
        const y = (top + bottom) / 2;
        if (y > box('top-bar').bottom + 20 && y < box('bottom-bar').top) tags.push({ tag, y });
      }
    }
    return tags;
  });

const namesInSight = async (page) => (await tagsInSight(page)).map(({ tag }) => tag);

/** Drags the text up by `distance`, and holds still so that it does not coast. */
const scrollBy = (page, distance) =>
  drag(
    page,
    [
      [
        { x: 200, y: 400 + distance / 2 },
        { x: 200, y: 400 - distance / 2 },
      ],
    ],
    () => page.waitForTimeout(200),
  );

test('the line stays through sizes, rotation, the PDF and a reload, and 40 pt never pans sideways', async ({
  page,
  serve,
}) => {
  await readText({ page, serve }, 41);
  await expect.poll(async () => tagsIn((await namesInSight(page))[0])[0]).toEqual([41, 0, 0]);
  await scrollBy(page, 500);
  await expect.poll(async () => (await storedRecord(page, 'position/prose-1')).line?.block).toBe(1);
  await page.waitForTimeout(300);
  const [tag] = await namesInSight(page);
  const expectKept = async () => {
    await expect.poll(async () => (await namesInSight(page)).slice(0, 4)).toContain(tag);
    await expectPage(page, 41);
  };

  await tap(page, 'open-display');
  for (let size = 24; size <= 40; size += 2) {
    await tap(page, 'text-larger');
    await expect(page.getByTestId(/^row-41\/1$/).getByText(tag)).toHaveCSS(
      'font-size',
      `${size}px`,
    );
    await expectKept();
  }
  const overflow = (view) => view.scrollWidth - view.clientWidth;
  expect(await page.getByTestId('text-view').evaluate(overflow)).toBe(0);
  for (let size = 38; size >= 24; size -= 2) await tap(page, 'text-smaller');
  await tap(page, 'spacing-wide', 'text-vowels', 'open-display');
  await expect(page.getByTestId('text-view')).not.toContainText(/\p{M}/u);
  await expectKept();

  await page.setViewportSize({ width: 1024, height: 600 });
  await expect(page.getByTestId('text-view')).toHaveCSS('width', '1024px');
  await expect.poll(() => namesInSight(page)).toContain(tag);
  expect((await page.getByText(tag).boundingBox()).width).toBeLessThan(720);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectKept();

  await tap(page, 'text-toggle');
  await expect(page.locator('[data-page="41"]')).toBeInViewport();
  await page.waitForTimeout(400);
  await tap(page, 'text-toggle');
  await expectKept();
  await page.reload();
  await expectPage(page, 41);
  await expect(page.getByTestId('text-view')).toBeVisible();
  await expectKept();
});

test('scrolling far either way never jerks the text, and keeps only the pages near it', async ({
  page,
  serve,
}) => {
  await readText({ page, serve }, 60);
  await expect(page.getByTestId('row-58/1')).toBeAttached();
  for (const step of [...Array(25).fill(-400), ...Array(40).fill(400)]) {
    const { tag, y } = (await tagsInSight(page)).at(step > 0 ? -1 : 0);
    await page.getByTestId('text-view').evaluate((view, by) => (view.scrollTop += by), step);
    await page.waitForTimeout(120);
    const moved = (await tagsInSight(page)).find((each) => each.tag === tag);
    expect(Math.abs(y - moved.y - step)).toBeLessThan(3);
    expect(await page.getByTestId(/^row-\d/).count()).toBeLessThan(30);
  }
  await expectPage(page, '6[3-9]');
});

test('a hit is marked and in sight, above one slim row that returns', async ({ page, serve }) => {
  await readText({ page, serve }, 3);
  await tap(page, 'open-search');
  await page.getByTestId('book-search').fill('ماء البئر العذب');
  await page.getByTestId('search-result').first().tap();
  await page.getByRole('button', { name: 'Next result' }).tap();
  await expectPage(page, 20);
  // The hit before has the same words, and shows until this page is laid out.
  const marked = page.getByTestId('row-20/2').getByTestId('text-hit');
  await expect(marked).toHaveText(RARE_PHRASE);
  const hit = await marked.boundingBox();
  const row = await page.getByTestId('search-stepper').boundingBox();
  expect(hit.y).toBeGreaterThan(100);
  expect(hit.y + hit.height).toBeLessThan(row.y);
  expect(row.height).toBeLessThan(48);
  await tap(page, 'back-to-page');
  await expectPage(page, 3);
});

test('the last line of a volume comes clear of the bars and "Read volume 2", in both views', async ({
  page,
  serve,
}) => {
  await readText({ page, serve }, 120);
  const bottomOf = async (locator) => {
    const { y, height } = await locator.boundingBox();
    return y + height;
  };
  await scrollBy(page, 500);
  await scrollBy(page, 300);
  const { y: offerTop } = await page.getByTestId('next-volume').boundingBox();
  expect(await bottomOf(page.getByTestId('row-120/2'))).toBeLessThan(offerTop);
  await tap(page, 'text-toggle');
  await expect
    .poll(() => bottomOf(page.locator('[data-page="120"]')))
    .toBeLessThanOrEqual(offerTop);
});

for (const [uiLang, night] of [
  ['en', false],
  ['ur', true],
]) {
  test(`at 320 pt it fits and is accessible: ${uiLang}, ${night ? 'night' : 'light'}`, async ({
    page,
    serve,
  }) => {
    await seedRecords(page, {
      settings: settingsRecord({ uiLang }),
      readerLook: { night, dayPaper: 'sepia', brightness: 100 },
    });
    await page.setViewportSize({ width: 320, height: 568 });
    const url = await readText({ page, serve }, 3);
    await page.goto(`${url}/read/prose-1?page=20&q=${encodeURIComponent('البئر')}`);
    await expect(page.getByTestId('text-hit')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('heading', { name: 'باب 20', level: 2 })).toBeAttached();
    await expect(page.getByText('ص20ف1ك0')).toHaveCSS('direction', 'rtl');
    expect(await accessibilityFaults(page)).toEqual([]);
    await tap(page, 'open-display');
    await expect(page.getByTestId('text-larger')).toBeInViewport({ ratio: 1 });
    expect(await accessibilityFaults(page)).toEqual([]);
  });
}
