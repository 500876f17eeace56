import { LONG_ENTRY, NUMBERED_BOOK, PRINTED_BOOK, REMARK } from '../tests/support/quotedBooks.js';
import { settingsRecord } from '../tests/support/records.js';
import { accessibilityFaults } from './support/axe.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, seedRecords, test } from './support/test.js';
import { drag } from './support/touch.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const tap = (page, testID) => page.getByTestId(testID).tap();
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

async function openSecondPage(page, serve, book) {
  const { url } = await serve([book]);
  await downloadVolumes(page, url, book.id);
  await page.goto(`${url}/read/${book.id}-1?page=2`);
  await expect(page.getByTestId('page-indicator')).toContainText('2 / 5');
  return url;
}

/** A finger rests on a row until the dialog has opened under it. */
async function hold(page, row) {
  await page.getByTestId(`row-${row}`).tap({ trial: true });
  const { x, y, width, height } = await page.getByTestId(`row-${row}`).boundingBox();
  const point = { x: x + width / 2, y: y + height / 2 };
  await drag(page, [[point, point]], () => expect(page.getByTestId('quote-words')).toBeVisible());
}

test('a held entry is copied whole, narrowed, and marked', async ({ page, serve }) => {
  const url = await openSecondPage(page, serve, PRINTED_BOOK);
  await tap(page, 'text-toggle');
  await hold(page, '2/4');
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'quote-copy');
  await expect(page.getByTestId('toast')).toHaveText('Copied with its citation');
  expect(await copied(page)).toBe(
    `${LONG_ENTRY}\n${REMARK}\n\nAuthor of printed, Title of printed, Beirut, 1990, vol. 1, pp. 7–8, no. 12`,
  );

  await hold(page, '2/4');
  await tap(page, 'quote-some');
  await page.getByTestId('quote-word').nth(4).tap();
  await page.getByTestId('quote-word').nth(7).tap();
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'quote-done');
  await tap(page, 'quote-mark');
  const words = LONG_ENTRY.split(' ').slice(4, 8).join(' ');
  const highlighted = async () =>
    (await page.getByTestId('text-highlight').allTextContents()).join('');
  await expect.poll(highlighted).toBe(words);

  await page.goto(`${url}/bookmarks`);
  await page.getByTestId('bookmarks-search').fill('خبزا');
  await expect(page.getByTestId('bookmark')).toContainText(words);
});

test('in Urdu at night, three touches copy an entry from the PDF by its chapter and number', async ({
  page,
  serve,
}) => {
  await seedRecords(page, {
    settings: settingsRecord({ uiLang: 'ur' }),
    readerLook: { night: true, dayPaper: 'white', brightness: 100 },
  });
  await openSecondPage(page, serve, NUMBERED_BOOK);
  await tap(page, 'share-citation');
  await expect(page.getByTestId('page-passage')).toHaveCount(2);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByTestId('page-passage').last().tap();
  await expect(page.getByTestId('quote-words')).toBeVisible();
  await tap(page, 'quote-copy');
  await expect
    .poll(() => copied(page))
    .toBe(`${LONG_ENTRY}\n${REMARK}\n\nالراوي، الحكايات، كتاب الأسواق، ٢ - باب الجيران، رقم 12`);
});
