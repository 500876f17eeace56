import { existsSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIR } from '../scripts/paths.js';
import { soundFiles } from '../src/data/voices.js';
import { KARACHI, prayerRecords } from '../tests/support/prayer.js';
import { settingsRecord } from '../tests/support/records.js';
import { accessibilityFaults } from './support/axe.js';
import { expect, seedRecords, test as base } from './support/test.js';
import { doubleTap } from './support/touch.js';

const MORNING = new Date('2027-01-06T10:00+05:00');
/** The leading digits of every latitude and longitude that these tests use. */
const COORDINATES = /51[.,]5|0[.,]12|24[.,]8|67[.,]0|25[.,]3|68[.,]3/;

const test = base.extend({
  /** `open(link, records)`. Every test also checks all that the app sent meanwhile. */
  app: async ({ page, context, serve }, use) => {
    const { url } = await serve();
    const requests = [];
    context.on('request', (request) => requests.push(request));
    await page.clock.install({ time: MORNING });
    await use({
      searches: () =>
        requests
          .map((request) => request.url().slice(url.length))
          .filter((link) => link.startsWith('/geocode')),
      async open(link, records = {}) {
        await seedRecords(page, records);
        await page.goto(url + link);
      },
    });
    const sent = requests.filter((request) => !/^(blob|data):/.test(request.url()));
    expect(new Set(sent.map((request) => new URL(request.url()).origin))).toEqual(new Set([url]));
    for (const request of sent) {
      // A browser's own version and the port can have any digits.
      const { referer = '', cookie = '' } = request.headers();
      const content = [request.url(), request.postData(), referer, cookie]
        .join(' ')
        .replaceAll(url, '');
      expect(decodeURIComponent(content)).not.toMatch(COORDINATES);
    }
  },
});

const user = (prayerSettings, settings) => ({
  settings: settingsRecord(settings),
  ...prayerRecords(KARACHI, prayerSettings),
});

async function tapEach(page, ...testIds) {
  for (const id of testIds) await page.getByTestId(id).filter({ visible: true }).click();
}

async function expectTimes(page, times) {
  for (const [name, time] of Object.entries(times)) {
    await expect(page.getByTestId(`time-${name}`)).toContainText(time);
  }
}

const expectAccessible = async (page) => expect(await accessibilityFaults(page)).toEqual([]);

test.describe('with location allowed in London, on a device set to Tokyo', () => {
  test.use({
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: 51.5074, longitude: -0.1278 },
    timezoneId: 'Asia/Tokyo',
  });

  test('acceptance check 1: Home shows MWL times in order, on London’s clock', async ({
    page,
    app,
  }) => {
    await app.open('/');
    for (const id of [
      'onboarding-next',
      'onboarding-next',
      'locate',
      'method-mwl',
      'onboarding-next',
      'allow-alerts',
    ]) {
      await expect(page.getByTestId(id)).toBeVisible();
      await expectAccessible(page);
      await tapEach(page, id);
    }
    await expectTimes(page, { fajr: '06:02', sunrise: '08:05', dhuhr: '12:06', maghrib: '16:08' });
    await expect(page.getByTestId('place')).toContainText('London');
    await expect(page.getByTestId('alerts-banner')).toBeHidden();
    await expectAccessible(page);
  });
});

test('acceptance check 2: saving Hanafi moves Asr and nothing else', async ({ page, app }) => {
  await app.open('/', user({ method: 'shafii' }));
  await expectTimes(page, { asr: '15:38' });
  const before = await page.getByRole('switch').allTextContents();
  await tapEach(page, 'prayer-settings', 'method-hanafi');
  await expectAccessible(page);
  await tapEach(page, 'save-prayer-settings');
  await expect(page.getByRole('switch')).toHaveText(
    before.map((row) => row.replace('15:38', 'Hanafi16:22')),
  );
});

test('acceptance check 3: Leva shows Maghrib after Sunset, and Imsak before Fajr', async ({
  page,
  app,
}) => {
  await app.open('/', user({ method: 'leva' }));
  await expectTimes(page, { imsak: '05:56', fajr: '06:06', sunset: '17:58', maghrib: '18:13' });
});

test('acceptance check 4: with location refused, coordinates give times offline', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions([]);
  await app.open('/');
  await tapEach(page, 'onboarding-next');
  await context.setOffline(true);
  await tapEach(page, 'onboarding-next', 'locate');
  await page.getByLabel('Latitude').fill('24');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Longitude')).toBeFocused();
  await page.getByLabel('Latitude').fill('24.86, 67.00');
  await expect(page.getByLabel('Longitude')).toHaveValue('67.00');
  await expect(page.getByTestId('zone')).toContainText('Asia/Karachi');
  await tapEach(
    page,
    'save-coordinates',
    'method-karachi',
    'onboarding-next',
    'onboarding-decline',
  );
  await expectTimes(page, { fajr: '05:57', isha: '19:19' });
  await expect(page.getByText('Alerts are off')).toBeVisible();
});

test('on the smallest phone, the switch for Urdu menus is in view', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/');
  await tapEach(page, 'translationLang-ur');
  const toggle = page.getByTestId('urdu-interface');
  await expect(toggle).toBeInViewport({ ratio: 1 });
  await toggle.click();
  await expect(page.getByText('مینو بھی اردو میں دکھائیں')).toBeInViewport({ ratio: 1 });
});

test('a place that the browser measured follows it from Medina to Makkah', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 24.4686, longitude: 39.6142 });
  await app.open('/qibla', user());
  await tapEach(page, 'locate');
  await expect(page.getByTestId('qibla-bearing')).toHaveText('176.3°');
  await context.setGeolocation({ latitude: 21.405, longitude: 39.875 });
  await page.reload();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('291.1°');
});

test('a double tap on Continue declines nothing, and "Not now" leads to Home', async ({
  page,
  app,
}) => {
  await app.open('/');
  await tapEach(page, 'onboarding-next');
  await doubleTap(page.getByTestId('onboarding-next'));
  await expect(page.getByRole('heading', { name: 'Your location' })).toBeVisible();
  await tapEach(page, 'onboarding-decline');
  await expect(page.getByTestId('place')).toContainText('Set your location');
});

test('the library opens with no location, and Home then offers one and asks for a method', async ({
  page,
  app,
}) => {
  await app.open('/');
  await tapEach(page, 'onboarding-skip');
  await expect(page).toHaveURL(/\/library$/);
  await tapEach(page, 'tab-home');
  await expect(page.getByTestId('hijri-date')).toContainText('Rajab 1448');
  await tapEach(page, 'place');
  await page.getByLabel('Latitude').fill('24.86 67.00');
  await tapEach(page, 'zone');
  await page.getByLabel('Search zones').fill('dubai');
  await page.getByRole('button', { name: 'Asia/Dubai' }).click();
  await tapEach(page, 'save-coordinates', 'method-mwl');
  await expectTimes(page, { dhuhr: '11:38' });
});

test('city search sends only the typed text, and only after its notice', async ({ page, app }) => {
  await app.open('/location', user());
  const search = async (text) => {
    await page.getByLabel('City name').fill(text);
    await page.getByRole('button', { name: 'Search', exact: true }).click();
  };
  await search('Hyderabad');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await search('Hyderabad');
  expect(app.searches()).toEqual([]);
  await tapEach(page, 'confirm');
  await expect(page.getByText('Sindh, Pakistan')).toBeVisible();
  await expectAccessible(page);

  await search('24.86, 67.00');
  await expect(page.getByText(/it was not sent/)).toBeVisible();
  await page.route('**/geocode?*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await search('حیدرآباد');
  await expect(page.getByRole('alert')).toContainText('enter coordinates');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Sindh, Pakistan').click();
  await expect(page.getByTestId('place')).toContainText('Hyderabad');
  expect(app.searches().map(decodeURIComponent)).toEqual(
    ['Hyderabad', 'حیدرآباد', 'حیدرآباد'].map((text) => `/geocode?q=${text}`),
  );
});

test('unsaved settings are not lost without a question', async ({ page, app }) => {
  await app.open('/', user());
  await tapEach(page, 'prayer-settings');
  await page.getByRole('button', { name: 'Increase Fajr' }).click({ clickCount: 2 });
  await tapEach(page, 'back');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('offset-fajr')).toContainText('05:59');
  await tapEach(page, 'back', 'confirm');
  await expect(page.getByTestId('save-prayer-settings')).toBeHidden();
  await expectTimes(page, { fajr: '05:57' });
});

test.describe('with the recordings', () => {
  const { full } = soundFiles('sharif');
  test.skip(!existsSync(path.join(GENERATED_DIR, 'sounds', full)), 'this build has no recordings');

  test('an open tab sounds the azan at its time, until it is stopped', async ({
    page,
    context,
    app,
  }) => {
    await context.grantPermissions(['notifications']);
    await app.open('/', user({ method: 'leva' }));
    await tapEach(page, 'prayer-settings');
    await expect(page.getByTestId('alert-status')).toContainText('only while this tab is open');
    await tapEach(page, 'back');

    const recording = page.waitForRequest(/azan_sharif/);
    await page.clock.setSystemTime(new Date('2027-01-06T12:37:30+05:00'));
    await page.clock.fastForward('01:00');
    await recording;
    await expect(page.getByTestId('next-prayer')).toContainText('Asr');
    const banner = page.getByRole('status').filter({ hasText: 'The azan is playing' });
    await banner.getByRole('button', { name: 'Stop' }).click();
    await expect(banner).toBeHidden();
  });
});

test('acceptance check 6: Qibla reads 267.7° and 2,800 km, and turns green on it', async ({
  page,
  app,
}) => {
  await app.open('/qibla', user({}, { theme: 'dark' }));
  await expect(page.getByTestId('qibla-bearing')).toHaveText('267.7°');
  await expect(page.getByTestId('qibla-distance')).toHaveText('2,800 km');
  await expect(page.getByText(/no compass/)).toBeVisible();

  const point = (heading) =>
    page.evaluate((alpha) => {
      window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha }));
    }, 360 - heading);
  await point(200);
  await expect(page.getByTestId('qibla-guide')).toHaveText('Turn right');
  await point(266);
  await expect(page.getByTestId('qibla-guide')).toHaveText('Facing the qibla');
  await expectAccessible(page);
});
