import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, statSync } from 'node:fs';
import { Platform } from 'react-native';
import { hang, LOGIN_PAGE, noise } from '../../support/downloadCases';
import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { systemTransfers } from '../standins/systemTransfer';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { followAppState } from '../support/prayer';
import { serveLibrary } from '../support/shelf';
import { expectStatus, press } from '../support/volumeRow';

const KEY = 'set-1.pdf';
const pdf = noise(200_000);
/** Where the system starts a file of which 120 KB are stored. */
const SYSTEM_START = Platform.OS === 'ios' ? 120_000 : 0;

/** Leaves the app with 120 KB of the volume stored, and the rest handed over. */
async function pocket() {
  const moveApp = followAppState();
  const server = await serveLibrary([{ id: 'set', volumes: [{ pageCount: 1, pdf }] }]);
  const { sha256 } = server.catalog[0].volumes[0];
  server.faults.set(KEY, ({ honest, count }) => (count === 1 ? hang(honest, 120_000) : honest));
  await launchApp('/book/set');
  await press('download-set-1');
  await waitFor(() => expect(statSync(disk.pathOf(`partial/${sha256}.part`)).size).toBe(120_000));
  await moveApp('background');
  await waitFor(() => expect(systemTransfers.waiting).toHaveLength(1));

  async function expectDone() {
    await screen.findByTestId('read-set-1');
    expect(readFileSync(disk.pathOf(`books/${sha256}.pdf`)).equals(pdf)).toBe(true);
    const leftovers = () => disk.names().filter((name) => /^(?!books).*\//.test(name));
    await waitFor(() => expect(leftovers()).toEqual([]));
    expect(systemTransfers.waiting).toEqual([]);
  }
  return { server, moveApp, expectDone };
}

test('the system finishes a download, which is checked and shelved even offline', async () => {
  const { server, moveApp, expectDone } = await pocket();
  await systemTransfers.work();
  expect(screen.queryByTestId('read-set-1')).toBeNull();
  network.type = 'none';
  await moveApp('active');
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, SYSTEM_START]);
});

test.each([
  ['a login page', LOGIN_PAGE],
  ['a 500', { status: 500 }],
])('%s given to the system costs no stored byte', async (name, plan) => {
  const { server, moveApp, expectDone } = await pocket();
  server.faults.set(KEY, () => plan);
  await systemTransfers.work();
  server.faults.clear();
  await moveApp('active');
  await expectDone();
  expect(server.startsOf(KEY)).toEqual([0, SYSTEM_START, 120_000]);
});

test('"Wi-Fi only" holds in the system, and on return', async () => {
  seedRecords({ downloadSettings: { wifiOnly: true } });
  const { server, moveApp, expectDone } = await pocket();
  network.type = 'cellular';
  await systemTransfers.work();
  await moveApp('active');
  await expectStatus('set-1', /^Waiting for Wi-Fi · 120 KB/);
  expect(server.startsOf(KEY)).toEqual([0]);
  act(() => network.switchTo('wifi'));
  await expectDone();
});

test('a restart finds what the system fetched', async () => {
  const { server, moveApp, expectDone } = await pocket();
  await systemTransfers.work();
  screen.unmount();
  await moveApp('active');
  await launchApp('/book/set');
  await expectDone();
  await restartApp('/book/set');
  expect(server.startsOf(KEY)).toEqual([0, SYSTEM_START]);
});
