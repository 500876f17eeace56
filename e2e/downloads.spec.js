import { WEB_DIR } from '../scripts/paths.js';
import { createApp } from '../server/app.js';
import { listen } from '../server/listen.js';
import {
  DOWNLOAD_CASES,
  hang,
  hurryTimers,
  LOGIN_PAGE,
  noise,
} from '../tests/support/downloadCases.js';
import { createFaultServer } from '../tests/support/faultServer.js';
import { downloadVolumes, storedFiles, storedSha256 } from './support/downloads.js';
import { test as base, expect } from './support/test.js';

const KEY = 'set-1.pdf';

const test = base.extend({
  /** Serves the app, and a book `set` of `count` volumes from the fault server. */
  serveFaulty: async ({ page }, use) => {
    let listening;
    await use(async ({ size = 200_000, count = 1, stalls } = {}) => {
      const volumes = Array.from({ length: count }, (_, at) => ({
        pageCount: 1,
        pdf: noise(size, `volume ${at}`),
      }));
      const app = createApp({ libraryDir: WEB_DIR, webDir: WEB_DIR });
      const server = await createFaultServer([{ id: 'set', volumes }], app);
      listening = await listen(server.handler);
      await page.context().addInitScript(hurryTimers, { stalls });
      const { sha256 } = server.catalog[0].volumes[0];
      return {
        server,
        url: listening.url,
        stored: (bytes) =>
          expect.poll(async () => (await storedFiles(page))[`partial/${sha256}.part`]).toBe(bytes),
        async expectDone(tab = page) {
          await expect(tab.getByTestId('read-set-1')).toBeVisible();
          expect(await storedSha256(tab, `books/${sha256}.pdf`)).toBe(sha256);
          expect(Object.keys(await storedFiles(tab))).not.toContain(`partial/${sha256}.part`);
        },
      };
    });
    await listening.close();
  },

  /** A download in progress, whose first answer hangs at 120 KB. */
  hanging: async ({ page, serveFaulty }, use) => {
    const volume = await serveFaulty();
    volume.server.faults.set(KEY, ({ honest, count }) =>
      count === 1 ? hang(honest, 120_000) : honest,
    );
    await page.goto(`${volume.url}/book/set`);
    await page.getByTestId('download-set-1').click();
    await volume.stored(120_000);
    await use(volume);
  },
});

test('a double tap on Download neither pauses nor cancels it', async ({ page, serveFaulty }) => {
  const { server, url, stored } = await serveFaulty();
  server.faults.set(KEY, ({ honest }) => hang(honest, 120_000));
  await page.goto(`${url}/book/set`);
  const button = page.getByTestId('download-set-1');
  await button.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await button.boundingBox();
  for (const across of [0.2, 0.5, 0.8]) await page.mouse.click(x + width * across, y + height / 2);
  await stored(120_000);
  await expect(page.getByTestId('pause-set-1')).toBeVisible();
});

test('a test id names one element, also when a covered screen lists the volume', async ({
  page,
  serveFaulty,
}) => {
  const { url } = await serveFaulty();
  await downloadVolumes(page, url, 'set');
  await page.goto(`${url}/downloads`);
  await page.getByTestId('downloaded-book-set').click();
  await expect(page).toHaveURL(/book\/set$/);
  for (const part of ['read', 'delete', 'status']) {
    await expect(page.getByTestId(`${part}-set-1`)).toHaveCount(1);
    await expect(page.getByTestId(`${part}-set-1`)).toBeVisible();
  }
});

for (const one of DOWNLOAD_CASES) {
  test(one.name, async ({ page, serveFaulty }) => {
    const { server, url, stored, expectDone } = await serveFaulty(one);
    server.faults.set(KEY, (request) => one.fault(request, stored));
    await page.goto(`${url}/book/set`);
    await page.getByTestId('download-set-1').click();

    if (one.fails) await expect(page.getByTestId('status-set-1')).toHaveText(one.fails);
    else await expectDone();
    if (one.starts) expect(server.startsOf(KEY)).toEqual(one.starts);
    if (!one.fails) return;

    await expect(page.getByTestId('read-set-1')).toHaveCount(0);
    if (one.leavesNothing) expect(await storedFiles(page)).toEqual({});
    server.faults.clear();
    await page.getByTestId('download-set-1').click();
    await expectDone();
  });
}

test('acceptance check 8: offline, Download is disabled and says why', async ({ page, serve }) => {
  const { url } = await serve([{ id: 'set', volumes: [{ pageCount: 2 }] }]);
  await page.goto(`${url}/book/set`);
  const button = page.getByTestId('download-set-1');
  await expect(button).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button).toBeDisabled();
  await expect(button).toHaveText('Offline — connect to download');
  await page.context().setOffline(false);
  await button.click();
  await expect(page.getByTestId('read-set-1')).toBeVisible();
});

test('a reload carries on from the stored bytes', async ({ page, hanging }) => {
  await page.reload();
  await hanging.expectDone();
  expect(hanging.server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('the queue waits for the network and resumes by itself', async ({ page, hanging }) => {
  await page.context().setOffline(true);
  await expect(page.getByTestId('status-set-1')).toContainText('Waiting for a connection');
  await page.context().setOffline(false);
  await hanging.expectDone();
  expect(hanging.server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('a partial file that is already complete needs no request', async ({ page, hanging }) => {
  await page.getByTestId('pause-set-1').click();
  await page.reload();
  await expect(page.getByTestId('status-set-1')).toHaveText('Paused · 120 KB of 200 KB');
  await page.evaluate(
    async (bytes) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('partial');
      const { value: partial } = await folder.values().next();
      await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await partial.createWritable());
    },
    [...hanging.server.files.get(KEY)],
  );
  await page.getByTestId('resume-set-1').click();
  await hanging.expectDone();
  expect(hanging.server.startsOf(KEY)).toEqual([0]);
});

test('storage that fills midway says so', async ({ page, serveFaulty }) => {
  const { server, url, expectDone } = await serveFaulty({ size: 9_000_000 });
  const session = await page.context().newCDPSession(page);
  const limit = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: url, quotaSize });
  server.faults.set(KEY, async ({ count }) => void (count === 1 && (await limit(1_000_000))));
  await page.goto(`${url}/book/set`);
  await page.getByTestId('download-set-1').click();
  await expect(page.getByTestId('status-set-1')).toContainText('the storage is full');
  await limit(1e9);
  await page.getByTestId('download-set-1').click();
  await expectDone();
});

test('a second tab shares a download, and takes over when the first closes', async ({
  page,
  hanging,
}) => {
  const second = await page.context().newPage();
  await second.goto(`${hanging.url}/downloads`);
  await expect(second.getByTestId('status-set-1')).toContainText('120 KB of 200 KB');
  await page.close();
  await hanging.expectDone(second);
  expect(hanging.server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('a second tab cancels and starts downloads without a transfer of its own', async ({
  page,
  hanging,
}) => {
  const second = await page.context().newPage();
  await second.goto(`${hanging.url}/book/set`);
  await second.getByTestId('cancel-set-1').click();
  await expect.poll(() => storedFiles(page)).toEqual({});
  await second.getByTestId('download-set-1').click();
  await hanging.expectDone(second);
  await hanging.expectDone(page);
  expect(hanging.server.startsOf(KEY)).toEqual([0, 0]);
});

test('volume 7 of 20 gives 404, and the other 19 finish', async ({ page, serveFaulty }) => {
  const { server, url } = await serveFaulty({ size: 50_000, count: 20 });
  server.files.delete('set-7.pdf');
  await page.goto(`${url}/book/set`);
  await page.getByTestId('download-all').click();
  await expect(page.getByTestId(/^read-set-/)).toHaveCount(19, { timeout: 90_000 });
  await expect(page.getByTestId('status-set-7')).toContainText('server does not have this volume');
});

test('books outlast a damaged record, and the catalog a login page', async ({
  page,
  serveFaulty,
}) => {
  const { server, url, expectDone } = await serveFaulty({ count: 2 });
  await downloadVolumes(page, url, 'set');
  await page.evaluate(() => localStorage.setItem('shelf/set-1', '{"version":1,"da'));
  server.faults.set('catalog.json', () => LOGIN_PAGE);
  await page.reload();
  await expectDone();
  await expect(page.getByTestId('download-set-2')).toBeVisible();
});

test('odd ids download from the real backend, and deleting leaves no file', async ({
  page,
  serve,
}) => {
  const id = 'كتاب 100% #1';
  const { url } = await serve([{ id, volumes: [{ pageCount: 2, id: '../../a/b' }] }]);
  await downloadVolumes(page, url, id, ['../../a/b']);
  await page.goto(`${url}/downloads`);
  await page.getByTestId('delete-../../a/b').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByText('Downloaded books appear here')).toBeVisible();
  expect(await storedFiles(page)).toEqual({});
});

for (const [where, from, to] of [
  ['that no longer opens', 0, 1],
  ['that opens with blank pages', 0.1, 0.2],
]) {
  test(`a PDF ${where}, at its full size, is offered again`, async ({ page, serve }) => {
    const { url, catalog } = await serve([{ id: 'set', volumes: [{ pageCount: 40 }] }]);
    const { sha256, sizeBytes } = catalog[0].volumes[0];
    await downloadVolumes(page, url, 'set');
    await page.evaluate(
      async ([name, start, end]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('books');
        const file = await folder.getFileHandle(name);
        const writable = await file.createWritable({ keepExistingData: true });
        await writable.write({ type: 'write', position: start, data: new Uint8Array(end - start) });
        await writable.close();
      },
      [`${sha256}.pdf`, Math.floor(sizeBytes * from), Math.floor(sizeBytes * to)],
    );
    await page.getByTestId('read-set-1').click();
    if (from > 0) await expect(page.getByTestId('page-indicator')).toContainText('1 / 40');
    await expect(page.getByTestId('status-set-1')).toContainText('stored file was damaged');
    await page.getByTestId('download-set-1').click();
    await expect(page.getByTestId('page-indicator')).toContainText('1 / 40');
    expect(await storedSha256(page, `books/${sha256}.pdf`)).toBe(sha256);
  });
}

test('a partial file whose record was lost comes back paused', async ({ page, serveFaulty }) => {
  const { server, url, expectDone } = await serveFaulty();
  await page.goto(`${url}/book/set`);
  await page.getByTestId('download-set-1').waitFor();
  await page.evaluate(
    async ([name, bytes]) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('partial', { create: true });
      const file = await folder.getFileHandle(name, { create: true });
      await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
    },
    [`${server.catalog[0].volumes[0].sha256}.part`, [...server.files.get(KEY).subarray(0, 50_000)]],
  );
  await page.reload();
  await expect(page.getByTestId('status-set-1')).toHaveText('Paused · 50 KB of 200 KB');
  await page.getByTestId('resume-set-1').click();
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([50_000]);
});
