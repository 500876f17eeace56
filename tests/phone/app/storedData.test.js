import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { flushRecords, loadStores } from '../../../src/store/persistence/records';
import {
  createPersistedCollection,
  createPersistedStore,
} from '../../../src/store/persistence/stores';
// What a released app stored. Never edit it: every later release must open it.
import released from '../../fixtures/format-1.json';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { notificationDevice } from '../standins/notifications';
import { launchApp } from '../support/app';

jest.mock('../../../src/store/persistence/stores', () => {
  const stores = jest.requireActual('../../../src/store/persistence/stores');
  return {
    createPersistedStore: jest.fn(stores.createPersistedStore),
    createPersistedCollection: jest.fn(stores.createPersistedCollection),
  };
});

for (const name of readdirSync('src/store', { recursive: true }).filter((file) =>
  file.endsWith('.js'),
)) {
  require(`../../../src/store/${name}`);
}

const created = ({ mock }) => mock.calls.map(([options], at) => [options, mock.results[at].value]);
const STORES = created(createPersistedStore);
const COLLECTIONS = created(createPersistedCollection);
const RELEASED_DATA = Object.fromEntries(
  Object.entries(released.rows).map(([key, { data }]) => [key, data]),
);

/** What all the stores hold, by record key. */
const held = () =>
  Object.fromEntries([
    ...STORES.map(([{ key }, store]) => [key, store.getState()]),
    ...COLLECTIONS.flatMap(([{ name }, store]) =>
      Object.entries(store.getState()).map(([id, data]) => [`${name}/${id}`, data]),
    ),
  ]);

beforeEach(() => {
  for (const [key, row] of Object.entries(released.rows)) {
    storageDevice.rows.set(key, JSON.stringify(row));
  }
  for (const [name, text] of Object.entries(released.files)) {
    mkdirSync(dirname(disk.pathOf(name)), { recursive: true });
    writeFileSync(disk.pathOf(name), text);
  }
});

test('the stores open every record of format 1, whole', async () => {
  await loadStores();
  expect(held()).toMatchObject(RELEASED_DATA);
});

test.each(Object.keys(released.rows))('damage to %s loses nothing else', async (key) => {
  const damaged = storageDevice.rows.get(key).slice(0, -9);
  storageDevice.rows.set(key, damaged);
  await loadStores();
  await flushRecords();
  const { [key]: lost, ...others } = RELEASED_DATA;
  expect(held()).toMatchObject(others);
  expect(held()[key]).not.toEqual(lost);
  expect(storageDevice.writes).toEqual([[expect.stringContaining(`aside/${key}/`), damaged]]);
});

test('the app shows the books and bookmarks of format 1, and keeps its files', async () => {
  await launchApp('/downloads');
  expect(await screen.findByTestId('read-set-1')).toBeOnTheScreen();
  expect(screen.getByTestId('status-set-2')).toHaveTextContent(/Paused/);
  fireEvent.press(screen.getByTestId('tab-bookmarks'));
  expect(await screen.findByText(/To reread/)).toBeOnTheScreen();
  expect(screen.queryByTestId('storage-notice')).toBeNull();
  expect(Object.keys(released.files).filter((name) => !existsSync(disk.pathOf(name)))).toEqual([]);
});

test('Clear data asks, offers the export, then removes files, records and alerts', async () => {
  notificationDevice.permission = 'granted';
  await launchApp('/settings');
  await waitFor(() => expect(notificationDevice.pending().length).toBeGreaterThan(0));
  fireEvent.press(await screen.findByTestId('clear-data'));
  expect(screen.getByRole('button', { name: 'Export bookmarks first' })).toBeOnTheScreen();
  expect(held()).toMatchObject({ tasbih: RELEASED_DATA.tasbih });

  fireEvent.press(screen.getByTestId('confirm'));
  await screen.findByText('All data was cleared');
  await waitFor(() => expect(notificationDevice.pending().length).toBe(0));
  expect([...storageDevice.rows.keys()]).toEqual([]);
  expect(Object.keys(released.files).filter((name) => existsSync(disk.pathOf(name)))).toEqual([]);
});
