import { act, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { DOWNLOAD_CASES, hang, hurryTimers, LOGIN_PAGE, noise } from '../../support/downloadCases';
import { excludedFromBackup } from '../standins/blobUtil';
import { disk, File } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { awakeTags } from '../standins/keepAwake';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { followAppState } from '../support/prayer';
import { serveLibrary } from '../support/shelf';
import { expectStatus, press } from '../support/volumeRow';

const KEY = 'set-1.pdf';
const downloadedFiles = () => disk.names().filter((name) => name.includes('/'));

let restoreTimers;
beforeEach(() => {
  restoreTimers = hurryTimers();
});
afterEach(() => restoreTimers());

async function serveVolume(size = 200_000) {
  const pdf = noise(size);
  const server = await serveLibrary([{ id: 'set', volumes: [{ pageCount: 1, pdf }] }]);
  const { volumes, ...book } = server.catalog[0];
  const partial = disk.pathOf(`partial/${volumes[0].sha256}.part`);
  const target = disk.pathOf(`books/${volumes[0].sha256}.pdf`);
  return {
    server,
    pdf,
    partial,
    target,
    listing: { book, volume: volumes[0] },
    async stored(bytes) {
      while (statSync(partial).size < bytes) await new Promise((wake) => setTimeout(wake, 5));
    },
    async expectDone() {
      await screen.findByTestId('read-set-1');
      expect(readFileSync(target).equals(pdf)).toBe(true);
      expect(downloadedFiles().filter((name) => name.startsWith('partial'))).toEqual([]);
      expect(disk.openHandles).toBe(0);
    },
  };
}

/** Starts a download whose first answer hangs at 120 KB. */
async function startHanging() {
  const volume = await serveVolume();
  volume.server.faults.set(KEY, ({ honest, count }) =>
    count === 1 ? hang(honest, 120_000) : honest,
  );
  await launchApp('/book/set');
  await press('download-set-1');
  await waitFor(() => expect(statSync(volume.partial).size).toBe(120_000));
  return volume;
}

test.each(DOWNLOAD_CASES.map((one) => [one.name, one]))('%s', async (name, one) => {
  if (one.stalls) hurryTimers(one);
  const { server, stored, expectDone } = await serveVolume(one.size);
  server.faults.set(KEY, (request) => one.fault(request, stored));
  await launchApp('/book/set');
  await press('download-set-1');

  if (one.fails) await expectStatus('set-1', one.fails);
  else await expectDone();
  if (one.starts) expect(server.startsOf(KEY)).toEqual(one.starts);
  if (!one.fails) return;

  expect(screen.queryByTestId('read-set-1')).toBeNull();
  if (one.leavesNothing) expect(downloadedFiles()).toEqual([]);
  server.faults.clear();
  await press('download-set-1');
  await expectDone();
});

test('a partial file that is already complete needs no request', async () => {
  const { server, pdf, partial, target, listing, expectDone } = await serveVolume();
  mkdirSync(disk.pathOf('partial'));
  writeFileSync(partial, pdf);
  seedRecords({ 'download/set-1': { ...listing, state: 'queued', order: 1 } });
  await launchApp('/book/set');
  await expectDone();
  expect(server.requestsFor(KEY)).toEqual([]);
  expect(excludedFromBackup.includes(target)).toBe(Platform.OS === 'ios');
});

test('a 300 MB volume is verified natively, while the screen stays live', async () => {
  const { server, listing } = await serveVolume();
  const megabyte = Buffer.alloc(1e6);
  const hash = createHash('sha256');
  for (let count = 0; count < 300; count++) hash.update(megabyte);
  const sha256 = hash.digest('hex');
  const volume = Object.assign(server.catalog[0].volumes[0], { sha256, sizeBytes: 300e6 });
  const partial = disk.pathOf(`partial/${sha256}.part`);
  mkdirSync(disk.pathOf('partial'));
  writeFileSync(partial, '');
  truncateSync(partial, volume.sizeBytes);
  seedRecords({ 'download/set-1': { ...listing, volume, state: 'paused', order: 1 } });
  const readWhole = jest.spyOn(File.prototype, 'bytes');
  await launchApp('/book/set');
  await press('resume-set-1');
  await expectStatus('set-1', /^Checking the file/);
  await screen.findByTestId('read-set-1', {}, { timeout: 90_000 });
  expect(readWhole).not.toHaveBeenCalled();
});

test('waking from a suspension replaces the dead connection', async () => {
  const moveApp = followAppState();
  const { server, expectDone } = await startHanging();
  await moveApp('background');
  await moveApp('active');
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('a pause outlasts a restart, and resumes from the stored bytes', async () => {
  const { server, expectDone } = await startHanging();
  expect(awakeTags.size).toBeGreaterThan(0);
  await press('pause-set-1');
  await waitFor(() => expect(awakeTags.size).toBe(0));
  await restartApp('/book/set');
  await expectStatus('set-1', 'Paused · 120 KB of 200 KB');
  await press('resume-set-1');
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('a screen that shows no download stays on while the queue runs', async () => {
  const { server } = await startHanging();
  server.faults.set(KEY, ({ honest }) => hang(honest, 1));
  await restartApp('/settings');
  await waitFor(() => expect(server.startsOf(KEY)).toHaveLength(2));
  expect(awakeTags.size).toBe(1);
});

test('a restarted app carries on by itself', async () => {
  const { server, expectDone } = await startHanging();
  await restartApp('/downloads');
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('the queue waits for the network, and for Wi-Fi when asked to', async () => {
  seedRecords({ downloadSettings: { wifiOnly: true } });
  const { server, expectDone } = await startHanging();
  act(() => network.switchTo('none'));
  await expectStatus('set-1', /^Waiting for a connection/);
  act(() => network.switchTo('cellular'));
  await expectStatus('set-1', /^Waiting for Wi-Fi/);
  act(() => network.switchTo('wifi'));
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, 120_000]);
});

test('a login page leaves the stored bytes alone, and another network resumes', async () => {
  const { server, expectDone } = await startHanging();
  server.faults.set(KEY, () => LOGIN_PAGE);
  await restartApp('/book/set');
  await expectStatus('set-1', /login page/);
  server.faults.clear();
  act(() => network.switchTo('cellular'));
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, 120_000, 120_000]);
});

test('cancelling removes the partial file', async () => {
  await startHanging();
  await press('cancel-set-1');
  await expectStatus('set-1', 'Not downloaded');
  await waitFor(() => expect(downloadedFiles()).toEqual([]));
});

test('a disk that fills midway says so, and Retry carries on once there is room', async () => {
  const { server, expectDone } = await startHanging();
  disk.capacity = 130_000;
  await restartApp('/book/set');
  await expectStatus('set-1', /storage is full/);
  await press('download-set-1');
  await expectStatus('set-1', /Not enough space/);
  disk.capacity = Infinity;
  await press('download-set-1');
  await expectDone();
  expect(server.startsOf(KEY).at(-1)).toBeGreaterThanOrEqual(120_000);
});
