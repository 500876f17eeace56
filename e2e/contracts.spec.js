import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { CONTRACTS, PLAIN_BOOK, pageViewContract } from '../tests/support/contracts.js';
import { downloadVolumes } from './support/downloads.js';
import { expectAt, jumpTo } from './support/pages.js';
import { expect, storedRecord, test } from './support/test.js';

async function bundle(entry, globalName) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    globalName,
    bundle: true,
    write: false,
    resolveExtensions: ['.web.js', '.web.ts', '.js', '.ts', '.tsx'],
    alias: { 'react-native': 'react-native-web' },
    define: { __DEV__: 'false', 'process.env.EXPO_OS': '"web"', global: 'window' },
  });
  return outputFiles[0].text;
}

/** What only the browser's driver can do to a page. */
function driverOf(page) {
  const context = page.context();
  const download = new Promise((resolve) => page.once('download', resolve));
  return {
    passMinutes: (minutes) => page.clock.runFor(minutes * 60_000),
    async sharedFile() {
      const file = await download;
      return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
    },
    async willPick(text) {
      page.once('filechooser', (chooser) =>
        text === null
          ? chooser.element().dispatchEvent('cancel')
          : chooser.setFiles({ name: 'a.json', mimeType: 'text/plain', buffer: Buffer.from(text) }),
      );
      // A browser opens its picker only after a tap.
      await page.mouse.click(1, 1);
    },
    async setOnline(online) {
      await context.setOffline(!online);
      await page.waitForFunction((wanted) => navigator.onLine === wanted, online);
    },
    async allowPosition({ lat, lon }) {
      await context.setGeolocation({ latitude: lat, longitude: lon });
      await context.grantPermissions(['geolocation']);
    },
  };
}

function runInPage(name) {
  const device = {
    ...window.driver,
    async alertsThatRing(scheduler) {
      const rung = [];
      scheduler.watchDue(({ id }) => rung.push(id));
      await window.driver.passMinutes(5);
      // An alert rings under a lock, and locks are granted in turn.
      await navigator.locks.request('last', () => {});
      return rung;
    },
    setSuspended: (isSuspended) =>
      document.dispatchEvent(new Event(isSuspended ? 'freeze' : 'resume')),
  };
  return window.contracts.CONTRACTS[name].run(window.services, device);
}

async function openTwins(page, url) {
  const serveAs = (path, contentType, body) =>
    page.context().route(url + path, (route) => route.fulfill({ contentType, body }));
  await serveAs('/', 'text/html', '<meta charset="utf-8">');
  await serveAs(
    '/web/files.worker',
    'text/javascript',
    await bundle('src/services/files/web/files.worker.js'),
  );
  await page.clock.install();
  await page.goto(url);
  await page.addScriptTag({ content: await bundle('tests/support/twins.js', 'services') });
  await page.addScriptTag({ content: await bundle('tests/support/contracts.js', 'contracts') });
  const driver = driverOf(page);
  await page.exposeFunction('drive', (action, value) => driver[action](value));
  await page.evaluate((actions) => {
    const entries = actions.map((action) => [action, (value) => window.drive(action, value)]);
    window.driver = Object.fromEntries(entries);
  }, Object.keys(driver));
}

for (const [name, { expected }] of Object.entries(CONTRACTS)) {
  test(name, async ({ page, serve }) => {
    await openTwins(page, (await serve()).url);
    expect(await page.evaluate(runInPage, name)).toEqual(expected);
  });
}

test('page view: it opens at a page, jumps, and reopens where it was', async ({ page, serve }) => {
  const { url } = await serve([PLAIN_BOOK]);
  await downloadVolumes(page, url, 'book');
  let shown;
  await pageViewContract({
    open: () => page.goto(`${url}/read/book-1`),
    async reopen(query) {
      await expect.poll(() => storedRecord(page, 'position/book-1')).toMatchObject({ page: shown });
      await page.goto(`${url}/read/book-1${query}`);
    },
    jumpTo: (number) => jumpTo(page, number),
    shows: (number) => expectAt(page, (shown = number)),
  });
});
