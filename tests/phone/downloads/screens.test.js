import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { refreshCatalog, useCatalog } from '../../../src/store/catalog';
import { setPageCount } from '../../../src/store/downloads';
import { flushRecords } from '../../../src/store/persistence/records';
import { hang, LOGIN_PAGE, noise } from '../../support/downloadCases';
import { honestAnswer } from '../../support/faultServer';
import { sha256Of } from '../../support/library';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { launchApp, restartApp } from '../support/app';
import { serveLibrary, shelveLibrary } from '../support/shelf';
import { expectStatus, press } from '../support/volumeRow';

const setOf = (count, fields) => [
  {
    id: 'set',
    ...fields,
    volumes: Array.from({ length: count }, (_, at) => ({
      pageCount: 400,
      pdf: noise(100_000, `volume ${at}`),
    })),
  },
];
const catalogCached = () => waitFor(() => expect(disk.names()).toContain('catalog.json'));
const pdfs = () => disk.names().filter((name) => name.endsWith('.pdf'));

describe('Book Detail', () => {
  test('shows what the catalog says about a book', async () => {
    const extras = { titleArabic: 'كتاب', died: 460, edition: 'Second edition', credit: 'A press' };
    await serveLibrary(setOf(2, { ...extras, tradition: 'shia' }));
    await launchApp('/book/set');
    await screen.findByText('Download all · 200 KB');
    for (const text of ['كتاب', 'Author of set', 'd. 460 AH', 'Shia', 'Arabic', 'Second edition']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByText('100 KB · 400 pages')).toHaveLength(2);
  });

  test('acceptance check 8: offline, Download is disabled and says why', async () => {
    const server = await serveLibrary(setOf(1));
    await launchApp('/book/set');
    await catalogCached();
    act(() => network.switchTo('none'));
    await restartApp('/book/set');
    await press('download-set-1');
    expect(screen.getByTestId('download-set-1')).toBeDisabled();
    expect(screen.getByTestId('download-set-1')).toHaveTextContent('Offline — connect to download');
    act(() => network.switchTo('wifi'));
    expect(screen.getByTestId('download-set-1')).toBeEnabled();
    expect(server.requestsFor('set-1.pdf')).toEqual([]);
  });

  test('volume 7 of 20 gives 404, and the other 19 finish', async () => {
    const server = await serveLibrary(setOf(20));
    server.files.delete('set-7.pdf');
    await launchApp('/book/set');
    await press('download-all');
    await waitFor(() => expect(pdfs()).toHaveLength(19), { timeout: 90_000 });
    await screen.findByTestId('read-set-20');
    await expectStatus('set-7', /server does not have this volume/);
  });

  test('a set that does not fit is refused whole', async () => {
    await serveLibrary(setOf(3));
    disk.capacity = 50_250_000;
    await launchApp('/book/set');
    await press('download-all');
    expect(await screen.findByText(/Not enough space.*needs 50.3 MB/)).toBeOnTheScreen();
    await press('download-set-1');
    await screen.findByTestId('read-set-1');
  });

  test('a whole queue pauses, resumes and cancels', async () => {
    const server = await serveLibrary(setOf(3));
    for (const key of server.files.keys()) server.faults.set(key, ({ honest }) => hang(honest, 10));
    await launchApp('/book/set');
    await press('download-all');
    await expectStatus('set-2', /of 100 KB/);
    await expectStatus('set-3', 'Queued');
    await press('pause-all');
    await screen.findByText('3 paused');
    await press('resume-all');
    await screen.findByText('3 in the queue');
    await press('cancel-all');
    await press('confirm');
    await waitFor(() => expect(disk.names()).toEqual(['catalog.json']));
  });

  test('a changed checksum is an update, and the old file stays until the new is verified', async () => {
    const server = await shelveLibrary(setOf(1));
    const oldFiles = pdfs();
    const revised = noise(150_000, 'revised');
    Object.assign(server.catalog[0].volumes[0], { sha256: sha256Of(revised), sizeBytes: 150_000 });
    server.faults.set('set-1.pdf', () => honestAnswer(noise(150_000, 'corrupt')));
    await launchApp('/book/set');
    await expectStatus('set-1', 'Update available');
    await press('download-set-1');
    await expectStatus('set-1', /checksum/);
    expect(screen.getByTestId('read-set-1')).toBeOnTheScreen();
    expect(pdfs()).toEqual(oldFiles);

    server.faults.set('set-1.pdf', () => honestAnswer(revised));
    await press('download-set-1');
    await expectStatus('set-1', 'Downloaded');
    await waitFor(() => expect(pdfs()).toEqual([`books/${sha256Of(revised)}.pdf`]));
  });

  test('a missing index leaves the volume readable, and the next launch fetches it', async () => {
    const index = { version: 1, labels: [], contents: [], pages: [] };
    const server = await serveLibrary([{ id: 'set', volumes: [{ pageCount: 1, index }] }]);
    server.faults.set('set-1.json', () => ({ status: 404 }));
    await launchApp('/book/set');
    await press('download-set-1');
    await screen.findByTestId('index-failed-set-1');
    expect(screen.getByTestId('read-set-1')).toBeOnTheScreen();
    server.faults.clear();
    await restartApp('/book/set');
    const path = disk.pathOf(`books/${server.catalog[0].volumes[0].index.sha256}.index.json`);
    await waitFor(() => expect(JSON.parse(readFileSync(path))).toEqual(index));
    expect(screen.queryByTestId('index-failed-set-1')).toBeNull();
  });

  test('the page count of the opened file wins over the catalog’s', async () => {
    await shelveLibrary(setOf(1));
    await launchApp('/book/set');
    await act(() => setPageCount('set-1', 398));
    await restartApp('/book/set');
    await catalogCached();
    expect(await screen.findByText('100 KB · 398 pages')).toBeOnTheScreen();
  });
});

describe('the catalog', () => {
  test('a link waits for the catalog before it calls a book unknown', async () => {
    const server = await serveLibrary(setOf(1));
    let answer;
    server.faults.set('catalog.json', () => new Promise((resolve) => (answer = resolve)));
    await launchApp('/book/constructor');
    await waitFor(() => expect(answer).toBeDefined());
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    answer();
    expect(await screen.findByText('This book is not in the library.')).toBeOnTheScreen();
  });

  test('a first run offline says so, and recovers when the network returns', async () => {
    await serveLibrary(setOf(1));
    network.switchTo('none');
    await launchApp('/book/set');
    await screen.findByText('Library catalog needs a connection once');
    act(() => network.switchTo('wifi'));
    expect(await screen.findByTestId('download-set-1')).toBeEnabled();
  });

  test('the cached copy outlasts a login page, a fault, a huge answer and nonsense', async () => {
    const server = await serveLibrary(setOf(1));
    await launchApp('/book/set');
    await catalogCached();
    await act(refreshCatalog);
    const cached = readFileSync(disk.pathOf('catalog.json'), 'utf8');
    const answering = (text) => honestAnswer(Buffer.from(text));
    const bad = [LOGIN_PAGE, { status: 500 }, answering(`[${' '.repeat(8e6)}]`), answering('[1]')];
    for (const plan of bad) {
      server.faults.set('catalog.json', () => plan);
      await act(refreshCatalog);
      expect(useCatalog.getState()).toMatchObject({ status: 'ready', failure: expect.any(String) });
    }
    expect(readFileSync(disk.pathOf('catalog.json'), 'utf8')).toBe(cached);

    server.faults.set('catalog.json', () => new Promise(() => {}));
    await restartApp('/book/set');
    expect(await screen.findByTestId('download-set-1')).toBeOnTheScreen();
    expect(useCatalog.getState().refreshing).toBe(true);
  });
});

describe('Downloads', () => {
  test('shows the storage used, and deletes a volume or a set after asking', async () => {
    await shelveLibrary(setOf(3));
    await launchApp('/downloads');
    await screen.findByText('300 KB of storage used');
    await press('delete-set-2');
    fireEvent.press(screen.getByText('Cancel'));
    expect(pdfs()).toHaveLength(3);
    await press('delete-set-2');
    await press('confirm');
    await screen.findByText('200 KB of storage used');
    await press('remove-set-set');
    await press('confirm');
    await screen.findByText('Downloaded books appear here');
    expect(disk.names().filter((name) => name.startsWith('books'))).toEqual([]);
  });

  test('books survive damaged records, a damaged catalog and a moved directory', async () => {
    const server = await serveLibrary(setOf(2));
    await launchApp('/book/set');
    await press('download-all');
    await screen.findByTestId('read-set-1');
    await screen.findByTestId('read-set-2');
    await act(flushRecords);

    storageDevice.rows.set('shelf/set-1', '{"version":1,"data":{"bo');
    storageDevice.rows.delete('shelf/set-2');
    writeFileSync(disk.pathOf('catalog.json'), '[{"id":');
    server.faults.set('catalog.json', () => ({ status: 404 }));
    disk.relocate();
    await restartApp('/downloads');
    await screen.findByText('Title of set');
    await screen.findByTestId('read-set-1');
    await screen.findByTestId('read-set-2');
    await act(flushRecords);
    const { localPath } = JSON.parse(storageDevice.rows.get('shelf/set-1')).data;
    expect(existsSync(disk.pathOf(localPath))).toBe(true);
  });

  test('a volume that the catalog drops stays listed', async () => {
    const server = await shelveLibrary(setOf(1));
    server.catalog = [];
    await launchApp('/book/set');
    await catalogCached();
    expect(await screen.findByTestId('read-set-1')).toBeOnTheScreen();
  });
});
