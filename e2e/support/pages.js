import { expect } from './test.js';

export const sheetOf = (page, number) => page.locator(`[data-page="${number}"]`);

export const expectSharp = (page, number) =>
  expect(sheetOf(page, number)).toHaveAttribute('aria-busy', 'false');

export async function expectAt(page, number) {
  await expect(page.getByTestId('page-indicator')).toHaveText(new RegExp(`^${number} / `));
  await expectSharp(page, number);
  await expect(sheetOf(page, number)).toBeInViewport();
}

export async function jumpTo(page, number) {
  await page.getByTestId('page-field').fill(String(number));
  await page.keyboard.press('Enter');
  await expectAt(page, number);
}
