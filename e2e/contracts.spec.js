import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import wavefile from 'wavefile';
import { listen } from '../server/listen.js';
import {
  answerWithRange,
  CONTRACTS,
  pagerContract,
  pageViewContract,
  PLAIN_BOOK,
  sliderContract,
} from '../tests/support/contracts.js';
import { downloadVolumes } from './support/downloads.js';
import { expectAt, jumpTo } from './support/pages.js';
import { expect, storedRecord, test } from './support/test.js';
import { drag } from './support/touch.js';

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
    pressBack: () => page.keyboard.press('Escape'),
    recording() {
      const silence = new wavefile.WaveFile();
      silence.fromScratch(1, 8000, '16', new Int16Array(8000 * 30));
      return silence.toDataURI();
    },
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
  const players = [];
  window.Audio = class extends Audio {
    play() {
      players.push(this);
      return super.play();
    }
  };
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
    isSounding: () => players.some(({ paused }) => !paused),
    playToEnd() {
      const player = players.at(-1);
      player.currentTime = player.duration;
      return new Promise((resolve) => player.addEventListener('ended', resolve));
    },
    face(heading) {
      // A browser counts anticlockwise.
      dispatchEvent(
        new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 360 - heading }),
      );
      return window.driver.passMinutes(0.05);
    },
    serverUrl: () => `${location.origin}/file`,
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
  test(name, async ({ page }) => {
    const server = await listen(answerWithRange);
    try {
      await openTwins(page, server.url);
      expect(await page.evaluate(runInPage, name)).toEqual(expected);
    } finally {
      await server.close();
    }
  });
}

async function readerIn(page, serve) {
  const { url } = await serve([PLAIN_BOOK]);
  await downloadVolumes(page, url, 'book');
  const scrubber = page.getByTestId('scrubber');
  let shown;
  return {
    open: () => page.goto(`${url}/read/book-1`),
    async reopen(query) {
      await expect.poll(() => storedRecord(page, 'position/book-1')).toMatchObject({ page: shown });
      await page.goto(`${url}/read/book-1${query}`);
    },
    jumpTo: (number) => jumpTo(page, number),
    step: () => scrubber.press('ArrowUp'),
    async slideToEnd({ whileHeld }) {
      const { x, y, width, height } = await scrubber.boundingBox();
      const middle = { x: x + width / 2, y: y + height / 2 };
      await drag(page, [[middle, { ...middle, x }]], whileHeld);
    },
    shows: (number) => expectAt(page, (shown = number)),
  };
}

test('page view: it opens at a page, jumps, and reopens where it was', async ({ page, serve }) => {
  await pageViewContract(await readerIn(page, serve));
});

test('slider: a step counts at once, and a drag when it is let go', async ({ page, serve }) => {
  await sliderContract(await readerIn(page, serve));
});

test('pager: a swipe goes on from the page that shows, also after a tap', async ({
  page,
  serve,
}) => {
  await page.goto(`${(await serve([PLAIN_BOOK])).url}/library`);
  const tab = (section) => page.getByTestId(`section-${section}`);
  const at = (x) => ({ x, y: 600 });
  await pagerContract({
    tap: (section) => tab(section).tap(),
    swipe: (step) => drag(page, [[at(200 + 100 * step), at(200 - 100 * step)]]),
    shows: (section) => expect(tab(section)).toHaveAttribute('aria-selected', 'true'),
  });
});
