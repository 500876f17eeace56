import { MIXED_BOOKS } from '../tests/support/shelfBooks.js';
import { downloadVolumes } from './support/downloads.js';
import { expect, test } from './support/test.js';
import { drag } from './support/touch.js';

const expectBooks = (page, titles) =>
  expect(page.getByTestId(/^book-/)).toHaveText(titles.map((title) => new RegExp(title)));

test('tabs, a swipe, the tradition filter and search narrow the books', async ({ page, serve }) => {
  const { url } = await serve(MIXED_BOOKS);
  await page.goto(`${url}/library`);
  await expectBooks(page, ['Irshad', 'Kafi', 'Muwatta', 'Jalalayn']);

  await page.getByTestId('section-history').tap();
  await expectBooks(page, ['Irshad']);
  await drag(page, [
    [
      { x: 100, y: 600 },
      { x: 300, y: 600 },
    ],
  ]);
  await expectBooks(page, ['Kafi', 'Muwatta']);
  await page.getByTestId('tradition-sunni').click();
  await expectBooks(page, ['Muwatta']);

  await page.getByTestId('library-search').fill('الکافی');
  await page.getByRole('button', { name: 'Show 1 other book' }).click();
  await page.getByTestId('book-kafi').click();
  await expect(page).toHaveURL(`${url}/book/kafi`);
});

test('a card counts the volumes that are downloaded', async ({ page, serve }) => {
  const { url } = await serve(MIXED_BOOKS);
  await downloadVolumes(page, url, 'kafi');
  await page.goto(`${url}/library`);
  await expect(page.getByTestId('book-kafi')).toContainText('al-Kulayni · d. 329 AH');
  await expect(page.getByTestId('book-kafi')).toContainText('1 of 2 downloaded');
});

test('a first run with no catalog says that it needs a connection', async ({ page, serve }) => {
  const { url } = await serve(MIXED_BOOKS);
  await page.route('**/catalog.json', (route) => route.abort('internetdisconnected'));
  await page.goto(`${url}/library`);
  await expect(page.getByText('Library catalog needs a connection once')).toBeVisible();
});

test('the PDF engine starts only when a book is a tap away', async ({ page, serve }) => {
  const { url } = await serve([{ id: 'book', volumes: [{ pageCount: 3 }] }]);
  const engineFiles = [];
  page.on('request', (request) => request.url().endsWith('.wasm') && engineFiles.push(request));
  await page.goto(`${url}/library`, { waitUntil: 'networkidle' });
  expect(engineFiles).toHaveLength(0);

  await page.getByTestId('book-book').click();
  await page.getByTestId('download-book-1').click();
  await expect(page.getByTestId('read-book-1')).toBeVisible();
  await expect.poll(() => engineFiles.length).toBe(1);
});
