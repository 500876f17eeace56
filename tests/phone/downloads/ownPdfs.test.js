import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { exportBookmarks, importBookmarks } from '../../../src/store/bookmarkFile';
import { useCatalog } from '../../../src/store/catalog';
import { checkVolume, deleteVolumes, useJobs } from '../../../src/store/downloads';
import { flushRecords } from '../../../src/store/persistence/records';
import { useShelf } from '../../../src/store/shelf';
import { numberedPdf, sha256Of } from '../../support/library';
import { lockedPdf } from '../../support/pdfs';
import { storageDevice } from '../standins/asyncStorage';
import { excludedFromBackup } from '../standins/blobUtil';
import { disk } from '../standins/fileSystem';
import { shareDevice } from '../standins/sharing';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { pdfDevice, pdfLoaded, scrollToPage } from '../support/pdf';
import { byId, expectPage, press } from '../support/reader';
import { serveLibrary, shelveLibrary } from '../support/shelf';

const android = Platform.OS === 'android';
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const shelfIds = () => Object.keys(useShelf.getState());
/** All that the app has put on the disk. The originals that Android points to are the user's. */
const appFiles = () => disk.names().filter((name) => !/^catalog|original-/.test(name));

let bytes;
let id;
let path;

beforeAll(async () => {
  bytes = await numberedPdf(12);
  id = `own-${sha256Of(bytes)}`;
  path = `books/${id}.pdf`;
});

async function pick(...picks) {
  shareDevice.picks = picks;
  await press('add-pdf');
}

async function readerOpened(page = 1) {
  await screen.findByTestId('page-indicator');
  await expectPage(page);
}

async function addBook(books = [], name = 'Lesson_notes.PDF') {
  const server = await serveLibrary(books);
  await launchApp('/downloads');
  await pick({ name, bytes });
  await readerOpened();
  return server;
}

async function rename(title) {
  await press(`edit-${id}`);
  fireEvent.changeText(byId('own-title'), title);
  await press('direction-ltr', 'own-save');
  await waitFor(() => expect(screen.queryByTestId('own-title')).toBeNull());
}

test('several files are added and the first opens, with no copy left and nothing sent', async () => {
  const server = await serveLibrary([]);
  const second = await numberedPdf(3);
  await launchApp('/downloads');
  await pick(
    { name: 'Lesson_notes.PDF', bytes, size: null },
    { name: 'الموقظة.pdf', bytes: second },
  );
  await readerOpened();
  expect(byId('page-indicator')).toHaveTextContent(/^1 \/ 12/);
  const stems = [id, `own-${sha256Of(second)}`].sort();
  expect(appFiles()).toEqual(stems.flatMap((s) => [`books/${s}.about.json`, `books/${s}.pdf`]));
  expect(readFileSync(disk.pathOf(path))).toEqual(bytes);
  expect(disk.names().filter((name) => /original-/.test(name))).toHaveLength(android ? 2 : 0);
  expect(excludedFromBackup.includes(disk.pathOf(path))).toBe(!android);

  await restartApp('/library');
  expect((await screen.findAllByTestId(`book-${id}`))[0]).toHaveTextContent(
    /Lesson notes.*Your PDF/,
  );
  await shows('الموقظة');
  await restartApp('/downloads');
  await waitFor(() => expect(useCatalog.getState().status).toBe('ready'));
  expect(await screen.findByTestId(`status-${id}`)).toHaveTextContent('Your PDF');
  expect(screen.queryByTestId('download-library')).toBeNull();
  expect(server.requests.filter(({ key }) => key !== 'catalog.json')).toEqual([]);
});

test('each bad file gets its cause and leaves nothing, and the good one among them opens', async () => {
  await serveLibrary([]);
  await launchApp('/downloads');
  await pick(
    { name: 'empty.pdf', bytes: Buffer.alloc(0) },
    { name: 'page.pdf', bytes: Buffer.from('<html>Sign in</html>') },
    { name: 'locked.pdf', bytes: await lockedPdf() },
    { name: 'good.pdf', bytes },
    { name: 'huge.pdf', bytes, size: 2_000_000_001 },
    { name: 'cloud.pdf', bytes: Buffer.alloc(0), size: 5000 },
  );
  await shows('5 files were not added');
  const causes = [/is empty/, /damaged/, /password/, /larger than the 2 GB/, /cloud drive/];
  screen
    .getAllByTestId('add-pdf-refusal')
    .forEach((refusal, at) => expect(refusal).toHaveTextContent(causes[at]));
  await press('add-pdf-close');
  await readerOpened();
  expect(appFiles()).toEqual([`books/${id}.about.json`, path]);
});

test('a full disk refuses a copy. On iOS the picker has made it, and it is not made twice', async () => {
  await serveLibrary([]);
  await launchApp('/downloads');
  disk.capacity = 10_000_000;
  await pick({ name: 'book.pdf', bytes });
  await (android ? shows(/Not enough space/) : readerOpened());
  expect(appFiles()).toHaveLength(android ? 0 : 2);
});

test('Stop, or a kill, while a file is being checked leaves nothing', async () => {
  await serveLibrary([]);
  mkdirSync(disk.pathOf('adding'));
  writeFileSync(disk.pathOf('adding/killed.pdf'), bytes);
  await launchApp('/downloads');
  await waitFor(() => expect(appFiles()).toEqual([]));

  pdfDevice.stall('load');
  await pick({ name: 'slow.pdf', bytes }, { name: 'next.pdf', bytes });
  await waitFor(() => expect(pdfDevice.loads).toBe(1));
  await press('add-pdf-stop');
  await waitFor(() => expect(appFiles()).toEqual([]));
  expect(screen.queryByTestId('add-pdf-stop')).toBeNull();
  expect([shelfIds(), pdfDevice.loads]).toEqual([[], 1]);
});

test('a new title and direction reach the Reader and the bookmarks, and outlast adding it again', async () => {
  seedRecords({ [`bookLayout/${id}`]: { mode: 'paged', zoom: 1 } });
  await addBook();
  expect(pdfDevice.view.props.enableRTL).toBe(true);
  await scrollToPage(5);
  await press('bookmark-toggle');
  await restartApp(`/book/${id}`);
  await press(`edit-${id}`);
  fireEvent.changeText(byId('own-title'), '  ');
  await press('own-save');
  await shows('Type a title.');
  await restartApp(`/book/${id}`);
  await rename(' Usul   class ');
  await restartApp('/bookmarks');
  await shows('Usul class');

  await restartApp('/downloads');
  await pick({ name: 'copy (1).pdf', bytes });
  await readerOpened(5);
  await shows('This PDF was already in your library.');
  expect(pdfDevice.view.props.enableRTL).toBe(false);
  expect(shelfIds()).toEqual([id]);
  expect(useShelf.getState()[id].book.title).toBe('Usul class');
  expect(appFiles()).toHaveLength(2);
});

test('deleting warns, and its exported bookmarks ask for the file, never for a download', async () => {
  const server = await addBook();
  await scrollToPage(7);
  await press('bookmark-toggle');
  await act(exportBookmarks);
  await restartApp('/downloads');
  await press(`delete-${id}`);
  await shows(/cannot be downloaded again/);
  await press('confirm');
  await waitFor(() => expect(shelfIds()).toEqual([]));
  expect(appFiles().filter((name) => !name.startsWith('cache'))).toEqual([]);

  await act(flushRecords);
  storageDevice.rows.clear();
  await restartApp('/bookmarks');
  shareDevice.pick = shareDevice.sharedFiles[0].text;
  await act(async () => expect(await importBookmarks()).toBe(1));
  expect(await screen.findByTestId(`status-${id}`)).toHaveTextContent(/not on this device/);
  expect(screen.queryByText('Download')).toBeNull();
  shareDevice.picks = [{ name: 'scan0001.pdf', bytes }];
  await press(`add-${id}`);
  await readerOpened();
  await scrollToPage(7);
  expect(byId('page-ribbon')).toBeOnTheScreen();
  expect(useShelf.getState()[id].book.title).toBe('Lesson notes');
  expect(server.requests.filter(({ key }) => key !== 'catalog.json')).toEqual([]);
});

test('a damaged record is rebuilt, and without its description too the file still opens', async () => {
  await addBook();
  await restartApp('/downloads');
  await rename('Usul class');
  await act(flushRecords);
  storageDevice.rows.set(`shelf/${id}`, '{"version":1,"da');
  await restartApp('/downloads');
  await shows('Usul class');

  await act(flushRecords);
  storageDevice.rows.clear();
  rmSync(disk.pathOf(`books/${id}.about.json`));
  await restartApp('/downloads');
  await shows(/^PDF [0-9a-f]{6}$/);
  await press(`read-${id}`);
  await readerOpened();
});

test('no check or launch removes a damaged file, and adding it again mends it', async () => {
  await addBook();
  truncateSync(disk.pathOf(path), 20);
  await restartApp(`/read/${id}`);
  await shows(/This file is damaged/);
  await act(() => checkVolume(id));
  expect([shelfIds(), Object.keys(useJobs.getState())]).toEqual([[id], []]);
  expect(appFiles()).toContain(path);

  await restartApp('/downloads');
  await pick({ name: 'book.pdf', bytes });
  await readerOpened();
  expect(readFileSync(disk.pathOf(path))).toEqual(bytes);
});

test('a catalog can neither take its id nor, by listing the same bytes, its file', async () => {
  await shelveLibrary([{ id: 'twin', volumes: [{ pageCount: 12, pdf: bytes }] }]);
  await launchApp('/downloads');
  await pick({ name: 'mine.pdf', bytes });
  await readerOpened();
  await act(() => deleteVolumes(['twin-1']));

  await serveLibrary([
    { id: 'other', volumes: [{ id, pageCount: 2 }, { pageCount: 3 }] },
    { id, volumes: [{ pageCount: 4 }] },
  ]);
  await restartApp(`/read/${id}`);
  await pdfLoaded();
  await waitFor(() => expect([...useCatalog.getState().listings.keys()]).toEqual(['other-2']));
  expect(pdfDevice.view.pageCount).toBe(12);
});
