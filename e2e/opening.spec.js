import { downloadVolumes } from './support/downloads.js';
import { expectAt } from './support/pages.js';
import { expect, test } from './support/test.js';

test('until the first page is drawn there is a spinner, and Back works', async ({
  page,
  context,
  serve,
}) => {
  let startEngine;
  const started = new Promise((resolve) => {
    startEngine = resolve;
  });
  await context.route('**/*.wasm', (route) => started.then(() => route.continue()));
  const { url } = await serve([{ id: 'book', volumes: [{ pageCount: 4 }] }]);
  await downloadVolumes(page, url, 'book');
  await page.getByTestId('read-book-1').click();
  await expect(page.getByTestId('page-opening')).toBeVisible();
  await page.getByTestId('back').filter({ visible: true }).click();
  await page.getByTestId('read-book-1').click();
  startEngine();
  await expectAt(page, 1);
  await expect(page.getByTestId('page-opening')).toBeHidden();
});
