import { prayerRecords } from '../tests/support/prayer.js';
import { SET } from '../tests/support/readerBooks.js';
import { settingsRecord } from '../tests/support/records.js';
import { SCREENS } from '../tests/support/screens.js';
import { MIXED_BOOKS } from '../tests/support/shelfBooks.js';
import { accessibilityFaults } from './support/axe.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, seedRecords, test } from './support/test.js';

const SETUPS = {
  'English, light, on a phone': { viewport: { width: 390, height: 844 }, theme: 'light' },
  'Urdu, dark, at 320 pt': { viewport: { width: 320, height: 568 }, theme: 'dark', uiLang: 'ur' },
  'English, dark, in landscape': { viewport: { width: 844, height: 390 }, theme: 'dark' },
  'Urdu, light, on a tablet': {
    viewport: { width: 820, height: 1180 },
    theme: 'light',
    uiLang: 'ur',
  },
};

/** Controls that stick out of the window's sides, other than in a row that scrolls sideways. */
const cutOffControls = (page) =>
  page.locator('button, input, [role=radio], [role=switch]').evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { left, right } = control.getBoundingClientRect();
        let row = control.parentElement;
        while (row && getComputedStyle(row).overflowX !== 'auto') row = row.parentElement;
        return !row && (left < -1 || right > window.innerWidth + 1);
      })
      .map((control) => control.getAttribute('aria-label') ?? control.textContent),
  );

for (const [name, { viewport, ...settings }] of Object.entries(SETUPS)) {
  test(`every screen passes axe and fits: ${name}`, async ({ page, serve }) => {
    test.slow();
    const { url } = await serve([SET, ...MIXED_BOOKS]);
    await page.setViewportSize(viewport);
    await seedRecords(page, { settings: settingsRecord(settings), ...prayerRecords() });
    await downloadVolumes(page, url, 'set');
    for (const [link, testId] of Object.entries(SCREENS)) {
      await page.goto(url + link);
      await expect(page.getByTestId(testId).first()).toBeVisible();
      expect.soft(await accessibilityFaults(page), link).toEqual([]);
      expect.soft(await cutOffControls(page), link).toEqual([]);
    }
  });
}

test('the Urdu interface mirrors, apart from the translation language', async ({ page, serve }) => {
  const { url } = await serve();
  await page.goto(`${url}/settings`);
  await page.getByTestId('uiLang-ur').click();
  const leftOf = async (testId) => (await page.getByTestId(testId).boundingBox()).x;
  await expect
    .poll(async () => (await leftOf('tab-home')) > (await leftOf('tab-settings')))
    .toBe(true);
  await expect(page.locator('[lang=ur][dir=rtl]').first()).toBeVisible();
  await expect(page.getByTestId('translationLang-en')).toBeChecked();
});
