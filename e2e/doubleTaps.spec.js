import { KARACHI, prayerRecords } from '../tests/support/prayer.js';
import { SET } from '../tests/support/readerBooks.js';
import { SCREENS } from '../tests/support/screens.js';
import { MIXED_BOOKS } from '../tests/support/shelfBooks.js';
import { busyUser, OVERLAYS } from '../tests/support/taps.js';
import { downloadVolumes } from './support/downloads.js';
import { test as base, expect, seedRecords, storedRecord } from './support/test.js';
import { doubleTap } from './support/touch.js';

const CONTROLS = ':is(button, a, [role=radio], [role=checkbox], [role=tab], [role=switch])';
const REPEATING = /^(Increase|Decrease|Next month|Previous month|tasbih-tap)/;

const test = base.extend({
  /** `open(link)` shows a screen to a user with things to remove. */
  open: async ({ page, serve }, use) => {
    const { url } = await serve([SET, ...MIXED_BOOKS]);
    await use(async (link) => {
      const needsVolume = /\bset\b|downloads/.test(link);
      if (page.url() === 'about:blank') {
        await seedRecords(page, busyUser());
        if (needsVolume) {
          await downloadVolumes(page, url, 'set');
          // An index that arrived later would add a control by itself.
          await expect(page.getByTestId('status-set-1')).toHaveText('Downloaded');
        }
        // Later downloads stay under way, so that only a tap changes their buttons.
        await page.route(/\.pdf$/, () => {});
      }
      await page.goto(url + link);
      const isDeleted = needsVolume && !(await storedRecord(page, 'shelf/set-1'));
      await (isDeleted ? page.locator(CONTROLS) : page.getByTestId(SCREENS[link]))
        .first()
        .waitFor();
    });
  },
});

/** Runs in the page. One control of each kind that a finger can reach: a list's rows are one kind. */
function kindsOf(controls) {
  const ROW_ID =
    /^(alert|book|cancel|downloaded|dua-category|dua|method|pause|resume|section|star|tab|time|voice)-.*/;
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const kinds = new Map();
  controls.forEach((control, at) => {
    const name = control.dataset.testid ?? control.ariaLabel ?? control.textContent;
    const kind = name.split(/[\s\d]/)[0].replace(ROW_ID, '$1');
    const isOff = control.disabled || control.closest('[aria-hidden=true], [aria-disabled=true]');
    if (scope.contains(control) && !isOff && !kinds.has(kind)) kinds.set(kind, { kind, name, at });
  });
  return [...kinds.values()];
}

/** What a tap can change: the address, and which controls there are and how they stand. */
const stateOf = async (page) => ({
  url: page.url(),
  controls: await page
    .locator(`${CONTROLS}:visible:not([data-testid=toast] *)`)
    .evaluateAll((controls) =>
      controls.map(({ ariaLabel, ariaChecked, ariaSelected, checked, textContent }) =>
        [ariaLabel ?? textContent, ariaChecked, ariaSelected, checked].join(),
      ),
    ),
});

async function settledState(page) {
  for (let last; ;) {
    await expect(page.getByTestId('page-opening')).toHaveCount(0);
    const state = JSON.stringify(await stateOf(page));
    if (state === last) return JSON.parse(state);
    last = state;
    await page.waitForTimeout(200);
  }
}

for (const [link, opener] of [...Object.keys(SCREENS).map((each) => [each]), ...OVERLAYS]) {
  test(`a double tap has one effect on each control of ${link} ${opener ?? ''}`, async ({
    page,
    open,
  }) => {
    test.slow();
    const controls = page.locator(`${CONTROLS}:visible`);
    // The tab bar is tried on Home.
    const tried = new Set(link === '/' ? [] : ['tab']);
    let doubleTaps = 0;
    let start;
    for (let after; ;) {
      if (!after || JSON.stringify(after) !== JSON.stringify(start)) {
        // An overlay ends with the last of the things that it removes.
        await open(link);
        const button = opener && page.getByRole('button', { name: opener }).first();
        if (button && doubleTaps > 0 && !(await button.isVisible())) break;
        await button?.tap();
        start = await settledState(page);
      }
      const next = (await controls.evaluateAll(kindsOf)).find(
        ({ kind, name }) => !tried.has(kind) && !REPEATING.test(name),
      );
      if (!next) break;
      tried.add(next.kind);
      doubleTaps++;
      await doubleTap(controls.nth(next.at), {
        between: async () => (after = await settledState(page)),
      });
      expect(await stateOf(page), next.name).toEqual(after);
    }
    expect(doubleTaps).toBeGreaterThan(0);
  });
}

test('keys act at once after a double tap', async ({ page, open }) => {
  await open('/bookmarks');
  const bin = page.getByRole('button', { name: /^Remove the bookmark/ }).first();
  await doubleTap(bin, { gapMs: 80 });
  await expect(page.getByTestId('bookmark')).toHaveCount(2);
  await bin.press('Enter');
  await expect(page.getByTestId('bookmark')).toHaveCount(1);
});

test('the rest of a double tap neither closes nor answers a dialog', async ({ page, open }) => {
  await open('/settings');
  await doubleTap(page.getByTestId('clear-data'), { gapMs: 250 });
  await expect(page.getByTestId('confirm')).toBeEnabled();
  await page.touchscreen.tap(5, 5);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await storedRecord(page, 'location')).toEqual(prayerRecords(KARACHI).location);
});

test('at 320 x 568 Reset is in view, and fast counting loses nothing to its toast', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open('/tasbih');
  await expect(page.getByTestId('tasbih-reset')).toBeInViewport({ ratio: 1 });
  await doubleTap(page.getByTestId('tasbih-tap'), { gapMs: 80 });
  await page.getByTestId('tasbih-reset').tap();
  await expect(page.getByTestId('toast')).toContainText('Count reset from 2');
  const { y, height } = await page.getByTestId('tasbih-tap').boundingBox();
  await page.evaluate(() => (window.isDoubleTapping = true));
  for (let x = 20; x < 320; x += 20) await page.touchscreen.tap(x, y + height - 12);
  await expect(page.getByTestId('tasbih-count')).toHaveText('15');
});
