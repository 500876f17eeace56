import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { KARACHI, prayerRecords } from '../tests/support/prayer.js';
import { settingsRecord } from '../tests/support/records.js';
import { bundledDua, bundledSurah, hasAllDuas } from '../tests/support/texts.js';
import { accessibilityFaults } from './support/axe.js';
import { expect, seedRecords, storedRecord, test } from './support/test.js';
import { drag } from './support/touch.js';

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits until a list has reported its rows in view, and what it saved is stored. */
const settle = (page) => page.waitForTimeout(1200);

async function scrollBy(page, testID, distance) {
  await page
    .getByTestId(testID)
    .last()
    .evaluate((list, by) => (list.scrollTop += by), distance);
  await settle(page);
}

test.describe('the tasbih', () => {
  const STRONG_MS = 400;
  let pulses;

  test.beforeEach(async ({ page, serve }) => {
    pulses = [];
    await page.exposeFunction('recordPulse', (pattern) => pulses.push(Number(pattern)));
    await page.addInitScript(() => (navigator.vibrate = window.recordPulse));
    await page.goto(`${(await serve()).url}/tasbih`);
  });

  /** Real touches, as fast as the browser takes them. */
  async function tap(page, times) {
    const { x, y } = await middleOf(page.getByTestId('tasbih-tap'));
    for (let done = 0; done < times; done++) await page.touchscreen.tap(x, y);
  }
  const strongPulses = () => pulses.filter((pulse) => pulse === STRONG_MS).length;

  test('acceptance check 10: 33 taps survive a restart, with one strong vibration', async ({
    page,
  }) => {
    await tap(page, 33);
    await expect.poll(() => pulses.length).toBe(33);
    await page.reload();
    await expect(page.getByTestId('tasbih-count')).toHaveText('33');
    expect(strongPulses()).toBe(1);
  });

  test('tap 40, reset, tap 33: the strong vibration fires again', async ({ page }) => {
    await tap(page, 40);
    await expect(page.getByTestId('tasbih-count')).toHaveText('40');
    await page.getByTestId('tasbih-reset').click();
    await tap(page, 33);
    await expect(page.getByTestId('tasbih-count')).toHaveText('33');
    await expect.poll(strongPulses).toBe(2);
  });
});

test.describe('the calendar', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime('2027-02-20T06:00:00Z');
    await seedRecords(page, { settings: settingsRecord(), ...prayerRecords(KARACHI) });
  });

  const readGrid = (page) =>
    page.getByTestId(/^day-\d/).evaluateAll((cells) =>
      cells.map((cell) => ({
        time: Date.parse(cell.dataset.testid.slice('day-'.length)),
        hijri: cell.querySelector('button').ariaLabel.split('.')[0],
        marks: [...cell.querySelectorAll('[data-testid]')].map((mark) => mark.dataset.testid),
      })),
    );

  test('acceptance check 11: an offset of +1 shifts every date, and the marks with them', async ({
    page,
    serve,
  }) => {
    await page.goto(`${(await serve()).url}/calendar`);
    await expect(page.getByTestId('day-2027-02-08').getByTestId('mark-ramadan')).toBeVisible();
    const before = await readGrid(page);
    await page.getByRole('radio', { name: '+1' }).click();
    await page.reload();
    await expect(page.getByTestId('day-2027-02-07').getByTestId('mark-ramadan')).toBeVisible();
    expect(await readGrid(page)).toEqual(
      before.map((day) => ({ ...day, time: day.time - 86_400_000 })),
    );
  });

  test("the backend's hijri.json moves the date on Home and in the grid", async ({
    page,
    serve,
  }) => {
    const { url, dir } = await serve();
    const sighting = { monthKey: '1448-09', offsetDays: -1, timezones: ['Asia/Karachi'] };
    await writeFile(path.join(dir, 'hijri.json'), JSON.stringify([sighting]));
    await page.goto(url);
    await expect(page.getByTestId('hijri-date')).toHaveText('12 Ramadan 1448 AH');
    await page.route('**/hijri.json', (route) => route.abort());
    await page.goto(`${url}/calendar`);
    await expect(page.getByTestId('day-2027-02-09').getByTestId('mark-ramadan')).toBeVisible();
  });

  test('the next occasions have their Gregorian dates, and open', async ({ page, serve }) => {
    await page.goto(`${(await serve()).url}/calendar`);
    const next = page.getByTestId('next-occasions').getByRole('button').first();
    await expect(next).toContainText(/22 February 2027\s15 Ramadan/);
    await next.click();
    await expect(page.getByTestId('occasion-hasan-birth')).toBeVisible();
  });

  test('an occasion on 30 Safar is marked on the 29th in 1449', async ({ page, serve }) => {
    await page.goto(`${(await serve()).url}/calendar`);
    for (let month = 0; month < 5; month++) await page.getByLabel('Next month').click();
    await page.getByRole('button', { name: /^29 Safar 1449.*Imam Ali al-Rida/ }).click();
    await expect(page.getByTestId('occasion-rida-death')).toContainText('This month has 29 days');
  });
});

test('acceptance check 12: a starred dua is in Favorites until its star is removed', async ({
  page,
  serve,
}) => {
  await page.goto(`${(await serve()).url}/duas`);
  await page.getByTestId('dua-quran-parents').click();
  await page.getByTestId('dua-star').click();
  await page.getByTestId('back').last().click();
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await expect(page.getByTestId(/^dua-quran-/)).toHaveText([/For parents/]);
  await page.getByTestId('star-quran-parents').click();
  await expect(page.getByText('Tap the star on a dua')).toBeVisible();
});

test.describe('the Quran', () => {
  /** How far an ayah's top is from the top of the list. */
  async function offsetOf(page, reference) {
    const [row, list] = await Promise.all(
      [`ayah-${reference}`, 'ayah-list'].map((id) => page.getByTestId(id).boundingBox()),
    );
    return row && list ? Math.abs(row.y - list.y) : Infinity;
  }

  test('the basmala shows once, and not in surah 9', async ({ page, serve }) => {
    const { url } = await serve();
    for (const [surah, times] of Object.entries({ 1: 1, 2: 1, 9: 0 })) {
      await page.goto(`${url}/quran/${surah}`);
      await expect(page.getByTestId(`ayah-${surah}:1`)).toBeVisible();
      await expect(page.getByText(bundledSurah(1).arabic[0])).toHaveCount(times);
    }
  });

  test('a long press bookmarks 2:255, and after a restart it opens there', async ({
    page,
    serve,
  }) => {
    const { url } = await serve();
    await page.goto(`${url}/quran/2?ayah=255`);
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);
    const point = await middleOf(page.getByTestId('ayah-text-2:255'));
    await drag(page, [[point, point]], () => page.getByText('Ayah 2:255 bookmarked').waitFor());

    await page.goto(`${url}/bookmarks`);
    await page.getByText('Ayah 2:255').click();
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);
  });

  test('the place holds when the phone is turned', async ({ page, serve }) => {
    await page.goto(`${(await serve()).url}/quran/2?ayah=255`);
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByTestId('ayah-2:255')).toHaveCSS('width', '720px');
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);
  });

  test('a visit moves the place only once the user reads on, and its row resumes it', async ({
    page,
    serve,
  }) => {
    const position = { surah: 2, ayah: 255 };
    const saved = async () => (await storedRecord(page, 'quranPosition')).position;
    await seedRecords(page, { quranPosition: { position } });
    await page.goto(`${(await serve()).url}/quran`);
    await page.getByTestId('surah-3').click();
    await settle(page);
    await scrollBy(page, 'ayah-list', 300);
    await page.getByTestId('back').last().click();
    await page.getByTestId('surah-2').click();
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);

    await page.getByTestId('go-to-ayah').click();
    await page.getByTestId('ayah-number').fill('۱۰۰');
    await page.keyboard.press('Enter');
    await expect.poll(() => offsetOf(page, '2:100')).toBeLessThan(8);
    await settle(page);
    expect(await saved()).toEqual(position);
    await scrollBy(page, 'ayah-list', 2500);
    expect((await saved()).ayah).toBeGreaterThan(102);
    expect((await saved()).ayah).toBeLessThan(120);
  });

  test('a name and a number, typed and entered, open that ayah', async ({ page, serve }) => {
    await page.goto(`${(await serve()).url}/quran`);
    await page.getByTestId('surah-filter').fill('baqara 255');
    await page.keyboard.press('Enter');
    await expect.poll(() => offsetOf(page, '2:255')).toBeLessThan(8);
  });

  test('the place scrolled to is kept', async ({ page, serve }) => {
    const { url } = await serve();
    const savedAyah = async () => (await storedRecord(page, 'quranPosition'))?.position.ayah;
    await page.goto(`${url}/quran/18`);
    await expect(page.getByTestId('ayah-18:1')).toBeVisible();
    await settle(page);
    await page.getByTestId('ayah-list').evaluate((list) => (list.scrollTop = 3000));
    await expect.poll(savedAyah).toBeGreaterThan(5);

    await page.goto(`${url}/quran`);
    const ayah = await savedAyah();
    await page.getByText(`Al-Kahf, ayah ${ayah}`).click();
    await expect.poll(() => offsetOf(page, `18:${ayah}`)).toBeLessThan(8);
  });
});

const SCREENS = {
  '/quran': 'surah-1',
  '/quran/2': 'ayah-2:1',
  '/duas': 'dua-quran-parents',
  '/duas/quran-guidance': 'dua-line',
  '/tasbih': 'tasbih-tap',
  '/calendar': 'hijri-offset-auto',
  '/calendar/2027-08-19': 'occasion-prophet-birth',
};

for (const [uiLang, theme] of Object.entries({ en: 'light', ur: 'dark' })) {
  test(`each screen is accessible and fits 320 pt: ${uiLang}, ${theme}`, async ({
    page,
    serve,
  }) => {
    const { url } = await serve();
    await page.setViewportSize({ width: 320, height: 640 });
    await seedRecords(page, {
      settings: settingsRecord({ uiLang, translationLang: uiLang, theme }),
    });
    for (const [link, testID] of Object.entries(SCREENS)) {
      await page.goto(url + link);
      await expect(page.getByTestId(testID).first()).toBeVisible();
      expect(await accessibilityFaults(page), link).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), link).toBe(320);
    }
  });
}

test.describe('Dua Kumayl', () => {
  test.skip(!hasAllDuas(), 'needs the pinned dua files');

  /** The row, from 0, that is first wholly in view. */
  async function topRow(page) {
    const text = await page.getByTestId('dua-text').evaluate((list) => {
      const below = (row) => row.getBoundingClientRect().top - list.getBoundingClientRect().top;
      const rows = [...list.querySelectorAll('[data-testid=dua-line]')];
      const inView = rows.filter((row) => below(row) > -8).sort((a, b) => below(a) - below(b));
      return inView[0]?.querySelector('[lang=ar]').textContent;
    });
    return bundledDua('kumayl').lines.findIndex(({ arabic }) => arabic === text);
  }

  test('keeps line 111 at every size and with either translation', async ({ page, serve }) => {
    await seedRecords(page, { 'duaPlaces/kumayl': { line: 110 } });
    await page.goto(`${(await serve()).url}/duas/kumayl`);
    await expect.poll(() => topRow(page)).toBe(110);
    const slider = page.getByTestId('dua-font-size');
    for (const keys of [['End'], ['Home'], Array(9).fill('ArrowRight')]) {
      for (const key of keys) await slider.press(key);
      await settle(page);
      expect(await topRow(page)).toBe(110);
    }
    await page.getByRole('checkbox', { name: 'English' }).click();
    await settle(page);
    expect(await topRow(page)).toBe(110);
  });

  test('reopens where it was left, and from its start once finished', async ({ page, serve }) => {
    await page.goto(`${(await serve()).url}/duas/kumayl`);
    await settle(page);
    await scrollBy(page, 'dua-text', 5000);
    const left = await topRow(page);
    expect(left).toBeGreaterThan(20);
    await page.reload();
    await settle(page);
    expect([left - 1, left]).toContain(await topRow(page));

    for (let pass = 0; pass < 2; pass++) await scrollBy(page, 'dua-text', 100_000);
    await page.reload();
    await expect.poll(() => topRow(page)).toBe(0);
  });
});
