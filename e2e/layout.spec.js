import { prayerRecords } from '../tests/support/prayer.js';
import { settingsRecord } from '../tests/support/records.js';
import { MIXED_BOOKS } from '../tests/support/shelfBooks.js';
import { accessibilityFaults } from './support/axe.js';
import { expect, seedRecords, test } from './support/test.js';

const SMALL = { width: 320, height: 568 };
const SIDEWAYS = { width: 844, height: 390 };

async function expectInView(page, ...testIds) {
  for (const id of testIds) await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.95 });
}

test('held sideways, screens show their main parts without scrolling', async ({ page, serve }) => {
  const { url } = await serve(MIXED_BOOKS);
  await page.setViewportSize(SIDEWAYS);
  await page.goto(url);
  await expectInView(page, 'translationLang-en', 'translationLang-ur', 'onboarding-next');

  await page.getByTestId('onboarding-skip').click();
  await expectInView(page, 'book-irshad', 'book-kafi', 'book-muwatta', 'book-jalalayn');
  await page.getByTestId('book-kafi').click();
  await expectInView(page, 'download-all', 'download-kafi-1');
});

test('held sideways, Home has the times beside the countdown', async ({ page, serve }) => {
  const { url } = await serve();
  await page.setViewportSize(SIDEWAYS);
  await seedRecords(page, { settings: settingsRecord({ uiLang: 'ur' }), ...prayerRecords() });
  await page.goto(url);
  await expectInView(page, 'countdown', 'time-fajr', 'time-dhuhr');
});

test('at 320 pt, choosing a dua category moves no other', async ({ page, serve }) => {
  const { url } = await serve();
  await page.setViewportSize(SMALL);
  await page.goto(`${url}/duas`);
  const last = page.getByTestId('dua-category-favorites');
  const place = await last.boundingBox();
  await page.getByTestId('dua-category-ziyarat').click();
  await expect(page.getByTestId('dua-category-ziyarat')).toBeChecked();
  expect(await last.boundingBox()).toEqual(place);
});

test('a dialog that is too tall keeps its buttons in view', async ({ page, serve }) => {
  const { url } = await serve();
  await page.setViewportSize(SIDEWAYS);
  await page.goto(`${url}/quran/1`);
  await page.getByRole('button', { name: 'Translation' }).click();
  await expect(page.getByRole('radio').last()).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 0.95 });
  expect(await accessibilityFaults(page)).toEqual([]);
});
